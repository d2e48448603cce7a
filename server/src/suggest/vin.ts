import { MAX_TYPED_LENGTH, type Suggestion } from '@junkyard/contract';
import { cleanVin, type StockCount } from '../catalogue';
import { yearsOff } from '../catalogue/data/entries';
import { storedEntries } from '../catalogue/searching/storedNames';
import { makesOfVin, yearOfVin } from '../catalogue/vin';
import { toSuggestion } from './label';
import { ANY_YEAR, searchYears } from './years';

const VIN_LENGTH = 17;
const PATTERN_LENGTH = 8;
const MOST_MODELS = 3;

/** The VIN in a text, typed at least as far as its year, and filled up to its full length. */
export function findVin(text: string): string | null {
  const typed = text.slice(0, MAX_TYPED_LENGTH);
  for (const [word] of typed.matchAll(/(?<![a-z\d])[a-z\d]{10,17}(?![a-z\d])/gi)) {
    const vin = cleanVin(word.padEnd(VIN_LENGTH, '0'));
    const looksWhole = word.length === VIN_LENGTH && /^.{8}[\dx].{3}\d{5}$/i.test(word);
    if (looksWhole || (/\d/.test(word) && makesOfVin(vin).length > 0)) return vin;
  }
  // Spaced out, it could be words: "Grand Cherokee 1999" has 17 characters too.
  const vin = cleanVin(typed);
  return vin?.length === VIN_LENGTH && /\d{5}$/.test(vin) && makesOfVin(vin).length ? vin : null;
}

/** The characters for maker, model, body and engine, which makers keep for years on end. */
export function vinPattern(vin: string | null): string | null {
  return vin?.length === VIN_LENGTH ? vin.slice(0, PATTERN_LENGTH) : null;
}

/** The pattern of the VIN in a typed text, or null when it holds none. */
export function typedVinPattern(text: string): string | null {
  return vinPattern(findVin(text));
}

/** The models of the listed cars that share the VIN's pattern, then its make alone. */
export function suggestFromVin(vin: string, peers: readonly StockCount[]): Suggestion[] {
  const year = yearOfVin(vin);
  const years = year === null ? ANY_YEAR : searchYears(year, year);
  const listed = peers
    .toSorted((a, b) => b.count - a.count)
    .flatMap(({ make, model }) => storedEntries(make, model).models)
    .filter((model) => [...model.same].some((same) => yearsOff(same, year) === 0));
  const models = [...new Set(listed)].slice(0, MOST_MODELS);
  const makes = new Set(models.length > 0 ? models.map(({ make }) => make) : makesOfVin(vin));
  const names = [
    ...models.map(({ make, name }) => ({ make: make.name, model: name })),
    ...[...makes].map(({ name }) => ({ make: name, model: null })),
  ];
  if (names.length === 0 && year !== null)
    return [toSuggestion({ make: null, model: null }, years)];
  return names.map((name) => toSuggestion(name, years));
}
