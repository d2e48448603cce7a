import type { Vehicle } from '@junkyard/contract';
import type { SearchCriteria } from '@/utils/search/criteria';
import { allowsUnknown, type VehicleChoice } from '@/utils/search/vehicleChoice';
import { fitMarks } from '@/utils/vehicle/fit';
import { shownYardIds, type ResultFilters } from './filters';

/** One of the searched vehicles, as the filters leave it. */
export interface ShownChoice {
  /** Its place among the searched vehicles. */
  index: number;
  choice: VehicleChoice;
}
export type ShownChoices = [ShownChoice, ...ShownChoice[]];

export function shownChoices(criteria: SearchCriteria, filters: ResultFilters): ShownChoices {
  const names = criteria.yard_ids.length === 1 ? filters : { make: null, model: null };
  const show = (searched: VehicleChoice, index: number): ShownChoice => ({
    index,
    choice: {
      ...searched,
      make: searched.make ?? names.make,
      model: searched.model ?? names.model,
      related: searched.related && !filters.hide_related,
      attributes: { ...filters.own_attributes[index], ...filters.attributes },
    },
  });
  const [first, ...others] = criteria.vehicles;
  const all: ShownChoices = [show(first, 0), ...others.map((each, at) => show(each, at + 1))];
  const only = all.find(({ index }) => index === filters.vehicle);
  return only ? [only] : all;
}

/** The list on show as a search of its own, apart from its distance and date. */
export function shownCriteria(criteria: SearchCriteria, filters: ResultFilters): SearchCriteria {
  const [first, ...others] = shownChoices(criteria, filters);
  return {
    vehicles: [first.choice, ...others.map(({ choice }) => choice)],
    yard_ids: shownYardIds(criteria, filters) ?? [],
  };
}

export function passesUnknown(filters: ResultFilters, choices: readonly ShownChoice[]): boolean {
  return filters.with_unknown ?? choices.some(({ choice }) => allowsUnknown(choice));
}

function matchedChoices(shown: ShownChoices, { choices }: Vehicle): ShownChoice[] {
  return shown.filter((_, at) => choices?.includes(at) ?? true);
}

/** Of the searched vehicles that found this one, that which leaves the least doubt. */
export function bestChoice(shown: ShownChoices, vehicle: Vehicle): ShownChoice {
  const doubts = ({ choice }: ShownChoice): number => fitMarks(vehicle, choice).length;
  return matchedChoices(shown, vehicle).sort((a, b) => doubts(a) - doubts(b))[0] ?? shown[0];
}

/** Whether it arrived after the last search for a vehicle that found it. */
export function isUnseen(
  shown: ShownChoices,
  vehicle: Vehicle,
  seenSeqs: readonly (number | null)[],
): boolean {
  const isAfter = ({ index }: ShownChoice): boolean =>
    vehicle.arrival_seq > (seenSeqs[index] ?? Infinity);
  return vehicle.is_arrival && matchedChoices(shown, vehicle).some(isAfter);
}
