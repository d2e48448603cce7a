# How each maker writes the drive in its VINs. Model-labelled. The first rule that gives one wins,
# after the models of models.yaml that only ever had one.
# `2WD` and `4WD` are regular expressions for the VIN from its character number `at`; `.` is any
# VIN. `models`, `years` and `vin` (the VIN's beginning) narrow a rule.

Chevrolet, GMC, Buick, Cadillac, Pontiac, Oldsmobile, Saturn, Geo:
  - { models: 'Equinox, Torrent', years: 2005-2007, at: 6, 2WD: '[16]', 4WD: '[27]' }
  - { models: 'Equinox, Torrent', years: 2008-2009, at: 6, 2WD: '[135]', 4WD: '[2467]' }
  - { models: 'Equinox, Terrain', years: 2010-2017, at: 4, 2WD: A, 4WD: 'F...[CKW]' }
  - { models: Equinox, years: 2010-2013, at: 6, 2WD: '[BDFP]', 4WD: '[CEGN]' }
  - { models: Equinox, years: 2014-2017, at: 6, 2WD: '[A-D]', 4WD: '[E-H]' }
  - { models: Terrain, years: 2010-2017, at: 6, 2WD: '[BDFHM]', 4WD: '[CEGJVXZ]' }
  - { models: 'Equinox, Terrain', years: 2018-2024, at: 6, 2WD: '[H-P]', 4WD: '[T-Y5]' }
  - { models: Vue, years: 2002-2009, at: 6, 2WD: '[235]|93', 4WD: '[467]' }
  - { models: Vue, years: 2010-2010, at: 4, 2WD: A }
  - { models: 'Tracker', years: 1989-2004, at: 5, 2WD: E, 4WD: J }
  - { models: 'Venture, Montana, Silhouette', years: 1997-2004, at: 5, 2WD: '[UX]', 4WD: V }
  - { models: 'Venture, Uplander, Montana, Terraza, Relay', at: 5, 2WD: '[UV]', 4WD: X }
  - { models: 'Rendezvous, Aztek', at: 5, 2WD: A, 4WD: B }
  - { models: 'Traverse, Acadia, Enclave, Outlook', at: 5, 2WD: R, 4WD: V }
  - { models: Acadia, years: 2017-2023, at: 6, 2WD: '[K-P]', 4WD: '[R-X]' }
  - { models: 'Astro, Safari', at: 5, 2WD: M, 4WD: L }
  - { models: 'Express, Savana', at: 5, 2WD: '[G7]', 4WD: '[H8]' }
  - { models: 'Captiva Sport, Envista, Bolt', 2WD: . }
  - { models: Encore, at: 6, 2WD: '[1A-D]', 4WD: '[2E-H]' }
  - { models: Envision, years: 2016-2020, at: 6, 2WD: '[A-C]', 4WD: '[2-4D-F]' }
  - { models: Trax, years: 2013-2022, at: 6, 2WD: '[KLM]', 4WD: '[PRST]' }
  - { models: Trax, years: 2024-2030, 2WD: . }
  - { models: Blazer, years: 2019-2030, at: 6, 2WD: '[B-F]', 4WD: '[H-L]' }
  - { models: SRX, years: 2010-2016, at: 6, 2WD: '[ABC]', 4WD: '[FHJK]' }
  - { models: Vibe, at: 5, 2WD: '[LNPR]', 4WD: M }
  - { models: 'LaCrosse, Allure, Regal', years: 1981-2009, 2WD: . }
  - { models: 'CTS, STS', years: 1981-2004, 2WD: . }
  - { models: Corvette, years: 1981-2023, 2WD: . }
  - { vin: '[1-3]G[BCDKNTY]', years: 2019-2030, at: 5, 2WD: '[W8]', 4WD: '[DY9U]' }
  - { vin: '[1-5]G[58A-EHJKNTY]', years: 1981-2009, at: 5, 2WD: '[CGPRS]', 4WD: '[KTV]' }
  - { vin: '[1-3]G[BCDKNTY]', years: 2010-2030, at: 5, 2WD: '[CS135]', 4WD: '[KT246]' }
  - { vin: '[12]G[1-4]', years: 1981-1986, 2WD: . }
Oldsmobile:
  - { vin: '[123]G3', 2WD: . }
