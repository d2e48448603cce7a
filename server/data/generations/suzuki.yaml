Suzuki:
  Forenza:
    - { years: 2004-2008, label: Only generation }
  Grand Vitara:
    - { years: 1999-2005, label: 1st generation, platform: suzuki-vitara-1999 }
    - { years: 2006-2013, label: 2nd generation }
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
    - { years: 1999-2004, label: Only generation, platform: suzuki-vitara-1999 }
