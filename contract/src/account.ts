import * as z from '@junkyard/contract/zod';
import { countSchema } from './common';

export const sessionSchema = z.object({
  user_id: z.uuid(),
  token: z.string().check(z.minLength(1)),
});
export type Session = z.infer<typeof sessionSchema>;

export const usageReportSchema = z.object({
  device_key: z
    .string()
    .check(z.regex(/^[0-9a-f]{64}$/, 'must be a SHA-256 hash in lower-case hex')),
  day: z.iso.date(),
  count: countSchema.check(z.lte(1000)),
});
export type UsageReport = z.infer<typeof usageReportSchema>;

export const usageCountSchema = z.object({ count: countSchema });
