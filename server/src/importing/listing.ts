import { MAX_NAME_LENGTH } from '@junkyard/contract';
import {
  FIRST_MODEL_YEAR,
  MAX_TEXT_LENGTH,
  ROW_PART_SEPARATOR,
  type Listing,
  type UnreadRow,
} from '../inventory/records';
import { labelOf, quoted, shortened, valueOf, yesOrNo } from '../files/cells';
import type { Columns } from '../files/columns';
import { orderShownBy } from '../files/dates';
import { RowProblem, type Row } from '../files/sheet';
import { codedYears, isValidVin } from '../vin/standard';
import { photoIn } from './photos';
import { describesEngine, type VehicleField } from './vehicleLayout';

export interface RowContext {
  columns: Columns<VehicleField>;
  /** The engine's column is one of notes, which holds other things too. */
  isEngineInNotes: boolean;
  /** The address of the page that the row came from. */
  base?: string;
  /** The day of the import, on the yard's calendar. */
  importDay: string;
  dayOf: (cell: string) => string | undefined;
  warn: (line: number, reason: string) => void;
}

/** Databases write 0001, 1900 or 1970 for a date that nobody knows. */
const FIRST_REAL_DAY = '1980-01-01';
const GONE =
  /^(?:sold|crush(?:ed)?$|scrapped|shredded|recycled|removed|gone|deleted|disposed|inactive|archived|unavailable|(?:not|no longer) (?:available|in )|out of stock)/i;
const NO_STOCK_NUMBER = /^(?:0+|na|no ?(?:stock|tag).*|pending|\d(?:[.,]\d+)?e\+\d+)$/i;

