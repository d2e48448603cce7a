import { MAX_CHOICES, type Suggestion } from '@junkyard/contract';
import type { Candidate } from './candidates';
import { checkTerms } from './filters/offered';
import { filtersOf, type Filters } from './filters/terms';
import { describeName, labelOf, type TypedVehicle } from './label';
import { bitsOf, textOf, wordsIn, type Word } from './text/words';

const TRANSMISSION =
  /\b(?:(?:manual|automatic|auto)\b(?! (?:mirror|window|seat|lock|hub|steering|part|dim|climate))|stick ?shift|stick\b|cvt|\d[ -]?(?:speed|spd)|[4-6][am]t\b|[am]\/t\b)/;
const NO_TRANSMISSION = 'Yards do not list the transmission.';
const TOO_MANY = `A search holds up to ${MAX_CHOICES} vehicles.`;

/** A candidate as it is searched: several vehicles for an engine that several makes used. */
interface Search {
  vehicles: TypedVehicle[];
  bits: number;
  /** Reasons to look twice. */
  warnings: string[];
}

function toSearch(candidate: Candidate, words: readonly Word[]): Search {
  const { make, model, years, terms } = candidate;
  const { kept, unlikely } = checkTerms(terms, model, years);
  const filters = { ...candidate.filters, ...filtersOf(kept) };
  const makes = make ? [make] : (kept.find((term) => term.makes)?.makes ?? [null]);
  const vehicles = makes.map((each) => ({
    make: each?.name ?? null,
    model: model?.name ?? null,
    ...years,
    filters,
  }));
  const warnings = candidate.warning ? [candidate.warning] : [];
  const [vehicle] = vehicles;
  if (vehicle && unlikely.length) {
    warnings.push(
      `No ${describeName(vehicle)} is known to match "${textOf(wordsIn(words, bitsOf(unlikely)))}".`,
    );
  }
  if (vehicle && !candidate.isPlausible)
    warnings.push(`No ${describeName(vehicle)} is known to have been sold.`);
  return { vehicles, bits: (candidate.bits & ~bitsOf(terms)) | bitsOf(kept), warnings };
}

/** Where the best is unlikely, the same without its attributes follows. No other unlikely one does. */
export function toSearches(
  [best, ...others]: readonly Candidate[],
  words: readonly Word[],
): Search[] {
  if (!best) return [];
  const first = toSearch(best, words);
  const plainer =
    first.warnings.length && best.terms.length
      ? [{ ...best, bits: best.bits & ~bitsOf(best.terms), terms: [] }]
      : [];
  const rest = [...plainer, ...others].flatMap((candidate) => {
    const search = toSearch(candidate, words);
    return search.warnings.length && candidate.isPlausible && !candidate.warning ? [] : [search];
  });
  // Says why the typed year is not used.
  const unsold = others.filter(({ isPlausible }) => !isPlausible).slice(0, 1);
  const reasons = unsold.flatMap((candidate) => toSearch(candidate, words).warnings.slice(-1));
  return [{ ...first, warnings: [...first.warnings, ...reasons] }, ...rest];
}

/** "And" is not used only where it joins two words that are not: "door and fender". */
function unusedWords(words: readonly Word[], used: number): Word[] {
  const isLeft = (word?: Word): boolean =>
    !!word && word.kind !== 'separator' && !(word.bit & used);
  return words.filter((word, at) =>
    word.kind === 'separator'
      ? /^[a-z]/.test(word.text) && isLeft(words[at - 1]) && isLeft(words[at + 1])
      : isLeft(word),
  );
}

function asParameters(filters: Filters): Record<string, string> {
  return Object.fromEntries(Object.entries(filters).map(([name, values]) => [name, values.join()]));
}

function toEntry({ filters, ...named }: TypedVehicle): Record<string, string | number> {
  const given = Object.entries(named).filter(
    (entry): entry is [string, string | number] => entry[1] !== null,
  );
  return { ...Object.fromEntries(given), ...asParameters(filters) };
}

/** One suggestion for all of the searches together. */
export function toSuggestion(
  searches: readonly Search[],
  words: readonly Word[],
  isConfident: boolean,
): Suggestion {
  const byLabel = new Map<string, TypedVehicle>();
  const taken: Search[] = [];
  for (const search of searches) {
    const added = search.vehicles.map((vehicle) => [labelOf([vehicle]), vehicle] as const);
    if (new Map([...byLabel, ...added]).size > MAX_CHOICES) break;
    for (const [label, vehicle] of added) byLabel.set(label, vehicle);
    taken.push(search);
  }
  const vehicles = [...byLabel.values()];
  const [{ filters, ...first }] = vehicles as [TypedVehicle];
  const entries = vehicles.map(toEntry);
  const shared = Object.entries(asParameters(filters)).filter(([name, value]) =>
    entries.every((entry) => entry[name] === value),
  );
  const unused = unusedWords(words, bitsOf(taken));
  const warnings = [...new Set(taken.flatMap((search) => search.warnings))];
  if (taken.length < searches.length) warnings.push(TOO_MANY);
  return {
    label: labelOf(vehicles),
    ...first,
    ...Object.fromEntries(shared),
    ...(vehicles.length > 1 && { any_of: entries }),
    unused: unused.map(({ text }) => text),
    notes: TRANSMISSION.test(textOf(unused)) ? [...warnings, NO_TRANSMISSION] : warnings,
    confident: isConfident && warnings.length === 0,
  };
}
