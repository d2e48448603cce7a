import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useNow } from '@/hooks/shell/useNow';
import {
  buyPlan,
  refreshEntitlement,
  restorePurchases,
  useEntitlementStore,
  useStoreContact,
} from '@/store/paywall/entitlementStore';
import { orderState, type PlanId } from '@/utils/paywall/entitlement';
import {
  purchaseNews,
  type PurchaseNews,
  type PurchaseReport,
  type PurchaseResult,
  type PurchaseStep,
} from '@/utils/paywall/purchaseNews';
import { usePremium } from './usePremium';

const APPROVAL_POLL_MS = 5000;

interface Purchasing {
  buy: (planId: PlanId) => void;
  restore: () => void;
  busy: PurchaseStep | null;
  news: PurchaseNews | null;
}

export function usePurchase(): Purchasing {
  const busy = useStoreContact((contact) => contact.busy);
  const now = useNow();
  const order = useEntitlementStore((cached) => orderState(cached, now));
  const [report, setReport] = useState<PurchaseReport | null>(null);

  // On the user's return, another screen's call may have overtaken this one's.
  useFocusEffect(useCallback(() => () => setReport(null), []));

  useFocusEffect(
    useCallback(() => {
      if (order !== 'pending') return;
      const timer = setInterval(() => void refreshEntitlement(), APPROVAL_POLL_MS);
      return () => clearInterval(timer);
    }, [order]),
  );

  const run = (step: PurchaseStep, call: () => Promise<PurchaseResult>): void => {
    if (useStoreContact.getState().busy) return;
    setReport(null);
    void call().then((result) => setReport({ step, result }));
  };

  return {
    buy: (planId) => run('buy', () => buyPlan(planId)),
    restore: () => run('restore', restorePurchases),
    busy,
    news: purchaseNews(report, usePremium(), order),
  };
}
