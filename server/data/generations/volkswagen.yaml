Volkswagen:
  Beetle:
    - { years: 1949-1979, label: Air-cooled, codes: [Air-cooled] }
    - { years: 1998-2010, label: New Beetle, revived: true }
    - { years: 2012-2019, label: A5, revived: true, codes: [A5] }
  Bus:
    - { years: 1950-1967, label: 1st generation (T1), codes: [T1, Split window] }
    - { years: 1968-1979, label: 2nd generation (T2), codes: [T2, Bay window] }
  CC:
    - { years: 2009-2017, label: Only generation, platform: vw-b6 }
  Eos:
    - { years: 2007-2016, label: Only generation }
  Fox:
    - { years: 1987-1993, label: Only generation }
  Golf:
    - { years: 1985-1992, label: 2nd generation (Mk2), platform: vw-mk2, codes: [Mk2], leads: true }
    - { years: 1993-1999, label: 3rd generation (Mk3), platform: vw-mk3, codes: [Mk3], leads: true }
    - { years: 1999-2006, label: 4th generation (Mk4), platform: vw-mk4, codes: [Mk4], leads: true }
    - { years: 2010-2014, label: 6th generation (Mk6), revived: true, codes: [Mk6], leads: true }
    - { years: 2015-2021, label: 7th generation (Mk7), codes: [Mk7], leads: true }
  GTI:
    - { years: 1983-1984, label: 1st generation (Mk1), platform: vw-mk1, codes: [Mk1] }
    - { years: 1985-1992, label: 2nd generation (Mk2), platform: vw-mk2, codes: [Mk2] }
    - {
        years: 1995-1999,
        label: 3rd generation (Mk3),
        platform: vw-mk3,
        revived: true,
        codes: [Mk3],
      }
    - { years: 1999-2006, label: 4th generation (Mk4), platform: vw-mk4, codes: [Mk4] }
    - { years: 2006-2009, label: 5th generation (Mk5), platform: vw-mk5, codes: [Mk5] }
    - { years: 2010-2014, label: 6th generation (Mk6), codes: [Mk6] }
    - { years: 2015-2021, label: 7th generation (Mk7), codes: [Mk7] }
  Jetta:
    - { years: 1980-1984, label: 1st generation (Mk1), platform: vw-mk1, codes: [Mk1], leads: true }
    - { years: 1985-1992, label: 2nd generation (Mk2), platform: vw-mk2, codes: [Mk2], leads: true }
    - { years: 1993-1999, label: 3rd generation (Mk3), platform: vw-mk3, codes: [Mk3], leads: true }
    - { years: 1999-2005, label: 4th generation (Mk4), platform: vw-mk4, codes: [Mk4], leads: true }
    - { years: 2005-2010, label: 5th generation (Mk5), platform: vw-mk5, codes: [Mk5], leads: true }
    - { years: 2011-2018, label: 6th generation (Mk6), codes: [Mk6], leads: true }
    - { years: 2019-2025, label: 7th generation (Mk7), codes: [Mk7], leads: true }
  Karmann Ghia:
    - { years: 1956-1974, label: Type 14 }
  Passat:
    - { years: 1990-1994, label: B3, codes: [B3] }
    - { years: 1995-1997, label: B4, codes: [B4] }
    - { years: 1998-2005, label: B5, platform: vw-b5, codes: [B5], facelifts: { B5.5: 2001-2005 } }
    - { years: 2006-2010, label: B6, platform: vw-b6, codes: [B6] }
    - { years: 2012-2022, label: NMS, revived: true, codes: [NMS] }
  Rabbit:
    - { years: 1975-1984, label: Mk1, platform: vw-mk1, codes: [Mk1] }
    - { years: 2006-2009, label: Mk5, platform: vw-mk5, revived: true, codes: [Mk5] }
  Routan:
    - { years: 2009-2014, label: Only generation, platform: chrysler-van-2008 }
  Tiguan:
    - { years: 2009-2017, label: 1st generation }
    - { years: 2018-2024, label: 2nd generation }
  Touareg:
    - { years: 2004-2010, label: 1st generation, platform: vw-touareg-2004 }
    - { years: 2011-2017, label: 2nd generation }
  Vanagon:
    - { years: 1980-1991, label: T3, codes: [T3] }
