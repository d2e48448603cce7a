import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ResultsView } from '@/components/results/ResultsView';
import { SideListView } from '@/components/results/SideListView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StatusView } from '@/components/ui/StatusView';
import { useOpenSearch } from '@/hooks/search/useOpenSearch';
import { useLocationStore } from '@/store/location/locationStore';
import { setSearchFilters } from '@/store/search/searchStore';
import { sideListFilters, type SideListParams } from '@/utils/results/links';

export default function ResultsRoute(): ReactElement {
  const { id, ...params } = useLocalSearchParams<SideListParams & { id: string }>();
  const search = useOpenSearch(id);
  if (!search) {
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
  const own = sideListFilters(search.criteria, params, useLocationStore.getState().radiusKm);
  const key = JSON.stringify([id, params]);
  if (own) return <SideListView key={key} search={search} firstFilters={own} />;
  return (
    <ResultsView key={key} search={search} onFilters={(filters) => setSearchFilters(id, filters)} />
  );
}
