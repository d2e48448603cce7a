export interface Row {
  /** The line of a text file, the row of a workbook, or the record's place in a JSON list. */
  line: number;
  cells: string[];
  /** Why the cells cannot be trusted to sit under their headers. */
  damage?: string;
  /** Set only for text files, whose cells can shift: whether the file stops here, with no line end. */
  unterminated?: boolean;
}

/** A grid of text, whatever the file's format. Rows come in batches, and can be read once. */
export interface Sheet {
  name: string;
  batches: AsyncIterable<Row[]> | Iterable<Row[]>;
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
    `it is ${Math.ceil(bytes / MEGABYTE)} MB, and ${what} may be up to ${most / MEGABYTE} MB. Split it by yard`,
  );
}
