import { MAX_CHOICES } from '@junkyard/contract';
import { distinctVehicles, type VehicleChoices } from '@/utils/search/formVehicles';
import { choiceKey, isAnyVehicle, type VehicleChoice } from '@/utils/search/vehicleChoice';
import { findMyCar, type MyCar } from './myCar';

export function isTicked(vehicles: readonly VehicleChoice[], { choice }: MyCar): boolean {
  return vehicles.some((each) => choiceKey(each) === choiceKey(choice));
}

/**
 * The form's vehicles after a tap on one of My cars. It joins others of My cars, or fills a place
 * made by "Add another vehicle". Whatever else the form held is an earlier search, and goes.
 */
export function toggleMyCar(
  vehicles: readonly VehicleChoice[],
  car: MyCar,
  cars: readonly MyCar[],
): VehicleChoices {
  if (isTicked(vehicles, car)) {
    return distinctVehicles(vehicles.filter((each) => !isTicked([each], car)));
  }
  const joins = vehicles.some((each) => isAnyVehicle(each) || findMyCar(cars, each));
  return distinctVehicles([...(joins ? vehicles : []), car.choice]);
}

/** My cars in as many searches as it takes to check them all. */
export function searchGroups(cars: readonly MyCar[]): { label: string; cars: MyCar[] }[] {
  const all = cars.length === 2 ? 'Both cars' : `All ${cars.length} cars`;
  return Array.from({ length: Math.ceil(cars.length / MAX_CHOICES) }, (_, index) => {
    const start = index * MAX_CHOICES;
    const group = cars.slice(start, start + MAX_CHOICES);
    return {
      label: group.length === cars.length ? all : `Cars ${start + 1}–${start + group.length}`,
      cars: group,
    };
  });
}
