import {
  ADDED_WITHIN_DAYS,
  earliestWithin,
  lastAgeTick,
  NEW_FOR_DAYS,
  type CountQuery,
} from '@junkyard/contract';
import { minuteOf, NO_DATE } from '../index/vehicleList';
import { remembered } from './remembered';

/** The instant that a query's ages are measured from. No age changes within a quarter hour. */
export const ageTickOf = ({ now }: CountQuery): number =>
  lastAgeTick(now === undefined ? Date.now() : Date.parse(now));

/** The dates, in minutes, at which vehicles pass from one age to the next. */
export const ageLimits = remembered(({ yards }, now: number) => {
  const allZones = [...new Set(yards.flatMap(({ row }) => (row.active ? row.timezone : [])))];
  const since = (days: number, zones = allZones): number =>
    minuteOf(earliestWithin(days, now, zones));
  const leavingBefore = yards.map(({ row: { leaving_after_days: days, timezone } }) =>
    days === null ? NO_DATE : since(days - 1, [timezone]),
  );
  return {
    newSince: since(NEW_FOR_DAYS),
    addedWithin: ADDED_WITHIN_DAYS.map((days) => since(days)),
    /** By a yard's code: a vehicle added before this may leave soon. */
    leavingBefore,
    anyLeavingBefore: leavingBefore.reduce((latest, minute) => Math.max(latest, minute), NO_DATE),
  };
});
