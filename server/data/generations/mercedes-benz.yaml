Mercedes-Benz:
  '190':
    - { years: 1984-1993, label: W201, codes: [W201] }
  300D:
    - { years: 1975-1976, label: W115, codes: [W115] }
    - { years: 1977-1985, label: W123, codes: [W123] }
    - { years: 1986-1993, label: W124, codes: [W124] }
  300SD:
    - { years: 1978-1980, label: W116, codes: [W116] }
    - { years: 1981-1991, label: W126, codes: [W126] }
    - { years: 1992-1993, label: W140, codes: [W140] }
  300E:
    - { years: 1986-1993, label: W124, codes: [W124] }
  C-Class:
    - { years: 1994-2000, label: 1st generation (W202), codes: [W202] }
    - { years: 2001-2007, label: 2nd generation (W203), codes: [W203] }
    - { years: 2008-2014, label: 3rd generation (W204), codes: [W204] }
    - { years: 2015-2021, label: 4th generation (W205), codes: [W205] }
  CLA-Class:
    - { years: 2014-2019, label: 1st generation (C117), codes: [C117] }
    - { years: 2020-2025, label: 2nd generation (C118), codes: [C118] }
  CLK-Class:
    - { years: 1998-2003, label: 1st generation (W208), codes: [W208, C208] }
    - { years: 2003-2009, label: 2nd generation (W209), codes: [W209, C209] }
  E-Class:
    - { years: 1994-1995, label: W124, codes: [W124] }
    - { years: 1996-2002, label: W210, codes: [W210] }
    - { years: 2003-2009, label: W211, codes: [W211] }
    - { years: 2010-2016, label: W212, codes: [W212] }
    - { years: 2017-2023, label: W213, codes: [W213] }
  GL-Class:
    - { years: 2007-2012, label: 1st generation (X164), codes: [X164] }
    - { years: 2013-2016, label: 2nd generation (X166), codes: [X166] }
  GLK-Class:
    - { years: 2010-2015, label: X204, codes: [X204] }
  M-Class:
    - { years: 1998-2005, label: 1st generation (W163), codes: [W163] }
    - { years: 2006-2011, label: 2nd generation (W164), codes: [W164] }
    - { years: 2012-2015, label: 3rd generation (W166), codes: [W166] }
  R-Class:
    - { years: 2006-2013, label: W251, codes: [W251] }
  S-Class:
    - { years: 1973-1980, label: 1st generation (W116), codes: [W116] }
    - { years: 1981-1991, label: 2nd generation (W126), codes: [W126] }
    - { years: 1992-1999, label: 3rd generation (W140), codes: [W140] }
    - { years: 2000-2006, label: 4th generation (W220), codes: [W220] }
    - { years: 2007-2013, label: 5th generation (W221), codes: [W221] }
    - { years: 2014-2020, label: 6th generation (W222), codes: [W222] }
  SL-Class:
    - { years: 1963-1971, label: W113, codes: [W113] }
    - { years: 1972-1989, label: R107, codes: [R107] }
    - { years: 1990-2002, label: R129, codes: [R129] }
    - { years: 2003-2012, label: R230, codes: [R230] }
    - { years: 2013-2020, label: R231, codes: [R231] }
  SLK-Class:
    - { years: 1998-2004, label: 1st generation (R170), codes: [R170] }
    - { years: 2005-2011, label: 2nd generation (R171), codes: [R171] }
    - { years: 2012-2016, label: 3rd generation (R172), codes: [R172] }
