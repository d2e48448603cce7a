Buick:
  kin: [Opel]
  vin: 1G4 2G4 2G5 3G4 3G5 4GL 5GA 5GL KL4 LRB W04
  models:
    Allure: { years: 2005-2010, sameAs: Buick LaCrosse }
    Apollo: 1973-1975
    Cascada: 2016-2019
    Centurion: 1971-1973
    Century: 1936-1942 1954-1958 1973-2005
    Electra: { years: 1959-1990, also: [Electra 225] }
    Enclave: 2008-
    Encore: 2013-2022
    Encore GX: 2020-
    Envision: 2016-
    Envista: 2024-
    Estate Wagon: { years: 1970-1990, also: [Estate] }
    Gran Sport: { years: 1965-1972, also: [GS, GSX] }
    Invicta: 1959-1963
    LaCrosse: 2005-2019
    LeSabre: 1959-2005
    Lucerne: 2006-2011
    Park Avenue: { years: 1975-2005, also: [Park Ave, Electra Park Avenue], editions: [Ultra] }
    Rainier: 2004-2007
    Reatta: 1988-1991
    Regal: { years: 1973-2004 2011-2020, editions: [Grand National, GNX] }
    Rendezvous: 2002-2007
    Riviera: 1963-1999
    Roadmaster: 1936-1958 1991-1996
    Skyhawk: 1975-1989
    Skylark: 1953-1954 1961-1998
    Somerset: { years: 1985-1987, also: [Somerset Regal] }
    Special: 1936-1969
    Sport Wagon: 1964-1972
    Super: 1940-1958
    Terraza: 2005-2007
    Verano: 2012-2017
    Wildcat: 1962-1970

Cadillac:
  also: [Caddy, Cad]
  vin: 1G6 1GE 1GY 2G6 3GG 3GY LRE LSG W06
  models:
    Allante: 1987-1993
    ATS: 2013-2019
    Brougham: 1987-1992
    Calais: 1965-1976
    Catera: 1997-2001
    Celestiq: 2024-
    Cimarron: 1982-1988
    CT4: 2020-
    CT5: 2020-
    CT6: 2016-2020
    CTS: 2003-2019
    DeVille:
      { years: 1949-2005, also: [Sedan DeVille, Coupe DeVille], editions: [Concours, DHS, DTS] }
    DTS: 2006-2011
    Eldorado: { years: 1953-2002, also: [ETC] }
    ELR: 2014-2016
    Escalade:
      {
        years: 1999-,
        variants:
          {
            Escalade ESV: { years: 2003-, also: [ESV] },
            Escalade EXT: { years: 2002-2013, also: [EXT] },
          },
      }
    Commercial Chassis: { years: 1935-2019, also: [Hearse, Limousine] }
    Escalade IQ: 2025-
    Fleetwood: 1947-1996
    Lyriq: 2023-
    Optiq: 2025-
    Series 61: 1939-1951
    Series 62: 1940-1964
    Series 75: 1936-1976
    Seville: { years: 1976-2004, also: [SLS] }
    Sixty Special: { years: 1938-1993, also: [60 Special] }
    SRX: 2004-2016
    STS: 2005-2011
    Vistiq: 2026-
    XLR: 2004-2009
    XT4: 2019-2025
    XT5: 2017-
    XT6: 2020-2025
    XTS: 2013-2019

