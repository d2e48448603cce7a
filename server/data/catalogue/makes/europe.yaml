Alfa Romeo:
  also: [Alfa]
  vin: ZAR ZAS
  models:
    164: 1991-1995
    4C: 2015-2020
    Alfetta: 1975-1979
    Giulia: 1962-1974 2017-
    Giulietta: 1955-1965
    GTV: 1965-1986
    Milano: 1987-1989
    Spider: { years: 1966-1994, editions: [Graduate, Quadrifoglio] }
    Stelvio: 2018-
    Tonale: 2024-

Aston Martin:
  rare: true
  vin: SCF SD7
  models:
    DB7: 1997-2004
    DB9: 2005-2016
    DB11: 2017-2023
    DB12: 2024-
    Lagonda: 1982-1990
    Virage: 1990-2012
    DBS: 1967-1972 2008-2023
    DBX: 2021-
    Rapide: 2010-2019
    Vanquish: 2002-
    Vantage: { years: 1977-, also: [V8 Vantage, V12 Vantage] }

Austin:
  rare: true
  models: { America: 1968-1971, Marina: 1973-1975, Mini: 1960-1980 }

Austin-Healey:
  rare: true
  models: { 100: 1953-1959, 3000: 1959-1967, Sprite: 1958-1969 }

Bentley:
  rare: true
  vin: SCB SJA
  models:
    Arnage: 1999-2009
    Azure: 1996-2010
    Bentayga: 2017-
    Brooklands: 1993-2010
    Continental: 1952-
    Eight: 1987-1992
    Flying Spur: { years: 2006-, also: [Continental Flying Spur] }
    Mulsanne: 1981-1992 2011-2020
    Turbo R: 1989-1997

Citroen:
  rare: true
  models: { 2CV: 1955-1970, DS: 1956-1972, SM: 1971-1973 }

Ferrari:
  rare: true
  vin: ZFD ZFF ZSG
  models:
    308: 1975-1985
    328: 1986-1989
    348: 1989-1995
    360: 1999-2005
    458: 2010-2015
    488: 2016-2020
    296: 2022-
    456: 1995-2003
    550: 1997-2001
    575M: 2002-2006
    599: 2007-2012
    612: 2005-2011
    812: 2018-2024
    California: 2009-2018
    F8: 2020-2023
    F12: 2013-2017
    F355: { years: 1995-1999, also: [355] }
    F430: { years: 2005-2009, also: [430] }
    FF: 2012-2016
    Portofino: 2019-2023
    Roma: 2021-
    Mondial: 1981-1993
    Testarossa: 1985-1991

Fiat:
  kin: [Lancia]
  vin: 2C6 3C3 3E4 JC1 ZFA ZFB
  models:
    124: { years: 1967-1985 2017-2020, also: [Spider, 124 Spider, 2000] }
    128: 1971-1979
    131: { years: 1975-1981, also: [Brava] }
    500: { years: 1957-1961 2012-, also: [Abarth] }
    500L: 2014-2020
    500X: 2016-2023
    600: 1957-1967
    850: 1967-1973
    Strada: 1979-1982
    X1/9: 1974-1989

Jaguar:
  also: [Jag]
  vin: SAD SAJ
  models:
    E-Pace: 2018-2024
    E-Type: { years: 1961-1974, also: [XKE] }
    F-Pace: 2017-
    F-Type: 2014-2024
    I-Pace: 2019-2024
    Mark 2: { years: 1959-1967, also: [Mark II] }
    S-Type: 1964-1968 2000-2008
    X-Type: 2002-2008
    XE: 2017-2020
    XF: { years: 2009-2024, also: [XFR] }
    XJ:
      years: 1969-2019
      also: [Vanden Plas, XJL, Sovereign, Super V8]
      variants: { XJ6: 1969-1997, XJ8: 1998-2009, XJ12: 1973-1996, XJR: 1995-2019 }
    XJS: 1976-1996
    XK: { years: 1949-1961 1997-2015, variants: { XK8: 1997-2006, XKR: 2000-2015 } }

Lada:
  rare: true
  models: { Niva: 1979-1998, Samara: 1987-1998, Signet: 1979-1997 }

Lamborghini:
  rare: true
  vin: ZHW ZPB
  models:
    Aventador: 2012-2022
    Countach: 1974-1990
    Diablo: 1991-2001
    Gallardo: 2004-2014
    Huracan: 2015-2024
    Murcielago: 2002-2010
    Urus: 2019-

Lancia:
  rare: true
  models: { Beta: 1975-1982, Scorpion: 1976-1977, Zagato: 1979-1982 }

Land Rover:
  also: [Rover]
  kin: [Sterling]
  vin: SAL
  models:
    Defender: 1993-1997 2020-
    Discovery: { years: 1994-2004 2017-, also: [Disco] }
    Discovery Sport: 2015-
    Freelander: 2002-2005
    LR2: 2008-2015
    LR3: 2005-2009
    LR4: 2010-2016
    Range Rover: { years: 1987-, also: [Range] }
    Range Rover Evoque: { years: 2012-, also: [Evoque] }
    Range Rover Sport: { years: 2006-, also: [Rover Sport] }
    Range Rover Velar: { years: 2018-, also: [Velar] }

Lotus:
  rare: true
  vin: LJU SCC
  models:
    Elan: 1963-1974 1991
    Elise: 2005-2011
    Emira: 2024-
    Esprit: 1977-2004
    Europa: 1967-1975
    Evora: 2010-2021
    Exige: 2006-2011

