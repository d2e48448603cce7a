import {
  distanceKm,
  type Point,
  type Vehicle,
  type Yard,
  type YardCount,
} from '@junkyard/contract';
import { countOf, formatCount } from '@/utils/wording';
import type { ResultFilters } from './filters';

export interface YardGroup {
  yard: Yard;
  counts: YardCount;
  /** In walking order. Fewer than are counted, when the list was too long to fetch whole. */
  vehicles: Vehicle[];
}

/** `vehicles` come by row. With no place, the yards with the most matches lead. */
export function groupByYard(
  list: { counts: readonly YardCount[]; vehicles: readonly Vehicle[] },
  yards: Record<string, Yard>,
  place: Point | null,
  order: ResultFilters['yard_order'],
): YardGroup[] {
  const groups = new Map<string, YardGroup>();
  for (const counts of list.counts) {
    const yard = yards[counts.yard_id];
    if (yard) groups.set(yard.id, { yard, counts, vehicles: [] });
  }
  list.vehicles.forEach((vehicle) => groups.get(vehicle.yard_id)?.vehicles.push(vehicle));
  const km = ({ yard }: YardGroup): number => (place ? distanceKm(place, yard) : 0);
  return [...groups.values()].sort((a, b) => {
    const [nearer, fuller] = [km(a) - km(b), b.counts.count - a.counts.count];
    return order === 'nearest' ? nearer || fuller : fuller || nearer;
  });
}

export interface YardRow {
  /** `more` follows the vehicles of a yard that has others. */
  kind: 'yard' | 'vehicle' | 'more';
  group: YardGroup;
  vehicle?: Vehicle;
  endsGroup: boolean;
}

/** One flat list, so that a yard with hundreds of matches draws only those in sight. */
export function toYardRows(
  groups: readonly YardGroup[],
  isOpen: (group: YardGroup) => boolean,
): YardRow[] {
  return groups.flatMap((group) => {
    const vehicles = isOpen(group) ? group.vehicles : [];
    const rows: Pick<YardRow, 'kind' | 'vehicle'>[] = [
      { kind: 'yard' },
      ...vehicles.map((vehicle) => ({ kind: 'vehicle' as const, vehicle })),
    ];
    if (vehicles.length > 0 && vehicles.length < group.counts.count) rows.push({ kind: 'more' });
    return rows.map((row, at) => ({ ...row, group, endsGroup: at === rows.length - 1 }));
  });
}

/** "5 matches", and for several vehicles "5 matches: Civic ×3, Silverado ×2". */
export function describeMatches(
  { count, by_vehicle }: YardCount,
  names: readonly string[],
): string {
  const matches = countOf(count, 'match', 'matches');
  if (names.length < 2) return matches;
  const each = by_vehicle.flatMap((found, at) =>
    found > 0 ? `${names[at]} ×${formatCount(found)}` : [],
  );
  return `${matches}: ${each.join(', ')}`;
}
