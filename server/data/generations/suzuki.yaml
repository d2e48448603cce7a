Suzuki:
  Aerio:
    - { years: 2002-2007, label: Only generation }
  Equator:
    - { years: 2009-2012, label: Only generation, platform: nissan-d40 }
  Forenza:
    - { years: 2004-2008, label: Only generation }
  Kizashi:
    - { years: 2010-2013, label: Only generation }
  Samurai:
    - { years: 1986-1995, label: Only generation }
  Sidekick:
    - { years: 1989-1998, label: Only generation, platform: suzuki-sidekick }
  Swift:
    - { years: 1989-1994, label: 1st generation, platform: suzuki-swift-1989 }
    - { years: 1995-2001, label: 2nd generation, platform: suzuki-swift-1995 }
  SX4:
    - { years: 2007-2013, label: Only generation }
  Vitara:
    - { years: 1999-2005, label: 1st generation, platform: suzuki-vitara-1999 }
    - { years: 2006-2013, label: 2nd generation }
  XL-7:
    - { years: 2001-2006, label: 1st generation, platform: suzuki-vitara-1999 }
    - { years: 2007-2009, label: 2nd generation, platform: gm-theta-2005 }
