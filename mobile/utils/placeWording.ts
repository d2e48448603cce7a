/** A phone's position is only near the town that names it. */
export function describePlace({ label, mode }: { label: string; mode: string }): string {
  return mode === 'device' && label !== UNNAMED_PLACE ? `Near ${label}` : label;
}

/** The label of a phone's position until its town is known. */
export const UNNAMED_PLACE = 'Current location';
