Audi:
  vin: TRU WA1 WAU WU1 WUA
  models:
    80: 1988-1992
    90: 1988-1995
    100: 1970-1977 1989-1994
    200: 1989-1991
    4000: 1980-1987
    5000: 1978-1988
    A3: 2006-
    A4: 1996-2025
    A5: 2008-
    A6: 1995-
    A7: 2012-
    A8: 1997-
    allroad: { years: 2001-2005 2013-, also: [A4 allroad, A6 allroad] }
    Cabriolet: 1994-1998
    Coupe: 1981-1991
    e-tron: 2019-
    e-tron GT: { years: 2022-, editions: [RS e-tron GT, S e-tron GT] }
    Fox: 1973-1979
    Q3: 2015-
    Q4: 2022-
    Q5: 2009-
    Q6: 2025-
    Q7: 2007-
    Q8: 2019-
    Quattro: 1982-1985
    R8: 2008-2023
    RS 3: 2017-
    RS 4: 2007-2008
    RS 5: 2013-
    RS 6: 2003-2004 2021-
    RS 7: 2014-
    RS Q8: 2020-
    S3: 2015-
    S4: 1992-2025
    S5: 2008-
    S6: 1995-
    S7: 2013-
    S8: 2001-
    SQ5: 2014-
    SQ6: 2025-
    SQ7: 2020-
    SQ8: 2020-
    TT: { years: 2000-2023, also: [TTS] }
    V8: 1990-1994

BMW:
  kin: [Mini]
  vin: 3MF 3MW 4US 5UM 5UX 5YM WAP WB5 WBA WBS WBX WBY
  models:
    1 Series:
      variants:
        128i: { years: 2008-2013, also: [128] }
        135i: { years: 2008-2013, also: [135] }
        1M: 2011
    2 Series:
      variants:
        228i: { years: 2014-, also: [228] }
        230i: { years: 2017-, also: [230] }
        M2: 2016-
        M235i: { years: 2014-, also: [M235, 235] }
        M240i: { years: 2017-, also: [M240] }
    3 Series:
      variants:
        318i: { years: 1984-1999, also: [318] }
        320i: { years: 1977-1983 1992-2005 2012-2018, also: [320] }
        323i: { years: 1998-2000 2006-2011, also: [323] }
        325i: { years: 1984-1995 2001-2006, also: [325] }
        328i: { years: 1996-2000 2007-2018, also: [328] }
        330i: { years: 2001-2006 2016-, also: [330] }
        335i: { years: 2007-2015, also: [335, ActiveHybrid 3] }
        340i: { years: 2016-, also: [340, M340] }
        M3: 1988-
    4 Series:
      variants:
        428i: { years: 2014-2016, also: [428] }
        430i: { years: 2017-, also: [430] }
        435i: { years: 2014-2016, also: [435] }
        440i: { years: 2017-, also: [440, M440] }
        M4: 2015-
    5 Series:
      variants:
        524td: { years: 1985-1986, also: [524] }
        525i: { years: 1989-1995 2001-2007, also: [525] }
        528i: { years: 1979-1988 1997-2000 2008-2016, also: [528] }
        530i: { years: 1975-1978 1994-1995 2001-2007 2017-, also: [530] }
        533i: { years: 1983-1984, also: [533] }
        535i: { years: 1985-1993 2008-2017, also: [535, ActiveHybrid 5] }
        540i: { years: 1994-2003 2017-, also: [540] }
        545i: { years: 2004-2005, also: [545] }
        550i: { years: 2006-2023, also: [550, M550] }
        M5: 1988-
    6 Series:
      variants:
        630CSi: { years: 1977, also: [630] }
        633CSi: { years: 1978-1984, also: [633] }
        635CSi: { years: 1985-1989, also: [635, L6] }
        640i: { years: 2012-2019, also: [640] }
        645Ci: { years: 2004-2005, also: [645] }
        650i: { years: 2006-2019, also: [650] }
        M6: 1987-2019
    7 Series:
      variants:
        730i: { years: 1988-1994, also: [730] }
        733i: { years: 1978-1984, also: [733] }
        735i: { years: 1985-1992, also: [735, L7] }
        740i: { years: 1993-2001 2011-, also: [740] }
        745i: { years: 2002-2005 2020-2022, also: [745] }
        750i: { years: 1988-2001 2006-, also: [750, ActiveHybrid 7], editions: [Alpina B7] }
        760i: { years: 2003-, also: [760, M760] }
    8 Series:
      variants:
        840i: { years: 1994-1997 2020-, also: [840] }
        850i: { years: 1991-1997 2019-, also: [850, M850] }
        M8: 2020-
    1600: { years: 1966-1971, also: [1602] }
    2002: 1968-1976
    Bavaria: { years: 1969-1976, also: [2500, 2800] }
    i3: 2014-2021
    i4: 2022-
    i5: 2024-
    i7: 2023-
    i8: 2014-2020
    Isetta: 1955-1962
    iX: 2022-
    X1: 2012-
    X2: 2018-
    X3: 2004-
    X4: 2015-
    X5: 2000-
    X6: 2008-
    X7: 2019-
    XM: 2023-
    Z3: { years: 1996-2002, editions: [M Roadster, M Coupe] }
    Z4: 2003-
    Z8: 2000-2003

