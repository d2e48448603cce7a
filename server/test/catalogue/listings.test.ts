import { describe, expect, it } from 'vitest';
import { loadCatalogue } from '../../src/catalogue';
import { checkDigit } from '../../src/vin/standard';

const catalogue = loadCatalogue();

/** Each row: make, model, year, then the stored "make|model". */
const KINDS = {
  'case, spacing and punctuation': [
    ['honda', 'c r-v', 2003, 'Honda|CR-V'],
    ['FORD', 'F 250', 1995, 'Ford|F-250'],
    ['SAAB', '9.5', 2003, 'Saab|9-5'],
    ['MAZDA', 'PROTEGÉ 5', 2003, 'Mazda|Protege5'],
    ['Ｆｏｒｄ', 'Ｆ１５０', 2003, 'Ford|F-150'],
    ['CHRYSLER', 'TOWN &amp; COUNTRY', 2008, 'Chrysler|Town & Country'],
    ['CHRYSLER', 'T&C', 1990, 'Chrysler|Town & Country'],
    ['DODGE', 'RAM CHARGER', 1985, 'Dodge|Ramcharger'],
  ],
  'nicknames and misspellings': [
    ['CHEV', 'VETTE', 1985, 'Chevrolet|Corvette'],
    ['NISSIAN', 'ALTIMA', 2005, 'Nissan|Altima'],
    ['MITSIBISHI', 'GALANT', 2005, 'Mitsubishi|Galant'],
    ['TOYT', 'COROLA', 2003, 'Toyota|Corolla'],
    ['BUICK', 'LACORSSE', 2008, 'Buick|LaCrosse'],
    ['OLDS', '88', 1995, 'Oldsmobile|Eighty-Eight'],
    ['MERC', 'SABLE', 2000, 'Mercury|Sable'],
    ['MERC', 'C230', 2000, 'Mercedes-Benz|C230'],
  ],
  'the make inside the model, or split over both': [
    ['', 'MAZDA 6', 2006, 'Mazda|Mazda6'],
    ['AUDI', 'A4 AUDI', 2003, 'Audi|A4'],
    ['LAND', 'ROVER FREELANDER', 2003, 'Land Rover|Freelander'],
    ['RANGE ROVER', 'SPORT', 2008, 'Land Rover|Range Rover Sport'],
    ['MINI COOPER', 'S', 2005, 'Mini|Cooper'],
    ['', '2003 HONDA CIVIC', 2003, 'Honda|Civic'],
    ['', 'FORDF150', 2003, 'Ford|F-150'],
    ['MITSUBISHI', 'LANCERMIT', 2004, 'Mitsubishi|Lancer'],
    ['SATURN', 'SAT L SDN', 2002, 'Saturn|L-Series'],
    ['DODGE', 'MINI RAM', 1985, 'Dodge|Caravan'],
  ],
  'body words': [
    ['DODGE', '2500 PICKUP', 1999, 'Dodge|Ram 2500'],
    ['DODGE', 'RAM 2500 VAN', 1999, 'Dodge|Ram Van 2500'],
    ['CHEVROLET', '1500 VAN', 2003, 'Chevrolet|Express 1500'],
    ['CHEVROLET', '1500 P.U.', 1994, 'Chevrolet|C/K 1500'],
    ['FORD TRUCK', 'RANGER', 1999, 'Ford|Ranger'],
    ['TOYOTA', 'TRUCK', 1988, 'Toyota|Pickup'],
    ['CHEVROLET', 'LUMINACAR', 1996, 'Chevrolet|Lumina'],
    ['CHEVROLET', 'LUMINA VAN', 1996, 'Chevrolet|Lumina APV'],
  ],
  'truncated, without vowels, swapped or with a suffix': [
    ['FORD', 'THUNDERBI', 1995, 'Ford|Thunderbird'],
    ['CHEVROLET', 'SUBURBN25', 2003, 'Chevrolet|Suburban 2500'],
    ['CHEVROLET', 'TRAILBEXT', 2004, 'Chevrolet|TrailBlazer EXT'],
    ['JEEP', 'GRND CHRK', 2001, 'Jeep|Grand Cherokee'],
    ['JEEP', 'G CHEROKEE', 2001, 'Jeep|Grand Cherokee'],
    ['JEEP', 'CHEROKEE GRAND', 2001, 'Jeep|Grand Cherokee'],
    ['JEEP', 'CHERGRAND', 2001, 'Jeep|Grand Cherokee'],
    ['MITSUBISHI', 'MONTEROSP', 2000, 'Mitsubishi|Montero Sport'],
    ['CHEVROLET', 'MALIBUNEW', 2008, 'Chevrolet|Malibu'],
    ['HONDA', 'ACCORDEX', 1998, 'Honda|Accord'],
    ['CHEVY TRUCK', 'SILVERADO 2500 (1999 UP)', 2004, 'Chevrolet|Silverado 2500'],
  ],
  'interchange codes': [
    ['CHEVROLET', 'TCHEV1500', 1996, 'Chevrolet|C/K 1500'],
    ['CHEVROLET', 'VCHEV20', 1985, 'Chevrolet|G20'],
    ['CHEVROLET', 'SUBCHEV15', 1995, 'Chevrolet|Suburban 1500'],
    ['GMC', 'VGMC2500', 1990, 'GMC|Vandura 2500'],
    ['DODGE', 'VDOD150', 1990, 'Dodge|Ram Van 1500'],
    ['DODGE', 'TDOD150', 1990, 'Dodge|D/W 150'],
    ['TOYOTA', 'TTOYTUNDR', 2001, 'Toyota|Tundra'],
    ['TOYOTA', 'TTOYOTA', 1985, 'Toyota|Pickup'],
  ],
  'a series before the name': [
    ['GMC', 'K1500 SUBURBAN', 1999, 'GMC|Suburban 1500'],
    ['CHEVROLET', 'K1500 TAHOE', 1997, 'Chevrolet|Tahoe'],
    ['DODGE', '2500 SPRINTER', 2005, 'Dodge|Sprinter'],
    ['FORD', 'F150 RANGER', 1978, 'Ford|F-150'],
    ['FORD', 'ECONOLINE 250', 2000, 'Ford|E-250'],
  ],
  'several models in one entry': [
    ['CHEVROLET', 'S10/S15/SONOMA', 1995, 'Chevrolet|S-10'],
    ['GMC', 'S10/S15/SONOMA', 1995, 'GMC|Sonoma'],
    ['', 'S10/S15/SONOMA', 1995, 'Chevrolet / GMC|S-10 / Sonoma'],
    ['GMC', 'JIMMY OR ENVOY', 1999, 'GMC|Jimmy / Envoy'],
    ['DODGE', 'CARAVAN/GRAND CARAVAN', 2003, 'Dodge|Caravan'],
    ['DODGE', 'CHARGER R/T', 2008, 'Dodge|Charger'],
    ['', 'NEON', 1998, 'Dodge / Plymouth|Neon'],
    ['LEXUS', 'GS 300/430', 2003, 'Lexus|GS 300 / GS 430'],
    ['FORD', 'E150/250', 1999, 'Ford|E-150 / E-250'],
    ['CHEVROLET', '1500/2500 VAN', 2000, 'Chevrolet|Express 1500 / Express 2500'],
    ['CHEVROLET', 'S10/S15 BLAZER', 1995, 'Chevrolet|S-10 Blazer'],
    ['PONTIAC', 'GRAND AM/PRIX', 2000, 'Pontiac|Grand Am / Grand Prix'],
    ['SCION', 'FR-S/TC', 2015, 'Scion|FR-S / tC'],
    ['TOYOTA', 'CAMRY & SOLARA', 2002, 'Toyota|Camry / Solara'],
    ['', 'CARAVAN/TOWN & COUNTRY', 2005, 'Dodge / Chrysler|Caravan / Town & Country'],
    ['CHEVROLET', 'CHEVELLE MALIBU', 1970, 'Chevrolet|Chevelle / Malibu'],
  ],
  'the whole name under the make, and a code as the model': [
    ['GMC 2500 SIERRA PICKUP', 'SIER25', 2003, 'GMC|Sierra 2500'],
    ['MERCURY SABLE/ MONTEGO', 'SABLE', 2005, 'Mercury|Sable'],
    ['SUZUKI XL-7 & GRAND VITARA', 'VITARA', 2004, 'Suzuki|Grand Vitara'],
    ['TOYOTA CAMRY/SOLARA', 'TOYX', 2002, 'Toyota|Camry / Solara'],
    ['ISUZU PICKUP', 'ISUPU', 1990, 'Isuzu|Pickup'],
    ['JEEP GRAND CHEROKEE', 'CHEROKEE', 2001, 'Jeep|Grand Cherokee'],
    ['CHEVROLET SUBURBAN', '1500', 2003, 'Chevrolet|Suburban 1500'],
    ['CHEVY TRUCK', 'S10', 1985, 'Chevrolet|S-10'],
  ],
  'a longer name that holds a shorter one': [
    ['GMC', 'C/K 2500 SUBURBAN', 1995, 'GMC|Suburban 2500'],
    ['CHEVROLET', 'C/K 10 BLAZER', 1984, 'Chevrolet|K5 Blazer'],
    ['CHEVROLET', 'S10 PICKUP', 1985, 'Chevrolet|S-10'],
    ['SATURN', 'SL2 WAGON', 1998, 'Saturn|SW'],
    ['VOLVO', 'S60 CROSS COUNTRY', 2016, 'Volvo|S60'],
    ['VOLKSWAGEN', 'CITY JETTA', 2008, 'Volkswagen|Jetta'],
  ],
  'a corporation as the make': [
    ['GENERAL MOTORS', 'YUKON', 2004, 'GMC|Yukon'],
    ['GM', 'IMPALA', 2004, 'Chevrolet|Impala'],
  ],
  'renamed and spun-off makes': [
    ['DODGE', 'RAM 1500', 2014, 'Ram|1500'],
    ['RAM', '1500', 2004, 'Dodge|Ram 1500'],
    ['NISSAN', '280ZX', 1982, 'Datsun|280ZX'],
    ['CHEVROLET', 'PRIZM', 1994, 'Geo|Prizm'],
    ['TOYOTA', 'XB', 2005, 'Scion|xB'],
    ['HYUNDAI', 'GENESIS', 2012, 'Hyundai|Genesis'],
    ['HYUNDAI', 'GENESIS G80', 2018, 'Genesis|G80'],
  ],
  'what the year settles': [
    ['', 'CONTINENTAL', 1998, 'Lincoln|Continental'],
    ['', '300', 2006, 'Chrysler|300'],
    ['CHRYSLER', '300', 2001, 'Chrysler|300M'],
    ['MERCURY', 'MARQUIS', 1999, 'Mercury|Grand Marquis'],
    ['VOLVO', '80 SERIES', 2003, 'Volvo|S80'],
    ['FORD', 'BRONCO SPORT', 1990, 'Ford|Bronco'],
    ['FORD', 'BRONCO SPORT', 2022, 'Ford|Bronco Sport'],
    ['CHEVROLET', 'SILVERADO 1500', 1995, 'Chevrolet|C/K 1500 / Silverado 1500'],
    ['PLYMOUTH', 'STATION WAGON', 1955, 'Plymouth|Suburban'],
    ['MAZDA', 'MAZDA3', 2001, 'Mazda|Mazda3'],
  ],
  'names that only look like another': [
    ['MERCEDES', 'GL450', 2008, 'Mercedes-Benz|GL-Class'],
    ['MERCEDES', 'CL63 AMG', 2008, 'Mercedes-Benz|CL-Class'],
    ['MERCEDES', 'CLS55 AMG', 2006, 'Mercedes-Benz|CLS-Class'],
    ['MERCEDES', '400E', 1993, 'Mercedes-Benz|400'],
    ['FORD', 'EXPLR SPT', 2002, 'Ford|Explorer'],
    ['MITSUBISHI', 'MONTERO SR', 1998, 'Mitsubishi|Montero'],
    ['HONDA', 'CIVIC D', 1995, 'Honda|Civic'],
    ['CHEVROLET', 'SILVERADO 2WD', 2003, 'Chevrolet|Silverado'],
    ['GMC', 'S15 UTILITY', 1991, 'GMC|S-15 Jimmy'],
    ['EAGLE', 'EAGLE-TAL', 1995, 'Eagle|Talon'],
  ],
};

