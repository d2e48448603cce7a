import type { Vehicle, Yard } from '@junkyard/contract';
import * as z from '@junkyard/contract/zod';
import { countOf, vehicleTitle } from '@/utils/wording';

/** More matches than this in one check become one notification. */
const MOST_SINGLE_NOTICES = 3;
const MOST_NAMES_IN_BODY = 3;

export const noticeSchema = z.object({
  /** The same for the same cars, so that the notifier can tell a repeat. */
  id: z.string(),
  title: z.string(),
  body: z.string(),
  /** Null for a group, whose id names its list of matches. */
  vehicle_id: z.nullable(z.string()),
});
export type AlertNotice = z.infer<typeof noticeSchema>;

export const matchListSchema = z.object({ id: z.string(), vehicle_ids: z.array(z.string()) });
export type MatchList = z.infer<typeof matchListSchema>;

export interface Match {
  vehicle: Vehicle;
  alertTitles: string[];
}

export function matchListTitle(list: MatchList): string {
  return countOf(list.vehicle_ids.length, 'new match', 'new matches');
}

function describeAlerts(matches: readonly Match[]): string {
  const titles = [...new Set(matches.flatMap((match) => match.alertTitles))];
  const named = titles.slice(0, MOST_NAMES_IN_BODY).join(', ');
  const others = titles.length - MOST_NAMES_IN_BODY;
  return `${titles.length === 1 ? 'Alert' : 'Alerts'}: ${named}${others > 0 ? ` and ${others} more` : ''}`;
}

function singleNotice(match: Match, yards: Record<string, Yard>): AlertNotice {
  const { vehicle } = match;
  return {
    id: vehicle.id,
    title: `${vehicleTitle(vehicle)} at ${yards[vehicle.yard_id]?.name ?? 'a new yard'}`,
    body: describeAlerts([match]),
    vehicle_id: vehicle.id,
  };
}

/** What to tell the user about one check's matches, which come oldest first. */
export function composeNotices(
  matches: readonly Match[],
  yards: Record<string, Yard>,
): { notices: AlertNotice[]; lists: MatchList[] } {
  if (matches.length <= MOST_SINGLE_NOTICES) {
    return { notices: matches.map((match) => singleNotice(match, yards)), lists: [] };
  }
  const vehicle_ids = matches.map((match) => match.vehicle.id).reverse();
  const id = `group-${vehicle_ids[0]}`;
  const title = matchListTitle({ id, vehicle_ids });
  return {
    notices: [{ id, title, body: describeAlerts(matches), vehicle_id: null }],
    lists: [{ id, vehicle_ids }],
  };
}
