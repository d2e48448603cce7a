Porsche:
  '911':
    - { years: 1965-1973, label: Long hood }
    - { years: 1974-1989, label: G-series, codes: [G-body] }
    - { years: 1989-1994, label: '964', codes: [964] }
    - { years: 1995-1998, label: '993', codes: [993] }
    - { years: 1999-2005, label: '996', codes: [996] }
    - { years: 2005-2012, label: '997', codes: [997] }
    - { years: 2012-2019, label: '991', codes: [991] }
  '944':
    - { years: 1983-1991, label: Only generation }
  Boxster:
    - { years: 1997-2004, label: 1st generation (986), codes: [986] }
    - { years: 2005-2012, label: 2nd generation (987), codes: [987] }
    - { years: 2013-2016, label: 3rd generation (981), codes: [981] }
  Cayenne:
    - { years: 2003-2010, label: 1st generation, platform: vw-touareg-2004 }
    - { years: 2011-2018, label: 2nd generation }
