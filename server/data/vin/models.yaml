# What each model has been built as, in North America since 1981. Model-labelled.
# A line gives bodies, engine sizes in liters, and the drive if there was only ever one. vPIC's
# answer is dropped when it is not among them, and a lone value stands in for it. What a line leaves
# out has no limit. A name also covers the names that extend it: Silverado covers Silverado 1500.

Chevrolet, GMC:
  Silverado, Sierra: Pickup 2.7 3.0 4.3 4.8 5.0 5.3 5.7 6.0 6.2 6.5 6.6 7.4 8.1
  Silverado 1500, Sierra 1500: Pickup 2.7 3.0 4.3 4.8 5.0 5.3 5.7 6.0 6.2 6.5
  Silverado 2500, Sierra 2500: Pickup 4.3 5.0 5.3 5.7 6.0 6.2 6.5 6.6 7.4 8.1
  Silverado 3500, Sierra 3500: Pickup 5.7 6.0 6.2 6.5 6.6 7.4 8.1
  C/K: Pickup 4.1 4.3 4.8 5.0 5.7 6.2 6.5 7.4
  Suburban, Yukon XL: SUV 3.0 5.0 5.3 5.7 6.0 6.2 6.5 7.4 8.1
  Tahoe, Yukon: SUV 3.0 4.8 5.3 5.7 6.0 6.2 6.5
  S-10, S-15, Sonoma: Pickup 1.9 2.0 2.2 2.5 2.8 4.3
  Blazer, Jimmy: SUV 1.9 2.0 2.5 2.8 3.6 4.1 4.3 5.0 5.7 6.2 6.5
  S-10 Blazer, S-15 Jimmy: SUV 1.9 2.0 2.5 2.8 4.3
  K5 Blazer: SUV 4.1 5.0 5.7 6.2 6.5
  Colorado, Canyon: Pickup 2.5 2.7 2.8 2.9 3.5 3.6 3.7 5.3
  Astro, Safari: Minivan 2.5 4.3
  Express, Savana: Van 2.8 4.3 4.8 5.0 5.3 5.7 6.0 6.5 6.6 7.4 8.1
  Traverse, Acadia: SUV 2.0 2.5 3.6
  Equinox, Terrain: SUV 1.5 1.6 2.0 2.4 3.0 3.4 3.6
GMC:
  Envoy: SUV 4.2 4.3 5.3
  Vandura: Van 2WD 4.1 4.3 5.0 5.7 6.2 6.5 7.4
Chevrolet:
  Avalanche: Pickup 5.3 6.0 8.1
  TrailBlazer: SUV 1.2 1.3 4.2 5.3 6.0
  HHR: Wagon 2WD 2.0 2.2 2.4
  Captiva Sport: SUV 2.4 3.0
  Trax: SUV 1.2 1.4
  Uplander: Minivan 3.5 3.9
  Venture: Minivan 3.4
  Lumina APV: Minivan 2WD 3.1 3.4 3.8
  El Camino: Pickup 2WD 3.8 4.3 4.4 5.0 5.7
  SSR: Pickup 2WD 5.3 6.0
  City Express: Van 2WD 2.0
  Impala: Sedan Coupe Wagon 2WD 2.4 2.5 3.4 3.5 3.6 3.8 3.9 4.3 4.4 5.0 5.3 5.7
  Malibu: Sedan Hatchback Wagon 2WD 1.5 1.8 2.0 2.2 2.4 2.5 3.1 3.5 3.6 3.8 3.9 4.4 5.0
  Monte Carlo: Coupe 2WD 3.1 3.4 3.5 3.8 3.9 4.3 4.4 5.0 5.3 5.7
  Lumina: Sedan Coupe 2WD 2.2 2.5 3.1 3.4 3.8
  Caprice: Sedan Coupe Wagon 2WD 3.6 3.8 4.3 4.4 5.0 5.7 6.0
  Cavalier: Sedan Coupe Convertible Wagon Hatchback 2WD 1.8 2.0 2.2 2.3 2.4 2.8 3.1
  Cobalt: Sedan Coupe 2WD 2.0 2.2 2.4
  Cruze: Sedan Hatchback 2WD 1.4 1.6 1.8 2.0
  Aveo: Sedan Hatchback 2WD 1.6
  Sonic: Sedan Hatchback 2WD 1.4 1.8
  Spark: Hatchback 2WD
  Volt: Hatchback 2WD 1.4 1.5
  Corsica: Sedan Hatchback 2WD 2.0 2.2 2.8 3.1
  Beretta: Coupe 2WD 2.0 2.2 2.3 2.8 3.1
  Celebrity: Sedan Coupe Wagon 2WD 2.5 2.8 3.1 4.3
  Camaro: Coupe Convertible 2WD 2.0 2.5 2.8 3.1 3.4 3.6 3.8 4.4 5.0 5.7 6.2 7.0
  Corvette: Coupe Convertible 5.5 5.7 6.0 6.2 7.0