Chevrolet:
  also: [Chevy, Chev, Chevie, Cheverolet]
  kin: [Geo, GMC]
  includes: [Geo]
  vin: >
    1G1 1GA 1GB 1GC 1GN 1Y1 2C1 2CN 2G1 2G8 2GA 2GB 2GC 2GN 3G1 3GB 3GC 3GM 3GN 3N63 4G1 4G3 4W1
    6G1 6G3 J8Z JG1 KL1 KL7 KL8
  models:
    150: { years: 1953-1957, also: [One-Fifty] }
    210: { years: 1953-1957, also: [Two-Ten] }
    3100: { years: 1947-1959, also: [3600, 3800, Advance Design] }
    Apache: 1958-1961
    Astro: 1985-2005
    Avalanche:
      years: 2002-2013
      variants: { Avalanche 1500: 2002-2013, Avalanche 2500: 2002-2006 }
    Aveo: { years: 2004-2011, also: [Aveo5] }
    Bel Air: 1950-1981
    Beretta: 1987-1996
    Biscayne: 1958-1975
    Blazer:
      years: 1969-2005 2019-
      variants:
        K5 Blazer:
          {
            years: 1969-1994,
            also:
              [
                K5,
                Full Size Blazer,
                K1500 Blazer,
                K10 Blazer,
                C/K 10 Blazer,
                C/K 1500 Blazer,
                V10 Blazer,
                V1500 Blazer,
              ],
          }
        S-10 Blazer:
          years: 1983-2005
          also: [T-10 Blazer, S-15 Blazer, S Blazer, S-10 Utility]
          hides: { S-10: 1GC }
    Blazer EV: 2024-
    Bolt: { years: 2017-, variants: { Bolt EUV: 2022-2023, Bolt EV: 2017-2023 } }
    BrightDrop: 2025-
    Brookwood: 1958-1972
    C/K:
      also: [Pickup, C/K Series, Silverado, GMT-400, R/V, R Conventional, V Conventional]
      editions: [Cheyenne, Scottsdale, Custom Deluxe]
      variants:
        C/K 10: { years: 1960-1987, also: [C10, K10, R10, V10, 10, 1500] }
        C/K 20: { years: 1960-1988, also: [C20, K20, R20, V20, 20, 2500] }
        C/K 30: { years: 1960-1988, also: [C30, K30, R30, V30, 30, 3500] }
        C/K 1500: { years: 1988-1999, also: [C1500, K1500, 1500, Silverado 1500] }
        C/K 2500: { years: 1988-2000, also: [C2500, K2500, R2500, 2500, Silverado 2500] }
        C/K 3500: { years: 1988-2002, also: [C3500, K3500, R3500, V3500, 3500, Silverado 3500] }
    Camaro: { years: 1967-2002 2010-2024, editions: [Z28, IROC-Z, IROC, Berlinetta] }
    Caprice: 1965-1996 2011-2017
    Captiva Sport: { years: 2012-2015, also: [Captiva] }
    Cavalier: { years: 1982-2005, editions: [Z24] }
    Celebrity: 1982-1990
    Chevelle: { years: 1964-1977, also: [Laguna] }
    Chevette: 1976-1987
    Citation: { years: 1980-1985, also: [Citation II] }
    City Express: 2015-2018
    Cobalt: 2005-2010
    Colorado: 2004-
    Corsica: 1987-1996
    Corvair: { years: 1960-1969, also: [Greenbrier] }
    Corvette: { years: 1953-, also: [Vette] }
    Cruze: 2011-2019
    Delray: 1954-1958
    Deluxe: { years: 1941-1952, also: [Styleline, Fleetline] }
    El Camino: 1959-1987
    Epica: 2004-2006
    Equinox: 2005-
    Equinox EV: 2024-
    Express:
      also: [Van, G-Series, Chevy Van]
      variants:
        Express 1500: { years: 1996-2014, also: [G1500, 1500 Van] }
        Express 2500: { years: 1996-, also: [G2500, 2500 Van] }
        Express 3500: { years: 1996-, also: [G3500, 3500 Van] }
        Express 4500: { years: 2009-, also: [G4500, 4500 Van] }
    G-Series Van:
      also: [Van, G-Series, G Van, G Cutaway]
      editions: [Sportvan, Beauville, Hi-Cube]
      variants:
        G10: { years: 1964-1995, also: [10 Van, 1500 Van, G1500] }
        G20: { years: 1967-1995, also: [20 Van, 2500 Van, G2500] }
        G30: { years: 1971-1996, also: [30 Van, 3500 Van, G3500] }
    HHR: 2006-2011
    Impala: 1958-1985 1994-1996 2000-2020
    Kingswood: 1959-1972
    Kodiak: { years: 1981-2009, also: [C4500, C5500, C6500, C7500, C8500, C50, C60, C65, C70] }
    Lumina: 1990-2001
    Lumina APV: { years: 1990-1996, also: [Lumina Van, APV] }
    LUV: 1972-1982
    Malibu:
      years: 1964-1983 1997-2025
      variants:
        Malibu Classic: { years: 1974-1983 2004-2008, also: [Classic] }
        Malibu Maxx: 2004-2007
    Metro: { years: 1998-2001, sameAs: Geo Metro }
    Monte Carlo: 1970-1988 1995-2007
    Monza: 1975-1980
    Nomad: 1955-1972
    Nova: { years: 1962-1979 1985-1988, also: [Chevy II] }
    Optra: 2004-2008
    Orlando: 2012-2014
    P-Series: { years: 1960-1999, also: [P10, P20, P30, Step Van, Forward Control] }
    Prizm: { years: 1998-2002, sameAs: Geo Prizm }
    S-10: { years: 1982-2004, also: [T-10, S-15, S Pickup] }
    Silverado:
      wasTrim: true
      also: [Pickup]
      variants:
        Silverado 1500: { years: 1999-, also: [1500, C1500, K1500] }
        Silverado 2500: { years: 1999-, also: [2500, C2500, K2500] }
        Silverado 3500: { years: 2001-, also: [3500, C3500, K3500] }
        Silverado 4500: 2019-
        Silverado 5500: 2019-
    Silverado EV: 2024-
    Sonic: 2012-2020
    Spark: 2013-2022
    Spectrum: { years: 1985-1988, sameAs: Geo Spectrum }
    Sprint: 1985-1992
    SS: 2014-2017
    SSR: 2003-2006
    Suburban:
      years: 1935-
      also: [Burb]
      variants:
        Suburban 1500: { years: 1960-2020, also: [Suburban 10] }
        Suburban 2500: { years: 1967-2013, also: [Suburban 20] }
    Tahoe: 1995-
    Tracker: { years: 1989-2004, sameAs: Geo Tracker }
    TrailBlazer: { years: 2002-2009 2021-, variants: { TrailBlazer EXT: 2002-2006 } }
    Traverse: 2009-
    Trax: 2013-
    Uplander: 2005-2009
    Vega: 1971-1977
    Venture: 1997-2005
    Volt: 2011-2019
    W-Series: { years: 1984-2010, editions: [W3500, W4500, W5500, W4, Tiltmaster] }