describe.each(Object.entries(KINDS))('%s', (_, rows) => {
  it.each(rows)('%s %s of %i is %s', (make, model, year, expected) => {
    const stored = catalogue.resolveListing({ make, model, year });
    expect(`${stored.make}|${stored.model}`).toBe(expected);
    expect(stored.recognised).toBe(true);
  });
});

describe('a name that is in doubt', () => {
  it.each([
    ['PONTIAC', 'GRAND', 2002, 'Pontiac|GRAND'],
    ['FORD', 'ESC', 2002, 'Ford|ESC'],
    ['MAZDA', 'CX-8', 2020, 'Mazda|CX-8'],
    ['TOYOTA', 'GRAND CAMRY', 2005, 'Toyota|GRAND CAMRY'],
    ['CHEVROLET', 'TRAILER', 2005, 'Chevrolet|TRAILER'],
    ['FORD', 'TRACTOR', 1995, 'Ford|TRACTOR'],
    ['CHEVROLET', 'HEAVY DUTY TRUCK', 1995, 'Chevrolet|HEAVY DUTY TRUCK'],
    ['PLYMOUTH', 'STATION WAGON', 1979, 'Plymouth|STATION WAGON'],
    ['EAGLE TRAILERS', 'UTILITY', 2005, 'EAGLE TRAILERS|UTILITY'],
    ['HYUNDAI TRANSLEAD INC', 'DRY VAN', 2016, 'HYUNDAI TRANSLEAD INC|DRY VAN'],
    ['MERCURY MARINE', 'OUTBOARD', 2008, 'MERCURY MARINE|OUTBOARD'],
    ['FORD MOTOR COMPANY', 'LOUISVILLE', 1995, 'Ford|LOUISVILLE'],
    ['POLARIS', 'RANGER', 2010, 'POLARIS|RANGER'],
    ['VANTAGE', 'VANGO', 2012, 'VANTAGE|VANGO'],
    ['OUTBACK', 'KEYSTONE', 2010, 'OUTBACK|KEYSTONE'],
    ['AMERICAN HAULER', 'FALCON', 2010, 'AMERICAN HAULER|FALCON'],
    ['FORD TRUCK', 'LOUISVILLE', 1995, 'Ford|LOUISVILLE'],
    ['', 'TOYOTA  Hiace', 2000, 'Toyota|Hiace'],
    ['', '1500', 2004, 'Unknown|1500'],
    ['', 'LS', 2002, 'Unknown|LS'],
    ['', 'COUPE', 1995, 'Unknown|COUPE'],
  ])('%s %s of %i is kept as %s and reported', (make, model, year, expected) => {
    const stored = catalogue.resolveListing({ make, model, year });
    expect(`${stored.make}|${stored.model}`).toBe(expected);
    expect(stored.recognised).toBe(false);
  });
});

