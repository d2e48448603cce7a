import type { Model } from '../catalogue/data/entries';
import { generationsOf } from '../generations';
import { nameBits, type Candidate } from './candidates';
import type { Reader, Reading } from './reading';
import { bitsOf, firstBit, wordsIn, type Word } from './text/words';

const best = (reading: Reading | undefined): Candidate | undefined => reading?.candidates[0];

function splitAtSeparators(words: readonly Word[]): Word[][] {
  const parts: Word[][] = [[]];
  for (const [at, word] of words.entries()) {
    const isInName = words[at - 1]?.key === 'TOWN' && /^(and|&)$/.test(word.text);
    if (word.kind === 'separator' && !isInName) parts.push([]);
    else parts.at(-1)?.push(word);
  }
  return parts.filter((part) => part.length);
}

/** "Civic or Fit" names two vehicles, and "Camry LE or SE" one. */
function namesVehicle({ words, candidates: [first] }: Reading): boolean {
  if (!first || first.basis === 'vin') return !!first;
  if (!first.make || first.score <= 0) return false;
  if (first.basis === 'name' || first.basis === 'code') return true;
  const named = wordsIn(words, nameBits(first));
  if (first.basis === 'guess') {
    const isWhole = words.every(({ bit, kind }) => bit & first.bits || kind === 'trim');
    return named.some(({ key, kind }) => kind === 'other' && key.length > (isWhole ? 2 : 5));
  }
  return (
    named.length > 1 ||
    named.some(({ kind }) => kind === 'other' || (kind === 'aside' && bitsOf(words) === first.bits))
  );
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
function splitAtModels(reading: Reading, read: Reader): Reading[] {
  const { words, otherModel } = reading;
  const first = best(reading);
  const other = otherModel?.model;
  if (!first?.model || !other || first.basis === 'vin') return [reading];

  const [earlier = 0, later = 0] = [nameBits(first), otherModel.bits].sort((a, b) => a - b);
  let cut = words.findIndex(({ bit }) => bit & later && bit > earlier);
  const yearLeads = words.some(({ bit, years }) => years && bit < earlier);
  const leadsName = (word?: Word): boolean =>
    !!word &&
    !(word.bit & earlier) &&
    ((yearLeads && !!word.years) || best(read([word]))?.make?.name === other.make.name);
  const nameStart = cut;
  while (leadsName(words[cut - 1])) cut--;
  const isIntroduced = cut < nameStart || words.filter(({ years }) => years).length > 1;
  if (cut <= 0 || !(isIntroduced || areRelated(first.model, other))) return [reading];
  return [words.slice(0, cut), words.slice(cut)].flatMap((part) => splitAtModels(read(part), read));
}

/** The reading with some of its neighbor's words, if it then uses them and all that it used before. */
function borrowing(reading: Reading, lent: Word[], read: Reader, family?: Model | null): Reading {
  const before = best(reading);
  if (!lent.length || !before) return reading;
  const wider = read(
    [...reading.words, ...lent].sort((a, b) => a.bit - b.bit),
    family,
  );
  const wanted = before.bits | bitsOf(lent);
  return ((best(wider)?.bits ?? 0) & wanted) === wanted ? wider : reading;
}

/** A make or a code takes its model from its neighbor: "chevy/gmc 1500", "mk4 or mk5 jetta". */
function withNameOf(
  lender: Candidate | undefined,
  reading: Reading,
  all: readonly Word[],
  read: Reader,
): Reading {
  const own = best(reading);
  const isCodeAlone = own?.basis !== 'name' && own?.years.year_from && !own.yearBits;
  if (!own || !lender?.model || (own.model && !isCodeAlone)) return reading;
  const name = wordsIn(all, nameBits(lender));
  const tries = [name, name.slice(1), name.slice(0, -1)].map((lent) =>
    borrowing(reading, lent, read),
  );
  const isOwnMake = (wider: Reading): boolean => !!own.model || best(wider)?.make === own.make;
  return tries.find((wider) => wider !== reading && isOwnMake(wider)) ?? reading;
}

/** What is said once, before or after a list, is said of all of it: "00-06 tahoe or yukon". */
function shareWords(readings: Reading[], all: readonly Word[], read: Reader): Reading[] {
  const firsts = readings.flatMap((reading) => best(reading) ?? []);
  const names = firsts.reduce((bits, each) => bits | nameBits(each), 0);
  const isOutside = (bits: number): boolean => bits < firstBit(names) || firstBit(bits) > names;
  const dated = firsts.filter(({ yearBits }) => yearBits);
  const [only] = dated.length === 1 && isOutside(dated[0]?.yearBits ?? 0) ? dated : [];
  // "98 civic, miata" is two wishes; "98 civic or accord" one.
  const isOneYear = only?.years.year_from === only?.years.year_to;
  const years = only && !(isOneYear && all.some(({ text }) => text === ',')) ? only.yearBits : 0;
  const terms =
    dated.length > 1
      ? []
      : firsts.flatMap((each) => each.terms).filter(({ bits }) => isOutside(bits));

  return readings.map((reading, index) => {
    const own = best(reading);
    if (!own) return reading;
    const family = best(readings[index - 1])?.model?.family;
    let wider = withNameOf(best(readings[index + 1] ?? readings[index - 1]), reading, all, read);
    if (!own.yearBits) wider = borrowing(wider, wordsIn(all, years), read, family);
    return own.terms.length ? wider : borrowing(wider, wordsIn(all, bitsOf(terms)), read, family);
  });
}

/** One reading for each vehicle that the words name, and always at least one. */
export function readVehicles(words: readonly Word[], read: Reader): Reading[] {
  const parts = splitAtSeparators(words);
  const groups: { words: Word[]; family?: Model | null }[] = [];
  let previous: Candidate | undefined;
  let pending: Word[] = [];
  for (const part of parts.length > 1 ? parts : []) {
    const family = previous?.model?.family;
    const reading = read(part, family);
    // "Honda, Civic".
    const endsName =
      !previous?.model && previous?.make && previous.make === best(reading)?.model?.make;
    if (namesVehicle(reading) && !endsName) {
      groups.push({ words: [...pending, ...part], family });
      [previous, pending] = [best(reading), []];
    } else (groups.at(-1)?.words ?? pending).push(...part);
    if (endsName) previous = best(reading);
  }
  const parted =
    groups.length > 1 ? groups.map((group) => read(group.words, group.family)) : [read(words)];
  const readings = parted.flatMap((reading) => splitAtModels(reading, read));
  return readings.length > 1 ? shareWords(readings, words, read) : readings;
}
