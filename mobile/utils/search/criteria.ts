import type { VehicleFilter, Yard } from '@junkyard/contract';
import * as z from '@junkyard/contract/zod';
import { yardName } from '@/utils/location/yardName';
import { countOf } from '@/utils/wording';
import {
  ANY_VEHICLE,
  choiceFilter,
  choiceKey,
  describeChoice,
  vehicleChoiceSchema,
  type VehicleChoice,
} from './vehicleChoice';

/** In format 1, the fields of one vehicle stood beside the yards. */
function upgradeCriteria(stored: unknown): unknown {
  if (typeof stored !== 'object' || stored === null || !('make' in stored)) return stored;
  return { ...stored, vehicles: [{ ...ANY_VEHICLE, ...stored }] };
}

/**
 * What is looked for, and where. It reads each of its own earlier formats, so the stores that hold
 * criteria need no upgrade when they change.
 */
export const searchCriteriaSchema = z.pipe(
  z.transform(upgradeCriteria),
  z.object({
    /** An alert holds exactly one. */
    vehicles: z.tuple([vehicleChoiceSchema], vehicleChoiceSchema),
    /** Empty means every yard. */
    yard_ids: z.array(z.string()),
  }),
);
export type SearchCriteria = z.infer<typeof searchCriteriaSchema>;

export function criteriaFor(
  choice: Partial<VehicleChoice>,
  yard_ids: string[] = [],
): SearchCriteria {
  return { vehicles: [{ ...ANY_VEHICLE, ...choice }], yard_ids };
}

export const BLANK_CRITERIA = criteriaFor(ANY_VEHICLE);

export function mapChoices(
  { vehicles: [first, ...others], yard_ids }: SearchCriteria,
  change: (choice: VehicleChoice) => VehicleChoice,
): SearchCriteria {
  return { vehicles: [change(first), ...others.map(change)], yard_ids };
}

export function toVehicleFilter({ vehicles, yard_ids }: SearchCriteria): VehicleFilter {
  const choices =
    vehicles.length === 1 ? choiceFilter(vehicles[0]) : { any_of: vehicles.map(choiceFilter) };
  return { ...choices, yard_ids: yard_ids.length > 0 ? yard_ids : undefined };
}

/** Equal for criteria that ask for the same vehicles. */
export function criteriaKey({ vehicles, yard_ids }: SearchCriteria): string {
  return JSON.stringify([vehicles.map(choiceKey).sort(), [...yard_ids].sort()]);
}

/** It leaves out the yards. */
export function describeCriteria({ vehicles }: SearchCriteria): string {
  return vehicles.map(describeChoice).join(' + ');
}

export function describeYardScope(yardIds: readonly string[]): string {
  return yardIds.length === 0 ? 'All yards' : countOf(yardIds.length, 'yard');
}

/** As `describeYardScope`, but a single yard goes by its name. */
export function nameYardScope(yardIds: readonly string[], yards: Record<string, Yard>): string {
  const [onlyId = '', ...others] = yardIds;
  const only = others.length === 0 ? yards[onlyId] : undefined;
  return only ? yardName(only) : describeYardScope(yardIds);
}

export function isBlank(criteria: SearchCriteria): boolean {
  return criteriaKey(criteria) === criteriaKey(BLANK_CRITERIA);
}

/** Drops the yards that have closed. With no yards known it drops none. */
export function withOpenYards(
  criteria: SearchCriteria,
  yards: Record<string, Yard>,
): SearchCriteria {
  const open = criteria.yard_ids.filter((id) => yards[id]?.active);
  const unchanged = open.length === criteria.yard_ids.length || Object.keys(yards).length === 0;
  return unchanged ? criteria : { ...criteria, yard_ids: open };
}
