Scion:
  FR-S:
    - { years: 2013-2016, label: Only generation, platform: subaru-brz-2013, codes: [ZN6] }
  tC:
    - { years: 2005-2010, label: 1st generation }
    - { years: 2011-2016, label: 2nd generation }
  xA:
    - { years: 2004-2006, label: Only generation, platform: scion-xb-2004 }
  xB:
    - { years: 2004-2006, label: 1st generation, platform: scion-xb-2004 }
    - { years: 2008-2015, label: 2nd generation, revived: true }
  xD:
    - { years: 2008-2014, label: Only generation }
