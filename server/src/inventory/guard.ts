import { DAY_MS } from '@junkyard/contract';

const SMALL_INVENTORY = 20;
const MOST_SHRINKAGE = 0.3;
/** In fewer vehicles than this, a week's honest turnover can replace them all. */
const FEWEST_TO_COMPARE = 5;
const LEAST_SHARED = 0.1;
const WEEK_MS = 7 * DAY_MS;

interface SnapshotFigures {
  /** Listed vehicles before the import, and those that the snapshot lists or holds. */
  inventory: number;
  size: number;
  listed: number;
  unread: number;
  /** Stored vehicles found again, and those of them that got another make, model or year. */
  shared: number;
  renamed: number;
  at: Date;
  now: Date;
  lastImport: Date | null;
}

/** Why a snapshot looks like an accident, or null when it looks like the yard's real inventory. */
export function doubtAbout(figures: SnapshotFigures): string | null {
  const { inventory, size, listed, unread, shared, renamed, at, now, lastImport } = figures;
  if (listed === 0) {
    return unread > 0 ? `none of its ${unread} rows can be read` : 'the snapshot is empty';
  }
  if (unread > SMALL_INVENTORY && unread > listed) {
    return `${unread} of its ${unread + listed} rows cannot be read; a column may be mapped wrongly`;
  }
  if (at.getTime() > now.getTime() + DAY_MS) {
    return `its date, ${at.toISOString()}, is in the future`;
  }
  if (lastImport === null) return null;
  if (at < lastImport && at < now) {
    return `it is older than the last import, of ${lastImport.toISOString()}`;
  }
  if (inventory > SMALL_INVENTORY && inventory - size > inventory * MOST_SHRINKAGE) {
    return `it has ${size} cars, over 30% fewer than the ${inventory} in stock; the file may be cut short`;
  }
  const isRecent = at.getTime() - lastImport.getTime() <= WEEK_MS;
  if (
    isRecent &&
    inventory >= FEWEST_TO_COMPARE &&
    shared <= Math.min(inventory, size) * LEAST_SHARED
  ) {
    return `it shares only ${shared} of its ${size} cars with the last import; it may be another yard's file`;
  }
  if (renamed > SMALL_INVENTORY && renamed > shared / 2) {
    return `it changes the make, model or year of ${renamed} of ${shared} known cars; a column may be mapped wrongly`;
  }
  return null;
}
