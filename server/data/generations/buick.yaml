Buick:
  Century:
    - { years: 1973-1977, label: 3rd generation, platform: gm-a-1973, codes: [A-body] }
    - { years: 1978-1981, label: 4th generation, platform: gm-g-1978, codes: [G-body] }
    - { years: 1982-1996, label: 5th generation, platform: gm-a-1982 }
    - { years: 1997-2005, label: 6th generation, platform: gm-w-1997, codes: [W-body] }
  Electra:
    - { years: 1965-1970, label: 3rd generation }
    - { years: 1971-1976, label: 4th generation }
    - { years: 1977-1984, label: 5th generation }
    - { years: 1985-1990, label: 6th generation }
  Enclave:
    - { years: 2008-2017, label: 1st generation, platform: gm-lambda, codes: [Lambda] }
    - { years: 2018-2024, label: 2nd generation, platform: gm-traverse-2018 }
  Encore:
    - { years: 2013-2022, label: Only generation, platform: gm-trax }
  LaCrosse:
    - { years: 2005-2009, label: 1st generation, platform: gm-w-2004, codes: [W-body] }
    - { years: 2010-2016, label: 2nd generation, platform: gm-epsilon-2-long }
    - { years: 2017-2019, label: 3rd generation }
  LeSabre:
    - { years: 1971-1976, label: 4th generation, platform: gm-b-1971, codes: [B-body] }
    - { years: 1977-1985, label: 5th generation, platform: gm-b-1977, codes: [B-body] }
    - { years: 1986-1991, label: 6th generation, platform: gm-h-1986, codes: [H-body] }
    - { years: 1992-1999, label: 7th generation, platform: gm-h-1992, codes: [H-body] }
    - { years: 2000-2005, label: 8th generation, platform: gm-g-2000 }
  Lucerne:
    - { years: 2006-2011, label: Only generation, platform: gm-g-2006 }
  Park Avenue:
    - { years: 1991-1996, label: 1st generation, platform: gm-c-1991 }
    - { years: 1997-2005, label: 2nd generation }
  Rainier:
    - { years: 2004-2007, label: Only generation, platform: gm-gmt360, codes: [GMT360] }
  Reatta:
    - { years: 1988-1991, label: Only generation }
  Regal:
    - { years: 1973-1977, label: 1st generation, platform: gm-a-1973, codes: [A-body] }
    - { years: 1978-1987, label: 2nd generation, platform: gm-g-1978, codes: [G-body] }
    - { years: 1988-1996, label: 3rd generation, platform: gm-w-1988, codes: [W-body] }
    - { years: 1997-2004, label: 4th generation, platform: gm-w-1997, codes: [W-body] }
    - { years: 2011-2017, label: 5th generation, revived: true }
    - { years: 2018-2020, label: 6th generation }
  Rendezvous:
    - { years: 2002-2007, label: Only generation, platform: gm-aztek }
  Riviera:
    - { years: 1963-1965, label: 1st generation }
    - { years: 1966-1970, label: 2nd generation }
    - { years: 1971-1973, label: 3rd generation }
    - { years: 1974-1976, label: 4th generation }
    - { years: 1977-1978, label: 5th generation }
    - { years: 1979-1985, label: 6th generation, platform: gm-e-1979 }
    - { years: 1986-1993, label: 7th generation, platform: gm-e-1986 }
    - { years: 1995-1999, label: 8th generation, revived: true }
  Roadmaster:
    - { years: 1991-1996, label: B-body, platform: gm-b-1991, codes: [B-body] }
  Skylark:
    - { years: 1964-1967, label: Early A-body, platform: gm-a-1964, codes: [A-body] }
    - { years: 1968-1972, label: Late A-body, platform: gm-a-1968, codes: [A-body] }
    - {
        years: 1975-1979,
        label: Rear-drive X-body,
        platform: gm-x-1975,
        revived: true,
        codes: [X-body],
      }
    - { years: 1980-1985, label: Front-drive X-body, codes: [X-body] }
    - { years: 1986-1991, label: Early N-body, codes: [N-body] }
    - { years: 1992-1998, label: Late N-body, platform: gm-n-1992, codes: [N-body] }
  Terraza:
    - { years: 2005-2007, label: Only generation, platform: gm-u-2005 }
  Verano:
    - { years: 2012-2017, label: Only generation, platform: gm-delta-2 }
