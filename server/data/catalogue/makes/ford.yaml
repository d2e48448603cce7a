Ford:
  kin: [Mercury, Lincoln]
  vin: >
    177 1F1 1F7 1FA 1FB 1FC 1FD 1FM 1FT 1ZV 2FA 2FD 2FM 2FT 3FA 3FC 3FD 3FE 3FM 3FN 3FR 3FT 9BF
    JC2 KNJ MAJ NM0 WF0
  models:
    Aerostar: 1986-1997
    Aspire: 1994-1997
    Bronco: 1966-1996 2021-
    Bronco II: { years: 1984-1990, also: [Bronco 2] }
    Bronco Sport: 2021-
    C-Max: 2013-2018
    Contour: 1995-2000
    Cortina: 1963-1973
    Country Squire: { years: 1950-1991, also: [Country Sedan, Ranch Wagon] }
    Courier: 1952-1960 1972-1982
    Crestline: 1950-1954
    Crown Victoria:
      years: 1955-1956 1980-2012
      also: [Crown Vic, LTD Crown Victoria, LTD Crown Vic, Police Interceptor, P71]
    Custom: { years: 1949-1981, also: [Custom 500, Customline] }
    Deluxe: 1937-1951
    E-Series:
      also: [Econoline, Van, E Van]
      editions: [Club Wagon]
      variants:
        E-100: { years: 1961-1983, also: [100 Van] }
        E-150: { years: 1975-2014, also: [150 Van, 1500 Van] }
        E-200: 1969-1974
        E-250: { years: 1975-2014, also: [250 Van, 2500 Van] }
        E-300: 1969-1974
        E-350: { years: 1975-, also: [350 Van, 3500 Van] }
        E-450: 1996-
        E-550: 2002-2003
    EcoSport: 2018-2022
    Edge: 2007-2024
    Elite: { years: 1974-1976, also: [Gran Torino Elite, Torino Elite] }
    Escape: 2001-
    Escort: { years: 1981-2003, variants: { Escort ZX2: { years: 1998-2003, also: [ZX2] } } }
    Excursion: 2000-2005
    EXP: { years: 1982-1988, also: [Escort EXP] }
    Expedition: 1997-
    Explorer:
      years: 1991-
      editions: [Police Interceptor Utility]
      hides: { Explorer Sport Trac: 1FM*U67 1FM*U77 1FM*U31 1FM*U33 1FM*U51 1FM*U53 }
    Explorer Sport Trac: { years: 2001-2010, also: [Sport Trac, Sport Track] }
    F-Series:
      also: [Pickup]
      editions: [Super Duty]
      variants:
        F-1: 1948-1952
        F-100: { years: 1953-1983, also: [100] }
        F-150: { years: 1975-, also: [150, 1500 Pickup], editions: [Raptor, Lightning] }
        F-250: { years: 1953-, also: [250, 2500 Pickup] }
        F-350: { years: 1953-, also: [350, 3500 Pickup] }
        F-450: 1987-
        F-550: 1999-
        F-53: { years: 1988-, also: [Motorhome Chassis] }
        F-600: 1953-1994 2020-
        F-650: 2000-
        F-700: 1953-1999
        F-750: 1953-
        F-800: 1953-1999
    Fairlane: 1955-1970
    Fairmont: { years: 1978-1983, editions: [Futura] }
    Falcon: 1960-1970
    Festiva: 1988-1993
    Fiesta: 1978-1980 2011-2019
    Five Hundred: { years: 2005-2007, also: [500] }
    Flex: 2009-2019
    Focus: { years: 2000-2018, editions: [ZX3, ZX4, ZX5] }
    Freestar: 2004-2007
    Freestyle: 2005-2007
    Fusion: 2006-2020
    Galaxie: { years: 1959-1974, also: [Galaxy] }
    Granada: 1975-1982
    GT: 2005-2006 2017-2022
    L-Series: { years: 1970-1998, editions: [L8000, L9000, LN700, LN8000, LT9000] }
    LCF: 2006-2009
    LTD: 1965-1986
    LTD II: 1977-1979
    Mainline: 1952-1956
    Maverick: 1970-1977 2022-
    Model A: 1928-1931
    Model T: 1908-1927
    Mustang: { years: 1964-, editions: [Shelby, GT500, GT350, Cobra, Mach 1] }
    Mustang Mach-E: { years: 2021-, also: [Mach-E] }
    Pinto: 1971-1980
    Probe: 1989-1997
    Ranchero: 1957-1979
    Ranger: 1983-2011 2019-
    Taurus: { years: 1986-2019, editions: [SHO, Police Interceptor Sedan] }
    Taurus X: 2008-2009
    Tempo: 1984-1994
    Thunderbird: { years: 1955-1997 2002-2005, also: [T-Bird] }
    Torino: { years: 1968-1976, also: [Gran Torino] }
    Transit:
      years: 2015-
      editions: [E-Transit]
      variants:
        Transit 150: { years: 2015-, also: [T-150, Transit 1500] }
        Transit 250: { years: 2015-, also: [T-250, Transit 2500] }
        Transit 350: { years: 2015-, also: [T-350, Transit 3500] }
    Transit Connect: 2010-2023
    Windstar: 1995-2003

