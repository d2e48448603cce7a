import type { Entitlement, PlanId } from '@/utils/paywall/entitlement';

export interface Plan {
  id: PlanId;
  /** As the store writes it for this user, such as "$4.99" or "4,99 €". */
  price: string;
}

/** How a call ends when it is not a success. `pending` waits for a parent's or a bank's approval. */
type BillingSetback = 'cancelled' | 'pending' | 'failed';

export class BillingFailure extends Error {
  constructor(readonly kind: BillingSetback) {
    super(`Billing: ${kind}`);
  }
}

/** A call that succeeds returns. Any other throws; an error of another class counts as `failed`. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<Entitlement>;
  /** An account with nothing to restore is a success, with `premium: false`. */
  restore(): Promise<Entitlement>;
  /** Throws when it cannot tell: `premium: false` ends Premium at once, and `pending: false` a wait. */
  getEntitlement(): Promise<Entitlement>;
}
