Bricklin:
  rare: true
  models: { SV-1: 1974-1976 }

Checker:
  rare: true
  vin: 1CM
  models: { Marathon: 1961-1982, Superba: 1960-1963 }

DeLorean:
  rare: true
  vin: SCE
  models: { DMC-12: 1981-1983 }

Fisker:
  rare: true
  vin: 514 VCF YH4
  models: { Karma: 2012, Ocean: 2023-2024 }

Freightliner:
  rare: true
  vin: 1FU 2FU 3AK AFV KFB RSB W1H W2W W2Y WD2 WD6 WDR WDY WYB
  models:
    Cascadia: 2008-
    Columbia: 2000-2020
    M2: 2003-
    Sprinter: { years: 2002-2021, sameAs: Mercedes-Benz Sprinter }

Hudson:
  rare: true
  models:
    Commodore: 1941-1952
    Hornet: 1951-1957
    Jet: 1953-1954
    Pacemaker: 1950-1952
    Wasp: 1952-1956

International:
  also: [International Harvester, IHC, IH, Intl]
  rare: true
  vin: 1HP 1HS 2HP 2HS 3HC 3HR 3HS 4KA 5RJ 5T4 7NA 93M 93S JPB JPE
  models:
    4300: 2002-2018
    4400: 2002-2018
    4700: 1989-2002
    4900: 1989-2002
    Pickup: 1940-1975
    Scout: 1961-1980
    Travelall: 1953-1975

Kaiser:
  rare: true
  models: { Deluxe: 1949-1953, Henry J: 1951-1954, Manhattan: 1952-1955, Special: 1947-1955 }

Lucid:
  rare: true
  vin: 50E 7UU
  models: { Air: 2022-, Gravity: 2026- }

Nash:
  rare: true
  models:
    { Ambassador: 1932-1957, Metropolitan: 1954-1962, Rambler: 1950-1957, Statesman: 1950-1956 }

Packard:
  rare: true
  models: { Caribbean: 1953-1956, Clipper: 1941-1957, Eight: 1933-1950, Patrician: 1951-1956 }

Rivian:
  vin: 7FC 7PD
  models: { EDV: 2022-, R1S: 2022-, R1T: 2022- }

Studebaker:
  rare: true
  models:
    Avanti: 1963-1964
    Champion: 1939-1958
    Commander: 1937-1966
    Hawk: { years: 1956-1964, also: [Golden Hawk, Silver Hawk] }
    Lark: 1959-1966
    Pickup: { years: 1941-1964, also: [Champ, Transtar] }
    President: 1955-1958

Tesla:
  vin: 5YJ 7G2 7SA LRW SFZ XP7
  models:
    Cybertruck: 2024-
    Model 3: { years: 2017-, also: [3] }
    Model S: { years: 2012-, also: [S] }
    Model X: { years: 2016-, also: [X] }
    Model Y: { years: 2020-, also: [Y] }
    Roadster: 2008-2011

VinFast:
  rare: true
  vin: RLL
  models: { VF 6: 2025-, VF 7: 2025-, VF 8: 2023-, VF 9: 2024- }

Willys:
  rare: true
  kin: [Jeep]
  models: { Aero: 1952-1955, Pickup: 1947-1965, Station Wagon: 1946-1965 }
