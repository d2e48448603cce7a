Nissan:
  240SX:
    - { years: 1989-1994, label: 1st generation (S13), codes: [S13, S-chassis] }
    - {
        years: 1995-1998,
        label: 2nd generation (S14),
        codes: [S14, S-chassis],
        facelifts: { Zenki: 1995-1996, Kouki: 1997-1998 },
      }
  300ZX:
    - { years: 1984-1989, label: 1st generation (Z31), codes: [Z31] }
    - { years: 1990-1996, label: 2nd generation (Z32), codes: [Z32] }
  350Z:
    - { years: 2003-2009, label: Z33, platform: nissan-350z, codes: [Z33] }
  370Z:
    - { years: 2009-2020, label: Z34, platform: infiniti-v36, codes: [Z34] }
  Altima:
    - { years: 1993-1997, label: 1st generation, codes: [U13] }
    - { years: 1998-2001, label: 2nd generation, codes: [L30] }
    - { years: 2002-2006, label: 3rd generation, codes: [L31] }
    - { years: 2007-2012, label: 4th generation, codes: [L32] }
    - { years: 2013-2018, label: 5th generation, codes: [L33] }
    - { years: 2019-2025, label: 6th generation }
  Armada:
    - { years: 2004-2015, label: 1st generation, platform: nissan-titan-2004 }
    - { years: 2017-2024, label: 2nd generation, revived: true }
  Cube:
    - { years: 2009-2014, label: Z12, codes: [Z12] }
  Frontier:
    - { years: 1998-2004, label: 1st generation, platform: nissan-d22, codes: [D22] }
    - { years: 2005-2021, label: 2nd generation, platform: nissan-d40, codes: [D40] }
    - { years: 2022-2025, label: 3rd generation }
  Juke:
    - { years: 2011-2017, label: Only generation }
  Leaf:
    - { years: 2011-2017, label: 1st generation }
    - { years: 2018-2025, label: 2nd generation }
  Maxima:
    - { years: 1981-1984, label: 1st generation }
    - { years: 1985-1988, label: 2nd generation }
    - { years: 1989-1994, label: 3rd generation, codes: [J30] }
    - { years: 1995-1999, label: 4th generation, platform: nissan-maxima-1995, codes: [A32] }
    - { years: 2000-2003, label: 5th generation, platform: nissan-maxima-2000, codes: [A33] }
    - { years: 2004-2008, label: 6th generation, codes: [A34] }
    - { years: 2009-2014, label: 7th generation, codes: [A35] }
    - { years: 2016-2023, label: 8th generation, revived: true }
  Murano:
    - { years: 2003-2007, label: 1st generation }
    - { years: 2009-2014, label: 2nd generation, revived: true }
    - { years: 2015-2024, label: 3rd generation }
  Pathfinder:
    - { years: 1987-1995, label: 1st generation, codes: [WD21] }
    - { years: 1996-2004, label: 2nd generation, platform: nissan-pathfinder-1996, codes: [R50] }
    - { years: 2005-2012, label: 3rd generation, platform: nissan-d40, codes: [R51] }
    - { years: 2013-2020, label: 4th generation, codes: [R52] }
    - { years: 2022-2025, label: 5th generation, revived: true }
  Pickup:
    - { years: 1984-1986, label: '720' }
    - { years: 1986-1997, label: D21 Hardbody, codes: [D21] }
  Quest:
    - { years: 1993-1998, label: 1st generation, platform: nissan-quest-1993 }
    - { years: 1999-2002, label: 2nd generation, platform: nissan-quest-1999 }
    - { years: 2004-2009, label: 3rd generation, revived: true }
    - { years: 2011-2017, label: 4th generation, revived: true }
  Rogue:
    - { years: 2008-2013, label: 1st generation }
    - { years: 2014-2020, label: 2nd generation }
    - { years: 2021-2025, label: 3rd generation }
  Sentra:
    - { years: 1982-1986, label: 1st generation (B11), codes: [B11] }
    - { years: 1987-1990, label: 2nd generation (B12), codes: [B12] }
    - { years: 1991-1994, label: 3rd generation (B13), codes: [B13] }
    - { years: 1995-1999, label: 4th generation (B14), codes: [B14] }
    - { years: 2000-2006, label: 5th generation (B15), codes: [B15] }
    - { years: 2007-2012, label: 6th generation (B16), codes: [B16] }
    - { years: 2013-2019, label: 7th generation (B17), codes: [B17] }
    - { years: 2020-2025, label: 8th generation (B18), codes: [B18] }
  Titan:
    - { years: 2004-2015, label: 1st generation, platform: nissan-titan-2004, codes: [A60] }
    - { years: 2016-2024, label: 2nd generation }
  Versa:
    - { years: 2007-2012, label: 1st generation }
    - { years: 2012-2019, label: 2nd generation }
    - { years: 2020-2025, label: 3rd generation }
  Xterra:
    - { years: 2000-2004, label: 1st generation, platform: nissan-d22, codes: [WD22] }
    - { years: 2005-2015, label: 2nd generation, platform: nissan-d40, codes: [N50] }
