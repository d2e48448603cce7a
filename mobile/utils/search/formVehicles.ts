import { MAX_CHOICES } from '@junkyard/contract';
import type { SearchCriteria } from './criteria';
import { ANY_VEHICLE, choiceKey, isAnyVehicle, type VehicleChoice } from './vehicleChoice';

export type VehicleChoices = SearchCriteria['vehicles'];

/** The vehicles of a form, and the one whose fields are showing. */
export interface FormVehicles {
  vehicles: VehicleChoices;
  /** Null while several vehicles are all folded. */
  openIndex: number | null;
}

/** A form always has one vehicle, if only a blank one. */
export function atLeastOne([
  first = ANY_VEHICLE,
  ...others
]: readonly VehicleChoice[]): VehicleChoices {
  return [first, ...others];
}

/** Each vehicle once, and no blank one, which would match everything beside the others. */
export function distinctVehicles(vehicles: readonly VehicleChoice[]): VehicleChoices {
  const byKey = new Map(vehicles.map((choice) => [choiceKey(choice), choice]));
  return atLeastOne([...byKey.values()].filter((choice) => !isAnyVehicle(choice)));
}

/** Puts `choices` in the place of the one at `index`. With none, it removes that one. */
export function replaceVehicle(
  vehicles: readonly VehicleChoice[],
  index: number,
  ...choices: VehicleChoice[]
): VehicleChoices {
  return atLeastOne(vehicles.flatMap((choice, at) => (at === index ? choices : [choice])));
}

export function hasRoomForVehicle(vehicles: readonly VehicleChoice[]): boolean {
  return distinctVehicles(vehicles).length < MAX_CHOICES;
}
