import type { OrderState } from './entitlement';

export type PurchaseStep = 'buy' | 'restore';

/** `nothing`: the call succeeded, and the account has no subscription. */
export type PurchaseResult = 'premium' | 'nothing' | 'cancelled' | 'pending' | 'failed';

/** How a call to the store ended. */
export interface PurchaseReport {
  step: PurchaseStep;
  result: PurchaseResult;
}

export type PurchaseNews =
  'bought' | 'restored' | 'buyFailed' | 'restoreFailed' | 'nothing' | 'cancelled' | OrderState;

/** What to say of the last call. What has happened since then comes first. */
export function purchaseNews(
  report: PurchaseReport | null,
  premium: boolean,
  order: OrderState | null,
): PurchaseNews | null {
  if (order === 'pending' || report === null) return order;
  const { step, result } = report;
  if (result === 'cancelled') return result;
  if (step === 'buy') {
    // A purchase that seemed to fail may have gone through.
    if (premium) return 'bought';
    return order ?? (result === 'failed' || result === 'nothing' ? 'buyFailed' : null);
  }
  if (result === 'premium') return premium ? 'restored' : null;
  if (result === 'nothing') return premium ? null : result;
  return 'restoreFailed';
}
