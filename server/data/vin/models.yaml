# What each model has been built as, in North America since 1981. Model-labelled.
# A line gives bodies, engine sizes in liters, and the drive if there was only ever one. vPIC's
# answer is dropped when it is not among them, and a lone value stands in for it. What a line leaves
# out has no limit. A name also covers the names that extend it: Silverado covers Silverado 1500.
# Years after an @ narrow what the form offers. They never drop a fact.

Chevrolet, GMC:
  Silverado, Sierra: Pickup 2.7 3.0 4.3 4.8 5.0 5.3 5.7 6.0 6.2 6.5 6.6 7.4 8.1
  Silverado 1500, Sierra 1500: Pickup 2.7@2019-2030 3.0@2020-2030 4.3@1981-2021 4.8@1981-2013 5.0@1981-1999 5.3@1999-2030 5.7@1981-1999 6.0@2001-2013 6.2 6.5@1992-1999
  Silverado 2500, Sierra 2500: Pickup 4.3@1985-1995 5.0@1981-1998 5.3@1999-2000 5.7@1981-2000 6.0@1999-2019 6.2@1982-1993 6.5@1992-2000 6.6@2001-2030 7.4@1981-2000 8.1@2001-2007
  Silverado 3500, Sierra 3500: Pickup 5.7 6.0 6.2 6.5 6.6 7.4 8.1
  C/K: Pickup 4.1 4.3 4.8 5.0 5.7 6.2 6.5 7.4
  Suburban, Yukon XL: SUV 3.0@2021-2030 5.0@1981-1988 5.3@2000-2030 5.7@1981-1999 6.0@2000-2019 6.2 6.5@1994-1999 7.4@1981-1999 8.1@2001-2006
  Tahoe, Yukon: SUV 3.0@2021-2030 4.8@2000-2009 5.3@2000-2030 5.7@1992-2000 6.0@2001-2013 6.2@2007-2030 6.5@1994-1999
  Suburban 1500, Yukon XL 1500: SUV 3.0@2021-2030 5.0@1981-1988 5.3@2000-2030 5.7@1981-1999 6.0@2001-2014 6.2 6.5@1994-1999
  Suburban 2500, Yukon XL 2500: SUV 5.7@1981-1999 6.0@2000-2019 6.2@1982-1991 6.5@1994-1999 7.4@1981-1999 8.1@2001-2006
  S-10, Sonoma: Pickup 1.9@1982-1985 2.0@1983-1984 2.2 2.5@1985-1993 2.8@1982-1993 4.3@1988-2004
  Blazer, Jimmy: SUV 1.9 2.0 2.5 2.8 3.6 4.1 4.3 5.0 5.7 6.2 6.5
  S-10 Blazer, S-15 Jimmy: SUV 1.9 2.0 2.5 2.8 4.3
  K5 Blazer: SUV 4.1 5.0 5.7 6.2 6.5
  Colorado, Canyon: Pickup 2.5@2015-2022 2.7@2023-2030 2.8 2.9@2007-2012 3.5@2004-2006 3.6@2015-2022 3.7@2007-2012 5.3@2009-2012
  Astro, Safari: Minivan 2.5 4.3
  Express, Savana: Van 2.8 4.3 4.8 5.0 5.3 5.7 6.0 6.5 6.6 7.4 8.1
  Traverse, Acadia: SUV 2.0@2018-2023 2.5@2017-2030 3.6
  Equinox, Terrain: SUV 1.5@2018-2030 1.6@2018-2019 2.0@2018-2020 2.4@2010-2017 3.0@2010-2012 3.4@2005-2009 3.6@2008-2017
GMC:
  Syclone: Pickup 4WD 4.3
  Typhoon: SUV 4WD 4.3
  Envoy: SUV 4.2@2002-2009 4.3@1998-2000 5.3@2003-2009
  Vandura: Van 2WD 4.1 4.3 5.0 5.7 6.2 6.5 7.4
