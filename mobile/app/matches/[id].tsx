import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackToAlerts } from '@/components/alerts/BackToAlerts';
import { MatchListView } from '@/components/alerts/MatchListView';
import { useAlertStore } from '@/store/alerts/alertStore';
import { matchListTitle } from '@/utils/alerts/notices';

export default function MatchesRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const list = useAlertStore(({ match_lists }) => match_lists.find((one) => one.id === id));
  if (!list) return <BackToAlerts screen="Matches" title="These matches are no longer kept" />;
  return <MatchListView title={matchListTitle(list)} vehicleIds={list.vehicle_ids} />;
}
