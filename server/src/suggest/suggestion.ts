import { isDeepStrictEqual } from 'node:util';
import { MAX_CHOICES, type Suggestion } from '@junkyard/contract';
import type { Interpretation } from './interpretations';
import { checkTerms } from './filters/offered';
import { filtersOf, type Filters } from './filters/terms';
import { describeName, labelOf, type TypedVehicle } from './label';
import { bitsOf, textOf, wordsIn, type Word } from './text/words';

const TRANSMISSION =
  /\b(?:(?:manual|automatic|auto)\b(?! (?:mirror|window|seat|lock|hub|steering|part|dim|climate))|stick ?shift|stick\b|cvt|\d[ -]?(?:speed|spd)|[4-6][am]t\b|[am]\/t\b)/;
const NO_TRANSMISSION = 'Yards do not list the transmission.';
const TOO_MANY = `A search holds up to ${MAX_CHOICES} vehicles.`;

/** An interpretation as it is searched: several vehicles for an engine that several makes used. */
interface Search {
  vehicles: TypedVehicle[];
  bits: number;
  /** Reasons to look twice. */
  warnings: string[];
}

function toSearch(interpretation: Interpretation, words: readonly Word[]): Search {
  const { make, model, years, terms } = interpretation;
  const { kept, unlikely } = checkTerms(terms, model, years);
  const filters = { ...interpretation.filters, ...filtersOf(kept) };
  const makes = make ? [make] : (kept.find((term) => term.makes)?.makes ?? [null]);
  const vehicles = makes.map((each) => ({
    make: each?.name ?? null,
    model: model?.name ?? null,
    ...years,
    filters,
  }));
  const warnings = interpretation.warning ? [interpretation.warning] : [];
  const [vehicle] = vehicles;
  if (vehicle && unlikely.length) {
    warnings.push(
      `No ${describeName(vehicle)} is known to match "${textOf(wordsIn(words, bitsOf(unlikely)))}".`,
    );
  }
  if (vehicle && !interpretation.isPlausible)
    warnings.push(`No ${describeName(vehicle)} is known to have been sold.`);
  const bits = (interpretation.bits & ~bitsOf(terms)) | bitsOf(kept);
  // The first word of "any 5.3" or "any Honda" says that no model is meant.
  const any = words.filter(({ text, bit }) => !model && text === 'any' && (bit << 1) & bits);
  return { vehicles, bits: bits | bitsOf(any), warnings };
}

/** Where the best is unlikely, the same without its attributes follows. No other unlikely one does. */
export function toSearches(
  [best, ...others]: readonly Interpretation[],
  words: readonly Word[],
): Search[] {
  if (!best) return [];
  const first = toSearch(best, words);
  const plainer =
    first.warnings.length && best.terms.length
      ? [{ ...best, bits: best.bits & ~bitsOf(best.terms), terms: [] }]
      : [];
  const rest = [...plainer, ...others].flatMap((interpretation) => {
    const search = toSearch(interpretation, words);
    return search.warnings.length && interpretation.isPlausible && !interpretation.warning
      ? []
      : [search];
  });
  // Says why the typed year is not used.
  const unsold = others.filter(({ isPlausible }) => !isPlausible).slice(0, 1);
  const reasons = unsold.flatMap((interpretation) =>
    toSearch(interpretation, words).warnings.slice(-1),
  );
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

/** `any_of`, and beside it the filters that all of its entries share. */
function severalFields(vehicles: readonly TypedVehicle[]): Partial<Suggestion> {
  const filters = vehicles.map((vehicle) => asParameters(vehicle.filters));
  const shared = Object.entries(filters[0] ?? {}).filter(([name, value]) =>
    filters.every((each) => each[name] === value),
  );
  const entries = vehicles.map(({ make, model, year_from, year_to }, at) => {
    const given = Object.entries({ make, model, year_from, year_to }).filter(
      ([, value]) => value !== null,
    );
    return { ...Object.fromEntries(given), ...filters[at] };
  });
  return { ...Object.fromEntries(shared), any_of: entries };
}

/** One suggestion for as many of the searches as one search can hold. */
export function toSuggestion(
  searches: readonly Search[],
  words: readonly Word[],
  isConfident: boolean,
): Suggestion {
  const vehicles: TypedVehicle[] = [];
  const taken: Search[] = [];
  for (const search of searches) {
    const added = search.vehicles.filter(
      (each) => !vehicles.some((other) => isDeepStrictEqual(each, other)),
    );
    if (vehicles.length + added.length > MAX_CHOICES) break;
    vehicles.push(...added);
    taken.push(search);
  }
  const [{ make, model, year_from, year_to, filters }] = vehicles as [TypedVehicle];
  const unused = unusedWords(words, bitsOf(taken));
  const warnings = [...new Set(taken.flatMap((search) => search.warnings))];
  if (taken.length < searches.length) warnings.push(TOO_MANY);
  return {
    label: labelOf(vehicles),
    make,
    model,
    year_from,
    year_to,
    unused: unused.map(({ text }) => text),
    notes: TRANSMISSION.test(textOf(unused)) ? [...warnings, NO_TRANSMISSION] : warnings,
    confident: isConfident && warnings.length === 0,
    ...(vehicles.length > 1 ? severalFields(vehicles) : asParameters(filters)),
  };
}
