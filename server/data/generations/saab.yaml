Saab:
  9-3:
    - { years: 1999-2003, label: 1st generation, codes: [OG9-3] }
    - { years: 2003-2011, label: 2nd generation, codes: [NG9-3] }
  9-5:
    - { years: 1999-2009, label: 1st generation }
    - { years: 2010-2011, label: 2nd generation }
  9-7X:
    - { years: 2005-2009, label: Only generation, platform: gm-gmt360, codes: [GMT360] }
  '900':
    - { years: 1979-1994, label: 1st generation, codes: [C900] }
    - { years: 1994-1998, label: 2nd generation, codes: [NG900] }