Geo:
  kin: [Chevrolet]
  includes: [Chevrolet Metro, Chevrolet Prizm, Chevrolet Tracker]
  vin: 1Y1 2C1 2CN J81 JG1
  models:
    Metro: 1989-1997
    Prizm: { years: 1989-1997, also: [Prism] }
    Spectrum: 1989
    Storm: 1990-1993
    Tracker: 1989-1997

GMC:
  kin: [Chevrolet, Geo]
  vin: 1G5 1GD 1GJ 1GK 1GT 2C0 2CK 2CT 2GD 2GJ 2GK 2GT 3GD 3GK 3GT 4G5 4GD 5G3 JGT
  models:
    Acadia: 2007-
    Caballero: { years: 1978-1987, editions: [Diablo] }
    Canyon: 2004-
    Envoy:
      years: 1998-2009
      variants: { Envoy XL: 2002-2006, Envoy XUV: 2004-2005 }
    Hummer EV: 2022-
    Jimmy:
      years: 1970-2005
      variants:
        K5 Jimmy: { years: 1970-1991, also: [Full Size Jimmy] }
        S-15 Jimmy:
          years: 1983-2005
          also: [T-15 Jimmy, S-15 Utility, S-10 Jimmy]
          hides: { Sonoma: 1GT }
    P-Series: { years: 1960-1999, also: [P2500, P3500, P30, Value Van, Forward Control] }
    Safari: 1985-2005
    Savana:
      also: [Van, G-Series, Savannah]
      variants:
        Savana 1500: { years: 1996-2014, also: [G1500, 1500 Van] }
        Savana 2500: { years: 1996-, also: [G2500, 2500 Van] }
        Savana 3500: { years: 1996-, also: [G3500, 3500 Van] }
    Sierra:
      years: 1950-
      also: [Pickup, C/K, GMT-400, R/V, R Conventional, V Conventional]
      variants:
        Sierra 1500:
          { years: 1960-, also: [1500, C/K 1500, C1500, K1500, R1500, V1500, C15, K15, 1000] }
        Sierra 2500: { years: 1960-, also: [2500, C2500, K2500, R2500, C25, K25] }
        Sierra 3500: { years: 1960-, also: [3500, C3500, K3500, R3500, V3500, C35, K35] }
    Sierra EV: 2024-
    Sonoma: { years: 1982-2004, also: [S-15, T-15, S-10] }
    Sprint: 1971-1977
    Suburban:
      years: 1937-1999
      variants: { Suburban 1500: 1960-1999, Suburban 2500: 1967-1999 }
    Syclone: 1991
    Terrain: 2010-
    TopKick: { years: 1981-2009, also: [C4500, C5500, C6500, C7500, C8500] }
    Tracker: 1989-1991
    Typhoon: 1992-1993
    Vandura:
      also: [Van, G-Series, Rally, Rally Wagon]
      editions: [Magna Van, Hi-Cube]
      variants:
        Vandura 1500: { years: 1964-1995, also: [G1500, G15, 1500 Van, Rally 1500] }
        Vandura 2500: { years: 1967-1995, also: [G2500, G25, 2500 Van, Rally 2500] }
        Vandura 3500: { years: 1971-1996, also: [G3500, G35, 3500 Van, Rally 3500] }
    W-Series: { years: 1984-2010, editions: [W3500, W4500, W5500, W4, Forward] }
    Yukon: { years: 1992-, editions: [Denali] }
    Yukon XL:
      years: 2000-
      editions: [Denali XL, Yukon Denali XL]
      variants: { Yukon XL 1500: 2000-, Yukon XL 2500: 2000-2013 }

