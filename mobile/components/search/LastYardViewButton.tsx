import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { useCanReopen } from '@/hooks/search/useOpenSearch';
import { useSearchStore } from '@/store/search/searchStore';

/** Leads to the rows that the phone has stored, for someone in a yard with no signal. */
export function LastYardViewButton(): ReactElement | null {
  const canReopen = useCanReopen();
  const last = useSearchStore(({ searches }) =>
    searches.find(({ filters }) => filters.view === 'yards'),
  );
  if (!last || !canReopen(last)) return null;
  return (
    <ActionButton
      variant="outlined"
      icon="walk-outline"
      label="Open your last list by yard"
      onPress={() => router.navigate(`/results/${last.id}`)}
    />
  );
}
