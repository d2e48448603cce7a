export const DAY_MS = 86_400_000;
export const QUARTER_HOUR_MS = 900_000;

/**
 * `now`, moved back to a quarter hour. Every zone's day starts on one, so no vehicle's age differs
 * between the two, and what is counted for this instant holds until the next.
 */
export function lastAgeTick(now: number): number {
  return Math.floor(now / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
}

interface Zone {
  clock: Intl.DateTimeFormat | null;
  /** By tick. Reading a zone's clock is slow, and every row and every count asks. */
  timesOfDay: Map<number, number>;
}

const KEPT_TICKS = 500;
const zones = new Map<string, Zone>();

function clockIn(timeZone: string): Intl.DateTimeFormat | null {
  try {
    const parts = { hour: '2-digit', minute: '2-digit', hour12: false } as const;
    return new Intl.DateTimeFormat('en-GB', { ...parts, timeZone });
  } catch {
    // A phone throws on a zone newer than itself.
    return null;
  }
}

/** What the zone's clocks show at `tick`, in ms since midnight. Null for an unknown zone. */
function timeOfDay(tick: number, timezone: string): number | null {
  const zone: Zone = zones.get(timezone) ?? { clock: clockIn(timezone), timesOfDay: new Map() };
  zones.set(timezone, zone);
  const known = zone.timesOfDay.get(tick);
  if (known !== undefined || zone.clock === null) return known ?? null;
  const [hours = 0, minutes = 0] = zone.clock.format(tick).split(':').map(Number);
  const time = ((hours % 24) * 60 + minutes) * 60_000;
  if (zone.timesOfDay.size >= KEPT_TICKS) zone.timesOfDay.clear();
  zone.timesOfDay.set(tick, time);
  return time;
}

/** The midnight that began the day `days` before today's in a zone. Null for an unknown zone. */
export function startOfDayAgo(days: number, now: number, timezone: string): number | null {
  const tick = lastAgeTick(now);
  const today = timeOfDay(tick, timezone);
  if (today === null) return null;
  // An hour early or late, when the clocks have changed since that day.
  const guess = tick - today - days * DAY_MS;
  const late = timeOfDay(guess, timezone) ?? 0;
  return guess - (late > DAY_MS / 2 ? late - DAY_MS : late);
}
