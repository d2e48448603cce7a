Jeep:
  Cherokee:
    - {
        years: 1974-1983,
        label: 1st generation (SJ),
        platform: jeep-sj,
        codes: [SJ, FSJ],
        leads: true,
      }
    - { years: 1984-2001, label: 2nd generation (XJ), platform: jeep-xj, codes: [XJ], leads: true }
    - { years: 2014-2023, label: KL, revived: true, codes: [KL], leads: true }
  CJ-5:
    - { years: 1955-1971, label: Short nose }
    - { years: 1972-1983, label: Long nose }
  CJ-7:
    - { years: 1976-1986, label: Only generation }
  Comanche:
    - { years: 1986-1992, label: MJ, platform: jeep-xj, codes: [MJ] }
  Commander:
    - { years: 2006-2010, label: XK, platform: jeep-wk, codes: [XK] }
  Compass:
    - { years: 2007-2017, label: 1st generation, platform: chrysler-mk, codes: [MK] }
    - { years: 2017-2025, label: 2nd generation, codes: [MP] }
  Grand Cherokee:
    - { years: 1993-1998, label: 1st generation (ZJ), codes: [ZJ], leads: true }
    - { years: 1999-2004, label: 2nd generation (WJ), codes: [WJ], leads: true }
    - { years: 2005-2010, label: 3rd generation (WK), platform: jeep-wk, codes: [WK], leads: true }
    - {
        years: 2011-2022,
        label: 4th generation (WK2),
        platform: jeep-wk2,
        codes: [WK2],
        leads: true,
      }
    - { years: 2022-2025, label: 5th generation (WL), codes: [WL], leads: true }
  Grand Wagoneer:
    - { years: 1984-1991, label: SJ, platform: jeep-sj, codes: [SJ, FSJ] }
  J-Series:
    - { years: 1971-1988, label: SJ, platform: jeep-sj, codes: [SJ, FSJ] }
  Liberty:
    - { years: 2002-2007, label: 1st generation (KJ), codes: [KJ] }
    - { years: 2008-2012, label: 2nd generation (KK), platform: jeep-kk, codes: [KK] }
  Patriot:
    - { years: 2007-2017, label: Only generation, platform: chrysler-mk, codes: [MK] }
  Renegade:
    - { years: 2015-2023, label: Only generation }
  Wagoneer:
    - { years: 1963-1983, label: SJ, platform: jeep-sj, codes: [SJ, FSJ] }
    - { years: 1984-1990, label: XJ, platform: jeep-xj, codes: [XJ] }
  Wrangler:
    - { years: 1987-1995, label: 1st generation (YJ), codes: [YJ] }
    - {
        years: 1997-2006,
        label: 2nd generation (TJ),
        revived: true,
        codes: [TJ],
        facelifts: { LJ: 2004-2006 },
      }
    - { years: 2007-2018, label: 3rd generation (JK), codes: [JK, JKU] }
    - { years: 2018-2025, label: 4th generation (JL), codes: [JL, JLU] }
