Mercedes-Benz:
  C-Class:
    - { years: 1994-2000, label: 1st generation (W202) }
    - { years: 2001-2007, label: 2nd generation (W203) }
    - { years: 2008-2014, label: 3rd generation (W204) }
    - { years: 2015-2021, label: 4th generation (W205) }
  CLK-Class:
    - { years: 1998-2003, label: 1st generation (W208) }
    - { years: 2003-2009, label: 2nd generation (W209) }
  300E:
    - { years: 1986-1993, label: W124, platform: mercedes-w124 }
  E-Class:
    - { years: 1994-1995, label: W124, platform: mercedes-w124 }
    - { years: 1996-2002, label: W210 }
    - { years: 2003-2009, label: W211 }
    - { years: 2010-2016, label: W212 }
    - { years: 2017-2023, label: W213 }
  M-Class:
    - { years: 1998-2005, label: 1st generation (W163) }
    - { years: 2006-2011, label: 2nd generation (W164) }
    - { years: 2012-2015, label: 3rd generation (W166) }
  S-Class:
    - { years: 1973-1980, label: 1st generation (W116) }
    - { years: 1981-1991, label: 2nd generation (W126) }
    - { years: 1992-1999, label: 3rd generation (W140) }
    - { years: 2000-2006, label: 4th generation (W220) }
    - { years: 2007-2013, label: 5th generation (W221) }
    - { years: 2014-2020, label: 6th generation (W222) }
