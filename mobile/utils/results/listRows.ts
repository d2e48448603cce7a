import { ageBand, type AgeBand, type Vehicle } from '@junkyard/contract';

/** A heading, or a vehicle. Vehicles keep their identity, so only rows that changed are redrawn. */
export type ListRow = AgeBand | Vehicle;

export function isHeading(row: ListRow): row is AgeBand {
  return typeof row === 'string';
}

/** Vehicles that come in order of age, with a heading before each band. */
export function withAgeHeadings(
  vehicles: readonly Vehicle[],
  ageOf: (vehicle: Vehicle) => number | null,
): ListRow[] {
  const rows: ListRow[] = [];
  const headed = new Set<AgeBand>();
  for (const vehicle of vehicles) {
    const band = ageBand(ageOf(vehicle));
    // A date corrected between two pages is out of order, and must not repeat a heading.
    if (!headed.has(band)) rows.push(band);
    headed.add(band);
    rows.push(vehicle);
  }
  return rows;
}
