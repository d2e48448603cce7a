import { DAY_MS } from '@junkyard/contract';
import { LRUCache } from 'lru-cache';

const HOUR_MS = DAY_MS / 24;
const REMEMBERED_CALLERS = 20_000;

/** A phone adds one count a day, and a few more when its clock or time zone is changed. */
export const COUNTS_PER_TOKEN = { most: 10, perMs: DAY_MS };
/** A carrier puts up to a few thousand subscribers behind an address, and few of them use this app. */
export const COUNTS_PER_ADDRESS = { most: 500, perMs: HOUR_MS };

/** How much each caller has used in a period that begins with its first use. */
class Allowance {
  private readonly periods = new LRUCache<string, { used: number; endsAt: number }>({
    max: REMEMBERED_CALLERS,
  });

  constructor(private readonly limit: { most: number; perMs: number }) {}

  waitMs(caller: string, now: number): number {
    const period = this.periods.get(caller);
    return period && period.used >= this.limit.most ? Math.max(0, period.endsAt - now) : 0;
  }

  use(caller: string, now: number): void {
    const period = this.periods.get(caller);
    if (period && now < period.endsAt) period.used++;
    else this.periods.set(caller, { used: 1, endsAt: now + this.limit.perMs });
  }
}

interface Reporter {
  token: string;
  address: string;
  /** Whether the device already has a count for another day. */
  isReturning: boolean;
}

/**
 * Bounds the counts that are added, each being one device's day. Returning devices have an allowance
 * apart, so that a flood of new keys from their address cannot crowd them out.
 */
export class NewCountLimits {
  private readonly tokens = new Allowance(COUNTS_PER_TOKEN);
  private readonly addresses = new Allowance(COUNTS_PER_ADDRESS);

  /** Admits one and gives 0, or gives the milliseconds until it would. */
  admit({ token, address, isReturning }: Reporter, now: number): number {
    const group = `${address} ${isReturning}`;
    const waitMs = Math.max(this.tokens.waitMs(token, now), this.addresses.waitMs(group, now));
    if (waitMs > 0) return waitMs;
    this.tokens.use(token, now);
    this.addresses.use(group, now);
    return 0;
  }
}
