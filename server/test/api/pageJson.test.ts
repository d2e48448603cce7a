import { vehiclePageSchema } from '@junkyard/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { CarRow } from '../../src/db/carRows';
import { CarTexts } from '../../src/search/carTexts';
import { pageJson } from '../../src/search/pageJson';

const ID = '3f0c1a52-7b1e-4c56-9d0a-2f6a8e4b7c19';
const INSTANT = '2025-03-12T18:00:00.000Z';
const CAR: CarRow = {
  ...{ id: ID, yard_id: ID, seq: 1, year: 2004, make: 'Honda', model: 'Civic', trim: null },
  ...{ listed_make: 'HONDA', listed_model: 'CIVIC', color: null, vin: null, row_label: null },
  ...{ stock_number: null, engine: null, transmission: null, image_url: null, removed_at: null },
  ...{ added_at: INSTANT, added_source: 'unknown', first_seen_at: INSTANT, is_arrival: false },
  earlier_dates: null,
};

const text = fc.option(fc.oneof(fc.string({ unit: 'binary' }), fc.constant(',"vin":"\t\\')));
const details = fc.record({
  stock_number: text,
  row_label: text,
  engine: text,
  image_url: fc.option(fc.constant('https://example.com/car.jpg'), { freq: 2 }),
});

test('a page gives back any text as it was stored, and outlasts the next page', () => {
  const givesBack = fc.property(fc.array(details, { maxLength: 50 }), (stored) => {
    const texts = new CarTexts();
    stored.forEach((car, slot) => texts.set(slot, { ...CAR, ...car }));
    const cars = stored.map((_, slot) => ({ slot }));
    const page = pageJson(texts, { cars, total: cars.length, headSeq: 1 });
    pageJson(texts, { cars: [], total: 0, headSeq: 0 });
    expect(vehiclePageSchema.parse(JSON.parse(page.toString())).items).toMatchObject(stored);
  });
  fc.assert(givesBack, { seed: 1 });
});

test('a VIN is read apart from a stock number that looks like one', () => {
  const texts = new CarTexts();
  texts.set(0, { ...CAR, vin: '1HGEJ6674WL012345', stock_number: ',"vin":"2HG"' });
  texts.set(1, { ...CAR, stock_number: '1HGEJ6674WL012345' });
  expect([0, 1].map((slot) => texts.vinWith(slot, '1HGEJ'))).toEqual(['1HGEJ6674WL012345', null]);
});
