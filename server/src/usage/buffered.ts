import type { UsageReport } from '@junkyard/contract';
import { chunksOf, entryOf, groupBy } from '../collections';
import type { Database } from '../db/tables';
import { inSlices } from '../search/index/pacing';
import { firstKeptDay, forgetOldUsage, raiseUsage, readUsage, type UsageCounts } from './counts';

const SAVE_DELAY_MS = 1000;
const RETRY_DELAY_MS = 60_000;
const ROWS_PER_STATEMENT = 200;

/**
 * Answers from memory and saves a moment later, since an import may hold the embedded database's
 * one session for seconds. What a crash loses, each phone sends again with its next search.
 */
export class BufferedUsage implements UsageCounts {
  private byDevice = new Map<string, UsageReport[]>();
  private readonly unsaved = new Set<UsageReport>();
  private timer?: NodeJS.Timeout;
  private keptFrom?: string;

  constructor(private readonly db: Database) {}

  async read(): Promise<void> {
    this.byDevice = groupBy(await readUsage(this.db), ({ device_key }) => device_key);
  }

  ofDevice(deviceKey: string): Promise<readonly UsageReport[]> {
    return Promise.resolve(this.byDevice.get(deviceKey) ?? []);
  }

  raise(report: UsageReport): Promise<void> {
    const days = entryOf(this.byDevice, report.device_key, () => []);
    let kept = days.find(({ day }) => day === report.day);
    if (!kept) days.push((kept = { ...report }));
    kept.count = Math.max(kept.count, report.count);
    this.unsaved.add(kept);
    this.saveAfter(SAVE_DELAY_MS);
    return Promise.resolve();
  }

  async forgetOld(now: number): Promise<void> {
    const first = firstKeptDay(now);
    if (first === this.keptFrom) return;
    await inSlices(this.byDevice, ([deviceKey, days]) => {
      const kept = days.filter(({ day }) => day >= first);
      if (kept.length > 0) this.byDevice.set(deviceKey, kept);
      else this.byDevice.delete(deviceKey);
    });
    await forgetOldUsage(this.db, now);
    this.keptFrom = first;
  }

  async close(): Promise<void> {
    clearTimeout(this.timer);
    await this.save();
  }

  private saveAfter(delayMs: number): void {
    const saveThenPlan = async (): Promise<void> => {
      const isSaved = await this.save();
      this.timer = undefined;
      if (this.unsaved.size > 0) this.saveAfter(isSaved ? SAVE_DELAY_MS : RETRY_DELAY_MS);
    };
    this.timer ??= setTimeout(() => void saveThenPlan(), delayMs).unref();
  }

  /** What fails stays unsaved. Upkeep meets the same fault within a minute, and logs it. */
  private async save(): Promise<boolean> {
    try {
      for (const reports of chunksOf([...this.unsaved], ROWS_PER_STATEMENT)) {
        const sent = reports.map((report) => ({ ...report }));
        await raiseUsage(this.db, sent);
        reports.forEach((report, at) => {
          if (report.count === sent[at]?.count) this.unsaved.delete(report);
        });
      }
      return true;
    } catch {
      return false;
    }
  }
}
