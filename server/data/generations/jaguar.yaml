Jaguar:
  S-Type:
    - { years: 2000-2008, label: Only generation }
  X-Type:
    - { years: 2002-2008, label: Only generation }
