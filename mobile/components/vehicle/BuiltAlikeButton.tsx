import type { Vehicle } from '@junkyard/contract';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { FailureView } from '@/components/ui/FailureView';
import { useSearchCost } from '@/hooks/limits/useSearchCost';
import { useStartSearch } from '@/hooks/search/useStartSearch';
import { builtAlike } from '@/utils/vehicle/builtAlike';

/** Starts a search for the vehicles whose VIN begins as this one's does. */
export function BuiltAlikeButton({ vehicle }: { vehicle: Vehicle }): ReactElement | null {
  const { start, retry, pending, failure } = useStartSearch();
  const cost = useSearchCost();
  const criteria = builtAlike(vehicle);
  if (criteria === null) return null;
  return (
    <>
      {failure !== null && <FailureView compact failure={failure} onRetry={retry} />}
      <ActionButton
        variant="outlined"
        icon="search-outline"
        label="More built like this"
        note={cost}
        busy={pending}
        onPress={() => start({ kind: 'search', criteria })}
      />
    </>
  );
}
