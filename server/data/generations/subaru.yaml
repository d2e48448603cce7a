Subaru:
  Baja:
    - { years: 2003-2006, label: Only generation }
  BRZ:
    - { years: 2013-2020, label: 1st generation, platform: subaru-brz-2013, codes: [ZC6] }
    - { years: 2022-2025, label: 2nd generation, revived: true }
  Crosstrek:
    - { years: 2013-2017, label: 1st generation, platform: subaru-impreza-2012 }
    - { years: 2018-2023, label: 2nd generation, platform: subaru-impreza-2017 }
  Forester:
    - { years: 1998-2002, label: 1st generation, codes: [SF] }
    - { years: 2003-2008, label: 2nd generation, codes: [SG] }
    - { years: 2009-2013, label: 3rd generation, codes: [SH] }
    - { years: 2014-2018, label: 4th generation, codes: [SJ] }
    - { years: 2019-2024, label: 5th generation, codes: [SK] }
  Impreza:
    - { years: 1993-2001, label: 1st generation, codes: [GC, GC8, GF, GM] }
    - {
        years: 2002-2007,
        label: 2nd generation,
        codes: [GD, GG],
        facelifts: { Bugeye: 2002-2003, Blobeye: 2004-2005, Hawkeye: 2006-2007 },
      }
    - { years: 2008-2011, label: 3rd generation, codes: [GE, GH, GR] }
    - { years: 2012-2016, label: 4th generation, platform: subaru-impreza-2012, codes: [GP, GJ] }
    - { years: 2017-2023, label: 5th generation, platform: subaru-impreza-2017 }
  Legacy:
    - { years: 1990-1994, label: 1st generation }
    - { years: 1995-1999, label: 2nd generation, platform: subaru-legacy-1995, codes: [BD, BG] }
    - { years: 2000-2004, label: 3rd generation, platform: subaru-legacy-2000, codes: [BE, BH] }
    - { years: 2005-2009, label: 4th generation, platform: subaru-legacy-2005, codes: [BL, BP] }
    - { years: 2010-2014, label: 5th generation, platform: subaru-legacy-2010, codes: [BM, BR] }
    - { years: 2015-2019, label: 6th generation, platform: subaru-legacy-2015 }
    - { years: 2020-2025, label: 7th generation, platform: subaru-legacy-2020 }
  Outback:
    - { years: 1995-1999, label: 1st generation, platform: subaru-legacy-1995 }
    - { years: 2000-2004, label: 2nd generation, platform: subaru-legacy-2000, codes: [BH] }
    - { years: 2005-2009, label: 3rd generation, platform: subaru-legacy-2005, codes: [BP] }
    - { years: 2010-2014, label: 4th generation, platform: subaru-legacy-2010, codes: [BR] }
    - { years: 2015-2019, label: 5th generation, platform: subaru-legacy-2015, codes: [BS] }
    - { years: 2020-2025, label: 6th generation, platform: subaru-legacy-2020 }
  Tribeca:
    - { years: 2006-2014, label: Only generation }
  WRX:
    - {
        years: 2002-2007,
        label: GD,
        codes: [GD, GG],
        facelifts: { Bugeye: 2002-2003, Blobeye: 2004-2005, Hawkeye: 2006-2007 },
        leads: true,
      }
    - { years: 2008-2014, label: GR, codes: [GR, GV, Stinkeye], leads: true }
    - { years: 2015-2021, label: VA, codes: [VA], leads: true }
    - { years: 2022-2025, label: VB, codes: [VB], leads: true }
