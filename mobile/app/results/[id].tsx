import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ResultsView } from '@/components/results/ResultsView';
import { YardMatchesView } from '@/components/results/YardMatchesView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StatusView } from '@/components/ui/StatusView';
import { useOpenSearch } from '@/hooks/search/useOpenSearch';
import { setSearchFilters } from '@/store/search/searchStore';
import { isYardOf } from '@/utils/results/filters';

export default function ResultsRoute(): ReactElement {
  const { id, yard } = useLocalSearchParams<{ id: string; yard?: string }>();
  const search = useOpenSearch(id);
  if (search && isYardOf(search.criteria, yard)) {
    return <YardMatchesView key={id + yard} search={search} yardId={yard} />;
  }
  if (search) {
    return (
      <ResultsView
        key={id}
        search={search}
        onFilters={(filters) => setSearchFilters(id, filters)}
      />
    );
  }
  return (
    <ScreenFrame back title="Results">
      <StatusView
        icon="time-outline"
        title="This search has expired"
        detail="Results stay open for 24 hours, on the device that ran the search."
        action={{ label: 'New search', icon: 'search', onPress: () => router.dismissTo('/') }}
      />
    </ScreenFrame>
  );
}