Saturn:
  - { vin: 1G8|W08, 2WD: . }

Ford, Mercury, Lincoln, Mazda:
  - { models: 'F-100, F-150', years: 1981-2009, at: 7, 2WD: '[0257]', 4WD: '[468]' }
  - { models: F-150, years: 2010-2030, at: 7, 2WD: '[CK]', 4WD: '[ELR]' }
  - { models: 'F-250, F-350', years: 1981-1998, at: 7, 2WD: '[57]', 4WD: '[68]' }
  - { models: F-250, years: 1999-2009, at: 7, 2WD: '[07]', 4WD: '[18]' }
  - { models: 'F-350, F-450, F-550', years: 1999-2009, at: 7, 2WD: '[0246]', 4WD: '[1357]' }
  - { models: 'F-250, F-350, F-450, F-550', at: 7, 2WD: '[ACEG]', 4WD: '[BDFH]' }
  - { models: Mark LT, at: 7, 2WD: '6', 4WD: '8' }
  - { models: Ranger, at: 7, 2WD: '[048ADE]', 4WD: '[15BF]' }
  - { vin: 4F4, at: 7, 2WD: '[26]', 4WD: '[37]' }
  - { models: Bronco II, at: 7, 2WD: '2', 4WD: '4' }
  - { models: Explorer Sport Trac, at: 6, 2WD: '[36]', 4WD: '[57]' }
  - { models: Explorer, years: 1991-1999, at: 7, 2WD: '2', 4WD: '[45]' }
  - { models: Explorer, years: 2000-2010, at: 6, 2WD: '6', 4WD: '[78]' }
  - { models: Explorer, years: 2011-2030, at: 6, 2WD: '7', 4WD: '8' }
  - { models: 'Mountaineer, Aviator', years: 1997-2010, at: 6, 2WD: '52|[36]', 4WD: '5[45]|[478]' }
  - { models: 'Expedition, Navigator', at: 7, 2WD: '[3579FHK]', 4WD: '[0468AGJM]' }
  - { models: Excursion, at: 7, 2WD: '[024]', 4WD: '[135]' }
  - { models: Escape, years: 2001-2002, at: 6, 2WD: '0[13]', 4WD: '0[24]' }
  - { models: Escape, at: 6, 2WD: '0|4|95', 4WD: '[59]' }
  - { models: Mariner, at: 6, 2WD: '56|[28]', 4WD: '57|[39]' }
  - { models: Tribute, years: 2001-2002, at: 6, 2WD: '0[79]', 4WD: '0[68]' }
  - { models: Tribute, at: 6, 2WD: '[04]', 4WD: '[59]' }
  - { models: Edge, at: 6, 2WD: '3', 4WD: '4' }
  - { models: Flex, at: 6, 2WD: '5', 4WD: '6' }
  - { models: EcoSport, at: 4, 2WD: '3', 4WD: '6' }
  - { models: 'MKX, Nautilus', at: 6, 2WD: '6', 4WD: '8' }
  - { models: MKC, at: 7, 2WD: C, 4WD: D }
  - { models: MKS, years: 2010-2016, at: 7, 2WD: D, 4WD: '[EF]' }
  - { models: 'Freestyle, Taurus X', at: 7, 2WD: '[123]', 4WD: '[4-8]' }
  - { models: Five Hundred, at: 7, 2WD: '[345]', 4WD: '[678]' }
  - { models: Montego, at: 7, 2WD: '[02]', 4WD: '[13]' }
  - { models: 'Taurus, Sable', years: 1986-2007, 2WD: . }
  - { models: Taurus, years: 2010-2019, at: 7, 2WD: '[DEFL]', 4WD: '[HJKM]' }
  - { models: 'Fusion, Milan', years: 2006-2009, at: 7, 2WD: '[678]', 4WD: '[12]' }
  - { models: 'Fusion, Milan', years: 2010-2020, at: 7, 2WD: '[GHJKLPRSU]', 4WD: '[CDTV]' }
  - { models: Focus, years: 2000-2015, 2WD: . }
  - { models: 'Escort, Probe, Aspire, Festiva, C-Max, Cougar, Mystique, Tracer', 2WD: . }
  - { models: 'Continental, Mark VII, Mark VIII', years: 1981-2002, 2WD: . }
  - { models: 'CX-3, CX-30, CX-5, CX-7, CX-9', years: 2010-2030, at: 6, 2WD: '[2A]', 4WD: '[34B]' }
  - { models: CX-9, at: 6, 2WD: '2', 4WD: '3' }
  - { models: MPV, years: 2000-2006, 2WD: . }
  - { models: 'Mazda3, Mazda5', years: 2004-2018, 2WD: . }

