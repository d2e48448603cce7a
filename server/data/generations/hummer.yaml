Hummer:
  H2:
    - { years: 2003-2009, label: Only generation }
  H3:
    - { years: 2006-2010, label: Only generation }
