Honda:
  Accord:
    - { years: 1976-1981, label: 1st generation }
    - { years: 1982-1985, label: 2nd generation }
    - { years: 1986-1989, label: 3rd generation, codes: [CA] }
    - { years: 1990-1993, label: 4th generation, codes: [CB, CB7, CB9] }
    - { years: 1994-1997, label: 5th generation, codes: [CD, CD5, CD7] }
    - { years: 1998-2002, label: 6th generation, codes: [CG] }
    - { years: 2003-2007, label: 7th generation, codes: [CM] }
    - { years: 2008-2012, label: 8th generation }
    - { years: 2013-2017, label: 9th generation }
    - { years: 2018-2022, label: 10th generation }
    - { years: 2023-2025, label: 11th generation }
  Civic:
    - { years: 1973-1979, label: 1st generation }
    - { years: 1980-1983, label: 2nd generation }
    - { years: 1984-1987, label: 3rd generation, platform: honda-civic-1984 }
    - {
        years: 1988-1991,
        label: 4th generation,
        platform: honda-civic-1988,
        codes: [EF],
        leads: true,
      }
    - {
        years: 1992-1995,
        label: 5th generation,
        platform: honda-civic-1992,
        codes: [EG, EG6, EJ1],
        leads: true,
      }
    - { years: 1996-2000, label: 6th generation, codes: [EK, EJ8, EM1, EK4, EK9, EJ6], leads: true }
    - { years: 2001-2005, label: 7th generation, codes: [EM2, ES1, EP3], leads: true }
    - { years: 2006-2011, label: 8th generation, codes: [FA, FG, FA5, FG2, FD], leads: true }
    - { years: 2012-2015, label: 9th generation, codes: [FB, FB6, FG4], leads: true }
    - { years: 2016-2021, label: 10th generation, codes: [FC, FK, FK7, FK8], leads: true }
    - { years: 2022-2025, label: 11th generation, codes: [FE, FL, FL5], leads: true }
  CR-V:
    - { years: 1997-2001, label: 1st generation, codes: [RD1] }
    - { years: 2002-2006, label: 2nd generation, platform: honda-cr-v-2002 }
    - { years: 2007-2011, label: 3rd generation }
    - { years: 2012-2016, label: 4th generation }
    - { years: 2017-2022, label: 5th generation }
    - { years: 2023-2025, label: 6th generation }
  CR-Z:
    - { years: 2011-2016, label: Only generation }
  Crosstour:
    - { years: 2010-2015, label: Only generation }
  CRX:
    - { years: 1984-1987, label: 1st generation, platform: honda-civic-1984 }
    - { years: 1988-1991, label: 2nd generation, platform: honda-civic-1988, codes: [EF] }
  del Sol:
    - { years: 1993-1997, label: Only generation, platform: honda-civic-1992, codes: [EG2] }
  Element:
    - { years: 2003-2011, label: Only generation, platform: honda-cr-v-2002 }
  Fit:
    - { years: 2007-2008, label: 1st generation, codes: [GD, GD3] }
    - { years: 2009-2013, label: 2nd generation, codes: [GE, GE8] }
    - { years: 2015-2020, label: 3rd generation, revived: true, codes: [GK, GK5] }
  HR-V:
    - { years: 2016-2022, label: 1st generation }
    - { years: 2023-2025, label: 2nd generation }
  Insight:
    - { years: 2000-2006, label: 1st generation }
    - { years: 2010-2014, label: 2nd generation, revived: true }
    - { years: 2019-2022, label: 3rd generation, revived: true }
  Odyssey:
    - { years: 1995-1998, label: 1st generation }
    - { years: 1999-2004, label: 2nd generation }
    - { years: 2005-2010, label: 3rd generation }
    - { years: 2011-2017, label: 4th generation }
    - { years: 2018-2025, label: 5th generation }
  Passport:
    - { years: 1994-1997, label: 1st generation, platform: isuzu-rodeo-1991 }
    - { years: 1998-2002, label: 2nd generation, platform: isuzu-rodeo-1998 }
    - { years: 2019-2025, label: 3rd generation, revived: true }
  Pilot:
    - { years: 2003-2008, label: 1st generation, platform: honda-pilot-2003 }
    - { years: 2009-2015, label: 2nd generation, platform: honda-pilot-2009 }
    - { years: 2016-2022, label: 3rd generation }
    - { years: 2023-2025, label: 4th generation }
  Prelude:
    - { years: 1979-1982, label: 1st generation }
    - { years: 1983-1987, label: 2nd generation }
    - { years: 1988-1991, label: 3rd generation, codes: [BA] }
    - { years: 1992-1996, label: 4th generation, codes: [BB1, BB2, BB4] }
    - { years: 1997-2001, label: 5th generation, codes: [BB6] }
  Ridgeline:
    - { years: 2006-2014, label: 1st generation }
    - { years: 2017-2025, label: 2nd generation, revived: true }
  S2000:
    - { years: 2000-2003, label: AP1, codes: [AP1] }
    - { years: 2004-2009, label: AP2, codes: [AP2] }
