Chrysler:
  '200':
    - { years: 2011-2014, label: 1st generation, platform: chrysler-js }
    - { years: 2015-2017, label: 2nd generation }
  '300':
    - { years: 2005-2010, label: 1st generation, platform: chrysler-lx, codes: [LX] }
    - { years: 2011-2023, label: 2nd generation, platform: chrysler-ld, codes: [LD] }
  300M:
    - { years: 1999-2004, label: Only generation, platform: chrysler-lh-1998, codes: [LH] }
  Aspen:
    - { years: 2007-2009, label: Only generation, platform: dodge-durango-2004 }
  Cirrus:
    - { years: 1995-2000, label: Only generation, platform: chrysler-ja }
  Concorde:
    - { years: 1993-1997, label: 1st generation, platform: chrysler-lh-1993, codes: [LH] }
    - { years: 1998-2004, label: 2nd generation, platform: chrysler-lh-1998, codes: [LH] }
  Cordoba:
    - { years: 1975-1979, label: 1st generation }
    - { years: 1980-1983, label: 2nd generation }
  Crossfire:
    - { years: 2004-2008, label: Only generation }
  LHS:
    - { years: 1994-1997, label: 1st generation, platform: chrysler-lh-1993, codes: [LH] }
    - {
        years: 1999-2001,
        label: 2nd generation,
        platform: chrysler-lh-1998,
        revived: true,
        codes: [LH],
      }
  Pacifica:
    - { years: 2004-2008, label: Crossover }
    - { years: 2017-2025, label: Minivan, revived: true }
  PT Cruiser:
    - { years: 2001-2010, label: Only generation }
  Sebring:
    - { years: 1995-2000, label: 1st generation }
    - { years: 2001-2006, label: 2nd generation, platform: chrysler-jr }
    - { years: 2007-2010, label: 3rd generation, platform: chrysler-js }
  Town & Country:
    - { years: 1990-1990, label: 1st generation, platform: chrysler-van-1984 }
    - { years: 1991-1995, label: 2nd generation, platform: chrysler-van-1991 }
    - { years: 1996-2000, label: 3rd generation, platform: chrysler-van-1996 }
    - { years: 2001-2007, label: 4th generation, platform: chrysler-van-2001 }
    - { years: 2008-2016, label: 5th generation, platform: chrysler-van-2008 }
  Voyager:
    - { years: 2001-2003, label: 4th generation, platform: chrysler-van-2001 }
    - { years: 2020-2025, label: 6th generation, revived: true }
