Mercedes-Benz:
  '190':
    - { years: 1984-1993, label: W201 }
  300E:
    - { years: 1986-1993, label: W124 }
  C-Class:
    - { years: 1994-2000, label: 1st generation (W202) }
    - { years: 2001-2007, label: 2nd generation (W203) }
    - { years: 2008-2014, label: 3rd generation (W204) }
    - { years: 2015-2021, label: 4th generation (W205) }
  CLA-Class:
    - { years: 2014-2019, label: 1st generation (C117) }
    - { years: 2020-2025, label: 2nd generation (C118) }
  CLK-Class:
    - { years: 1998-2003, label: 1st generation (W208) }
    - { years: 2003-2009, label: 2nd generation (W209) }
  E-Class:
    - { years: 1994-1995, label: W124 }
    - { years: 1996-2002, label: W210 }
    - { years: 2003-2009, label: W211 }
    - { years: 2010-2016, label: W212 }
    - { years: 2017-2023, label: W213 }
  GL-Class:
    - { years: 2007-2012, label: 1st generation (X164) }
    - { years: 2013-2016, label: 2nd generation (X166) }
  GLK-Class:
    - { years: 2010-2015, label: X204 }
  M-Class:
    - { years: 1998-2005, label: 1st generation (W163) }
    - { years: 2006-2011, label: 2nd generation (W164) }
    - { years: 2012-2015, label: 3rd generation (W166) }
  R-Class:
    - { years: 2006-2013, label: W251 }
  S-Class:
    - { years: 1973-1980, label: 1st generation (W116) }
    - { years: 1981-1991, label: 2nd generation (W126) }
    - { years: 1992-1999, label: 3rd generation (W140) }
    - { years: 2000-2006, label: 4th generation (W220) }
    - { years: 2007-2013, label: 5th generation (W221) }
    - { years: 2014-2020, label: 6th generation (W222) }
  SLK-Class:
    - { years: 1998-2004, label: 1st generation (R170) }
    - { years: 2005-2011, label: 2nd generation (R171) }
    - { years: 2012-2016, label: 3rd generation (R172) }