Chevrolet:
  G10, G20, G30: Van 2WD 4.1 4.3 5.0 5.7 6.2 6.5 7.4
  Orlando: 2WD 2.4
  Avalanche: Pickup 5.3 6.0 8.1
  TrailBlazer: SUV 1.2@2021-2030 1.3@2021-2030 4.2@2002-2009 5.3@2003-2009 6.0@2006-2009
  HHR: Wagon 2WD 2.0 2.2 2.4
  Captiva Sport: SUV 2.4 3.0
  Trax: SUV 1.2 1.4
  Uplander: Minivan 3.5 3.9
  Venture: Minivan 3.4
  Lumina APV: Minivan 2WD 3.1 3.4 3.8
  El Camino: Pickup 2WD 3.8 4.3 4.4 5.0 5.7
  G-Series Van: Van 2WD 4.1 4.3 5.0 5.7 6.2 6.5 7.4
  Malibu Classic: Sedan 2WD 2.2 3.5@2008-2008
  SSR: Pickup 2WD 5.3 6.0
  City Express: Van 2WD 2.0
  Impala: Sedan Coupe@1981-1982 Wagon@1981-1982 2WD 2.4@2014-2014 2.5@2014-2019 3.4@2000-2005 3.5@2006-2011 3.6@2012-2020 3.8@1981-2005 3.9@2006-2011 4.3@1985-1985 4.4@1981-1982 5.0@1981-1985 5.3@2006-2009 5.7@1981-1996
  Malibu: Sedan Hatchback@2004-2007 Wagon@1981-1983 2WD 1.5@2016-2030 1.8@2016-2019 2.0@2013-2022 2.2@2004-2008 2.4@1997-2014 2.5@2013-2016 3.1@1997-2003 3.5@2004-2010 3.6@2008-2012 3.8@1981-1983 3.9@2006-2007 4.4@1981-1982 5.0@1981-1983
  Monte Carlo: Coupe 2WD 3.1@1995-1999 3.4@1995-2005 3.5@2006-2007 3.8@1981-2005 3.9@2006-2006 4.3@1982-1988 4.4@1981-1982 5.0@1981-1988 5.3@2006-2007 5.7@1982-1984
  Lumina: Sedan Coupe@1990-1994 2WD 2.2@1993-1993 2.5@1990-1992 3.1 3.4@1991-1997 3.8@1998-1999
  Caprice: Sedan Coupe Wagon 2WD 3.6 3.8 4.3 4.4 5.0 5.7 6.0
  Cavalier: Sedan Coupe Convertible@1983-2000 Wagon@1982-1994 Hatchback@1982-1987 2WD 1.8@1982-1982 2.0@1983-1989 2.2@1990-2005 2.3@1995-1995 2.4@1996-2002 2.8@1985-1989 3.1@1990-1994
  Cobalt: Sedan Coupe 2WD 2.0 2.2 2.4
  Cruze: Sedan Hatchback@2017-2019 2WD 1.4 1.6@2017-2019 1.8@2011-2016 2.0@2014-2015
  Aveo: Sedan Hatchback 2WD 1.6
  Sonic: Sedan Hatchback 2WD 1.4 1.8
  Spark: Hatchback 2WD 1.2 1.4
  Volt: Hatchback 2WD 1.4 1.5
  Optra: 2WD 2.0
  Epica: Sedan 2WD 2.5
  SS: Sedan 2WD 6.2
  Corsica: Sedan Hatchback 2WD 2.0 2.2 2.8 3.1
  Beretta: Coupe 2WD 2.0 2.2 2.3 2.8 3.1
  Celebrity: Sedan Coupe Wagon 2WD 2.5 2.8 3.1 4.3
  Camaro: Coupe Convertible@1987-2024 2WD 2.0@2016-2023 2.5@1982-1986 2.8@1982-1989 3.1@1990-1992 3.4@1993-1995 3.6@2010-2024 3.8@1981-2002 4.4@1981-1981 5.0@1981-1992 5.7@1981-2002 6.2@2010-2024 7.0@2014-2015
  Corvette: Coupe Convertible 5.5 5.7 6.0 6.2 7.0
Chevrolet, Geo:
  Storm: 2WD 1.6 1.8
  Tracker: SUV 1.6 2.0 2.5
  Prizm: Sedan Hatchback 2WD 1.6 1.8
  Metro: Sedan Hatchback Convertible 2WD 1.0 1.3
Buick:
  Reatta: Coupe Convertible 2WD 3.8
  Electra: Sedan Coupe Wagon 2WD 3.0 3.8 4.1 4.3 5.0 5.7
  LeSabre: Sedan Coupe@1981-1991 Wagon@1981-1989 2WD 3.0@1986-1986 3.8 4.1@1981-1984 5.0@1981-1989 5.7@1981-1985
  Century: Sedan Coupe@1981-1993 Wagon@1981-1996 2WD 2.2@1993-1996 2.5@1982-1992 2.8@1986-1989 3.0@1982-1985 3.1@1994-2005 3.3@1989-1993 3.8@1981-1988 4.3@1981-1985
  Regal: Sedan Coupe@1981-1996 Hatchback@2018-2020 Wagon@2018-2020 2.0@2011-2020 2.4@2011-2017 2.8@1988-1989 3.1@1989-1996 3.6@2018-2020 3.8 4.1@1982-1984 4.3@1981-1985 5.0@1981-1987
  Park Avenue: Sedan Coupe@1981-1987 2WD 3.8 4.1@1981-1984 5.0@1981-1984
  LaCrosse, Allure: Sedan 2.4@2010-2016 2.5@2018-2019 3.0@2010-2010 3.6 3.8@2005-2009 5.3@2008-2009
  Lucerne: Sedan 2WD 3.8@2006-2008 3.9@2009-2011 4.6
  Verano: Sedan 2WD 2.0 2.4
  Riviera: Coupe Convertible 2WD 3.8 4.1 5.0 5.7
  Roadmaster: Sedan Wagon 2WD 5.0 5.7
  Skylark: Sedan Coupe 2WD 2.3 2.4 2.5 2.8 3.0 3.1 3.3
  Enclave: SUV 2.5 3.6
  Encore: SUV 1.2 1.3 1.4
  Rendezvous: SUV 3.4 3.5 3.6
  Rainier: SUV 4.2 5.3
  Terraza: Minivan 3.5 3.9