Mercedes-Benz:
  also: [Mercedes, Benz, MB, M-Benz, Mercedez, Merc Benz, MBZ, Merz]
  kin: [Smart, Freightliner]
  vin: 1MB 4JG 55S 8BT 8BU 9DB W1K W1N W1V W1W W1Y W1Z WD3 WD4 WDB WDC WDD WDZ
  models:
    190: { years: 1955-1965 1984-1993, variants: { 190D: 1958-1989, 190E: 1984-1993 } }
    200: 1966-1968
    220: 1951-1973
    230: 1963-1978
    240: { years: 1974-1983, editions: [240D] }
    250: 1966-1972
    260: { years: 1987-1989, editions: [260E] }
    280: 1968-1981
    300:
      years: 1951-1993
      variants:
        300D: { years: 1975-1993, editions: [300CD, 300TD] }
        300E: { years: 1986-1993, editions: [300CE, 300TE] }
        300SD: { years: 1978-1993, editions: [300SDL] }
        300SE: { years: 1961-1993, editions: [300SEL] }
        300SL: 1954-1963 1990-1993
    350: 1971-1972 1990-1991
    380: 1981-1985
    400: 1992-1993
    420: 1986-1991
    450: 1973-1980
    500: 1984-1993
    560: 1986-1991
    600: 1964-1981 1990-1993
    A-Class: { years: 2019-2022, also: [A220, A250, A35] }
    AMG GT: 2016-
    B-Class: { years: 2006-2019, also: [B200, B250] }
    C-Class:
      years: 1994-
      variants:
        C220: 1994-1996
        C230: 1997-2009
        C240: 2001-2005
        C250: 2010-2015
        C280: 1994-2000 2006-2007
        C300: 2008-
        C320: 2001-2005
        C350: 2006-2018
        C400: 2015
        C32 AMG: { years: 2002-2004, also: [C32] }
        C36 AMG: { years: 1995-1997, also: [C36] }
        C43 AMG: { years: 1998-2000 2017-, also: [C43] }
        C55 AMG: { years: 2005-2006, also: [C55] }
        C63 AMG: { years: 2008-, also: [C63] }
    CL-Class: { years: 1998-2014, editions: [CL500, CL550, CL600, CL55 AMG, CL63 AMG, CL65 AMG] }
    CLA-Class: 2014-
    CLE-Class: 2024-
    CLK-Class:
      years: 1998-2009
      variants:
        CLK320: 1998-2005
        CLK350: 2006-2009
        CLK430: 1999-2003
        CLK500: 2003-2006
        CLK550: 2007-2009
        CLK55 AMG: { years: 2001-2006, also: [CLK55] }
        CLK63 AMG: { years: 2007-2009, also: [CLK63] }
    CLS-Class: 2006-2023
    E-Class:
      years: 1994-
      variants:
        E300: 1995-1999 2017-2019
        E320: 1994-2009
        E350: 2006-
        E400: 2013-2018
        E420: 1994-1997
        E430: 1998-2002
        E450: 2019-
        E500: 1994-2006
        E550: 2007-2017
        E250: 2014-2016
        E280: 2007
        E55 AMG: { years: 1999-2006, also: [E55] }
        E63 AMG: { years: 2007-, also: [E63] }
    EQB: 2022-
    EQE: 2023-
    EQS: 2022-
    G-Class: { years: 2002-, also: [G, G Wagon] }
    GL-Class: 2007-2016
    GLA-Class: 2015-
    GLB-Class: 2020-
    GLC-Class: 2016-
    GLE-Class: 2016-
    GLK-Class: 2010-2015
    GLS-Class: 2017-
    M-Class:
      years: 1998-2015
      also: [ML, ML-Class]
      variants:
        ML320: 1998-2009
        ML350: 2003-2015
        ML430: 1999-2001
        ML500: 2002-2007
        ML550: 2008-2014
        ML250: 2015
        ML400: 2015
        ML450: 2010-2011
        ML55 AMG: { years: 2000-2003, also: [ML55] }
        ML63 AMG: { years: 2007-2015, also: [ML63] }
    Metris: 2016-2023
    R-Class: 2006-2013
    S-Class:
      years: 1973-
      variants:
        S320: 1994-1999
        S350: 1994-1995 2006 2012-2013
        S420: 1994-1999
        S430: 2000-2006
        S500: 1994-2006 2021-
        S550: 2007-2017
        S560: 2018-2021
        S600: 1994-2017
        S400: 2010-2013
        S450: 2008-2011 2018-2020
        S580: 2021-
        S55 AMG: { years: 2001-2006, also: [S55] }
        S63 AMG: { years: 2008-, also: [S63] }
        S65 AMG: { years: 2006-2020, also: [S65] }
    SL-Class:
      {
        years: 1954-,
        editions: [190SL, 230SL, 250SL, 280SL, 350SL, 380SL, 450SL, 500SL, 560SL, 600SL],
      }
    SLC-Class: 2017-2020
    SLK-Class: { years: 1998-2016, editions: [SLK230, SLK320] }
    SLR McLaren: { years: 2005-2009, also: [SLR] }
    SLS AMG: { years: 2011-2015, also: [SLS] }
    Sprinter: { years: 2010-, editions: [eSprinter] }

