import type { Catalogue } from '../catalogue';
import type { Model } from '../catalogue/data/entries';
import { isNumber } from '../catalogue/text/tokens';
import { interpretationsOf, wasSold, type Interpretation } from './interpretations';
import { isConfident } from './confidence';
import type { CountOf } from './counts';
import { engineTerms } from './filters/engines';
import { attributeTerms, filtersOf } from './filters/terms';
import { combineMentions } from './mentions/combine';
import { findGenerationWords } from './mentions/generations';
import { badgeMentions, nearMentions, resolvedMentions } from './mentions/guessed';
import { belongsTo, isSpelledModel, type Mention } from './mentions/mention';
import { spelledMentions } from './mentions/spelled';
import { vinMentions, vinPrefixTerms } from './mentions/vin';
import { rank } from './ranking';
import { bitsOf, firstBit, runsOf, wordsIn, type Word } from './text/words';

/** The words for one vehicle, and what they could mean. */
export interface Phrase {
  words: readonly Word[];
  /** Best first. */
  interpretations: Interpretation[];
  isConfident: boolean;
  /** Another model that is spelled out in the words that the best interpretation left. */
  otherModel?: Mention;
}

/** `family` is that of the vehicle named before, so that "1500 or 2500" is two of its variants. */
export type PhraseParser = (words: readonly Word[], family?: Model | null) => Phrase;

export function bestOf(phrase: Phrase | undefined): Interpretation | undefined {
  return phrase?.interpretations[0];
}

/** Bounds the work of the resolver, which is slower than a look-up of spellings. */
const MOST_RESOLVED_WORDS = 6;

/** All that the words can stand for, before any choice among it. */
function findMeanings(words: readonly Word[], countOf: CountOf) {
  const runs = runsOf(words);
  const attributes = attributeTerms(words);
  const engines = engineTerms(runs, words, filtersOf(attributes).engine_liters ?? []);
  const attributeBits = bitsOf(attributes);
  const isPlain = ({ kind, bit }: Word): boolean => kind !== 'other' || (bit & attributeBits) !== 0;
  return {
    engines,
    terms: [...engines, ...attributes, ...vinPrefixTerms(words)],
    generations: findGenerationWords(runs),
    vins: vinMentions(words),
    names: [...spelledMentions(runs, { isPlain, countOf }), ...words.flatMap(badgeMentions)],
    /** The words that are neither parts, trims nor attributes. */
    telling: words.filter((word) => word.key && !isPlain(word)),
  };
}

/** The names that are spelled out beside the best interpretation, and that it could have been instead. */
function spareNames(names: readonly Mention[], best: Interpretation): Mention[] {
  const isSpare = ({ basis, bits, make, model }: Mention): boolean => {
    if (basis !== 'name' || bits & best.bits || make?.rare) return false;
    if (!model) return true;
    return wasSold(model, best.years) && !(best.model && belongsTo(best.model, model));
  };
  return names
    .filter(isSpare)
    .sort((a, b) => firstBit(a.bits) - firstBit(b.bits) || b.score - a.score);
}

export function createPhraseParser(catalogue: Catalogue, countOf: CountOf): PhraseParser {
  return (words, family) => {
    const { engines, terms, generations, vins, names, telling } = findMeanings(words, countOf);
    const implied = [family, ...engines.map(({ model }) => model)].flatMap((model) => model ?? []);
    const rankWith = (all: readonly Mention[]): Interpretation[] => {
      const mentions = [...vins, ...combineMentions(all, generations, implied, words)];
      return rank(interpretationsOf(mentions, terms, words, bitsOf(telling), countOf), countOf);
    };
    const yearWords = words.filter(({ years }) => years);
    const lettered = telling.filter(({ key, years }) => !years && !isNumber(key));
    const unknown = bitsOf(lettered) & ~bitsOf(terms);

    let interpretations = rankWith(names);
    const unexplained = unknown & ~(interpretations[0]?.bits ?? 0);
    if (unexplained && !vins.length) {
      const [dated] = yearWords;
      const resolved = resolvedMentions(
        telling.filter((word) => word !== dated).slice(0, MOST_RESOLVED_WORDS),
        dated?.years?.year_from ?? null,
        catalogue,
      ).filter(({ bits, model }) => bits & unexplained && model !== interpretations[0]?.model);
      interpretations = rankWith([
        ...names,
        ...wordsIn(words, unexplained).flatMap(nearMentions),
        ...resolved,
      ]);
    }

    const [best] = interpretations;
    if (!best) return { words, interpretations, isConfident: false };
    const spare = spareNames(names, best);
    // The Z24 of a Cavalier is its trim, and no engine.
    const own = bitsOf(names.filter(({ model }) => model === best.model));
    const codes = bitsOf([...engines, ...generations.map(({ run }) => run)]) & ~own;
    const meaningful = bitsOf([
      ...spare,
      ...yearWords,
      ...generations.flatMap(({ run }) => (run.words.length > 1 ? run : [])),
      ...wordsIn(lettered, codes).filter(({ key }) => key.length > 2),
    ]);
    return {
      words,
      interpretations,
      isConfident: isConfident(interpretations, words, { unknown, meaningful }, countOf),
      otherModel: spare.find(isSpelledModel),
    };
  };
}
