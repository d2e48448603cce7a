# Facts that vPIC lacks or has wrong. Model-labelled. Where two rules give a fact, the first wins.
# `vin` is a regular expression for the VIN's beginning; `models` and `years` narrow a rule.

Chevrolet, GMC, Cadillac, Hummer:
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
