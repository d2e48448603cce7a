import type { Vehicle, Yard } from '@junkyard/contract';
import * as z from '@junkyard/contract/zod';
import { yardName } from '@/utils/location/yardName';
import { countOf, formatCount, vehicleTitle } from '@/utils/wording';

/** More matches than this in one check become one notification. */
const MOST_SINGLE_NOTICES = 3;
const MOST_NAMES_IN_BODY = 3;

export const noticeSchema = z.object({
  /** The same for the same arrivals, so that the notifier can tell a repeat. */
  id: z.string(),
  title: z.string(),
  body: z.string(),
  /** Why the match is not certain, such as "Related: check fit". */
  caution: z.optional(z.string()),
  /** Null for a group, whose id is in its reports. */
  vehicle_id: z.nullable(z.string()),
});
export type AlertNotice = z.infer<typeof noticeSchema>;

export interface Match {
  vehicle: Vehicle;
  alertTitles: string[];
  marks: string[];
}

export function groupTitle(count: number): string {
  return countOf(count, 'new match', 'new matches');
}

function describeAlerts(matches: readonly Match[]): string {
  const titles = [...new Set(matches.flatMap((match) => match.alertTitles))];
  const named = titles.slice(0, MOST_NAMES_IN_BODY).join(', ');
  const others = titles.length - MOST_NAMES_IN_BODY;
  return `${titles.length === 1 ? 'Alert' : 'Alerts'}: ${named}${others > 0 ? ` and ${others} more` : ''}`;
}

/** In a group, each mark says how many have it: "Related: check fit (2)". */
function describeMarks(matches: readonly Match[]): string | undefined {
  const marks = matches.flatMap((match) => match.marks);
  const counted = (mark: string): string =>
    `${mark} (${formatCount(marks.filter((each) => each === mark).length)})`;
  return (matches.length > 1 ? [...new Set(marks)].map(counted) : marks).join(' · ') || undefined;
}

function singleNotice(match: Match, yards: Record<string, Yard>): AlertNotice {
  const { vehicle } = match;
  const yard = yards[vehicle.yard_id];
  return {
    id: `${vehicle.id}-${vehicle.arrival_seq}`,
    title: `${vehicleTitle(vehicle)} at ${yard ? yardName(yard) : 'a new yard'}`,
    body: describeAlerts([match]),
    caution: describeMarks([match]),
    vehicle_id: vehicle.id,
  };
}

/** What to tell the user about one check's matches, which come oldest first. */
export function composeNotices(
  matches: readonly Match[],
  yards: Record<string, Yard>,
): AlertNotice[] {
  if (matches.length <= MOST_SINGLE_NOTICES) {
    return matches.map((match) => singleNotice(match, yards));
  }
  return [
    {
      id: `group-${matches.at(-1)?.vehicle.seq}`,
      title: groupTitle(matches.length),
      body: describeAlerts(matches),
      caution: describeMarks(matches),
      vehicle_id: null,
    },
  ];
}
