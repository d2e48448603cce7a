import { useMyCarStore } from '@/store/myCars/myCarStore';
import { findMyCar, type MyCar } from '@/utils/myCars/myCar';
import type { VehicleChoice } from '@/utils/search/vehicleChoice';

/** The one of My cars that asks for the same vehicles, if any. */
export function useMyCar(choice: VehicleChoice): MyCar | undefined {
  return useMyCarStore(({ cars }) => findMyCar(cars, choice));
}
