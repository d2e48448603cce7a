import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Place } from '@junkyard/contract';
import { DATA_FOLDER } from '../paths';

export const GAZETTEER_FILE = join(DATA_FOLDER, 'generated', 'places.json');

/**
 * Places as columns, which take a fraction of the memory of one object each. Towns come first,
 * largest first, so a lower row is a better guess. Postcodes follow them.
 */
export interface Gazetteer {
  credit: string;
  names: string[];
  regions: string[];
  lats: number[];
  lngs: number[];
  /** One for each town, and so also the number of towns. */
  populations: number[];
  timeZones: string[];
  /** For each town, its place in `timeZones`, or -1 where the source gives none. */
  townZones: number[];
  /** Name keys and postcodes, sorted. */
  keys: string[];
  /** The row of the place that each key names. */
  keyRows: number[];
}

export function readGazetteer(file: string): Gazetteer {
  if (!existsSync(file)) {
    throw new Error(`The place index ${file} is missing. Make it with "npm run build:data".`);
  }
  return JSON.parse(readFileSync(file, 'utf8')) as Gazetteer;
}

export function placeAt(gazetteer: Gazetteer, row: number, postcode?: string): Place {
  const town = `${gazetteer.names[row]}, ${gazetteer.regions[row]}`;
  return {
    lat: gazetteer.lats[row] as number,
    lng: gazetteer.lngs[row] as number,
    label: postcode ? `${town} ${postcode.toUpperCase()}` : town,
  };
}

/** Visits each key that starts with `prefix`, in order. */
export function eachKeyFrom(
  { keys, keyRows }: Gazetteer,
  prefix: string,
  visit: (key: string, row: number) => void,
): void {
  const end = firstKeyFrom(keys, `${prefix}\uffff`);
  for (let at = firstKeyFrom(keys, prefix); at < end; at++) {
    visit(keys[at] as string, keyRows[at] as number);
  }
}

function firstKeyFrom(keys: readonly string[], key: string): number {
  let low = 0;
  let high = keys.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((keys[middle] as string) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}
