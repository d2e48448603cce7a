import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ResultsView } from '@/components/results/ResultsView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StatusView } from '@/components/ui/StatusView';
import { useOpenSearch } from '@/hooks/useOpenSearch';

export default function ResultsRoute(): ReactElement {
  const search = useOpenSearch(useLocalSearchParams<{ id: string }>().id);
  if (search) return <ResultsView key={search.id} search={search} />;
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
