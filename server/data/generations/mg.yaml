MG:
  MGB:
    - { years: 1963-1974, label: Chrome bumper }
    - { years: 1975-1980, label: Rubber bumper }
