import { COLOR_NAMES, type AttributeFilters, type ColorName } from '@junkyard/contract';
import { findAttributeWords } from '../../attributes';
import type { Make, Model } from '../../catalogue/data/entries';
import { typedVocabulary } from '../text/vocabulary';
import type { Word } from '../text/words';

export type Filters = AttributeFilters & { vin_prefix?: readonly string[] };

/** Some of the typed words, read as filters. */
export interface Term {
  bits: number;
  filters: Filters;
  /** Less than a word of a name, so that "toyota pickup" is first of all that model. */
  score: number;
  /** Stand only where no other term filters by the same attribute: a Hemi's sizes. */
  defaults?: Filters;
  /** The makes to search when the text names none. */
  makes?: readonly Make[];
  /** The model that a generation's number beside it refers to. */
  model?: Model;
  /** Whether it can be read so beside this make and model. */
  suits?: (make: Make | null, model: Model | null) => boolean;
  /** May be a part or a trim, as Hatch and LT1 are, so it counts only for a model that came so. */
  isDoubtful?: boolean;
}

export const TERM_WORTH = 0.75;

const COLORS = new Map<string, ColorName>([
  ...COLOR_NAMES.map((name) => [name.toLowerCase(), name] as const),
  ...Object.entries({
    gray: 'Grey',
    charcoal: 'Grey',
    pewter: 'Grey',
    tan: 'Beige',
    cream: 'Beige',
    burgundy: 'Maroon',
    navy: 'Blue',
    champagne: 'Gold',
    teal: 'Green',
    blk: 'Black',
    wht: 'White',
  } as const),
]);

const SLANG: Record<string, Filters> = {
  hatch: { body: ['Hatchback'] },
  hb: { body: ['Hatchback'] },
  vert: { body: ['Convertible'] },
};

/** No filter tells cabs apart, so these must show as not used. */
const CAB = /cab$|crew$/;

function wordTerm(word: Word, before?: Word, after?: Word): Term | null {
  const { text, bit: bits } = word;
  const color = COLORS.get(text);
  if (color && !typedVocabulary().trimmings.has(after?.text ?? '')) {
    return { bits, filters: { color: [color] }, score: TERM_WORTH };
  }
  if (/^trucks?$/.test(text)) {
    return { bits, filters: { body: ['Pickup'] }, score: TERM_WORTH, suits: (_, model) => !model };
  }
  const slang = Object.hasOwn(SLANG, text) && SLANG[text];
  const isPart =
    /^(rear|back)$/.test(before?.text ?? '') ||
    /^(glass|strut|latch|handle)/.test(after?.text ?? '');
  return slang && !isPart ? { bits, filters: slang, score: TERM_WORTH, isDoubtful: true } : null;
}

/** "Electric" is a fuel only where no part follows it. */
function isFuelOfPart(text: string, after?: Word): boolean {
  return (
    /^(electric|gas)$/.test(text) &&
    after?.kind === 'aside' &&
    !/^(car|truck|van|engine|motor|vehicle)/.test(after.text)
  );
}

/** The terms for color, body, doors, cylinders, engine size, fuel and drive. */
export function attributeTerms(words: readonly Word[]): Term[] {
  const texts = words.map(({ text, kind }) => (kind === 'literal' ? '_' : text));
  const line = texts.join(' ');
  const wordAt = (offset: number): number => line.slice(0, offset).split(' ').length - 1;
  const terms: Term[] = [];
  for (const { start, end, values } of findAttributeWords(line)) {
    const [first, last] = [wordAt(start), wordAt(end)];
    const bits = words.slice(first, last + 1).reduce((all, { bit }) => all | bit, 0);
    const text = line.slice(start, end);
    const filters: Filters = Object.fromEntries(
      Object.entries(values).map(([name, value]) => [name, [value]]),
    );
    // "5.3v8" is two phrases in one word. The "5 door" of "cx-5 door" is none.
    const sharing = terms.find((term) => term.bits & bits);
    if (sharing) Object.assign(sharing.filters, filters);
    else if (
      /^ ?$/.test(line.charAt(start - 1)) &&
      !CAB.test(text) &&
      !isFuelOfPart(text, words[last + 1])
    ) {
      terms.push({ bits, filters, score: TERM_WORTH });
    }
  }
  const singles = words.flatMap((word, at) =>
    word.kind === 'literal' ? [] : (wordTerm(word, words[at - 1], words[at + 1]) ?? []),
  );
  return [...terms, ...singles];
}

/** Terms for one attribute add up: "silver or gray". */
export function filtersOf(terms: readonly Term[]): Filters {
  const merge = (all: readonly (Filters | undefined)[]): Filters => {
    const merged: Record<string, unknown[]> = {};
    for (const [name, values] of all.flatMap((filters) => Object.entries(filters ?? {}))) {
      merged[name] = [...new Set([...(merged[name] ?? []), ...(values as unknown[])])];
    }
    return merged;
  };
  return {
    ...merge(terms.map(({ defaults }) => defaults)),
    ...merge(terms.map(({ filters }) => filters)),
  };
}
