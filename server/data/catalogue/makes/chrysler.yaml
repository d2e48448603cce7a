Chrysler:
  kin: [Dodge, Plymouth, Jeep, Eagle]
  vin: >
    1A3 1A4 1A7 1A8 1C3 1C4 1C8 2A3 2A4 2A7 2A8 2C3 2C4 2C6 2C8 2CA 3A3 3A4 3A7 3A8 3C3 3C4 3C8
    3CA 4C3 ZC2
  models:
    200: 2011-2017
    300: { years: 1955-1971 1979 2005-2023, editions: [300C, 300S] }
    300M: { years: 1999-2004, also: [300] }
    Aspen: 2007-2009
    Cirrus: 1995-2000
    Concorde: 1993-2004
    Conquest: 1987-1989
    Cordoba: 1975-1983
    Crossfire: 2004-2008
    Daytona: 1984-1993
    Dynasty: { years: 1988-1993, sameAs: Dodge Dynasty }
    E-Class: 1983-1984
    Executive: 1983-1986
    Fifth Avenue: { years: 1979-1993, also: [5th Avenue, 5th Ave] }
    Grand Caravan: { years: 2021-, sameAs: Dodge Grand Caravan }
    Imperial: 1926-1983 1990-1993
    Intrepid: { years: 1993-2004, sameAs: Dodge Intrepid }
    Laser: 1984-1986
    LeBaron: 1977-1995
    LHS: 1994-2001
    Neon: { years: 2000-2002, sameAs: Dodge Neon }
    New Yorker: { years: 1940-1996, also: [NY] }
    Newport: 1961-1981
    Pacifica: 2004-2008 2017-
    Prowler: { years: 2001-2002, sameAs: Plymouth Prowler }
    PT Cruiser: { years: 2001-2010, also: [PT] }
    Royal: 1937-1950
    Salon: 1981-1990
    Saratoga: 1939-1965
    Sebring: 1995-2010
    TC by Maserati: { years: 1989-1991, also: [TC] }
    Town & Country: { years: 1941-2016, also: [Town N Country, TownAndCountry, TC] }
    Voyager: { years: 2000-2003 2020-, also: [Grand Voyager], sameAs: Plymouth Voyager }
    Windsor: 1939-1966

