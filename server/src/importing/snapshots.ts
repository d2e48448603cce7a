import { quoted } from '../files/cells';
import { orderShownBy, parseDay, writesMonthFirst, type DateOrder } from '../files/dates';
import { FileProblem, RowProblem } from '../files/sheet';
import type { YardEntry } from '../inventory/directory';
import { dayIn, importTime } from '../inventory/importTime';
import {
  looseKey,
  MAX_VEHICLES_PER_YARD,
  type Listing,
  type Snapshot,
  type UnreadRow,
} from '../inventory/records';
import type { YardRows } from './assignment';
import type { Findings } from './findings';
import { hasLeft, toListing, toUnread, type RowContext } from './listing';
import { dropRepeatedPhotos } from './photos';
import type { RowGroups } from './rowGroups';
import { VAGUE_DATE_HEADER } from './vehicleLayout';

export interface SnapshotOptions {
  asOf?: string;
  dateOrder?: DateOrder;
  /** The operator chose the date's column. */
  isDateChosen?: boolean;
}

/** No yard takes in more vehicles than this in a day. */
const MOST_DAILY_ARRIVALS = 100;

/** Reads dates for one yard, each spelling once. */
function dayReader({ timezone }: YardEntry, order: DateOrder | undefined): RowContext['dayOf'] {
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

/** A plain "Date" that is the same on every row is the day of the export. It would make all of them new. */
function dropExportDate(listings: Listing[], header: string, { warnings }: Findings): void {
  const day = listings[0]?.added_on;
  const isVague = new RegExp(`^(?:${VAGUE_DATE_HEADER})$`).test(looseKey(header));
  if (!isVague || !day || listings.length <= MOST_DAILY_ARRIVALS) return;
  if (listings.some(({ added_on }) => added_on !== day)) return;
  for (const listing of listings) listing.added_on = undefined;
  warnings.add(
    0,
    `${quoted(header)} is ${day} on every row, so it is not taken as the day of arrival`,
  );
}

/** A yard's rows as listings. Throws a `FileProblem` when they cannot be trusted as a whole. */
export function snapshotOf(
  { yard, groups, strays }: YardRows,
  rows: RowGroups,
  options: SnapshotOptions,
  findings: Findings,
): Pick<Snapshot, 'listings' | 'unread' | 'strays'> {
  const size = groups.reduce((sum, group) => sum + group.size, 0);
  if (size > MAX_VEHICLES_PER_YARD) {
    throw new FileProblem(
      `it has ${size} rows, and a yard may have up to ${MAX_VEHICLES_PER_YARD}`,
    );
  }
  const { timezone } = yard;
  const order =
    options.dateOrder ?? rows.dates.order(writesMonthFirst(timezone) ? 'mdy' : undefined);
  const dayOf = dayReader(yard, order);
  const importDay = dayIn(
    importTime(options.asOf, { timezone, inventory_updated_at: null }, new Date()),
    timezone,
  );

  const listings: Listing[] = [];
  const unread: UnreadRow[] = [];
  for (const group of groups) {
    const { table, page, base, isEngineInNotes } = group.from;
    const { columns } = table;
    const warn: RowContext['warn'] = (line, reason) => findings.warnings.add(line, reason, page);
    const context = { columns, isEngineInNotes, base, importDay, dayOf, warn };
    for (const row of rows.rowsOf(group)) {
      try {
        if (!hasLeft(row, context)) listings.push(toListing(row, context));
      } catch (error) {
        if (!(error instanceof RowProblem)) throw error;
        findings.skipped.add(row.line, error.message, page);
        unread.push(toUnread(row, columns));
      }
    }
  }

  const table = groups[0]?.from.table;
  if (!options.isDateChosen)
    dropExportDate(listings, table?.header[table.columns.added ?? -1] ?? '', findings);
  const sharing = dropRepeatedPhotos(listings);
  if (sharing > 0) {
    findings.warnings.add(
      0,
      `${yard.name}: ${sharing} cars share a picture, so it is not taken as their photo`,
    );
  }
  return { listings, unread, strays };
}
