Oldsmobile:
  Achieva:
    - { years: 1992-1998, label: Only generation, platform: gm-n-1992, codes: [N-body] }
  Alero:
    - { years: 1999-2004, label: Only generation, platform: gm-n-1997, codes: [N-body] }
  Aurora:
    - { years: 1995-1999, label: 1st generation }
    - { years: 2001-2003, label: 2nd generation, platform: gm-g-2000, revived: true }
  Bravada:
    - { years: 1991-1994, label: 1st generation, platform: gm-s-suv-1983, codes: [Square body] }
    - { years: 1996-2001, label: 2nd generation, platform: gm-s-suv-1995, revived: true }
    - { years: 2002-2004, label: 3rd generation, platform: gm-gmt360, codes: [GMT360] }
  Cutlass:
    - { years: 1964-1967, label: 2nd generation, platform: gm-a-1964, codes: [A-body] }
    - { years: 1968-1972, label: 3rd generation, platform: gm-a-1968, codes: [A-body] }
    - { years: 1973-1977, label: 4th generation, platform: gm-a-1973, codes: [A-body] }
    - { years: 1978-1988, label: 5th generation, codes: [G-body] }
    - {
        years: 1997-1999,
        label: 6th generation,
        platform: gm-n-1997,
        revived: true,
        codes: [N-body],
      }
  Cutlass Calais:
    - { years: 1978-1984, label: Rear-drive, platform: gm-g-1978, codes: [G-body] }
    - { years: 1985-1991, label: Front-drive }
  Cutlass Ciera:
    - { years: 1982-1996, label: Only generation, platform: gm-a-1982 }
  Cutlass Supreme:
    - { years: 1966-1967, label: 1st generation, platform: gm-a-1964, codes: [A-body] }
    - { years: 1968-1972, label: 2nd generation, platform: gm-a-1968, codes: [A-body] }
    - { years: 1973-1977, label: 3rd generation, platform: gm-a-1973, codes: [A-body] }
    - { years: 1978-1988, label: 4th generation, platform: gm-g-1978, codes: [G-body] }
    - { years: 1988-1997, label: 5th generation, platform: gm-w-1988, codes: [W-body] }
  Eighty-Eight:
    - { years: 1971-1976, label: 7th generation, platform: gm-b-1971, codes: [B-body] }
    - { years: 1977-1985, label: 8th generation, platform: gm-b-1977, codes: [B-body] }
    - { years: 1986-1991, label: 9th generation, platform: gm-h-1986, codes: [H-body] }
    - { years: 1992-1999, label: 10th generation, platform: gm-h-1992, codes: [H-body] }
  Intrigue:
    - { years: 1998-2002, label: Only generation, platform: gm-w-1997, codes: [W-body] }
  Ninety-Eight:
    - { years: 1971-1976, label: 9th generation }
    - { years: 1977-1984, label: 10th generation }
    - { years: 1985-1990, label: 11th generation }
    - { years: 1991-1996, label: 12th generation, platform: gm-c-1991 }
  Silhouette:
    - { years: 1990-1996, label: 1st generation, platform: gm-u-1990 }
    - { years: 1997-2004, label: 2nd generation, platform: gm-u-1997 }
  Toronado:
    - { years: 1966-1970, label: 1st generation }
    - { years: 1971-1978, label: 2nd generation }
    - { years: 1979-1985, label: 3rd generation, platform: gm-e-1979 }
    - { years: 1986-1992, label: 4th generation, platform: gm-e-1986 }
