import * as z from '@junkyard/contract/zod';
import { fieldsOf, itemsOf } from '@/utils/storedEntries';
import { alertSchema } from './alert';
import { noticeSchema } from './notices';
import { reportSchema } from './reports';

/** One record, so that a cursor is never saved without the notices for the vehicles it passed. */
export const alertStateSchema = z.object({
  /** Oldest first. */
  alerts: z.array(alertSchema),
  /** The alert that has the one free place. Once that is deleted, the place stays empty. */
  chosen_id: z.nullable(z.string()),
  outbox: z.array(noticeSchema),
  /** Newest first. */
  reports: z.array(reportSchema),
  last_background_run_at: z.nullable(z.number()),
});
export type AlertState = z.infer<typeof alertStateSchema>;

export const NO_ALERTS: AlertState = {
  alerts: [],
  chosen_id: null,
  outbox: [],
  reports: [],
  last_background_run_at: null,
};

function bareReport(group_id: unknown, ids: unknown[]): unknown {
  const vehicles = ids.map((id) => ({ id, arrival_seq: 0 }));
  return { alert_id: null, choice: null, group_id, vehicles };
}

/** Format 1 kept no start, and of its matches only the ids. It passed over a deleted choice. */
export function upgradeAlerts(older: unknown): unknown {
  const state = fieldsOf(older);
  const alerts = itemsOf(state.alerts).map(fieldsOf);
  if (!Array.isArray(state.alerts)) return {};
  return {
    ...state,
    alerts: alerts.map((alert) => ({
      ...alert,
      start: { position: null, phone_time: alert.created_at },
    })),
    chosen_id: alerts.some(({ id }) => id === state.chosen_id) ? state.chosen_id : null,
    reports: [
      bareReport(null, [...itemsOf(state.notified_vehicle_ids)].reverse()),
      ...itemsOf(state.match_lists)
        .map(fieldsOf)
        .map(({ id, vehicle_ids }) => bareReport(id, itemsOf(vehicle_ids))),
    ],
  };
}
