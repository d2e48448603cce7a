import { MAX_NAME_LENGTH } from '@junkyard/contract';
import {
  FIRST_MODEL_YEAR,
  MAX_LINK_LENGTH,
  MAX_TEXT_LENGTH,
  ROW_PART_SEPARATOR,
  type Listing,
  type UnreadRow,
} from '../inventory/records';
import { httpsLink, labelOf, quoted, shortened, valueOf, yesOrNo } from './cells';
import type { Columns } from './columns';
import { RowProblem, type Row } from './sheet';
import type { VehicleField } from './vehicleLayout';

export interface RowContext {
  columns: Columns<VehicleField>;
  /** The day of the load, on the yard's calendar. */
  loadDay: string;
  dayOf: (cell: string) => string | undefined;
  warn: (line: number, reason: string) => void;
}

/** Databases write 0001, 1900 or 1970 for a date that nobody knows. */
const FIRST_REAL_DAY = '1980-01-01';
const GONE =
  /^(?:sold|crush(?:ed)?$|scrapped|shredded|recycled|removed|gone|deleted|disposed|inactive|archived|unavailable|(?:not|no longer) (?:available|in )|out of stock)/i;
const NO_STOCK_NUMBER = /^(?:0+|na|no ?(?:stock|tag).*|pending|\d(?:[.,]\d+)?e\+\d+)$/i;

