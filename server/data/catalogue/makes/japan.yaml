Acura:
  kin: [Honda]
  vin: 19U 19V 2HH 2HN 2HU 3HD 4W5 5FR 5FS 5J8 5KC JAE JH4
  models:
    ADX: 2025-
    CL: 1997-2003
    CSX: 2006-2011
    EL: 1997-2005
    ILX: 2013-2022
    Integra: { years: 1986-2001 2023-, also: [Teg] }
    Legend: 1986-1995
    MDX: 2001-
    NSX: 1991-2005 2017-2022
    RDX: 2007-
    RL: 1996-2012
    RLX: 2014-2020
    RSX: 2002-2006
    SLX: 1996-1999
    TL: 1995-2014
    TLX: 2015-2025
    TSX: 2004-2014
    Vigor: 1992-1994
    ZDX: 2010-2013 2024

Honda:
  kin: [Acura]
  vin: 19X 1HG 2HG 2HJ 2HK 3CZ 3DH 3GP 3HD 3HG 4S6 5FN 5FP 5J6 5J7 5KB 7FA JH1 JHL JHM SHH SHS
  models:
    600: { years: 1970-1972, also: [N600, Z600] }
    Accord: { years: 1976-, hides: { Crosstour: 5J6TF } }
    Civic: { years: 1973-, also: [CVCC] }
    Clarity: { years: 2009-2014 2017-2021, also: [FCX] }
    CR-V: 1997-
    CR-Z: 2011-2016
    Crosstour: { years: 2010-2015, also: [Accord Crosstour] }
    CRX: { years: 1984-1991, also: [Civic CRX] }
    del Sol: { years: 1993-1997, also: [Civic del Sol] }
    Element: 2003-2011
    EV Plus: 1997-1999
    Fit: 2007-2020
    HR-V: 2016-
    Insight: 2000-2006 2010-2014 2019-2022
    Odyssey: 1995-
    Passport: 1994-2002 2019-
    Pilot: 2003-
    Prelude: 1979-2001 2026-
    Prologue: 2024-
    Ridgeline: 2006-
    S2000: 2000-2009

Toyota:
  kin: [Scion, Lexus]
  vin: >
    1NX 2T1 2T3 3MY 3TM 3TY 4T1 4T3 4T4 4TA 5TB 5TD 5TE 5TF 5YF 7MU 7SV JF1ZN JT2 JT3 JT4 JT5 JTD
    JTE JTK JTL JTM JTN NMT SB1 VNK WZ1
  models:
    4Runner: { years: 1984-, also: [Four Runner, Forerunner] }
    86: { years: 2017-, also: [GR86, GT86] }
    Avalon: 1995-2022
    bZ4X: { years: 2023-, also: [bZ] }
    C-HR: 2018-2022 2026-
    Camry: { years: 1983-, hides: { Solara: 2T1C 2T1F 4T1C 4T1F } }
    Carina: 1972-1973
    Celica: 1971-2005
    Corolla: { years: 1968-, editions: [FX16, FX, GR Corolla] }
    Corolla Cross: 2022-
    Corolla iM: { years: 2017-2018, sameAs: Scion iM }
    Corona: 1965-1982
    Cressida: 1978-1992
    Crown: 1958-1972 2023-
    Crown Signia: 2025-
    Echo: 2000-2005
    FJ Cruiser: { years: 2007-2014, also: [FJ] }
    Grand Highlander: 2024-
    Highlander: 2001-
    Land Cruiser: { years: 1958-, also: [FJ40, FJ55, FJ60, FJ62, FJ80] }
    Mark II: { years: 1969-1976, also: [Corona Mark II] }
    Matrix: { years: 2003-2014, also: [Corolla Matrix] }
    Mirai: 2016-
    MR2: 1985-1995 2000-2005
    Paseo: 1992-1999
    Pickup: { years: 1964-1995, also: [Hilux, Half Ton, 1 Ton, Stout] }
    Previa: 1991-1997
    Prius: { years: 2001-, hides: { Prius c: JTDKDTB, Prius v: JTDZN } }
    Prius c: 2012-2019
    Prius v: 2012-2018
    RAV4: 1996-
    Sequoia: 2001-
    Sienna: 1998-
    Solara: { years: 1999-2008, also: [Camry Solara] }
    Starlet: 1981-1984
    Supra: { years: 1979-1998 2020-, also: [Celica Supra, GR Supra] }
    T100: 1993-1998
    Tacoma: 1995-
    Tercel: { years: 1980-1999, also: [Corolla Tercel] }
    Tundra: 2000-
    Van: 1984-1989
    Venza: 2009-2016 2021-2024
    Yaris: 2006-2020
    Yaris iA: { years: 2017-2018, sameAs: Scion iA }

