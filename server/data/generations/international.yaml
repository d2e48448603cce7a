International:
  Scout:
    - { years: 1961-1971, label: Scout 80 and 800 }
    - { years: 1971-1980, label: Scout II }