Chevrolet, Geo:
  Tracker: SUV 1.6 2.0 2.5
  Prizm: Sedan Hatchback 2WD 1.6 1.8
  Metro: Sedan Hatchback Convertible 2WD 1.0 1.3
Buick:
  LeSabre: Sedan Coupe Wagon 2WD 3.0 3.8 4.1 5.0 5.7
  Century: Sedan Coupe Wagon 2WD 2.2 2.5 2.8 3.0 3.1 3.3 3.8 4.3
  Regal: Sedan Coupe Hatchback Wagon 2.0 2.4 2.8 3.1 3.6 3.8 4.1 4.3 5.0
  Park Avenue: Sedan Coupe 2WD 3.8 4.1 5.0
  LaCrosse, Allure: Sedan 2.4 2.5 3.0 3.6 3.8 5.3
  Lucerne: Sedan 2WD 3.8 3.9 4.6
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
  DeVille: Sedan Coupe 2WD 4.1 4.5 4.6 4.9 5.7 6.0
  Seville: Sedan 2WD 4.1 4.5 4.6 4.9 5.7 6.0
  Eldorado: Coupe Convertible 2WD 4.1 4.5 4.6 4.9 5.7 6.0
  DTS: Sedan 2WD 4.6
  Catera: Sedan 2WD 3.0
  CTS: Sedan Coupe Wagon 2.0 2.8 3.0 3.2 3.6 5.7 6.0 6.2
  STS: Sedan 3.6 4.4 4.6
  SRX: SUV 2.8 3.0 3.6 4.6
  Escalade: SUV 3.0 5.3 5.7 6.0 6.2
  Escalade EXT: Pickup 4WD 6.0 6.2
Pontiac:
  Grand Prix: Sedan Coupe 2WD 2.3 2.8 3.1 3.4 3.8 4.1 4.3 5.0 5.3 5.7
  Grand Am: Sedan Coupe 2WD 2.0 2.2 2.3 2.4 2.5 3.0 3.1 3.3 3.4
  Bonneville: Sedan Coupe Wagon 2WD 3.8 4.1 4.3 4.6 5.0 5.7
  G6: Sedan Coupe Convertible 2WD 2.4 3.5 3.6 3.9
  G5: Coupe Sedan 2WD 2.2 2.4
  G8: Sedan 2WD 3.6 6.0 6.2
  Sunfire: Sedan Coupe Convertible 2WD 2.2 2.3 2.4
  Firebird: Coupe Convertible 2WD 2.5 2.8 3.1 3.4 3.8 4.3 4.9 5.0 5.7
  Fiero: Coupe 2WD 2.5 2.8
  Solstice: Convertible Coupe 2WD 2.0 2.4
  Vibe: Hatchback 1.8 2.4
  Aztek: SUV 3.4
  Torrent: SUV 3.4 3.6
  Montana: Minivan 3.4 3.5 3.9
  Trans Sport: Minivan 2WD 3.1 3.4 3.8
