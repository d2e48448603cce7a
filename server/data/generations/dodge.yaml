Dodge:
  Avenger:
    - { years: 1995-2000, label: Coupe }
    - { years: 2008-2014, label: Sedan, platform: chrysler-js, revived: true }
  Caliber:
    - { years: 2007-2012, label: Only generation, platform: chrysler-mk }
  Caravan:
    - { years: 1984-1990, label: 1st generation, platform: chrysler-van-1984 }
    - { years: 1991-1995, label: 2nd generation, platform: chrysler-van-1991 }
    - { years: 1996-2000, label: 3rd generation, platform: chrysler-van-1996 }
    - { years: 2001-2007, label: 4th generation, platform: chrysler-van-2001 }
    - { years: 2008-2020, label: 5th generation, platform: chrysler-van-2008 }
  Challenger:
    - { years: 1970-1974, label: 1st generation, platform: chrysler-e-body, codes: [E-body] }
    - { years: 1978-1983, label: 2nd generation, revived: true }
    - { years: 2008-2023, label: 3rd generation, revived: true }
  Charger:
    - { years: 1966-1967, label: 1st generation, platform: chrysler-b-1966, codes: [B-body] }
    - { years: 1968-1970, label: 2nd generation, platform: chrysler-b-1968, codes: [B-body] }
    - { years: 1971-1974, label: 3rd generation, platform: chrysler-b-1971, codes: [B-body] }
    - { years: 1975-1978, label: 4th generation }
    - { years: 1982-1987, label: 5th generation, revived: true }
    - { years: 2006-2010, label: 6th generation, platform: chrysler-lx, revived: true, codes: [LX] }
    - { years: 2011-2023, label: 7th generation, platform: chrysler-ld, codes: [LD] }
  Coronet:
    - { years: 1965-1967, label: 5th generation, platform: chrysler-b-1966, codes: [B-body] }
    - {
        years: 1968-1970,
        label: '5th generation, restyled',
        platform: chrysler-b-1968,
        codes: [B-body],
      }
    - { years: 1971-1974, label: 6th generation, platform: chrysler-b-1971, codes: [B-body] }
    - { years: 1975-1976, label: 7th generation }
  Dakota:
    - { years: 1987-1996, label: 1st generation }
    - { years: 1997-2004, label: 2nd generation, platform: dodge-dakota-1997 }
    - { years: 2005-2011, label: 3rd generation, platform: dodge-dakota-2005 }
  Dart:
    - { years: 1963-1966, label: 3rd generation }
    - { years: 1967-1976, label: 4th generation, platform: chrysler-a-1967, codes: [A-body] }
    - { years: 2013-2016, label: Front-drive sedan, revived: true }
  Durango:
    - { years: 1998-2003, label: 1st generation, platform: dodge-dakota-1997 }
    - { years: 2004-2009, label: 2nd generation, platform: dodge-durango-2004 }
    - { years: 2011-2025, label: 3rd generation, platform: jeep-wk2, revived: true }
  Dynasty:
    - { years: 1988-1993, label: Only generation }
  Intrepid:
    - { years: 1993-1997, label: 1st generation, platform: chrysler-lh-1993, codes: [LH] }
    - { years: 1998-2004, label: 2nd generation, platform: chrysler-lh-1998, codes: [LH] }
  Journey:
    - { years: 2009-2020, label: Only generation }
  Magnum:
    - { years: 1978-1979, label: Coupe }
    - { years: 2005-2008, label: Wagon, platform: chrysler-lx, revived: true, codes: [LX] }
  Neon:
    - { years: 1995-1999, label: 1st generation, platform: chrysler-neon-1995 }
    - { years: 2000-2005, label: 2nd generation, platform: chrysler-neon-2000 }
  Nitro:
    - { years: 2007-2011, label: Only generation, platform: jeep-kk }
  Ram:
    - { years: 1981-1993, label: 1st generation }
    - { years: 1994-2002, label: 2nd generation }
    - { years: 2002-2009, label: 3rd generation }
    - { years: 2009-2018, label: 4th generation }
    - { years: 2019-2025, label: 5th generation }
  Ram 1500:
    - { years: 1994-2001, label: 2nd generation }
    - { years: 2002-2008, label: 3rd generation }
    - { years: 2009-2024, label: 4th generation, codes: [DS] }
    - { years: 2019-2025, label: 5th generation, codes: [DT] }
  Ram 2500:
    - { years: 1994-2002, label: 2nd generation }
    - { years: 2003-2009, label: 3rd generation }
    - { years: 2010-2018, label: 4th generation }
    - { years: 2019-2025, label: 5th generation }
  Ram 3500:
    - { years: 1994-2002, label: 2nd generation }
    - { years: 2003-2009, label: 3rd generation }
    - { years: 2010-2018, label: 4th generation }
    - { years: 2019-2025, label: 5th generation }
  Ram Van:
    - { years: 1971-1978, label: 1st generation }
    - { years: 1979-1997, label: 2nd generation }
    - { years: 1998-2003, label: 3rd generation }
  Ramcharger:
    - { years: 1974-1980, label: 1st generation }
    - { years: 1981-1993, label: 2nd generation }
  Shadow:
    - { years: 1987-1994, label: Only generation, platform: chrysler-p }
  Spirit:
    - { years: 1989-1995, label: Only generation, platform: chrysler-aa }
  Sprinter:
    - { years: 2003-2006, label: 1st generation }
    - { years: 2007-2009, label: 2nd generation }
  Stealth:
    - { years: 1991-1996, label: Only generation, platform: mitsubishi-3000gt }
  Stratus:
    - { years: 1995-2000, label: 1st generation, platform: chrysler-ja }
    - { years: 2001-2006, label: 2nd generation, platform: chrysler-jr }
