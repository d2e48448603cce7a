import type { ReactElement } from 'react';
import { MatchListView } from '@/components/alerts/MatchListView';
import { useAlertStore } from '@/store/alerts/alertStore';

/** Every car that an alert has reported, for when its notification was missed or never shown. */
export default function RecentMatchesRoute(): ReactElement {
  const oldestFirst = useAlertStore((state) => state.notified_vehicle_ids);
  return <MatchListView title="Recent matches" vehicleIds={[...oldestFirst].reverse()} />;
}
