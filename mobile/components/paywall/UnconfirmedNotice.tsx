import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useUnconfirmedSince } from '@/hooks/paywall/usePremium';
import { refreshEntitlement } from '@/store/paywall/entitlementStore';
import { dateInWords } from '@/utils/wording';

/** Why a subscriber is being treated as a free user. */
export function UnconfirmedNotice(): ReactElement | null {
  const since = useUnconfirmedSince();
  if (since === null) return null;
  return (
    <Notice
      tone="caution"
      icon="cloud-offline-outline"
      title="Premium is paused"
      text={`The store has not been reached since ${dateInWords(since)}, over 72 hours ago. Premium returns as soon as it confirms your subscription.`}
      action={{ label: 'Check again', onPress: () => void refreshEntitlement() }}
    />
  );
}
