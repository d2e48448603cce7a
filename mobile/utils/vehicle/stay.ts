import { isAgeNew, mayLeaveSoon, vehicleAge, type Vehicle, type Yard } from '@junkyard/contract';
import type { Tone } from '@/constants/theme';
import { describeDeparture } from '@/utils/bookmarks/departure';

export interface Status {
  label: string;
  tone: Tone;
}

/** Where a vehicle stands in its stay, when that is worth a pill. */
export function stayStatus(
  vehicle: Vehicle,
  yard: Yard | null | undefined,
  now: number,
  listed: boolean,
): Status | null {
  if (!listed) return { label: describeDeparture(vehicle, yard).label, tone: 'danger' };
  const age = vehicleAge(vehicle, now, yard?.timezone);
  if (yard && mayLeaveSoon(age, yard)) return { label: 'May leave soon', tone: 'caution' };
  return isAgeNew(age) ? { label: 'New', tone: 'good' } : null;
}