function parseYear(cell: string | undefined, loadDay: string): number {
  if (cell === undefined) throw new RowProblem('it has no year');
  const digits = /^['’]?(\d{1,2}|[12][,. ]?\d{3})(?:[.,]0{1,2}|\.5| 1\/2|\.)?$/
    .exec(cell)?.[1]
    ?.replace(/\D/, '');
  if (digits === undefined) throw new RowProblem(`its year, ${quoted(cell)}, is not a year`);
  const latest = Number(loadDay.slice(0, 4)) + 2;
  const value = Number(digits);
  const year =
    digits.length === 4 || digits === '0' ? value : value + (2000 + value <= latest ? 2000 : 1900);
  if (year < FIRST_MODEL_YEAR || year > latest) {
    throw new RowProblem(`its year, ${quoted(cell)}, is a placeholder or a mistake`);
  }
  return year;
}

/** A spreadsheet turns the Saab 9-3 and 9-5 into days of September. */
function undoDate(model: string | undefined): string | undefined {
  const match =
    /^(?:0?([35])-Sep|Sep-0?([35])|\d{4}-09-0([35])T00:00:00|0?9\/0?([35])\/\d{4})$/i.exec(
      model ?? '',
    );
  return match ? `9-${match.slice(1).join('')}` : model;
}

const cellOf = ({ cells }: Row, column: number | undefined): string | undefined =>
  column === undefined ? undefined : cells[column];

/** The year and the model, each from its own column or from one such as "2003 HONDA CIVIC". */
function yearAndModel(row: Row, columns: RowContext['columns']): { year?: string; model?: string } {
  const both = valueOf(cellOf(row, columns.vehicle));
  const [, year, rest] = /^(?:('?(?:\d\d){1,2})\b[ ,-]*)?(.*)$/.exec(both ?? '') ?? [];
  return {
    year: columns.year === undefined ? year : valueOf(cellOf(row, columns.year)),
    model:
      columns.model === undefined ? valueOf(rest) : undoDate(labelOf(cellOf(row, columns.model))),
  };
}

/** The row first, since the app writes "Row" before it. */
function rowLabel(row: Row, columns: RowContext['columns']): string | undefined {
  const space = labelOf(cellOf(row, columns.space));
  const parts = [
    labelOf(cellOf(row, columns.row))?.replace(/^row\b[ :#]*/i, ''),
    space && `Space ${space.replace(/^space\b[ :#]*/i, '')}`,
    labelOf(cellOf(row, columns.section)),
  ];
  return shortened(parts.filter(Boolean).join(ROW_PART_SEPARATOR), MAX_TEXT_LENGTH) || undefined;
}

function stockNumber(row: Row, columns: RowContext['columns']): string | undefined {
  const stock = labelOf(cellOf(row, columns.stock));
  return stock && !NO_STOCK_NUMBER.test(stock) ? shortened(stock, MAX_TEXT_LENGTH) : undefined;
}

function addedOn(row: Row, { columns, dayOf, loadDay, warn }: RowContext): string | undefined {
  const cell = valueOf(cellOf(row, columns.added));
  if (cell === undefined) return undefined;
  const day = dayOf(cell);
  if (day && day >= FIRST_REAL_DAY && day <= loadDay) return day;
  const isPlaceholder = day ? day < FIRST_REAL_DAY : !/[1-9a-z]/i.test(cell);
  const fault = isPlaceholder ? 'is a placeholder' : day ? 'is in the future' : 'cannot be read';
  warn(row.line, `its date, ${quoted(cell)}, ${fault}, and counts as missing`);
  return undefined;
}

function photo(row: Row, { columns, warn }: RowContext): string | undefined {
  const cell = valueOf(cellOf(row, columns.photo));
  if (cell === undefined) return undefined;
  const link = httpsLink(cell.split(/[\s|;,]+(?=https?:)/)[0] ?? '', MAX_LINK_LENGTH);
  if (!link) warn(row.line, `its photo, ${quoted(cell)}, is not an https address, and is left out`);
  return link;
}

/** The yard says that the car has left, though its row is still in the file. */
export function hasLeft(row: Row, { columns, dayOf, loadDay }: RowContext): boolean {
  if (row.damage) return false;
  const removed = valueOf(cellOf(row, columns.removed));
  const removedOn = removed && dayOf(removed);
  return (
    GONE.test(cellOf(row, columns.status) ?? '') ||
    yesOrNo(cellOf(row, columns.available)) === false ||
    (removedOn ? removedOn >= FIRST_REAL_DAY && removedOn <= loadDay : yesOrNo(removed) === true)
  );
}

/** Throws a `RowProblem` for a row that is no car. */
export function toListing(row: Row, context: RowContext): Listing {
  if (row.damage) throw new RowProblem(row.damage);
  const { columns, loadDay } = context;
  const text = (field: VehicleField): string | undefined =>
    shortened(valueOf(cellOf(row, columns[field])), MAX_TEXT_LENGTH);
  const { year, model } = yearAndModel(row, columns);
  return {
    year: parseYear(year, loadDay),
    make: shortened(text('make'), MAX_NAME_LENGTH),
    model: shortened(model, MAX_NAME_LENGTH),
    trim: text('trim'),
    color: text('color'),
    vin: labelOf(text('vin')),
    row_label: rowLabel(row, columns),
    stock_number: stockNumber(row, columns),
    engine: text('engine'),
    transmission: text('transmission'),
    image_url: photo(row, context),
    added_on: addedOn(row, context),
  };
}

/** What can be told of a skipped row's car. Cells that may have shifted are given unlabelled. */
export function toUnread(row: Row, columns: RowContext['columns']): UnreadRow {
  const cells = row.cells.flatMap((cell) => shortened(labelOf(cell), MAX_NAME_LENGTH) ?? []);
  const { year, model } = yearAndModel(row, columns);
  const mayHaveShifted =
    row.damage !== undefined ||
    /\p{L}{3}/u.test(year ?? '') ||
    (row.unterminated !== undefined &&
      Object.values(columns).some((column) => column >= row.cells.length));
  if (mayHaveShifted) return { cells };
  return {
    cells,
    stock_number: stockNumber(row, columns),
    vin: shortened(labelOf(cellOf(row, columns.vin)), MAX_TEXT_LENGTH),
    model: shortened(model, MAX_NAME_LENGTH) ?? null,
    row_label: rowLabel(row, columns),
  };
}