Oldsmobile:
  Alero: Sedan Coupe 2WD 2.2 2.4 3.4
  Intrigue: Sedan 2WD 3.5 3.8
  Aurora: Sedan 2WD 3.5 4.0
  Achieva: Sedan Coupe 2WD 2.3 2.4 3.1 3.3
  Bravada: SUV 4.2 4.3
  Silhouette: Minivan 3.1 3.4 3.8
Saturn:
  Vue: SUV 2.2 2.4 3.0 3.5 3.6
  Ion: Sedan Coupe 2WD 2.0 2.2 2.4
  Aura: Sedan 2WD 2.4 3.5 3.6
  S-Series, SL, SL1, SL2, SC, SC1, SC2, SW, SW1, SW2: 2WD 1.9
  Outlook: SUV 3.6
  Relay: Minivan 3.5 3.9
  Sky: Convertible 2WD 2.0 2.4
Hummer:
  H2: SUV Pickup 4WD 6.0 6.2
  H3: SUV 4WD 3.5 3.7 5.3

Ford:
  F-150: Pickup 2.7 3.0 3.3 3.5 3.7 3.8 4.2 4.6 4.9 5.0 5.2 5.4 5.8 6.2
  F-250, F-350: Pickup 4.6 4.9 5.0 5.4 5.8 6.0 6.2 6.4 6.6 6.7 6.8 6.9 7.3 7.5
  F-100, F-450, F-550, Courier, Maverick: Pickup
  Ranger: Pickup 2.0 2.2 2.3 2.5 2.7 2.8 2.9 3.0 4.0
  E-150: Van 2WD 4.2 4.6 4.9 5.0 5.4 5.8
  E-250: Van 2WD 4.2 4.6 4.9 5.0 5.4 5.8 6.9 7.3 7.5
  E-350, E-450: Van 2WD 4.9 5.4 5.8 6.0 6.2 6.8 6.9 7.3 7.5
  Transit: Van 3.2 3.5 3.7
  Transit Connect: Van 2WD 1.6 2.0 2.5
  Aerostar: Minivan 2.3 2.8 3.0 4.0
  Windstar: Minivan 2WD 3.0 3.8
  Freestar: Minivan 2WD 3.9 4.2
  Explorer: SUV 2.0 2.3 3.0 3.3 3.5 3.7 4.0 4.6 5.0
  Explorer Sport Trac: Pickup 4.0 4.6
  Expedition: SUV 3.5 4.6 5.4
  Excursion: SUV 5.4 6.0 6.8 7.3
  Escape: SUV 1.5 1.6 2.0 2.3 2.5 3.0
  Edge: SUV 2.0 2.7 3.5 3.7
  Flex, Taurus X: SUV 3.5
  Freestyle: SUV 3.0
  Bronco: SUV 4WD 2.3 2.7 3.0 4.9 5.0 5.8
  Bronco II: SUV 2.3 2.8 2.9
  Bronco Sport: SUV 4WD 1.5 2.0
  Taurus: Sedan Wagon 2.0 2.5 3.0 3.2 3.4 3.5 3.7 3.8
  Five Hundred: Sedan 3.0
  Fusion: Sedan 1.5 1.6 2.0 2.3 2.5 2.7 3.0 3.5
  Focus: Sedan Coupe Hatchback Wagon
  Fiesta: Sedan Hatchback 2WD 1.0 1.6
  Contour: Sedan 2WD 2.0 2.5
  Crown Victoria: Sedan Coupe Wagon 2WD 4.6 5.0 5.8
  Thunderbird: Coupe Convertible 2WD 2.3 3.3 3.8 3.9 4.2 4.6 5.0
  Mustang: Coupe Convertible Hatchback 2WD 2.3 3.3 3.7 3.8 3.9 4.0 4.2 4.6 5.0 5.2 5.4 5.8
  Mustang Mach-E: SUV
