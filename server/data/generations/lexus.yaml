Lexus:
  CT:
    - { years: 2011-2017, label: Only generation }
  ES:
    - { years: 1990-1991, label: 1st generation }
    - { years: 1992-1996, label: 2nd generation, platform: toyota-xv10 }
    - { years: 1997-2001, label: 3rd generation, platform: toyota-xv20 }
    - { years: 2002-2006, label: 4th generation, platform: toyota-xv30 }
    - { years: 2007-2012, label: 5th generation, platform: toyota-xv40 }
    - { years: 2013-2018, label: 6th generation, platform: toyota-avalon-2013 }
    - { years: 2019-2025, label: 7th generation }
  GS:
    - { years: 1993-1997, label: 1st generation, codes: [S140] }
    - { years: 1998-2005, label: 2nd generation, codes: [S160, 2GS] }
    - { years: 2006-2011, label: 3rd generation, codes: [S190, 3GS] }
    - { years: 2013-2020, label: 4th generation, revived: true }
  GX:
    - { years: 2003-2009, label: 1st generation, platform: toyota-4runner-2003 }
    - { years: 2010-2023, label: 2nd generation, platform: toyota-4runner-2010 }
  HS:
    - { years: 2010-2012, label: Only generation }
  IS:
    - { years: 2001-2005, label: 1st generation, codes: [XE10] }
    - { years: 2006-2013, label: 2nd generation, codes: [XE20, 2IS] }
    - { years: 2014-2025, label: 3rd generation, codes: [XE30, 3IS] }
  LS:
    - { years: 1990-1994, label: 1st generation, codes: [UCF10] }
    - { years: 1995-2000, label: 2nd generation, codes: [UCF20] }
    - { years: 2001-2006, label: 3rd generation, codes: [UCF30] }
    - { years: 2007-2017, label: 4th generation }
    - { years: 2018-2025, label: 5th generation }
  LX:
    - { years: 1996-1997, label: 1st generation, platform: toyota-j80 }
    - { years: 1998-2007, label: 2nd generation, platform: toyota-j100 }
    - { years: 2008-2021, label: 3rd generation, platform: toyota-j200 }
  NX:
    - { years: 2015-2021, label: 1st generation }
    - { years: 2022-2025, label: 2nd generation }
  RX:
    - { years: 1999-2003, label: 1st generation, platform: toyota-highlander-2001 }
    - { years: 2004-2009, label: 2nd generation }
    - { years: 2010-2015, label: 3rd generation }
    - { years: 2016-2022, label: 4th generation }
  SC:
    - { years: 1992-2000, label: 1st generation, codes: [Z30] }
    - { years: 2002-2010, label: 2nd generation, revived: true }