Cadillac:
  Allante: Convertible 2WD 4.1 4.5 4.6
  XLR: Convertible 2WD 4.4 4.6
  DeVille: Sedan Coupe@1981-1993 2WD 4.1@1981-1987 4.5@1988-1990 4.6@1994-2005 4.9@1991-1995 5.7@1981-1985 6.0@1981-1984
  Seville: Sedan 2WD 4.1 4.5 4.6 4.9 5.7 6.0
  Eldorado: Coupe Convertible 2WD 4.1 4.5 4.6 4.9 5.7 6.0
  DTS: Sedan 2WD 4.6
  Catera: Sedan 2WD 3.0
  ATS: Sedan Coupe 2.0 2.5 3.6
  XTS: Sedan 3.6
  Fleetwood, Brougham: Sedan Coupe 2WD 4.1 4.5 4.9 5.0 5.7 6.0
  CTS: Sedan Coupe Wagon 2.0 2.8 3.0 3.2 3.6 5.7 6.0 6.2
  STS: Sedan 3.6 4.4 4.6
  SRX: SUV 2.8 3.0 3.6 4.6
  Escalade: SUV 3.0@2021-2024 5.3@2002-2005 5.7@1999-2000 6.0@2002-2013 6.2@2007-2030
  Escalade EXT: Pickup 4WD 6.0 6.2
Pontiac:
  6000: Sedan Coupe Wagon 2.5 2.8 3.1 4.3
  Firefly: 2WD 1.0 1.3
  Grand Prix: Sedan@1990-2008 Coupe@1981-2002 2WD 2.3@1990-1991 2.8@1988-1989 3.1@1989-2003 3.4@1991-1996 3.8 4.1@1982-1982 4.3@1981-1987 5.0@1981-1987 5.3@2005-2008 5.7@1981-1984
  Grand Am: Sedan Coupe 2WD 2.0@1987-1989 2.2@2002-2005 2.3@1988-1995 2.4@1996-2001 2.5@1985-1991 3.0@1985-1987 3.1@1994-1998 3.3@1992-1993 3.4@1999-2005
  Bonneville: Sedan Coupe@1981-1981 Wagon@1981-1983 2WD 3.8 4.1@1982-1982 4.3@1981-1986 4.6@2004-2005 5.0@1981-1986 5.7@1981-1984
  G6: Sedan Coupe Convertible 2WD 2.4 3.5 3.6 3.9
  G5: Coupe Sedan 2WD 2.2 2.4
  G8: Sedan 2WD 3.6 6.0 6.2
  Sunfire: Sedan Coupe Convertible 2WD 2.2 2.3 2.4
  Firebird: Coupe Convertible 2WD 2.5 2.8 3.1 3.4 3.8 4.3 4.9 5.0 5.7
  Fiero: Coupe 2WD 2.5 2.8
  Solstice: Convertible Coupe 2WD 2.0 2.4
  G3: Sedan Hatchback 2WD 1.6
  GTO: Coupe 2WD 5.7 6.0
  Sunbird: Sedan Coupe Convertible Wagon Hatchback 2WD 1.8 2.0 3.1
  Vibe: Hatchback 1.8 2.4
  Aztek: SUV 3.4
  Torrent: SUV 3.4 3.6
  Montana: Minivan 3.4 3.5 3.9
  Trans Sport: Minivan 2WD 3.1 3.4 3.8
Oldsmobile:
  Cutlass: 2WD 2.3@1985-1991 2.5@1982-1991 2.8@1986-1989 3.0@1985-1988 3.1@1989-1999 3.3@1989-1991 3.4@1991-1996 3.8@1981-1988 4.3@1981-1985 5.0@1981-1988 5.7@1981-1985
  Toronado: Coupe 2WD 3.8 4.1 5.0 5.7
  Custom Cruiser: Wagon 2WD 5.0 5.7
  Alero: Sedan Coupe 2WD 2.2 2.4 3.4
  Intrigue: Sedan 2WD 3.5 3.8
  Aurora: Sedan 2WD 3.5 4.0
  Achieva: Sedan Coupe 2WD 2.3 2.4 3.1 3.3
  Bravada: SUV 4.2 4.3
  Silhouette: Minivan 3.1 3.4 3.8
  Eighty-Eight, Ninety-Eight: Sedan Coupe@1981-1991 2WD 3.0@1985-1986 3.8 4.1@1981-1983 4.3@1981-1985 5.0@1981-1985 5.7@1981-1985
  Cutlass Ciera: Sedan Coupe@1982-1991 Wagon 2WD 2.2 2.5 2.8 3.0 3.1 3.3 3.8 4.3
