GMC:
  Acadia:
    - { years: 2007-2016, label: 1st generation, platform: gm-lambda, codes: [Lambda] }
    - { years: 2017-2023, label: 2nd generation }
  Caballero:
    - { years: 1978-1987, label: Only generation, platform: gm-g-1978, codes: [G-body] }
  Canyon:
    - { years: 2004-2012, label: 1st generation, platform: gm-gmt355, codes: [GMT355] }
    - { years: 2015-2022, label: 2nd generation, platform: gm-colorado-2015, revived: true }
    - { years: 2023-2025, label: 3rd generation, platform: gm-colorado-2023 }
  Envoy:
    - { years: 1998-2000, label: 1st generation, platform: gm-s-suv-1995 }
    - {
        years: 2002-2009,
        label: 2nd generation,
        platform: gm-gmt360,
        revived: true,
        codes: [GMT360],
      }
  K5 Jimmy:
    - { years: 1970-1972, label: 1st generation, platform: gm-ck-1967, codes: [Action Line] }
    - { years: 1973-1991, label: 2nd generation, platform: gm-square-body, codes: [Square body] }
  S-15 Jimmy:
    - { years: 1983-1994, label: 1st generation, platform: gm-s-suv-1983, codes: [Square body] }
    - { years: 1995-2005, label: 2nd generation, platform: gm-s-suv-1995 }
  Safari:
    - { years: 1985-1994, label: 1st generation, platform: gm-m-1985 }
    - { years: 1995-2005, label: 2nd generation, platform: gm-m-1995 }
  Savana:
    - { years: 1996-2025, label: Only generation, platform: gm-express }
  Sierra:
    - { years: 1960-1966, label: 1960s C/K, platform: gm-ck-1960 }
    - { years: 1967-1972, label: Action Line, platform: gm-ck-1967, codes: [Action Line] }
    - { years: 1973-1987, label: Square body, platform: gm-square-body, codes: [Square body] }
    - { years: 1988-1998, label: GMT400, platform: gm-gmt400-pickup, codes: [GMT400, OBS] }
    - { years: 1999-2007, label: GMT800, platform: gm-gmt800-pickup, codes: [GMT800, NBS] }
    - { years: 2007-2013, label: GMT900, platform: gm-gmt900-pickup, codes: [GMT900, NNBS] }
    - { years: 2014-2019, label: K2XX, platform: gm-k2-pickup, codes: [K2XX] }
    - { years: 2019-2025, label: T1XX, platform: gm-t1-pickup, codes: [T1XX] }
  Sierra 2500:
    - { years: 1960-1966, label: 1960s C/K, platform: gm-ck-1960 }
    - { years: 1967-1972, label: Action Line, platform: gm-ck-1967, codes: [Action Line] }
    - { years: 1973-1987, label: Square body, platform: gm-square-body, codes: [Square body] }
    - { years: 1988-1998, label: GMT400, platform: gm-gmt400-pickup, codes: [GMT400, OBS] }
    - { years: 1999-2007, label: GMT800, platform: gm-gmt800-pickup, codes: [GMT800, NBS] }
    - { years: 2007-2014, label: GMT900, platform: gm-gmt900-pickup, codes: [GMT900, NNBS] }
    - { years: 2015-2019, label: K2XX, platform: gm-k2-pickup, codes: [K2XX] }
    - { years: 2020-2025, label: T1XX, platform: gm-t1-pickup, codes: [T1XX] }
  Sierra 3500:
    - { years: 1960-1966, label: 1960s C/K, platform: gm-ck-1960 }
    - { years: 1967-1972, label: Action Line, platform: gm-ck-1967, codes: [Action Line] }
    - { years: 1973-1987, label: Square body, platform: gm-square-body, codes: [Square body] }
    - { years: 1988-2000, label: GMT400, platform: gm-gmt400-pickup, codes: [GMT400, OBS] }
    - { years: 2001-2007, label: GMT800, platform: gm-gmt800-pickup, codes: [GMT800, NBS] }
    - { years: 2007-2014, label: GMT900, platform: gm-gmt900-pickup, codes: [GMT900, NNBS] }
    - { years: 2015-2019, label: K2XX, platform: gm-k2-pickup, codes: [K2XX] }
    - { years: 2020-2025, label: T1XX, platform: gm-t1-pickup, codes: [T1XX] }
  Sonoma:
    - { years: 1982-1993, label: 1st generation, platform: gm-s-pickup-1982, codes: [Square body] }
    - { years: 1994-2004, label: 2nd generation, platform: gm-s-pickup-1994 }
  Suburban:
    - { years: 1967-1972, label: 6th generation, platform: gm-ck-1967, codes: [Action Line] }
    - { years: 1973-1991, label: 7th generation, platform: gm-square-body, codes: [Square body] }
    - { years: 1992-1999, label: 8th generation, platform: gm-gmt400-suv, codes: [GMT400, OBS] }
  Terrain:
    - { years: 2010-2017, label: 1st generation, platform: gm-theta-2010 }
    - { years: 2018-2024, label: 2nd generation, platform: gm-equinox-2018 }
  Vandura:
    - { years: 1971-1996, label: 3rd generation, platform: gm-g-van }
  Yukon:
    - { years: 1992-2000, label: 1st generation, platform: gm-gmt400-suv, codes: [GMT400, OBS] }
    - { years: 2000-2006, label: 2nd generation, platform: gm-gmt800-suv, codes: [GMT800, NBS] }
    - { years: 2007-2014, label: 3rd generation, platform: gm-gmt900-suv, codes: [GMT900, NNBS] }
    - { years: 2015-2020, label: 4th generation, platform: gm-k2-suv, codes: [K2XX] }
    - { years: 2021-2025, label: 5th generation, platform: gm-t1-suv, codes: [T1XX] }
  Yukon XL:
    - { years: 2000-2006, label: GMT800, platform: gm-gmt800-suv, codes: [GMT800, NBS] }
    - { years: 2007-2014, label: GMT900, platform: gm-gmt900-suv, codes: [GMT900, NNBS] }
    - { years: 2015-2020, label: K2XX, platform: gm-k2-suv, codes: [K2XX] }
    - { years: 2021-2025, label: T1XX, platform: gm-t1-suv, codes: [T1XX] }
