import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { FREE_ALERTS, FREE_SEARCHES_PER_DAY } from '@/constants/limits';
import { usePaywall } from '@/hooks/paywall/usePaywall';
import { usePremium } from '@/hooks/paywall/usePremium';
import { usePurchase } from '@/hooks/paywall/usePurchase';
import { countOf } from '@/utils/wording';
import { ActivePlan } from './ActivePlan';
import { ManageButton } from './ManageButton';
import { PurchaseNotice } from './PurchaseNotice';
import { TestStoreNote } from './testStore';
import { UnconfirmedNotice } from './UnconfirmedNotice';

export function SubscriptionSettings(): ReactElement {
  const premium = usePremium();
  const openPaywall = usePaywall();
  const { restore, busy, news } = usePurchase();
  return (
    <Panel title="Subscription">
      <UnconfirmedNotice />
      {premium ? (
        <ActivePlan />
      ) : (
        <>
          <AppText color="inkSoft">
            {`Free version: ${FREE_SEARCHES_PER_DAY} searches a day and ${countOf(FREE_ALERTS, 'alert')}.`}
          </AppText>
          <ActionButton icon="star-outline" label="Get Premium" onPress={() => openPaywall(null)} />
        </>
      )}
      <PurchaseNotice news={news} />
      <ActionButton
        variant="outlined"
        icon="refresh"
        label="Restore purchases"
        busy={busy === 'restore'}
        onPress={restore}
      />
      <ManageButton />
      <TestStoreNote />
    </Panel>
  );
}
