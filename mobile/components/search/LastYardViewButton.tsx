import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { useReadableSearch } from '@/hooks/search/useOpenSearch';
import { useSearchStore } from '@/store/search/searchStore';
import { sideListHref } from '@/utils/results/links';

/** Leads to the rows that the phone has stored, for someone in a yard with no signal. */
export function LastYardViewButton(): ReactElement | null {
  const view = useSearchStore((state) => state.yard_view);
  const search = useReadableSearch(view?.id);
  if (!view || !search) return null;
  return (
    <ActionButton
      variant="outlined"
      icon="walk-outline"
      label="Open your last list by yard"
      onPress={() => router.push(sideListHref(view.id, view.filters))}
    />
  );
}