Dodge, Ram, Chrysler, Plymouth:
  - { models: Ram 50, at: 5, 2WD: '[LPS]', 4WD: '[KMT]' }
  - { models: 'Ram, 1500, 2500, 3500', years: 1994-2011, at: 5, 2WD: '[ABCLMPR]', 4WD: '[FSTUVXY]' }
  - { models: 'Ram, 1500, 2500, 3500', years: 2012-2030, at: 6, 2WD: '[246EP]', 4WD: '[357FR]' }
  - { models: Dakota, at: 5, 2WD: '[ELN]', 4WD: '[GRW]' }
  - { models: Durango, years: 1998-2009, at: 5, 2WD: '[DR]', 4WD: '[BS]' }
  - { models: Durango, at: 5, 2WD: 'D[2-6H]', 4WD: 'E|DJ' }
  - { models: Aspen, at: 5, 2WD: X, 4WD: W }
  - { models: Nitro, at: 5, 2WD: T, 4WD: U }
  - { models: Journey, at: 5, 2WD: G|DC, 4WD: H|DD }
  - { models: 'Ramcharger, D-Series, D/W', at: 5, 2WD: '[DE]', 4WD: '[MW]' }
  - { models: Pacifica, years: 2004-2008, at: 5, 2WD: M, 4WD: F }
  - { models: Pacifica, at: 6, 2WD: '1', 4WD: '3' }
  - models: Caravan, Grand Caravan, Town & Country, Voyager, Grand Voyager
    years: 1991-2004
    at: 5
    2WD: '[HJP]'
    4WD: T
  - models: Caravan, Grand Caravan, Town & Country, Voyager, Grand Voyager
    years: 2005-2030
    2WD: .
  - { models: '300, Charger', years: 2005-2011, at: 5, 2WD: '[AL]', 4WD: '[KM]' }
  - { models: '300', years: 2012-2023, at: 7, 2WD: '[A-E]', 4WD: '[GHJKR]' }
  - { models: Magnum, at: 5, 2WD: V, 4WD: Z }
  - { models: Caliber, at: 5, 2WD: B, 4WD: E }
  - { models: 'Avenger, Sebring', years: 2008-2008, at: 5, 2WD: C, 4WD: D }
  - { models: 'Avenger, Sebring, Crossfire, LHS, Cirrus, Breeze, LeBaron, New Yorker', 2WD: . }
  - { models: '200, Challenger', years: 2008-2014, 2WD: . }
Jeep:
  - { models: 'CJ, CJ-5, CJ-7, CJ-8, J-Series, Grand Wagoneer, Gladiator', 4WD: . }
  - { models: Wrangler, years: 2007-2010, at: 5, 2WD: B }
  - { models: Wrangler, 4WD: . }
  - { models: 'Cherokee, Comanche', years: 1989-2001, at: 5, 2WD: T, 4WD: '[FJN]' }
  - { models: Cherokee, years: 2014-2023, at: 6, 2WD: L, 4WD: M }
  - { models: Grand Cherokee, at: 5, 2WD: '[2SX]|J[EG]', 4WD: '[RWZ]|J[FH]' }
  - { models: Commander, at: 5, 2WD: H, 4WD: G }
  - { models: Liberty, at: 5, 2WD: '[KP]|JL', 4WD: '[LN]|JM' }
  - { models: 'Compass, Patriot', at: 5, 2WD: 'T|J[CP]', 4WD: 'F|J[DR]' }
  - { models: Renegade, at: 6, 2WD: '[AC]', 4WD: '[BD]' }

