import { isTag, type Element, type ParentNode } from 'domhandler';
import { NOT_IN_YARD } from '../notices';
import { MAX_COLUMNS, ROWS_BEFORE_HEADER, FileProblem, type Row, type Wanted } from '../sheet';
import { elementsIn, pictureOf, textOf } from './dom';

export interface HtmlTable {
  /** Its caption, or the heading above it. */
  name: string;
  header?: string[];
  rows: Row[];
  /** The `tr` elements of its rows. */
  elements: Element[];
  node: ParentNode;
}

const LONGEST_NAME = 100;
const MOST_CELLS = 5_000_000;
const PHOTO_HEADER = /^$|\b(?:images?|img|photos?|pic(?:ture)?s?|thumb\w*)\b/i;

const UNSEEN = /sr-only|visually-?hidden|screen-reader/;

const isCell = ({ name }: Element): boolean => name === 'td' || name === 'th';
// A tag left open in a cell puts the next cells and rows inside it.
const isTablePart = (element: Element): boolean =>
  isCell(element) || element.name === 'tr' || element.name === 'table';
const cellText = (cell: Element | undefined): string => (cell ? textOf(cell, isTablePart) : '');
/** Without a note for screen readers, such as "sort descending". */
const headerText = (cell: Element | undefined): string =>
  (cell && textOf(cell, (inner) => isTablePart(inner) || UNSEEN.test(inner.attribs.class ?? ''))) ||
  cellText(cell);
/** Without the copy of its header that a page shows on narrow screens. */
const valueText = (cell: Element | undefined, header: string | undefined): string =>
  cell
    ? textOf(
        cell,
        (inner) =>
          isTablePart(inner) || textOf(inner, () => true).replace(/ ?:$/, '') === (header || null),
      )
    : '';
const span = (value: string): number => Math.max(1, Math.trunc(Number(value)) || 1);

const startsWithYear = (cell: string): boolean => /^(?:19|20)\d\d\b(?![-/]\d)/.test(cell);
export const listsYears = ({ rows }: HtmlTable): boolean =>
  rows.filter(({ cells }) => cells.some(startsWithYear)).length > rows.length / 3;

/** Each row's cells by column. A cell that spans rows speaks for each of them. */
function layOut(rows: Element[]): (Element | undefined)[][] {
  const above: { cell: Element; rowsLeft: number }[] = [];
  let cellCount = 0;
  return rows.map((row) => {
    const own = elementsIn(row, isCell, ({ name }) => name !== 'tr' && name !== 'table');
    const cells: (Element | undefined)[] = [];
    const fillFromAbove = (): void => {
      for (let held; (held = above[cells.length]) && held.rowsLeft > 0; held.rowsLeft--)
        cells.push(held.cell);
    };
    for (const cell of own) {
      fillFromAbove();
      if (cells.length >= MAX_COLUMNS) break;
      const { rowspan, colspan } = cell.attribs;
      if (rowspan)
        above[cells.length] = { cell, rowsLeft: rowspan === '0' ? Infinity : span(rowspan) - 1 };
      cells.push(cell);
      if (colspan && own.length > 1)
        cells.push(...Array<undefined>(Math.min(span(colspan), MAX_COLUMNS) - 1));
    }
    fillFromAbove();
    if ((cellCount += cells.length) > MOST_CELLS)
      throw new FileProblem('its table has too many cells');
    return cells;
  });
}

/** The header row's place and names. Rows with no header may label their own cells. */
function headerOf(
  grid: (Element | undefined)[][],
  wanted: Wanted,
): { at: number; header?: string[] } {
  const start = grid.slice(0, ROWS_BEFORE_HEADER).map((cells) => cells.map(headerText));
  const scores = start.map(
    (cells) => (wanted.isHeader(cells) ? MAX_COLUMNS : 0) + wanted.score(cells),
  );
  const at = scores.indexOf(Math.max(1, ...scores));
  if (at >= 0) return { at, header: start[at] };
  const labels = (grid[0] ?? []).map(
    (cell) => cell?.attribs['data-label'] ?? cell?.attribs['data-title'] ?? '',
  );
  return { at, header: wanted.score(labels) > 0 ? labels : undefined };
}