Scion:
  kin: [Toyota]
  vin: 3MY JF1ZN JTK JTL
  models:
    FR-S: 2013-2016
    iA: 2016
    iM: 2016
    iQ: 2012-2015
    tC: 2005-2016
    xA: 2004-2006
    xB: 2004-2015
    xD: 2008-2014

Lexus:
  vin: 2T2 58A JT6 JT8 JTH JTJ
  models:
    CT: { variants: { CT 200h: { years: 2011-2017, also: [CT 200] } } }
    ES:
      variants:
        ES 250: 1990-1991 2021-
        ES 300: 1992-2003
        ES 300h: 2013-
        ES 330: 2004-2006
        ES 350: 2007-
    GS:
      variants:
        GS 200t: 2016-2017
        GS 300: 1993-2006 2018-2019
        GS 350: 2007-2020
        GS 400: 1998-2000
        GS 430: 2001-2007
        GS 450h: 2007-2018
        GS 460: 2008-2011
        GS F: 2016-2020
    GX: { variants: { GX 460: 2010-2023, GX 470: 2003-2009, GX 550: 2024- } }
    HS: { variants: { HS 250h: { years: 2010-2012, also: [HS 250] } } }
    IS:
      variants:
        IS 200t: 2016-2017
        IS 250: 2006-2015
        IS 300: 2001-2005 2016-
        IS 350: 2006-
        IS 500: 2022-
        IS F: 2008-2014
    LC: 2018-
    LFA: 2012
    LS:
      variants:
        LS 400: 1990-2000
        LS 430: 2001-2006
        LS 460: 2007-2017
        LS 500: 2018-
        LS 600h: { years: 2008-2016, also: [LS 600] }
    LX: { variants: { LX 450: 1996-1997, LX 470: 1998-2007, LX 570: 2008-2021, LX 600: 2022- } }
    NX: 2015-
    RC: 2015-
    RX:
      variants:
        RX 300: 1999-2003
        RX 330: 2004-2006
        RX 350: 2007-
        RX 400h: { years: 2006-2008, also: [RX 400] }
        RX 450h: { years: 2010-, also: [RX 450] }
        RX 500h: 2023-
    RZ: 2023-
    SC: { variants: { SC 300: 1992-2000, SC 400: 1992-2000, SC 430: 2002-2010 } }
    TX: 2024-
    UX: 2019-

Nissan:
  kin: [Datsun]
  includes: [Datsun]
  vin: 1N4 1N6 3N1 3N6 3N8 4N2 4N4 5BZ 5N1 JN1 JN6 JN8 KNM
  models:
    200SX: { years: 1984-1988 1995-1998, sameAs: Datsun 200SX }
    240SX: 1989-1998
    300ZX: 1984-1996
    350Z: 2003-2009
    370Z: 2009-2020
    Altima: { years: 1993-, also: [Stanza Altima] }
    Altra: 1998-2002
    Ariya: 2023-
    Armada: { years: 2004-, also: [Pathfinder Armada] }
    Axxess: 1990-1995
    Cube: 2009-2014
    Frontier: 1998-
    GT-R: 2009-2024
    Juke: 2011-2017
    Kicks: 2018-
    Leaf: 2011-
    Maxima: { years: 1984-2023, sameAs: Datsun Maxima }
    Micra: 1984-1991 2015-2019
    Murano: 2003-
    NV: { years: 2012-2021, variants: { NV1500: 2012-2021, NV2500: 2012-2021, NV3500: 2012-2021 } }
    NV200: 2013-2021
    NX: 1991-1993
    Pathfinder: 1987-
    Pickup: { years: 1984-1997, also: [Hardbody, D21, 720, King Cab], sameAs: Datsun Pickup }
    Pulsar: 1983-1990
    Quest: 1993-2017
    Rogue: 2008-
    Rogue Sport: { years: 2017-2023, also: [Qashqai] }
    Sentra: 1982-
    Stanza: { years: 1982-1992, also: [Multi] }
    Titan: 2004-2024
    Van: 1987-1990
    Versa: { years: 2007-, variants: { Versa Note: 2014-2019 } }
    X-Trail: 2005-2006
    Xterra: 2000-2015
    Z: 2023-

