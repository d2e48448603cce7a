import type { Place } from '@junkyard/contract';
import { eachKeyFrom, placeAt, type Gazetteer } from './gazetteer';
import { nameKey, placeWords, unfinishedKey } from './names';
import { eachNearSpelling } from './spelling';
import { CANADIAN_REGIONS, REGION_NAMES } from './regions';

const MAX_PLACES = 10;
const MIN_KEY_LENGTH = 2;
const LONGEST_REGION_WORDS = 3;
const COUNTRY = / (?:usa?|united states(?: of america)?|(canada))$/;
/** A town that shares a state's name comes before that state's cities only from this size on. */
const NAMESAKE_CITY_POPULATION = 100_000;
const STATE_CITIES = 6;
/** A house number and at least one word for the street. */
const STREET_WORDS = 2;

/** A ZIP, a ZIP+4 or a Canadian code, whole or begun, alone or at the end of an address. */
const POSTCODE = /(?:^| )(?:(\d{5}) ?\d{0,4}|([a-z] ?\d ?[a-z])(?: ?\d(?: ?[a-z](?: ?\d)?)?)?)$/;
const BEGUN_ZIP = /^\d{3,4}$/;

const REGIONS = Object.entries(REGION_NAMES).map(([code, name]) => ({
  code,
  short: code.toLowerCase(),
  long: placeWords(name).join(''),
}));

/** One way to split typed words into a town and its state. No regions means any. */
interface Split {
  words: string[];
  regions?: string[];
  /** The state is still being typed, so the town before it is complete. */
  isTownWhole?: boolean;
}

type RegionTest = (region: string) => boolean;

enum Fit {
  Exact,
  InNamedState,
  NamesakeOfState,
  Begun,
  Misspelled,
}

export function findPlaces(gazetteer: Gazetteer, typed: string): Place[] {
  const whole = placeWords(typed).join(' ');
  const country = COUNTRY.exec(whole);
  const text = whole.slice(0, country?.index);
  const postcode = POSTCODE.exec(text);
  const code = BEGUN_ZIP.test(text) ? text : (postcode?.[1] ?? postcode?.[2]?.replaceAll(' ', ''));
  const byCode = code ? findPostcodes(gazetteer, code) : [];
  if (byCode.length > 0) return byCode;
  const words = text.slice(0, postcode?.index).split(' ');
  const isInCountry: RegionTest = (region) =>
    !country || CANADIAN_REGIONS.includes(region) === (country[1] !== undefined);
  const towns = findTowns(gazetteer, words, isInCountry);
  const rows = towns.length > 0 ? towns : findTownOfAddress(gazetteer, words, isInCountry);
  return rows.map((row) => placeAt(gazetteer, row));
}

/** The longest ending of a street address that is the whole name of a town. */
function findTownOfAddress(
  gazetteer: Gazetteer,
  words: string[],
  isInCountry: RegionTest,
): number[] {
  if (!words.some((word) => /\d/.test(word))) return [];
  for (let start = STREET_WORDS; start < words.length; start++) {
    const rows = findTowns(gazetteer, words.slice(start), isInCountry, Fit.NamesakeOfState);
    if (rows.length > 0) return rows;
  }
  return [];
}

function findPostcodes(gazetteer: Gazetteer, code: string): Place[] {
  const places: Place[] = [];
  eachKeyFrom(gazetteer, code, (key, row) => {
    const isPostcode = row >= gazetteer.populations.length;
    if (isPostcode && places.length < MAX_PLACES) places.push(placeAt(gazetteer, row, key));
  });
  return places;
}

function findTowns(
  gazetteer: Gazetteer,
  words: string[],
  isInCountry: RegionTest,
  worstFit = Fit.Misspelled,
): number[] {
  const splits = splitsOf(words);
  const townCount = gazetteer.populations.length;
  // A rank orders by fit, then by size, and gives its row back as a remainder.
  const ranks: number[] = [];
  const offer = ({ regions }: Split, row: number, fit: Fit): void => {
    const region = gazetteer.regions[row] as string;
    const isInRegion = isInCountry(region) && (regions?.includes(region) ?? true);
    if (row < townCount && isInRegion && fit <= worstFit) ranks.push(fit * townCount + row);
  };
  const stateCities = largestTownsOfState(gazetteer, words);
  for (const row of stateCities) offer({ words }, row, Fit.InNamedState);
  const fitOfWholeName = (row: number): Fit =>
    stateCities.length > 0 && (gazetteer.populations[row] ?? 0) < NAMESAKE_CITY_POPULATION
      ? Fit.NamesakeOfState
      : Fit.Exact;

  for (const split of splits) {
    const whole = nameKey(split.words);
    for (const prefix of new Set([whole, unfinishedKey(split.words)])) {
      if (prefix.length < MIN_KEY_LENGTH) continue;
      eachKeyFrom(gazetteer, prefix, (key, row) => {
        if (key === whole) offer(split, row, fitOfWholeName(row));
        else if (!split.isTownWhole) offer(split, row, Fit.Begun);
      });
    }
  }
  if (ranks.length === 0 && worstFit === Fit.Misspelled) {
    // A state that was named is kept: "Sacramento TX" is no slip for "Sacramento".
    const split = splits.find(({ isTownWhole }) => isTownWhole === false) ?? { words };
    eachNearSpelling(gazetteer, nameKey(split.words), (row) => offer(split, row, Fit.Misspelled));
  }

  const rows = new Set<number>();
  for (const rank of Uint32Array.from(ranks).sort()) {
    if (rows.add(rank % townCount).size === MAX_PLACES) break;
  }
  return [...rows];
}

function splitsOf(words: string[]): Split[] {
  const splits: Split[] = [{ words }];
  for (let taken = 1; taken <= LONGEST_REGION_WORDS && taken < words.length; taken++) {
    const tail = words.slice(-taken).join('');
    const whole = REGIONS.find(({ short, long }) => short === tail || long === tail);
    const named = whole ? [whole] : REGIONS.filter(({ long }) => long.startsWith(tail));
    const regions = named.map(({ code }) => code);
    if (regions.length > 0) {
      splits.push({ words: words.slice(0, -taken), regions, isTownWhole: !whole });
    }
  }
  return splits;
}

/** A state is too large to measure a drive from, so its name offers its cities. */
function largestTownsOfState(gazetteer: Gazetteer, words: string[]): number[] {
  const name = words.join('');
  const state = REGIONS.find(({ long }) => long === name);
  const rows: number[] = [];
  if (!state) return rows;
  for (let row = 0; row < gazetteer.populations.length && rows.length < STATE_CITIES; row++) {
    if (gazetteer.regions[row] === state.code) rows.push(row);
  }
  return rows;
}
