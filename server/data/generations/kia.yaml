Kia:
  Amanti:
    - { years: 2004-2009, label: Only generation }
  Borrego:
    - { years: 2009-2011, label: Only generation }
  Forte:
    - { years: 2010-2013, label: 1st generation }
    - { years: 2014-2018, label: 2nd generation }
    - { years: 2019-2024, label: 3rd generation }
  Optima:
    - { years: 2001-2006, label: 1st generation, platform: hyundai-sonata-1999 }
    - { years: 2006-2010, label: 2nd generation }
    - { years: 2011-2015, label: 3rd generation, platform: hyundai-sonata-2011 }
    - { years: 2016-2020, label: 4th generation, platform: hyundai-sonata-2015 }
  Rio:
    - { years: 2001-2005, label: 1st generation }
    - { years: 2006-2011, label: 2nd generation, platform: hyundai-accent-2006 }
    - { years: 2012-2017, label: 3rd generation, platform: hyundai-accent-2012 }
    - { years: 2018-2023, label: 4th generation }
  Sedona:
    - { years: 2002-2005, label: 1st generation }
    - { years: 2006-2014, label: 2nd generation, platform: kia-sedona-2006 }
    - { years: 2015-2021, label: 3rd generation }
  Sephia:
    - { years: 1994-1997, label: 1st generation }
    - { years: 1998-2001, label: 2nd generation }
  Sorento:
    - { years: 2003-2009, label: 1st generation }
    - { years: 2011-2015, label: 2nd generation, revived: true }
    - { years: 2016-2020, label: 3rd generation }
    - { years: 2021-2025, label: 4th generation }
  Soul:
    - { years: 2010-2013, label: 1st generation }
    - { years: 2014-2019, label: 2nd generation }
    - { years: 2020-2025, label: 3rd generation }
  Spectra:
    - { years: 2000-2004, label: 1st generation }
    - { years: 2004-2009, label: 2nd generation }
  Sportage:
    - { years: 1995-2002, label: 1st generation }
    - { years: 2005-2010, label: 2nd generation, platform: hyundai-tucson-2005, revived: true }
    - { years: 2011-2016, label: 3rd generation, platform: hyundai-tucson-2010 }
    - { years: 2017-2022, label: 4th generation, platform: hyundai-tucson-2016 }
    - { years: 2023-2025, label: 5th generation }
