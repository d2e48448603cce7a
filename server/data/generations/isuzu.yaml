Isuzu:
  Amigo:
    - { years: 1989-1994, label: 1st generation }
    - { years: 1998-2000, label: 2nd generation, platform: isuzu-rodeo-1998, revived: true }
  Ascender:
    - { years: 2003-2008, label: Only generation, platform: gm-gmt360, codes: [GMT360] }
  Hombre:
    - { years: 1996-2000, label: Only generation, platform: gm-s-pickup-1994 }
  Rodeo:
    - { years: 1991-1997, label: 1st generation, platform: isuzu-rodeo-1991 }
    - { years: 1998-2004, label: 2nd generation, platform: isuzu-rodeo-1998 }
  Trooper:
    - { years: 1984-1991, label: 1st generation }
    - { years: 1992-2002, label: 2nd generation }
