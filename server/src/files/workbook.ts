import { read, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { FileProblem, MAX_COLUMNS, MEGABYTE, refuseLarger, type Row, type Sheet } from './sheet';

const MOST_UNPACKED_BYTES = 300 * MEGABYTE;
const ZIP_DIRECTORY_ENTRY = Buffer.from('PK\x01\x02');
const UNPACKED_SIZE_OFFSET = 24;

/** What a ZIP's directory says that its files unpack to. */
function unpackedSize(zip: Buffer): number {
  const end = zip.lastIndexOf('PK\x05\x06');
  if (end < 0 || end + 20 > zip.length) throw new Error('its end is missing');
  let size = 0;
  let entry = zip.indexOf(ZIP_DIRECTORY_ENTRY, zip.readUInt32LE(end + 16));
  for (; entry >= 0 && entry < end; entry = zip.indexOf(ZIP_DIRECTORY_ENTRY, entry + 1)) {
    size += zip.readUInt32LE(entry + UNPACKED_SIZE_OFFSET);
  }
  return size;
}

function cellText(cell: CellObject | undefined): string {
  if (cell?.v === undefined || cell.t === 'e') return '';
  // A workbook's times have no zone: they are the yard's own clock.
  if (cell.v instanceof Date) return cell.v.toJSON()?.replace(/\.\d+Z$/, '') ?? '';
  const keepsLeadingZeros = cell.t === 'n' && /^0\d+$/.test(cell.w ?? '');
  return String(keepsLeadingZeros ? cell.w : cell.v);
}

function sheetRows(sheet: WorkSheet | undefined): Row[] {
  const grid = sheet?.['!data'] ?? [];
  const rows: Row[] = [];
  grid.forEach((cells, index) => {
    rows[index] = { line: index + 1, cells: Array.from(cells.slice(0, MAX_COLUMNS), cellText) };
  });
  // A cell merged down over several rows speaks for each of them.
  for (const { s: start, e: end } of sheet?.['!merges'] ?? []) {
    const value = rows[start.r]?.cells[start.c] ?? '';
    rows.slice(start.r + 1, end.r + 1).forEach((row) => {
      while (row.cells.length < Math.min(start.c, MAX_COLUMNS)) row.cells.push('');
      row.cells[Math.min(start.c, MAX_COLUMNS)] = value;
    });
  }
  return rows.filter(Boolean);
}

function parseWorkbook(bytes: Buffer): WorkBook {
  try {
    if (bytes.toString('latin1', 0, 2) === 'PK') {
      refuseLarger(unpackedSize(bytes), MOST_UNPACKED_BYTES, 'an unpacked workbook');
    }
    return read(bytes, {
      dense: true,
      cellDates: true,
      UTC: true,
      cellFormula: false,
      cellHTML: false,
    });
  } catch (error) {
    if (error instanceof FileProblem) throw error;
    throw new FileProblem(`it is not a whole, unlocked workbook: ${(error as Error).message}`);
  }
}

export function readWorkbook(bytes: Buffer): Sheet[] {
  const book = parseWorkbook(bytes);
  return book.SheetNames.filter((_, index) => !book.Workbook?.Sheets?.[index]?.Hidden).map(
    (name) => ({ name, batches: [sheetRows(book.Sheets[name])] }),
  );
}