Mercury:
  Grand Marquis: Sedan Coupe Wagon 2WD 4.2 4.6 5.0 5.8
  Sable: Sedan Wagon 2.5 3.0 3.5 3.8
  Milan: Sedan 2.3 2.5 3.0
  Montego: Sedan 3.0
  Mountaineer: SUV 4.0 4.6 5.0
  Mariner: SUV 2.3 2.5 3.0
  Villager: Minivan 2WD 3.0 3.3
  Monterey: Minivan 2WD 4.2
Lincoln:
  Town Car: Sedan 2WD 4.6 5.0
  LS: Sedan 2WD 3.0 3.9
  MKZ: Sedan 2.0 2.5 3.0 3.5 3.7
  MKX: SUV 2.7 3.5 3.7
  Navigator: SUV 3.5 5.4
  Aviator: SUV 3.0 4.6
  Mark LT: Pickup 5.4

Dodge, Ram:
  Ram, 1500, 2500, 3500: Pickup 3.0 3.6 3.7 3.9 4.7 5.2 5.7 5.9 6.2 6.4 6.7 8.0 8.3
  Ram 1500: Pickup 3.0 3.6 3.7 3.9 4.7 5.2 5.7 5.9 6.2 8.3
  Ram 2500, Ram 3500: Pickup 5.2 5.7 5.9 6.4 6.7 8.0
  Ram 50: Pickup
  Ram Van, Ram Wagon: Van 2WD 3.7 3.9 5.2 5.9
  Dakota: Pickup 2.2 2.5 3.7 3.9 4.7 5.2 5.9
  ProMaster: Van 2WD
Dodge:
  Durango: SUV 3.6 3.7 3.9 4.7 5.2 5.7 5.9 6.2 6.4
  Journey: SUV 2.4 3.5 3.6
  Nitro: SUV 3.7 4.0
  Caravan, Grand Caravan: Minivan 2.2 2.4 2.5 2.6 3.0 3.3 3.6 3.8 4.0
  Caliber: Hatchback 1.8 2.0 2.4
  Magnum: Wagon 2.7 3.5 5.7 6.1
  Avenger: Sedan Coupe 2.0 2.4 2.5 2.7 3.5 3.6
  Stratus: Sedan Coupe 2WD 2.0 2.4 2.5 2.7 3.0
  Intrepid: Sedan 2WD 2.7 3.2 3.3 3.5
  Dart: Sedan 2WD 1.4 2.0 2.4
Dodge, Plymouth, Chrysler:
  Neon: Sedan Coupe 2WD 2.0 2.4
  Voyager, Grand Voyager: Minivan 2.2 2.4 2.5 2.6 3.0 3.3 3.6 3.8
Chrysler:
  Town & Country: Minivan Wagon 2.2 2.5 2.6 3.0 3.3 3.6 3.8 4.0
  Pacifica: SUV Minivan 3.5 3.6 3.8 4.0
  PT Cruiser: Wagon Convertible 2WD 2.4
  300: Sedan 2.7 3.5 3.6 5.7 6.1 6.4
  300M: Sedan 2WD 3.5
  200: Sedan Convertible 2.4 3.6
  Sebring: Sedan Coupe Convertible 2.0 2.4 2.5 2.7 3.0 3.5
  Concorde: Sedan 2WD 2.7 3.2 3.3 3.5
  Aspen: SUV 4.7 5.7
Jeep:
  Grand Cherokee: SUV 2.0 3.0 3.6 3.7 4.0 4.7 5.2 5.7 5.9 6.1 6.2 6.4
  Cherokee: SUV 2.0 2.1 2.4 2.5 2.8 3.2 4.0 4.2 5.9
  Liberty: SUV 2.4 2.8 3.7
  Commander: SUV 3.7 4.7 5.7
  Compass, Patriot: SUV 2.0 2.4
  Wrangler: SUV 2.0 2.4 2.5 3.0 3.6 3.8 4.0 4.2 6.4
  Comanche: Pickup

