import { attributeFiltersSchema, type VehicleFilter } from '@junkyard/contract';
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

export function choiceFilter(choice: VehicleChoice): VehicleFilter {
  return {
    make: choice.make ?? undefined,
    model: choice.model ?? undefined,
    year_from: choice.year_from ?? undefined,
    year_to: choice.year_to ?? undefined,
    related: choice.related && choice.model !== null ? true : undefined,
  };
}

/** "1996–2000", "1998", "1996 or newer"; null for any year. */
export function describeYears({ year_from, year_to }: YearRange): string | null {
  if (year_from === null) return year_to === null ? null : `${year_to} or older`;
  if (year_to === null) return `${year_from} or newer`;
  return year_from === year_to ? String(year_from) : `${year_from}–${year_to}`;
}

/** "Honda Civic 1996–2000", "All vehicles". */
export function describeChoice(choice: VehicleChoice): string {
  const name = [choice.make, choice.model].filter(Boolean).join(' ') || 'All vehicles';
  const related = choiceFilter(choice).related ? 'and related' : null;
  return [name, describeYears(choice), related].filter(Boolean).join(' ');
}

/** A new make clears the model, and a new model is searched exactly until the user widens it. */
export function changeChoice(choice: VehicleChoice, change: Partial<VehicleChoice>): VehicleChoice {
  const next = { ...choice, ...change };
  if (next.make !== choice.make) next.model = change.model ?? null;
  const sameModel = next.make === choice.make && next.model === choice.model;
  return sameModel ? next : { ...next, related: false };
}
