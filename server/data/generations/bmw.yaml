BMW:
  '2002':
    - { years: 1968-1976, label: 02 Series }
  3 Series:
    - { years: 1977-1983, label: 1st generation (E21) }
    - { years: 1984-1991, label: 2nd generation (E30) }
    - { years: 1992-1999, label: 3rd generation (E36) }
    - { years: 1999-2006, label: 4th generation (E46) }
    - { years: 2006-2013, label: 5th generation (E90) }
    - { years: 2012-2018, label: 6th generation (F30) }
    - { years: 2019-2025, label: 7th generation (G20) }
  5 Series:
    - { years: 1975-1981, label: 1st generation (E12) }
    - { years: 1982-1988, label: 2nd generation (E28) }
    - { years: 1989-1995, label: 3rd generation (E34) }
    - { years: 1997-2003, label: 4th generation (E39), revived: true }
    - { years: 2004-2010, label: 5th generation (E60) }
    - { years: 2011-2016, label: 6th generation (F10) }
    - { years: 2017-2023, label: 7th generation (G30) }
  6 Series:
    - { years: 1977-1989, label: 1st generation (E24) }
    - { years: 2004-2010, label: 2nd generation (E63), revived: true }
    - { years: 2012-2019, label: 3rd generation (F12), revived: true }
  7 Series:
    - { years: 1978-1987, label: 1st generation (E23) }
    - { years: 1988-1994, label: 2nd generation (E32) }
    - { years: 1995-2001, label: 3rd generation (E38) }
    - { years: 2002-2008, label: 4th generation (E65) }
    - { years: 2009-2015, label: 5th generation (F01) }
    - { years: 2016-2022, label: 6th generation (G11) }
  X1:
    - { years: 2013-2015, label: 1st generation (E84) }
    - { years: 2016-2022, label: 2nd generation (F48) }
  X3:
    - { years: 2004-2010, label: 1st generation (E83) }
    - { years: 2011-2017, label: 2nd generation (F25) }
    - { years: 2018-2024, label: 3rd generation (G01) }
  X5:
    - { years: 2000-2006, label: 1st generation (E53) }
    - { years: 2007-2013, label: 2nd generation (E70) }
    - { years: 2014-2018, label: 3rd generation (F15) }
    - { years: 2019-2025, label: 4th generation (G05) }
  Z3:
    - { years: 1996-2002, label: E36/7 }
  Z4:
    - { years: 2003-2008, label: 1st generation (E85) }
    - { years: 2009-2016, label: 2nd generation (E89) }
    - { years: 2019-2025, label: 3rd generation (G29), revived: true }
