Lincoln:
  Aviator:
    - { years: 2003-2005, label: 1st generation, platform: ford-explorer-2002 }
    - { years: 2020-2025, label: 2nd generation, revived: true }
  Continental:
    - { years: 1961-1969, label: 4th generation }
    - { years: 1970-1979, label: 5th generation }
    - { years: 1980-1980, label: 6th generation }
    - { years: 1982-1987, label: 7th generation, revived: true }
    - { years: 1988-1994, label: 8th generation }
    - { years: 1995-2002, label: 9th generation }
    - { years: 2017-2020, label: 10th generation, revived: true }
  LS:
    - { years: 2000-2006, label: Only generation }
  Mark LT:
    - { years: 2006-2008, label: Only generation, platform: ford-f-2004 }
  Mark VII:
    - { years: 1984-1992, label: Only generation, codes: [Fox body] }
  Mark VIII:
    - { years: 1993-1998, label: Only generation, codes: [FN10] }
  MKS:
    - { years: 2009-2016, label: Only generation, platform: ford-d3-2010 }
  MKT:
    - { years: 2010-2019, label: Only generation, platform: ford-flex }
  MKX:
    - { years: 2007-2015, label: 1st generation, platform: ford-edge-2007 }
    - { years: 2016-2018, label: 2nd generation, platform: ford-edge-2015 }
  MKZ:
    - { years: 2007-2012, label: 1st generation, platform: ford-cd3, codes: [CD3] }
    - { years: 2013-2020, label: 2nd generation, platform: ford-cd4 }
  Navigator:
    - { years: 1998-2002, label: 1st generation, platform: ford-expedition-1997 }
    - { years: 2003-2006, label: 2nd generation, platform: ford-expedition-2003 }
    - { years: 2007-2017, label: 3rd generation, platform: ford-expedition-2007 }
    - { years: 2018-2024, label: 4th generation, platform: ford-expedition-2018 }
  Town Car:
    - { years: 1981-1989, label: 1st generation, platform: ford-panther-1979, codes: [Panther] }
    - { years: 1990-1997, label: 2nd generation, platform: ford-panther-1992, codes: [Panther] }
    - { years: 1998-2011, label: 3rd generation, platform: ford-panther-1998, codes: [Panther] }
  Zephyr:
    - { years: 2006-2006, label: Only generation, platform: ford-cd3, codes: [CD3] }