function readTable(node: ParentNode, trs: Element[], name: string, wanted: Wanted): HtmlTable {
  const grid = layOut(trs);
  const { at, header } = headerOf(grid, wanted);
  const isPhoto = (header ?? []).map((text) => PHOTO_HEADER.test(text));
  const valueOf = (cell: Element | undefined, column: number): string => {
    const picture = (): string => (cell ? pictureOf(cell, (inner) => !isTablePart(inner)) : '');
    if (isPhoto[column])
      return picture() || (header?.[column] ? cellText(cell).replace(/^[^/]*$/, '') : '');
    return valueText(cell, header?.[column]) || (header ? '' : picture());
  };
  const table: HtmlTable = { name, header, rows: [], elements: [], node };
  let heading: string | undefined;
  for (const [index, element] of trs.entries()) {
    const own = grid[index] ?? [];
    // One cell across the table is a heading or a notice.
    const isAcross = own.length === 1 && header?.length !== 1;
    if (isAcross) heading = cellText(own[0]).slice(0, LONGEST_NAME);
    if (index <= at || isAcross || (element.parent as Element).name === 'thead') continue;
    const cells = own.map(valueOf);
    const filled = cells.filter(Boolean);
    if (filled.length < 2 && !filled.some((cell) => startsWithYear(cell) && /\p{L}/u.test(cell)))
      continue;
    // Braces are a script's template.
    if (cells.some((cell) => cell.includes('{{'))) continue;
    if (header && cells.every((cell, column) => !cell || cell === header[column])) continue;
    table.rows.push({ line: table.rows.length + 1, cells, heading });
    table.elements.push(element);
  }
  const hasPictures = (column: number): boolean => table.rows.some(({ cells }) => cells[column]);
  table.header = header?.map((text, column) => text || (hasPictures(column) ? 'Picture' : ''));
  return table;
}

/** Every table of a page. Rows outside any table, as in a fragment, are one more. */
export function tablesIn(root: ParentNode, wanted: Wanted): HtmlTable[] {
  const found = new Map<ParentNode, { name: string; trs: Element[] }>();
  let heading = '';
  const isRowOrHeading = ({ name }: Element): boolean => /^(?:tr|h[1-6]|caption)$/.test(name);
  for (const element of elementsIn(root, isRowOrHeading)) {
    if (element.name !== 'tr') {
      const { parent } = element;
      if (!(parent && isTag(parent) && isCell(parent)))
        heading = textOf(element, isRowOrHeading).slice(0, LONGEST_NAME);
      continue;
    }
    let node: ParentNode = element;
    while (node.parent && !(isTag(node) && node.name === 'table')) node = node.parent;
    const table = found.get(node) ?? { name: heading, trs: [] };
    found.set(node, table);
    table.trs.push(element);
  }
  const tables = [...found].map(([node, { name, trs }]) => readTable(node, trs, name, wanted));
  // A list may go on in the next table, or scroll under a table that holds only its header.
  for (const [index, table] of tables.entries()) {
    const above = tables[index - 1]?.header;
    if (above?.length === table.rows[0]?.cells.length && listsYears(table)) table.header ??= above;
  }
  return tables;
}

/** Whether each row of one table is also in another, by the columns that both have. */
function isExcerpt(part: HtmlTable, whole: HtmlTable): boolean {
  const shared = (part.header ?? []).filter((name) => name && whole.header?.includes(name));
  const keysOf = ({ header = [], rows }: HtmlTable): string[] => {
    const columns = shared.map((name) => header.indexOf(name));
    return rows.map(({ cells }) => columns.map((column) => cells[column]).join('\t'));
  };
  const all = new Set(keysOf(whole));
  return shared.length > 1 && keysOf(part).every((key) => all.has(key));
}

/** Leaves out a table of vehicles that have left, and "new arrivals" that the longest table repeats. */
export function withoutSideTables(tables: HtmlTable[]): HtmlTable[] {
  const present = tables.filter(({ name }) => !NOT_IN_YARD.test(name));
  const rest = present.length > 0 ? present : tables;
  const [longest] = rest.toSorted((a, b) => b.rows.length - a.rows.length);
  return rest.filter((table) => !longest || table === longest || !isExcerpt(table, longest));
}
