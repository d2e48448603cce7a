import {
  ATTRIBUTE_NAMES,
  formatAttribute,
  type AttributeName,
  type AttributeValue,
} from '@junkyard/contract';
import type { Filters } from './filters/terms';
import type { TypedYears } from './text/years';

/** A search for one vehicle, in the catalogue's names. */
export interface TypedVehicle extends TypedYears {
  make: string | null;
  model: string | null;
  filters: Filters;
}

const oneOf = new Intl.ListFormat('en', { type: 'disjunction' });
const allOf = new Intl.ListFormat('en', { type: 'conjunction' });

function describeFilter(name: AttributeName, values: readonly AttributeValue[]): string {
  const texts = values.map((value) =>
    formatAttribute(name, value).replace(/^[A-Z][a-z]+$/, (word) => word.toLowerCase()),
  );
  return `${name === 'engine_code' ? 'engine code ' : ''}${texts.join(' or ')}`;
}

export function describeName(
  { make, model, year_from: from, year_to: to }: TypedVehicle,
  unnamed = 'Any make',
): string {
  const name = [make, model].filter(Boolean).join(' ');
  if (from === null && to === null) return name || unnamed;
  if (from === null) return `${name || unnamed}, ${to} or older`;
  if (to === null) return `${name || unnamed}, ${from} or newer`;
  const years = from === to ? `${from}` : `${from}–${to}`;
  return name ? `${years} ${name}` : `${unnamed}, ${years}`;
}

function describeFilters(filters: Filters): string[] {
  const facts = ATTRIBUTE_NAMES.flatMap((name) => {
    const values = filters[name];
    return values ? describeFilter(name, values) : [];
  });
  return filters.vin_prefix ? [...facts, `VINs that start ${filters.vin_prefix.join()}`] : facts;
}

/** All that a search holds: "2004 Honda Civic, silver, coupe". */
export function labelOf(vehicles: readonly TypedVehicle[]): string {
  const facts = vehicles.map(({ filters }) => describeFilters(filters).join(', '));
  const names = vehicles.map((vehicle, at) =>
    describeName(vehicle, facts[at] ? 'Any vehicle' : undefined),
  );
  const [shared = ''] = facts;
  if (facts.every((each) => each === shared)) {
    const joiner = vehicles.some(({ model }) => model) ? allOf : oneOf;
    const list = names.length > 1 ? joiner.format(names) : names[0];
    return [list, shared]
      .filter(Boolean)
      .join(', ')
      .replace(/^Any vehicle, (?=VINs)/, '');
  }
  return allOf.format(names.map((name, at) => (facts[at] ? `${name} (${facts[at]})` : name)));
}