Dodge:
  kin: [Ram, Plymouth, Chrysler]
  includes: [Ram]
  vin: >
    1B3 1B4 1B6 1B7 1B8 1C3 1C4 1C6 1D3 1D4 1D7 1D8 2B3 2B4 2B5 2B6 2B7 2B8 2C3 2C4 2C6 2D3 2D4
    2D7 2D8 3B3 3B4 3B6 3B7 3B8 3C4 3C6 3D3 3D4 3D6 3D7 3D8 4B3 JB3 JB4 JB7 WD0 WD8 ZAC
  models:
    2000 GTX: 1989-1991
    400: 1982-1983
    600: 1983-1988
    A100: 1964-1970
    Aries: 1981-1989
    Aspen: 1976-1980
    Avenger: 1995-2000 2008-2014
    Caliber: 2007-2012
    Caravan:
      {
        years: 1984-2007,
        also: [Mini Ram, Royal Mini Ram, Mini Van],
        variants: { Grand Caravan: 1987-2020 },
      }
    Challenger: 1970-1983 2008-2023
    Charger: { years: 1966-1987 2006-, editions: [Shelby Charger] }
    Colt: { years: 1971-1994, editions: [Colt Vista, Vista] }
    Conquest: 1984-1986
    Coronet: { years: 1949-1976, also: [Super Bee] }
    D-Series:
      also: [Pickup, W-Series]
      editions: [Power Wagon]
      years: 1946-1989
      variants:
        D/W 100: { years: 1957-1989, also: [D100, W100, 100, Ram 100] }
        D/W 200: { years: 1957-1980, also: [D200, W200, 200] }
        D/W 300: { years: 1957-1980, also: [D300, W300, 300] }
    Dakota: { years: 1987-2011, also: [Ram Dakota] }
    Dart: { years: 1960-1976 2013-2016, also: [Demon, Swinger] }
    Daytona: 1984-1993
    Diplomat: 1977-1989
    Durango: 1998-
    Dynasty: 1988-1993
    Hornet: 2023-2025
    Intrepid: 1993-2004
    Journey: 2009-2020
    Lancer: 1961-1962 1985-1989
    Magnum: 1978-1979 2005-2008
    Meadowbrook: 1949-1954
    Matador: 1960
    Mirada: 1980-1983
    Monaco: { years: 1965-1978 1990-1992, also: [Royal Monaco] }
    Neon: { years: 1995-2005, also: [SX 2.0], editions: [SRT-4] }
    Nitro: 2007-2011
    Omni: { years: 1978-1990, editions: [024, GLH] }
    Polara: 1960-1973
    Raider: { years: 1987-1989, also: [Ram Raider] }
    Ram:
      years: 1981-2010
      also: [Pickup, Ram Pickup]
      sameAs: Ram Pickup
      variants:
        D/W 150: { years: 1977-1993, also: [D150, W150, 150, Ram 150, 1500] }
        D/W 250: { years: 1981-1993, also: [D250, W250, 250, Ram 250, 2500] }
        D/W 350: { years: 1981-1993, also: [D350, W350, 350, Ram 350, 3500] }
        Ram 1500:
          { years: 1994-2010, also: [1500, D1500, R1500], editions: [SRT-10], sameAs: Ram 1500 }
        Ram 2500: { years: 1994-2010, also: [2500, D2500, R2500], sameAs: Ram 2500 }
        Ram 3500: { years: 1994-2010, also: [3500, D3500, R3500], sameAs: Ram 3500 }
        Ram 4500: { years: 2008-2010, also: [4500], sameAs: Ram 4500 }
        Ram 5500: { years: 2008-2010, also: [5500], sameAs: Ram 5500 }
    Ram 50: { years: 1979-1993, also: [D50, Ram D50, Power Ram 50] }
    Ram Van:
      also: [Van, Ram Wagon, B-Series, B Van, Sportsman, Tradesman]
      variants:
        Ram Van 1500:
          years: 1971-2003
          also: [B1500, B150, B100, 1500 Van, 150 Van, 100 Van, Ram Van 150, Ram Wagon 1500]
        Ram Van 2500:
          years: 1971-2003
          also: [B2500, B250, B200, 2500 Van, 250 Van, 200 Van, Ram Van 250, Ram Wagon 2500]
        Ram Van 3500:
          years: 1971-2003
          also: [B3500, B350, B300, 3500 Van, 350 Van, 300 Van, Ram Van 350, Ram Wagon 3500]
    Ramcharger: 1974-1993
    Rampage: 1982-1984
    Royal: { years: 1954-1959, also: [Custom Royal] }
    Shadow: 1987-1994
    Spirit: 1989-1995
    Sprinter: { years: 2003-2009, sameAs: Mercedes-Benz Sprinter }
    St. Regis: 1979-1981
    Stealth: 1991-1996
    Stratus: 1995-2006
    Viper: 1992-2017
    Wayfarer: 1949-1952

Ram:
  kin: [Dodge]
  includes: [Dodge Ram]
  vin: 1C6 1D7 2C4 2C6 3C6 3C7 3D7 ZFB
  models:
    Dakota: { years: 2011, sameAs: Dodge Dakota }
    C/V: { years: 2012-2015, also: [Cargo Van, C/V Tradesman] }
    Pickup:
      variants: { 1500: 2011-, 2500: 2011-, 3500: 2011-, 4500: 2011-, 5500: 2011- }
    ProMaster:
      years: 2014-
      variants: { ProMaster 1500: 2014-, ProMaster 2500: 2014-, ProMaster 3500: 2014- }
    ProMaster City: 2015-2022

