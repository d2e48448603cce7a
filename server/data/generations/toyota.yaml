Toyota:
  4Runner:
    - { years: 1984-1989, label: 1st generation, platform: toyota-pickup-1984 }
    - { years: 1990-1995, label: 2nd generation, platform: toyota-pickup-1989 }
    - { years: 1996-2002, label: 3rd generation, codes: [N180] }
    - { years: 2003-2009, label: 4th generation, platform: toyota-4runner-2003, codes: [N210] }
    - { years: 2010-2024, label: 5th generation, platform: toyota-4runner-2010, codes: [N280] }
  Avalon:
    - { years: 1995-1999, label: 1st generation }
    - { years: 2000-2004, label: 2nd generation }
    - { years: 2005-2012, label: 3rd generation }
    - { years: 2013-2018, label: 4th generation, platform: toyota-avalon-2013 }
    - { years: 2019-2022, label: 5th generation }
  Camry:
    - { years: 1983-1986, label: V10, codes: [V10] }
    - { years: 1987-1991, label: V20, codes: [V20] }
    - { years: 1992-1996, label: XV10, platform: toyota-xv10, codes: [XV10] }
    - { years: 1997-2001, label: XV20, platform: toyota-xv20, codes: [XV20] }
    - { years: 2002-2006, label: XV30, platform: toyota-xv30, codes: [XV30] }
    - { years: 2007-2011, label: XV40, platform: toyota-xv40, codes: [XV40] }
    - { years: 2012-2017, label: XV50, codes: [XV50] }
    - { years: 2018-2024, label: XV70, codes: [XV70] }
  Celica:
    - { years: 1971-1977, label: 1st generation }
    - { years: 1978-1981, label: 2nd generation }
    - { years: 1982-1985, label: 3rd generation }
    - { years: 1986-1989, label: 4th generation, codes: [ST162] }
    - { years: 1990-1993, label: 5th generation, codes: [ST184, ST185] }
    - { years: 1994-1999, label: 6th generation, codes: [ST204] }
    - { years: 2000-2005, label: 7th generation, codes: [T230] }
  Corolla:
    - { years: 1975-1979, label: 3rd generation }
    - { years: 1980-1983, label: 4th generation, codes: [E70, TE72] }
    - { years: 1984-1987, label: 5th generation, codes: [E80, AE86, AE82] }
    - { years: 1988-1992, label: 6th generation, platform: toyota-e90, codes: [AE92] }
    - {
        years: 1993-1997,
        label: 7th generation,
        platform: toyota-e100,
        codes: [E100, AE101, AE102],
      }
    - { years: 1998-2002, label: 8th generation, platform: toyota-e110, codes: [E110] }
    - { years: 2003-2008, label: 9th generation, platform: toyota-matrix-2003, codes: [E120, E130] }
    - { years: 2009-2013, label: 10th generation, platform: toyota-matrix-2009, codes: [E140] }
    - { years: 2014-2019, label: 11th generation, codes: [E170] }
    - { years: 2020-2025, label: 12th generation }
  Echo:
    - { years: 2000-2005, label: Only generation }
  FJ Cruiser:
    - { years: 2007-2014, label: Only generation }
  Highlander:
    - { years: 2001-2007, label: 1st generation, platform: toyota-highlander-2001 }
    - { years: 2008-2013, label: 2nd generation }
    - { years: 2014-2019, label: 3rd generation }
    - { years: 2020-2025, label: 4th generation }
  Land Cruiser:
    - { years: 1960-1983, label: 40 series, codes: [40 series, FJ40] }
    - { years: 1981-1990, label: 60 series, codes: [60 series, FJ60, FJ62] }
    - { years: 1991-1997, label: 80 series, platform: toyota-j80, codes: [80 series, FJ80, FZJ80] }
    - { years: 1998-2007, label: 100 series, platform: toyota-j100, codes: [100 series, UZJ100] }
    - { years: 2008-2021, label: 200 series, platform: toyota-j200, codes: [200 series] }
  Matrix:
    - { years: 2003-2008, label: 1st generation, platform: toyota-matrix-2003 }
    - { years: 2009-2013, label: 2nd generation, platform: toyota-matrix-2009 }
  MR2:
    - { years: 1985-1989, label: 1st generation, codes: [AW11, Mk1] }
    - { years: 1991-1995, label: 2nd generation, revived: true, codes: [SW20, Mk2] }
    - { years: 2000-2005, label: 3rd generation (Spyder), revived: true, codes: [ZZW30, Mk3, MR-S] }
  Pickup:
    - { years: 1979-1983, label: 3rd generation }
    - { years: 1984-1988, label: 4th generation, platform: toyota-pickup-1984 }
    - { years: 1989-1995, label: 5th generation, platform: toyota-pickup-1989 }
  Previa:
    - { years: 1991-1997, label: Only generation }
  Prius:
    - { years: 2001-2003, label: 1st generation, codes: [XW10] }
    - { years: 2004-2009, label: 2nd generation, codes: [XW20] }
    - { years: 2010-2015, label: 3rd generation, codes: [XW30] }
    - { years: 2016-2022, label: 4th generation, codes: [XW50] }
    - { years: 2023-2025, label: 5th generation }
  Prius c:
    - { years: 2012-2019, label: Only generation }
  Prius v:
    - { years: 2012-2018, label: Only generation }
  RAV4:
    - { years: 1996-2000, label: 1st generation }
    - { years: 2001-2005, label: 2nd generation }
    - { years: 2006-2012, label: 3rd generation }
    - { years: 2013-2018, label: 4th generation }
    - { years: 2019-2025, label: 5th generation }
  Sequoia:
    - { years: 2001-2007, label: 1st generation, platform: toyota-tundra-2000 }
    - { years: 2008-2022, label: 2nd generation, platform: toyota-tundra-2007 }
  Sienna:
    - { years: 1998-2003, label: 1st generation }
    - { years: 2004-2010, label: 2nd generation }
    - { years: 2011-2020, label: 3rd generation }
    - { years: 2021-2025, label: 4th generation }
  Solara:
    - { years: 1999-2003, label: 1st generation, platform: toyota-xv20 }
    - { years: 2004-2008, label: 2nd generation, platform: toyota-xv30 }
  Supra:
    - { years: 1979-1981, label: 1st generation, codes: [Mk1, A40] }
    - { years: 1982-1986, label: 2nd generation, codes: [Mk2, A60] }
    - { years: 1986-1992, label: 3rd generation, codes: [Mk3, A70, MA70] }
    - { years: 1993-1998, label: 4th generation, codes: [Mk4, A80, JZA80] }
    - { years: 2020-2025, label: 5th generation, revived: true, codes: [Mk5, A90] }
  T100:
    - { years: 1993-1998, label: Only generation }
  Tacoma:
    - { years: 1995-2004, label: 1st generation }
    - { years: 2005-2015, label: 2nd generation }
    - { years: 2016-2023, label: 3rd generation }
  Tercel:
    - { years: 1980-1982, label: 1st generation }
    - { years: 1983-1986, label: 2nd generation }
    - { years: 1987-1990, label: 3rd generation }
    - { years: 1991-1994, label: 4th generation }
    - { years: 1995-1999, label: 5th generation }
  Tundra:
    - { years: 2000-2006, label: 1st generation, platform: toyota-tundra-2000 }
    - { years: 2007-2021, label: 2nd generation, platform: toyota-tundra-2007 }
    - { years: 2022-2025, label: 3rd generation }
  Venza:
    - { years: 2009-2015, label: 1st generation }
    - { years: 2021-2024, label: 2nd generation, revived: true }
  Yaris:
    - { years: 2007-2011, label: XP90, codes: [XP90] }
    - { years: 2012-2018, label: XP130, codes: [XP130] }
