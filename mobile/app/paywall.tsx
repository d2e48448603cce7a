import { useState, type ReactElement } from 'react';
import { ActivePlan } from '@/components/paywall/ActivePlan';
import { Benefits } from '@/components/paywall/Benefits';
import { LimitNotice } from '@/components/paywall/LimitNotice';
import { ManageButton } from '@/components/paywall/ManageButton';
import { PlanOffer } from '@/components/paywall/PlanOffer';
import { PurchaseNotice } from '@/components/paywall/PurchaseNotice';
import { TestStoreNote } from '@/components/paywall/testStore';
import { UnconfirmedNotice } from '@/components/paywall/UnconfirmedNotice';
import { ActionButton } from '@/components/ui/ActionButton';
import { Panel } from '@/components/ui/Panel';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { usePaywallVisit } from '@/hooks/paywall/usePaywall';
import { usePlans } from '@/hooks/paywall/usePlans';
import { usePremium } from '@/hooks/paywall/usePremium';
import { usePurchase } from '@/hooks/paywall/usePurchase';
import { PLAN_WORDS, type PlanId } from '@/utils/paywall/entitlement';

export default function PaywallRoute(): ReactElement {
  const reason = usePaywallVisit();
  const premium = usePremium();
  const plans = usePlans();
  const { buy, restore, busy, news } = usePurchase();
  const [chosen, setChosen] = useState<PlanId>('monthly');
  const plan = plans.data?.find(({ id }) => id === chosen);

  const footer = (
    <>
      {!premium && (
        <>
          <PurchaseNotice news={news} />
          <ActionButton
            size="large"
            label={plan ? `Buy for ${plan.price} a ${PLAN_WORDS[chosen].period}` : 'Buy'}
            disabled={!plan || news === 'pending'}
            busy={busy === 'buy'}
            onPress={() => buy(chosen)}
          />
        </>
      )}
      <ActionButton
        variant="plain"
        label="Restore purchases"
        busy={busy === 'restore'}
        onPress={restore}
      />
    </>
  );

  return (
    <ScreenFrame title="Premium" back footer={footer}>
      <UnconfirmedNotice />
      {premium ? (
        <Panel>
          <ActivePlan />
          <PurchaseNotice news={news} />
          <ManageButton />
        </Panel>
      ) : (
        <LimitNotice reason={reason} />
      )}
      <Benefits />
      {!premium && <PlanOffer plans={plans} chosen={chosen} onChoose={setChosen} />}
      <TestStoreNote />
    </ScreenFrame>
  );
}
