Mini:
  Cooper:
    - { years: 2002-2006, label: 1st generation (R50) }
    - { years: 2007-2013, label: 2nd generation (R56) }
    - { years: 2014-2024, label: 3rd generation (F56) }
