import type { Suggestion } from '@junkyard/contract';
import type { Catalogue, StockCount } from '../catalogue';
import { candidatesOf, datingsOf, type Candidate } from './candidates';
import { toSuggestion } from './label';
import { nearMentions, resolvedModels, spelledMentions } from './mentions';
import { rank } from './ranking';
import { tallyStock, type StockOf } from './stock';
import { findVin, suggestFromVin } from './vin';
import { bitsOf, splitWords, type Word } from './words';

export { typedVinPattern, vinPattern } from './vin';

/** `vinPeers`: the listed cars whose `vinPattern` is the text's `typedVinPattern`. */
export type Suggester = (text: string, vinPeers?: readonly StockCount[]) => Suggestion[];

/** Bounds the work of the resolver, which is slower than a look-up of spellings. */
const MOST_RESOLVED_WORDS = 6;

function readWords(words: Word[], catalogue: Catalogue, stockOf: StockOf): Candidate[] {
  const datings = datingsOf(words, new Date().getUTCFullYear() + 1);
  const tellingWords = words.filter(({ isAside }) => !isAside);
  const telling = bitsOf(tellingWords);
  const mentions = spelledMentions(words, stockOf);
  const spelled = rank(
    datings.flatMap((dating) => candidatesOf(dating, mentions, telling, stockOf)),
    stockOf,
  );
  const unexplained = telling & ~(spelled[0]?.bits ?? 0);
  if (unexplained === 0) return spelled;

  const [likeliest] = datings;
  const names = tellingWords
    .filter(({ bit }) => bit !== likeliest?.bits)
    .slice(0, MOST_RESOLVED_WORDS);
  const resolved = [
    ...mentions,
    ...names.filter(({ bit }) => bit & unexplained).flatMap(nearMentions),
    ...resolvedModels(names, likeliest?.years.year_from ?? null, catalogue),
  ];
  return rank(
    datings.flatMap((dating) => candidatesOf(dating, resolved, telling, stockOf)),
    stockOf,
  );
}

/** Reads typed text as searches, best first. `stock` counts listed cars by their stored names. */
export function createSuggester(catalogue: Catalogue, stock: readonly StockCount[]): Suggester {
  const stockOf = tallyStock(stock);
  return (text, vinPeers = []) => {
    const vin = findVin(text);
    if (vin) return suggestFromVin(vin, vinPeers);
    return readWords(splitWords(text), catalogue, stockOf).map(({ make, model, years }) =>
      toSuggestion({ make: make?.name ?? null, model: model?.name ?? null }, years),
    );
  };
}
