import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import * as z from '@junkyard/contract/zod';
import { criteriaKey, describeCriteria, searchCriteriaSchema } from '@/utils/search/criteria';
import { yearRangeError } from '@/utils/search/vehicleChoice';

export const MAX_ALERT_NAME_LENGTH = 60;

/** A point in the server's arrivals. */
const cursorSchema = z.object({
  /** Every arrival up to `seq` is handled. Null until the server has been reached. */
  position: z.nullable(z.object({ dataset_id: z.string(), seq: z.int() })),
  /** The phone's own clock at that point, used when there is no position or it is void. */
  phone_time: z.number(),
});
export type AlertCursor = z.infer<typeof cursorSchema>;

export const alertSchema = z.object({
  id: z.string(),
  /** Empty when the user gave none; the criteria then name the alert. */
  name: z.string(),
  criteria: searchCriteriaSchema,
  /** The user's own switch. A lock never changes it. */
  enabled: z.boolean(),
  created_at: z.number(),
  last_checked_at: z.nullable(z.number()),
  last_match_at: z.nullable(z.number()),
  /** Where it began to watch. A vehicle that arrived earlier is no news when it returns. */
  start: cursorSchema,
  cursor: cursorSchema,
});
export type VehicleAlert = z.infer<typeof alertSchema>;
export type AlertDraft = Pick<VehicleAlert, 'name' | 'criteria'>;

export function alertTitle({ name, criteria }: AlertDraft): string {
  return name || describeCriteria(criteria);
}

/** Why the draft cannot be saved, or null. */
export function draftError({ criteria }: AlertDraft): string | null {
  const [choice] = criteria.vehicles;
  if (choice.make === null) return 'Choose a make.';
  return yearRangeError(choice) === null ? null : 'Check the years.';
}

export function isSameDraft(a: AlertDraft, b: AlertDraft): boolean {
  return a.name.trim() === b.name.trim() && criteriaKey(a.criteria) === criteriaKey(b.criteria);
}

export function lastCheckOf(alerts: readonly VehicleAlert[]): number | null {
  const times = alerts.flatMap((alert) => alert.last_checked_at ?? []);
  return times.length === 0 ? null : Math.max(...times);
}

/** "2 hours ago"; null for never. */
export function describeMoment(time: number | null, now: number): string | null {
  if (time === null) return null;
  if (now - time < 60_000) return 'just now';
  return formatDistanceStrict(time, now, { addSuffix: true, roundingMethod: 'floor' });
}
