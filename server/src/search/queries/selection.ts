import { distanceKm, isInRange, type VehicleFilter, type VehicleQuery } from '@junkyard/contract';
import { yardsById, type IndexedYard, type InventoryIndex } from '../index/inventoryIndex';
import { minuteOf, NO_DATE, vinStartCode } from '../index/vehicleList';
import {
  allChoices,
  attributeTests,
  filterScopes,
  matchModelYears,
  type AttributeTest,
  type NameMatches,
} from './choices';

/** Of latitude, which rules out most yards without trigonometry. */
const LEAST_KM_PER_DEGREE = 110;

export type SelectingQuery = VehicleFilter & Pick<VehicleQuery, 'after_seq' | 'first_seen_since'>;

export interface VinTest {
  prefix: string;
  /** The range of `vinStartCode` that it lies in. */
  lowest: number;
  highest: number;
  /** The choices that ask for it. */
  choices: number;
}

/** A query in the index's own terms. What is undefined does not narrow it. */
export interface Selection {
  choices: number;
  modelYears: Map<number, NameMatches> | undefined;
  yards: readonly IndexedYard[] | undefined;
  attributes: AttributeTest[];
  vins: VinTest[];
  /** In minutes. */
  addedSince: number;
  arrivals: { afterSeq: number; firstSeenSince: number } | undefined;
}

export function selectYards(index: InventoryIndex, query: VehicleFilter): Selection['yards'] {
  const { yard_ids, near, within_km } = query;
  const byId = yardsById(index);
  const chosen =
    yard_ids &&
    [...new Set(yard_ids.map((id) => byId.get(id)))].filter((yard) => yard !== undefined);
  if (!near || within_km === undefined) return chosen;
  const mostDegrees = (within_km + 1) / LEAST_KM_PER_DEGREE;
  return (chosen ?? index.yards).filter(
    ({ row }) =>
      Math.abs(row.lat - near.lat) <= mostDegrees && isInRange(distanceKm(near, row), within_km),
  );
}

function vinTests(query: VehicleFilter): VinTest[] {
  const tests: VinTest[] = [];
  for (const { filters, choices } of filterScopes(query)) {
    const prefix = filters.vin_prefix;
    if (prefix)
      tests.push({
        prefix,
        lowest: vinStartCode(prefix),
        highest: vinStartCode(prefix, 'Z'),
        choices,
      });
  }
  return tests;
}

export function select(index: InventoryIndex, query: SelectingQuery): Selection {
  const { added_since, after_seq, first_seen_since } = query;
  const wantsArrivals = after_seq !== undefined || first_seen_since !== undefined;
  const firstSeenSince = first_seen_since === undefined ? -Infinity : Date.parse(first_seen_since);
  return {
    choices: allChoices(query),
    modelYears: matchModelYears(index, query),
    yards: selectYards(index, query),
    attributes: attributeTests(index, query),
    vins: vinTests(query),
    addedSince:
      added_since === undefined
        ? NO_DATE
        : Math.max(NO_DATE + 1, minuteOf(Date.parse(added_since))),
    arrivals: wantsArrivals ? { afterSeq: after_seq ?? 0, firstSeenSince } : undefined,
  };
}
