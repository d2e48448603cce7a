Mercury:
  Capri:
    - { years: 1979-1986, label: 2nd generation, platform: ford-fox, codes: [Fox body] }
    - { years: 1991-1994, label: 3rd generation, revived: true }
  Comet:
    - { years: 1960-1963, label: 1st generation, platform: ford-falcon-1960 }
    - { years: 1964-1965, label: 2nd generation, platform: ford-falcon-1964 }
    - { years: 1966-1967, label: 3rd generation }
    - { years: 1968-1969, label: 4th generation }
    - { years: 1971-1977, label: 5th generation, platform: ford-maverick, revived: true }
  Cougar:
    - { years: 1967-1970, label: 1st generation }
    - { years: 1971-1973, label: 2nd generation }
    - { years: 1974-1976, label: 3rd generation }
    - { years: 1977-1979, label: 4th generation }
    - { years: 1980-1982, label: 5th generation }
    - {
        years: 1983-1988,
        label: 6th generation,
        platform: ford-thunderbird-1983,
        codes: [Fox body],
      }
    - { years: 1989-1997, label: 7th generation, platform: ford-mn12, codes: [MN12] }
    - { years: 1999-2002, label: 8th generation, revived: true }
  Grand Marquis:
    - { years: 1979-1991, label: 1st generation, platform: ford-panther-1979, codes: [Panther] }
    - { years: 1992-1997, label: 2nd generation, platform: ford-panther-1992, codes: [Panther] }
    - { years: 1998-2002, label: 3rd generation, platform: ford-panther-1998, codes: [Panther] }
    - { years: 2003-2011, label: 4th generation, platform: ford-panther-1998, codes: [Panther] }
  Marauder:
    - { years: 2003-2004, label: Panther, platform: ford-panther-1998, codes: [Panther] }
  Mariner:
    - { years: 2005-2007, label: 1st generation, platform: ford-escape-2001 }
    - { years: 2008-2011, label: 2nd generation, platform: ford-escape-2008 }
  Milan:
    - { years: 2006-2011, label: Only generation, platform: ford-cd3, codes: [CD3] }
  Montego:
    - { years: 1968-1971, label: 1st generation }
    - { years: 1972-1976, label: 2nd generation }
    - { years: 2005-2007, label: 3rd generation, platform: ford-d3-2005, revived: true }
  Monterey:
    - { years: 2004-2007, label: Minivan, platform: ford-freestar }
  Mountaineer:
    - { years: 1997-2001, label: 1st generation, platform: ford-explorer-1995 }
    - { years: 2002-2005, label: 2nd generation, platform: ford-explorer-2002 }
    - { years: 2006-2010, label: 3rd generation, platform: ford-explorer-2006 }
  Mystique:
    - { years: 1995-2000, label: Only generation, platform: ford-contour }
  Sable:
    - { years: 1986-1991, label: 1st generation, platform: ford-taurus-1986 }
    - { years: 1992-1995, label: 2nd generation, platform: ford-taurus-1992 }
    - { years: 1996-1999, label: 3rd generation, platform: ford-taurus-1996 }
    - { years: 2000-2005, label: 4th generation, platform: ford-taurus-2000 }
    - { years: 2008-2009, label: 5th generation, platform: ford-d3-2008, revived: true }
  Topaz:
    - { years: 1984-1987, label: 1st generation, platform: ford-tempo-1984 }
    - { years: 1988-1994, label: 2nd generation, platform: ford-tempo-1988 }
  Tracer:
    - { years: 1988-1989, label: 1st generation }
    - { years: 1991-1996, label: 2nd generation, platform: ford-escort-1991, revived: true }
    - { years: 1997-1999, label: 3rd generation, platform: ford-escort-1997 }
  Villager:
    - { years: 1993-1998, label: 1st generation, platform: nissan-quest-1993 }
    - { years: 1999-2002, label: 2nd generation, platform: nissan-quest-1999 }