Hummer:
  also: [AM General]
  vin: 137 5GN 5GR 5GT ADM
  models:
    H1: 1992-2006
    H2: 2003-2009
    H3: { years: 2006-2010, variants: { H3T: 2009-2010 } }

Oldsmobile:
  also: [Olds]
  vin: 1G3 1GH 2G3 3G3
  models:
    442: 1964-1991
    Achieva: 1992-1998
    Alero: 1999-2004
    Aurora: 1995-2003
    Bravada: 1991-2004
    Custom Cruiser: 1971-1992
    Cutlass:
      years: 1961-1999
      variants:
        Cutlass Calais: { years: 1978-1991, also: [Calais] }
        Cutlass Ciera: { years: 1982-1996, also: [Ciera, Cutlass Cruiser] }
        Cutlass Supreme: { years: 1966-1997, also: [Supreme] }
    Eighty-Eight:
      years: 1949-1999
      also: [88, Delta 88, Delta]
      editions: [Dynamic 88, Super 88, Delmont 88, Royale, LSS]
    F-85: 1961-1972
    Firenza: 1982-1988
    Intrigue: 1998-2002
    Jetfire: 1962-1963
    Jetstar: 1964-1966
    Ninety-Eight: { years: 1941-1996, also: [98], editions: [Regency] }
    Omega: 1973-1984
    Silhouette: 1990-2004
    Starfire: 1961-1966 1975-1980
    Toronado: { years: 1966-1992, also: [Trofeo] }
    Vista Cruiser: 1964-1977

Pontiac:
  kin: [Asuna]
  vin: 2CK 1G2 1G5 1G7 1GM 2C2 2CG 2G2 2G7 3G2 3G7 4G2 5Y2 6G2 JG2 KL2
  models:
    1000: { years: 1981-1987, also: [T1000] }
    6000: 1982-1991
    Acadian: 1962-1971 1976-1987
    Astre: 1973-1977
    Aztek: { years: 2001-2005, also: [Aztec] }
    Beaumont: 1962-1969
    Bonneville: 1957-2005
    Catalina: 1950-1981
    Chieftain: 1949-1958
    Executive: 1967-1970
    Fiero: 1984-1988
    Firebird: { years: 1967-2002, editions: [Trans Am, Formula] }
    Firefly: 1985-2000
    G3: { years: 2005-2010, also: [Wave] }
    G5: { years: 2005-2010, also: [Pursuit] }
    G6: 2005-2010
    G8: 2008-2009
    Grand Am: 1973-1980 1985-2005
    Grand Prix: 1962-2008
    Grand Safari: 1971-1978
    Grand Ville: 1971-1975
    GTO: 1964-1974 2004-2006
    Laurentian: 1955-1981
    LeMans: { years: 1962-1983 1988-1993, also: [Grand LeMans] }
    Montana: { years: 1997-2009, also: [SV6, Trans Sport Montana] }
    Parisienne: 1958-1986
    Phoenix: 1977-1984
    Safari: 1955-1989
    Solstice: 2006-2010
    Star Chief: 1954-1966
    Streamliner: 1941-1951
    Sunbird: { years: 1976-1994, also: [J2000, 2000] }
    Sunburst: 1985-1989
    Sunfire: 1995-2005
    Sunrunner: 1994-1998
    Tempest: 1961-1970 1987-1991
    Torrent: 2006-2009
    Trans Sport: 1990-1998
    Ventura: 1960-1977
    Vibe: 2003-2010

Saturn:
  vin: 1G8 3GS 4NT 5GZ W08
  models:
    Astra: 2008-2009
    Aura: 2007-2010
    EV1: 1997-1999
    Ion: 2003-2007
    L-Series:
      years: 2000-2005
      editions: [LS, LS1, LS2, LW, LW1, LW2, L100, L200, L300, LW200, LW300]
    Outlook: 2007-2010
    Relay: 2005-2007
    S-Series:
      variants:
        SC: { years: 1991-2002, also: [Coupe, SL Coupe], editions: [SC1, SC2] }
        SL: { years: 1991-2002, also: [Sedan], editions: [SL1, SL2] }
        SW:
          {
            years: 1993-2001,
            also: [Wagon, SL Wagon, SL1 Wagon, SL2 Wagon, SL Station Wagon],
            editions: [SW1, SW2],
          }
    Sky: 2007-2010
    Vue: 2002-2010

Asuna:
  rare: true
  models: { Sunfire: 1993, Sunrunner: 1992-1993 }

Passport:
  rare: true
  models: { Optima: 1988-1991 }
