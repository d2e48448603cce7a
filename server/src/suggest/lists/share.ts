import type { Model } from '../../catalogue/data/entries';
import { nameBits, type Interpretation } from '../interpretations';
import { bestOf, type Phrase, type PhraseParser } from '../phrase';
import { bitsOf, firstBit, wordsIn, type Word } from '../text/words';

/** The phrase with some of its neighbor's words, if it then uses them and all that it used before. */
function borrow(phrase: Phrase, lent: Word[], parse: PhraseParser, family?: Model | null): Phrase {
  const before = bestOf(phrase);
  if (!lent.length || !before) return phrase;
  const words = [...phrase.words, ...lent].sort((a, b) => a.bit - b.bit);
  const wider = parse(words, family);
  const wanted = before.bits | bitsOf(lent);
  return ((bestOf(wider)?.bits ?? 0) & wanted) === wanted ? wider : phrase;
}

/** A make or a code takes its model from its neighbor: "chevy/gmc 1500", "mk4 or mk5 jetta". */
function borrowName(phrase: Phrase, name: Word[], parse: PhraseParser): Phrase {
  const own = bestOf(phrase);
  const isCodeAlone = own?.basis !== 'name' && own?.years.year_from && !own.yearBits;
  if (!own?.make || (own.model && !isCodeAlone)) return phrase;
  const tries = [name, name.slice(1), name.slice(0, -1)].map((lent) => borrow(phrase, lent, parse));
  const keepsMake = (wider: Phrase): boolean => !!own.model || bestOf(wider)?.make === own.make;
  return tries.find((wider) => wider !== phrase && keepsMake(wider)) ?? phrase;
}

/** The words for years and for attributes that stand before or after the whole list. */
function sharedBits(vehicles: readonly Interpretation[], words: readonly Word[]): [number, number] {
  const named = vehicles.filter(({ make }) => make);
  const names = named.reduce((bits, each) => bits | nameBits(each), 0);
  const isOutside = (bits: number): boolean => bits < firstBit(names) || firstBit(bits) > names;
  const has = (text: string): boolean => words.some((word) => word.text === text);
  const [dated, another] = named.filter(({ yearBits }) => yearBits);
  if (another || (dated && !isOutside(dated.yearBits))) return [0, 0];
  // "98 civic, miata" is two wishes. "98 civic or accord" is one, as is "00-06 tahoe, yukon".
  const isOneWish = !has(',') || has('or') || dated?.years.year_from !== dated?.years.year_to;
  if (!isOneWish) return [0, 0];
  const terms = named.flatMap((each) => each.terms).filter(({ bits }) => isOutside(bits));
  return [dated?.yearBits ?? 0, bitsOf(terms)];
}

/** What is said once, before or after a list, is said of all of it: "00-06 tahoe or yukon". */
export function shareWords(
  phrases: Phrase[],
  words: readonly Word[],
  parse: PhraseParser,
): Phrase[] {
  const vehicles = phrases.flatMap((phrase) => bestOf(phrase) ?? []);
  const [years, attributes] = sharedBits(vehicles, words);
  return phrases.map((phrase, at) => {
    const own = bestOf(phrase);
    const [before, after] = [bestOf(phrases[at - 1]), bestOf(phrases[at + 1])];
    const lender = after ?? before;
    const family = before?.model?.family;
    let wider = lender?.model
      ? borrowName(phrase, wordsIn(words, nameBits(lender)), parse)
      : phrase;
    if (own?.make && !own.yearBits) wider = borrow(wider, wordsIn(words, years), parse, family);
    return own?.terms.length ? wider : borrow(wider, wordsIn(words, attributes), parse, family);
  });
}
