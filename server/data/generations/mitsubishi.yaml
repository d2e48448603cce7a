Mitsubishi:
  3000GT:
    - { years: 1991-1999, label: Only generation, platform: mitsubishi-3000gt }
  Eclipse:
    - {
        years: 1990-1994,
        label: 1st generation,
        platform: diamond-star-1990,
        codes: [1G, DSM],
        leads: true,
      }
    - {
        years: 1995-1999,
        label: 2nd generation,
        platform: diamond-star-1995,
        codes: [2G, DSM],
        leads: true,
      }
    - {
        years: 2000-2005,
        label: 3rd generation,
        platform: mitsubishi-galant-1999,
        codes: [3G],
        leads: true,
      }
    - { years: 2006-2012, label: 4th generation, platform: mitsubishi-ps, codes: [4G], leads: true }
  Endeavor:
    - { years: 2004-2011, label: Only generation }
  Galant:
    - { years: 1989-1993, label: 6th generation }
    - { years: 1994-1998, label: 7th generation }
    - { years: 1999-2003, label: 8th generation, platform: mitsubishi-galant-1999 }
    - { years: 2004-2012, label: 9th generation, platform: mitsubishi-ps }
  Lancer:
    - { years: 2002-2007, label: CS, codes: [CS] }
    - { years: 2008-2017, label: CY, codes: [CY] }
  Mirage:
    - { years: 1989-1992, label: 3rd generation }
    - { years: 1993-1996, label: 4th generation }
    - { years: 1997-2002, label: 5th generation }
    - { years: 2014-2024, label: 6th generation, revived: true }
  Montero:
    - { years: 1983-1991, label: 1st generation }
    - { years: 1992-2000, label: 2nd generation }
    - { years: 2001-2006, label: 3rd generation }
  Montero Sport:
    - { years: 1997-2004, label: Only generation }
  Outlander:
    - { years: 2003-2006, label: 1st generation }
    - { years: 2007-2013, label: 2nd generation }
    - { years: 2014-2020, label: 3rd generation }
    - { years: 2022-2025, label: 4th generation, revived: true }
  Outlander Sport:
    - { years: 2011-2025, label: Only generation }
  Raider:
    - { years: 2006-2009, label: Only generation, platform: dodge-dakota-2005 }
