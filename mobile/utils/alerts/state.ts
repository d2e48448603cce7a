import * as z from '@junkyard/contract/zod';
import { alertSchema } from './alert';
import { matchListSchema, noticeSchema } from './notices';

/** One record, so that a cursor is never saved without the notices for the cars it passed. */
export const alertStateSchema = z.object({
  alerts: z.array(alertSchema),
  chosen_id: z.nullable(z.string()),
  outbox: z.array(noticeSchema),
  /** The cars behind grouped notifications, newest list first. */
  match_lists: z.array(matchListSchema),
  /** Shared by all alerts: two can match one car, and a list each would outgrow an entry. */
  notified_vehicle_ids: z.array(z.string()),
  last_background_run_at: z.nullable(z.number()),
});
export type AlertState = z.infer<typeof alertStateSchema>;

export const NO_ALERTS: AlertState = {
  alerts: [],
  chosen_id: null,
  outbox: [],
  match_lists: [],
  notified_vehicle_ids: [],
  last_background_run_at: null,
};
