import { distance } from 'fastest-levenshtein';
import type { Catalogue } from '../../catalogue';
import { lowest } from '../../catalogue/data/entries';
import { storedEntries } from '../../catalogue/searching/storedNames';
import { bitsOf, keyOf, textOf, type Word } from '../text/words';
import { GUESS_COST, type Mention } from './mention';
import { namesStartingWith, type TypedName } from './names';

const TWO_SLIPS_FROM = 6;
/** A badge that the catalogue does not list says its model as surely as a nickname does. */
const BADGE_WORTH = 0.95;

const named = (key: string): TypedName[] =>
  namesStartingWith(key).filter((name) => name.key === key);

/** The models of a badge: by the number of 325xi, or by the letters of SL55 and NX300. */
export function badgeMentions({ key, bit: bits }: Word): Mention[] {
  const [, number] = /^(\d{3})[A-Z]{1,3}$/.exec(key) ?? [];
  const [, letters] = /^([A-Z]{2,3}(?=\d\d)|[A-Z](?=\d{3}))\d{2,3}[A-Z]{0,3}$/.exec(key) ?? [];
  const form = number ? /^\d{3}/ : /^[A-Z]+-Class$|^[A-Z]{2}$/;
  const part = number ?? letters;
  if (!part || named(key).length) return [];
  return named(part)
    .filter(({ model }) => model && form.test(model.name) && (number ?? !model.family))
    .map(({ make, model }) => ({ make, model, bits, score: BADGE_WORTH, basis: 'guess' }));
}

/** What is left when vowels and doubled letters, which people spell by ear, are set aside. */
const soundOf = (key: string): string => key.replace(/[AEIOUY]+/g, 'A').replace(/(.)\1/g, '$1');

/**
 * The names that one word comes close to. The resolver allows less, since it decides what a vehicle
 * is stored as, and here a person still chooses.
 */
export function nearMentions({ key, bit: bits }: Word): Mention[] {
  if (!/^[A-Z]{4,}$/.test(key)) return [];
  const slips = key.length >= TWO_SLIPS_FROM ? 2 : 1;
  const sound = slips > 1 ? soundOf(key) : null;
  const near = namesStartingWith(key.charAt(0))
    .filter((name) => name.kind !== 'ending' && Math.abs(name.key.length - key.length) <= slips)
    .map((name) => {
      const off = distance(key, name.key);
      return { name, off: off === slips + 1 && soundOf(name.key) === sound ? slips : off };
    })
    .filter(({ off }) => off <= slips);
  return lowest(near, ({ off }) => off).map(({ name: { make, model } }) => ({
    make,
    model,
    bits,
    score: 1 - GUESS_COST,
    basis: 'guess',
  }));
}

/** The models that the catalogue's resolver takes the words for: typos, shorthand and aliases. */
export function resolvedMentions(
  words: readonly Word[],
  year: number | null,
  catalogue: Catalogue,
): Mention[] {
  const { make, model, trim } = catalogue.resolveTyped(textOf(words), year);
  const trimKeys = (trim ?? '').split(' ').map(keyOf);
  const named = words.filter(({ key }) => !trimKeys.includes(key));
  const [bits, score] = [bitsOf(named), named.length - GUESS_COST];
  const { models } = storedEntries(make, model);
  return bits
    ? models.map((entry) => ({ make: entry.make, model: entry, bits, score, basis: 'guess' }))
    : [];
}
