import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { loadCatalogue } from '../../src/catalogue';
import { generationsOf } from '../../src/generations';

/** Names as yards write them, with first, last and changeover years in which they turn up. */
const { data: listed } = Papa.parse(
  readFileSync(new URL('fixtures/listed-years.csv', import.meta.url), 'utf8'),
  { header: true, skipEmptyLines: true },
);
const catalogue = loadCatalogue();

it.each(listed)('has a generation for $make $model in $years', ({ make, model, years }) => {
  const without = years
    .split(' ')
    .map(Number)
    .filter((year) => {
      const car = catalogue.resolveListing({ make, model, year });
      return !generationsOf(car.make, car.model).some(
        ({ year_from, year_to }) => year_from <= year && year <= year_to,
      );
    });
  expect(without).toEqual([]);
});
