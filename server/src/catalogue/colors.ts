import { LRUCache } from 'lru-cache';
import { COLOR_NAMES, MAX_NAME_LENGTH, type ColorName } from '@junkyard/contract';
import { paints } from './data/loaded';
import { misspells } from './text/similarity';
import { nameKey } from './text/tokens';

const SHADE_PREFIX = /^(DARK|DRK|DK|LIGHT|LGT|LT|MED)(?=[A-Z]{3})/;
const folded = new LRUCache<string, { color: ColorName | null }>({ max: 5000 });

function colorsOf(
  words: readonly string[],
  names: (word: string, color: ColorName) => boolean,
): ColorName[] {
  return words.flatMap((word) => COLOR_NAMES.find((color) => names(word, color)) ?? []);
}

function foldOne(paint: string): ColorName | undefined {
  const written = paint.split(/[^\p{L}]+/u).map(nameKey);
  const words = [...written, written.join('')].map((word) => word.replace(SHADE_PREFIX, ''));
  const plain = colorsOf(words, (word, color) => paints()[color].words.has(word));
  const hinted = colorsOf(words, (word, color) => paints()[color].hints.has(word));
  const misspelt = colorsOf(words, (word, color) => misspells(word, nameKey(color)));
  // The last color word is the noun: SILVER BLUE is a blue.
  return plain.at(-1) ?? hinted.at(-1) ?? misspelt.at(-1);
}

/** One of the filter's colors, or null. Of a two-tone car's colors, the first counts. */
export function foldColor(text: string | null | undefined): ColorName | null {
  const paint = (text ?? '').slice(0, MAX_NAME_LENGTH);
  let entry = folded.get(paint);
  if (!entry) {
    const tones = paint.split(/[/&,+]|\b(?:and|over|on|with)\b/i);
    entry = { color: tones.map(foldOne).find(Boolean) ?? null };
    folded.set(paint, entry);
  }
  return entry.color;
}
