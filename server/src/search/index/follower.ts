import { setImmediate as nextTurn } from 'node:timers/promises';
import { readVersion } from '../../db/changes';
import type { Database } from '../../db/tables';
import { catchUp } from './catchUp';
import type { InventoryIndex } from './inventoryIndex';

/** Each call is answered by a run that began after it. Calls that arrive together share one. */
function batched<Result>(run: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Result> | undefined;
  async function runAfter(last: Promise<unknown>): Promise<Result> {
    await last;
    // Every request already received joins this run.
    await nextTurn();
    waiting = undefined;
    return run();
  }
  return () => {
    if (!waiting) {
      waiting = runAfter(running);
      running = waiting.catch(() => undefined);
    }
    return waiting;
  };
}

/**
 * Keeps the index in step with the database. A search sees every change that had returned when it
 * was sent. A change made through this server returns only once the index has it, so searches need
 * not wait for it: until then, the last whole version answers them.
 */
export class InventoryFollower {
  /** The changes that this server is making, each with its yard's id if it is an import. */
  private readonly underWay = new Set<{ yardId?: string }>();
  private hasFallenBehind = false;

  constructor(
    private readonly db: Database,
    /** The last whole version. */
    public index: InventoryIndex,
    /** Whether other processes can write to the database. */
    private readonly isShared: boolean,
  ) {}

  /** The index that a search should read. While an embedded database is down, that is the last. */
  current(): InventoryIndex | Promise<InventoryIndex> {
    return this.isShared ? this.check() : this.index;
  }

  /** Brings in all that was committed before the call. */
  readonly catchUp = batched(async () => {
    try {
      this.index = await catchUp(this.db, this.index);
      this.hasFallenBehind = false;
      return this.index;
    } catch (error) {
      this.hasFallenBehind = true;
      throw error;
    }
  });

  /** Runs a change that another process may commit, and gives its result once searches see it. */
  async follow<Result>(change: () => Promise<Result>, yardId?: string): Promise<Result> {
    const entry = { yardId };
    this.underWay.add(entry);
    try {
      return await change();
    } finally {
      // The change stands even if this fails. The next search then tries again, and reports it.
      await this.catchUp().catch(() => undefined);
      this.underWay.delete(entry);
    }
  }

  private readonly check = batched(async () => {
    const yardIds = [...this.underWay].map(({ yardId }) => yardId);
    // An alias or a file of yards can touch any yard, so no change can be told from this one.
    if (yardIds.includes(undefined) && !this.hasFallenBehind) return this.index;
    const apartFrom = this.hasFallenBehind ? [] : (yardIds as string[]);
    const { dataset_id, version } = await readVersion(this.db, apartFrom);
    const { state } = this.index;
    const isCurrent = apartFrom.length > 0 ? version <= state.version : version === state.version;
    return isCurrent && dataset_id === state.dataset_id ? this.index : this.catchUp();
  });
}
