import type { CarRow, EarlierDate } from '../db/carRows';
import type { YardTable } from '../db/tables';
import { entryOf } from '../collections';
import { vinPattern } from '../suggest';
import { CarTexts } from './carTexts';
import { CarColumns, colorCode, NO_DATE, vinPatternCode } from './columns';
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
  years: ModelYear[];
}

export interface ModelYear {
  code: number;
  year: number;
  shelf: Shelf;
}

export interface StockedYear {
  modelYears: ModelYear[];
  /** By colour code. */
  shelves: Map<number, Shelf>;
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
  readonly years = new Map<number, StockedYear>();
  /** The few cars whose date was ever corrected, by slot. */
  readonly earlierDates = new Map<number, EarlierDate[]>();

  private readonly modelsByName = new Map<string, StockedModel>();
  private readonly unsettled = new Set<Shelf>();

  /** Takes a yard's record and those of its cars that changed. `settle` must follow. */
  update(record: YardTable, changed: Iterable<CarRow>): void {
    const yard = this.yardFor(record);
    const earlier = yard.shelf.listed().slice();
    if (!record.active) return earlier.forEach((slot) => this.remove(slot));
    const changedSeqs = new Set<number>();
    // A set finds small numbers faster, and most cars are in neither.
    const changedEndings = new Set<number>();
    for (const car of changed) {
      changedSeqs.add(car.seq);
      changedEndings.add(car.seq | 0);
      if (car.removed_at === null) this.add(car, yard);
    }
    for (const slot of earlier) {
      const seq = this.cars.seq[slot] as number;
      if (changedEndings.has(seq | 0) && changedSeqs.has(seq)) this.remove(slot);
    }
  }

  settle(): void {
    for (const shelf of this.unsettled) shelf.settle();
    this.unsettled.clear();
  }

  private add(car: CarRow, yard: StockedYard): void {
    const { cars } = this;
    const slot = cars.takeSlot();
    cars.seq[slot] = car.seq;
    cars.added[slot] = car.added_source === 'unknown' ? NO_DATE : car.added_at;
    cars.arrived[slot] = car.is_arrival ? car.first_seen_at : NO_DATE;
    cars.yard[slot] = yard.code;
    cars.modelYear[slot] = this.modelYearFor(car).code;
    cars.color[slot] = colorCode(car.color);
    cars.vinPattern[slot] = vinPatternCode(vinPattern(car.vin));
    this.texts.set(slot, car);
    if (car.earlier_dates) this.earlierDates.set(slot, car.earlier_dates);
    for (const shelf of this.shelvesOf(slot)) {
      shelf.add(slot);
      this.unsettled.add(shelf);
    }
  }

  private remove(slot: number): void {
    for (const shelf of this.shelvesOf(slot)) shelf.remove(slot);
    this.texts.delete(slot);
    this.earlierDates.delete(slot);
    this.cars.freeSlot(slot);
  }

  private shelvesOf(slot: number): Shelf[] {
    const { cars } = this;
    const { year, shelf } = this.modelYears[cars.modelYear[slot] as number] as ModelYear;
    const color = cars.color[slot] as number;
    return [
      (this.yards[cars.yard[slot] as number] as StockedYard).shelf,
      shelf,
      entryOf(this.yearFor(year).shelves, color, () => new Shelf(cars, color, 'yard')),
    ];
  }

  private yardFor(record: YardTable): StockedYard {
    const yard = entryOf(this.yardsById, record.id, () => ({
      code: this.yards.length,
      record,
      shelf: new Shelf(this.cars, this.yards.length, 'modelYear'),
    }));
    yard.record = record;
    return (this.yards[yard.code] = yard);
  }

  private modelYearFor({ make, model, year }: CarRow): ModelYear {
    const { years } = entryOf(this.modelsByName, [make, model].join('\t'), () => {
      // A copy, since the names were cut from a long text that they would keep alive.
      const stored: StockedModel = { ...structuredClone({ make, model }), years: [] };
      this.models.push(stored);
      return stored;
    });
    const known = years.find((modelYear) => modelYear.year === year);
    if (known) return known;
    const code = this.modelYears.length;
    const added = { code, year, shelf: new Shelf(this.cars, code, 'yard') };
    years.push(added);
    this.modelYears.push(added);
    this.yearFor(year).modelYears.push(added);
    return added;
  }

  private yearFor(year: number): StockedYear {
    return entryOf(this.years, year, () => ({ modelYears: [], shelves: new Map() }));
  }
}
