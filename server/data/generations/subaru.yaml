Subaru:
  Baja:
    - { years: 2003-2006, label: Only generation }
  BRZ:
    - { years: 2013-2020, label: 1st generation, platform: subaru-brz-2013 }
    - { years: 2022-2025, label: 2nd generation, revived: true }
  Crosstrek:
    - { years: 2013-2017, label: 1st generation, platform: subaru-impreza-2012 }
    - { years: 2018-2023, label: 2nd generation, platform: subaru-impreza-2017 }
  Forester:
    - { years: 1998-2002, label: 1st generation }
    - { years: 2003-2008, label: 2nd generation }
    - { years: 2009-2013, label: 3rd generation }
    - { years: 2014-2018, label: 4th generation }
    - { years: 2019-2024, label: 5th generation }
  Impreza:
    - { years: 1993-2001, label: 1st generation }
    - { years: 2002-2007, label: 2nd generation }
    - { years: 2008-2011, label: 3rd generation }
    - { years: 2012-2016, label: 4th generation, platform: subaru-impreza-2012 }
    - { years: 2017-2023, label: 5th generation, platform: subaru-impreza-2017 }
  Legacy:
    - { years: 1990-1994, label: 1st generation }
    - { years: 1995-1999, label: 2nd generation, platform: subaru-legacy-1995 }
    - { years: 2000-2004, label: 3rd generation, platform: subaru-legacy-2000 }
    - { years: 2005-2009, label: 4th generation, platform: subaru-legacy-2005 }
    - { years: 2010-2014, label: 5th generation, platform: subaru-legacy-2010 }
    - { years: 2015-2019, label: 6th generation, platform: subaru-legacy-2015 }
    - { years: 2020-2025, label: 7th generation, platform: subaru-legacy-2020 }
  Outback:
    - { years: 1995-1999, label: 1st generation, platform: subaru-legacy-1995 }
    - { years: 2000-2004, label: 2nd generation, platform: subaru-legacy-2000 }
    - { years: 2005-2009, label: 3rd generation, platform: subaru-legacy-2005 }
    - { years: 2010-2014, label: 4th generation, platform: subaru-legacy-2010 }
    - { years: 2015-2019, label: 5th generation, platform: subaru-legacy-2015 }
    - { years: 2020-2025, label: 6th generation, platform: subaru-legacy-2020 }
  Tribeca:
    - { years: 2006-2014, label: Only generation }
  WRX:
    - { years: 2002-2007, label: GD }
    - { years: 2008-2014, label: GR }
    - { years: 2015-2021, label: VA }
    - { years: 2022-2025, label: VB }
