Geo:
  Metro:
    - { years: 1989-1994, label: 1st generation, platform: suzuki-swift-1989 }
    - { years: 1995-2001, label: 2nd generation, platform: suzuki-swift-1995 }
  Prizm:
    - { years: 1989-1992, label: 1st generation, platform: toyota-e90 }
    - { years: 1993-1997, label: 2nd generation, platform: toyota-e100 }
