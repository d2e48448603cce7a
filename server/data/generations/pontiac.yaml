Pontiac:
  Aztek:
    - { years: 2001-2005, label: Only generation, platform: gm-aztek }
  Bonneville:
    - { years: 1987-1991, label: 8th generation, platform: gm-h-1986, codes: [H-body] }
    - { years: 1992-1999, label: 9th generation, platform: gm-h-1992, codes: [H-body] }
    - { years: 2000-2005, label: 10th generation, platform: gm-g-2000 }
  Fiero:
    - { years: 1984-1988, label: Only generation }
  Firebird:
    - { years: 1967-1969, label: 1st generation, platform: gm-f-1967, codes: [F-body] }
    - { years: 1970-1981, label: 2nd generation, platform: gm-f-1970, codes: [F-body] }
    - { years: 1982-1992, label: 3rd generation, platform: gm-f-1982, codes: [F-body] }
    - { years: 1993-2002, label: 4th generation, platform: gm-f-1993, codes: [F-body] }
  G5:
    - { years: 2007-2010, label: Only generation, platform: gm-delta }
  G6:
    - { years: 2005-2010, label: Only generation, platform: gm-epsilon }
  Grand Am:
    - { years: 1985-1991, label: 3rd generation }
    - { years: 1992-1998, label: 4th generation, platform: gm-n-1992, codes: [N-body] }
    - { years: 1999-2005, label: 5th generation, platform: gm-n-1997, codes: [N-body] }
  Grand Prix:
    - { years: 1969-1972, label: Long-nose G-body }
    - { years: 1973-1977, label: Colonnade, platform: gm-a-1973, codes: [A-body] }
    - { years: 1978-1987, label: Rear-drive G-body, platform: gm-g-1978, codes: [G-body] }
    - { years: 1988-1996, label: 1st W-body, platform: gm-w-1988, codes: [W-body] }
    - { years: 1997-2003, label: 2nd W-body, platform: gm-w-1997, codes: [W-body] }
    - { years: 2004-2008, label: 3rd W-body, platform: gm-w-2004, codes: [W-body] }
  GTO:
    - { years: 1964-1967, label: 1st generation, platform: gm-a-1964, codes: [A-body] }
    - { years: 1968-1972, label: 2nd generation, platform: gm-a-1968, codes: [A-body] }
    - { years: 1973-1973, label: 3rd generation, platform: gm-a-1973, codes: [A-body] }
    - { years: 1974-1974, label: 4th generation }
    - { years: 2004-2006, label: 5th generation, revived: true }
  LeMans:
    - { years: 1964-1967, label: 2nd generation, platform: gm-a-1964, codes: [A-body] }
    - { years: 1968-1972, label: 3rd generation, platform: gm-a-1968, codes: [A-body] }
    - { years: 1973-1977, label: 4th generation, platform: gm-a-1973, codes: [A-body] }
    - { years: 1978-1981, label: 5th generation, platform: gm-g-1978, codes: [G-body] }
  Montana:
    - { years: 1999-2005, label: 1st generation, platform: gm-u-1997 }
    - { years: 2005-2009, label: 2nd generation (SV6), platform: gm-u-2005 }
  Solstice:
    - { years: 2006-2010, label: Only generation, platform: gm-kappa, codes: [Kappa] }
  Sunbird:
    - { years: 1985-1987, label: Early J-body, platform: gm-j-1982, codes: [J-body] }
    - { years: 1988-1994, label: Late J-body, platform: gm-j-1988, codes: [J-body] }
  Sunfire:
    - { years: 1995-2005, label: Only generation, platform: gm-j-1995, codes: [J-body] }
  Tempest:
    - { years: 1961-1963, label: 1st generation }
    - { years: 1964-1967, label: 2nd generation, platform: gm-a-1964, codes: [A-body] }
    - { years: 1968-1970, label: 3rd generation, platform: gm-a-1968, codes: [A-body] }
  Torrent:
    - { years: 2006-2009, label: Only generation, platform: gm-theta-2005 }
  Trans Sport:
    - { years: 1990-1996, label: 1st generation, platform: gm-u-1990 }
    - { years: 1997-1998, label: 2nd generation, platform: gm-u-1997 }
  Vibe:
    - { years: 2003-2008, label: 1st generation, platform: toyota-matrix-2003 }
    - { years: 2009-2010, label: 2nd generation, platform: toyota-matrix-2009 }
