# Facts that vPIC lacks or has wrong. Model-labelled. Where two rules give a fact, the first wins.
# `vin` is a regular expression for the VIN's beginning; `models` and `years` narrow a rule.

Chevrolet, GMC, Cadillac, Hummer:
  # The sixth character of GM's trucks was the payload class. The fourth is their weight.
  - { vin: '[1-3]G[A-Z][C-F][CK]', years: 2007-2009, series: 1500 }
  - { vin: '[1-3]G[A-Z].[CGHKRV]1', years: 1988-2008, series: 1500 }
  - { vin: '[1-3]G[A-Z].[CGHKRV]2', years: 1988-2008, series: 2500 }
  - { vin: '[1-3]G[A-Z].[CGHKRV]3', years: 1988-2008, series: 3500 }
  # The eighth character of GM's trucks is the engine.
  - {
      vin: '[1-5]G[A-Z]....T',
      years: 1999-2007,
      engine_liters: 5.3,
      cylinders: 8,
      engine_code: LM7,
    }
  - {
      vin: '[1-5]G[A-Z]....Z',
      years: 2002-2007,
      engine_liters: 5.3,
      cylinders: 8,
      engine_code: L59,
    }
  - {
      vin: '[1-5]G[A-Z]....V',
      years: 1999-2007,
      engine_liters: 4.8,
      cylinders: 8,
      engine_code: LR4,
    }
  - {
      vin: '[1-5]G[A-Z]....U',
      years: 1999-2007,
      engine_liters: 6.0,
      cylinders: 8,
      engine_code: LQ4,
    }
  - {
      vin: '[1-5]G[A-Z].[CK]..N',
      years: 2002-2007,
      engine_liters: 6.0,
      cylinders: 8,
      engine_code: LQ9,
    }
  - { vin: '[1-5]G[A-Z].[CK]..D', years: 2006-2007, engine_liters: 6.6, cylinders: 8, fuel: Diesel }
  # The Colorado's 3.5 is the one that is no V6.
  - { vin: '[15]G[A-Z].[NST]..6', years: 2004-2006, engine_liters: 3.5, cylinders: 5 }
Saturn:
  - {
      models: Vue,
      years: 2002-2003,
      vin: '.{7}B',
      engine_liters: 3.0,
      cylinders: 6,
      engine_code: L81,
    }
Chevrolet:
  - { models: Malibu, years: 2008-2008, vin: '1G1Z[F-K]', model: Malibu }
  - { models: Malibu, years: 2008-2009, vin: '.{7}B', engine_liters: 2.4, engine_code: LE5 }
  - { models: HHR, years: 2009-2011, vin: '.{7}B', engine_liters: 2.2, engine_code: LE8 }
  - { models: Blazer, years: 1983-2005, vin: '.{4}[ST]', model: S-10 Blazer }
  - { models: Blazer, years: 1981-1994, vin: '.{4}[CKRV]', model: K5 Blazer }
  - { models: TrailBlazer, years: 2002-2006, vin: '.{6}6', model: TrailBlazer EXT }
GMC:
  - { models: Jimmy, vin: '.{4}[ST]', model: S-15 Jimmy }
  - { models: Envoy, years: 2002-2006, vin: '.{6}6', model: Envoy XL }
  - { models: Envoy, years: 2004-2005, vin: '.{6}2', model: Envoy XUV }
  - { models: Envoy, model: Envoy }
Dodge:
  - { models: Ram, years: 1981-2003, vin: '2B..B', model: Ram Van }
  - { models: Caravan, years: 1987-2007, vin: '.{6}4', model: Grand Caravan }
  - {
      models: 'Ram, D-Series',
      years: 1989-2007,
      vin: '.{7}[C678]',
      engine_liters: 5.9,
      cylinders: 6,
      fuel: Diesel,
    }
  - { models: Ram, years: 1996-1998, vin: '.{7}D', engine_liters: 5.9, cylinders: 6, fuel: Diesel }
Dodge, Jeep:
  - {
      years: 1992-2003,
      vin: '1[BDJ].{5}[5Z]|[23][BD].{5}[5Z]',
      models: 'Ram, Dakota, Durango, Grand Cherokee',
      fuel: Gasoline,
    }
Chrysler:
  - { models: '300', years: 1999-2004, model: 300M }
Dodge, Chrysler:
  - {
      models: 'Avenger, Sebring, Stratus, Cirrus',
      years: 1995-2000,
      vin: '.{7}[HN]',
      engine_liters: 2.5,
      cylinders: 6,
    }
Volkswagen:
  - { models: Routan, years: 2009-2010, vin: '.{7}1', engine_liters: 3.8 }
Ford, Mercury:
  - { models: 'Taurus, Sable', years: 1996-2007, vin: '.{7}[SU12]', engine_liters: 3.0 }
Nissan:
  - { models: Sentra, years: 2007-2012, vin: 3N1AB6, engine_liters: 2.0, engine_code: MR20DE }
  - { models: Sentra, years: 2000-2006, vin: 3N1CB5, engine_liters: 1.8, engine_code: QG18DE }
Lexus:
  # Toyota's other engines of these sizes have two cylinders fewer.
  - { models: IS, years: 2006-2015, vin: 'JTH.[FK]', engine_liters: 2.5, cylinders: 6 }
  - { models: 'GS 400, LS 400, SC 400', cylinders: 8 }
Honda:
  # Where vPIC has no engine code either, the chassis code tells the size.
  - { vin: '...ES9', years: 2003-2005, engine_liters: 1.3, fuel: Hybrid }
  - { vin: '...CN3', years: 2005-2007, engine_liters: 3.0, fuel: Hybrid }
  - { vin: '...(?:CB[79]|CD[57]|CE1|RA1)', years: 1990-1997, engine_liters: 2.2 }
Acura:
  - { vin: '...(?:DA9|DB[78]|DC[24])', years: 1990-2001, engine_liters: 1.8 }
Mini:
  - { years: 2002-2013, engine_liters: 1.6 }
BMW:
  - { models: '330i, 530i', years: 2001-2007, engine_liters: 3.0 }
  - { models: '325i, 525i', years: 1987-2005, engine_liters: 2.5 }
Mercedes-Benz:
  # vPIC files some wagons as sedans. The fifth character is the body.
  - { years: 1996-2016, vin: 'WD[BD][HJRU]H', body: Wagon }
Subaru:
  # vPIC files the early Outbacks as Legacys.
  - { models: Legacy, years: 1996-2004, vin: '4S3B(?:G68|H6[6-8]|H8|E68|E8)', model: Outback }
  - { models: Legacy, vin: 4S4, model: Outback }
