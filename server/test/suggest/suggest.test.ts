import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { loadCatalogue } from '../../src/catalogue';
import { createSuggester } from '../../src/suggest';
import { catalogue, inventoryOf, suggest } from './suggester';

const labels = (text, from = suggest) => from(text).map(({ label }) => label);
const readsFirst = (cases) =>
  it.each(cases)('reads %j as %s', (text, label) => expect(labels(text)[0]).toBe(label));

it('fills in every field of the form', () => {
  expect(suggest('96-00 honda civic')[0]).toMatchObject({
    label: '1996–2000 Honda Civic',
    make: 'Honda',
    model: 'Civic',
    year_from: 1996,
    year_to: 2000,
  });
  expect(suggest('f150')).toMatchObject([
    { label: 'Ford F-150', make: 'Ford', model: 'F-150', year_from: null, year_to: null },
  ]);
  expect(suggest('1996-2000')).toMatchObject([
    { label: 'Any make, 1996–2000', make: null, model: null, year_from: 1996, year_to: 2000 },
  ]);
});

it("keeps users' words out of the memory of listings", () => {
  const remembering = vi.spyOn(catalogue, 'resolveListing');
  onTestFinished(() => remembering.mockRestore());
  expect(labels('02 hnda acord')[0]).toBe('2002 Honda Accord');
  expect(remembering).not.toHaveBeenCalled();
});

describe('names', () => {
  readsFirst([
    ['2003 chevy silverado 1500', '2003 Chevrolet Silverado 1500'],
    ['03 silverado', '2003 Chevrolet Silverado'],
    ['silverado 1500 2003', '2003 Chevrolet Silverado 1500'],
    ['  HONDA   Civic ', 'Honda Civic'],
    ['ｃｉｖｉｃ', 'Honda Civic'],
    ['citroën', 'Citroen'],
    ['f 150', 'Ford F-150'],
    ['f250sd', 'Ford F-250'],
    ['325xi', 'BMW 325i'],
    ['crown vic', 'Ford Crown Victoria'],
    ['town and country', 'Chrysler Town & Country'],
    ['vw bug', 'Volkswagen Beetle'],
    ['cherokee', 'Jeep Cherokee'],
    ['grand cherokee 1999', '1999 Jeep Grand Cherokee'],
    ['honda camry', 'Toyota Camry'],
    ['neon', 'Dodge Neon'],
    ['geo metro', 'Geo Metro'],
    ['chevy metro', 'Chevrolet Metro'],
    ['94-01 teg gsr', '1994–2001 Acura Integra'],
    ['3/4 ton burb', 'Chevrolet Suburban 2500'],
  ]);

  it("knows the operator's aliases", () => {
    const alias = { listedMake: '', listedModel: 'Blorp', make: 'Honda', model: 'Civic' };
    expect(labels('98 blorp', createSuggester(loadCatalogue([alias]), []))).toEqual([
      '1998 Honda Civic',
    ]);
  });

  it.each(['', '   ', 'xyzzy', '2003 xyzzy', 'door', '?!', '🚗'])('has nothing for %j', (text) => {
    expect(suggest(text)).toEqual([]);
  });
});

describe('years', () => {
  readsFirst([
    ['98 civic', '1998 Honda Civic'],
    ['’98 civic', '1998 Honda Civic'],
    ['98civic', '1998 Honda Civic'],
    ['civic, 1998.', '1998 Honda Civic'],
    ['miata 1990 to 1997', '1990–1997 Mazda MX-5 Miata'],
    ['1990–97 miata', '1990–1997 Mazda MX-5 Miata'],
    ['civic 96 - 00', '1996–2000 Honda Civic'],
    ['civic 1996 2000', '1996–2000 Honda Civic'],
    ['civic 2000-1996', '1996–2000 Honda Civic'],
    ['civic between 96 and 00', '1996–2000 Honda Civic'],
    ['civic 1996-200', '1996 Honda Civic'],
    ['early 2000s camry', '2000–2004 Toyota Camry'],
    ['mid-90s ranger', '1993–1997 Ford Ranger'],
    ["late 90's civic", '1996–1999 Honda Civic'],
    ['90s miata', '1990–1999 Mazda MX-5 Miata'],
    ['civic 2005+', 'Honda Civic, 2005 or newer'],
    ['civic 05 and up', 'Honda Civic, 2005 or newer'],
    ['2005 civic or newer', 'Honda Civic, 2005 or newer'],
    ['civic after 2005', 'Honda Civic, 2006 or newer'],
    ['pre-2000 civic', 'Honda Civic, 1999 or older'],
    ['civic 2000 or older', 'Honda Civic, 2000 or older'],
    ['1948 ford', 'Ford, 1950 or older'],
    ['03 04 05 civic', '2003–2005 Honda Civic'],
    ['98, 99 or 00 civic', '1998–2000 Honda Civic'],
    ['1999.5 jetta', '1999 Volkswagen Jetta'],
    ["accord '16 wheels", '2016 Honda Accord'],
    ['civic 2999', 'Honda Civic'],
    ['2003', 'Any make, 2003'],
  ]);

  it('takes two digits for this century up to the next model year', () => {
    vi.useFakeTimers({ now: new Date('2030-06-01') });
    onTestFinished(() => void vi.useRealTimers());
    expect(labels('31 ford')[0]).toBe('2031 Ford');
    expect(labels('32 ford')[0]).toBe('Ford, 1950 or older');
  });
});