/** The year, or why the cell gives none. */
function parseYear(cell: string | undefined, latest: number): number | string {
  if (cell === undefined) return 'it has no year';
  const digits = /^['’]?(\d{1,2}|[12][,. ]?\d{3})(?:[.,]0{1,2}|\.5| 1\/2|\.)?$/
    .exec(cell)?.[1]
    ?.replace(/\D/, '');
  if (digits === undefined) return `its year, ${quoted(cell)}, is not a year`;
  const value = Number(digits);
  const year =
    digits.length === 4 || digits === '0' ? value : value + (2000 + value <= latest ? 2000 : 1900);
  const isReal = year >= FIRST_MODEL_YEAR && year <= latest;
  return isReal ? year : `its year, ${quoted(cell)}, is a placeholder or a mistake`;
}

/** The listed year, or else the VIN's. */
function modelYear(
  cell: string | undefined,
  row: Row,
  { columns, importDay, warn }: RowContext,
): number {
  const latest = Number(importDay.slice(0, 4)) + 2;
  const listed = parseYear(cell, latest);
  // "00" is the year 2000 as well as a placeholder.
  if (typeof listed === 'number' && cell !== '00') return listed;
  const vin = cellOf(row, columns.vin)?.toUpperCase().replace(/[ -]/g, '') ?? '';
  const isTrusted = isValidVin(vin) && !mayHaveShifted(row, columns);
  const coded = isTrusted ? codedYears(vin).find((year) => year <= latest) : undefined;
  if (typeof listed === 'number') return coded ?? listed;
  if (coded === undefined) throw new RowProblem(listed);
  warn(row.line, `${listed}, so ${coded} is taken from its VIN`);
  return coded;
}

/** A spreadsheet turns the Saab 9-3 and 9-5 into days of September. */
export function undoDate(model: string | undefined): string | undefined {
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

function mayHaveShifted(row: Row, columns: RowContext['columns']): boolean {
  return (
    row.damage !== undefined ||
    /\p{L}{3}/u.test(yearAndModel(row, columns).year ?? '') ||
    (row.unterminated !== undefined &&
      Object.values(columns).some((column) => column >= row.cells.length))
  );
}

/** A row's or a space's number without the word before it. 0 means that it has none yet. */
function position(cell: string | undefined, word: RegExp): string | undefined {
  const label = valueOf(labelOf(cell)?.replace(word, ''));
  return label && /^(?:0+|-1)$/.test(label) ? undefined : label;
}

/** The row first, since the app writes "Row" before it. */
function rowLabel(row: Row, columns: RowContext['columns']): string | undefined {
  const own = position(cellOf(row, columns.row), /^(?:rows?(?![a-z])|#)[ :#._-]*/i);
  const space = position(cellOf(row, columns.space), /^(?:space|slot|spot)(?![a-z])[ :#._-]*/i);
  const section = labelOf(cellOf(row, columns.section));
  // A space such as Z3-L-08 names its section and its row too.
  const steps = space?.split(/[-/. ]/) ?? [];
  const isWhole = steps.length > 1 && (!own || `-${steps.join('-')}`.includes(`-${own}-`));
  const parts = isWhole
    ? [space, section && !steps.includes(section) && section]
    : [own, space && `Space ${space}`, section];
  return shortened(parts.filter(Boolean).join(ROW_PART_SEPARATOR), MAX_TEXT_LENGTH) || undefined;
}

function stockNumber(row: Row, columns: RowContext['columns']): string | undefined {
  const stock = labelOf(cellOf(row, columns.stock))?.replace(
    /^stock(?: ?#| no\b\.?| number|(?= ))[ :]*/i,
    '',
  );
  return stock && !NO_STOCK_NUMBER.test(stock) ? shortened(stock, MAX_TEXT_LENGTH) : undefined;
}

function addedOn(row: Row, { columns, dayOf, importDay, warn }: RowContext): string | undefined {
  const cell = valueOf(cellOf(row, columns.added));
  if (cell === undefined) return undefined;
  const day = dayOf(cell);
  if (day && day >= FIRST_REAL_DAY && day <= importDay) return day;
  const isPlaceholder = day ? day < FIRST_REAL_DAY : !/[1-9a-z]/i.test(cell);
  const fault = isPlaceholder ? 'is a placeholder' : day ? 'is in the future' : 'cannot be read';
  const order = day ? undefined : orderShownBy(cell);
  const hint =
    order && order !== 'either'
      ? `. If all the dates are in its order, set --date-order ${order}`
      : '';
  warn(row.line, `its date, ${quoted(cell)}, ${fault}, and counts as missing${hint}`);
  return undefined;
}

function photo(row: Row, { columns, base, warn }: RowContext): string | undefined {
  const cell = valueOf(cellOf(row, columns.photo));
  if (cell === undefined) return undefined;
  const { link, isUnusable } = photoIn(cell, base);
  if (isUnusable)
    warn(row.line, `its photo, ${quoted(cell)}, is not an https address, and is left out`);
  return link;
}

/** The yard says that the vehicle has left, though its row is still in the file. */
export function hasLeft(row: Row, { columns, dayOf, importDay }: RowContext): boolean {
  if (row.damage) return false;
  const removed = valueOf(cellOf(row, columns.removed));
  const removedOn = removed && dayOf(removed);
  return (
    GONE.test(cellOf(row, columns.status) ?? '') ||
    yesOrNo(cellOf(row, columns.available)) === false ||
    (removedOn ? removedOn >= FIRST_REAL_DAY && removedOn <= importDay : yesOrNo(removed) === true)
  );
}

/** Throws a `RowProblem` for a row that is no vehicle. */
export function toListing(row: Row, context: RowContext): Listing {
  if (row.damage) throw new RowProblem(row.damage);
  const { columns, isEngineInNotes } = context;
  const text = (field: VehicleField): string | undefined =>
    shortened(valueOf(cellOf(row, columns[field])), MAX_TEXT_LENGTH);
  const { year, model } = yearAndModel(row, columns);
  const engine = text('engine');
  return {
    year: modelYear(year, row, context),
    make: shortened(text('make'), MAX_NAME_LENGTH),
    model: shortened(model, MAX_NAME_LENGTH),
    trim: text('trim'),
    color: text('color'),
    body: text('body'),
    doors: labelOf(text('doors')),
    cylinders: labelOf(text('cylinders')),
    fuel: text('fuel'),
    drive: text('drive'),
    vin: labelOf(text('vin')),
    row_label: rowLabel(row, columns),
    stock_number: stockNumber(row, columns),
    engine: isEngineInNotes && engine && !describesEngine(engine) ? undefined : engine,
    transmission: text('transmission'),
    image_url: photo(row, context),
    added_on: addedOn(row, context),
  };
}

/** What can be told of a skipped row's vehicle. Cells that may have shifted are given unlabelled. */
export function toUnread(row: Row, columns: RowContext['columns']): UnreadRow {
  const cells = row.cells.flatMap((cell) => shortened(labelOf(cell), MAX_NAME_LENGTH) ?? []);
  if (mayHaveShifted(row, columns)) return { cells };
  const { model } = yearAndModel(row, columns);
  return {
    cells,
    stock_number: stockNumber(row, columns),
    vin: shortened(labelOf(cellOf(row, columns.vin)), MAX_TEXT_LENGTH),
    model: shortened(model, MAX_NAME_LENGTH) ?? null,
    row_label: rowLabel(row, columns),
  };
}
