import * as z from '@junkyard/contract/zod';
import { dateInWords } from '@/utils/wording';

const TRUSTED_FOR_MS = 72 * 3_600_000;

export const planIdSchema = z.enum(['monthly', 'yearly']);
export type PlanId = z.infer<typeof planIdSchema>;

export const PLAN_WORDS: Record<PlanId, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};

const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: z.nullable(planIdSchema),
  expires_at: z.nullable(z.iso.datetime({ offset: true })),
});
export type Entitlement = z.infer<typeof entitlementSchema> & {
  /** Whether a purchase waits for approval. Absent when the store cannot tell. */
  pending?: boolean;
};

export const NOT_ENTITLED = { premium: false, plan: null, expires_at: null };

const orderStateSchema = z.enum(['pending', 'declined']);
export type OrderState = z.infer<typeof orderStateSchema>;

export const cachedEntitlementSchema = z.extend(entitlementSchema, {
  /** The last check that the store answered. */
  checked_at: z.nullable(z.iso.datetime()),
  /** A purchase that needed approval and has not got it, and when the store last said so. */
  order: z._default(z.nullable(z.object({ state: orderStateSchema, at: z.number() })), null),
  /** Premium has started, and the user has not been told yet. */
  unannounced: z._default(z.boolean(), false),
});
export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

/** The age counts both ways, so that a date set back does not keep the cache alive. */
function isTrusted(time: number, now: number): boolean {
  return Math.abs(now - time) < TRUSTED_FOR_MS;
}

/** `expires_at` plays no part: only the store knows whether the subscription renewed. */
export function grantsPremium({ premium, checked_at }: CachedEntitlement, now: number): boolean {
  return premium && checked_at !== null && isTrusted(Date.parse(checked_at), now);
}

export function orderState({ order }: CachedEntitlement, now: number): OrderState | null {
  return order && isTrusted(order.at, now) ? order.state : null;
}

function orderAfter(
  { order }: CachedEntitlement,
  { premium, pending }: Entitlement,
  at: number,
): CachedEntitlement['order'] {
  if (premium) return null;
  if (pending) return { state: 'pending', at };
  return pending === false && order?.state === 'pending' ? { state: 'declined', at } : order;
}

/** The cache after an answer from the store. */
export function withAnswer(
  cached: CachedEntitlement,
  answer: Entitlement,
  now: number,
): CachedEntitlement {
  const { premium, plan, expires_at } = answer;
  return {
    premium,
    plan,
    expires_at,
    checked_at: new Date(now).toISOString(),
    order: orderAfter(cached, answer, now),
    unannounced: premium && (cached.unannounced || !cached.premium),
  };
}

export function describeStart({ plan }: Entitlement): string {
  return plan === null ? 'Premium is on' : `Premium is on, with the ${plan} plan`;
}

export function describePremium({ expires_at }: Entitlement): string {
  if (expires_at === null) return 'Premium active';
  return `Premium active until ${dateInWords(Date.parse(expires_at))}`;
}
