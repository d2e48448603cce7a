import { vehicleSchema, type Vehicle } from '@junkyard/contract';
import { router } from 'expo-router';
import { useAlertReason } from '@/hooks/alerts/useAlertReason';
import { useOpenSearch } from '@/hooks/search/useOpenSearch';
import type { SearchRecord } from '@/store/search/searchStore';
import { filtersFromLink } from '@/utils/results/links';
import { bestChoice, shownChoices } from '@/utils/results/shownVehicles';
import type { VehicleRequest } from '@/utils/vehicle/fit';
import { foundVehicleHref, type ListParams } from '@/utils/vehicle/link';

export type OriginParams = Partial<ListParams> & { match?: string };

interface VehicleOrigin {
  match: Vehicle['match'];
  request: VehicleRequest | undefined;
  from?: { search: SearchRecord; onOpen: (vehicle: Vehicle) => void };
}

/** What found a vehicle: the list that its link names, or else an alert. */
export function useVehicleOrigin(
  vehicle: Vehicle | undefined,
  params: OriginParams,
): VehicleOrigin {
  const search = useOpenSearch(params.search);
  const alert = useAlertReason(search ? undefined : vehicle);
  const match = vehicleSchema.shape.match.safeParse(params.match).data ?? alert?.match;
  if (!search) return { match, request: alert ? { by: 'alert', choice: alert.choice } : undefined };

  const filters = filtersFromLink(params.filters) ?? search.filters;
  const shown = shownChoices(search.criteria, filters);
  const { choice } = shown.find(({ index }) => String(index) === params.choice) ?? shown[0];
  const list = { search: search.id, ...(params.filters && { filters: params.filters }) };
  const onOpen = (other: Vehicle): void =>
    router.push(foundVehicleHref(other, list, bestChoice(shown, other).index));
  return {
    match,
    request: { by: 'search', choice },
    from: { search: { ...search, filters }, onOpen },
  };
}
