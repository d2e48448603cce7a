import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { FREE_ALERTS, FREE_SEARCHES_PER_DAY } from '@/constants/limits';
import { useNow } from '@/hooks/shell/useNow';
import type { PaywallReason } from '@/hooks/paywall/usePaywall';
import { useSearchesLeft } from '@/hooks/limits/useSearchesLeft';
import { useAlertStore } from '@/store/alerts/alertStore';
import { describeAlertLimit } from '@/utils/alerts/limit';
import { describeReturn, describeSearchesLeft } from '@/utils/limits/quota';
import { countOf } from '@/utils/wording';

interface LimitNoticeProps {
  reason: PaywallReason | undefined;
}

/** Which limit the user ran into, and how to go on without paying. */
export function LimitNotice({ reason }: LimitNoticeProps): ReactElement | null {
  const now = useNow();
  const left = useSearchesLeft();
  const alertCount = useAlertStore(({ alerts }) => alerts.length);
  if (reason === 'alerts') {
    return (
      <Notice
        icon="notifications-outline"
        title={`The free version holds ${countOf(FREE_ALERTS, 'alert')}`}
        text={describeAlertLimit(alertCount)}
      />
    );
  }
  if (left === 0) {
    return (
      <Notice
        icon="time-outline"
        title={`You've used today's ${FREE_SEARCHES_PER_DAY} searches`}
        text={`${describeReturn(now)} Recent searches reopen for free.`}
      />
    );
  }
  if (reason !== 'searches' || left === null) return null;
  return (
    <Notice tone="good" title="Your free searches are back" text={describeSearchesLeft(left)} />
  );
}
