Hyundai:
  also: [Hundai, Hyundia, Hundy]
  kin: [Genesis]
  vin: 2HM 3KM 3KP 5NM 5NP 5NT 5XY 7YA KM8 KME KMH KNDMC PFD U5Y
  models:
    Accent: 1995-2022
    Azera: 2006-2017
    Elantra: 1992-
    Entourage: 2007-2009
    Equus: 2011-2016
    Excel: 1986-1994
    Genesis: { years: 2009-2016, variants: { Genesis Coupe: 2010-2016 } }
    Ioniq: 2017-2022
    Ioniq 5: 2022-
    Ioniq 6: 2023-
    Ioniq 9: 2026-
    Kona: 2018-
    Nexo: 2019-
    Palisade: 2020-
    Pony: 1984-1987
    Santa Cruz: 2022-
    Santa Fe: { years: 2001-, variants: { Santa Fe Sport: 2013-2018 } }
    Scoupe: 1991-1995
    Sonata: 1989-
    Stellar: 1985-1988
    Tiburon: 1997-2008
    Tucson: { years: 2005-, also: [Tuscon] }
    Veloster: 2012-2022
    Venue: 2020-
    Veracruz: 2007-2012
    XG: { variants: { XG300: 2001, XG350: 2002-2005 } }

Genesis:
  vin: KMT KMU
  models: { G70: 2019-, G80: 2017-, G90: 2017-, GV60: 2023-, GV70: 2022-, GV80: 2021- }

Kia:
  vin: 3KM 3KP 5XX 5XY KNA KND U5Y
  models:
    Amanti: 2004-2009
    Borrego: 2009-2011
    Cadenza: 2014-2020
    Carnival: 2022-
    EV6: 2022-
    EV9: 2024-
    Forte: 2010-2024
    K4: 2025-
    K5: 2021-
    K900: 2015-2020
    Magentis: { years: 2001-2010, sameAs: Kia Optima }
    Niro: 2017-
    Optima: 2001-2020
    Rio: { years: 2001-2023, also: [Rio5] }
    Rondo: 2007-2017
    Sedona: 2002-2021
    Seltos: 2021-
    Sephia: 1994-2001
    Sorento: 2003-
    Soul: 2010-
    Spectra: 2000-2009
    Sportage: 1995-
    Stinger: 2018-2023
    Telluride: 2020-

Daewoo:
  vin: 5GD KLA
  models: { Lanos: 1999-2002, Leganza: 1999-2002, Nubira: 1999-2002 }