Saturn:
  Vue: SUV 2.2@2002-2007 2.4@2007-2010 3.0@2002-2003 3.5@2004-2010 3.6@2008-2010
  Ion: Sedan Coupe 2WD 2.0 2.2 2.4
  Aura: Sedan 2WD 2.4 3.5 3.6
  S-Series: 2WD 1.9
  SL: Sedan 2WD 1.9
  SC: Coupe 2WD 1.9
  SW: Wagon 2WD 1.9
  L-Series: Sedan Wagon 2WD 2.2 3.0
  Outlook: SUV 3.6
  Relay: Minivan 3.5 3.9
  Sky: Convertible 2WD 2.0 2.4
  Astra: Hatchback 2WD 1.8
Hummer:
  H3T: Pickup 4WD 3.7 5.3
  H2: SUV Pickup 4WD 6.0 6.2
  H3: SUV 4WD 3.5 3.7 5.3

Ford:
  Focus: Sedan Coupe@2008-2010 Hatchback Wagon@2000-2007 1.0@2015-2018 2.0 2.3
  Escort: Sedan Coupe Hatchback Wagon 2WD 1.6@1981-1985 1.8@1991-1996 1.9@1985-1996 2.0
  Tempo: Sedan Coupe 2.0@1984-1986 2.3 3.0@1992-1994
  Probe: Hatchback 2WD 2.0@1993-1997 2.2@1989-1992 2.5@1993-1997 3.0@1990-1992
  Festiva, Aspire: Hatchback 2WD 1.3
  F-150: Pickup 2.7@2015-2030 3.0@2018-2021 3.3@2018-2023 3.5@2011-2030 3.7@2011-2014 3.8@1982-1983 4.2@1981-2008 4.6@1997-2010 4.9@1981-1996 5.0 5.2@2023-2030 5.4@1997-2010 5.8@1981-1996 6.2@2010-2014
  F-250, F-350: Pickup 4.6@1997-1999 4.9@1981-1996 5.0@1981-1996 5.4@1997-2010 5.8@1981-1997 6.0@2003-2007 6.2@2011-2022 6.4@2008-2010 6.6@1981-1982 6.7@2011-2030 6.8 6.9@1983-1987 7.3 7.5@1983-1997
  F-100, F-450, F-550, Courier, Maverick: Pickup
  Ranger: Pickup 2.0@1983-1988 2.2@1983-1984 2.3 2.5@1998-2001 2.7@2024-2030 2.8@1983-1985 2.9@1986-1992 3.0@1991-2008 4.0@1990-2011
  E-150: Van 2WD 4.2 4.6 4.9 5.0 5.4 5.8
  E-250: Van 2WD 4.2 4.6 4.9 5.0 5.4 5.8 6.9 7.3 7.5
  E-350, E-450: Van 2WD 4.9 5.4 5.8 6.0 6.2 6.8 6.9 7.3 7.5
  Transit: Van 3.2 3.5 3.7
  Transit Connect: Van 2WD 1.6 2.0 2.5
  Aerostar: Minivan 2.3 2.8 3.0 4.0
  Windstar: Minivan 2WD 3.0 3.8
  Freestar: Minivan 2WD 3.9 4.2
  Explorer: SUV 2.0@2012-2015 2.3@2016-2030 3.0@2020-2030 3.3@2020-2030 3.5@2011-2019 3.7@2013-2019 4.0@1991-2010 4.6@2002-2010 5.0@1996-2001
  Explorer Sport Trac: Pickup 4.0 4.6
  Expedition: SUV 3.5@2015-2030 4.6@1997-2004 5.4@1997-2014
  Excursion: SUV 5.4 6.0 6.8 7.3
  Escape: SUV 1.5@2017-2030 1.6@2013-2016 2.0 2.3@2005-2008 2.5@2009-2030 3.0@2001-2012
  Edge: SUV 2.0 2.7 3.5 3.7
  Flex, Taurus X: SUV 3.5
  Freestyle: SUV 3.0
  Bronco: SUV 4WD 2.3 2.7 3.0 4.9 5.0 5.8
  Bronco II: SUV 2.3 2.8 2.9
  Bronco Sport: SUV 4WD 1.5 2.0
  Taurus: Sedan Wagon@1986-2005 2.0@2013-2017 2.5@1986-1991 3.0@1986-2007 3.2@1993-1995 3.4@1996-1999 3.5@2008-2019 3.7@2013-2019 3.8@1988-1995
  Five Hundred: Sedan 3.0
  Fusion: Sedan 1.5 1.6 2.0 2.3 2.5 2.7 3.0 3.5
  Fiesta: Sedan Hatchback 2WD 1.0 1.6
  Contour: Sedan 2WD 2.0 2.5
  Crown Victoria: Sedan Coupe Wagon 2WD 4.6 5.0 5.8
  Thunderbird: Coupe Convertible 2WD 2.3 3.3 3.8 3.9 4.2 4.6 5.0
  Mustang: Coupe Convertible Hatchback@1981-1993 2WD 2.3 3.3@1981-1982 3.7@2011-2017 3.8@1983-2004 3.9@2004-2004 4.0@2005-2010 4.2@1981-1982 4.6@1996-2010 5.0 5.2@2015-2030 5.4@2000-2012 5.8
  Mustang Mach-E: SUV
