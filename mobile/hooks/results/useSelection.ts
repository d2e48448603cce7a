import type { Vehicle } from '@junkyard/contract';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { bestChoice } from '@/utils/results/shownVehicles';
import { foundVehicleHref } from '@/utils/vehicle/link';
import type { Results } from './useResults';

export interface Selection {
  /** The window is wide enough for details beside the list. */
  hasPane: boolean;
  /** The vehicle in that pane. */
  vehicle: Vehicle | undefined;
  /** Shows a vehicle's details: in the pane, or else on a screen of their own. */
  open: (vehicle: Vehicle) => void;
}

export function useSelection({ list, shown, pages }: Results, isSideList: boolean): Selection {
  const hasPane = useIsWide();
  const [picked, setPicked] = useState<{ vehicle: Vehicle; listKey: string } | null>(null);
  const { id, filters } = list;
  const listKey = pages.key;
  const open = useCallback(
    (vehicle: Vehicle) => {
      if (hasPane) return setPicked({ vehicle, listKey });
      const params = { search: id, ...(isSideList && { filters: JSON.stringify(filters) }) };
      router.push(foundVehicleHref(vehicle, params, bestChoice(shown, vehicle).index));
    },
    [hasPane, listKey, id, isSideList, filters, shown],
  );
  const vehicle = picked?.listKey === listKey ? picked.vehicle : pages.vehicles[0];
  return { hasPane, vehicle: hasPane ? vehicle : undefined, open };
}
