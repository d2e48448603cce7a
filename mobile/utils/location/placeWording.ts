import { isInRange } from '@junkyard/contract';
import { formatDistance, type DistanceUnit } from './units';
import { countOf } from '@/utils/wording';

/** A phone's position is only near the town that names it. */
export function describePlace({ label, mode }: { label: string; mode: string }): string {
  return mode === 'device' && label !== UNNAMED_PLACE ? `Near ${label}` : label;
}

/** The label of a phone's position until its town is known. */
export const UNNAMED_PLACE = 'Current location';

/** A distance outside the radius: "28 mi", or "just over 25 mi" where the two read the same. */
export function describeBeyond(km: number, radiusKm: number, unit: DistanceUnit): string {
  const distance = formatDistance(km, unit);
  return distance === formatDistance(radiusKm, unit) ? `just over ${distance}` : distance;
}

/** "4 yards in range", or with none, how far the nearest is. */
export function describeYardsInRange(
  yardsKm: readonly number[],
  radiusKm: number,
  unit: DistanceUnit,
): string {
  const inRange = yardsKm.filter((km) => isInRange(km, radiusKm)).length;
  if (inRange > 0) return `${countOf(inRange, 'yard')} in range`;
  const nearest = describeBeyond(Math.min(...yardsKm), radiusKm, unit);
  return `No yard in range. The nearest is ${nearest} away.`;
}
