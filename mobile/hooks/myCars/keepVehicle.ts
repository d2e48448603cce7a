import { router } from 'expo-router';
import type { VehicleChoice } from '@/utils/search/vehicleChoice';

/** Opens the screen that names a vehicle choice and keeps it among My cars. */
export function keepVehicle(choice: VehicleChoice): void {
  router.push({ pathname: '/my-cars/new', params: { choice: JSON.stringify(choice) } });
}