Jeep:
  kin: [AMC, Willys]
  vin: 1C4 1C6 1J3 1J4 1J7 1J8 1JC 1JT 2BC 2C6 2J4 3C4 3J4 ZAC
  models:
    Cherokee: 1974-2001 2014-
    CJ:
      variants:
        CJ-3: 1949-1968
        CJ-5: 1955-1983
        CJ-6: 1956-1975
        CJ-7: 1976-1986
        CJ-8: { years: 1981-1986, also: [Scrambler] }
    Comanche: 1986-1992
    Commander: 2006-2010
    Compass: 2007-
    DJ: { years: 1955-1984, also: [Dispatcher, Postal] }
    Gladiator: 1963-1971 2020-
    Grand Cherokee: 1993-
    Grand Wagoneer: 1984-1993 2022-
    J-Series: { years: 1971-1988, also: [J10, J20, Pickup, J Truck] }
    Jeepster: { years: 1948-1950 1967-1973, also: [Commando] }
    Liberty: 2002-2012
    Patriot: 2007-2017
    Recon: 2026-
    Renegade: 2015-2023
    Wagoneer: 1963-1990 2022-
    Wagoneer S: 2024-
    Wrangler: { years: 1987-, also: [YJ, TJ, JK], editions: [Rubicon] }

Plymouth:
  kin: [Chrysler, Dodge, Eagle]
  vin: 1P3 1P4 1P7 2P3 2P4 2P7 3P3 3P4 3P7 4P3 JP3 JP4 JP7 MP3
  models:
    Acclaim: 1989-1995
    Arrow: 1976-1982
    Barracuda: { years: 1964-1974, also: [Cuda] }
    Belvedere: 1951-1970
    Breeze: 1996-2000
    Cambridge: 1951-1953
    Caravelle: 1978-1989
    Champ: 1979-1982
    Colt: { years: 1979-1994, editions: [Colt Vista, Vista] }
    Conquest: 1984-1986
    Concord: 1951-1952
    Cranbrook: 1951-1953
    Cricket: 1971-1975
    Deluxe: { years: 1933-1950, also: [Special Deluxe] }
    Duster: 1970-1976 1979-1987
    Fury: 1956-1978
    Gran Fury: { years: 1972-1989, also: [Grand Fury] }
    GTX: 1967-1971
    Horizon: { years: 1978-1990, also: [TC3] }
    Laser: 1990-1994
    Neon: 1995-2001
    Plaza: 1954-1958
    Prowler: 1997-2001
    Reliant: 1981-1989
    Road Runner: { years: 1968-1980, also: [Superbird] }
    Sapporo: 1978-1983
    Satellite: 1965-1974
    Savoy: 1951-1964
    Scamp: 1971-1976 1983
    Suburban: { years: 1949-1961, also: [Station Wagon] }
    Sundance: 1987-1994
    Trail Duster: 1974-1981
    Turismo: 1983-1987
    Valiant: 1960-1976
    Volare: 1976-1980
    Voyager: { years: 1974-2000, also: [Mini Van], variants: { Grand Voyager: 1987-2000 } }

Eagle:
  kin: [AMC]
  vin: 1E3 2E3 2XM 3E3 4E3 JE3 JE4 MN3
  models:
    2000 GTX: 1991-1992
    Medallion: 1988-1989
    Premier: 1988-1992
    Summit: 1989-1996
    Talon: 1990-1998
    Vision: 1993-1997
    Vista: 1989-1992

AMC:
  also: [American Motors, Rambler]
  kin: [Jeep, Renault, Eagle]
  vin: 1AM 2CC
  models:
    Ambassador: 1958-1974
    American: 1958-1969
    AMX: 1968-1980
    Classic: 1961-1966
    Concord: 1978-1983
    Eagle: 1980-1988
    Gremlin: 1970-1978
    Hornet: 1970-1977
    Javelin: 1968-1974
    Marlin: 1965-1967
    Matador: 1971-1978
    Pacer: 1975-1980
    Rambler: 1958-1969
    Rebel: 1957-1970
    Spirit: 1979-1983

DeSoto:
  rare: true
  models:
    Adventurer: 1956-1960
    Custom: 1939-1952
    Deluxe: 1939-1952
    Firedome: 1952-1959
    Fireflite: 1955-1960
    Firesweep: 1957-1959
    Powermaster: 1953-1954