Mercury:
  Cougar: Coupe Hatchback@1999-2002 Sedan@1981-1982 Wagon@1982-1982 2WD 2.0@1999-2002 2.3@1981-1986 2.5@1999-2002 3.3@1981-1982 3.8@1982-1997 4.2@1981-1982 4.6@1994-1997 5.0@1981-1993
  Topaz: Sedan Coupe 2.0@1984-1986 2.3 3.0@1992-1994
  Tracer: Sedan Hatchback Wagon 2WD 1.6@1987-1989 1.8@1991-1996 1.9@1991-1996 2.0@1997-1999
  Mystique: Sedan 2WD 2.0 2.5
  Capri: 2WD 1.6@1991-1994 2.3@1981-1986 3.3@1981-1982 3.8@1983-1986 4.2@1981-1982 5.0@1981-1986
  Grand Marquis: Sedan Coupe Wagon 2WD 4.2 4.6 5.0 5.8
  Sable: Sedan Wagon 2.5 3.0 3.5 3.8
  Milan: Sedan 2.3 2.5 3.0
  Montego: Sedan 3.0
  Mountaineer: SUV 4.0 4.6 5.0
  Mariner: SUV 2.3 2.5 3.0
  Villager: Minivan 2WD 3.0 3.3
  Monterey: Minivan 2WD 4.2
Lincoln:
  Continental: Sedan 2.0@2017-2020 2.4@1984-1985 2.7@2017-2020 3.0@2017-2020 3.7@2017-2020 3.8@1982-1994 4.6@1995-2002 5.0@1981-1987
  Mark VII: Coupe 2WD 2.4@1984-1985 5.0
  Mark VIII: Coupe 2WD 4.6
  Town Car: Sedan 2WD 4.6 5.0
  LS: Sedan 2WD 3.0 3.9
  MKZ: Sedan 2.0 2.5 3.0 3.5 3.7
  MKX: SUV 2.7 3.5 3.7
  Navigator: SUV 3.5 5.4
  Aviator: SUV 3.0 4.6
  Mark LT: Pickup 5.4

Dodge, Ram:
  C/V: Minivan 2WD 3.6
  Ram, 1500, 2500, 3500: Pickup 3.0 3.6 3.7 3.9 4.7 5.2 5.7 5.9 6.2 6.4 6.7 8.0 8.3
  Ram 1500: Pickup 3.0@2014-2023 3.6@2013-2030 3.7@2002-2012 3.9@1994-2001 4.7@2002-2013 5.2@1994-2001 5.7@2003-2030 5.9@1994-2003 6.2@2021-2024 8.3@2004-2006
  Ram 2500, Ram 3500: Pickup 5.2 5.7 5.9 6.4 6.7 8.0
  Ram 50: Pickup
  Ram Van: Van 2WD 3.7 3.9 5.2 5.9
  Dakota: Pickup 2.2@1987-1988 2.5@1989-2002 3.7@2004-2011 3.9@1987-2003 4.7@2000-2011 5.2@1989-1999 5.9@1998-2003
  ProMaster: Van 2WD 3.0 3.6
  ProMaster City: Van 2WD 2.4
Dodge:
  Ramcharger: SUV 5.2 5.9
  Stealth: Hatchback 3.0
  Viper: Coupe Convertible 2WD 8.0 8.3 8.4
  Durango: SUV 3.6@2011-2030 3.7@2004-2009 3.9@1999-1999 4.7@2000-2009 5.2@1998-2000 5.7@2004-2030 5.9@1998-2003 6.2@2021-2030 6.4@2018-2030
  Journey: SUV 2.4 3.5 3.6
  Nitro: SUV 3.7 4.0
  Caravan, Grand Caravan: Minivan 2.2@1984-1987 2.4@1996-2007 2.5@1987-1995 2.6@1984-1987 3.0@1987-2000 3.3@1990-2010 3.6@2011-2020 3.8@1994-2010 4.0@2008-2010
  Caliber: Hatchback 1.8 2.0 2.4
  Magnum: Wagon 2.7 3.5 5.7 6.1
  Avenger: Sedan@2008-2014 Coupe@1995-2000 2.0@1995-1999 2.4@2008-2014 2.5@1995-2000 2.7@2008-2010 3.5@2008-2010 3.6@2011-2014
  Stratus: Sedan Coupe 2WD 2.0 2.4 2.5 2.7 3.0
  Intrepid: Sedan 2WD 2.7 3.2 3.3 3.5
  Charger: Sedan@2006-2030 Hatchback@1982-1987 Coupe@2024-2030 1.6@1983-1986 1.7@1982-1983 2.2@1982-1987 2.7@2006-2010 3.0@2025-2030 3.5@2006-2010 3.6@2011-2023 5.7 6.1 6.2 6.4
  Challenger: Coupe 2.6 3.5 3.6 5.7 6.1 6.2 6.4
  D-Series, D/W: Pickup 3.7 3.9 5.2 5.9
  Dart: Sedan 2WD 1.4 2.0 2.4