Mini:
  vin: WMW WMZ
  models:
    Clubman: { years: 2008-2024, also: [Cooper Clubman] }
    Cooper: { years: 1961-1971 2002-, also: [Hardtop, Convertible] }
    Countryman: { years: 2011-, also: [Cooper Countryman] }
    Paceman: { years: 2013-2016, also: [Cooper Paceman] }

Opel:
  rare: true
  models: { 1900: 1971-1975, GT: 1969-1973, Kadett: 1964-1972, Manta: 1971-1975 }

Porsche:
  vin: WP0 WP1
  models:
    356: 1950-1965
    911: { years: 1965-, also: [Carrera, 930, 964, 993, 996, 997] }
    912: 1965-1976
    914: 1970-1976
    924: 1977-1988
    918: 2015
    928: 1978-1995
    944: 1983-1991
    968: 1992-1995
    Boxster: { years: 1997-, also: [718 Boxster, 718 Spyder] }
    Cayenne: 2003-
    Cayman: { years: 2006-, also: [718 Cayman] }
    Macan: 2015-
    Panamera: 2010-
    Taycan: 2020-

Smart:
  vin: WME
  models:
    Fortwo: { years: 2005-2019, also: [EQ Fortwo, Car, For 2, Coupe, Convertible] }

Volkswagen:
  also: [VW, Volks, Volkswagon]
  vin: 1V1 1V2 1VW 2C4 2C6 2V4 2V8 3VV 3VW 9BW WV1 WV2 WVG WVW
  models:
    412: { years: 1971-1974, also: [411, Type 4] }
    Arteon: 2019-2023
    Atlas: { years: 2018-, variants: { Atlas Cross Sport: 2020- } }
    Beetle:
      years: 1949-1979 1998-2019
      also: [Bug, Type 1]
      variants: { New Beetle: 1998-2010, Super Beetle: 1971-1979 }
    Bus: { years: 1950-1979, also: [Type 2, Transporter, Microbus, Van, Kombi, Campmobile] }
    Cabrio: { years: 1980-2002, also: [Cabriolet] }
    CC: { years: 2009-2017, also: [Passat CC] }
    Corrado: 1990-1995
    Dasher: 1974-1981
    Eos: 2007-2016
    EuroVan: { years: 1992-2003, also: [Van, Transporter] }
    Fox: 1987-1993
    Golf:
      years: 1985-
      editions: [City Golf]
      variants:
        e-Golf: 2015-2020
        Golf R: { years: 2004-, editions: [R32] }
        GTI: { years: 1983-, also: [Rabbit GTI] }
    ID.4: 2021-
    ID. Buzz: 2025-
    Jetta: { years: 1980-, editions: [GLI, City Jetta] }
    Karmann Ghia: { years: 1956-1974, also: [Ghia] }
    Passat: 1990-2022
    Phaeton: 2004-2006
    Quantum: 1982-1988
    Rabbit: 1975-1984 2006-2009
    Rabbit Pickup: { years: 1980-1984, also: [Pickup, Caddy] }
    Routan: 2009-2014
    Scirocco: 1975-1989
    Taos: 2022-
    Thing: 1973-1974
    Tiguan: 2009-
    Touareg: 2004-2017
    Type 3: { years: 1962-1973, also: [Squareback, Fastback] }
    Vanagon: { years: 1980-1991, also: [Van, Transporter] }
