Infiniti:
  FX:
    - { years: 2003-2008, label: 1st generation }
    - { years: 2009-2013, label: 2nd generation }
  G20:
    - { years: 1991-1996, label: P10, codes: [P10] }
    - { years: 1999-2002, label: P11, revived: true, codes: [P11] }
  G25:
    - { years: 2011-2012, label: V36, platform: infiniti-v36, codes: [V36] }
  G35:
    - { years: 2003-2007, label: V35, platform: nissan-350z, codes: [V35] }
    - { years: 2007-2008, label: V36, platform: infiniti-v36, codes: [V36] }
  G37:
    - { years: 2008-2013, label: V36, platform: infiniti-v36, codes: [V36] }
  I30:
    - { years: 1996-1999, label: 1st generation, platform: nissan-maxima-1995 }
    - { years: 2000-2001, label: 2nd generation, platform: nissan-maxima-2000 }
  I35:
    - { years: 2002-2004, label: Only generation, platform: nissan-maxima-2000 }
  M35:
    - { years: 2006-2010, label: Y50, platform: infiniti-y50, codes: [Y50] }
  M37:
    - { years: 2011-2013, label: Y51, codes: [Y51] }
  M45:
    - { years: 2003-2004, label: Y34, codes: [Y34] }
    - { years: 2006-2010, label: Y50, platform: infiniti-y50, revived: true, codes: [Y50] }
  Q45:
    - { years: 1990-1996, label: 1st generation }
    - { years: 1997-2001, label: 2nd generation }
    - { years: 2002-2006, label: 3rd generation }
  Q50:
    - { years: 2014-2024, label: Only generation }
  QX4:
    - { years: 1997-2003, label: Only generation, platform: nissan-pathfinder-1996 }
  QX56:
    - { years: 2004-2010, label: 1st generation, platform: nissan-titan-2004 }
    - { years: 2011-2013, label: 2nd generation }
