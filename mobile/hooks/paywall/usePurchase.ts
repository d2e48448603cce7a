import { useEffect, useRef, useState } from 'react';
import {
  buyPlan,
  refreshEntitlement,
  restorePurchases,
  type PurchaseResult,
} from '@/store/paywall/entitlementStore';
import type { PlanId } from '@/utils/paywall/entitlement';

const APPROVAL_POLL_MS = 5000;

export type PurchaseStep = 'buy' | 'restore';

export interface PurchaseReport {
  step: PurchaseStep;
  result: PurchaseResult;
}

interface Purchasing {
  buy: (planId: PlanId) => void;
  restore: () => void;
  busy: PurchaseStep | null;
  /** How the last call ended. */
  report: PurchaseReport | null;
}

/** One call to the store at a time. */
export function usePurchase(): Purchasing {
  const running = useRef(false);
  const [busy, setBusy] = useState<PurchaseStep | null>(null);
  const [report, setReport] = useState<PurchaseReport | null>(null);

  const waiting = report?.result === 'pending';
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => void refreshEntitlement(), APPROVAL_POLL_MS);
    return () => clearInterval(timer);
  }, [waiting]);

  const run = async (step: PurchaseStep, call: () => Promise<PurchaseResult>): Promise<void> => {
    if (running.current) return;
    running.current = true;
    setBusy(step);
    setReport(null);
    setReport({ step, result: await call() });
    setBusy(null);
    running.current = false;
  };

  return {
    buy: (planId) => void run('buy', () => buyPlan(planId)),
    restore: () => void run('restore', restorePurchases),
    busy,
    report,
  };
}
