Acura:
  CL:
    - { years: 1997-1999, label: 1st generation }
    - { years: 2001-2003, label: 2nd generation, platform: honda-tl-1999, revived: true }
  ILX:
    - { years: 2013-2022, label: Only generation }
  Integra:
    - { years: 1986-1989, label: 1st generation }
    - { years: 1990-1993, label: 2nd generation, codes: [DA] }
    - { years: 1994-2001, label: 3rd generation, codes: [DC2, DC, DC4, DB8] }
    - { years: 2023-2025, label: 5th generation, revived: true }
  Legend:
    - { years: 1986-1990, label: 1st generation }
    - { years: 1991-1995, label: 2nd generation, codes: [KA7, KA8] }
  MDX:
    - { years: 2001-2006, label: 1st generation, platform: honda-pilot-2003 }
    - { years: 2007-2013, label: 2nd generation, platform: honda-pilot-2009 }
    - { years: 2014-2020, label: 3rd generation }
    - { years: 2022-2025, label: 4th generation, revived: true }
  NSX:
    - { years: 1991-2005, label: 1st generation, codes: [NA1, NA2] }
    - { years: 2017-2022, label: 2nd generation, revived: true }
  RDX:
    - { years: 2007-2012, label: 1st generation }
    - { years: 2013-2018, label: 2nd generation }
    - { years: 2019-2025, label: 3rd generation }
  RL:
    - { years: 1996-2004, label: 1st generation }
    - { years: 2005-2012, label: 2nd generation }
  RSX:
    - { years: 2002-2006, label: Only generation, codes: [DC5] }
  TL:
    - { years: 1996-1998, label: 1st generation }
    - { years: 1999-2003, label: 2nd generation, platform: honda-tl-1999 }
    - { years: 2004-2008, label: 3rd generation, codes: [UA6, UA7] }
    - { years: 2009-2014, label: 4th generation }
  TLX:
    - { years: 2015-2020, label: 1st generation }
    - { years: 2021-2025, label: 2nd generation }
  TSX:
    - { years: 2004-2008, label: 1st generation, codes: [CL9] }
    - { years: 2009-2014, label: 2nd generation, codes: [CU2] }