Dodge, Plymouth, Chrysler:
  Shadow, Sundance, Spirit, Acclaim, Daytona: 2WD 2.2 2.5 3.0
  Dynasty: Sedan 2WD 2.5 3.0 3.3
  Breeze: Sedan 2WD 2.0 2.4
  Prowler: Convertible 2WD 3.5
  Neon: Sedan Coupe 2WD 2.0 2.4
  Voyager, Grand Voyager: Minivan 2.2 2.4 2.5 2.6 3.0 3.3 3.6 3.8
Chrysler:
  Crossfire: Coupe Convertible 2WD 3.2
  Intrepid: Sedan 2WD 2.7 3.2 3.3 3.5
  LeBaron: 2WD 2.2 2.5 2.6 3.0 3.7@1981-1981 5.2@1981-1981
  New Yorker: Sedan 2WD 2.2@1983-1988 2.5@1986-1988 2.6@1983-1985 3.0@1988-1989 3.3@1990-1993 3.5@1994-1996 3.7@1981-1982 3.8@1991-1993 5.2@1981-1982
  Town & Country: Minivan 2.2@1982-1988 2.5@1986-1988 2.6@1982-1985 3.0@1990-1990 3.3@1990-2010 3.6@2011-2016 3.8@1994-2010 4.0@2008-2010
  Pacifica: SUV@2004-2008 Minivan@2017-2030 3.5@2004-2006 3.6@2017-2030 3.8@2005-2008 4.0@2007-2008
  PT Cruiser: Wagon Convertible 2WD 2.4
  300: Sedan 2.7 3.5 3.6 5.7 6.1 6.4
  300M: Sedan 2WD 3.5
  200: Sedan Convertible 2.4 3.6
  Sebring: Sedan@2001-2010 Coupe@1995-2005 Convertible 2.0@1995-1999 2.4 2.5@1995-2000 2.7@2001-2010 3.0@2001-2005 3.5@2007-2010
  Concorde: Sedan 2WD 2.7 3.2 3.3 3.5
  LHS: Sedan 2WD 3.5
  Cirrus: Sedan 2WD 2.0 2.4 2.5
  Aspen: SUV 4.7 5.7
Jeep:
  Grand Cherokee: SUV 2.0@2022-2030 3.0@2007-2020 3.6@2011-2030 3.7@2005-2010 4.0@1993-2004 4.7@1999-2009 5.2@1993-1998 5.7@2005-2030 5.9@1998-1998 6.1@2006-2010 6.2@2018-2021 6.4@2012-2021
  Cherokee: SUV 2.0@2019-2023 2.1@1985-1987 2.4@2014-2023 2.5@1984-2000 2.8@1984-1986 3.2@2014-2022 4.0@1987-2001 4.2@1981-1983 5.9@1981-1983
  Liberty: SUV 2.4@2002-2005 2.8@2005-2006 3.7
  Commander: SUV 3.7 4.7 5.7
  Compass, Patriot: SUV 2.0 2.4
  Wrangler: SUV 2.0@2018-2030 2.4@2003-2006 2.5@1987-2002 3.0@2020-2023 3.6@2012-2030 3.8@2007-2011 4.0@1991-2006 4.2@1987-1990 6.4@2021-2030
  Comanche: Pickup 2.1 2.5 2.8 4.0

