import {
  ATTRIBUTE_NAMES,
  matchesValue,
  type AttributeCounts,
  type AttributeFilters,
  type AttributeName,
  type AttributeValue,
} from '@junkyard/contract';

export interface ValueChoice {
  value: AttributeValue;
  /** Undefined until the counts have come. */
  count: number | undefined;
  chosen: boolean;
}

export interface AttributeGroup {
  name: AttributeName;
  values: ValueChoice[];
  unknownCount: number;
}

function groupOf(
  name: AttributeName,
  chosen: readonly AttributeValue[],
  counts: readonly { value: AttributeValue | null; count: number }[] | undefined,
): AttributeGroup {
  const known = (counts ?? []).flatMap(({ value, count }) =>
    value === null ? [] : { value, count },
  );
  // A chosen value may have no vehicle, or be the beginning of several values.
  const values = [...new Set([...known.map(({ value }) => value), ...chosen])];
  const countOf = (wanted: AttributeValue): number =>
    known.reduce(
      (sum, { value, count }) => sum + (matchesValue(name, value, wanted) ? count : 0),
      0,
    );
  return {
    name,
    values: values.map((value) => ({
      value,
      count: counts && countOf(value),
      chosen: chosen.includes(value),
    })),
    unknownCount: counts?.find(({ value }) => value === null)?.count ?? 0,
  };
}

/** The attributes that tell the list's vehicles apart, and those that are filtered already. */
export function attributeGroups(
  attributes: AttributeFilters,
  counts: AttributeCounts | undefined,
): AttributeGroup[] {
  return ATTRIBUTE_NAMES.map((name) =>
    groupOf(name, attributes[name] ?? [], counts?.[name]),
  ).filter(({ values }) => values.length > 1 || values.some(({ chosen }) => chosen));
}

/** The `most` commonest values and every chosen one, in the order given. */
export function commonestValues(values: readonly ValueChoice[], most: number): ValueChoice[] {
  const commonest = [...values].sort((a, b) => (b.count ?? 0) - (a.count ?? 0)).slice(0, most);
  return values.filter((each) => each.chosen || commonest.includes(each));
}
