Ford:
  Aerostar:
    - { years: 1986-1997, label: Only generation }
  Bronco:
    - { years: 1966-1977, label: 1st generation, codes: [Early Bronco] }
    - { years: 1978-1979, label: 2nd generation, platform: ford-f-1973, codes: [Dentside] }
    - { years: 1980-1986, label: 3rd generation, platform: ford-f-1980, codes: [Bullnose] }
    - { years: 1987-1991, label: 4th generation, platform: ford-f-1987, codes: [Bricknose] }
    - { years: 1992-1996, label: 5th generation, platform: ford-f-1992, codes: [OBS] }
    - { years: 2021-2025, label: 6th generation, revived: true }
  Bronco II:
    - { years: 1984-1990, label: Only generation, platform: ford-ranger-1983 }
  C-Max:
    - { years: 2013-2018, label: Only generation }
  Contour:
    - { years: 1995-2000, label: Only generation, platform: ford-contour }
  Crown Victoria:
    - {
        years: 1980-1991,
        label: LTD Crown Victoria,
        platform: ford-panther-1979,
        codes: [Panther],
        leads: true,
      }
    - {
        years: 1992-1997,
        label: 1st generation,
        platform: ford-panther-1992,
        codes: [Panther],
        leads: true,
      }
    - {
        years: 1998-2011,
        label: 2nd generation,
        platform: ford-panther-1998,
        codes: [Panther],
        leads: true,
      }
  E-Series:
    - { years: 1961-1967, label: 1st generation }
    - { years: 1968-1974, label: 2nd generation }
    - { years: 1975-1991, label: 3rd generation }
    - { years: 1992-2025, label: 4th generation }
  Edge:
    - { years: 2007-2014, label: 1st generation, platform: ford-edge-2007 }
    - { years: 2015-2024, label: 2nd generation, platform: ford-edge-2015 }
  Escape:
    - { years: 2001-2007, label: 1st generation, platform: ford-escape-2001 }
    - { years: 2008-2012, label: 2nd generation, platform: ford-escape-2008 }
    - { years: 2013-2019, label: 3rd generation }
    - { years: 2020-2025, label: 4th generation }
  Escort:
    - { years: 1981-1990, label: 1st generation }
    - { years: 1991-1996, label: 2nd generation, platform: ford-escort-1991 }
    - { years: 1997-2003, label: 3rd generation, platform: ford-escort-1997 }
  Excursion:
    - { years: 2000-2005, label: Only generation, platform: ford-super-duty-1999 }
  Expedition:
    - { years: 1997-2002, label: 1st generation, platform: ford-expedition-1997 }
    - { years: 2003-2006, label: 2nd generation, platform: ford-expedition-2003 }
    - { years: 2007-2017, label: 3rd generation, platform: ford-expedition-2007 }
    - { years: 2018-2024, label: 4th generation, platform: ford-expedition-2018 }
  Explorer:
    - { years: 1991-1994, label: 1st generation, platform: ford-explorer-1991 }
    - { years: 1995-2001, label: 2nd generation, platform: ford-explorer-1995 }
    - { years: 2002-2005, label: 3rd generation, platform: ford-explorer-2002 }
    - { years: 2006-2010, label: 4th generation, platform: ford-explorer-2006 }
    - { years: 2011-2019, label: 5th generation }
    - { years: 2020-2025, label: 6th generation }
  Explorer Sport Trac:
    - { years: 2001-2005, label: 1st generation }
    - { years: 2007-2010, label: 2nd generation, platform: ford-explorer-2006, revived: true }
  F-100:
    - { years: 1953-1956, label: 2nd generation }
    - { years: 1957-1960, label: 3rd generation }
    - { years: 1961-1966, label: 4th generation, codes: [Slick] }
    - { years: 1967-1972, label: 5th generation, codes: [Bumpside] }
    - { years: 1973-1979, label: 6th generation, platform: ford-f-1973, codes: [Dentside] }
    - { years: 1980-1983, label: 7th generation, platform: ford-f-1980, codes: [Bullnose] }
  F-150:
    - { years: 1975-1979, label: 6th generation, platform: ford-f-1973, codes: [Dentside] }
    - { years: 1980-1986, label: 7th generation, platform: ford-f-1980, codes: [Bullnose] }
    - { years: 1987-1991, label: 8th generation, platform: ford-f-1987, codes: [Bricknose] }
    - { years: 1992-1996, label: 9th generation, platform: ford-f-1992, codes: [OBS] }
    - { years: 1997-2004, label: 10th generation }
    - { years: 2004-2008, label: 11th generation, platform: ford-f-2004 }
    - { years: 2009-2014, label: 12th generation }
    - { years: 2015-2020, label: 13th generation }
    - { years: 2021-2025, label: 14th generation }
  F-250:
    - { years: 1967-1972, label: 5th generation, codes: [Bumpside] }
    - { years: 1973-1979, label: 6th generation, platform: ford-f-1973, codes: [Dentside] }
    - { years: 1980-1986, label: 7th generation, platform: ford-f-1980, codes: [Bullnose] }
    - { years: 1987-1991, label: 8th generation, platform: ford-f-1987, codes: [Bricknose] }
    - { years: 1992-1998, label: 9th generation, platform: ford-f-1992, codes: [OBS] }
    - {
        years: 1999-2007,
        label: 1st generation Super Duty,
        platform: ford-super-duty-1999,
        codes: [Super Duty],
        leads: true,
      }
    - {
        years: 2008-2010,
        label: 2nd generation Super Duty,
        platform: ford-super-duty-2008,
        codes: [Super Duty],
        leads: true,
      }
    - {
        years: 2011-2016,
        label: 3rd generation Super Duty,
        platform: ford-super-duty-2011,
        codes: [Super Duty],
        leads: true,
      }
    - {
        years: 2017-2022,
        label: 4th generation Super Duty,
        platform: ford-super-duty-2017,
        codes: [Super Duty],
        leads: true,
      }
    - {
        years: 2023-2025,
        label: 5th generation Super Duty,
        platform: ford-super-duty-2023,
        codes: [Super Duty],
        leads: true,
      }
  F-350:
    - { years: 1967-1972, label: 5th generation, codes: [Bumpside] }
    - { years: 1973-1979, label: 6th generation, platform: ford-f-1973, codes: [Dentside] }
    - { years: 1980-1986, label: 7th generation, platform: ford-f-1980, codes: [Bullnose] }
    - { years: 1987-1991, label: 8th generation, platform: ford-f-1987, codes: [Bricknose] }
    - { years: 1992-1997, label: 9th generation, platform: ford-f-1992, codes: [OBS] }
    - {
        years: 1999-2007,
        label: 1st generation Super Duty,
        platform: ford-super-duty-1999,
        revived: true,
        codes: [Super Duty],
      }
    - {
        years: 2008-2010,
        label: 2nd generation Super Duty,
        platform: ford-super-duty-2008,
        codes: [Super Duty],
      }
    - {
        years: 2011-2016,
        label: 3rd generation Super Duty,
        platform: ford-super-duty-2011,
        codes: [Super Duty],
      }
    - {
        years: 2017-2022,
        label: 4th generation Super Duty,
        platform: ford-super-duty-2017,
        codes: [Super Duty],
      }
    - {
        years: 2023-2025,
        label: 5th generation Super Duty,
        platform: ford-super-duty-2023,
        codes: [Super Duty],
      }
  F-Series:
    - { years: 1948-1952, label: 1st generation }
    - { years: 1953-1956, label: 2nd generation }
    - { years: 1957-1960, label: 3rd generation }
    - { years: 1961-1966, label: 4th generation, codes: [Slick], leads: true }
    - { years: 1967-1972, label: 5th generation, codes: [Bumpside], leads: true }
    - { years: 1973-1979, label: 6th generation, codes: [Dentside], leads: true }
    - { years: 1980-1986, label: 7th generation, codes: [Bullnose], leads: true }
    - { years: 1987-1991, label: 8th generation, codes: [Bricknose], leads: true }
    - { years: 1992-1997, label: 9th generation, codes: [OBS], leads: true }
    - { years: 1997-2004, label: 10th generation }
    - { years: 2004-2008, label: 11th generation }
    - { years: 2009-2014, label: 12th generation }
    - { years: 2015-2020, label: 13th generation }
    - { years: 2021-2025, label: 14th generation }
  Falcon:
    - { years: 1960-1963, label: 1st generation, platform: ford-falcon-1960 }
    - { years: 1964-1965, label: 2nd generation, platform: ford-falcon-1964 }
    - { years: 1966-1970, label: 3rd generation }
  Festiva:
    - { years: 1988-1993, label: Only generation }
  Fiesta:
    - { years: 1978-1980, label: 1st generation }
    - { years: 2011-2019, label: 6th generation, revived: true }
  Five Hundred:
    - { years: 2005-2007, label: Only generation, platform: ford-d3-2005 }
  Flex:
    - { years: 2009-2019, label: Only generation, platform: ford-flex }
  Focus:
    - { years: 2000-2007, label: 1st generation, codes: [Mk1] }
    - { years: 2008-2011, label: 2nd generation, codes: [Mk2] }
    - { years: 2012-2018, label: 3rd generation, codes: [Mk3] }
  Freestar:
    - { years: 2004-2007, label: Only generation, platform: ford-freestar }
  Freestyle:
    - { years: 2005-2007, label: Only generation, platform: ford-d3-2005 }
  Fusion:
    - { years: 2006-2012, label: 1st generation, platform: ford-cd3, codes: [CD3] }
    - { years: 2013-2020, label: 2nd generation, platform: ford-cd4 }
  Galaxie:
    - { years: 1959-1959, label: 1st generation }
    - { years: 1960-1964, label: 2nd generation }
    - { years: 1965-1968, label: 3rd generation }
    - { years: 1969-1974, label: 4th generation }
  Maverick:
    - { years: 1970-1977, label: Compact car, platform: ford-maverick }
    - { years: 2022-2025, label: Pickup, revived: true }
  Mustang:
    - { years: 1964-1973, label: 1st generation }
    - { years: 1974-1978, label: 2nd generation (Mustang II), codes: [Mustang II], leads: true }
    - {
        years: 1979-1993,
        label: 3rd generation (Fox body),
        platform: ford-fox,
        codes: [Fox body, Fox],
        facelifts: { Four eye: 1979-1986 },
        leads: true,
      }
    - {
        years: 1994-2004,
        label: 4th generation (SN95),
        codes: [SN95],
        facelifts: { New Edge: 1999-2004 },
        leads: true,
      }
    - { years: 2005-2014, label: 5th generation (S197), codes: [S197], leads: true }
    - { years: 2015-2023, label: 6th generation (S550), codes: [S550], leads: true }
    - { years: 2024-2025, label: 7th generation (S650), codes: [S650], leads: true }
  Pinto:
    - { years: 1971-1980, label: Only generation }
  Probe:
    - { years: 1989-1992, label: 1st generation, platform: mazda-gd }
    - { years: 1993-1997, label: 2nd generation, platform: mazda-ge }
  Ranger:
    - { years: 1983-1992, label: 1st generation, platform: ford-ranger-1983 }
    - { years: 1993-1997, label: 2nd generation, platform: ford-ranger-1993 }
    - { years: 1998-2011, label: 3rd generation, platform: ford-ranger-1998 }
    - { years: 2019-2023, label: 4th generation, revived: true }
  Taurus:
    - { years: 1986-1991, label: 1st generation, platform: ford-taurus-1986 }
    - { years: 1992-1995, label: 2nd generation, platform: ford-taurus-1992 }
    - { years: 1996-1999, label: 3rd generation, platform: ford-taurus-1996 }
    - { years: 2000-2007, label: 4th generation, platform: ford-taurus-2000 }
    - { years: 2008-2009, label: 5th generation, platform: ford-d3-2008 }
    - { years: 2010-2019, label: 6th generation, platform: ford-d3-2010 }
  Taurus X:
    - { years: 2008-2009, label: Only generation, platform: ford-d3-2008 }
  Tempo:
    - { years: 1984-1987, label: 1st generation, platform: ford-tempo-1984 }
    - { years: 1988-1994, label: 2nd generation, platform: ford-tempo-1988 }
  Thunderbird:
    - { years: 1955-1957, label: 1st generation }
    - { years: 1958-1960, label: 2nd generation, codes: [Squarebird] }
    - { years: 1961-1963, label: 3rd generation, codes: [Bulletbird] }
    - { years: 1964-1966, label: 4th generation, codes: [Flair Bird] }
    - { years: 1967-1971, label: 5th generation }
    - { years: 1972-1976, label: 6th generation }
    - { years: 1977-1979, label: 7th generation }
    - { years: 1980-1982, label: 8th generation }
    - {
        years: 1983-1988,
        label: 9th generation,
        platform: ford-thunderbird-1983,
        codes: [Fox body],
      }
    - { years: 1989-1997, label: 10th generation, platform: ford-mn12, codes: [MN12] }
    - { years: 2002-2005, label: 11th generation, revived: true }
  Torino:
    - { years: 1968-1969, label: 1st generation }
    - { years: 1970-1971, label: 2nd generation }
    - { years: 1972-1976, label: 3rd generation }
  Transit:
    - { years: 2015-2025, label: North American }
  Transit Connect:
    - { years: 2010-2013, label: 1st generation }
    - { years: 2014-2023, label: 2nd generation }
  Windstar:
    - { years: 1995-1998, label: 1st generation }
    - { years: 1999-2003, label: 2nd generation }