Maserati:
  rare: true
  vin: ZAM ZN6
  models:
    Biturbo: 1984-1990
    Coupe: 2002-2007
    Ghibli: 1967-1973 2014-2024
    GranTurismo: 2008-
    Grecale: 2023-
    MC20: 2022-
    Levante: 2017-2024
    Quattroporte: 1980-1986 2005-2024
    Spyder: 1986-2006
    TC: { years: 1989-1991, sameAs: Chrysler TC by Maserati }

Maybach:
  rare: true
  models: { 57: 2003-2012, 62: 2003-2012 }

McLaren:
  rare: true
  vin: SBM
  models: { 570S: 2016-2021, 650S: 2015-2016, 720S: 2018-2023, Artura: 2023-, MP4-12C: 2012-2014 }

MG:
  models:
    MGA: { years: 1956-1962, also: [A] }
    MGB: { years: 1963-1980, also: [B] }
    Midget: 1961-1979
    TD: 1950-1953

Morris:
  rare: true
  models: { Minor: 1949-1967 }

Peugeot:
  vin: VF3
  models:
    {
      403: 1958-1966,
      404: 1961-1970,
      405: 1989-1991,
      504: 1969-1983,
      505: 1980-1991,
      604: 1977-1984,
    }

Polestar:
  rare: true
  vin: 7SY LPS YSM YSR
  models: { Polestar 1: 2020-2021, Polestar 2: 2021-, Polestar 3: 2025-, Polestar 4: 2025- }

Renault:
  kin: [AMC]
  vin: 1XM VF1
  models:
    18i: { years: 1981-1986, also: [18, R18] }
    Alliance: 1983-1987
    Dauphine: 1957-1967
    Encore: 1984-1986
    Fuego: 1982-1985
    Medallion: { years: 1988, sameAs: Eagle Medallion }
    Le Car: { years: 1976-1986, also: [R5] }

Rolls-Royce:
  also: [Rolls]
  rare: true
  vin: SCA SLA
  models:
    Corniche: 1971-2002
    Cullinan: 2019-
    Dawn: 2016-2021
    Ghost: 2010-
    Phantom: 1950-
    Silver Cloud: 1955-1966
    Silver Seraph: 1999-2002
    Silver Shadow: 1966-1980
    Silver Spirit: 1981-1998
    Silver Spur: 1981-1999
    Wraith: 2014-2021

Saab:
  vin: 3G0 5S3 JF4 YK1 YS3
  models:
    9-2X: { years: 2005-2006, also: [9-2] }
    9-3: 1999-2011
    9-4X: 2011
    9-5: 1999-2011
    9-7X: { years: 2005-2009, also: [9-7] }
    96: 1960-1973
    99: 1969-1980
    900: 1979-1998
    9000: 1986-1998
    Sonett: 1967-1974

Sterling:
  rare: true
  vin: SAX
  models: { 825: 1987-1988, 827: 1989-1991 }

Sunbeam:
  rare: true
  models: { Alpine: 1953-1970, Tiger: 1964-1967 }

Triumph:
  models:
    GT6: 1967-1973
    Herald: 1960-1970
    Spitfire: 1963-1980
    Stag: 1971-1973
    TR3: 1955-1962
    TR4: 1961-1967
    TR6: 1969-1976
    TR7: 1975-1981
    TR8: 1980-1982

Volvo:
  vin: 4VJ 7JD 7JR 9BV LVY LYV YV1 YV4
  models:
    30 Series: { variants: { C30: 2008-2013 } }
    40 Series: { variants: { C40: 2022-2024, S40: 2000-2011, V40: 2000-2004, XC40: 2019- } }
    50 Series: { variants: { V50: 2005-2011 } }
    60 Series:
      {
        variants:
          {
            S60: { years: 2001-2025, editions: [S60 Cross Country] },
            V60: { years: 2015-, editions: [V60 Cross Country] },
            XC60: 2010-,
          },
      }
    70 Series:
      variants:
        C70: 1998-2013
        S70: 1998-2000
        V70: 1998-2010
        XC70: { years: 1998-2016, also: [V70 XC, V70 Cross Country, Cross Country] }
    80 Series: { variants: { S80: 1999-2016 } }
    90 Series:
      {
        variants:
          {
            S90: 1997-1998 2017-,
            V90: { years: 1997-1998 2017-, editions: [V90 Cross Country] },
            XC90: 2003-,
          },
      }
    122: { years: 1959-1970, also: [Amazon, 120] }
    140: { years: 1967-1974, also: [142, 144, 145] }
    164: 1969-1975
    240: { years: 1975-1993, also: [242, 244, 245], editions: [DL, GL, GLT] }
    260: { years: 1976-1982, also: [262, 264, 265] }
    544: { years: 1958-1965, also: [PV544] }
    740: { years: 1985-1992, also: [745] }
    760: 1983-1990
    780: 1987-1991
    850: 1993-1997
    940: 1991-1995
    960: 1992-1997
    1800: { years: 1961-1973, also: [P1800] }
    EC40: 2025-
    EX30: 2025-
    EX40: 2025-
    EX90: 2025-

Yugo:
  vin: VX1
  models: { GV: { years: 1986-1992, editions: [GVX, GVL, GVC] } }
