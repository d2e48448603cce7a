import { KM_PER_MILE } from '@junkyard/contract';
import { formatCount } from './wording';

export type DistanceUnit = 'mi' | 'km';

const MILE_REGIONS = ['US', 'GB', 'PR', 'GU', 'VI', 'AS', 'MP', 'LR', 'MM'];

export function unitOfRegion(regionCode: string | null): DistanceUnit {
  return regionCode === null || MILE_REGIONS.includes(regionCode) ? 'mi' : 'km';
}

/** "12 mi". */
export function formatDistance(km: number, unit: DistanceUnit): string {
  return `${formatCount(Math.round(unit === 'mi' ? km / KM_PER_MILE : km))} ${unit}`;
}
