import { open, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { looseKey, MAX_LINK_LENGTH } from '../inventory/records';
import { cleanText, quoted, shortened } from './cells';
import { ColumnFinder, type Choices, type Columns, type Layout } from './columns';
import { readDelimited } from './delimited';
import { readJson } from './json';
import {
  FileProblem,
  MAX_COLUMNS,
  MEGABYTE,
  refuseLarger,
  ROWS_BEFORE_HEADER,
  type Row,
  type Sheet,
} from './sheet';

const MOST_BYTES = { text: 1024 * MEGABYTE, json: 100 * MEGABYTE, workbook: 30 * MEGABYTE };
const SAMPLE_ROWS = 250;
/** Longer than any value that is kept. It bounds the work that one cell can cause. */
const LONGEST_CELL = 2 * MAX_LINK_LENGTH;

export interface ReadOptions {
  choices?: Choices;
  sheet?: string;
  /** Take a file that looks cut short. */
  force?: boolean;
}

export interface Table<Field extends string> {
  name: string;
  header: string[];
  columns: Columns<Field>;
  /** The rows under the header, with clean cells, less blank rows, rules, totals and notes. */
  batches: AsyncIterable<Row[]>;
}

async function openSheets<Field extends string>(
  path: string,
  finder: ColumnFinder<Field>,
): Promise<Sheet[]> {
  const stats = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw new FileProblem(error.code === 'ENOENT' ? 'there is no such file' : error.message);
  });
  if (!stats.isFile()) throw new FileProblem('it is a folder or a pipe, not a file');
  const file = await open(path);
  const { buffer, bytesRead } = await file.read(Buffer.alloc(64)).finally(() => file.close());
  const start = buffer.toString('latin1', 0, bytesRead);

  if (start.startsWith('PK\x03\x04') || start.startsWith('\xd0\xcf\x11\xe0')) {
    refuseLarger(stats.size, MOST_BYTES.workbook, 'a workbook');
    return (await import('./workbook')).readWorkbook(path);
  }
  if (/^(?:%PDF|\W{0,9}<(?:!doctype|html|\?xml))/i.test(start) || start.startsWith('\x1f\x8b')) {
    throw new FileProblem('it is a web page, PDF or archive. Give CSV, TSV, XLSX or JSON');
  }
  if (/^\.(?:json|jsonl|ndjson|geojson)$/i.test(extname(path)) || /^\W{0,9}\{\s*"/.test(start)) {
    refuseLarger(stats.size, MOST_BYTES.json, 'a JSON file');
    return [{ name: '', batches: [await readJson(path, finder.isHeader)] }];
  }
  refuseLarger(stats.size, MOST_BYTES.text, 'a text file');
  return [
    {
      name: '',
      batches: readDelimited(path, (cells) => finder.score(cells.slice(0, MAX_COLUMNS))),
    },
  ];
}

const HAS_WORD = /[\p{L}\p{N}]/u;
const NOTE =
  /^(?:#(?!\d)|\/\/|(?:grand |sub)?totals?\b|(?:count|page|generated|printed|exported|updated|end of|source|notes?)\b|\(?[\d,]+ (?:rows?|records?|vehicles?|cars?|yards?|results?)\b)/i;

/** False for blank rows, rules, totals, footnotes and the header again on a later page. */
function holdsData(cells: string[], header: string[]): boolean {
  const filled = cells.filter((cell) => HAS_WORD.test(cell));
  const [first] = filled;
  if (first === undefined) return false;
  const isTotal =
    /^(?:grand |sub)?totals?:?$/i.test(first) &&
    !filled.slice(1).some((cell) => /\p{L}/u.test(cell));
  if (isTotal || (filled.length <= 2 && NOTE.test(first))) return false;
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
      const cut = `it stops in the middle of line ${row.line}, so it looks cut short`;
      if (!force) throw new FileProblem(`${cut}. Fetch it again, or use --force if it is whole`);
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

async function openTable<Field extends string>(
  sheet: Sheet,
  finder: ColumnFinder<Field>,
  force: boolean,
): Promise<Table<Field>> {
  const batches = cleanBatches(sheet);
  let start: Row[] = [];
  while (start.length < SAMPLE_ROWS) {
    const next = await batches.next();
    if (next.done) break;
    start = start.concat(next.value.filter(({ cells }) => cells.some(Boolean)));
  }
  try {
    if (start.length === 0) throw new FileProblem('it is empty');
    const merits = start
      .slice(0, ROWS_BEFORE_HEADER)
      .map(({ cells }) => finder.score(cells) + (finder.isHeader(cells) ? MAX_COLUMNS : 0));
    const at = merits.indexOf(Math.max(...merits));
    const header = start[at]?.cells ?? [];
    const rows = start.slice(at + 1);
    const columns = finder.find(
      header,
      rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells),
    );
    return { name: sheet.name, header, columns, batches: dataRows(rows, batches, header, force) };
  } catch (error) {
    await batches.return(undefined);
    throw error;
  }
}

/** The file's tables that have the layout's columns: one, but for a workbook of several sheets. */
export async function openTables<Field extends string>(
  path: string,
  layout: Layout<Field>,
  { choices = {}, sheet: wanted, force = false }: ReadOptions,
): Promise<Table<Field>[]> {
  const finder = new ColumnFinder(layout, choices);
  const all = await openSheets(path, finder);
  const sheets = all.filter(({ name }) => !wanted || looseKey(name) === looseKey(wanted));
  const tables: Table<Field>[] = [];
  const problems: FileProblem[] = [];
  for (const sheet of sheets) {
    try {
      tables.push(await openTable(sheet, finder, force));
    } catch (error) {
      if (!(error instanceof FileProblem)) throw error;
      problems.push(error);
    }
  }
  if (tables.length > 0) return tables;
  throw problems[0] ?? new FileProblem(`it has no sheet ${quoted(wanted ?? 'that is visible')}`);
}

export function severalSheets(tables: readonly { name: string }[]): FileProblem {
  const names = tables.map(({ name }) => quoted(name)).join(', ');
  return new FileProblem(`several sheets could be the list: ${names}. Choose one with --sheet`);
}

/** Which header each field was read from. */
export function describeColumns<Field extends string>({ header, columns }: Table<Field>): Choices {
  const entries = Object.entries(columns) as [Field, number][];
  return Object.fromEntries(entries.map(([field, column]) => [field, header[column] ?? '']));
}