Toyota:
  Camry: Sedan Coupe@1994-1996 Wagon@1987-1996 Hatchback@1983-1986 1.8@1984-1985 2.0@1983-1991 2.2@1992-2001 2.4@2002-2011 2.5 3.0@1992-2006 3.3@2004-2006 3.5@2007-2030
  Solara: Coupe Convertible 2WD 2.2@1999-2001 2.4@2002-2008 3.0@1999-2003 3.3@2004-2008
  Corolla: Sedan Coupe@1981-1991 Hatchback Wagon@1981-1996 1.6@1983-1997 1.8 2.0@2019-2030 2.4@2009-2010
  Corolla Cross: SUV 2.0
  Avalon: Sedan 2.5@2013-2022 3.0@1995-2004 3.5@2005-2022
  Celica: Coupe Hatchback Convertible 1.6@1990-1993 1.8@1994-2005 2.0@1986-1993 2.2@1990-1999 2.4@1981-1985 2.8@1981-1986
  Prius: Hatchback Sedan@2001-2003 1.5@2001-2009 1.8@2010-2022 2.0@2023-2030
  Prius c: Hatchback 2WD 1.5
  Prius v: Wagon 2WD 1.8
  Matrix: Hatchback 1.8 2.4@2009-2014
  Echo, Yaris: Sedan Coupe@2000-2005 Hatchback 2WD 1.5
  Paseo: Coupe Convertible 2WD 1.5
  Tercel: Sedan Coupe Hatchback Wagon 1.5
  MR2: Coupe Convertible 2WD 1.6@1985-1989 1.8@2000-2005 2.0@1991-1995 2.2@1991-1995
  Supra: Hatchback Coupe 2WD 2.0@2021-2030 2.8@1981-1986 3.0
  Cressida: Sedan Wagon 2WD 2.8 3.0
  Sienna: Minivan 2.5@2021-2030 2.7@2011-2012 3.0@1998-2003 3.3@2004-2006 3.5@2007-2020
  Previa: Minivan 2.4
  Van: Minivan
  4Runner: SUV 2.4 2.7 3.0@1988-1995 3.4@1996-2002 4.0@2003-2024 4.7@2003-2009
  RAV4: SUV 2.0@1996-2003 2.4@2004-2008 2.5@2009-2030 3.5@2006-2012
  Highlander: SUV 2.4 2.5@2020-2030 2.7@2009-2019 3.0@2001-2003 3.3@2004-2010 3.5@2008-2022
  Sequoia: SUV 3.4@2023-2030 3.5@2023-2030 4.6@2010-2012 4.7@2001-2009 5.7@2008-2022
  FJ Cruiser: SUV 4.0
  Venza: SUV 2.5 2.7 3.5
  Land Cruiser: SUV 4WD 2.4@2024-2030 3.4@1981-1987 4.0@1981-1992 4.2@1981-1987 4.5@1993-1997 4.7@1998-2007 5.7@2008-2021
  Tacoma: Pickup 2.4 2.7 3.4@1995-2004 3.5@2016-2023 4.0@2005-2015
  Tundra: Pickup 3.4 3.5@2022-2030 4.0@2005-2014 4.6@2010-2019 4.7@2000-2009 5.7@2007-2021
  T100, Pickup: Pickup
  C-HR: 2WD
Scion:
  xA: Hatchback 1.5
  xB: Wagon 1.5@2004-2006 2.4@2008-2015
  tC: Hatchback 2.4@2005-2010 2.5@2011-2016
Lexus:
  ES 300, GS 300: Sedan 2.0@2018-2019 3.0 3.3@2004-2004
  ES 330: Sedan 3.3
  IS 300: Sedan Wagon 2.0@2018-2030 3.0@2001-2005 3.5@2016-2030
  GS 430, LS 430: Sedan 4.3
  SC 430: Convertible 2WD 4.3
  RX 300: SUV 3.0
  GX 470, LX 470: SUV 4WD 4.7
  GX, LX: SUV 4WD
  RX, NX: SUV
  SC, HS, CT: 2WD
Honda:
  Accord, Civic, Fit, Insight, Prelude, S2000, CR-Z, CRX: 2WD
  Crosstour: Hatchback
  Odyssey: Minivan 2WD
  CR-V, Pilot, Element, HR-V: SUV
  Passport: SUV 2.6 3.2 3.5
  Ridgeline: Pickup 3.5
Acura:
  Integra, Legend, CL, RSX, TSX, ILX, Vigor: 2WD
  MDX, RDX: SUV
  ZDX, SLX: SUV 4WD
Nissan:
  Sentra: Sedan Coupe@1982-1994 Hatchback@1982-1990 Wagon@1982-1990 2WD 1.5 1.6 1.7 1.8 2.0 2.5
  Altima: Sedan Coupe@2008-2013 2.0 2.4 2.5 3.5
  Maxima: Sedan Wagon@1981-1988 2WD 2.4 2.8 3.0 3.5
  200SX: 2WD 1.6 1.8 2.0 2.2 3.0
  Cube: Wagon 2WD 1.8
  Versa, Kicks, Leaf, 240SX, 300ZX, 350Z, 370Z: 2WD
  Quest: Minivan 2WD 3.0@1993-1998 3.3@1999-2002 3.5@2004-2017
  Frontier: Pickup 2.4@1998-2004 2.5@2005-2019 3.3@1999-2004 3.8@2020-2030 4.0@2005-2019
  Titan, Pickup: Pickup
  Pathfinder, Xterra, Armada, Rogue, Juke: SUV