describe('a name that depends on the year', () => {
  readsFirst([
    ['95 silverado', '1995 Chevrolet C/K'],
    ['95 chevy 1500', '1995 Chevrolet C/K 1500'],
    ['03 chevy 1500', '2003 Chevrolet Silverado 1500'],
    ['2000 chrysler 300', '2000 Chrysler 300M'],
    ['2012 dodge ram 1500', '2012 Ram 1500'],
  ]);
});

describe('models that look like numbers', () => {
  readsFirst([
    ['mazda 3', 'Mazda Mazda3'],
    ['06 mazda 3', '2006 Mazda Mazda3'],
    ['626', 'Mazda 626'],
    ['chrysler 300', 'Chrysler 300'],
    ['ram 1500', 'Dodge Ram 1500'],
    ['saab 9-3', 'Saab 9-3'],
    ['03 saab 9 3', '2003 Saab 9-3'],
    ['s 10', 'Chevrolet S-10'],
    ['1974 bmw 2002', '1974 BMW 2002'],
    ['92 olds 98', '1992 Oldsmobile Ninety-Eight'],
    ['2002 bmw 325i', '2002 BMW 325i'],
  ]);

  it.each([
    ['olds 98', ['Oldsmobile Ninety-Eight', '1998 Oldsmobile']],
    ['98 olds', ['1998 Oldsmobile', 'Oldsmobile Ninety-Eight']],
    ['bmw 2002', ['BMW 2002', '2002 BMW']],
    ['2002 bmw', ['2002 BMW', 'BMW 2002']],
    ['2002', ['Any make, 2002', 'BMW 2002']],
  ])('offers both readings of %j', (text, both) => {
    expect(labels(text)).toEqual(both);
  });
});

describe('half-typed words', () => {
  readsFirst([
    ['03 silv', '2003 Chevrolet Silverado'],
    ['03 silverado 15', '2003 Chevrolet Silverado 1500'],
    ['honda c', 'Honda Civic'],
    ['grand cher', 'Jeep Grand Cherokee'],
    ['mia', 'Mazda MX-5 Miata'],
    ['f1', 'Ford F-150'],
    ['exp', 'Ford Explorer'],
    ['2003 fo', '2003 Ford'],
    ['chev silv 03', '2003 Chevrolet Silverado'],
  ]);

  it('ranks by the vehicles listed', () => {
    const camaros = createSuggester(
      catalogue,
      inventoryOf({ 'Chevrolet|Camaro': 9, 'Toyota|Camry': 8 }),
    );
    expect(labels('cam').slice(0, 2)).toEqual(['Toyota Camry', 'Chevrolet Camaro']);
    expect(labels('cam', camaros).slice(0, 2)).toEqual(['Chevrolet Camaro', 'Toyota Camry']);
  });

  it('follows a make with its listed models', () => {
    expect(labels('honda')).toEqual(['Honda', 'Honda Civic', 'Honda Accord', 'Honda CR-V']);
  });

  it('follows a family with its variants of that year', () => {
    expect(labels('2000 silverado').filter((label) => label.includes('Silverado'))).toEqual([
      '2000 Chevrolet Silverado',
      '2000 Chevrolet Silverado 1500',
      '2000 Chevrolet Silverado 2500',
    ]);
  });

  it('does not run a whole name on into another', () => {
    expect(labels('ranger')).toEqual(['Ford Ranger', 'Edsel Ranger']);
    expect(labels('range ro')[0]).toBe('Land Rover Range Rover');
  });
});

describe('typos', () => {
  readsFirst([
    ['civc', 'Honda Civic'],
    ['03 silverdo 1500', '2003 Chevrolet Silverado 1500'],
    ['hnda acord', 'Honda Accord'],
    ['toyta cam', 'Toyota Camry'],
    ['carolla', 'Toyota Corolla'],
    ['miatta', 'Mazda MX-5 Miata'],
    ['chevorlet impalla', 'Chevrolet Impala'],
    ['honda oddessy', 'Honda Odyssey'],
    ['gmc serria', 'GMC Sierra'],
  ]);

  it('never takes a digit for one', () => {
    expect(labels('f250')).toEqual(['Ford F-250']);
  });
});

describe('words around the vehicle', () => {
  readsFirst([
    ['door for a 2003 silverado', '2003 Chevrolet Silverado'],
    ['left front fender 2004 ford f-150 xlt 4x4', '2004 Ford F-150, 4WD'],
    ['2003 silverado 5.3 engine', '2003 Chevrolet Silverado, 5.3L'],
    ['spark plug for civic', 'Honda Civic'],
    ['door to fit honda accord', 'Honda Accord'],
    ['2 door civic 99', '1999 Honda Civic, 2-door'],
    ['hood for a honda fit', 'Honda Fit'],
    ['2014 spark', '2014 Chevrolet Spark'],
    ['mirror for 99 town car', '1999 Lincoln Town Car'],
  ]);

  it('does not offer other cars for a trim or a part', () => {
    expect(labels('accord ex')).toEqual(['Honda Accord']);
    expect(labels('accord front')).toEqual(['Honda Accord']);
  });
});
