import { vehiclePageSchema } from '@junkyard/contract';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import type { CarRow } from '../../src/db/carRows';
import { CarTexts } from '../../src/search/carTexts';
import { pageJson } from '../../src/search/pageJson';
import { Pieces } from '../../src/search/pieces';
import { fuzzing } from '../support/fuzzing';

const ID = '3f0c1a52-7b1e-4c56-9d0a-2f6a8e4b7c19';
const INSTANT = Date.parse('2025-03-12T18:00:00Z');
const CAR: CarRow = {
  ...{ id: ID, yard_id: ID, seq: 1, year: 2004, make: 'Honda', model: 'Civic', trim: null },
  ...{ listed_make: 'HONDA', listed_model: 'CIVIC', color: null, vin: null, row_label: null },
  ...{ stock_number: null, engine: null, transmission: null, image_url: null, removed_at: null },
  ...{ added_at: INSTANT, added_source: 'unknown', first_seen_at: INSTANT, is_arrival: false },
  earlier_dates: null,
};

// A stored detail is never empty, and holds no control character.
const printable = fc.string({ unit: 'binary' }).filter((text) => /^\P{Cc}+$/u.test(text));
const text = fc.option(fc.oneof(printable, fc.constant(',"vin":"\\')));
const details = fc.record({
  id: fc.uuid(),
  seq: fc.oneof(fc.maxSafeNat(), fc.nat(), fc.constantFrom(1e9, 1e9 + 7, 999_999_999)),
  vin: text,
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
  fc.assert(givesBack, fuzzing(1, 100));
});

test('the room of a deleted car is used again, and leaves its neighbours as they were', () => {
  const edits = fc.array(fc.tuple(fc.nat(20), details), { minLength: 50, maxLength: 200 });
  const keepsEach = fc.property(edits, (steps) => {
    const texts = new CarTexts();
    const stored = new Map<number, object>();
    for (const [slot, car] of steps) {
      if (stored.has(slot)) texts.delete(slot);
      texts.set(slot, { ...CAR, ...car });
      stored.set(slot, car);
    }
    const cars = [...stored.keys()].map((slot) => ({ slot }));
    const page = pageJson(texts, { cars, total: cars.length, headSeq: 1 });
    expect(JSON.parse(page.toString()).items).toMatchObject([...stored.values()]);
  });
  fc.assert(keepsEach, fuzzing(1, 30));
});

test('years of loads leave nothing behind of the cars that have gone', () => {
  const add = vi.spyOn(Pieces.prototype, 'add');
  onTestFinished(() => add.mockRestore());
  const texts = new CarTexts();
  const piecesAfterEachLoad = Array.from({ length: 1000 }, (_, load) => {
    texts.set(0, { ...CAR, first_seen_at: INSTANT + load });
    texts.delete(0);
    return new Set(add.mock.results.map(({ value }) => value)).size;
  });
  expect(piecesAfterEachLoad.at(-1)).toBe(piecesAfterEachLoad[0]);
});
