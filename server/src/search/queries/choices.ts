import {
  ATTRIBUTE_NAMES,
  matchesValue,
  relatedWithin,
  type AttributeName,
  type AttributeValue,
  type ChoiceQuery,
  type VehicleFilter,
} from '@junkyard/contract';
import { entryOf } from '../../collections';
import { generationsOf } from '../../generations';
import type { InventoryIndex } from '../index/inventoryIndex';
import { findModels } from './modelFinder';

// A search is for one vehicle choice, or for those of `any_of`. A set of its choices is a number
// with a bit for each. Every test gives the set that a vehicle passes, and it matches if any is left.

/** Whether a query can find only some models or years. */
const narrowsModels = ({ make, model, year_from, year_to }: ChoiceQuery): boolean =>
  Boolean(make || model) || year_from !== undefined || year_to !== undefined;

export const allChoices = ({ any_of }: VehicleFilter): number => (1 << (any_of?.length ?? 1)) - 1;

/** The parts of a query that hold filters, each with the choices that it applies to. */
export function filterScopes(query: VehicleFilter): { filters: ChoiceQuery; choices: number }[] {
  const entries = query.any_of?.map((filters, at) => ({ filters, choices: 1 << at })) ?? [];
  return [{ filters: query, choices: allChoices(query) }, ...entries];
}

/** The choices that a model and year is found by, in each way. */
export type NameMatches = Record<'exact' | 'family' | 'related', number>;

export const choicesOf = ({ exact, family, related }: NameMatches): number =>
  exact | family | related;

/** The models that a choice finds, each with its years: its own, and then the related ones. */
export function namesOf(choice: ChoiceQuery): ChoiceQuery[] {
  const { make, model, year_from, year_to, related } = choice;
  if (!related || !make || !model) return [choice];
  return [choice, ...relatedWithin(generationsOf(make, model), year_from, year_to)];
}

/** By the code of a model and year. Undefined when every one is an exact match. */
export function matchModelYears(
  index: InventoryIndex,
  query: VehicleFilter,
): Map<number, NameMatches> | undefined {
  const choices = query.any_of ?? [query];
  if (!choices.some(narrowsModels)) return undefined;
  const matches = new Map<number, NameMatches>();
  choices.forEach((choice, at) => {
    for (const names of namesOf(choice)) {
      const { make, model, year_from = -Infinity, year_to = Infinity } = names;
      for (const { stored, match } of findModels(index, make, model)) {
        for (const { code, year } of stored.years) {
          if (year < year_from || year > year_to || code >= index.modelYearLists.length) continue;
          const found = entryOf(matches, code, () => ({ exact: 0, family: 0, related: 0 }));
          found[names === choice ? match : 'related'] |= 1 << at;
        }
      }
    }
  });
  return matches;
}

/** All the filters on one attribute. */
export interface AttributeTest {
  /** By the code of a combination of attributes, the code of this attribute's value. */
  valueCodes: readonly number[];
  /** By a value's code, the choices that it passes. */
  passes: readonly number[];
}

function passesFilter(
  name: AttributeName,
  value: AttributeValue | null,
  filters: ChoiceQuery,
): boolean {
  if (value === null) return filters.or_unknown === true;
  const wanted = filters[name] as AttributeValue | AttributeValue[];
  return Array.isArray(wanted)
    ? wanted.some((one) => matchesValue(name, value, one))
    : matchesValue(name, value, wanted);
}

export function attributeTests(
  { dictionaries }: InventoryIndex,
  query: VehicleFilter,
): AttributeTest[] {
  const scopes = filterScopes(query);
  const tests: AttributeTest[] = [];
  for (const name of ATTRIBUTE_NAMES) {
    const filtering = scopes.filter(({ filters }) => filters[name] !== undefined);
    if (filtering.length === 0) continue;
    const { values, valueCodes } = dictionaries.attributes[name];
    const passes = values.map((value) =>
      filtering.reduce(
        (left, { filters, choices }) =>
          passesFilter(name, value, filters) ? left : left & ~choices,
        allChoices(query),
      ),
    );
    tests.push({ valueCodes, passes });
  }
  return tests;
}
