import { MAX_LINK_LENGTH } from '../inventory/records';
import { cleanText, quoted, shortened } from './cells';
import type { Choices, ColumnFinder, Columns } from './columns';
import {
  cutShort,
  FileProblem,
  MAX_COLUMNS,
  positionsUpTo,
  ROWS_BEFORE_HEADER,
  type Row,
  type Sheet,
} from './sheet';

export const SAMPLE_ROWS = 250;
/** Longer than any value that is kept. It bounds the work that one cell can cause. */
const LONGEST_CELL = 2 * MAX_LINK_LENGTH;

export interface Table<Field extends string> extends Pick<Sheet, 'name' | 'isSection'> {
  header: string[];
  columns: Columns<Field>;
  /** Some of its first rows' cells. */
  sample: string[][];
  /** The rows under the header, with clean cells, less blank rows, rules, totals and notes. */
  batches: AsyncIterable<Row[]> | Row[][];
}

const HAS_WORD = /[\p{L}\p{N}]/u;
const NOTE =
  /^(?:#(?!\d)|\/\/|(?:grand |sub)?totals?\b|(?:count|page|generated|printed|exported|updated|end of|source|notes?)\b|\(?[\d,]+ (?:rows?|records?|vehicles?|cars?|yards?|results?)\b)/i;

/** False for blank rows, rules, totals, footnotes and the header again on a later page. */
function holdsData(cells: string[], header: string[]): boolean {
  const first = cells.find((cell) => HAS_WORD.test(cell));
  if (first === undefined) return false;
  if (NOTE.test(first)) {
    const filled = cells.filter((cell) => HAS_WORD.test(cell));
    const isTotal =
      /^(?:grand |sub)?totals?:?$/i.test(first) &&
      !filled.slice(1).some((cell) => /\p{L}/u.test(cell));
    if (isTotal || filled.length <= 2) return false;
  }
  return !header.every((name, column) => name === (cells[column] ?? ''));
}

const cleanCell = (cell: string): string => shortened(cleanText(cell), LONGEST_CELL) ?? '';

async function* cleanBatches({ batches }: Sheet): AsyncGenerator<Row[]> {
  for await (const rows of batches) {
    for (const row of rows) row.cells = row.cells.slice(0, MAX_COLUMNS).map(cleanCell);
    yield rows;
  }
}

async function* dataRows(
  first: Row[],
  rest: AsyncIterable<Row[]>,
  header: string[],
  force: boolean,
): AsyncGenerator<Row[]> {
  const width = header.findLastIndex(Boolean) + 1;
  let hasShortRows = false;
  const check = (row: Row): boolean => {
    if (!holdsData(row.cells, header)) return false;
    const isShort = row.cells.length < width;
    if (row.unterminated && ((isShort && !hasShortRows) || row.damage)) {
      if (!force) throw cutShort(`line ${row.line}`);
      row.damage = 'it is cut short';
    }
    hasShortRows ||= isShort && row.cells.length > 1;
    if (row.cells.findLastIndex(Boolean) >= header.length && row.unterminated !== undefined) {
      row.damage ??= `it has ${row.cells.length} cells under ${header.length} headers; a separator may need quotes`;
    }
    return true;
  };
  yield first.filter(check);
  for await (const rows of rest) yield rows.filter(check);
}

/** Some items from all along a list, since its start may be all of one kind. */
export function spread<Item>(items: readonly Item[], most: number): Item[] {
  const step = Math.ceil(items.length / most);
  return items.filter((_, index) => index % step === 0);
}

/** A number, a date or "2003 HONDA". A row of values may hold "CAR" or "YARD" too, and is still no header. */
const isValue = (cell: string): boolean => /^(?:-?\d[\d./-]*|(?:19|20)\d\d \p{L}.*)$/u.test(cell);

/** How much a row looks like the header. */
export function headerScore<Field extends string>(
  finder: ColumnFinder<Field>,
  cells: readonly string[],
): number {
  const names = cells.slice(0, MAX_COLUMNS);
  return names.some(isValue) && !finder.isHeader(names, []) ? 0 : finder.score(names);
}

/** The header of rows that have none: the columns' positions, or their usual names. */
function impliedHeader<Field extends string>(
  rows: Row[],
  { layout, choices }: ColumnFinder<Field>,
): string[] {
  const { cells } = rows[0] ?? { cells: [] };
  const width = Math.max(...rows.slice(0, ROWS_BEFORE_HEADER).map((row) => row.cells.length));
  if (Object.values(choices).some((choice) => /^\d+$/.test(choice))) return positionsUpTo(width);
  if (layout.usualOrder?.length === width) return layout.usualOrder;
  const [first, second] = layout.required.map(([field]) => field);
  throw new FileProblem(
    `its rows are lists of values with no column names, such as ${cells.slice(0, 12).map(quoted).join(', ')}. ` +
      `Add a header, or name each column by its position, as in --column ${first}=1 --column ${second}=3`,
  );
}

function splitAtHeader<Field extends string>(
  start: Row[],
  finder: ColumnFinder<Field>,
): { header: string[]; rows: Row[] } {
  const byPosition = Object.values(finder.choices).some((choice) => /^\d+$/.test(choice));
  const merits = start.slice(0, ROWS_BEFORE_HEADER).map(({ cells }) => {
    const score = headerScore(finder, cells);
    return score + (score > 0 && finder.isHeader(cells) ? MAX_COLUMNS : 0);
  });
  const best = Math.max(...merits);
  const at = merits.indexOf(best);
  const { cells: header = [], line } = start[at] ?? {};
  const isOnlyValues = byPosition || finder.layout.usualOrder || header.some(isValue);
  // Line 0 is a header that the reader made, from keys or selectors.
  if (line !== 0 && isOnlyValues && (best === 0 || (byPosition && header.some(isValue)))) {
    return { header: impliedHeader(start, finder), rows: start };
  }
  return { header, rows: start.slice(at + 1) };
}

/** Finds a sheet's header and columns. Gives nothing for a sheet with nothing in it. */
export async function openTable<Field extends string>(
  sheet: Sheet,
  finder: ColumnFinder<Field>,
  force: boolean,
): Promise<Table<Field> | undefined> {
  const batches = cleanBatches(sheet);
  let start: Row[] = [];
  while (start.length < SAMPLE_ROWS) {
    const next = await batches.next();
    if (next.done) break;
    start = start.concat(next.value.filter(({ cells }) => cells.some(Boolean)));
  }
  if (start.length === 0) return undefined;
  try {
    const { header, rows } = splitAtHeader(start, finder);
    const sample = spread(rows, SAMPLE_ROWS)
      .map(({ cells }) => cells)
      .filter((cells) => holdsData(cells, header));
    const columns = finder.find(header, sample);
    const { name, isSection } = sheet;
    return {
      name,
      isSection,
      header,
      columns,
      sample,
      batches: dataRows(rows, batches, header, force),
    };
  } catch (error) {
    await batches.return(undefined);
    throw error;
  }
}

/** Reads a table to its end, and keeps its rows so that they can be read again. */
export async function rowsOf<Field extends string>(table: Table<Field>): Promise<Row[]> {
  const batches: Row[][] = [];
  for await (const rows of table.batches) batches.push(rows);
  table.batches = batches;
  return batches.flat();
}

/** Which header each field was read from. */
export function describeColumns<Field extends string>({ header, columns }: Table<Field>): Choices {
  const entries = Object.entries(columns) as [Field, number][];
  return Object.fromEntries(entries.map(([field, column]) => [field, header[column] ?? '']));
}
