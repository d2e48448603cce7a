Volvo:
  '240':
    - { years: 1975-1993, label: Only generation }
  '740':
    - { years: 1985-1992, label: Only generation }
  '850':
    - { years: 1993-1997, label: Only generation, codes: [P80] }
  '940':
    - { years: 1991-1995, label: Only generation }
  C70:
    - { years: 1998-2004, label: 1st generation }
    - { years: 2006-2013, label: 2nd generation, revived: true }
  S40:
    - { years: 2000-2004, label: 1st generation, platform: volvo-40-2000 }
    - { years: 2004-2011, label: 2nd generation, platform: volvo-p1, codes: [P1] }
  S60:
    - { years: 2001-2009, label: 1st generation, platform: volvo-p2, codes: [P2] }
    - { years: 2011-2018, label: 2nd generation, revived: true, codes: [P3] }
    - { years: 2019-2025, label: 3rd generation }
  S70:
    - { years: 1998-2000, label: Only generation, platform: volvo-p80, codes: [P80] }
  S80:
    - { years: 1999-2006, label: 1st generation, codes: [P2] }
    - { years: 2007-2016, label: 2nd generation, codes: [P3] }
  V40:
    - { years: 2000-2004, label: Only generation, platform: volvo-40-2000 }
  V50:
    - { years: 2005-2011, label: Only generation, platform: volvo-p1, codes: [P1] }
  V70:
    - { years: 1998-2000, label: 1st generation, platform: volvo-p80, codes: [P80] }
    - { years: 2001-2007, label: 2nd generation, platform: volvo-p2, codes: [P2] }
    - { years: 2008-2010, label: 3rd generation, platform: volvo-p3, codes: [P3] }
  XC60:
    - { years: 2010-2017, label: 1st generation }
    - { years: 2018-2025, label: 2nd generation }
  XC70:
    - { years: 2003-2007, label: P2, platform: volvo-p2, codes: [P2] }
    - { years: 2008-2016, label: P3, platform: volvo-p3, codes: [P3] }
  XC90:
    - { years: 2003-2014, label: 1st generation, codes: [P2] }
    - { years: 2016-2025, label: 2nd generation, revived: true }
