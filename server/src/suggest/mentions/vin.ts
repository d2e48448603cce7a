import { LRUCache } from 'lru-cache';
import { MAX_TYPED_LENGTH, MAX_VIN_PREFIX, MIN_VIN_PREFIX } from '@junkyard/contract';
import { cleanVin, makesOfVin, yearOfVin } from '../../catalogue';
import { storedEntries } from '../../catalogue/searching/storedNames';
import { decodeVin, decodeVinStart } from '../../vin';
import { isValidVin, VIN_LENGTH } from '../../vin/standard';
import type { Filters, Term } from '../filters/terms';
import type { Word } from '../text/words';
import { searchYears } from '../text/years';
import type { Mention } from './mention';

/** The characters for maker, model, body and engine, which makers keep for years on end. */
const DESIGN_LENGTH = 8;
const LENGTH_WITH_YEAR = 10;
/** Shorter, a word among others is more likely a part's code than a VIN's start. */
const TELLING_LENGTH = 5;
/** More than any name, since a VIN leaves no doubt. */
const VIN_WORTH = 6;
const WIDER_COST = 0.1;
/** Less than a name or an engine's code, which some starts of VINs look like: ML350. */
const PREFIX_WORTH = 0.6;
const MISTYPED = 'This VIN fails its check digit, so a character may be wrong.';

/** The text with a VIN that was spaced out closed up. "Grand Cherokee 1999" has 17 characters too. */
export function closeUpVin(text: string): string {
  const vin = cleanVin(text.slice(0, MAX_TYPED_LENGTH));
  return vin?.length === VIN_LENGTH && /\d{5}$/.test(vin) && makesOfVin(vin).length ? vin : text;
}

/** The word as a VIN filled up to its full length, if it has that form. */
function filledVin({ text }: Word): string | null {
  const isShaped =
    /^[a-z\d]+$/.test(text) && text.length >= MIN_VIN_PREFIX && text.length <= VIN_LENGTH;
  return isShaped ? cleanVin(text.padEnd(VIN_LENGTH, '1')) : null;
}

function withLabel(word: Word, words: readonly Word[]): number {
  const before = words[words.indexOf(word) - 1];
  return before?.text === 'vin' ? word.bit | before.bit : word.bit;
}

function mentionsOfVin(vin: string, typed: number, bits: number): Mention[] {
  const start = vin.slice(0, typed);
  const decoded = decodeVin(start) ?? decodeVinStart(start);
  const year = decoded?.year ?? yearOfVin(vin);
  const years = year === null ? undefined : searchYears(year, year);
  const warning = typed === VIN_LENGTH && !isValidVin(vin) ? MISTYPED : undefined;
  const [model] = storedEntries(decoded?.make ?? '', decoded?.model ?? '').models;
  const base = { model: null, years, bits, score: VIN_WORTH, basis: 'vin', warning } as const;
  if (!decoded || !model) {
    const makes = makesOfVin(vin);
    return (makes.length || !years ? makes : [null]).map((make) => ({ ...base, make }));
  }

  const { body, engine_liters, fuel } = decoded;
  const built: Filters = {
    ...(body && { body: [body] }),
    ...(engine_liters && { engine_liters: [engine_liters] }),
    ...(fuel && fuel !== 'Gasoline' && { fuel: [fuel] }),
  };
  const named = { ...base, make: model.make, model };
  const prefixed = { ...named, filters: { vin_prefix: [start] } };
  const alike = {
    ...base,
    make: null,
    years: undefined,
    filters: { vin_prefix: [vin.slice(0, DESIGN_LENGTH)] },
  };
  return [
    ...(typed <= MAX_VIN_PREFIX ? [prefixed] : []),
    { ...named, filters: built },
    named,
    alike,
  ].map((mention, place) => ({ ...mention, score: VIN_WORTH - place * WIDER_COST }));
}

/** The searches for a VIN that is typed at least as far as its year, the narrowest first. */
export function vinMentions(words: readonly Word[]): Mention[] {
  for (const word of words) {
    const { text } = word;
    const vin = text.length >= LENGTH_WITH_YEAR && /\d/.test(text) && filledVin(word);
    const looksWhole = /^.{8}[\dx].{3}\d{5}$/.test(text);
    if (vin && (looksWhole || makesOfVin(vin).length)) {
      return mentionsOfVin(vin, text.length, withLabel(word, words));
    }
  }
  return [];
}

/** A list reads each of its words many times, and this look-up goes through every model year. */
const startsDesign = new LRUCache<string, boolean>({
  max: 1000,
  memoMethod: (text) => decodeVinStart(text.toUpperCase()) !== null,
});

/** With no "VIN" before it, a word must stand alone, or be long and hold a digit. */
function mayStartVin({ text }: Word, isAlone: boolean): boolean {
  const isMixed = /\d/.test(text) && /\D/.test(text);
  if (text.length < TELLING_LENGTH) return isMixed && isAlone;
  return (isMixed || isAlone) && startsDesign.memo(text);
}

/** The term for a VIN that is typed less far, if there is one. */
export function vinPrefixTerms(words: readonly Word[]): Term[] {
  for (const word of words) {
    const { text, kind } = word;
    if (kind !== 'other' || text.length >= LENGTH_WITH_YEAR || /[ioq]/.test(text)) continue;
    const makes = makesOfVin(filledVin(word));
    const bits = withLabel(word, words);
    if (!makes.length || (bits === word.bit && !mayStartVin(word, words.length === 1))) continue;
    const suits: Term['suits'] = (make) => !make || makes.includes(make);
    return [{ bits, filters: { vin_prefix: [text.toUpperCase()] }, score: PREFIX_WORTH, suits }];
  }
  return [];
}
