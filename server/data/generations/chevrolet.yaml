Chevrolet:
  '150':
    - { years: 1953-1954, label: Early }
    - { years: 1955-1957, label: Tri-Five, platform: chevrolet-1955, codes: [Tri-Five] }
  '210':
    - { years: 1953-1954, label: Early }
    - { years: 1955-1957, label: Tri-Five, platform: chevrolet-1955, codes: [Tri-Five] }
  Astro:
    - { years: 1985-1994, label: 1st generation, platform: gm-m-1985 }
    - { years: 1995-2005, label: 2nd generation, platform: gm-m-1995 }
  Avalanche:
    - { years: 2002-2006, label: 1st generation, platform: gm-gmt800-suv, codes: [GMT800, NBS] }
    - { years: 2007-2013, label: 2nd generation, platform: gm-gmt900-suv, codes: [GMT900, NNBS] }
  Aveo:
    - { years: 2004-2011, label: Only generation }
  Bel Air:
    - { years: 1950-1954, label: 1st generation }
    - {
        years: 1955-1957,
        label: 2nd generation (Tri-Five),
        platform: chevrolet-1955,
        codes: [Tri-Five],
        leads: true,
      }
    - { years: 1958-1958, label: 3rd generation }
    - { years: 1959-1960, label: 4th generation }
    - { years: 1961-1964, label: 5th generation, platform: chevrolet-1961 }
    - { years: 1965-1970, label: 6th generation, platform: gm-b-1965, codes: [B-body], leads: true }
    - { years: 1971-1975, label: 7th generation, platform: gm-b-1971, codes: [B-body], leads: true }
  Beretta:
    - { years: 1987-1996, label: Only generation, platform: gm-l-1987 }
  Biscayne:
    - { years: 1958-1958, label: 1st generation }
    - { years: 1959-1960, label: 2nd generation }
    - { years: 1961-1964, label: 3rd generation, platform: chevrolet-1961 }
    - { years: 1965-1970, label: 4th generation, platform: gm-b-1965, codes: [B-body] }
    - { years: 1971-1975, label: 5th generation, platform: gm-b-1971, codes: [B-body] }
  C/K:
    - { years: 1960-1966, label: 1st generation, platform: gm-ck-1960 }
    - {
        years: 1967-1972,
        label: 2nd generation,
        platform: gm-ck-1967,
        codes: [Action Line],
        leads: true,
      }
    - {
        years: 1973-1987,
        label: 3rd generation (square body),
        platform: gm-square-body,
        codes: [Square body],
        leads: true,
      }
    - {
        years: 1988-2000,
        label: 4th generation (GMT400),
        platform: gm-gmt400-pickup,
        codes: [GMT400, OBS],
        leads: true,
      }
  Camaro:
    - { years: 1967-1969, label: 1st generation, platform: gm-f-1967, codes: [F-body], leads: true }
    - { years: 1970-1981, label: 2nd generation, platform: gm-f-1970, codes: [F-body], leads: true }
    - { years: 1982-1992, label: 3rd generation, platform: gm-f-1982, codes: [F-body], leads: true }
    - {
        years: 1993-2002,
        label: 4th generation,
        platform: gm-f-1993,
        codes: [F-body],
        facelifts: { Catfish: 1998-2002 },
        leads: true,
      }
    - { years: 2010-2015, label: 5th generation, revived: true }
    - { years: 2016-2024, label: 6th generation }
  Caprice:
    - { years: 1966-1970, label: 1st generation, platform: gm-b-1965, codes: [B-body], leads: true }
    - { years: 1971-1976, label: 2nd generation, platform: gm-b-1971, codes: [B-body], leads: true }
    - {
        years: 1977-1990,
        label: 3rd generation,
        platform: gm-b-1977,
        codes: [Box, B-body],
        leads: true,
      }
    - {
        years: 1991-1996,
        label: 4th generation,
        platform: gm-b-1991,
        codes: [Bubble, B-body],
        leads: true,
      }
  Captiva Sport:
    - { years: 2012-2015, label: Only generation }
  Cavalier:
    - { years: 1982-1987, label: 1st generation, platform: gm-j-1982, codes: [J-body] }
    - { years: 1988-1994, label: 2nd generation, platform: gm-j-1988, codes: [J-body] }
    - { years: 1995-2005, label: 3rd generation, platform: gm-j-1995, codes: [J-body] }
  Celebrity:
    - { years: 1982-1990, label: Only generation, platform: gm-a-1982 }
  Chevelle:
    - { years: 1964-1967, label: 1st generation, platform: gm-a-1964, codes: [A-body], leads: true }
    - { years: 1968-1972, label: 2nd generation, platform: gm-a-1968, codes: [A-body], leads: true }
    - { years: 1973-1977, label: 3rd generation, platform: gm-a-1973, codes: [A-body], leads: true }
  Chevette:
    - { years: 1976-1987, label: Only generation }
  Cobalt:
    - { years: 2005-2010, label: Only generation, platform: gm-delta }
  Colorado:
    - { years: 2004-2012, label: 1st generation, platform: gm-gmt355, codes: [GMT355] }
    - { years: 2015-2022, label: 2nd generation, platform: gm-colorado-2015, revived: true }
    - { years: 2023-2025, label: 3rd generation, platform: gm-colorado-2023 }
  Corsica:
    - { years: 1987-1996, label: Only generation, platform: gm-l-1987 }
  Corvair:
    - { years: 1960-1964, label: 1st generation }
    - { years: 1965-1969, label: 2nd generation }
  Corvette:
    - { years: 1953-1962, label: 1st generation (C1), codes: [C1], leads: true }
    - { years: 1963-1967, label: 2nd generation (C2), codes: [C2], leads: true }
    - { years: 1968-1982, label: 3rd generation (C3), codes: [C3], leads: true }
    - { years: 1984-1996, label: 4th generation (C4), revived: true, codes: [C4], leads: true }
    - { years: 1997-2004, label: 5th generation (C5), codes: [C5], leads: true }
    - { years: 2005-2013, label: 6th generation (C6), codes: [C6], leads: true }
    - { years: 2014-2019, label: 7th generation (C7), codes: [C7], leads: true }
    - { years: 2020-2025, label: 8th generation (C8), codes: [C8], leads: true }
  Cruze:
    - { years: 2011-2016, label: 1st generation, platform: gm-delta-2 }
    - { years: 2016-2019, label: 2nd generation }
  El Camino:
    - { years: 1959-1960, label: 1st generation }
    - {
        years: 1964-1967,
        label: 2nd generation,
        platform: gm-a-1964,
        revived: true,
        codes: [A-body],
      }
    - { years: 1968-1972, label: 3rd generation, platform: gm-a-1968, codes: [A-body] }
    - { years: 1973-1977, label: 4th generation, platform: gm-a-1973, codes: [A-body] }
    - { years: 1978-1987, label: 5th generation, platform: gm-g-1978, codes: [G-body] }
  Equinox:
    - { years: 2005-2009, label: 1st generation, platform: gm-theta-2005 }
    - { years: 2010-2017, label: 2nd generation, platform: gm-theta-2010 }
    - { years: 2018-2024, label: 3rd generation, platform: gm-equinox-2018 }
  Express:
    - { years: 1996-2025, label: Only generation, platform: gm-express }
  G-Series Van:
    - { years: 1971-1996, label: 3rd generation, platform: gm-g-van }
  HHR:
    - { years: 2006-2011, label: Only generation, platform: gm-delta }
  Impala:
    - { years: 1958-1958, label: 1st generation }
    - { years: 1959-1960, label: 2nd generation }
    - { years: 1961-1964, label: 3rd generation, platform: chevrolet-1961 }
    - { years: 1965-1970, label: 4th generation, platform: gm-b-1965, codes: [B-body] }
    - { years: 1971-1976, label: 5th generation, platform: gm-b-1971, codes: [B-body] }
    - { years: 1977-1985, label: 6th generation, platform: gm-b-1977, codes: [B-body] }
    - {
        years: 1994-1996,
        label: 7th generation,
        platform: gm-b-1991,
        revived: true,
        codes: [B-body],
      }
    - {
        years: 2000-2005,
        label: 8th generation,
        platform: gm-w-1997,
        revived: true,
        codes: [W-body],
      }
    - { years: 2006-2016, label: 9th generation, platform: gm-w-2004, codes: [W-body] }
    - { years: 2014-2020, label: 10th generation, platform: gm-epsilon-2-long }
  K5 Blazer:
    - { years: 1969-1972, label: 1st generation, platform: gm-ck-1967, codes: [Action Line] }
    - { years: 1973-1991, label: 2nd generation, platform: gm-square-body, codes: [Square body] }
    - { years: 1992-1994, label: 3rd generation, platform: gm-gmt400-suv, codes: [GMT400, OBS] }
  Lumina:
    - { years: 1990-1994, label: 1st generation, platform: gm-w-1988, codes: [W-body] }
    - { years: 1995-2001, label: 2nd generation, platform: gm-lumina-1995 }
  Lumina APV:
    - { years: 1990-1996, label: Only generation, platform: gm-u-1990 }
  Malibu:
    - { years: 1964-1967, label: 1st generation, platform: gm-a-1964, codes: [A-body] }
    - { years: 1968-1972, label: 2nd generation, platform: gm-a-1968, codes: [A-body] }
    - { years: 1973-1977, label: 3rd generation, platform: gm-a-1973, codes: [A-body] }
    - { years: 1978-1983, label: 4th generation, platform: gm-g-1978, codes: [G-body] }
    - {
        years: 1997-2003,
        label: 5th generation,
        platform: gm-n-1997,
        revived: true,
        codes: [N-body],
      }
    - { years: 2004-2008, label: 6th generation, platform: gm-epsilon }
    - { years: 2008-2012, label: 7th generation, platform: gm-epsilon }
    - { years: 2013-2016, label: 8th generation }
    - { years: 2016-2025, label: 9th generation }
  Malibu Classic:
    - { years: 1974-1977, label: 3rd generation, platform: gm-a-1973, codes: [A-body] }
    - { years: 1978-1983, label: 4th generation, platform: gm-g-1978, codes: [G-body] }
    - {
        years: 2004-2005,
        label: 5th generation,
        platform: gm-n-1997,
        revived: true,
        codes: [N-body],
      }
    - { years: 2008-2008, label: 6th generation, platform: gm-epsilon, revived: true }
  Malibu Maxx:
    - { years: 2004-2007, label: 6th generation, platform: gm-epsilon }
  Monte Carlo:
    - { years: 1970-1972, label: 1st generation, platform: gm-a-1968, codes: [A-body] }
    - { years: 1973-1977, label: 2nd generation, platform: gm-a-1973, codes: [A-body] }
    - { years: 1978-1980, label: 3rd generation, platform: gm-g-1978, codes: [G-body], leads: true }
    - { years: 1981-1988, label: 4th generation, platform: gm-g-1978, codes: [G-body], leads: true }
    - { years: 1995-1999, label: 5th generation, platform: gm-lumina-1995, revived: true }
    - { years: 2000-2005, label: 6th generation, platform: gm-w-1997, codes: [W-body] }
    - { years: 2006-2007, label: '6th generation, restyled', platform: gm-w-2004, codes: [W-body] }
  Nomad:
    - { years: 1955-1957, label: Tri-Five, platform: chevrolet-1955, codes: [Tri-Five] }
  Nova:
    - { years: 1962-1965, label: 1st generation }
    - { years: 1966-1967, label: 2nd generation }
    - { years: 1968-1974, label: 3rd generation }
    - { years: 1975-1979, label: 4th generation, platform: gm-x-1975, codes: [X-body] }
    - { years: 1985-1988, label: 5th generation, revived: true }
  Prizm:
    - { years: 1998-2002, label: 3rd generation, platform: toyota-e110 }
  S-10:
    - { years: 1982-1993, label: 1st generation, platform: gm-s-pickup-1982, codes: [Square body] }
    - { years: 1994-2004, label: 2nd generation, platform: gm-s-pickup-1994 }
  S-10 Blazer:
    - { years: 1983-1994, label: 1st generation, platform: gm-s-suv-1983, codes: [Square body] }
    - { years: 1995-2005, label: 2nd generation, platform: gm-s-suv-1995 }
  Silverado:
    - {
        years: 1999-2007,
        label: 1st generation,
        platform: gm-gmt800-pickup,
        codes: [GMT800, NBS],
        facelifts: { Cateye: 2003-2007 },
        leads: true,
      }
    - {
        years: 2007-2013,
        label: 2nd generation,
        platform: gm-gmt900-pickup,
        codes: [GMT900, NNBS],
        leads: true,
      }
    - {
        years: 2014-2019,
        label: 3rd generation,
        platform: gm-k2-pickup,
        codes: [K2XX],
        leads: true,
      }
    - {
        years: 2019-2025,
        label: 4th generation,
        platform: gm-t1-pickup,
        codes: [T1XX],
        leads: true,
      }
  Silverado 2500:
    - {
        years: 1999-2007,
        label: 1st generation,
        platform: gm-gmt800-pickup,
        codes: [GMT800, NBS],
        facelifts: { Cateye: 2003-2007 },
      }
    - { years: 2007-2014, label: 2nd generation, platform: gm-gmt900-pickup, codes: [GMT900, NNBS] }
    - { years: 2015-2019, label: 3rd generation, platform: gm-k2-pickup, codes: [K2XX] }
    - { years: 2020-2025, label: 4th generation, platform: gm-t1-pickup, codes: [T1XX] }
  Silverado 3500:
    - {
        years: 2001-2007,
        label: 1st generation,
        platform: gm-gmt800-pickup,
        codes: [GMT800, NBS],
        facelifts: { Cateye: 2003-2007 },
      }
    - { years: 2007-2014, label: 2nd generation, platform: gm-gmt900-pickup, codes: [GMT900, NNBS] }
    - { years: 2015-2019, label: 3rd generation, platform: gm-k2-pickup, codes: [K2XX] }
    - { years: 2020-2025, label: 4th generation, platform: gm-t1-pickup, codes: [T1XX] }
  Sonic:
    - { years: 2012-2020, label: Only generation }
  Spark:
    - { years: 2013-2015, label: M300, codes: [M300] }
    - { years: 2016-2022, label: M400, codes: [M400] }
  Suburban:
    - { years: 1960-1966, label: 5th generation, platform: gm-ck-1960 }
    - { years: 1967-1972, label: 6th generation, platform: gm-ck-1967, codes: [Action Line] }
    - { years: 1973-1991, label: 7th generation, platform: gm-square-body, codes: [Square body] }
    - { years: 1992-1999, label: 8th generation, platform: gm-gmt400-suv, codes: [GMT400, OBS] }
    - { years: 2000-2006, label: 9th generation, platform: gm-gmt800-suv, codes: [GMT800, NBS] }
    - { years: 2007-2014, label: 10th generation, platform: gm-gmt900-suv, codes: [GMT900, NNBS] }
    - { years: 2015-2020, label: 11th generation, platform: gm-k2-suv, codes: [K2XX] }
    - { years: 2021-2025, label: 12th generation, platform: gm-t1-suv, codes: [T1XX] }
  Tahoe:
    - { years: 1995-2000, label: 1st generation, platform: gm-gmt400-suv, codes: [GMT400, OBS] }
    - { years: 2000-2006, label: 2nd generation, platform: gm-gmt800-suv, codes: [GMT800, NBS] }
    - { years: 2007-2014, label: 3rd generation, platform: gm-gmt900-suv, codes: [GMT900, NNBS] }
    - { years: 2015-2020, label: 4th generation, platform: gm-k2-suv, codes: [K2XX] }
    - { years: 2021-2025, label: 5th generation, platform: gm-t1-suv, codes: [T1XX] }
  Tracker:
    - { years: 1989-1998, label: 1st generation, platform: suzuki-sidekick }
    - { years: 1999-2004, label: 2nd generation, platform: suzuki-vitara-1999 }
  TrailBlazer:
    - { years: 2002-2009, label: 1st generation, platform: gm-gmt360, codes: [GMT360], leads: true }
    - { years: 2021-2025, label: Crossover, revived: true }
  Traverse:
    - { years: 2009-2017, label: 1st generation, platform: gm-lambda, codes: [Lambda] }
    - { years: 2018-2023, label: 2nd generation, platform: gm-traverse-2018 }
  Trax:
    - { years: 2015-2022, label: 1st generation, platform: gm-trax }
    - { years: 2024-2025, label: 2nd generation, revived: true }
  Uplander:
    - { years: 2005-2009, label: Only generation, platform: gm-u-2005 }
  Vega:
    - { years: 1971-1977, label: Only generation }
  Venture:
    - { years: 1997-2005, label: Only generation, platform: gm-u-1997 }
  Volt:
    - { years: 2011-2015, label: 1st generation }
    - { years: 2016-2019, label: 2nd generation }
