import * as z from '@junkyard/contract/zod';
import {
  ANY_VEHICLE,
  choiceKey,
  describeChoice,
  isAnyVehicle,
  vehicleChoiceSchema,
  yearRangeError,
  type VehicleChoice,
} from '@/utils/search/vehicleChoice';

export const MAX_MY_CARS = 20;
export const MY_CARS_FULL = `My cars holds up to ${MAX_MY_CARS}. Remove one first.`;
export const MAX_MY_CAR_NAME_LENGTH = 40;

/** A vehicle choice that the user keeps. It holds no counts, which would be a free alert. */
export const myCarSchema = z.object({
  id: z.string(),
  /** Empty when the user gave none; the choice then names the car. */
  name: z.string(),
  choice: vehicleChoiceSchema,
  kept_at: z.number(),
});
export type MyCar = z.infer<typeof myCarSchema>;

export function myCarTitle({ name, choice }: MyCar): string {
  return name || describeChoice(choice);
}

export function findMyCar(cars: readonly MyCar[], choice: VehicleChoice): MyCar | undefined {
  const key = choiceKey(choice);
  return cars.find((car) => choiceKey(car.choice) === key);
}

/** Why `car` cannot stand among `cars`, or null. */
export function myCarError(car: MyCar, cars: readonly MyCar[]): string | null {
  const others = cars.filter(({ id }) => id !== car.id);
  const same = findMyCar(others, car.choice);
  if (isAnyVehicle(car.choice)) return 'Choose a make, a year or an engine.';
  if (yearRangeError(car.choice) !== null) return 'Check the years.';
  if (same) return `You already keep this car, as “${myCarTitle(same)}”.`;
  return others.length < MAX_MY_CARS ? null : MY_CARS_FULL;
}

/** Anyone can write a link, so one that holds no vehicle choice gives a blank one. */
export function choiceFromLink(json = ''): VehicleChoice {
  try {
    return vehicleChoiceSchema.parse(JSON.parse(json));
  } catch {
    return ANY_VEHICLE;
  }
}
