import type { Place } from '@junkyard/contract';
import { distance } from 'fastest-levenshtein';
import { eachKeyFrom, placeAt, type Gazetteer } from './gazetteer';
import { nameKey, placeWords, unfinishedKey } from './names';
import { REGION_NAMES } from './regions';

const MAX_PLACES = 10;
const MIN_KEY_LENGTH = 2;
const LONGEST_REGION_WORDS = 3;
const COUNTRY = / (usa?|united states( of america)?|canada)$/;

/** A ZIP, a ZIP+4 or a Canadian code, whole or begun, alone or at the end of an address. */
const POSTCODE = /(?:^| )(?:(\d{5}) ?\d{0,4}|([a-z] ?\d ?[a-z])(?: ?\d(?: ?[a-z](?: ?\d)?)?)?)$/;
const BEGUN_ZIP = /^\d{3,4}$/;

const REGIONS = Object.entries(REGION_NAMES).map(([code, name]) => ({
  code,
  short: code.toLowerCase(),
  long: placeWords(name).join(''),
}));

/** One way to split typed words into a town and its state. No regions means any. */
interface Reading {
  words: string[];
  regions?: string[];
  /** The state is still being typed, so the town before it is complete. */
  isTownWhole?: boolean;
}

enum Fit {
  Exact,
  Begun,
  Misspelt,
}

export function findPlaces(gazetteer: Gazetteer, typed: string): Place[] {
  const text = placeWords(typed).join(' ').replace(COUNTRY, '');
  const postcode = POSTCODE.exec(text);
  const code = BEGUN_ZIP.test(text) ? text : (postcode?.[1] ?? postcode?.[2]?.replaceAll(' ', ''));
  const byCode = code ? findPostcodes(gazetteer, code) : [];
  if (byCode.length > 0) return byCode;
  const words = text.slice(0, postcode?.index).split(' ');
  return findTowns(gazetteer, words).map((row) => placeAt(gazetteer, row));
}

function findPostcodes(gazetteer: Gazetteer, code: string): Place[] {
  const places: Place[] = [];
  eachKeyFrom(gazetteer, code, (key, row) => {
    const isPostcode = row >= gazetteer.populations.length;
    if (isPostcode && places.length < MAX_PLACES) places.push(placeAt(gazetteer, row, key));
  });
  return places;
}

function findTowns(gazetteer: Gazetteer, words: string[]): number[] {
  const readings = readingsOf(words);
  const townCount = gazetteer.populations.length;
  // A rank orders by fit, then by size, and gives its row back as a remainder.
  const ranks: number[] = [];
  const offer = ({ regions }: Reading, row: number, fit: Fit): void => {
    const isInRegion = regions?.includes(gazetteer.regions[row] as string) ?? true;
    if (row < townCount && isInRegion) ranks.push(fit * townCount + row);
  };

  for (const reading of readings) {
    const whole = nameKey(reading.words);
    for (const prefix of new Set([whole, unfinishedKey(reading.words)])) {
      if (prefix.length < MIN_KEY_LENGTH) continue;
      eachKeyFrom(gazetteer, prefix, (key, row) => {
        if (key === whole) offer(reading, row, Fit.Exact);
        else if (!reading.isTownWhole) offer(reading, row, Fit.Begun);
      });
    }
  }
  for (const row of largestTownsOfState(gazetteer, words)) offer({ words }, row, Fit.Begun);
  if (ranks.length === 0) {
    // A state that was named is kept: "Sacramento TX" is no slip for "Sacramento".
    const reading = readings.find(({ isTownWhole }) => isTownWhole === false) ?? { words };
    eachNearSpelling(gazetteer, nameKey(reading.words), (row) => offer(reading, row, Fit.Misspelt));
  }

  const rows = new Set<number>();
  for (const rank of Uint32Array.from(ranks).sort()) {
    if (rows.add(rank % townCount).size === MAX_PLACES) break;
  }
  return [...rows];
}

function readingsOf(words: string[]): Reading[] {
  const readings: Reading[] = [{ words }];
  for (let taken = 1; taken <= LONGEST_REGION_WORDS && taken < words.length; taken++) {
    const tail = words.slice(-taken).join('');
    const whole = REGIONS.find(({ short, long }) => short === tail || long === tail);
    const named = whole ? [whole] : REGIONS.filter(({ long }) => long.startsWith(tail));
    const regions = named.map(({ code }) => code);
    if (regions.length > 0) {
      readings.push({ words: words.slice(0, -taken), regions, isTownWhole: !whole });
    }
  }
  return readings;
}

/** A state is too large to measure a drive from, so its name offers its cities. */
function largestTownsOfState(gazetteer: Gazetteer, words: string[]): number[] {
  const name = words.join('');
  const state = REGIONS.find(({ long }) => long === name);
  const rows: number[] = [];
  if (!state) return rows;
  for (let row = 0; row < gazetteer.populations.length && rows.length < MAX_PLACES; row++) {
    if (gazetteer.regions[row] === state.code) rows.push(row);
  }
  return rows;
}

/** Short names get no slack: one letter turns most of them into another town. */
function eachNearSpelling(gazetteer: Gazetteer, typed: string, visit: (row: number) => void): void {
  if (typed.length < 6) return;
  const slips = typed.length < 10 ? 1 : 2;
  eachKeyFrom(gazetteer, typed.slice(0, MIN_KEY_LENGTH), (key, row) => {
    if (Math.abs(key.length - typed.length) <= slips && distance(key, typed) <= slips) visit(row);
  });
}
