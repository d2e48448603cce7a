import { distanceKm, isInRange, type Point, type Yard, type YardCount } from '@junkyard/contract';
import { countOf } from '@/utils/wording';

/** A yard as the map shows it. */
export interface MapYard {
  yard: Yard;
  /** Null with no location. */
  km: number | null;
  /** Null for a yard that the search left out. */
  matching: number | null;
  /** How many of the matching vehicles are new. */
  newCount: number;
  total: number;
}

export interface RangeTally {
  yards: number;
  matching: number;
}

/** Nearest first. With no location, most matches first. No `searchedIds` means every yard. */
export function toMapYards(
  yards: readonly Yard[],
  matching: readonly YardCount[],
  totals: readonly YardCount[],
  origin: Point | null,
  searchedIds: readonly string[] = [],
): MapYard[] {
  const matchingById = new Map(matching.map((count) => [count.yard_id, count]));
  const totalById = new Map(totals.map(({ yard_id, count }) => [yard_id, count]));
  const wasSearched = ({ id }: Yard): boolean =>
    searchedIds.length === 0 || searchedIds.includes(id);
  return yards
    .map((yard) => ({
      yard,
      km: origin && distanceKm(origin, yard),
      matching: wasSearched(yard) ? (matchingById.get(yard.id)?.count ?? 0) : null,
      newCount: matchingById.get(yard.id)?.new_count ?? 0,
      total: totalById.get(yard.id) ?? 0,
    }))
    .sort((a, b) => (a.km ?? 0) - (b.km ?? 0) || (b.matching ?? -1) - (a.matching ?? -1));
}

/** With no location there is no range, and so no yard is outside it. */
export function isWithin({ km }: Pick<MapYard, 'km'>, radiusKm: number): boolean {
  return km === null || isInRange(km, radiusKm);
}

/** How far the farthest yard in range is. As a radius, it changes only when a pin does. */
export function reachWithin(entries: readonly MapYard[], radiusKm: number): number {
  return entries.reduce(
    (reach, entry) => (isWithin(entry, radiusKm) ? Math.max(reach, entry.km ?? 0) : reach),
    -1,
  );
}

/** A yard that the search left out is not counted, since it may hold a match. */
export function tallyRange(entries: readonly MapYard[], radiusKm: number): RangeTally {
  const tally = { yards: 0, matching: 0 };
  for (const entry of entries) {
    if (entry.matching === null || !isWithin(entry, radiusKm)) continue;
    tally.yards += 1;
    tally.matching += entry.matching;
  }
  return tally;
}

/** "3 yards · 12 matching vehicles in range". */
export function describeTally({ yards, matching }: RangeTally, hasRange: boolean): string {
  const counts = `${countOf(yards, 'yard')} · ${countOf(matching, 'matching vehicle')}`;
  return hasRange ? `${counts} in range` : counts;
}

/**
 * What a pin for these yards shows. One that straddles the circle counts only the yards inside,
 * so that the pins in range always add up to the header.
 */
export function pinFace(
  entries: readonly MapYard[],
  radiusKm: number,
): { inRange: boolean; count: number | null } {
  const inside = entries.filter((entry) => isWithin(entry, radiusKm));
  const { yards, matching } = tallyRange(inside.length > 0 ? inside : entries, Infinity);
  return { inRange: inside.length > 0, count: yards > 0 ? matching : null };
}

/** The nearest yard with a match, when none is in range. */
export function nearestMatchBeyond(entries: readonly MapYard[], radiusKm: number): MapYard | null {
  const nearest = entries.find(({ matching }) => matching);
  return nearest && !isWithin(nearest, radiusKm) ? nearest : null;
}

/** At most four characters, to fit a pin: "980", "1.2k", "48k". */
export function shortCount(count: number | null): string {
  if (count === null) return '–';
  if (count < 1000) return String(count);
  const [size, letter] = count < 999_500 ? [count / 1e3, 'k'] : [count / 1e6, 'M'];
  return `${Number(size.toFixed(size < 10 ? 1 : 0))}${letter}`;
}

/** A pin's count in words, for a screen reader. */
export function matchesOf(count: number | null): string {
  if (count === null) return 'not searched';
  return `${shortCount(count)} ${count === 1 ? 'match' : 'matches'}`;
}
