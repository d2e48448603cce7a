import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Pill } from '@/components/ui/Pill';
import type { Results } from '@/hooks/results/useResults';
import { useVehicleCounts } from '@/hooks/results/useSideCounts';
import { withCount } from '@/utils/results/filterChips';
import { formatCount } from '@/utils/wording';

/** A chip for each searched vehicle. It narrows the list to that one, and a second tap undoes it. */
export function VehicleChips({ results }: { results: Results }): ReactElement {
  const { vehicleNames, list, change } = results;
  const counts = useVehicleCounts(results);
  return (
    <>
      {vehicleNames.map((name, index) => {
        const label = withCount(name, counts?.[index]?.count);
        const unseen = counts?.[index]?.unseen_count ?? 0;
        const arrivals = unseen > 0 ? `+${formatCount(unseen)}` : null;
        const selected = list.filters.vehicle === index;
        return (
          <Chip
            key={index}
            label={label}
            aria-label={arrivals ? `${label}, ${arrivals} since your last search` : label}
            badge={arrivals && <Pill tone="good" label={arrivals} />}
            selected={selected}
            onPress={() => change({ vehicle: selected ? null : index })}
          />
        );
      })}
    </>
  );
}
