import { create } from 'zustand';
import { billing } from '@/services/billing';
import { BillingFailure } from '@/services/billing/types';
import { currentTime } from '@/services/clock';
import {
  cachedEntitlementSchema,
  grantsPremium,
  NOT_ENTITLED,
  orderState,
  withAnswer,
  type CachedEntitlement,
  type Entitlement,
  type PlanId,
} from '@/utils/paywall/entitlement';
import type { PurchaseResult, PurchaseStep } from '@/utils/paywall/purchaseNews';
import { waitAtMost } from '@/utils/waitAtMost';
import { createStoredStore } from '@/store/persistence';

const CHECK_WAIT_MS = 2000;

export const useEntitlementStore = createStoredStore<CachedEntitlement>({
  key: 'entitlement',
  schema: cachedEntitlementSchema,
  initial: { ...NOT_ENTITLED, checked_at: null, order: null, unannounced: false },
});

/** The purchase or restore under way, whichever screen began it, and how the last check went. */
export const useStoreContact = create(() => ({
  busy: null as PurchaseStep | null,
  unanswered: false,
}));

export function isPremiumNow(): boolean {
  return grantsPremium(useEntitlementStore.getState(), currentTime());
}

// Answers are numbered, so that a slow check cannot undo a later check or a purchase.
let lastAsked = 0;
let lastAccepted = 0;

function accept(answer: Entitlement, number: number): void {
  if (number < lastAccepted) return;
  lastAccepted = number;
  const now = currentTime();
  void useEntitlementStore.update((cached) => withAnswer(cached, answer, now));
}

async function check(): Promise<true> {
  const number = ++lastAsked;
  accept(await billing.getEntitlement(), number);
  return true;
}

/** Asks the store. A failure leaves the cache as it was, and a late answer is still taken. */
export async function refreshEntitlement(): Promise<void> {
  const [answered] = await Promise.all([
    waitAtMost(CHECK_WAIT_MS, check()),
    useEntitlementStore.whenLoaded(),
  ]);
  useStoreContact.setState({ unanswered: !answered });
}

function notePending(): void {
  // A check from before the purchase would call it declined.
  lastAccepted = ++lastAsked;
  const order = { state: 'pending', at: currentTime() } as const;
  void useEntitlementStore.update(() => ({ order }));
}

async function transact(
  step: PurchaseStep,
  call: () => Promise<Entitlement>,
): Promise<PurchaseResult> {
  useStoreContact.setState({ busy: step });
  try {
    const entitlement = await call();
    accept(entitlement, ++lastAsked);
    if (!entitlement.premium) return 'nothing';
    void useEntitlementStore.update(() => ({ unannounced: true }));
    return 'premium';
  } catch (error) {
    const result = error instanceof BillingFailure ? error.kind : 'failed';
    if (step === 'buy' && result === 'pending') notePending();
    return result;
  } finally {
    useStoreContact.setState({ busy: null });
    // After a failure too: the store may have taken the payment and lost the answer.
    void refreshEntitlement();
  }
}

/** While one purchase waits for approval, no second is placed. */
export async function buyPlan(planId: PlanId): Promise<PurchaseResult> {
  if (orderState(useEntitlementStore.getState(), currentTime()) === 'pending') return 'pending';
  void useEntitlementStore.update(() => ({ order: null }));
  return transact('buy', () => billing.purchase(planId));
}

export function restorePurchases(): Promise<PurchaseResult> {
  return transact('restore', () => billing.restore());
}
