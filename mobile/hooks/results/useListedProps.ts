import type { Vehicle, Yard } from '@junkyard/contract';
import { useCallback } from 'react';
import { useYards } from '@/hooks/location/useYards';
import { bestChoice, isUnseen } from '@/utils/results/shownVehicles';
import type { VehicleChoice } from '@/utils/search/vehicleChoice';
import type { Results } from './useResults';
import type { Selection } from './useSelection';

interface ListedProps {
  vehicle: Vehicle;
  yard: Yard | undefined;
  now: number;
  choice: VehicleChoice;
  unseen: boolean;
  selected: boolean;
  onOpen: (vehicle: Vehicle) => void;
}

/** The props of a vehicle's card or row. Each keeps its identity, so that rows are not redrawn. */
export function useListedProps(
  { list: { seen_seqs }, shown, now }: Results,
  { vehicle: selected, open }: Selection,
): (vehicle: Vehicle) => ListedProps {
  const { byId } = useYards();
  return useCallback(
    (vehicle) => ({
      vehicle,
      yard: byId[vehicle.yard_id],
      now,
      choice: bestChoice(shown, vehicle).choice,
      unseen: isUnseen(shown, vehicle, seen_seqs),
      selected: vehicle.id === selected?.id,
      onOpen: open,
    }),
    [byId, now, shown, seen_seqs, selected?.id, open],
  );
}