Lincoln:
  kin: [Mercury]
  vin: 1L1 1LN 1MR 2LM 2LN 3LN 5L1 5LM 5LT
  models:
    Aviator: 2003-2005 2020-
    Blackwood: 2002
    Capri: 1952-1959
    Continental: 1940-2002 2017-2020
    Corsair: 2020-
    Cosmopolitan: 1949-1954
    LS: { years: 2000-2006, also: [LS6, LS8] }
    Mark LT: { years: 2006-2008, also: [LT] }
    Mark Series:
      also: [Mark, Continental Mark]
      editions: [LSC]
      variants:
        Mark II: { years: 1956-1957, also: [Continental Mark II] }
        Mark III: { years: 1969-1971, also: [Mark 3, Continental Mark III] }
        Mark IV: { years: 1972-1976, also: [Mark 4, MK4, MK IV, Continental Mark IV] }
        Mark V: { years: 1977-1979, also: [Mark 5, MK5, MK V, Continental Mark V] }
        Mark VI: { years: 1980-1983, also: [Mark 6, MK6, MK VI, Continental Mark VI] }
        Mark VII: { years: 1984-1992, also: [Mark 7, MK7, MK VII, Continental Mark VII] }
        Mark VIII: { years: 1993-1998, also: [Mark 8, MK8, MK VIII] }
    MKC: 2015-2019
    MKS: 2009-2016
    MKT: 2010-2019
    MKX: 2007-2018
    MKZ: 2007-2020
    Nautilus: 2019-
    Navigator: 1998-
    Premiere: 1956-1960
    Town Car: { years: 1970-2011, also: [Continental Town Car] }
    Versailles: 1977-1980
    Zephyr: 2006

Mercury:
  also: [Merc]
  kin: [Ford, Lincoln, Merkur, Mercedes-Benz]
  vin: 1ME 1ZW 2ME 2MH 2MR 3MA 3ME 4M2 4M4 6MP
  models:
    Bobcat: 1974-1980
    Capri: 1970-1986 1991-1994
    Colony Park: 1957-1991
    Comet: 1960-1977
    Commuter: 1957-1968
    Cougar: { years: 1967-2002, also: [XR7] }
    Cyclone: 1964-1971
    Eight: 1939-1951
    Grand Marquis: { years: 1975-2011, also: [Marquis] }
    LN7: 1982-1983
    Lynx: 1981-1987
    M-Series: { years: 1946-1968, also: [Pickup], editions: [M-100, M-250] }
    Marauder: 1963-1970 2003-2004
    Mariner: 2005-2011
    Marquis: 1967-1986
    Meteor: 1961-1976
    Milan: 2006-2011
    Monarch: 1975-1980
    Montclair: 1955-1968
    Montego: 1968-1976 2005-2007
    Monterey: 1950-1974 2004-2007
    Mountaineer: 1997-2010
    Mystique: 1995-2000
    Park Lane: 1958-1968
    Sable: 1986-2009
    Topaz: 1984-1994
    Tracer: 1987-1999
    Turnpike Cruiser: 1957-1958
    Villager: 1962-1984 1993-2002
    Zephyr: 1978-1983

Merkur:
  vin: WF1
  models: { Scorpio: 1988-1989, XR4Ti: 1985-1989 }

Edsel:
  rare: true
  models:
    Citation: 1958
    Corsair: 1958-1959
    Pacer: 1958
    Ranger: 1958-1960
    Villager: 1958-1960
