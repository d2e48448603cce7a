import { labelOf } from '../files/cells';
import { FileProblem, type Row } from '../files/sheet';
import type { Table } from '../files/table';
import type { YardEntry } from '../inventory/directory';
import { MAX_VEHICLES_PER_YARD, MAX_YARDS_PER_FILE } from '../inventory/records';
import { DateEvidence } from './dateEvidence';
import { Spool } from './spool';
import type { VehicleField } from './vehicleLayout';
import type { YardLookup } from './yardLookup';
import { nameAndCodeColumns, reconcile, type Naming } from './yardNaming';

/** A table, with what its page adds. */
export interface SourceTable {
  table: Table<VehicleField>;
  /** Of several pages, its page's name. */
  page?: string;
  base?: string;
  /** The yard of its rows, where they name none. */
  yard: string;
  /** The operator chose its yard column. */
  isYardChosen: boolean;
  isEngineInNotes: boolean;
}

/** The rows of one table that name their yard in one way. */
export interface RowGroup extends Naming {
  from: SourceTable;
  size: number;
}

/** Every row of an import, sorted by the yard that it names, before any yard is changed. */
export class RowGroups {
  readonly all: RowGroup[] = [];
  readonly dates = new DateEvidence();
  private readonly spool = new Spool<RowGroup>();

  constructor(
    private readonly lookup: YardLookup,
    private readonly target: YardEntry | undefined,
  ) {}

  async add(from: SourceTable, onRows: (count: number) => void): Promise<void> {
    const { table } = from;
    const { yard: yardColumn = -1, added: dateColumn = -1 } = table.columns;
    if (yardColumn < 0 && !from.yard && !this.target) {
      throw new FileProblem(
        'no column names a known yard. Name the yard with --yard NAME, or the column with --column yard=HEADER',
      );
    }
    const groups = new Map<string, RowGroup>();
    const groupOf = this.grouper(from, groups);
    for await (const rows of table.batches) {
      for (const row of rows) {
        const group = groupOf(row);
        if (!row.cells.some((text, column) => text && column !== yardColumn)) continue;
        if (++group.size <= MAX_VEHICLES_PER_YARD) this.spool.add(group, row);
        this.dates.add(row.cells[dateColumn] ?? '', row.line);
      }
      if (groups.size > MAX_YARDS_PER_FILE) {
        throw new FileProblem(
          `its yard column has over ${MAX_YARDS_PER_FILE} different values. Name the right one with --column yard=HEADER`,
        );
      }
      onRows(rows.length);
    }
  }

  rowsOf(group: RowGroup): Row[] {
    return this.spool.read(group);
  }

  close(): void {
    this.spool.close();
  }

  private grouper(from: SourceTable, groups: Map<string, RowGroup>): (row: Row) => RowGroup {
    const { lookup, target } = this;
    const { table } = from;
    const { name: nameColumn = table.columns.yard ?? -1, code: codeColumn = -1 } =
      (!from.isYardChosen && nameAndCodeColumns(table, lookup)) || {};
    const nameHeader = table.header[nameColumn] ?? '';
    let headed = from.yard;
    return ({ cells, damage, heading = '' }) => {
      // A heading of digits alone is a row or a year, and no store number.
      if (!from.isYardChosen && /\p{L}{3}/u.test(heading))
        headed = lookup.inHeading(heading) || headed;
      const cell = labelOf(cells[nameColumn]) ?? headed;
      // In a damaged row, the yard's column may hold some other value.
      const name = damage && !lookup.knows(cell) ? '' : cell;
      const code = damage ? '' : (labelOf(cells[codeColumn]) ?? '');
      const key = code ? `${name}\t${code}` : name;
      const known = groups.get(key);
      if (known) return known;
      // A copy, since a slice would keep the file's text in memory.
      const naming = reconcile(structuredClone({ name, code, nameHeader }), lookup, target);
      const group = { ...naming, from, size: 0 };
      this.all.push(group);
      groups.set(structuredClone(key), group);
      return group;
    };
  }
}
