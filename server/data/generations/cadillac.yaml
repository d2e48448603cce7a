Cadillac:
  ATS:
    - { years: 2013-2019, label: Only generation }
  Brougham:
    - { years: 1987-1992, label: Only generation }
  Catera:
    - { years: 1997-2001, label: Only generation }
  CTS:
    - { years: 2003-2007, label: 1st generation }
    - { years: 2008-2014, label: 2nd generation }
    - { years: 2014-2019, label: 3rd generation }
  DeVille:
    - { years: 1965-1970, label: 3rd generation }
    - { years: 1971-1976, label: 4th generation }
    - { years: 1977-1984, label: 5th generation }
    - { years: 1985-1993, label: 6th generation }
    - { years: 1994-1999, label: 7th generation }
    - { years: 2000-2005, label: 8th generation, platform: gm-g-2000 }
  DTS:
    - { years: 2006-2011, label: Only generation, platform: gm-g-2006 }
  Eldorado:
    - { years: 1967-1970, label: 8th generation }
    - { years: 1971-1978, label: 9th generation }
    - { years: 1979-1985, label: 10th generation, platform: gm-e-1979 }
    - { years: 1986-1991, label: 11th generation, platform: gm-e-1986 }
    - { years: 1992-2002, label: 12th generation }
  Escalade:
    - { years: 1999-2000, label: 1st generation, platform: gm-gmt400-suv, codes: [GMT400, OBS] }
    - {
        years: 2002-2006,
        label: 2nd generation,
        platform: gm-gmt800-suv,
        revived: true,
        codes: [GMT800, NBS],
      }
    - { years: 2007-2014, label: 3rd generation, platform: gm-gmt900-suv, codes: [GMT900, NNBS] }
    - { years: 2015-2020, label: 4th generation, platform: gm-k2-suv, codes: [K2XX] }
    - { years: 2021-2025, label: 5th generation, platform: gm-t1-suv, codes: [T1XX] }
  Escalade ESV:
    - { years: 2003-2006, label: GMT800, platform: gm-gmt800-suv, codes: [GMT800, NBS] }
    - { years: 2007-2014, label: GMT900, platform: gm-gmt900-suv, codes: [GMT900, NNBS] }
    - { years: 2015-2020, label: K2XX, platform: gm-k2-suv, codes: [K2XX] }
    - { years: 2021-2025, label: T1XX, platform: gm-t1-suv, codes: [T1XX] }
  Escalade EXT:
    - { years: 2002-2006, label: 1st generation, platform: gm-gmt800-suv, codes: [GMT800, NBS] }
    - { years: 2007-2013, label: 2nd generation, platform: gm-gmt900-suv, codes: [GMT900, NNBS] }
  Seville:
    - { years: 1976-1979, label: 1st generation }
    - { years: 1980-1985, label: 2nd generation }
    - { years: 1986-1991, label: 3rd generation }
    - { years: 1992-1997, label: 4th generation }
    - { years: 1998-2004, label: 5th generation }
  SRX:
    - { years: 2004-2009, label: 1st generation }
    - { years: 2010-2016, label: 2nd generation }
  STS:
    - { years: 2005-2011, label: Only generation }
  XT5:
    - { years: 2017-2025, label: Only generation }
  XTS:
    - { years: 2013-2019, label: Only generation, platform: gm-epsilon-2-long }
