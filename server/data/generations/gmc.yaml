GMC:
  Acadia:
    - { years: 2007-2016, label: 1st generation, platform: gm-lambda }
    - { years: 2017-2023, label: 2nd generation }
  Caballero:
    - { years: 1978-1987, label: Only generation, platform: gm-g-1978 }
  Canyon:
    - { years: 2004-2012, label: 1st generation, platform: gm-gmt355 }
    - { years: 2015-2022, label: 2nd generation, platform: gm-colorado-2015, revived: true }
    - { years: 2023-2025, label: 3rd generation, platform: gm-colorado-2023 }
  Envoy:
    - { years: 1998-2000, label: 1st generation, platform: gm-s-suv-1995 }
    - { years: 2002-2009, label: 2nd generation, platform: gm-gmt360, revived: true }
  K5 Jimmy:
    - { years: 1970-1972, label: 1st generation, platform: gm-ck-1967 }
    - { years: 1973-1991, label: 2nd generation, platform: gm-square-body }
  S-15 Jimmy:
    - { years: 1983-1994, label: 1st generation, platform: gm-s-suv-1983 }
    - { years: 1995-2005, label: 2nd generation, platform: gm-s-suv-1995 }
  Safari:
    - { years: 1985-1994, label: 1st generation, platform: gm-m-1985 }
    - { years: 1995-2005, label: 2nd generation, platform: gm-m-1995 }
  Savana:
    - { years: 1996-2025, label: Only generation, platform: gm-express }
  Sierra:
    - { years: 1960-1966, label: 1960s C/K, platform: gm-ck-1960 }
    - { years: 1967-1972, label: Action Line, platform: gm-ck-1967 }
    - { years: 1973-1987, label: Square body, platform: gm-square-body }
    - { years: 1988-1998, label: GMT400, platform: gm-gmt400-pickup }
    - { years: 1999-2007, label: GMT800, platform: gm-gmt800-pickup }
    - { years: 2007-2013, label: GMT900, platform: gm-gmt900-pickup }
    - { years: 2014-2019, label: K2XX, platform: gm-k2-pickup }
    - { years: 2019-2025, label: T1XX, platform: gm-t1-pickup }
  Sierra 2500:
    - { years: 1960-1966, label: 1960s C/K, platform: gm-ck-1960 }
    - { years: 1967-1972, label: Action Line, platform: gm-ck-1967 }
    - { years: 1973-1987, label: Square body, platform: gm-square-body }
    - { years: 1988-1998, label: GMT400, platform: gm-gmt400-pickup }
    - { years: 1999-2007, label: GMT800, platform: gm-gmt800-pickup }
    - { years: 2007-2014, label: GMT900, platform: gm-gmt900-pickup }
    - { years: 2015-2019, label: K2XX, platform: gm-k2-pickup }
    - { years: 2020-2025, label: T1XX, platform: gm-t1-pickup }
  Sierra 3500:
    - { years: 1960-1966, label: 1960s C/K, platform: gm-ck-1960 }
    - { years: 1967-1972, label: Action Line, platform: gm-ck-1967 }
    - { years: 1973-1987, label: Square body, platform: gm-square-body }
    - { years: 1988-2000, label: GMT400, platform: gm-gmt400-pickup }
    - { years: 2001-2007, label: GMT800, platform: gm-gmt800-pickup }
    - { years: 2007-2014, label: GMT900, platform: gm-gmt900-pickup }
    - { years: 2015-2019, label: K2XX, platform: gm-k2-pickup }
    - { years: 2020-2025, label: T1XX, platform: gm-t1-pickup }
  Sonoma:
    - { years: 1982-1993, label: 1st generation, platform: gm-s-pickup-1982 }
    - { years: 1994-2004, label: 2nd generation, platform: gm-s-pickup-1994 }
  Suburban:
    - { years: 1967-1972, label: 6th generation, platform: gm-ck-1967 }
    - { years: 1973-1991, label: 7th generation, platform: gm-square-body }
    - { years: 1992-1999, label: 8th generation, platform: gm-gmt400-suv }
  Terrain:
    - { years: 2010-2017, label: 1st generation, platform: gm-theta-2010 }
    - { years: 2018-2024, label: 2nd generation, platform: gm-equinox-2018 }
  Vandura:
    - { years: 1971-1996, label: 3rd generation, platform: gm-g-van }
  Yukon:
    - { years: 1992-2000, label: 1st generation, platform: gm-gmt400-suv }
    - { years: 2000-2006, label: 2nd generation, platform: gm-gmt800-suv }
    - { years: 2007-2014, label: 3rd generation, platform: gm-gmt900-suv }
    - { years: 2015-2020, label: 4th generation, platform: gm-k2-suv }
    - { years: 2021-2025, label: 5th generation, platform: gm-t1-suv }
  Yukon XL:
    - { years: 2000-2006, label: GMT800, platform: gm-gmt800-suv }
    - { years: 2007-2014, label: GMT900, platform: gm-gmt900-suv }
    - { years: 2015-2020, label: K2XX, platform: gm-k2-suv }
    - { years: 2021-2025, label: T1XX, platform: gm-t1-suv }
