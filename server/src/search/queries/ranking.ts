import { PAGE_SIZE } from '@junkyard/contract';
import { yardAt, yardsById, type InventoryIndex } from '../index/inventoryIndex';
import type { ModelYear } from '../index/dictionaries';
import type { VehicleList } from '../index/vehicleList';
import type { Cursor } from './cursor';
import { compareIn, leadOf, type Order, type Position } from './orders';

export interface Ranked extends Position {
  slot: number;
  modelYear: number;
  /** The choices that it matches. */
  choices: number;
}

/** One more than a page, which shows whether another follows. */
const SIZE = PAGE_SIZE + 1;

/** Keeps, in order, the first few vehicles after the cursor among those that it is offered. */
export class Ranking {
  readonly vehicles: Ranked[] = [];
  /** The last vehicle of the page before. */
  readonly after: Position | undefined;
  /** No vehicle with a higher lead has room. */
  highestLead = Infinity;
  /** The `seq` of each vehicle that was offered at the position that it had earlier. */
  readonly moved = new Set<number>();
  private readonly headSeq: number;

  constructor(
    private readonly index: InventoryIndex,
    readonly order: Order,
    cursor?: Cursor,
  ) {
    this.headSeq = cursor?.headSeq ?? Infinity;
    if (cursor) {
      const { yardId, year, added, seq, row } = cursor.last;
      const yard = yardsById(index).get(yardId)?.code ?? 0;
      this.after = { lead: leadOf(order, yard, year, added), yard, year, added, seq, row };
    }
  }

  get isFull(): boolean {
    return this.vehicles.length === SIZE;
  }

  vehicleAt(list: VehicleList, at: number, choices: number): Ranked {
    const { order, index } = this;
    const { modelYears, rowKeys } = index.dictionaries;
    const yard = list.yard[at] as number;
    const slot = list.slot[at] as number;
    const added = list.added[at] as number;
    const modelYear = list.modelYear[at] as number;
    const { year } = modelYears[modelYear] as ModelYear;
    const row = order.readsRow
      ? (rowKeys[yardAt(index, yard).records.codeOf(slot, 'row')] ?? null)
      : null;
    const lead = leadOf(order, yard, year, added);
    return { lead, yard, year, added, seq: list.seq[at] as number, row, slot, modelYear, choices };
  }

  wasSent(position: Position): boolean {
    return this.after !== undefined && compareIn(this.order, position, this.after) <= 0;
  }

  offer(vehicle: Ranked): void {
    const { vehicles, order, moved } = this;
    if (vehicle.seq > this.headSeq || this.wasSent(vehicle)) return;
    if (moved.size > 0 && moved.has(vehicle.seq)) return;
    let low = 0;
    let high = vehicles.length;
    // Vehicles mostly come in order, so the last place is tried first.
    for (let probe = high - 1; low < high; probe = (low + high) >>> 1) {
      if (compareIn(order, vehicle, vehicles[probe] as Ranked) < 0) high = probe;
      else low = probe + 1;
    }
    if (low === SIZE) return;
    for (let at = Math.min(vehicles.length, SIZE - 1); at > low; at--)
      vehicles[at] = vehicles[at - 1] as Ranked;
    vehicles[low] = vehicle;
    if (this.isFull) this.highestLead = (vehicles[SIZE - 1] as Ranked).lead;
  }
}
