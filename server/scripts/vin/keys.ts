import { entryOf } from '../../src/collections';
import { VIN_CHARACTERS } from '../../src/vin/standard';

/** The characters allowed in each of a VIN's places 4 to 11. */
export type Mask = string[];

const MASK_LENGTH = 8;
const masks = new Map<string, Mask | null>();

/** Null for keys that need the serial number. The bar in vPIC's keys is the check digit's place. */
export const toMask = (keys: string): Mask | null => entryOf(masks, keys, () => readKeys(keys));

function readKeys(keys: string): Mask | null {
  const places = (keys.toUpperCase().match(/\[[^\]]*\]|./g) ?? []).map((key) => {
    if ('*|#'.includes(key)) return VIN_CHARACTERS;
    const allowed = key.length === 1 ? `[${key.replace(/\W/, '_')}]` : key;
    return VIN_CHARACTERS.match(new RegExp(allowed, 'g'))?.join('') ?? '';
  });
  if (places.includes('') || places.slice(MASK_LENGTH).some((each) => each !== VIN_CHARACTERS)) {
    return null;
  }
  return Array.from({ length: MASK_LENGTH }, (_, place) => places[place] ?? VIN_CHARACTERS);
}

export function toKeys(mask: Mask): string {
  return mask
    .map((each) => (each === VIN_CHARACTERS ? '*' : each.length === 1 ? each : `[${each}]`))
    .join('')
    .replace(/\*+$/, '');
}

/** The mask of the VINs that match both, or null if there are none. */
export function intersect(a: Mask, b: Mask): Mask | null {
  const both: Mask = [];
  for (const [place, ours] of a.entries()) {
    const theirs = b[place] ?? VIN_CHARACTERS;
    if (theirs === VIN_CHARACTERS || theirs === ours) both.push(ours);
    else if (ours === VIN_CHARACTERS) both.push(theirs);
    else both.push([...ours].filter((character) => theirs.includes(character)).join(''));
    if (both[place] === '') return null;
  }
  return both;
}