Toyota, Lexus:
  - { models: '4Runner', years: 1984-1995, at: 6, 2WD: '2', 4WD: '[36]' }
  - { models: Pickup, years: 1984-1995, at: 6, 2WD: '[5789]', 4WD: '[016]' }
  - { models: 'T100, Previa', at: 6, 2WD: '1', 4WD: '2' }
  - { models: RAV4, years: 1996-2005, at: 4, 2WD: '[GX]', 4WD: '[HY]' }
  - { models: RAV4, years: 2006-2018, at: 4, 2WD: '[KWYZ]', 4WD: '[BDJR]' }
  - { models: Highlander, years: 2001-2009, at: 4, 2WD: '[DG]', 4WD: '[EH]' }
  - { models: Highlander, years: 2010-2019, at: 4, 2WD: '[KYZ]', 4WD: '[BDJ]' }
  - { models: '4Runner, Sequoia, FJ Cruiser, Sienna, RX', at: 4, 2WD: '[GKYZ]', 4WD: '[BDHJ]' }
  - { models: Venza, years: 2009-2016, at: 4, 2WD: Z, 4WD: B }
  - { models: Tacoma, years: 1995-2004, at: 4, 2WD: '[GNSV]', 4WD: '[HPW]' }
  - { models: Tacoma, years: 2005-2015, at: 4, 2WD: '[JKNT]', 4WD: '[LMPU]' }
  - { models: Tacoma, years: 2016-2023, at: 4, 2WD: '[ABER]', 4WD: '[CDGS]' }
  - { models: Tundra, years: 2000-2009, at: 4, 2WD: '[EJLRS]', 4WD: '[BCDKM]' }
  - { models: Tundra, years: 2010-2021, at: 4, 2WD: '[EFRT]', 4WD: '[BCDHU]' }
  - { models: Matrix, at: 4, 2WD: K, 4WD: L }
  - { models: 'GS, IS, LS', years: 2006-2017, at: 4, 2WD: B, 4WD: C }
  - { models: 'GS, IS, LS', years: 1990-2005, 2WD: . }
  - { models: 'Camry, Corolla, Celica, Tercel, Avalon, Prius, ES', years: 1994-2018, 2WD: . }
Scion:
  - { 2WD: . }

Honda, Acura:
  - { models: CR-V, years: 1997-2001, at: 6, 2WD: '2', 4WD: '1' }
  - { models: CR-V, years: 2002-2022, at: 6, 2WD: '[136]|5.', 4WD: '[247]' }
  - { models: 'Element, Crosstour', at: 6, 2WD: '1', 4WD: '2' }
  - { models: Pilot, years: 2003-2022, at: 6, 2WD: '[235]', 4WD: '[146]' }
  - { models: HR-V, years: 2016-2022, at: 6, 2WD: '5', 4WD: '6' }
  - { models: Ridgeline, at: 6, 2WD: '2', 4WD: '[13]' }
  - { models: Passport, years: 1994-2002, at: 5, 2WD: '[GK]', 4WD: '[MY]' }
  - { models: MDX, years: 2001-2020, at: 6, 2WD: '3', 4WD: '[1247]' }
  - { models: RDX, years: 2007-2018, at: 6, 2WD: '[23]', 4WD: '[14]' }
  - { models: TL, years: 1995-2008, 2WD: . }
  - { models: TL, at: 6, 2WD: '8', 4WD: '9' }
  - { models: TLX, years: 2015-2020, at: 6, 2WD: '[12]', 4WD: '3' }
  - { models: RL, at: 5, 2WD: A, 4WD: B }

Nissan, Infiniti:
  - { models: Altima, years: 1993-2018, 2WD: . }
  - { models: 'G20, I30, I35, J30, Q45, NV, NV200', 2WD: . }
  - { models: 'G35, G37, M35, M45', years: 2003-2009, at: 8, 4WD: F }
  - models: Frontier, Pickup, Pathfinder, Xterra, Murano, Rogue, X-Trail, QX4, FX35, FX45
    years: 1981-2009
    at: 8
    2WD: '[STUX]'
    4WD: '[VWY]'
  - { models: 'Titan, Armada, QX56, Pathfinder', years: 2004-2015, at: 8, 2WD: '[AD]', 4WD: '[BC]' }
  - { models: Titan, years: 2008-2015, at: 8, 2WD: '[EHK]', 4WD: '[FJ]' }
  - { models: 'Frontier, Xterra', years: 2010-2019, at: 8, 2WD: '[RTU]', 4WD: '[VW]' }
  - { models: Pathfinder, years: 2010-2020, at: 8, 2WD: N, 4WD: M }
  - { models: Murano, years: 2010-2024, at: 8, 2WD: '[GJU]', 4WD: '[HSW]' }
  - { models: 'Rogue, Juke', years: 2010-2020, at: 8, 2WD: '[RT]', 4WD: V }
  - models: G25, G37, M35, M37, M56, EX35, Q50, Q70
    years: 2010-2024
    at: 8
    2WD: P
    4WD: R