Datsun:
  kin: [Nissan]
  vin: JN1 JN6
  models:
    200SX: 1977-1983
    210: 1979-1982
    240Z: 1970-1973
    260Z: 1974-1975
    280Z: 1975-1978
    280ZX: 1979-1983
    310: 1979-1982
    510: 1968-1981
    610: 1973-1976
    710: 1974-1977
    810: 1977-1981
    1200: 1971-1973
    B210: 1974-1978
    F10: 1976-1978
    Maxima: 1981-1983
    Pickup: { years: 1959-1983, also: [520, 521, 620, 720] }
    Roadster: { years: 1963-1970, also: [1600, 2000] }

Infiniti:
  also: [Infinity]
  vin: 3PC 5N1 5N3 JN1 JN8 JNK JNR JNT SJK
  models:
    EX: { variants: { EX35: 2008-2012, EX37: 2013 } }
    FX: { variants: { FX35: 2003-2012, FX37: 2013, FX45: 2003-2008, FX50: 2009-2013 } }
    G Series: { variants: { G20: 1991-2002, G25: 2011-2012, G35: 2003-2008, G37: 2008-2013 } }
    I Series: { variants: { I30: 1996-2001, I35: 2002-2004 } }
    J30: 1993-1997
    JX35: { years: 2013, also: [JX] }
    M Series:
      variants: { M30: 1990-1992, M35: 2006-2013, M37: 2011-2013, M45: 2003-2010, M56: 2011-2013 }
    Q40: 2015
    Q45: 1990-2006
    Q50: 2014-2024
    Q60: 2014-2022
    Q70: 2014-2019
    QX4: 1997-2003
    QX30: 2017-2019
    QX50: 2014-
    QX55: 2022-
    QX56: 2004-2013
    QX60: 2014-
    QX70: 2014-2017
    QX80: 2014-

Mazda:
  vin: 1YV 3MD 3MV 3MZ 4F2 4F3 4F4 7MM JM1 JM2 JM3
  models:
    323: 1986-1995
    626: 1979-2002
    808: 1972-1977
    929: 1988-1995
    B-Series:
      also: [Pickup]
      variants:
        B1600: 1972-1976
        B1800: 1977-1978
        B2000: 1979-1987
        B2200: 1982-1993
        B2300: 1994-1997 2001-2010
        B2500: 1998-2001
        B2600: 1987-1993
        B3000: 1994-2008
        B4000: 1994-2010
    Cosmo: 1976-1978
    CX-3: 2016-2022
    CX-5: 2013-
    CX-7: 2007-2012
    CX-9: 2007-2023
    CX-30: 2020-
    CX-50: 2023-
    CX-70: 2025-
    CX-90: 2024-
    GLC: 1977-1985
    Mazda2: { years: 2011-2014, also: [2] }
    Mazda3: { years: 2004-, also: [3, Speed3], editions: [Mazdaspeed3] }
    Mazda5: { years: 2006-2017, also: [5] }
    Mazda6: { years: 2003-2021, also: [6, Speed6], editions: [Mazdaspeed6] }
    Millenia: 1995-2002
    MPV: 1989-2006
    MX-3: { years: 1992-1996, also: [Precidia] }
    MX-5 Miata: { years: 1990-, also: [Miata, MX-5] }
    MX-6: 1988-1997
    MX-30: 2022-2024
    Navajo: 1991-1994
    Protege: { years: 1990-2003, also: [323 Protege], variants: { Protege5: 2002-2003 } }
    RX-2: 1971-1974
    RX-3: 1972-1978
    RX-4: 1974-1978
    RX-7: 1979-1995
    RX-8: 2004-2011
    Tribute: 2001-2011

