Mazda:
  '626':
    - { years: 1979-1982, label: 1st generation }
    - { years: 1983-1987, label: 2nd generation }
    - { years: 1988-1992, label: 3rd generation, platform: mazda-gd }
    - { years: 1993-1997, label: 4th generation, platform: mazda-ge }
    - { years: 1998-2002, label: 5th generation }
  B-Series:
    - { years: 1986-1993, label: Mazda-built }
    - { years: 1994-1997, label: Ranger-based, platform: ford-ranger-1993 }
    - { years: 1998-2010, label: 'Ranger-based, restyled', platform: ford-ranger-1998 }
  CX-5:
    - { years: 2013-2016, label: 1st generation }
    - { years: 2017-2025, label: 2nd generation }
  CX-7:
    - { years: 2007-2012, label: Only generation }
  CX-9:
    - { years: 2007-2015, label: 1st generation }
    - { years: 2016-2023, label: 2nd generation }
  Mazda2:
    - { years: 2011-2014, label: DE, codes: [DE] }
  Mazda3:
    - { years: 2004-2009, label: 1st generation, codes: [BK] }
    - { years: 2010-2013, label: 2nd generation, codes: [BL] }
    - { years: 2014-2018, label: 3rd generation, codes: [BM, BN] }
    - { years: 2019-2025, label: 4th generation, codes: [BP] }
  Mazda5:
    - { years: 2006-2010, label: 1st generation }
    - { years: 2012-2015, label: 2nd generation, revived: true }
  Mazda6:
    - { years: 2003-2008, label: 1st generation, codes: [GG] }
    - { years: 2009-2013, label: 2nd generation, codes: [GH] }
    - { years: 2014-2021, label: 3rd generation, codes: [GJ] }
  Millenia:
    - { years: 1995-2002, label: Only generation }
  MPV:
    - { years: 1989-1998, label: 1st generation }
    - { years: 2000-2006, label: 2nd generation, revived: true }
  MX-5 Miata:
    - {
        years: 1990-1997,
        label: 1st generation (NA),
        codes: [NA],
        facelifts: { NA6: 1990-1993, NA8: 1994-1997 },
        leads: true,
      }
    - {
        years: 1999-2005,
        label: 2nd generation (NB),
        revived: true,
        codes: [NB],
        facelifts: { NB1: 1999-2000, NB2: 2001-2005 },
        leads: true,
      }
    - { years: 2006-2015, label: 3rd generation (NC), codes: [NC], leads: true }
    - { years: 2016-2025, label: 4th generation (ND), codes: [ND], leads: true }
  MX-6:
    - { years: 1988-1992, label: 1st generation, platform: mazda-gd }
    - { years: 1993-1997, label: 2nd generation, platform: mazda-ge }
  Navajo:
    - { years: 1991-1994, label: Only generation, platform: ford-explorer-1991 }
  Protege:
    - { years: 1990-1994, label: 1st generation, codes: [BG] }
    - { years: 1995-1998, label: 2nd generation, codes: [BH] }
    - { years: 1999-2003, label: 3rd generation, codes: [BJ] }
  RX-7:
    - { years: 1979-1985, label: 1st generation (FB), codes: [FB, SA22C], leads: true }
    - { years: 1986-1991, label: 2nd generation (FC), codes: [FC, FC3S], leads: true }
    - {
        years: 1993-1995,
        label: 3rd generation (FD),
        revived: true,
        codes: [FD, FD3S],
        leads: true,
      }
  RX-8:
    - { years: 2004-2011, label: Only generation, codes: [SE3P] }
  Tribute:
    - { years: 2001-2006, label: 1st generation, platform: ford-escape-2001 }
    - { years: 2008-2011, label: 2nd generation, platform: ford-escape-2008, revived: true }
