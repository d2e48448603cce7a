import { create, type StoreApi, type UseBoundStore } from 'zustand';
import {
  onStoredElsewhere,
  readStored,
  recoverStored,
  writeStored,
  type StoredFormat,
} from '@/services/storedValue';
import { singleFlight } from '@/utils/singleFlight';
import { setStorageFault, type StorageFault } from './storageHealthStore';

interface StoredStoreOptions<State> extends StoredFormat<State> {
  /** What the user calls this data. A store without one is a cache, whose loss is not shown or mended. */
  label?: string;
}

type Change<State> = (state: State) => Partial<State>;

interface Persistence<State> {
  /** Resolves to whether the stored state has been read. A failed read is tried again. */
  whenLoaded: () => Promise<boolean>;
  /**
   * The only way to change the state. It shows at once, and resolves to whether it was saved.
   * A change made before the read is applied again on top of what was read, so keep it pure.
   */
  update: (change: Change<State>) => Promise<boolean>;
}

export type StoredStore<State> = UseBoundStore<StoreApi<State>> & Persistence<State>;

const flushers: (() => Promise<boolean>)[] = [];

/** Reads every store that is not read yet, and saves each change that is not saved yet. */
export async function syncStoredState(): Promise<void> {
  await Promise.all(flushers.map((flush) => flush()));
}

export function createStoredStore<State extends object>(
  options: StoredStoreOptions<State>,
): StoredStore<State> {
  const store = create<State>(() => options.initial);
  let earlyChanges: Change<State>[] | null = [];
  let saved = options.initial;
  let lastWrite = Promise.resolve(true);
  let fault: StorageFault | undefined;

  const report = (next: StorageFault | undefined): void => {
    // Damage stays on show until the user has dismissed it.
    const keep = fault === 'damaged' && next === undefined;
    if (options.label && !keep) setStorageFault(options.label, next);
    if (!keep) fault = next;
  };

  const whenLoaded = singleFlight(async () => {
    if (earlyChanges === null) return true;
    const read = await readStored(options).catch(() => null);
    report(read === null ? 'unreadable' : read.whole ? undefined : 'damaged');
    if (read === null) return false;
    saved = options.label ? await recoverStored(options, read.state) : read.state;
    const changes = earlyChanges;
    earlyChanges = null;
    store.setState(
      changes.reduce((state, change) => ({ ...state, ...change(state) }), saved),
      true,
    );
    return true;
  });

  const writeLatest = async (): Promise<boolean> => {
    if (!(await whenLoaded())) return false;
    const state = store.getState();
    if (state === saved) return true;
    try {
      await writeStored(options, state);
      saved = state;
      report(undefined);
      return true;
    } catch {
      report('unsaved');
      return false;
    }
  };

  const flush = (): Promise<boolean> => (lastWrite = lastWrite.then(writeLatest));
  flushers.push(flush);

  const update = (change: Change<State>): Promise<boolean> => {
    earlyChanges?.push(change);
    store.setState(change);
    return flush();
  };

  // Otherwise this tab's next write would erase what the other one saved.
  onStoredElsewhere(options.key, () => {
    if (!options.label || store.getState() !== saved) return;
    earlyChanges ??= [];
    void whenLoaded();
  });

  void whenLoaded();
  return Object.assign(store, { whenLoaded, update });
}
