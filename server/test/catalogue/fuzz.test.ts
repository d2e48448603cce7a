import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { COLOR_NAMES, MAX_NAME_LENGTH } from '@junkyard/contract';
import { cleanVin, foldColor, loadCatalogue } from '../../src/catalogue';
import { fuzzing } from '../support/fuzzing';

const SEED = 20_260_301;
const catalogue = loadCatalogue();
const cars = catalogue
  .makes()
  .flatMap((make) =>
    catalogue.models(make).map(({ name, years }) => ({ make, model: name, year: years[0].to })),
  );
const car = fc.constantFrom(...cars);

const anyText = fc.string({ unit: 'binary', maxLength: 40 });
const word = fc.oneof(
  car.map(({ make }) => make),
  car.map(({ model }) => model),
  car.chain(({ model }) => fc.nat(9).map((length) => model.slice(0, length))),
  fc.constantFrom('/', ' / ', 'VAN', 'PU', 'T', '1500', '4X4', '(', 'OR', 'N/A', '__proto__', '&'),
  anyText,
);
const name = fc
  .tuple(fc.array(word, { maxLength: 4 }), fc.constantFrom(' ', '', '-'))
  .map(([words, joiner]) => words.join(joiner));
const listing = fc.record({
  make: fc.oneof(
    name,
    car.map(({ make }) => make),
  ),
  model: name,
  year: fc.option(fc.integer({ min: 1900, max: 2030 })),
  vin: fc.option(fc.oneof(anyText, fc.constantFrom('1GCEC14X14Z500001', '1C4RJFAG1EC500001'))),
});

function check(numRuns, ...args) {
  fc.assert(fc.property(...args), fuzzing(SEED, numRuns));
}

describe('the resolver', () => {
  it('stores any row under names that a search finds', () => {
    check(2500, listing, (row) => {
      const { make, model } = catalogue.resolveListing(row);
      expect(make && model).not.toBe('');
      expect(Math.max(make.length, model.length)).toBeLessThanOrEqual(MAX_NAME_LENGTH);
      expect(catalogue.matcher(make)(make, model)).toBe('exact');
      expect(catalogue.matcher(make, model)(make, model)).not.toBeNull();
    });
  });

  it('ignores case, spacing and punctuation', () => {
    const gap = fc.constantFrom(' ', '  ', '-', '_', '\u00a0', '\t');
    check(1000, car, gap, fc.boolean(), (row, between, isLower) => {
      const rewrite = (text) =>
        ` ${text.replace(/[ -]/g, between)}. `[isLower ? 'toLowerCase' : 'toUpperCase']();
      const written = { ...row, make: rewrite(row.make), model: rewrite(row.model) };
      expect(catalogue.resolveListing(written)).toEqual(catalogue.resolveListing(row));
    });
  });

  it('never takes a name cut to nine letters for a car that it is not the start of', () => {
    const letters = (text) => text.toUpperCase().replace(/[^A-Z\d]/g, '');
    const long = cars.filter(({ model }) => letters(model).length > 9);
    const wrong = long.flatMap((row) => {
      const cut = letters(row.model).slice(0, 9);
      const stored = catalogue.resolveListing({ ...row, model: cut });
      const isRight = catalogue.matcher(row.make, row.model)(stored.make, stored.model);
      const sharesStart = cut.startsWith(letters(stored.model).slice(0, 9));
      const isOther = stored.recognised && !isRight && !sharesStart;
      return isOther ? [`${row.model}: ${stored.model}`] : [];
    });
    expect(long.length).toBeGreaterThan(100);
    expect(wrong).toEqual([]);
  });

  it('copes with a very long name', () => {
    const stored = catalogue.resolveListing({ make: 'FORD', model: 'X/1 ('.repeat(200_000) });
    expect(stored).toMatchObject({ make: 'Ford', recognised: false });
    expect(stored.model.length).toBeLessThanOrEqual(MAX_NAME_LENGTH);
  });
});

describe('the pickers', () => {
  it('reach every listed vehicle, and offer no name that finds none', () => {
    check(60, fc.array(fc.oneof(car, listing), { maxLength: 12 }), (rows) => {
      const inventory = rows.map((row) => ({ ...catalogue.resolveListing(row), count: 1 }));
      const reached = new Set();
      for (const { name: make } of catalogue.countMakes(inventory)) {
        for (const { name: model, count } of catalogue.countModels(make, inventory)) {
          const matches = catalogue.matcher(make, model);
          const found = inventory.filter((each) => matches(each.make, each.model));
          expect(count).toBeGreaterThan(0);
          expect(count).toBe(found.length);
          found.forEach((each) => reached.add(each));
        }
      }
      expect(reached.size).toBe(inventory.length);
    });
  });
});

describe('colors and VINs', () => {
  it('give a valid value or none for any text', () => {
    const text = fc.oneof(anyText, fc.stringMatching(/^[A-Za-z\d -]{0,20}$/));
    check(1000, text, (written) => {
      expect([...COLOR_NAMES, null]).toContain(foldColor(written));
      const vin = cleanVin(written);
      expect(vin ?? 'EMPTY').toMatch(/^[A-Z\d]{5,19}$/);
      expect(cleanVin(vin)).toBe(vin);
    });
  });
});
