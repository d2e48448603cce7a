# Words that yards write around a model's name. Capitals only, separated by spaces.

# A whole make or model that says nothing. Spacing and punctuation are ignored, so NA covers N/A.
placeholders: >
  UNKNOWN UNK UNKN UNKNWN NA NONE NULL MISC MISCELLANEOUS OTHER OTHERS TBD NOMODEL NOMAKE
  NOTLISTED UNLISTED NOTAVAILABLE UNSPECIFIED UNDEFINED ALLOTHER ALLMODELS XXX XXXX

# Short forms, read as the word that they stand for.
synonyms:
  PICKUP: PICKUPS PKUP PKP PK PU P/U P.U P.U. P-U P-UP PIC PICK PICKU TRUCK TRUCKS TRK
  VAN: VANS
  SPORT: SPT SPRT SPORTS
  SEDAN: SDN SED
  COUPE: CPE
  WAGON: WGN
  CONVERTIBLE: CONV
  TOWNCOUNTRY: T&C

# Bodies that tell models apart: 1500 PICKUP is not 1500 VAN.
bodies: PICKUP VAN

# Dropped without trace.
fillers: >
  SERIES SERIE SER SRS CLASS CAR AUTO MODEL NEW OLD THE SUV MINIVAN PASSENGER PASS UTILITY STYLE
  PAS

# Kept as the trim. They may stand before the name or be joined to its end.
trims: >
  SEDAN COUPE STATION WAGON SW HATCHBACK HATCH HB LIFTBACK CONVERTIBLE CABRIOLET CVT LIMO CARGO
  CAB CREW QUAD EXTENDED REGULAR REG CHASSIS CUTAWAY SUPERCREW SUPERCAB XCAB LWB SWB
  AWD FWD RWD HYBRID HYB HEV PHEV DIESEL TURBO TDI QUATTRO
  BASE SPORT LIMITED LTD CLASSIC CUSTOM DELUXE DLX TOURING PREMIUM PLATINUM SPECIAL
  HD SD LD HERITAGE LAREDO LARIAT DENALI BROUGHAM UNLIMITED
  SRT SVT CE CS CX CXL DX ES EX EXL GL GLE GLS GLX GS GT GTP GTS GX GXE HSE LE LS LT LTZ LX LXI RS RT
  SE SEL SES SI SL SLE SLT SR SS ST STX SV SXT XE XL XLE XLS XLT S L

# Things that yards also take in, and that must not pass for a misspelt car: TRAILER, TrailBlazer.
otherGoods: >
  TRAILER TRAILERS TRACTOR CAMPER MOTORHOME MOTOR MOTORCYCLE SCOOTER MOPED BIKE BOAT BUS CART MOWER
  FORKLIFT ENGINE PARTS SCRAP SHELL BODY FRAME

# Corporations that some yards give as the make. The model then tells which of their makes it is.
corporations:
  - names: GM GENERALMOTORS GENERALMOTOR GENERALMOTORSCORP GENMOTORS
    makes: [Buick, Cadillac, Chevrolet, Geo, GMC, Hummer, Oldsmobile, Pontiac, Saturn]
  - names: MOPAR DAIMLERCHRYSLER FCA STELLANTIS
    makes: [Chrysler, Dodge, Eagle, Jeep, Plymouth, Ram]
  - names: FOMOCO
    makes: [Ford, Lincoln, Mercury]
