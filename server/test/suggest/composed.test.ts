import fc from 'fast-check';
import { expect, it } from 'vitest';
import { FIRST_SEARCH_YEAR } from '@junkyard/contract';
import { fuzzing } from '../support/fuzzing';
import { catalogue, suggest } from './suggester';

const models = catalogue
  .makes()
  .flatMap((make) => catalogue.models(make).map((model) => ({ make, ...model })))
  .filter(({ years }) => years.at(-1).to >= FIRST_SEARCH_YEAR);

const oneOf = (words) => fc.constantFrom(...words.split('|'));
const sometimes = (words) => fc.oneof(fc.constant(''), oneOf(words));
const ORDERS = [
  'year make model trim attribute part',
  'attribute year make model trim part',
  'part for year make model trim attribute',
  'make model trim year attribute part',
  'make model year trim part attribute',
];

const phrases = fc.record({
  vehicle: fc.constantFrom(...models),
  yearShare: fc.double({ min: 0, max: 1, noNaN: true }),
  isYearShort: fc.boolean(),
  hasMake: fc.boolean(),
  trim: sometimes(
    'ls|lt|le|se|ex|lx|dx|gt|gl|gls|sl|s|xlt|slt|sxt|sr5|limited|base|touring|premium',
  ),
  attribute: sometimes('silver|black|red|4x4|awd|2wd|4 door|2dr|v6|v8|4 cyl|5.3|2.4l|sedan|diesel'),
  part: sometimes(
    'door|left fender|hood|engine|rear bumper|16 inch wheels|5 speed transmission|tail light|driver side mirror|leaf springs',
  ),
  order: fc.constantFrom(...ORDERS),
});

const wasSold = ({ years }, year) => years.some(({ from, to }) => from <= year && year <= to);

function compose({ vehicle, yearShare, isYearShort, hasMake, order, ...words }) {
  const { from, to } = vehicle.years.at(-1);
  const first = Math.max(from, FIRST_SEARCH_YEAR);
  const year = first + Math.round(yearShare * (to - first));
  // Nobody types "300" or "Van" with no make, nor a name that two makes sold that year.
  const isShared = models.some(
    (other) => other !== vehicle && other.name === vehicle.name && wasSold(other, year),
  );
  const needsMake = isShared || /^(\d+|.{1,2}|Pickup|Van|Coupe)$/.test(vehicle.name);
  const parts = {
    ...words,
    year: isYearShort ? String(year).slice(2) : year,
    make: hasMake || needsMake ? vehicle.make : '',
    model: vehicle.name,
    for: words.part && 'for a',
  };
  const text = order
    .split(' ')
    .map((name) => parts[name])
    .filter(Boolean)
    .join(' ')
    .toLowerCase();
  return { text, year, vehicle };
}

it('puts the right model and year first for 99% of phrases composed from the catalogue', () => {
  const sample = fc.sample(phrases, fuzzing(18, 3000)).map(compose);
  const missed = sample.flatMap(({ text, year, vehicle: { make, name } }) => {
    const [first] = suggest(text);
    const isRight =
      first?.model &&
      !first.any_of &&
      first.year_from === year &&
      first.year_to === year &&
      catalogue.matcher(make, name)(first.make, first.model) === 'exact' &&
      catalogue.matcher(first.make, first.model)(make, name) === 'exact';
    return isRight ? [] : `${text}: ${first?.label}`;
  });

  expect(missed.length / sample.length, missed.join('\n')).toBeLessThan(0.01);
});
