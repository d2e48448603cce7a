import type { Paging } from './paging';

export interface Row {
  /** The line of a text file, the row of a workbook, or else the record's place in its list. */
  line: number;
  cells: string[];
  /** The text of a row across a web page's table, the nearest above this one. */
  heading?: string;
  /** Why the cells cannot be trusted to sit under their headers. */
  damage?: string;
  /** Set only for text files, whose cells can shift: whether the file stops here, with no line end. */
  unterminated?: boolean;
}

/** A grid of text, whatever the file's format. Rows come in batches, and can be read once. */
export interface Sheet {
  name: string;
  /** A table of a web page is a part of one list with the others. A workbook's sheet is not. */
  isSection?: boolean;
  batches: AsyncIterable<Row[]> | Iterable<Row[]>;
}

/** Why a reply holds no rows. */
export interface Absence {
  /**
   * `empty`: it says that it has none. `blank`: it says nothing at all. `other`: it is some other
   * page, which may or may not be how a site ends its list.
   */
  kind: 'empty' | 'blank' | 'other';
  reason: string;
}

/** What a reader makes of a document. */
export interface Content {
  sheets: Sheet[];
  paging?: Paging;
  /** Set when there are no sheets. */
  absence?: Absence;
  /** Of a web page: its words, outside the list. */
  frame?: string;
}

/** What a reader needs to find the wanted rows among the rest. */
export interface Wanted {
  /** Whether these names, with these values under them, hold the needed fields. */
  isHeader: (names: readonly string[], values?: readonly string[]) => boolean;
  score: HeaderScore;
  /** The operator's names or selectors for columns. */
  chosen: readonly string[];
  /** The selector of a web page's cards or tables. */
  rows?: string;
  /** Take a file that looks cut short. */
  force?: boolean;
}

/** How much a row of cells looks like the header that is wanted: 0 for not at all. */
export type HeaderScore = (cells: readonly string[]) => number;

/** A file that cannot be used at all. The message names the cause. */
export class FileProblem extends Error {}

/** A row that cannot be used. The rest of the file can. */
export class RowProblem extends Error {}

export const MEGABYTE = 1024 * 1024;
export const MAX_COLUMNS = 500;
export const ROWS_BEFORE_HEADER = 50;

export function refuseLarger(bytes: number, most: number, what: string): void {
  if (bytes <= most) return;
  throw new FileProblem(
    `it is too large: ${what} may be up to ${most / MEGABYTE} MB. Split it by yard`,
  );
}

export function refuseMore(count: number, most: number, things: string): void {
  if (count <= most) return;
  throw new FileProblem(`it has over ${most.toLocaleString('en-US')} ${things}. Split it by yard`);
}

export const cutShort = (where: string): FileProblem =>
  new FileProblem(
    `it stops in the middle of ${where}, so it looks cut short. Fetch it again, or use --force if it is whole`,
  );

/** The names of columns that have none: 1, 2, 3 and so on. */
export const positionsUpTo = (width: number): string[] =>
  Array.from({ length: Math.min(width, MAX_COLUMNS) }, (_, column) => String(column + 1));
