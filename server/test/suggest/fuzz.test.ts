import { FIRST_SEARCH_YEAR, MAX_CHOICES, suggestionSchema } from '@junkyard/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { catalogue, suggest } from './suggester';
import { fuzzing } from '../support/fuzzing';

const lastYear = new Date().getUTCFullYear() + 1;
const models = catalogue
  .makes()
  .flatMap((make) => catalogue.models(make).map((model) => ({ make, ...model })));
const modelNames = new Set(models.map(({ make, name }) => `${make} ${name}`));

const fragment = fc.oneof(
  fc.constantFrom(...models.flatMap(({ make, name }) => [make, name])),
  fc.constantFrom(
    ...'- to + s / and or newer before < >= for door constructor __proto__ , & 5.3 ls hemi k24 e46 xj 4x4 gen silver'.split(
      ' ',
    ),
  ),
  fc.integer({ min: 0, max: 2100 }).map(String),
  fc.integer({ min: 1900, max: 2040 }).map(String),
  fc.stringMatching(/^(1G1|2HG|8ZZ)[A-Z0-9]{5,15}$/),
  fc.string({ unit: 'binary', maxLength: 6 }),
);
const anyText = fc.oneof(
  fc
    .tuple(fc.array(fragment, { maxLength: 8 }), fc.constantFrom(' ', ' ', '', '-'))
    .map(([parts, gap]) => parts.join(gap)),
  fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
  fragment.map((part) => `${part} `.repeat(200)),
);

it('answers any text with a few different searches that the form accepts', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const found = suggest(text);
      expect(found.length).toBeLessThanOrEqual(8);
      expect(new Set(found.map(({ label }) => label)).size).toBe(found.length);
      for (const { label, make, model, year_from, year_to, any_of } of found.map((one) =>
        suggestionSchema.parse(one),
      )) {
        expect(any_of?.length ?? 2).toSatisfy((count) => count >= 2 && count <= MAX_CHOICES);
        expect(label).not.toMatch(/^$|null|undefined|NaN|Infinity/);
        expect(model === null || modelNames.has(`${make} ${model}`)).toBe(true);
        const years = [FIRST_SEARCH_YEAR, year_from, year_to, lastYear].filter(Boolean);
        expect(years).toEqual(years.toSorted((a, b) => a - b));
      }
    }),
    fuzzing(4, 1500),
  );
});

it('puts first every model of the catalogue that is typed in full with a year of its own', () => {
  const missed = models.flatMap(({ make, name, years }) => {
    const year = Math.max(years[0].to, FIRST_SEARCH_YEAR);
    const text = `${year} ${make} ${name}`;
    const [first] = suggest(text);
    const isRight =
      first?.year_to === year &&
      first.model !== null &&
      catalogue.matcher(make, name)(first.make, first.model) === 'exact' &&
      catalogue.matcher(first.make, first.model)(make, name) === 'exact';
    return isRight || years[0].to < FIRST_SEARCH_YEAR ? [] : `${text}: ${first?.label}`;
  });
  expect(missed).toEqual([]);
});

it('reads the same car whatever the case, the order and the part words', () => {
  const car = fc.constantFrom('honda civic', 'f150', 'jeep grand cherokee', 'chevy silverado 1500');
  const year = fc.constantFrom('03', '2003', '01-04', '2001 to 2004');
  const aside = fc.constantFrom('', 'door', 'left mirror', 'need a hood for', 'trans', 'rear seat');
  fc.assert(
    fc.property(
      fc.tuple(car, year, aside).chain((parts) =>
        fc.tuple(
          fc.constant(parts),
          fc
            .shuffledSubarray(parts, { minLength: 3 })
            .chain((order) => fc.mixedCase(fc.constant(order.join(' ')))),
        ),
      ),
      ([[name, years], typed]) => {
        expect(suggest(typed)[0].label).toBe(suggest(`${years} ${name}`)[0].label);
      },
    ),
    fuzzing(4, 300),
  );
});