Mitsubishi:
  also: [Mitsu]
  vin: 1Z3 1Z4 1Z6 1Z7 1Z8 4A3 4A4 6MM JA3 JA4 JA7 JJ3 KPH ML3
  models:
    3000GT: { years: 1991-1999, also: [3000] }
    Cordia: 1983-1988
    Diamante: 1992-2004
    Eclipse: 1990-2012
    Eclipse Cross: 2018-
    Endeavor: 2004-2011
    Expo: 1992-1995
    Fuso: { years: 1986-2020, also: [Canter] }
    Galant: 1985-2012
    i-MiEV: 2012-2017
    Lancer:
      years: 2002-2017
      variants: { Lancer Evolution: { years: 2003-2015, also: [Evolution, Evo, Lancer Evo] } }
    Mighty Max: { years: 1983-1996, also: [Pickup], editions: [SPX] }
    Mirage: 1985-2002 2014-2024
    Montero: 1983-2006
    Montero Sport: 1997-2004
    Outlander: 2003-
    Outlander Sport: { years: 2011-, also: [RVR] }
    Precis: 1987-1994
    Raider: 2006-2009
    Sigma: 1988-1990
    Starion: 1983-1989
    Tredia: 1983-1987
    Van: { years: 1987-1990, also: [Wagon] }

Subaru:
  also: [Subie]
  vin: 4S3 4S4 JF1 JF2 JF3
  models:
    360: 1968-1970
    Ascent: 2019-
    Baja: 2003-2006
    BRAT: 1978-1987
    BRZ: 2013-
    Crosstrek: { years: 2013-, also: [XV Crosstrek, XV] }
    Forester: 1998-
    GL/DL:
      {
        years: 1972-1989,
        also: [Leone, L Line, 1600, 1800],
        editions: [GL, DL, GLF, RX, STD, Standard],
      }
    Impreza:
      years: 1993-
      variants:
        Outback Sport: { years: 1995-2011, also: [Impreza Outback, Impreza Outback Sport] }
        WRX: { years: 2002-, editions: [STI] }
    Justy: 1987-1995
    Legacy:
      years: 1990-2025
      hides:
        Outback: 4S4BL 4S4BP 4S4BR 4S4BS 4S4BT 4S3BG68 4S3BH66 4S3BH67 4S3BH68 4S3BH8 4S3BE68 4S3BE8
    Loyale: 1990-1994
    Outback: { years: 1995-, also: [Legacy Outback, Outback Legacy] }
    Solterra: 2023-
    SVX: 1992-1997
    Trailseeker: 2026-
    Tribeca: { years: 2006-2014, also: [B9 Tribeca, B9] }
    XT: 1985-1991

Suzuki:
  vin: 2S2 2S3 5Z6 JG7 JGC JGT JS2 JS3 JS4 KL5
  models:
    Aerio: 2002-2007
    Equator: 2009-2012
    Esteem: 1995-2002
    Forenza: 2004-2008
    Forsa: 1985-1988
    Kizashi: 2010-2013
    Reno: 2005-2008
    Samurai: { years: 1981-1995, also: [SJ410] }
    Sidekick: 1989-1998
    Swift: 1989-2001 2004-2011
    SX4: 2007-2014
    Verona: 2004-2006
    Vitara:
      years: 1999-2004
      hides: { XL-7: JS3TX JS3TY 2S3D }
      variants: { Grand Vitara: 1999-2013 }
    X-90: 1996-1998
    XL-7: { years: 2001-2009, also: [Grand Vitara XL-7] }

Isuzu:
  vin: 1GG 4GT 4NU 4S1 4S2 J87 J8C J8T JAA JAB JAC JAL JR2 LES LM5
  models:
    Amigo: 1989-2000
    Ascender: 2003-2008
    Axiom: 2002-2004
    Hombre: 1996-2000
    I-Mark: 1981-1989
    i-Series: { years: 2006-2008, editions: [i-280, i-290, i-350, i-370] }
    Impulse: 1983-1992
    N-Series: { years: 1984-, editions: [NPR, NQR, NRR] }
    F-Series: { years: 1986-, editions: [FRR, FSR, FTR, FVR] }
    Oasis: 1996-1999
    Pickup: { years: 1981-1995, also: [Pup] }
    Rodeo: 1991-2004
    Rodeo Sport: 2001-2003
    Stylus: 1991-1993
    Trooper: 1984-2002
    VehiCROSS: 1999-2001

Hino:
  rare: true
  models:
    {
      155: 2012-2020,
      195: 2012-2020,
      238: 2005-2020,
      258: 2005-2020,
      268: 2005-2020,
      338: 2005-2020,
    }

Daihatsu:
  vin: JD1 JD2
  models: { Charade: 1988-1992, Rocky: 1990-1992 }