Mazda:
  Mazda5, MPV: Minivan
  MX-5 Miata: Convertible 2WD 1.6@1990-1993 1.8@1994-2005 2.0@2006-2030
  Mazda3: Sedan Hatchback
  Mazda6: Sedan Hatchback@2004-2008 Wagon@2004-2008 2WD
  626: Sedan Coupe@1981-1987 Hatchback@1983-1991 2WD
  Protege: Sedan Hatchback@2001-2003 2WD
  Millenia: Sedan 2WD
  Mazda2, MX-6, RX-7, RX-8: 2WD
  Tribute: SUV 2.0 2.3 2.5 3.0
  CX-3, CX-30, CX-5, CX-7, CX-9, Navajo: SUV
  B-Series: Pickup 2.0@1981-1987 2.2@1982-1993 2.3@1994-2010 2.5@1998-2001 2.6@1987-1993 3.0@1994-2007 4.0@1994-2010
Mitsubishi:
  Outlander: SUV
  Endeavor: SUV 3.8
  Montero: SUV 2.6 3.0 3.5 3.8
  Montero Sport: SUV 2.4 3.0 3.5
  Mirage: 2WD 1.2 1.5 1.6 1.8
  Lancer: Sedan Hatchback Wagon 2.0 2.4
  Galant: Sedan 2.0@1989-1993 2.4 3.0@1988-2003 3.8@2004-2009
  Eclipse: Hatchback Coupe Convertible 1.8@1990-1994 2.0@1990-1999 2.4@1996-2012 3.0@2000-2005 3.8@2006-2012
  Eclipse Cross: SUV 1.5
  Diamante: Sedan Wagon 2WD 3.0 3.5
  3000GT: 3.0
  Raider: Pickup 3.7 4.7
  Mighty Max: Pickup
Subaru:
  Forester, Tribeca, Ascent, Crosstrek: SUV 4WD
  Legacy: Sedan Wagon 2.2@1990-1999 2.4@2020-2030 2.5@1996-2030 3.0@2001-2009 3.6@2010-2019
  Impreza: Sedan Wagon Hatchback Coupe@1995-2001 1.8@1993-1997 2.0@2002-2030 2.2@1995-2001 2.5@1998-2030
  Outback: Wagon Sedan@2000-2007 4WD
  Outback Sport: Wagon Hatchback 4WD
  Baja: Pickup 4WD 2.5
  BRZ: Coupe 2WD
Suzuki:
  Forenza, Reno: 2WD 2.0
  Verona: Sedan 2WD 2.5
  Swift: 2WD 1.0 1.3 1.6
  Esteem: 2WD 1.6 1.8
  Sidekick, Vitara, Grand Vitara, XL-7, Samurai: SUV
Isuzu:
  Rodeo, Trooper, Amigo, Axiom: SUV
  Ascender: SUV 4.2 5.3
  Hombre: Pickup 2.2 4.3
  i-Series: Pickup 2.8 2.9 3.5 3.7
Hyundai:
  Elantra: 2WD 1.4@2017-2020 1.6 1.8 2.0
  Accent, Azera, Tiburon, Veloster, Venue: 2WD
  Entourage: Minivan 2WD 3.8
  XG300: Sedan 2WD 3.0
  Santa Fe, Tucson, Veracruz: SUV
Kia:
  Rio: 2WD 1.5@2001-2002 1.6
  Rondo: Wagon 2WD 2.0@2014-2017 2.4 2.7
  Spectra, Sephia, Optima, Forte, Amanti, Cadenza, Niro: 2WD
  Soul: Hatchback 2WD
  Sedona: Minivan 2WD 3.3@2015-2021 3.5 3.8@2006-2010
  Sorento, Sportage, Borrego: SUV
Volkswagen:
  Jetta: 2WD 1.4@2013-2021 1.5@2022-2030 1.6@1981-1992 1.7@1981-1984 1.8 1.9@1993-2006 2.0 2.5@2005-2014 2.8@1994-2005
  Beetle: Hatchback Convertible 2WD 1.8 1.9@1998-2006 2.0 2.5@2006-2014
  GTI, Rabbit, Cabrio, Eos: 2WD
  Routan: Minivan 2WD 3.6 3.8 4.0
  Touareg: SUV 4WD
  Tiguan: SUV
Audi:
  A3: Hatchback Sedan Convertible
  Q5, Q7, Q8, SQ5: SUV 4WD
  allroad, S3, S4, S5, S6, S7, S8, A7: 4WD
Porsche:
  Cayenne, Macan: SUV 4WD
Mercedes-Benz:
  GL-Class, G-Class: SUV 4WD
Volvo:
  S40, V40, V50, C30: 1.9@2000-2004 2.0@2000-2004 2.4@2004-2011 2.5@2004-2013
  XC60, XC90: SUV
  XC70: Wagon
  240, 740, 940, 960, C70: 2WD
Saab:
  9-5: Sedan Wagon
  9-4X: SUV 2.8 3.0
  9-7X: SUV 4WD 4.2 5.3 6.0
  9-2X: 4WD
