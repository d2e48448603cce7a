import { join } from 'node:path';
import { stampOf } from './catchUp';
import { readIndexFile, writeIndexFile } from './indexFile';
import type { IndexedVehicles, InventoryIndex } from './inventoryIndex';

export const INDEX_FILE = 'search-index.bin';

/** A start reads this share of the yards from the database in about the time that a save takes. */
const MOST_UNSAVED_SHARE = 0.05;

/** Keeps a copy of the index in the data folder. A copy that is out of date only slows a start. */
export class SavedIndex {
  private readonly path: string;
  /** Of the yards in the copy. */
  private stamps = new Set<string>();
  private lastVersion?: number;
  private saving = Promise.resolve();

  constructor(
    dataFolder: string,
    private readonly onFailure: (error: Error) => void,
  ) {
    this.path = join(dataFolder, INDEX_FILE);
  }

  read(): IndexedVehicles | undefined {
    const saved = readIndexFile(this.path);
    if (saved) this.remember(saved);
    return saved;
  }

  /** Call it every second or so. It saves when enough has changed, and imports have paused. */
  saveOnceSettled(index: InventoryIndex): void {
    const { version } = index.state;
    if (version === this.lastVersion) void this.save(index, MOST_UNSAVED_SHARE);
    this.lastVersion = version;
  }

  /** Saves if more than a share of the yards have changed. */
  save(index: InventoryIndex, share = 0): Promise<void> {
    const unsaved = index.yards.filter(({ row }) => !this.stamps.has(stampOf(row)));
    if (unsaved.length > share * index.yards.length) {
      this.remember(index);
      this.saving = this.saving.then(() => writeIndexFile(this.path, index)).catch(this.onFailure);
    }
    return this.saving;
  }

  private remember({ yards }: IndexedVehicles): void {
    this.stamps = new Set(yards.map(({ row }) => stampOf(row)));
  }
}