describe('a missing name', () => {
  it.each([
    ['FORD', '', 'Ford'],
    ['RAM', 'N/A', 'Ram'],
    ['', 'MG', 'MG'],
    ['', 'STUDEBAKE', 'Studebaker'],
    ['PONTIAC', 'PONTIAC', 'Pontiac'],
    [null, 'UNKNOWN', 'Unknown'],
  ])('in %s %s is Unknown, and not reported', (make, model, storedMake) => {
    expect(catalogue.resolveListing({ make, model, year: 1960 })).toEqual({
      make: storedMake,
      model: 'Unknown',
      trim: null,
      recognised: true,
    });
  });
});

describe("a VIN's start", () => {
  it.each([
    ['', 'S10/S15/SONOMA', 1998, '1GTCS1441W8500001', 'GMC|Sonoma'],
    ['', 'NEON', 1998, '1P3ES47C1WD500001', 'Plymouth|Neon'],
    ['', '1500', 2004, '1GCEC14X14Z500001', 'Chevrolet|Silverado 1500'],
    ['', 'LS', 2002, '1LNHM87A12Y500001', 'Lincoln|LS'],
    ['', '', 1998, '1HGEJ6671WL500001', 'Honda|Unknown'],
    ['PLYMOUTH', 'PATRIOT', 2009, '1J4FT28B19D500001', 'Jeep|Patriot'],
    ['HONDA', 'CIVIC', 1998, '1FAFP4041WF500001', 'Honda|Civic'],
    ['', 'BLAZER S10/JIMMY S15', 1998, '1GCCS1441W8500001', 'Chevrolet|S-10 Blazer / S-10'],
    ['', 'MULO', 2008, '1G1ZK57B68F500001', 'Chevrolet|MULO'],
    ['', 'MALBU', 2008, '1G1ZK57B68F500001', 'Chevrolet|Malibu'],
    ['', 'CAMRY', 2008, '1G1ZK57B68F500001', 'Toyota|Camry'],
    ['SUBARU', 'LEGACY', 2006, '4S4BP61C167500001', 'Subaru|Legacy / Outback'],
    ['SUBARU', 'LEGACY', 2006, '4S3BL616167500001', 'Subaru|Legacy'],
  ])('makes %s %s of %i with %s a %s', (make, model, year, vin, expected) => {
    const stored = catalogue.resolveListing({ make, model, year, vin });
    expect(`${stored.make}|${stored.model}`).toBe(expected);
  });
});

