import {
  ATTRIBUTE_NAMES,
  compareValues,
  mapAttributes,
  type AttributeCounts,
  type AttributeName,
  type AttributeValue,
  type VehicleFilter,
} from '@junkyard/contract';
import { attributeTests } from './choices';
import { choicesAt, zeros, type Plan } from './plan';

/** By the code of a combination of attributes. It is large, so it is kept, and left all zero. */
const combinationCounts: number[] = [];

/** For each attribute named, the matches by the code of their value. */
export function countValues(plan: Plan, names: readonly AttributeName[]): number[][] {
  const columns = names.map((name) => plan.index.dictionaries.attributes[name]);
  while (combinationCounts.length < (columns[0]?.valueCodes.length ?? 0)) combinationCounts.push(0);
  const met: number[] = [];
  for (const source of names.length > 0 ? plan.sources : []) {
    const { list } = source;
    for (let at = list.startOfDate(plan.selection.addedSince); at < list.size; at++) {
      if (choicesAt(plan, source, at) === 0) continue;
      const combination = list.combination[at] as number;
      if ((combinationCounts[combination] as number)++ === 0) met.push(combination);
    }
  }
  const byAttribute = columns.map(({ values, valueCodes }) => {
    const counts = zeros(values.length);
    for (const combination of met) {
      (counts[valueCodes[combination] as number] as number) += combinationCounts[
        combination
      ] as number;
    }
    return counts;
  });
  for (const combination of met) combinationCounts[combination] = 0;
  return byAttribute;
}

/** The same lists, with the attribute filters of another query. */
export const withFiltersOf = (plan: Plan, query: VehicleFilter): Plan => ({
  ...plan,
  selection: { ...plan.selection, attributes: attributeTests(plan.index, query) },
});

/** Each attribute's values among the matches, leaving aside that attribute's own top-level filter. */
export function countAttributes(plan: Plan, query: VehicleFilter): AttributeCounts {
  const unfiltered = ATTRIBUTE_NAMES.filter((name) => query[name] === undefined);
  const together = countValues(plan, unfiltered);
  return mapAttributes((name) => {
    const counts =
      together[unfiltered.indexOf(name)] ??
      (countValues(withFiltersOf(plan, { ...query, [name]: undefined }), [name])[0] as number[]);
    const { values } = plan.index.dictionaries.attributes[name];
    const found: { value: AttributeValue | null; count: number }[] = [];
    counts.forEach((count, code) => {
      if (count > 0) found.push({ value: values[code] ?? null, count });
    });
    return found.sort((first, second) => compareValues(name, first.value, second.value));
  }) as AttributeCounts;
}
