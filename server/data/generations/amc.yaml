AMC:
  AMX:
    - { years: 1968-1970, label: Two-seater, platform: amc-javelin-1968 }
  Eagle:
    - { years: 1980-1988, label: Only generation }
  Gremlin:
    - { years: 1970-1978, label: Only generation, platform: amc-hornet }
  Hornet:
    - { years: 1970-1977, label: Only generation, platform: amc-hornet }
  Javelin:
    - { years: 1968-1970, label: 1st generation, platform: amc-javelin-1968 }
    - { years: 1971-1974, label: 2nd generation }
  Pacer:
    - { years: 1975-1980, label: Only generation }
