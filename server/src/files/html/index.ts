import { isTag, type Element, type ParentNode } from 'domhandler';
import { cutShort, type Content, type Sheet, type Wanted } from '../sheet';
import { absenceIn } from './absence';
import { parseHtml, textOf, type Dom } from './dom';
import { pagingOfPage } from './pager';
import { listsYears, tablesIn, withoutSideTables, type HtmlTable } from './tables';

interface Found {
  sheets: Sheet[];
  /** The elements of the rows or cards. */
  rows: Element[];
  /** How many of them hold anything. */
  size: number;
  /** Elements that a whole page closes. */
  mustClose: ParentNode[];
  hasFittingTable?: boolean;
}

function inTables(tables: HtmlTable[], wanted: Wanted): Found {
  const fitting = tables.filter(({ header }) => header && wanted.isHeader(header));
  const filled = withoutSideTables(fitting.filter(({ rows }) => rows.length > 0));
  // With none that fits, the likeliest lets the message name its columns, or take them by position.
  const likeliest = tables.filter(listsYears).sort((a, b) => b.rows.length - a.rows.length);
  const chosen = filled.length > 0 || fitting.length > 0 ? filled : likeliest.slice(0, 1);
  return {
    sheets: chosen.map(({ name, header, rows }) => ({
      name,
      isSection: true,
      batches: [header ? [{ line: 0, cells: header }, ...rows] : rows],
    })),
    rows: chosen.flatMap(({ elements }) => elements),
    size: chosen.reduce((sum, { rows }) => sum + rows.length, 0),
    mustClose: chosen.map(({ node }) => node).filter((node) => isTag(node)),
    hasFittingTable: fitting.length > 0,
  };
}

function ancestorsOf(element: Element | undefined): Element[] {
  const parent = element?.parent;
  return parent && isTag(parent) ? [parent, ...ancestorsOf(parent)] : [];
}

async function findRows(dom: Dom, wanted: Wanted): Promise<Found> {
  if (wanted.rows === undefined) return inTables(tablesIn(dom.root, wanted), wanted);
  const { readCards, selectRows } = await import('./cards');
  const selected = selectRows(dom, wanted.rows);
  const isRow = ({ name }: Element): boolean => name === 'tr';
  if (selected.every((element) => isRow(element) || element.name === 'table')) {
    const chosen = new Set<ParentNode>(selected);
    const tables = tablesIn(dom.root, wanted).filter(
      ({ node, elements }) => chosen.has(node) || elements.some((row) => chosen.has(row)),
    );
    const found = inTables(tables, wanted);
    // Rows whose header does not name the columns are cards, with a selector for each cell.
    if (found.hasFittingTable || !selected.some(isRow)) return found;
  }
  const grid = readCards(dom, selected, wanted);
  const around = [...selected.slice(-1), ...ancestorsOf(selected.at(-1))];
  return {
    sheets: [{ name: '', batches: [grid] }],
    rows: selected,
    size: grid.filter(({ line, cells }) => line > 0 && cells.some(Boolean)).length,
    mustClose: around.filter(({ name }) => !/^(?:html|body|li|tr|p)$/.test(name)),
  };
}

/** The tables or cards of a web page. No script is run, and nothing that it names is fetched. */
export async function readHtml(text: string, wanted: Wanted): Promise<Content> {
  const dom = parseHtml(text);
  const { sheets, rows, size, mustClose, hasFittingTable = false } = await findRows(dom, wanted);
  if (!wanted.force && mustClose.some((node) => dom.unclosed.includes(node)))
    throw cutShort('its list');
  const listed = new Set(rows);
  const frame = textOf(dom.root, (element) => listed.has(element));
  const paging = { ...pagingOfPage(dom.root, listed, frame), size };
  const absence =
    sheets.length > 0 ? undefined : absenceIn(dom.root, frame, hasFittingTable, wanted.rows);
  return { sheets, paging, frame, absence };
}
