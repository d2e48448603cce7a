import { billing } from '@/services/billing';
import { BillingFailure, type BillingSetback } from '@/services/billing/types';
import { currentTime } from '@/services/clock';
import {
  cachedEntitlementSchema,
  grantsPremium,
  NOT_ENTITLED,
  type CachedEntitlement,
  type Entitlement,
  type PlanId,
} from '@/utils/paywall/entitlement';
import { waitAtMost } from '@/utils/waitAtMost';
import { createStoredStore } from '@/store/persistence';

const CHECK_WAIT_MS = 2000;

export const useEntitlementStore = createStoredStore<CachedEntitlement>({
  key: 'entitlement',
  schema: cachedEntitlementSchema,
  initial: { ...NOT_ENTITLED, checked_at: null },
});

export function isPremiumNow(): boolean {
  return grantsPremium(useEntitlementStore.getState(), currentTime());
}

// Answers are numbered, so that a slow check cannot undo a later check or a purchase.
let lastAsked = 0;
let lastAccepted = 0;

function accept({ premium, plan, expires_at }: Entitlement, number: number): void {
  if (number < lastAccepted) return;
  lastAccepted = number;
  const checked_at = new Date(currentTime()).toISOString();
  void useEntitlementStore.update(() => ({ premium, plan, expires_at, checked_at }));
}

async function check(): Promise<void> {
  const number = ++lastAsked;
  accept(await billing.getEntitlement(), number);
}

/** Asks the store. A failure leaves the cache as it was, and a late answer is still taken. */
export async function refreshEntitlement(): Promise<void> {
  await Promise.all([useEntitlementStore.whenLoaded(), waitAtMost(CHECK_WAIT_MS, check())]);
}

/** `nothing`: the call succeeded, and the account has no subscription. */
export type PurchaseResult = 'premium' | 'nothing' | BillingSetback;

async function transact(call: () => Promise<Entitlement>): Promise<PurchaseResult> {
  try {
    const entitlement = await call();
    accept(entitlement, ++lastAsked);
    return entitlement.premium ? 'premium' : 'nothing';
  } catch (error) {
    return error instanceof BillingFailure ? error.kind : 'failed';
  } finally {
    // After a failure too: the store may have taken the payment and lost the answer.
    void refreshEntitlement();
  }
}

export function buyPlan(planId: PlanId): Promise<PurchaseResult> {
  return transact(() => billing.purchase(planId));
}

export function restorePurchases(): Promise<PurchaseResult> {
  return transact(() => billing.restore());
}
