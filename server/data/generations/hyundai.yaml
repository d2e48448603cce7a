Hyundai:
  Accent:
    - { years: 1995-1999, label: 1st generation }
    - { years: 2000-2005, label: 2nd generation }
    - { years: 2006-2011, label: 3rd generation, platform: hyundai-accent-2006 }
    - { years: 2012-2017, label: 4th generation, platform: hyundai-accent-2012 }
    - { years: 2018-2022, label: 5th generation }
  Azera:
    - { years: 2006-2011, label: 1st generation }
    - { years: 2012-2017, label: 2nd generation }
  Elantra:
    - { years: 1992-1995, label: 1st generation }
    - { years: 1996-2000, label: 2nd generation }
    - { years: 2001-2006, label: 3rd generation }
    - { years: 2007-2010, label: 4th generation }
    - { years: 2011-2016, label: 5th generation }
    - { years: 2017-2020, label: 6th generation }
    - { years: 2021-2025, label: 7th generation }
  Entourage:
    - { years: 2007-2009, label: Only generation, platform: kia-sedona-2006 }
  Santa Fe:
    - { years: 2001-2006, label: 1st generation }
    - { years: 2007-2012, label: 2nd generation }
    - { years: 2013-2018, label: 3rd generation }
    - { years: 2019-2023, label: 4th generation }
  Sonata:
    - { years: 1989-1994, label: 2nd generation }
    - { years: 1995-1998, label: 3rd generation }
    - { years: 1999-2005, label: 4th generation, platform: hyundai-sonata-1999 }
    - { years: 2006-2010, label: 5th generation }
    - { years: 2011-2014, label: 6th generation, platform: hyundai-sonata-2011 }
    - { years: 2015-2019, label: 7th generation, platform: hyundai-sonata-2015 }
    - { years: 2020-2025, label: 8th generation }
  Tiburon:
    - { years: 1997-2001, label: 1st generation }
    - { years: 2003-2008, label: 2nd generation, revived: true, codes: [GK] }
  Tucson:
    - { years: 2005-2009, label: 1st generation, platform: hyundai-tucson-2005 }
    - { years: 2010-2015, label: 2nd generation, platform: hyundai-tucson-2010 }
    - { years: 2016-2021, label: 3rd generation, platform: hyundai-tucson-2016 }
    - { years: 2022-2025, label: 4th generation }
  Veloster:
    - { years: 2012-2017, label: 1st generation }
    - { years: 2019-2022, label: 2nd generation, revived: true }
  Veracruz:
    - { years: 2007-2012, label: Only generation }