Subaru:
  - { years: 1997-2030, 4WD: . }
Mitsubishi:
  - { models: Montero Sport, at: 5, 2WD: S, 4WD: T }
  - { models: Montero, 4WD: . }
  - { models: Endeavor, at: 5, 2WD: M, 4WD: N }
  - { models: Outlander, at: 5, 2WD: '[DPSX]', 4WD: '[RTZ]' }
  - { models: Raider, at: 5, 2WD: C, 4WD: T }
  - { models: Mighty Max, at: 5, 2WD: '[LS]', 4WD: '[MT]' }
  - { models: Lancer, years: 2008-2017, at: 5, 2WD: U, 4WD: '[VW]' }
  - { models: 'Eclipse, Galant', years: 2000-2012, 2WD: . }
Suzuki:
  - { models: 'Sidekick, Vitara, Grand Vitara', at: 5, 2WD: '[CEY]', 4WD: '[ADX]' }
  - { models: XL-7, years: 2001-2006, at: 5, 2WD: Y, 4WD: X }
  - { models: XL-7, years: 2007-2009, at: 5, 2WD: B, 4WD: A }
  - { models: SX4, at: 5, 2WD: '[AC]', 4WD: B }
  - { models: Kizashi, at: 5, 2WD: E, 4WD: F }
  - { models: Aerio, at: 5, 2WD: '[AC]', 4WD: '[BD]' }
Isuzu:
  - { models: 'Rodeo, Amigo', at: 5, 2WD: '[GK]', 4WD: '[MY]' }
  - { models: 'Ascender, Hombre, i-Series', at: 5, 2WD: S, 4WD: T }
  - { models: Pickup, at: 5, 2WD: L, 4WD: R }
  - { models: 'Trooper, VehiCROSS', years: 1984-1999, 4WD: . }
Saab:
  - { years: 1981-2007, 2WD: . }

Hyundai, Kia:
  - { models: 'Santa Fe, Tucson, Veracruz', years: 2001-2009, at: 6, 2WD: '1', 4WD: '7' }
  - { models: Sportage, years: 1995-2002, at: 5, 2WD: B, 4WD: A }
  - { models: Sportage, years: 2005-2009, at: 5, 2WD: F, 4WD: E }
  - { models: Sorento, years: 2003-2009, at: 5, 2WD: D, 4WD: C }
  - { models: Borrego, at: 5, 2WD: J, 4WD: H }
  - models: Santa Fe, Tucson, Veracruz, Kona, Palisade, Sorento, Sportage, Telluride
    years: 2010-2030
    at: 6
    2WD: '[234]'
    4WD: '[CD]'
  - { models: Sonata, years: 1989-2023, 2WD: . }

BMW:
  - { models: X5, years: 2000-2013, 4WD: . }
  - { models: X3, years: 2004-2014, 4WD: . }
  - { models: X6, years: 2008-2014, 4WD: . }
  - { models: X4, 4WD: . }
  - { models: 'Z3, Z4', 2WD: . }
Mercedes-Benz:
  - { vin: '4JG[ABC]B', years: 1998-2007, 4WD: . }

Volvo:
  - { models: 'S40, V50, S60, V70', years: 2001-2009, at: 5, 2WD: '[SW]', 4WD: '[HJZ]' }
  - { models: XC90, years: 2003-2009, at: 5, 2WD: '[NY]', 4WD: '[MTZ]' }
  - { models: 'XC60, XC70, XC90', years: 2010-2014, at: 8, 2WD: '[LY]', 4WD: '[TZ]' }
  - { models: 'C30, V40', 2WD: . }
  - { models: XC70, years: 2003-2010, 4WD: . }
Land Rover:
  - { 4WD: . }
