BMW:
  '2002':
    - { years: 1968-1976, label: 02 Series }
  1 Series:
    - { years: 2008-2013, label: Only generation, codes: [E82, E88] }
  3 Series:
    - { years: 1977-1983, label: 1st generation (E21), codes: [E21], leads: true }
    - { years: 1984-1991, label: 2nd generation (E30), codes: [E30], leads: true }
    - { years: 1992-1999, label: 3rd generation (E36), codes: [E36], leads: true }
    - { years: 1999-2006, label: 4th generation (E46), codes: [E46], leads: true }
    - {
        years: 2006-2013,
        label: 5th generation (E90),
        codes: [E90, E91, E92, E93, E9X],
        leads: true,
      }
    - { years: 2012-2018, label: 6th generation (F30), codes: [F30, F31, F34, F80], leads: true }
    - { years: 2019-2025, label: 7th generation (G20), codes: [G20], leads: true }
  5 Series:
    - { years: 1975-1981, label: 1st generation (E12), codes: [E12] }
    - { years: 1982-1988, label: 2nd generation (E28), codes: [E28] }
    - { years: 1989-1995, label: 3rd generation (E34), codes: [E34] }
    - { years: 1997-2003, label: 4th generation (E39), revived: true, codes: [E39] }
    - { years: 2004-2010, label: 5th generation (E60), codes: [E60, E61] }
    - { years: 2011-2016, label: 6th generation (F10), codes: [F10] }
    - { years: 2017-2023, label: 7th generation (G30), codes: [G30] }
  6 Series:
    - { years: 1977-1989, label: 1st generation (E24), codes: [E24] }
    - { years: 2004-2010, label: 2nd generation (E63), revived: true, codes: [E63, E64] }
    - { years: 2012-2019, label: 3rd generation (F12), revived: true, codes: [F12, F13, F06] }
  7 Series:
    - { years: 1978-1987, label: 1st generation (E23), codes: [E23] }
    - { years: 1988-1994, label: 2nd generation (E32), codes: [E32] }
    - { years: 1995-2001, label: 3rd generation (E38), codes: [E38] }
    - { years: 2002-2008, label: 4th generation (E65), codes: [E65, E66] }
    - { years: 2009-2015, label: 5th generation (F01), codes: [F01, F02] }
    - { years: 2016-2022, label: 6th generation (G11), codes: [G11] }
  X1:
    - { years: 2013-2015, label: 1st generation (E84), codes: [E84] }
    - { years: 2016-2022, label: 2nd generation (F48), codes: [F48] }
  X3:
    - { years: 2004-2010, label: 1st generation (E83), codes: [E83] }
    - { years: 2011-2017, label: 2nd generation (F25), codes: [F25] }
    - { years: 2018-2024, label: 3rd generation (G01), codes: [G01] }
  X5:
    - { years: 2000-2006, label: 1st generation (E53), codes: [E53] }
    - { years: 2007-2013, label: 2nd generation (E70), codes: [E70] }
    - { years: 2014-2018, label: 3rd generation (F15), codes: [F15] }
    - { years: 2019-2025, label: 4th generation (G05), codes: [G05] }
  Z3:
    - { years: 1996-2002, label: E36/7, codes: [E36/7, E36/8] }
  Z4:
    - { years: 2003-2008, label: 1st generation (E85), codes: [E85, E86] }
    - { years: 2009-2016, label: 2nd generation (E89), codes: [E89] }
    - { years: 2019-2025, label: 3rd generation (G29), revived: true, codes: [G29] }
