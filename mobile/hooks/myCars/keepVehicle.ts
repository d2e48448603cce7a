import { router } from 'expo-router';
import { showToast } from '@/services/toast';
import { useMyCarStore } from '@/store/myCars/myCarStore';
import { MAX_MY_CARS, MY_CARS_FULL } from '@/utils/myCars/myCar';
import type { VehicleChoice } from '@/utils/search/vehicleChoice';

/** Opens the screen that names a vehicle choice and keeps it among My cars. */
export function keepVehicle(choice: VehicleChoice): void {
  if (useMyCarStore.getState().cars.length >= MAX_MY_CARS) return showToast(MY_CARS_FULL);
  router.push({ pathname: '/my-cars/new', params: { choice: JSON.stringify(choice) } });
}
