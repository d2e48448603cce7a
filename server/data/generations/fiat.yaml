Fiat:
  '500':
    - { years: 2012-2019, label: Modern 500 }
