import { describe, expect, it } from 'vitest';
import { findAttributeWords, listingAttributes, readAttributeWords } from '../../src/attributes';
import { madeUpVin } from '../vin/madeUpVin';

describe('words for attributes', () => {
  it.each([
    ['4x4', { drive: '4WD' }],
    ['All-Wheel Drive', { drive: '4WD' }],
    ['RWD', { drive: '2WD' }],
    ['2DR CPE', { doors: 2, body: 'Coupe' }],
    ['four door', { doors: 4 }],
    ['crew cab', { body: 'Pickup' }],
    ['mini van', { body: 'Minivan' }],
    ['5.3L V8', { engine_liters: 5.3, cylinders: 8 }],
    ['5.3v8', { engine_liters: 5.3, cylinders: 8 }],
    ['L4, 2.3L', { engine_liters: 2.3, cylinders: 4 }],
    ['2.4 L4', { engine_liters: 2.4, cylinders: 4 }],
    ['5300cc', { engine_liters: 5.3 }],
    ['302 CID', { engine_liters: 5 }],
    ['six cylinder', { cylinders: 6 }],
    ['7.3 powerstroke', { engine_liters: 7.3, fuel: 'Diesel' }],
    ['gas/electric', { fuel: 'Hybrid' }],
    ['flex fuel', { fuel: 'Gasoline' }],
  ])('reads %s', (text, values) => {
    expect(readAttributeWords(text)).toEqual(values);
  });

  it.each([
    'caravan',
    'grand wagoneer',
    '4.10 gears',
    '6.5 ft bed',
    'gas tank',
    '1.2.3',
    '2WD or 4WD',
  ])('finds nothing certain in %s', (text) => {
    expect(readAttributeWords(text)).toEqual({});
  });

  it('says where the words stand', () => {
    expect(findAttributeWords('04 civic 4 door mirror')).toEqual([
      { start: 9, end: 15, values: { doors: 4 } },
    ]);
  });
});

describe("a listing's attributes", () => {
  const tahoe = { make: 'Chevrolet', year: 2003, vin: madeUpVin('1GNEK13T', 2003) };
  const noVin = { ...tahoe, vin: null };

  it('come from the VIN, and say so', () => {
    expect(listingAttributes({ ...tahoe, color: 'Silver' })).toMatchObject({
      color: 'Silver',
      body: 'SUV',
      engine_liters: 5.3,
      engine_code: 'LM7',
      drive: '4WD',
      from_vin: ['body', 'doors', 'engine_liters', 'cylinders', 'engine_code', 'fuel', 'drive'],
    });
  });

  it("come from the yard's columns first", () => {
    expect(listingAttributes({ ...tahoe, drive: 'Rear', engine: '5.3L' })).toMatchObject({
      drive: '2WD',
      engine_code: 'LM7',
      from_vin: ['body', 'doors', 'cylinders', 'engine_code', 'fuel'],
    });
  });

  it.each([
    [{ engine: '6.0L' }, { engine_liters: 6, cylinders: null }],
    [{ cylinders: '6' }, { engine_liters: null, cylinders: 6 }],
    [{ fuel: 'Diesel' }, { engine_liters: null, fuel: 'Diesel' }],
    [{ engine: 'LQ4' }, { engine_liters: null, engine_code: 'LQ4' }],
  ])("take nothing of the VIN's engine when the yard says %o", (columns, values) => {
    expect(listingAttributes({ ...tahoe, ...columns })).toMatchObject({
      engine_code: null,
      ...values,
      from_vin: ['body', 'doors', 'drive'],
    });
  });

  it.each([
    [{ body: '4DR SEDAN' }, { body: 'Sedan', doors: 4 }],
    [{ body: 'Sport Utility' }, { body: 'SUV' }],
    [{ body: 'Truck' }, { body: 'Pickup' }],
    [
      { doors: '2', cylinders: 'V6', fuel: 'GAS' },
      { doors: 2, cylinders: 6, fuel: 'Gasoline' },
    ],
    [{ engine: '350 V8' }, { engine_liters: 5.7, cylinders: 8 }],
    [{ engine: '1.6L V8' }, { engine_liters: 1.6, cylinders: null }],
    [
      { body: 'n/a', doors: '40', cylinders: '0' },
      { body: null, doors: null, cylinders: null },
    ],
  ])('read the columns %o', (columns, values) => {
    expect(listingAttributes({ ...noVin, ...columns })).toMatchObject({ ...values, from_vin: [] });
  });

  it("take nothing from another vehicle's VIN", () => {
    expect(listingAttributes({ ...tahoe, make: 'Ford' })).toMatchObject({
      body: null,
      from_vin: [],
      vin_trim: null,
    });
  });
});
