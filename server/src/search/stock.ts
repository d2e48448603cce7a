import type { CarRow, EarlierDate } from '../db/carRows';
import type { YardTable } from '../db/tables';
import { CarTexts } from './carTexts';
import { CarColumns, colorCode, NO_DATE } from './columns';
import { Shelf } from './shelf';

export interface StockedYard {
  code: number;
  record: YardTable;
  shelf: Shelf;
}

/** A make and model as they are stored. */
export interface StockedModel {
  make: string;
  model: string;
  years: Map<number, ModelYear>;
}

export interface ModelYear {
  code: number;
  of: StockedModel;
  shelf: Shelf;
}

/**
 * The listed cars of active yards, in memory. Each stands on three shelves: its yard's, its model
 * and year's, and its year and colour's. Most searches are then a set of whole shelves.
 */
export class Stock {
  readonly cars = new CarColumns();
  readonly texts = new CarTexts();
  /** Indexed by code, inactive yards included. */
  readonly yards: StockedYard[] = [];
  readonly yardsById = new Map<string, StockedYard>();
  readonly models: StockedModel[] = [];
  /** Indexed by code. */
  readonly modelYears: ModelYear[] = [];
  /** For each year, its shelves by colour code. */
  readonly years = new Map<number, Map<number, Shelf>>();
  /** The few cars whose date was ever corrected, by slot. */
  readonly earlierDates = new Map<number, EarlierDate[]>();

  private readonly modelsByName = new Map<string, StockedModel>();
  private readonly unsettled = new Set<Shelf>();

  /** Takes a yard's record and those of its cars that changed. `settle` must follow. */
  update(record: YardTable, changed: readonly CarRow[]): void {
    const yard = this.yardFor(record);
    const changedSeqs = new Set(changed.map(({ seq }) => seq));
    const outdated = yard.shelf
      .listed()
      .filter((slot) => !record.active || changedSeqs.has(this.cars.seq[slot] as number));
    for (const slot of outdated) this.remove(slot);
    if (!record.active) return;
    for (const car of changed) if (car.removed_at === null) this.add(car, yard);
  }

  settle(): void {
    for (const shelf of this.unsettled) shelf.settle();
    this.unsettled.clear();
  }

  private add(car: CarRow, yard: StockedYard): void {
    const { cars } = this;
    const slot = cars.takeSlot();
    cars.seq[slot] = car.seq;
    cars.added[slot] = car.added_source === 'unknown' ? NO_DATE : Date.parse(car.added_at);
    cars.arrived[slot] = car.is_arrival ? Date.parse(car.first_seen_at) : NO_DATE;
    cars.yard[slot] = yard.code;
    cars.modelYear[slot] = this.modelYearFor(car).code;
    cars.year[slot] = car.year;
    cars.color[slot] = colorCode(car.color);
    this.texts.set(slot, car);
    if (car.earlier_dates) this.earlierDates.set(slot, car.earlier_dates);
    for (const shelf of this.shelvesOf(slot)) {
      shelf.add(slot);
      this.unsettled.add(shelf);
    }
  }

  private remove(slot: number): void {
    for (const shelf of this.shelvesOf(slot)) shelf.remove(slot);
    this.earlierDates.delete(slot);
    this.cars.freeSlot(slot);
  }

  private shelvesOf(slot: number): Shelf[] {
    const { cars } = this;
    const colors = entryOf(this.years, cars.year[slot] as number, () => new Map<number, Shelf>());
    return [
      (this.yards[cars.yard[slot] as number] as StockedYard).shelf,
      (this.modelYears[cars.modelYear[slot] as number] as ModelYear).shelf,
      entryOf(colors, cars.color[slot] as number, () => new Shelf(cars)),
    ];
  }

  private yardFor(record: YardTable): StockedYard {
    const yard = entryOf(this.yardsById, record.id, () => ({
      code: this.yards.length,
      record,
      shelf: new Shelf(this.cars),
    }));
    yard.record = record;
    return (this.yards[yard.code] = yard);
  }

  private modelYearFor({ make, model, year }: CarRow): ModelYear {
    const of = entryOf(this.modelsByName, `${make}\t${model}`, () => {
      const stored: StockedModel = { make, model, years: new Map() };
      this.models.push(stored);
      return stored;
    });
    const modelYear = entryOf(of.years, year, () => ({
      code: this.modelYears.length,
      of,
      shelf: new Shelf(this.cars),
    }));
    return (this.modelYears[modelYear.code] = modelYear);
  }
}

function entryOf<Key, Value>(map: Map<Key, Value>, key: Key, create: () => Value): Value {
  const found = map.get(key);
  if (found !== undefined) return found;
  const created = create();
  map.set(key, created);
  return created;
}
