import Papa from 'papaparse';
import { FileProblem, MEGABYTE, ROWS_BEFORE_HEADER, type HeaderScore, type Row } from './sheet';

const SEPARATORS = [',', '\t', ';', '|'];
const LONGEST_LINE = MEGABYTE;
/** A quote left open for longer than this was never meant to span lines. */
const MOST_LINES_PER_ROW = 30;

/** The file's lines in batches. The very last is what follows the final line end. */
async function* readLines(
  pieces: AsyncIterable<string>,
): AsyncGenerator<{ lines: string[]; isLast: boolean }> {
  let rest = '';
  for await (const text of pieces) {
    // A CR at the very end waits, since its LF may start the next piece.
    const lines = (rest + text).split(/\r{0,2}\n|\r(?!$)/);
    rest = lines.pop() ?? '';
    if (rest.length > LONGEST_LINE) {
      throw new FileProblem('it has a line of over 1 MB, so it is no table');
    }
    yield { lines, isLast: false };
  }
  yield { lines: rest.split('\r'), isLast: true };
}

type Splitter = (text: string) => { cells: string[]; quoteError?: string };

function splitter(delimiter: string): Splitter {
  const paddedQuote = new RegExp(`(^|[${delimiter}]) +"`, 'g');
  return (text) => {
    if (!text.includes('"')) return { cells: text.split(delimiter) };
    const unpadded = text.replace(paddedQuote, '$1"');
    const parsed = Papa.parse<string[]>(unpadded, { delimiter, newline: '\n' });
    return { cells: parsed.data[0] ?? [], quoteError: parsed.errors[0]?.code };
  };
}

function chooseSeparator(lines: string[], score: HeaderScore): string {
  const merits = SEPARATORS.map((separator) => {
    const split = splitter(separator);
    const rows = lines.slice(0, ROWS_BEFORE_HEADER).map((line) => split(line).cells);
    // Width only breaks ties, so that a message can list the columns of an unknown header.
    return Math.max(0, ...rows.map((cells) => score(cells) + cells.length / LONGEST_LINE));
  });
  return SEPARATORS[merits.indexOf(Math.max(...merits))] ?? ',';
}

/** The row that starts at `lines[start]`, and how many lines it takes. */
function rowAt(
  lines: string[],
  start: number,
  split: Splitter,
  separator: string,
): Omit<Row, 'line'> & { span: number } {
  const first = lines[start] ?? '';
  let parsed = split(first);
  let span = 1;
  while (parsed.quoteError === 'MissingQuotes' && span < MOST_LINES_PER_ROW) {
    span += 1;
    parsed = split(lines.slice(start, start + span).join('\n'));
  }
  if (span === 1 && !parsed.quoteError) return { cells: parsed.cells, span };
  // Two stray quotes can pair up across lines, and would hide the rows between them.
  const separators = first.split(separator).length - 1;
  const hidesRows =
    separators > 1 &&
    parsed.cells.some(
      (cell) =>
        cell.includes('\n') &&
        cell.split(separator).length > separators &&
        separators >= parsed.cells.length - 1,
    );
  if (!parsed.quoteError && !hidesRows) return { cells: parsed.cells, span };
  const cells = first.replaceAll('"', '').split(separator);
  return { cells, span: 1, damage: 'it has a quotation mark that is not closed properly' };
}

/**
 * Reads CSV and its kin line by line, so that a stray quote costs one row and not the rest of the
 * file. The separator is the one that gives the best header.
 */
export async function* readDelimited(
  pieces: AsyncIterable<string>,
  score: HeaderScore,
): AsyncGenerator<Row[]> {
  let waiting: string[] = [];
  let linesDone = 0;
  let separator: string | undefined;
  for await (const { lines, isLast } of readLines(pieces)) {
    waiting = waiting.concat(lines);
    if (!isLast && waiting.length < ROWS_BEFORE_HEADER) continue;
    separator ??= chooseSeparator(waiting, score);
    const split = splitter(separator);
    const rows: Row[] = [];
    let next = 0;
    while (next < waiting.length - (isLast ? 0 : MOST_LINES_PER_ROW)) {
      const { cells, damage, span } = rowAt(waiting, next, split, separator);
      const unterminated = isLast && next + span >= waiting.length;
      rows.push({ line: linesDone + next + 1, cells, damage, unterminated });
      next += span;
    }
    linesDone += next;
    waiting = waiting.slice(next);
    yield rows;
  }
}
