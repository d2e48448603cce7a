import { vehicleSchema, type Vehicle, type Yard } from '@junkyard/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getVehiclesById } from '@/services/repositories/vehicles';
import { findListedVehicle } from '@/store/results/listCache';
import { hasLeftYard } from '@/utils/vehicle/description';
import { useYards } from '@/hooks/location/useYards';
import { useBookmark } from '@/hooks/bookmarks/useBookmark';

export interface VehicleView {
  vehicle: Vehicle | undefined;
  yard: Yard | undefined;
  listed: boolean;
  /** The server knows no such vehicle. */
  missing: boolean;
  failure: Error | null;
  retry: () => void;
}

/** The server's record of a vehicle, and until that comes, the list's or the bookmark's. */
export function useVehicle(id: string, searchId: string | undefined): VehicleView {
  const yards = useYards();
  const inList = useMemo(() => findListedVehicle(searchId, id), [searchId, id]);
  const bookmark = useBookmark(id);
  const { data, error, isFetchedAfterMount, refetch } = useQuery({
    queryKey: ['vehicle', id],
    queryFn: async ({ signal }) => {
      if (!vehicleSchema.shape.id.safeParse(id).success) return null;
      return (await getVehiclesById([id], signal))[0] ?? null;
    },
    staleTime: 0,
    refetchOnReconnect: true,
    refetchOnWindowFocus: true,
  });
  const known = data ?? inList ?? bookmark?.vehicle;
  const yard = known && (yards.byId[known.yard_id] ?? bookmark?.yard ?? undefined);
  // A cached record or list may be older than the bookmark's last check.
  const isConfirmed = isFetchedAfterMount && error === null;
  const markedGone = !isConfirmed && bookmark?.listed === false;
  return {
    vehicle: known,
    yard,
    listed: known !== undefined && data !== null && !markedGone && !hasLeftYard(known, yard),
    missing: data === null,
    failure: error ?? (known && !yard ? yards.failure : null),
    retry: () => {
      void refetch();
      yards.refresh();
    },
  };
}
