import { entryOf } from '../../collections';
import type { YardTable } from '../../db/tables';
import type { VehicleRow } from '../../db/vehicleRows';
import { Dictionaries } from './dictionaries';
import type { IndexedVehicles, IndexedYard } from './inventoryIndex';
import { inSlices } from './pacing';
import { VehicleList, type Entry } from './vehicleList';
import { NO_VEHICLES, updateVehicles } from './yardUpdate';

/** Model years' lists are rewritten for many yards at once, but memory limits how many. */
const MOST_PENDING_ENTRIES = 50_000;
/** Far more changes than a yard sees while someone pages through a list. */
const KEPT_LEAVING_VALUES = 32;
const SLOTS_PER_YARD = 2 ** 20;

/** A yard, with either all of its listed vehicles or those that changed. */
export interface YardChange {
  row: YardTable;
  vehicles: Iterable<VehicleRow>;
  given: 'all' | 'changed';
}

interface ListChange {
  joining: Entry[];
  leaving: Set<number>;
}

const keyOf = (yard: number, slot: number): number => yard * SLOTS_PER_YARD + slot;

function earlierLeaving(
  before: IndexedYard | undefined,
  row: YardTable,
): IndexedYard['earlierLeaving'] {
  if (!before) return [];
  const days = before.row.leaving_after_days;
  if (days === row.leaving_after_days) return before.earlierLeaving;
  return [...before.earlierLeaving, { until: row.version, days }].slice(-KEPT_LEAVING_VALUES);
}

/** The next version of the index in the making. It shares all that has not changed with the last. */
export class IndexDraft {
  private readonly dictionaries: Dictionaries;
  private readonly yards: IndexedYard[];
  private readonly modelYearLists: VehicleList[];
  private readonly yardsById: Map<string, IndexedYard>;
  private readonly pending = new Map<number, ListChange>();
  private pendingEntries = 0;

  constructor(base?: IndexedVehicles) {
    this.dictionaries = base?.dictionaries ?? new Dictionaries();
    this.yards = base?.yards.slice() ?? [];
    this.modelYearLists = base?.modelYearLists.slice() ?? [];
    this.yardsById = new Map(this.yards.map((yard) => [yard.row.id, yard]));
  }

  /** Takes each yard once. */
  async updateYard({ row, vehicles, given }: YardChange): Promise<void> {
    const before = this.yardsById.get(row.id);
    const code = before?.code ?? this.yards.length;
    const kept = (given === 'changed' && before) || NO_VEHICLES;
    const {
      vehicles: after,
      joined,
      left,
    } = await updateVehicles(kept, vehicles, code, this.dictionaries);
    if (before && given === 'all')
      before.list.slot.forEach((_, at) => left.push(before.list.entryAt(at)));
    const { list, records, corrections } = after;
    this.yards[code] = {
      code,
      row,
      list,
      records,
      corrections,
      earlierLeaving: earlierLeaving(before, row),
    };

    await inSlices(joined, (entry) => this.changeOf(entry).joining.push(entry));
    await inSlices(left, (entry) => this.changeOf(entry).leaving.add(keyOf(code, entry.slot)));
    this.pendingEntries += joined.length + left.length;
    if (this.pendingEntries >= MOST_PENDING_ENTRIES) await this.rewriteLists();
  }

  async finish(): Promise<IndexedVehicles> {
    await this.rewriteLists();
    const { dictionaries, yards, modelYearLists } = this;
    return { dictionaries, yards, modelYearLists };
  }

  private changeOf({ modelYear }: Entry): ListChange {
    return entryOf(this.pending, modelYear, () => ({ joining: [], leaving: new Set() }));
  }

  private async rewriteLists(): Promise<void> {
    const lists = this.modelYearLists;
    while (lists.length < this.dictionaries.modelYears.length) lists.push(VehicleList.EMPTY);
    await inSlices(this.pending, ([code, { joining, leaving }]) => {
      const leaves = (yard: number, slot: number): boolean =>
        leaving.size > 0 && leaving.has(keyOf(yard, slot));
      lists[code] = (lists[code] as VehicleList).with(joining, leaves);
    });
    this.pending.clear();
    this.pendingEntries = 0;
  }
}
