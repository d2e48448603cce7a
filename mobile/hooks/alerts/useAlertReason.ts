import type { Vehicle } from '@junkyard/contract';
import { useMemo } from 'react';
import { useAlertStore } from '@/store/alerts/alertStore';
import { bestReason, indexMentions, type AlertReason, type Mention } from '@/utils/alerts/reports';

/** Every vehicle that an alert has reported, by id, the latest first. */
export function useMentions(): Map<string, Mention[]> {
  const reports = useAlertStore((state) => state.reports);
  return useMemo(() => indexMentions(reports), [reports]);
}

/** Why an alert reported this vehicle; null when none did. */
export function useAlertReason(vehicle: Vehicle | undefined): AlertReason | null {
  const mentions = useMentions();
  return vehicle ? bestReason(vehicle, mentions.get(vehicle.id)) : null;
}
