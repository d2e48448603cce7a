Audi:
  A3:
    - { years: 2006-2013, label: 2nd generation (8P), codes: [8P] }
    - { years: 2015-2020, label: 3rd generation (8V), revived: true, codes: [8V] }
    - { years: 2022-2025, label: 4th generation (8Y), revived: true, codes: [8Y] }
  A4:
    - { years: 1996-2001, label: 1st generation (B5), platform: vw-b5, codes: [B5], leads: true }
    - { years: 2002-2005, label: 2nd generation (B6), platform: audi-b6, codes: [B6], leads: true }
    - { years: 2005-2008, label: 3rd generation (B7), platform: audi-b7, codes: [B7], leads: true }
    - {
        years: 2009-2016,
        label: 4th generation (B8),
        platform: audi-b8,
        codes: [B8],
        facelifts: { B8.5: 2013-2016 },
        leads: true,
      }
    - { years: 2017-2025, label: 5th generation (B9), codes: [B9], leads: true }
  A5:
    - { years: 2008-2017, label: 1st generation, platform: audi-b8, codes: [B8] }
    - { years: 2018-2024, label: 2nd generation, codes: [B9] }
  A6:
    - { years: 1995-1997, label: 1st generation (C4), codes: [C4] }
    - { years: 1998-2004, label: 2nd generation (C5), platform: audi-c5, codes: [C5] }
    - { years: 2005-2011, label: 3rd generation (C6), codes: [C6] }
    - { years: 2012-2018, label: 4th generation (C7), codes: [C7] }
    - { years: 2019-2025, label: 5th generation (C8), codes: [C8] }
  A8:
    - { years: 1997-2003, label: 1st generation (D2), codes: [D2] }
    - { years: 2004-2010, label: 2nd generation (D3), codes: [D3] }
    - { years: 2011-2018, label: 3rd generation (D4), codes: [D4] }
    - { years: 2019-2025, label: 4th generation (D5), codes: [D5] }
  allroad:
    - { years: 2001-2005, label: C5, platform: audi-c5, codes: [C5] }
    - { years: 2013-2016, label: B8, platform: audi-b8, revived: true, codes: [B8] }
  Q5:
    - { years: 2009-2017, label: 1st generation }
    - { years: 2018-2025, label: 2nd generation }
  Q7:
    - { years: 2007-2015, label: 1st generation, platform: vw-touareg-2004 }
    - { years: 2017-2025, label: 2nd generation, revived: true }
  S4:
    - { years: 2000-2002, label: B5, platform: vw-b5, codes: [B5] }
    - { years: 2004-2005, label: B6, platform: audi-b6, revived: true, codes: [B6] }
    - { years: 2005-2009, label: B7, platform: audi-b7, codes: [B7] }
    - { years: 2010-2016, label: B8, platform: audi-b8, codes: [B8] }
    - { years: 2018-2025, label: B9, revived: true, codes: [B9] }
  TT:
    - { years: 2000-2006, label: 1st generation, codes: [Mk1, 8N] }
    - { years: 2008-2015, label: 2nd generation, revived: true, codes: [Mk2, 8J] }
    - { years: 2016-2023, label: 3rd generation, codes: [Mk3, 8S] }
