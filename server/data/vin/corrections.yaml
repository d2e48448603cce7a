# Facts that vPIC lacks or has wrong. Model-labelled. Where two rules give a fact, the first wins.
# `vin` is a regular expression for the VIN's beginning; `models` and `years` narrow a rule.

Chevrolet, GMC, Cadillac, Hummer:
  # The sixth character of GM's trucks was the payload class.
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
Subaru:
  # vPIC files the early Outbacks as Legacys.
  - { models: Legacy, years: 1996-2004, vin: '4S3B(?:G68|H6[6-8]|H8|E68|E8)', model: Outback }
  - { models: Legacy, vin: 4S4, model: Outback }
