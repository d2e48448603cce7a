Eagle:
  Talon:
    - { years: 1990-1994, label: 1st generation, platform: diamond-star-1990, codes: [1G, DSM] }
    - { years: 1995-1998, label: 2nd generation, platform: diamond-star-1995, codes: [2G, DSM] }
