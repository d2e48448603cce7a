import { distanceKm, isInRange, MAX_YARD_IDS, type Point, type Yard } from '@junkyard/contract';
import { formatDistance, type DistanceUnit } from '@/utils/location/units';
import { criteriaFor, type SearchCriteria } from '@/utils/search/criteria';
import { filteredNames, nameSubjects } from '@/utils/vehicle/fit';
import { formatCount } from '@/utils/wording';
import { shownYardIds, type ResultFilters } from './filters';
import { passesUnknown, shownChoices } from './shownVehicles';

export interface AlertOffer {
  criteria: SearchCriteria;
  /** Each way in which the alert will differ from the list. */
  caveats: string[];
}

interface Surroundings {
  place: Point | null;
  activeYards: readonly Yard[];
  unit: DistanceUnit;
}

/** Alerts have no radius, so the yards in range stand for it. Where they cannot, none is cut. */
function watchedYards(
  chosen: string[],
  maxKm: number | null,
  { place, activeYards, unit }: Surroundings,
): { ids: string[]; caveat?: string } {
  if (place === null || maxKm === null) return { ids: chosen };
  const ids = activeYards
    .filter((yard) => isInRange(distanceKm(place, yard), maxKm))
    .map(({ id }) => id)
    .filter((id) => chosen.length === 0 || chosen.includes(id));
  if (ids.length > 0 && ids.length <= MAX_YARD_IDS) return { ids };
  const range = `within ${formatDistance(maxKm, unit)}`;
  const reason =
    ids.length === 0
      ? `No ${chosen.length > 0 ? 'chosen ' : ''}yard is ${range}`
      : `${formatCount(ids.length)} yards are ${range}, and an alert can name only ${MAX_YARD_IDS}`;
  return { ids: chosen, caveat: `${reason}, so the alert will have no distance limit.` };
}

/** An alert for each vehicle on show that can have one: an alert needs a make. */
export function alertOffers(
  criteria: SearchCriteria,
  filters: ResultFilters,
  surroundings: Surroundings,
): AlertOffer[] {
  const chosen = shownYardIds(criteria, filters) ?? [];
  const yards = watchedYards(chosen, filters.max_distance, surroundings);
  return shownChoices(criteria, filters).flatMap((shown) => {
    const { choice } = shown;
    if (choice.make === null) return [];
    const subjects = nameSubjects(filteredNames(choice.attributes), 'or');
    const unknown =
      subjects !== '' &&
      !passesUnknown(filters, [shown]) &&
      `The alert will also report cars whose ${subjects} is not known.`;
    const caveats = [yards.caveat, unknown].filter((each) => typeof each === 'string');
    return { criteria: criteriaFor(choice, yards.ids), caveats };
  });
}
