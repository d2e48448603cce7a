Datsun:
  240Z:
    - { years: 1970-1973, label: S30, codes: [S30] }
  260Z:
    - { years: 1974-1975, label: S30, codes: [S30] }
  280Z:
    - { years: 1975-1978, label: S30, codes: [S30] }
  280ZX:
    - { years: 1979-1983, label: S130, codes: [S130] }
  '510':
    - { years: 1968-1973, label: 1st generation }
    - { years: 1978-1981, label: 2nd generation, revived: true }
