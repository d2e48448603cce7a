import { KM_PER_MILE } from '@junkyard/contract';
import { countOf, formatCount } from '@/utils/wording';

export type DistanceUnit = 'mi' | 'km';

const MILE_REGIONS = ['US', 'GB', 'PR', 'GU', 'VI', 'AS', 'MP', 'LR', 'MM'];

export function unitOfRegion(regionCode: string | null): DistanceUnit {
  return regionCode === null || MILE_REGIONS.includes(regionCode) ? 'mi' : 'km';
}

export function toKm(distance: number, unit: DistanceUnit): number {
  return unit === 'mi' ? distance * KM_PER_MILE : distance;
}

export function fromKm(km: number, unit: DistanceUnit): number {
  return unit === 'mi' ? km / KM_PER_MILE : km;
}

/** "12 mi", and "0.4 mi" where rounding would hide too much. */
export function formatDistance(km: number, unit: DistanceUnit): string {
  const distance = fromKm(km, unit);
  const shown = distance < 1 ? Math.round(distance * 10) / 10 : Math.round(distance);
  return `${formatCount(shown)} ${unit}`;
}

/** "12 miles", for a screen reader. */
export function speakDistance(km: number, unit: DistanceUnit): string {
  return countOf(Math.round(fromKm(km, unit)), unit === 'mi' ? 'mile' : 'kilometer');
}
