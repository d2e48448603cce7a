Mini:
  Cooper:
    - { years: 2002-2006, label: 1st generation (R50), codes: [R50, R52, R53] }
    - { years: 2007-2013, label: 2nd generation (R56), codes: [R56, R57] }
    - { years: 2014-2024, label: 3rd generation (F56), codes: [F56, F55, F57] }
