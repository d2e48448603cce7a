import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { setSearchFilters } from '@/store/searchStore';
import type { YardStock } from '@/utils/map/yardStock';
import { NO_FILTERS } from '@/utils/resultFilters';
import { countOf } from '@/utils/wording';

interface YardMatchesButtonProps {
  entry: YardStock;
  searchId: string;
}

/** Opens the cars that a pin counts. That only filters a search already made, so it is free. */
export function YardMatchesButton({ entry, searchId }: YardMatchesButtonProps): ReactElement {
  return (
    <ActionButton
      icon="car-outline"
      label={`Show ${countOf(entry.matching, 'match', 'matches')}`}
      onPress={() => {
        setSearchFilters(searchId, { ...NO_FILTERS, yard_ids: [entry.yard.id] });
        router.navigate(`/results/${searchId}`);
      }}
    />
  );
}
