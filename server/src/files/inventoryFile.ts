import { dayIn, loadTime } from '../inventory/loadTime';
import {
  looseKey,
  MAX_CARS_PER_YARD,
  MAX_YARDS_PER_FILE,
  type Listing,
  type Snapshot,
  type UnreadRow,
} from '../inventory/records';
import type { YardEntry } from '../inventory/directory';
import { labelOf, quoted } from './cells';
import type { Choices } from './columns';
import { DateEvidence } from './dateEvidence';
import { orderShownBy, parseDay, writesMonthFirst, type DateOrder } from './dates';
import type { Findings } from './findings';
import { FileProblem, RowProblem } from './sheet';
import { Spool } from './spool';
import { describeColumns, openTables, severalSheets, type ReadOptions, type Table } from './table';
import { VAGUE_DATE_HEADER, vehicleLayout, type VehicleField } from './vehicleLayout';
import { hasLeft, toListing, toUnread, type RowContext } from './vehicleRow';
import type { YardLookup } from './yardLookup';

export interface InventoryOptions extends ReadOptions {
  yard?: string;
  asOf?: string;
  dateOrder?: DateOrder;
}

export interface YardSnapshot extends Pick<Snapshot, 'listings' | 'unread' | 'strays'> {
  yard: YardEntry;
}

/** The rows of one table that name their yard in one way. */
interface Pile {
  table: Table<VehicleField>;
  /** Empty when the rows name none. */
  words: string;
  size: number;
}

/** Rows with a missing or mistyped yard are sent with each yard that they may belong to. */
const MOST_STRAYS = 2_000;
/** No yard takes in more cars than this in a day. */
const MOST_DAILY_ARRIVALS = 100;

/**
 * An inventory file, read to its end before any yard is loaded, then given out a yard at a time.
 * What it refuses, skips or doubts goes to `findings`.
 */
export class InventoryFile {
  private readonly spool = new Spool<Pile>();
  private readonly piles: Pile[] = [];
  private readonly dates = new DateEvidence();
  private readonly byYard = new Map<YardEntry, Pile[]>();
  private readonly strays = new Map<YardEntry, UnreadRow[]>();
  private fileOrder: DateOrder | undefined;
  columns: Choices = {};

  constructor(
    private readonly lookup: YardLookup,
    private readonly options: InventoryOptions,
    private readonly findings: Findings,
  ) {}

  get yardCount(): number {
    return this.byYard.size;
  }

  async read(path: string, onRows?: (count: number) => void): Promise<void> {
    const { lookup, options } = this;
    const target = options.yard === undefined ? undefined : lookup.find(options.yard);
    if (options.yard !== undefined && !target) {
      this.findings.refused.push({ name: options.yard, reason: lookup.whyNotFound(options.yard) });
      return;
    }
    const all = await openTables(path, vehicleLayout(lookup.knows), options);
    if (all.length > 1 && !all.every(({ name }) => lookup.knows(name))) throw severalSheets(all);
    for (const table of all) {
      this.columns = describeColumns(table);
      await this.sort(table, onRows);
    }
    this.fileOrder = options.dateOrder ?? this.dates.order();
    if (target) this.assignTo(target);
    else this.assignByName();
  }

  *snapshots(): Generator<YardSnapshot> {
    for (const [yard, piles] of this.byYard) {
      try {
        yield this.snapshotOf(yard, piles);
      } catch (error) {
        if (!(error instanceof FileProblem)) throw error;
        this.findings.refused.push({ name: yard.name, reason: error.message });
      }
    }
  }

  close(): void {
    this.spool.close();
  }

  private async sort(table: Table<VehicleField>, onRows?: (count: number) => void): Promise<void> {
    const { yard: yardColumn = -1, added: dateColumn = -1 } = table.columns;
    const sheetYard = yardColumn < 0 && this.lookup.knows(table.name) ? table.name : '';
    if (yardColumn < 0 && !sheetYard && this.options.yard === undefined) {
      throw new FileProblem(
        'no column names a known yard. Name the yard with --yard NAME, or the column with --column yard=HEADER',
      );
    }
    const piles = new Map<string, Pile>();
    for await (const rows of table.batches) {
      for (const row of rows) {
        const cell = labelOf(row.cells[yardColumn]) ?? sheetYard;
        // In a damaged row, the yard's column may hold some other value.
        const words = row.damage && !this.lookup.knows(cell) ? '' : cell;
        const pile = piles.get(words) ?? { table, words: structuredClone(words), size: 0 };
        if (!piles.has(words)) this.piles.push(pile);
        piles.set(pile.words, pile);
        if (!row.cells.some((text, column) => text && column !== yardColumn)) continue;
        if (++pile.size <= MAX_CARS_PER_YARD) this.spool.add(pile, row);
        this.dates.add(row.cells[dateColumn] ?? '', row.line);
      }
      if (piles.size > MAX_YARDS_PER_FILE) {
        throw new FileProblem(
          `its yard column has over ${MAX_YARDS_PER_FILE} different values. Name the right one with --column yard=HEADER`,
        );
      }
      onRows?.(rows.length);
    }
  }