Toyota:
  Camry: Sedan Coupe Wagon Hatchback 1.8 2.0 2.2 2.4 2.5 3.0 3.3 3.5
  Camry Solara, Solara: Coupe Convertible 2WD 2.2 2.4 3.0 3.3
  Matrix: Hatchback 1.8 2.4
  Sienna: Minivan
  Previa: Minivan 2.4
  4Runner, RAV4, Highlander, Sequoia, FJ Cruiser, Venza: SUV
  Land Cruiser: SUV 4WD
  Tacoma, Tundra, T100, Pickup: Pickup
  Echo, Yaris, MR2, Paseo, Supra, Cressida, C-HR: 2WD
Lexus:
  GX, LX: SUV 4WD
  RX, NX: SUV
  SC, HS, CT: 2WD
Honda:
  Accord, Civic, Fit, Insight, Prelude, S2000, CR-Z, CRX: 2WD
  Accord Crosstour, Crosstour: Hatchback
  Odyssey: Minivan 2WD
  CR-V, Pilot, Passport, Element, HR-V: SUV
  Ridgeline: Pickup 3.5
Acura:
  Integra, Legend, CL, RSX, TSX, ILX, Vigor: 2WD
  MDX, RDX: SUV
  ZDX, SLX: SUV 4WD
Nissan:
  Sentra: Sedan Coupe Hatchback Wagon 2WD 1.5 1.6 1.7 1.8 2.0 2.5
  Maxima, Versa, Cube, Kicks, Leaf, 200SX, 240SX, 300ZX, 350Z, 370Z: 2WD
  Quest: Minivan 2WD
  Frontier, Titan, Pickup: Pickup
  Pathfinder, Xterra, Armada, Rogue, Juke: SUV
Mazda:
  Mazda5, MPV: Minivan
  Mazda2, Mazda6, 626, Protege, Millenia, MX-5 Miata, MX-6, RX-7, RX-8: 2WD
  Tribute: SUV 2.0 2.3 2.5 3.0
  CX-3, CX-30, CX-5, CX-7, CX-9, Navajo: SUV
  B-Series: Pickup
Mitsubishi:
  Outlander, Endeavor, Montero, Montero Sport: SUV
  Mirage, Diamante: 2WD
  Raider, Mighty Max: Pickup
Subaru:
  Forester, Tribeca, B9 Tribeca, Ascent, Crosstrek: SUV 4WD
  Outback: Wagon Sedan 4WD
  Baja: Pickup 4WD 2.5
  BRZ: Coupe 2WD
Suzuki:
  Forenza, Reno, Verona, Esteem, Swift: 2WD
  Sidekick, Vitara, Grand Vitara, XL-7, Samurai: SUV
Isuzu:
  Rodeo, Trooper, Amigo, Axiom: SUV
  Ascender: SUV 4.2 5.3
  Hombre: Pickup 2.2 4.3
Hyundai:
  Accent, Elantra, Azera, Tiburon, Veloster, Venue: 2WD
  Entourage: Minivan 2WD 3.8
  Santa Fe, Tucson, Veracruz: SUV
Kia:
  Rio, Spectra, Sephia, Optima, Forte, Amanti, Cadenza, Rondo, Niro: 2WD
  Soul: Hatchback 2WD
  Sedona: Minivan 2WD
  Sorento, Sportage, Borrego: SUV
Volkswagen:
  Jetta, Beetle, New Beetle, GTI, Rabbit, Cabrio, Eos: 2WD
  Routan: Minivan 2WD 3.6 3.8 4.0
  Touareg: SUV 4WD
  Tiguan: SUV
Audi:
  Q5, Q7, Q8, SQ5: SUV 4WD
  Allroad, S3, S4, S5, S6, S7, S8, A7: 4WD
Porsche:
  Cayenne, Macan: SUV 4WD
Mercedes-Benz:
  GL-Class, G-Class: SUV 4WD
Volvo:
  XC60, XC90: SUV
  XC70: Wagon
  240, 740, 940, 960, C30, C70: 2WD
Saab:
  9-7X: SUV 4WD 4.2 5.3 6.0
  9-2X: 4WD
