import type { ReactElement } from 'react';
import { MatchListView } from '@/components/alerts/MatchListView';
import { useMentions } from '@/hooks/alerts/useAlertReason';

/** Every vehicle that an alert has reported, for when its notification was missed or never shown. */
export default function RecentMatchesRoute(): ReactElement {
  return <MatchListView title="Recent matches" vehicleIds={[...useMentions().keys()]} />;
}
