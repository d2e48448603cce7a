import * as z from '@junkyard/contract/zod';
import { COLOR_NAMES } from './colors';
import { countSchema } from './common';

export const BODY_STYLES = [
  'Sedan',
  'Coupe',
  'Hatchback',
  'Wagon',
  'Convertible',
  'SUV',
  'Pickup',
  'Minivan',
  'Van',
] as const;
export const FUELS = ['Gasoline', 'Diesel', 'Hybrid', 'Electric'] as const;
export const DRIVES = ['2WD', '4WD'] as const;

interface Attribute<Value> {
  /** One value, in a reply or in a filter. */
  schema: z.ZodMiniType<Value>;
  /** Its heading in a form or a list of facts. */
  label: string;
  /** What people call it when it is not known. Several attributes can share one. */
  subject: string;
  /** A value as it reads on a card or a chip. */
  format(value: Value): string;
  /** What a filter takes, unless the schema lists its values. */
  expects?: string;
  /** A filter matches the beginning of the value, in any case. */
  matchesPrefix?: boolean;
}

const attribute = <Value>(entry: Attribute<Value>): Attribute<Value> => entry;

/**
 * The facts of a vehicle that can be shown, searched, filtered, counted and put in an alert. The
 * routes, the index, the form, the chips and the Filters sheet all follow this table.
 */
const TABLE = {
  color: attribute({
    schema: z.enum(COLOR_NAMES),
    label: 'Color',
    subject: 'Color',
    format: (name) => (name === 'Grey' ? 'Gray' : name),
  }),
  body: attribute({
    schema: z.enum(BODY_STYLES),
    label: 'Body',
    subject: 'Body',
    format: (value) => value,
  }),
  doors: attribute({
    schema: z.int().check(z.gte(1), z.lte(9)),
    expects: 'a whole number from 1 to 9',
    label: 'Doors',
    subject: 'Doors',
    format: (doors) => `${doors}-door`,
  }),
  engine_liters: attribute({
    schema: z.number().check(z.gte(0.1), z.lte(20), z.multipleOf(0.1)),
    expects: 'liters to one decimal, such as 5.3',
    label: 'Engine size',
    subject: 'Engine',
    format: (liters) => `${liters.toFixed(1)}L`,
  }),
  cylinders: attribute({
    schema: z.int().check(z.gte(1), z.lte(16)),
    expects: 'a whole number from 1 to 16',
    label: 'Cylinders',
    subject: 'Engine',
    format: (cylinders) => (cylinders >= 8 ? `V${cylinders}` : `${cylinders}-cyl`),
  }),
  engine_code: attribute({
    schema: z.string().check(z.regex(/^[A-Z0-9][A-Z0-9-]{0,15}$/)),
    expects: 'an engine code or its beginning, such as LM7 or K24',
    label: 'Engine code',
    subject: 'Engine',
    format: (value) => value,
    matchesPrefix: true,
  }),
  fuel: attribute({
    schema: z.enum(FUELS),
    label: 'Fuel',
    subject: 'Fuel',
    format: (value) => value,
  }),
  drive: attribute({
    schema: z.enum(DRIVES),
    label: 'Drive',
    subject: 'Drive',
    format: (value) => value,
  }),
};

export type AttributeName = keyof typeof TABLE;
export type AttributeValue<Name extends AttributeName = AttributeName> = z.infer<
  (typeof TABLE)[Name]['schema']
>;
export const ATTRIBUTES: { [Name in AttributeName]: Attribute<AttributeValue<Name>> } = TABLE;
export const ATTRIBUTE_NAMES = Object.keys(TABLE) as AttributeName[];

/** A vehicle's attributes. Null is unknown. */
export type Attributes = { [Name in AttributeName]: AttributeValue<Name> | null };

/** For each attribute that is filtered, the values that pass. */
export type AttributeFilters = { [Name in AttributeName]?: readonly AttributeValue<Name>[] };

export function mapAttributes<Result>(
  toResult: (name: AttributeName) => Result,
): Record<AttributeName, Result> {
  const entries = ATTRIBUTE_NAMES.map((name) => [name, toResult(name)]);
  return Object.fromEntries(entries) as Record<AttributeName, Result>;
}

/** One field of a reply for each attribute, typed by `Fields`. */
function attributeShape<Fields extends Partial<Record<AttributeName, unknown>>>(
  toSchema: (value: z.ZodMiniType) => z.ZodMiniType,
): { [Name in keyof Fields]-?: z.ZodMiniType<Fields[Name]> } {
  return mapAttributes((name) => toSchema(ATTRIBUTES[name].schema)) as never;
}

/** What an earlier release stored lacks the newer attributes, so each has a default. */
export const attributeFields = attributeShape<Attributes>((value) =>
  z._default(z.nullable(value), null),
);

export const attributeFiltersSchema = z.object(
  attributeShape((value) => z.optional(z.array(value))),
) as z.ZodMiniType<AttributeFilters>;

/** For each attribute, its values in order with their counts, and then the unknown as null. */
export type AttributeCounts = {
  [Name in AttributeName]: { value: Attributes[Name]; count: number }[];
};
export const attributeCountsSchema = z.object(
  attributeShape<AttributeCounts>((value) =>
    z._default(z.array(z.object({ value: z.nullable(value), count: countSchema })), []),
  ),
);

/** The reply of `/attributes`: for each attribute, the values that a vehicle comes in. */
export type AttributeOptions = { [Name in AttributeName]: AttributeValue<Name>[] };
export const attributeOptionsSchema = z.object(
  attributeShape<AttributeOptions>((value) => z._default(z.array(value), [])),
);

export function formatAttribute<Name extends AttributeName>(
  name: Name,
  value: AttributeValue<Name>,
): string {
  return ATTRIBUTES[name].format(value);
}

/** Whether a known value passes one value of a filter. */
export function matchesValue(
  name: AttributeName,
  value: AttributeValue,
  wanted: AttributeValue,
): boolean {
  return ATTRIBUTES[name].matchesPrefix
    ? String(value).toUpperCase().startsWith(String(wanted).toUpperCase())
    : value === wanted;
}

/** The value that a text stands for, in any case. Undefined when the attribute has no such value. */
export function readAttribute<Name extends AttributeName>(
  name: Name,
  text: string,
): AttributeValue<Name> | undefined {
  const { schema } = ATTRIBUTES[name];
  const capitals = text.trim().toUpperCase();
  const named = namedValues(name)?.find((value) => value.toUpperCase() === capitals);
  const isNumber = schema.def.type === 'number' && /^\d+(?:\.\d+)?$/.test(capitals);
  return schema.safeParse(named ?? (isNumber ? Number(capitals) : capitals)).data;
}

/** All the values of an attribute that has a fixed list of them. */
export function namedValues(name: AttributeName): readonly string[] | undefined {
  return (ATTRIBUTES[name].schema as { options?: string[] }).options;
}

/** The order in which values are listed: that of the table, or else rising. Unknown comes last. */
export function compareValues(
  name: AttributeName,
  first: AttributeValue | null,
  second: AttributeValue | null,
): number {
  if (first === null || second === null) return Number(first === null) - Number(second === null);
  const named = namedValues(name);
  if (named) return named.indexOf(String(first)) - named.indexOf(String(second));
  return Number(first > second) - Number(first < second);
}
