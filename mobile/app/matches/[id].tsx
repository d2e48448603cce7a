import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackToAlerts } from '@/components/alerts/BackToAlerts';
import { MatchListView } from '@/components/alerts/MatchListView';
import { useAlertStore } from '@/store/alerts/alertStore';
import { groupTitle } from '@/utils/alerts/notices';
import { indexMentions } from '@/utils/alerts/reports';

export default function MatchesRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const group = useAlertStore(({ reports }) => reports).filter(({ group_id }) => group_id === id);
  const ids = [...indexMentions(group).keys()];
  if (ids.length === 0) {
    return <BackToAlerts screen="Matches" title="These matches are no longer kept" />;
  }
  return <MatchListView title={groupTitle(ids.length)} vehicleIds={ids} />;
}
