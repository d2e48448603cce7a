import { criteriaFor } from '@/utils/search/criteria';

// Yards of the stand-in's seed, and a car to look for there.

export const YARD_A = 'River Bend Auto Salvage';
export const YARD_B = 'Oak Hollow Pick-a-Part';
export const CIVIC = { year: 1998, make: 'HONDA', model: 'CIVIC' };
export const CIVIC_AT_A = `1998 Honda Civic at ${YARD_A}`;
export const CIVICS = criteriaFor({
  make: 'Honda',
  model: 'Civic',
  year_from: 1996,
  year_to: 2000,
});

export function civics(count: number) {
  return Array.from({ length: count }, () => CIVIC);
}