describe('a valid VIN', () => {
  const valid = (start) => {
    const vin = `${start}500001`;
    return vin.replace('_', checkDigit(vin.replace('_', '0')));
  };

  it.each([
    ['SUBARU', 'LEGACY', 2006, '4S4BP61C_67', 'Subaru|Outback'],
    ['SUBARU', 'LEGACY/OUTBACK', 2006, '4S3BL616_67', 'Subaru|Legacy'],
    ['CHEVROLET', 'SILVERADO', 2004, '1GCHK23U_4F', 'Chevrolet|Silverado 2500'],
    ['CHEVROLET', 'SILVERADO', 1995, '1GCEK19K_SE', 'Chevrolet|C/K 1500 / Silverado'],
    ['HONDA', '', 1998, '1HGEJ667_WL', 'Honda|Civic'],
    ['', '', 1998, '1HGEJ667_WL', 'Honda|Civic'],
    ['CHEVROLET', 'MULO', 2008, '1G1ZK57B_8F', 'Chevrolet|Malibu'],
  ])('settles %s %s of %i, with %s, as %s', (make, model, year, start, expected) => {
    const stored = catalogue.resolveListing({ make, model, year, vin: valid(start) });
    expect(`${stored.make}|${stored.model}`).toBe(expected);
    expect(stored.recognised).toBe(true);
  });

  it.each([
    ['a name that is spelled out', 'HONDA', 'ACCORD', 1998, '1HGEJ667_WL', 'Accord'],
    ['another variant', 'CHEVROLET', 'SILVERADO 1500', 2004, '1GCHK23U_4F', 'Silverado 1500'],
    ['another year', 'CHEVROLET', 'SILVERADO', 2005, '1GCHK23U_4F', 'Silverado'],
    ['another make', 'FORD', '', 1998, '1HGEJ667_WL', 'Unknown'],
  ])('does not overrule %s', (_, make, model, year, start, expected) => {
    expect(catalogue.resolveListing({ make, model, year, vin: valid(start) }).model).toBe(expected);
  });
});

describe('the trim', () => {
  it.each([
    ['HONDA', 'CIVIC DX 4DR', 'DX'],
    ['JEEP', 'GR CHEROKEE LAREDO 4X4', 'Laredo'],
    ['FORD', 'F250SD PICKUP', 'SD'],
    ['BMW', '325CI', '325CI'],
    ['PONTIAC', 'TRANS-AM', 'Trans Am'],
    ['DODGE', 'NEON-DODG', null],
  ])('of %s %s is %s', (make, model, trim) => {
    expect(catalogue.resolveListing({ make, model, year: 2001 }).trim).toBe(trim);
  });
});
