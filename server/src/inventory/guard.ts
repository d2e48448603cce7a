import { DAY_MS } from '@junkyard/contract';

const SMALL_STOCK = 20;
const MOST_SHRINKAGE = 0.3;
/** In fewer cars than this, a week's honest turnover can replace them all. */
const FEWEST_TO_COMPARE = 5;
const LEAST_SHARED = 0.1;
const WEEK_MS = 7 * DAY_MS;

interface SnapshotFigures {
  /** Listed cars before the load, and the cars that the snapshot lists or holds. */
  stock: number;
  size: number;
  listed: number;
  unread: number;
  /** Stored cars found again, and those of them that got another make, model or year. */
  shared: number;
  renamed: number;
  at: Date;
  now: Date;
  lastLoad: Date | null;
}

/** Why a snapshot looks like an accident, or null when it looks like the yard's real stock. */
export function doubtAbout(figures: SnapshotFigures): string | null {
  const { stock, size, listed, unread, shared, renamed, at, now, lastLoad } = figures;
  if (listed === 0) {
    return unread > 0 ? `none of its ${unread} rows can be read` : 'the snapshot is empty';
  }
  if (unread > SMALL_STOCK && unread > listed) {
    return `${unread} of its ${unread + listed} rows cannot be read; a column may be mapped wrongly`;
  }
  if (at.getTime() > now.getTime() + DAY_MS) {
    return `its date, ${at.toISOString()}, is in the future`;
  }
  if (lastLoad === null) return null;
  if (at < lastLoad && at < now) {
    return `it is older than the last load, of ${lastLoad.toISOString()}`;
  }
  if (stock > SMALL_STOCK && stock - size > stock * MOST_SHRINKAGE) {
    return `it has ${size} cars, over 30% fewer than the ${stock} in stock; the file may be cut short`;
  }
  const isRecent = at.getTime() - lastLoad.getTime() <= WEEK_MS;
  if (isRecent && stock >= FEWEST_TO_COMPARE && shared <= Math.min(stock, size) * LEAST_SHARED) {
    return `it shares only ${shared} of its ${size} cars with the last load; it may be another yard's file`;
  }
  if (renamed > SMALL_STOCK && renamed > shared / 2) {
    return `it changes the make, model or year of ${renamed} of ${shared} known cars; a column may be mapped wrongly`;
  }
  return null;
}
