import { ageBand, vehicleAge, type AgeBand, type Vehicle } from '@junkyard/contract';

/** A heading, or a car. Cars keep their identity, so the list redraws only rows that changed. */
export type ListRow = AgeBand | Vehicle;

export function isHeading(row: ListRow): row is AgeBand {
  return typeof row === 'string';
}

/** Cars that come newest first, with a heading before each age band. */
export function withAgeHeadings(vehicles: readonly Vehicle[], now: number): ListRow[] {
  const rows: ListRow[] = [];
  const headed = new Set<AgeBand>();
  for (const vehicle of vehicles) {
    const band = ageBand(vehicleAge(vehicle, now));
    // A date corrected between two pages is out of order, and must not repeat a heading.
    if (!headed.has(band)) rows.push(band);
    headed.add(band);
    rows.push(vehicle);
  }
  return rows;
}

/** Whether the car arrived after the previous run of the same search. */
export function isUnseen(vehicle: Vehicle, seenSeq: number | null): boolean {
  return seenSeq !== null && vehicle.is_arrival && vehicle.seq > seenSeq;
}
