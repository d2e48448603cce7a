import {
  ATTRIBUTE_NAMES,
  attributeFiltersSchema,
  formatAttribute,
  type AttributeFilters,
  type AttributeName,
  type AttributeValue,
  type ChoiceQuery,
} from '@junkyard/contract';
import * as z from '@junkyard/contract/zod';

/** Which vehicles are wanted, wherever they are. */
export const vehicleChoiceSchema = z.object({
  make: z.nullable(z.string()),
  model: z.nullable(z.string()),
  year_from: z.nullable(z.int()),
  year_to: z.nullable(z.int()),
  related: z.boolean(),
  attributes: attributeFiltersSchema,
  vin_prefix: z.nullable(z.string()),
});
export type VehicleChoice = z.infer<typeof vehicleChoiceSchema>;
export type YearRange = Pick<VehicleChoice, 'year_from' | 'year_to'>;

export const ANY_VEHICLE: VehicleChoice = {
  make: null,
  model: null,
  year_from: null,
  year_to: null,
  related: false,
  attributes: {},
  vin_prefix: null,
};

export function yearRangeError({ year_from, year_to }: YearRange): string | null {
  const reversed = year_from !== null && year_to !== null && year_from > year_to;
  return reversed ? `The first year (${year_from}) is after the last year (${year_to}).` : null;
}

/** A Civic of unknown body may be the coupe. With no model, the unknown would bury the known. */
export function allowsUnknown({ model }: VehicleChoice): boolean {
  return model !== null;
}

export function choiceFilter(choice: VehicleChoice): ChoiceQuery {
  // In one order, so that equal choices have equal keys.
  const attributes = ATTRIBUTE_NAMES.flatMap((name) => {
    const values = choice.attributes[name] ?? [];
    return values.length > 0 ? [[name, [...values].sort()]] : [];
  });
  return {
    make: choice.make ?? undefined,
    model: choice.model ?? undefined,
    year_from: choice.year_from ?? undefined,
    year_to: choice.year_to ?? undefined,
    related: (choice.model !== null && choice.related) || undefined,
    ...(Object.fromEntries(attributes) as AttributeFilters),
    vin_prefix: choice.vin_prefix ?? undefined,
    or_unknown: (allowsUnknown(choice) && attributes.length > 0) || undefined,
  };
}

/** Equal for choices that ask for the same vehicles. */
export function choiceKey(choice: VehicleChoice): string {
  return JSON.stringify(choiceFilter(choice));
}

export function isAnyVehicle(choice: VehicleChoice): boolean {
  return choiceKey(choice) === choiceKey(ANY_VEHICLE);
}

/** "1996–2000", "1998", "1996 or newer"; null for any year. */
export function describeYears({ year_from, year_to }: YearRange): string | null {
  if (year_from === null) return year_to === null ? null : `${year_to} or older`;
  if (year_to === null) return `${year_from} or newer`;
  return year_from === year_to ? String(year_from) : `${year_from}–${year_to}`;
}

/** "Silver or Gray". */
export function describeValues(name: AttributeName, values: readonly AttributeValue[]): string {
  return values.map((value) => formatAttribute(name, value)).join(' or ');
}

/** One phrase for each attribute that is filtered. */
export function describeAttributes(attributes: AttributeFilters): string[] {
  return ATTRIBUTE_NAMES.map((name) => describeValues(name, attributes[name] ?? [])).filter(
    Boolean,
  );
}

/** What a choice asks for beyond its name: its attributes and the beginning of its VIN. */
export function describeDetails({ attributes, vin_prefix }: VehicleChoice): string[] {
  return [...describeAttributes(attributes), ...(vin_prefix ? [`VIN ${vin_prefix}…`] : [])];
}

/** "1996–2000 Honda Civic", "1998 vehicles", "All vehicles". */
export function nameChoice(choice: VehicleChoice): string {
  const years = describeYears(choice);
  const name = [choice.make, choice.model].filter(Boolean).join(' ');
  if (name !== '') {
    return [years, name, choiceFilter(choice).related && 'and related'].filter(Boolean).join(' ');
  }
  if (years !== null) return `${years} vehicles`;
  return describeDetails(choice).length > 0 ? 'Any vehicle' : 'All vehicles';
}

/** "2004 Honda Civic · Silver · Coupe". */
export function describeChoice(choice: VehicleChoice): string {
  return [nameChoice(choice), ...describeDetails(choice)].join(' · ');
}

/**
 * A new make clears the model, and another vehicle is searched exactly until the user widens it.
 * Attributes change one by one: an empty list takes one off.
 */
export function changeChoice(choice: VehicleChoice, change: Partial<VehicleChoice>): VehicleChoice {
  const attributes = Object.entries({ ...choice.attributes, ...change.attributes }).filter(
    ([, values]) => values.length > 0,
  );
  const next = { ...choice, ...change, attributes: Object.fromEntries(attributes) };
  if (next.make !== choice.make) next.model = change.model ?? null;
  if (next.make === choice.make && next.model === choice.model) return next;
  // A VIN's beginning names a maker and often a model, so it goes with them.
  return { ...next, related: false, vin_prefix: change.vin_prefix ?? null };
}
