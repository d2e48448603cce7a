import { vehicleSchema, type Vehicle } from '@junkyard/contract';
import * as z from '@junkyard/contract/zod';
import { vehicleChoiceSchema, type VehicleChoice } from '@/utils/search/vehicleChoice';
import { fitMarks } from '@/utils/vehicle/fit';

/** Some 10,000 vehicles. It keeps the stored record under Android's 2 MB. */
const MOST_REPORT_CHARACTERS = 800_000;

/** What one alert found in one check. Format 1 did not record the alert or its choice. */
export const reportSchema = z.object({
  alert_id: z.nullable(z.string()),
  choice: z.nullable(vehicleChoiceSchema),
  /** The notification that told of these and others together. */
  group_id: z.nullable(z.string()),
  vehicles: z.array(
    z.object({ id: z.string(), arrival_seq: z.int(), match: vehicleSchema.shape.match }),
  ),
});
export type AlertReport = z.infer<typeof reportSchema>;

/** One vehicle in one report. */
export type Mention = AlertReport['vehicles'][number] & Pick<AlertReport, 'alert_id' | 'choice'>;

/** Why an alert reported a vehicle. */
export interface AlertReason {
  choice: VehicleChoice;
  match: Vehicle['match'];
}

/** By vehicle id. Vehicles, and the mentions of each, come latest arrival first. */
export function indexMentions(reports: readonly AlertReport[]): Map<string, Mention[]> {
  const mentions = reports
    .flatMap(({ alert_id, choice, vehicles }) =>
      vehicles.map((vehicle) => ({ ...vehicle, alert_id, choice })),
    )
    .sort((a, b) => b.arrival_seq - a.arrival_seq);
  const index = new Map<string, Mention[]>();
  for (const mention of mentions)
    index.set(mention.id, [...(index.get(mention.id) ?? []), mention]);
  return index;
}

export function reasonMarks(vehicle: Vehicle, { choice, match }: AlertReason): string[] {
  return fitMarks({ ...vehicle, match }, choice);
}

/** Of the alerts that reported the vehicle as it is now listed, the one that it fits best. */
export function bestReason(
  vehicle: Vehicle,
  mentions: readonly Pick<Mention, 'arrival_seq' | 'choice' | 'match'>[] = [],
): AlertReason | null {
  const doubts = (reason: AlertReason): number => reasonMarks(vehicle, reason).length;
  const reasons = mentions
    .filter(({ arrival_seq }) => arrival_seq === mentions[0]?.arrival_seq)
    .flatMap(({ choice, match }) => (choice ? [{ choice, match }] : []));
  return reasons.sort((a, b) => doubts(a) - doubts(b))[0] ?? null;
}

/** Drops the oldest, which come last, when there are too many. */
export function newestReports(reports: readonly AlertReport[]): AlertReport[] {
  let total = 0;
  return reports.filter(
    (report) => (total += JSON.stringify(report).length) <= MOST_REPORT_CHARACTERS,
  );
}
