Saturn:
  Astra:
    - { years: 2008-2009, label: Only generation }
  Aura:
    - { years: 2007-2009, label: Only generation, platform: gm-epsilon }
  Ion:
    - { years: 2003-2007, label: Only generation, platform: gm-delta }
  L-Series:
    - { years: 2000-2005, label: Only generation }
  Outlook:
    - { years: 2007-2010, label: Only generation, platform: gm-lambda, codes: [Lambda] }
  Relay:
    - { years: 2005-2007, label: Only generation, platform: gm-u-2005 }
  S-Series:
    - { years: 1991-1995, label: 1st generation }
    - { years: 1996-1999, label: 2nd generation }
    - { years: 2000-2002, label: 3rd generation }
  Sky:
    - { years: 2007-2010, label: Only generation, platform: gm-kappa, codes: [Kappa] }
  Vue:
    - { years: 2002-2007, label: 1st generation }
    - { years: 2008-2010, label: 2nd generation }
