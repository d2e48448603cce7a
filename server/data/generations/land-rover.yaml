Land Rover:
  Discovery:
    - { years: 1994-1999, label: Discovery I, codes: [D1, Discovery 1, Disco 1] }
    - { years: 1999-2004, label: Discovery II, codes: [D2, Discovery 2, Disco 2] }
  Range Rover:
    - { years: 1987-1995, label: 1st generation (Classic), codes: [RRC] }
    - { years: 1995-2002, label: 2nd generation (P38), codes: [P38] }
    - { years: 2003-2012, label: 3rd generation (L322), codes: [L322] }
    - { years: 2013-2022, label: 4th generation (L405), codes: [L405] }
