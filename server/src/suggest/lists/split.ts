import { MAX_CHOICES } from '@junkyard/contract';
import type { Model } from '../../catalogue/data/entries';
import { generationsOf } from '../../generations';
import { nameBits } from '../interpretations';
import { bestOf, type Phrase, type PhraseParser } from '../phrase';
import { bitsOf, wordsIn, type Word } from '../text/words';
import { shareWords } from './share';

function splitAtSeparators(words: readonly Word[]): Word[][] {
  const parts: Word[][] = [[]];
  for (const [at, word] of words.entries()) {
    const isInName = words[at - 1]?.key === 'TOWN' && /^(and|&)$/.test(word.text);
    if (word.kind === 'separator' && !isInName) parts.push([]);
    else parts.at(-1)?.push(word);
  }
  return parts.filter((part) => part.length);
}

/** "Civic or Fit" names two vehicles, as "Hemi or Cummins" does. "Camry LE or SE" names one. */
function namesVehicle({ words, interpretations: [best] }: Phrase, hasOr: boolean): boolean {
  if (!best || best.basis === 'vin') return !!best;
  if (!best.make) {
    const isAny = words.some(({ text }) => text === 'any');
    return best.terms.some(({ makes }) => isAny || (hasOr && makes));
  }
  if (best.basis === 'name' || best.basis === 'code') return true;
  const named = wordsIn(words, nameBits(best));
  const isWhole = bitsOf(words) === best.bits;
  if (best.basis === 'guess') {
    return named.some(({ key, kind }) => kind === 'other' && key.length > (isWhole ? 2 : 5));
  }
  return (
    named.length > 1 || named.some(({ kind }) => kind === 'other' || (kind === 'aside' && isWhole))
  );
}

/** A part that names no vehicle belongs to the one before it, or else to the first. */
function groupParts(parts: readonly Word[][], hasOr: boolean, parse: PhraseParser): Phrase[] {
  const groups: { words: Word[]; family?: Model | null }[] = [];
  const leading: Word[] = [];
  let previous: Phrase | undefined;
  for (const part of parts) {
    const before = bestOf(previous);
    const family = before?.model?.family;
    const phrase = parse(part, family);
    // "Honda, Civic".
    const endsName = before?.make && !before.model && before.make === bestOf(phrase)?.model?.make;
    // "Any 4.8 or 5.3 Vortec".
    const endsSizes =
      before && !before.make && !before.terms.some(({ makes }) => makes) && !bestOf(phrase)?.make;
    const isNew = !endsName && !endsSizes && namesVehicle(phrase, hasOr);
    if (isNew) groups.push({ words: [...leading.splice(0), ...part], family });
    else (groups.at(-1)?.words ?? leading).push(...part);
    if (isNew || endsName) previous = phrase;
  }
  return groups.map(({ words, family }) => parse(words, family));
}

function areRelated(model: Model, other: Model): boolean {
  const names = [other, other.family, ...other.variants].map((each) => each?.name);
  return generationsOf(model.make.name, model.name).some(({ related }) =>
    related.some((each) => each.make === other.make.name && names.includes(each.model)),
  );
}

/**
 * Ads list vehicles with nothing between: "tahoe yukon suburban", "98 civic 03 silverado". An
 * unrelated model needs a make or year of its own, since "Ranger Edge" is one truck.
 */
function splitAtModels(phrase: Phrase, parse: PhraseParser, room = MAX_CHOICES): Phrase[] {
  const { words, otherModel } = phrase;
  const best = bestOf(phrase);
  const other = otherModel?.model;
  if (room === 0 || !best?.model || !other || best.basis === 'vin') return [phrase];

  const [earlier = 0, later = 0] = [nameBits(best), otherModel.bits].sort((a, b) => a - b);
  const nameStart = words.findIndex(({ bit }) => bit & later && bit > earlier);
  const yearLeads = words.some(({ bit, years }) => years && bit < earlier);
  const leadsName = (word?: Word): boolean => {
    if (!word || word.bit & earlier) return false;
    return word.years ? yearLeads : bestOf(parse([word]))?.make === other.make;
  };
  let cut = nameStart;
  while (leadsName(words[cut - 1])) cut--;
  const isIntroduced = cut < nameStart || words.filter(({ years }) => years).length > 1;
  if (cut <= 0 || !(isIntroduced || areRelated(best.model, other))) return [phrase];
  return [words.slice(0, cut), words.slice(cut)].flatMap((part) =>
    splitAtModels(parse(part), parse, room - 1),
  );
}

/** One phrase for each vehicle that the words name, and always at least one. */
export function parseVehicles(words: readonly Word[], parse: PhraseParser): Phrase[] {
  const parts = splitAtSeparators(words);
  const hasOr = words.some(({ text }) => text === 'or');
  const grouped = parts.length > 1 ? groupParts(parts, hasOr, parse) : [];
  const phrases = (grouped.length > 1 ? grouped : [parse(words)]).flatMap((phrase) =>
    splitAtModels(phrase, parse),
  );
  return phrases.length > 1 ? shareWords(phrases, words, parse) : phrases;
}
