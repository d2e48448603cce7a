import type { AttributeOptions } from '@junkyard/contract';
import type { UseQueryOptions } from '@tanstack/react-query';
import { getAttributeOptions } from '@/services/repositories/catalogue';
import { choiceFilter, type VehicleChoice } from '@/utils/search/vehicleChoice';

/** What the chosen make, model and years come in. */
export function attributeOptionsQuery(choice: VehicleChoice): UseQueryOptions<AttributeOptions> {
  const { make, model, year_from, year_to, related } = choiceFilter(choice);
  const vehicle = { make, model, year_from, year_to, related };
  return {
    queryKey: ['attribute-options', vehicle],
    queryFn: () => getAttributeOptions(vehicle),
    refetchOnReconnect: true,
  };
}