  /** With --yard: its own rows of a file that names it, or all of a file that names no known yard. */
  private assignTo(target: YardEntry): void {
    const { lookup, piles } = this;
    const isOwn = ({ words }: Pile): boolean =>
      lookup.knows(words) && lookup.near(words).includes(target);
    const other = piles.find(({ words }) => lookup.knows(words));
    if (!other) {
      this.byYard.set(target, piles);
      this.warnOfSeveralYards(target);
    } else if (!piles.some(isOwn)) {
      const reason = `the file names ${quoted(other.words)} and not this yard. If its rows are this yard's, add --column yard=`;
      this.findings.refused.push({ name: target.name, reason });
    } else {
      const isOnlyYard = piles.every((pile) => isOwn(pile) || !pile.words);
      this.byYard.set(
        target,
        piles.filter((pile) => isOnlyYard || isOwn(pile)),
      );
      if (!isOnlyYard)
        for (const pile of piles) if (!lookup.knows(pile.words)) this.keepAsStrays(pile);
    }
  }

  /** A chain's whole list, loaded as one yard's, would send people to the wrong yard. */
  private warnOfSeveralYards({ name }: YardEntry): void {
    const named = new Map(this.piles.map(({ words }) => [looseKey(words), quoted(words)]));
    named.delete('');
    const [first, second] = named.values();
    if (!second) return;
    this.findings.warnings.add(
      0,
      `the rows name ${named.size} unknown yards, such as ${first} and ${second}, and all are taken as ${name}. ` +
        'To keep them apart, give each yard that name or code',
    );
  }

  private assignByName(): void {
    if (this.piles.length === 0) throw new FileProblem('it is empty: it has a header and no cars');
    const unplaced: Pile[] = [];
    for (const pile of this.piles) {
      const yard = this.lookup.find(pile.words);
      if (yard) this.byYard.set(yard, [...(this.byYard.get(yard) ?? []), pile]);
      else if (pile.size > 0) unplaced.push(pile);
    }
    for (const pile of unplaced) {
      const { words } = pile;
      if (words)
        this.findings.refused.push({ name: words, reason: this.lookup.whyNotFound(words) });
      this.keepAsStrays(pile);
    }
    if (this.byYard.size + this.findings.refused.length === 0) {
      throw new FileProblem('none of its rows names a yard. Name it with --yard NAME');
    }
  }

  private keepAsStrays(pile: Pile): void {
    const yards = pile.words ? this.lookup.near(pile.words) : [...this.byYard.keys()];
    if (pile.words && (pile.size > MOST_STRAYS || yards.length === 0)) return;
    if (pile.size > MOST_STRAYS) throw new FileProblem(`${pile.size} of its rows name no yard`);
    const rows = this.spool.read(pile);
    if (!pile.words) {
      for (const { line, damage } of rows)
        this.findings.skipped.add(line, damage ?? 'it names no yard');
    }
    const strays = rows.map((row) => toUnread(row, pile.table.columns));
    for (const yard of yards) {
      this.strays.set(
        yard,
        this.strays.get(yard)?.concat(strays).slice(0, MAX_CARS_PER_YARD) ?? strays,
      );
    }
  }

  /** Reads dates for one yard, each spelling once. */
  private dayReader({ timezone }: YardEntry): RowContext['dayOf'] {
    const order = this.fileOrder ?? (writesMonthFirst(timezone) ? 'mdy' : undefined);
    const days = new Map<string, string | undefined>();
    return (cell) => {
      if (days.has(cell)) return days.get(cell);
      if (!order && orderShownBy(cell) === 'either') {
        throw new FileProblem(
          `its date ${quoted(cell)} could be day first or month first. Set --date-order dmy or --date-order mdy`,
        );
      }
      return days.set(cell, parseDay(cell, timezone, order)).get(cell);
    };
  }

  private snapshotOf(yard: YardEntry, piles: Pile[]): YardSnapshot {
    const size = piles.reduce((sum, pile) => sum + pile.size, 0);
    if (size > MAX_CARS_PER_YARD) {
      throw new FileProblem(`it has ${size} rows, and a yard may have up to ${MAX_CARS_PER_YARD}`);
    }
    const { timezone } = yard;
    const at = loadTime(this.options.asOf, { timezone, inventory_updated_at: null }, new Date());
    const shared = {
      loadDay: dayIn(at, timezone),
      dayOf: this.dayReader(yard),
      warn: this.findings.warnings.add,
    };
    const listings: Listing[] = [];
    const unread: UnreadRow[] = [];
    for (const pile of piles) {
      const context = { ...shared, columns: pile.table.columns };
      for (const row of this.spool.read(pile)) {
        try {
          if (!hasLeft(row, context)) listings.push(toListing(row, context));
        } catch (error) {
          if (!(error instanceof RowProblem)) throw error;
          this.findings.skipped.add(row.line, error.message);
          unread.push(toUnread(row, context.columns));
        }
      }
    }
    this.dropExportDate(listings);
    return { yard, listings, unread, strays: this.strays.get(yard) };
  }

  /** A plain "Date" that is the same on every row is the day of the export. It would make all cars new. */
  private dropExportDate(listings: Listing[]): void {
    const header = this.columns.added ?? '';
    const day = listings[0]?.added_on;
    const isVague =
      !this.options.choices?.added &&
      new RegExp(`^(?:${VAGUE_DATE_HEADER})$`).test(looseKey(header));
    if (!isVague || !day || listings.length <= MOST_DAILY_ARRIVALS) return;
    if (listings.some(({ added_on }) => added_on !== day)) return;
    for (const listing of listings) listing.added_on = undefined;
    this.findings.warnings.add(
      0,
      `${quoted(header)} is ${day} on every row, so it is not taken as the day of arrival`,
    );
  }
}
