import { describe, expect, it } from 'vitest';
import { decodeVin, decodeVinStart } from '../../src/vin';
import { checkDigit, codedYears } from '../../src/vin/standard';
import { madeUpVin } from './madeUpVin';

const decode = (start: string, year: number, plant?: string) =>
  decodeVin(madeUpVin(start, year, plant), { year });

describe('a whole VIN', () => {
  const civic = madeUpVin('1HGEM229', 2004);

  it('gives the vehicle and its attributes', () => {
    expect(decodeVin(civic)).toEqual({
      make: 'Honda',
      model: 'Civic',
      year: 2004,
      trim: 'EX',
      body: 'Coupe',
      doors: 2,
      engine_liters: 1.7,
      cylinders: 4,
      engine_code: 'D17A2',
      fuel: 'Gasoline',
      drive: '2WD',
    });
  });

  it('gives nothing when it is mistyped, cut short or missing', () => {
    const texts = [civic.replace(/1$/, '2'), civic.slice(0, 16), civic.replace('9', 'É'), '', null];
    expect(texts.map((text) => decodeVin(text))).toEqual(texts.map(() => null));
  });

  it('gives nothing to a listing of another make or year', () => {
    expect(decodeVin(civic, { make: 'Toyota', year: 2004 })).toBeNull();
    expect(decodeVin(civic, { make: 'Honda', year: 2005 })).toBeNull();
    expect(decodeVin(civic, { make: 'Unknown', year: 2004 })?.model).toBe('Civic');
  });

  it.each([
    ['Ram', '1D7RV1CT', 2010],
    ['Toyota', 'JTLKT324', 2005],
    ['Chevrolet / GMC', '1GTEK19T', 2003],
  ])('may be listed under the make %s', (make, start, year) => {
    expect(decodeVin(madeUpVin(start, year), { make, year })?.engine_liters).toBeGreaterThan(1);
  });

  it.each([
    ['2GCEK19T', 2004, 'Silverado 1500'],
    ['1GNFK263', 2009, 'Suburban 1500'],
    ['4S3BH686', 2001, 'Outback'],
    ['4S3BH635', 2001, 'Legacy'],
    ['2D4GP44L', 2006, 'Grand Caravan'],
    ['1G1ZH57B', 2008, 'Malibu'],
    ['JTLKT324', 2005, 'xB'],
  ])('names %s of %i a %s', (start, year, model) => {
    expect(decode(start, year)?.model).toBe(model);
  });

  it('tells a Mercedes wagon from the sedan', () => {
    const bodies = ['WDBUH83J', 'WDBUF83J'].map((start) => decode(start, 2004)?.body);
    expect(bodies).toEqual(['Wagon', 'Sedan']);
  });

  it.each([
    ['cylinders of another engine', '5UXXW5C5', 2015, 3, 6, 'Gasoline'],
    ['a six where the maker has a four of that size', 'JTHBF5C2', 2011, 2.5, 6, 'Gasoline'],
    ['a six where the maker has a five', '1GNDV23L', 2005, 3.5, 6, 'Gasoline'],
    ['that five', '1GCDT136', 2005, 3.5, 5, 'Gasoline'],
    ['a size of another model', '5GZCZ53B', 2003, 3, 6, 'Gasoline'],
    ['a letter with two meanings', '1GCEK19Z', 2007, 5.3, 8, 'Gasoline'],
    ['a diesel filed as a small engine', '1GCHK23D', 2006, 6.6, 8, 'Diesel'],
    ['cylinders of the diesel of that size', '1B7HF13Z', 1999, 5.9, 8, 'Gasoline'],
    ['a diesel of that size', '3B7KF236', 1999, 5.9, 6, 'Diesel'],
    ['a size that its code contradicts', '2T1CF28P', 2002, 3, 6, 'Gasoline'],
    ['no size but in its code', 'YV1RS592', 2006, 2.5, 5, 'Gasoline'],
    ['no cylinders', 'JF1SG656', 2003, 2.5, 4, 'Gasoline'],
    ['a hybrid', 'JTDKB20U', 2006, 1.5, 4, 'Hybrid'],
    ['a hybrid with no code', 'JHMES966', 2004, 1.3, 4, 'Hybrid'],
  ])(
    'gets the engine right where vPIC has %s',
    (_, start, year, engine_liters, cylinders, fuel) => {
      expect(decode(start, year)).toMatchObject({ engine_liters, cylinders, fuel });
    },
  );

  it.each([
    ['2D4GP44L', 2006, 'Minivan'],
    ['1FTRE142', 2003, 'Van'],
    ['3GNEK12T', 2004, 'Pickup'],
    ['4S4BP61C', 2006, 'Wagon'],
    ['1GBJC34R', 1997, 'Pickup'],
  ])('gives %s of %i the body %s', (start, year, body) => {
    expect(decode(start, year)?.body).toBe(body);
  });

  it.each([
    ['1GCEC14X', '1GCEK14X', 2005],
    ['1FTYR10U', '1FTZR15E', 2002],
    ['1D7HA18N', '1D7HU18N', 2004],
    ['1J4GX48S', '1J4GW48S', 2004],
    ['JTEGD21A', 'JTEHD21A', 2003],
    ['JN8AZ08T', 'JN8AZ08W', 2005],
    ['JHLRD684', 'JHLRD784', 2004],
    ['KM8SC13D', 'KM8SC73D', 2004],
  ])('tells the 2WD %s from the 4WD %s', (two, four, year) => {
    expect([decode(two, year)?.drive, decode(four, year)?.drive]).toEqual(['2WD', '4WD']);
  });

  it('leaves out a drive that it does not hold, and a trim that is no short name', () => {
    expect(decode('1GYEE637', 2007)).toMatchObject({ model: 'SRX', drive: null });
    expect(decode('5NPEB4AC', 2011)).toMatchObject({ model: 'Sonata', trim: null });
  });
});

describe("a VIN's beginning", () => {
  it('tells only what all such VINs share', () => {
    expect(decodeVinStart('1HG')).toMatchObject({ make: 'Honda', model: null });
    expect(decodeVinStart('1HGEM2')).toMatchObject({
      model: 'Civic',
      year: null,
      engine_code: null,
    });
    expect(decodeVinStart('1HGEM229')).toMatchObject({ body: 'Coupe', year: null });
    expect(decodeVinStart('1HGEM22904')).toMatchObject({ engine_liters: 1.7, year: 2004 });
    expect(decodeVinStart('ZZZ999')).toBeNull();
  });
});

it('follows the standard for the check digit and the year', () => {
  expect(checkDigit('1M8GDM9AXKP042788')).toBe('X');
  expect(codedYears('1HGEM22904')).toEqual([2004, 2034]);
  expect(codedYears('5NPEB4AC0B')).toEqual([2011, 1981]);
  expect(codedYears('5NPEB4AC0U')).toEqual([]);
});
