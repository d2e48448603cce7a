import * as z from '@junkyard/contract/zod';
import { dateInWords } from '@/utils/wording';

const TRUSTED_FOR_MS = 72 * 3_600_000;

export const planIdSchema = z.enum(['monthly', 'yearly']);
export type PlanId = z.infer<typeof planIdSchema>;

export const PLAN_WORDS: Record<PlanId, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};

export const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: z.nullable(planIdSchema),
  expires_at: z.nullable(z.iso.datetime({ offset: true })),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NOT_ENTITLED: Entitlement = { premium: false, plan: null, expires_at: null };

export const cachedEntitlementSchema = z.extend(entitlementSchema, {
  /** The last check that the store answered. */
  checked_at: z.nullable(z.iso.datetime()),
});
export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

/**
 * `expires_at` plays no part: only the store knows whether the subscription renewed. The age
 * counts both ways, so that a date set back does not keep the cache alive.
 */
export function grantsPremium({ premium, checked_at }: CachedEntitlement, now: number): boolean {
  return premium && checked_at !== null && Math.abs(now - Date.parse(checked_at)) < TRUSTED_FOR_MS;
}

export function describePremium({ expires_at }: Entitlement): string {
  if (expires_at === null) return 'Premium active';
  return `Premium active until ${dateInWords(Date.parse(expires_at))}`;
}
