Plymouth:
  Acclaim:
    - { years: 1989-1995, label: Only generation, platform: chrysler-aa }
  Barracuda:
    - { years: 1964-1966, label: 1st generation }
    - { years: 1967-1969, label: 2nd generation, platform: chrysler-a-1967, codes: [A-body] }
    - { years: 1970-1974, label: 3rd generation, platform: chrysler-e-body, codes: [E-body] }
  Breeze:
    - { years: 1996-2000, label: Only generation, platform: chrysler-ja }
  Duster:
    - { years: 1970-1976, label: Only generation, platform: chrysler-a-1967, codes: [A-body] }
  Neon:
    - { years: 1995-1999, label: 1st generation, platform: chrysler-neon-1995 }
    - { years: 2000-2001, label: 2nd generation, platform: chrysler-neon-2000 }
  Road Runner:
    - { years: 1968-1970, label: 1st generation, platform: chrysler-b-1968, codes: [B-body] }
    - { years: 1971-1974, label: 2nd generation, platform: chrysler-b-1971, codes: [B-body] }
  Satellite:
    - { years: 1965-1967, label: 1st generation, platform: chrysler-b-1966, codes: [B-body] }
    - { years: 1968-1970, label: 2nd generation, platform: chrysler-b-1968, codes: [B-body] }
    - { years: 1971-1974, label: 3rd generation, platform: chrysler-b-1971, codes: [B-body] }
  Sundance:
    - { years: 1987-1994, label: Only generation, platform: chrysler-p }
  Valiant:
    - { years: 1960-1962, label: 1st generation }
    - { years: 1963-1966, label: 2nd generation }
    - { years: 1967-1976, label: 3rd generation, platform: chrysler-a-1967, codes: [A-body] }
  Voyager:
    - { years: 1984-1990, label: 1st generation, platform: chrysler-van-1984 }
    - { years: 1991-1995, label: 2nd generation, platform: chrysler-van-1991 }
    - { years: 1996-2000, label: 3rd generation, platform: chrysler-van-1996 }
