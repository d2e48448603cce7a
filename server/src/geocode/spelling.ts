import { distance } from 'fastest-levenshtein';
import { eachKeyFrom, type Gazetteer } from './gazetteer';

/** Shorter names get no slack: one letter turns most of them into another town. */
const ONE_SLIP_FROM = 6;
const TWO_SLIPS_FROM = 10;
const TRUSTED_LETTERS = 2;

/** The text with each pair of neighboring letters swapped in turn: "tuscon" gives "tucson". */
function transpositions(text: string): string[] {
  return Array.from(
    { length: text.length - 1 },
    (_, at) => text.slice(0, at) + text.charAt(at + 1) + text.charAt(at) + text.slice(at + 2),
  );
}

/** Visits the places whose key is a slip or two away from the typed one. */
export function eachNearSpelling(
  gazetteer: Gazetteer,
  typed: string,
  visit: (row: number) => void,
): void {
  if (typed.length < ONE_SLIP_FROM) return;
  const slips = typed.length < TWO_SLIPS_FROM ? 1 : 2;
  eachKeyFrom(gazetteer, typed.slice(0, TRUSTED_LETTERS), (key, row) => {
    if (Math.abs(key.length - typed.length) <= slips && distance(key, typed) <= slips) visit(row);
  });
  for (const swapped of transpositions(typed)) {
    eachKeyFrom(gazetteer, swapped, (key, row) => key === swapped && visit(row));
  }
}
