import { isTag, type Element, type ParentNode } from 'domhandler';
import { cutShort, type Content, type Sheet, type Wanted } from '../sheet';
import { absenceIn } from './absence';
import { parseHtml, textOf, type Dom } from './dom';
import { pagingOfPage } from './pager';
import { tablesIn, withoutSideTables, type HtmlTable } from './tables';

interface Found {
  sheets: Sheet[];
  /** The elements of the rows or cards. */
  rows: Element[];
  /** Elements that a whole page closes. */
  mustClose: ParentNode[];
  hasEmptyTable?: boolean;
}

const startsWithYear = (cell: string): boolean => /^(?:19|20)\d\d\b(?![-/]\d)/.test(cell);

function inTables(tables: HtmlTable[], wanted: Wanted): Found {
  const fitting = tables.filter(({ header }) => header && wanted.isHeader(header));
  const filled = withoutSideTables(fitting.filter(({ rows }) => rows.length > 0));
  // With none that fits, the likeliest lets the message name its columns, or take them by position.
  const likeliest = tables
    .filter(
      ({ rows }) => rows.filter(({ cells }) => cells.some(startsWithYear)).length > rows.length / 3,
    )
    .sort((a, b) => b.rows.length - a.rows.length);
  const chosen = filled.length > 0 || fitting.length > 0 ? filled : likeliest.slice(0, 1);
  return {
    sheets: chosen.map(({ name, header, rows }) => ({
      name,
      isSection: true,
      batches: [header ? [{ line: 0, cells: header }, ...rows] : rows],
    })),
    rows: chosen.flatMap(({ elements }) => elements),
    mustClose: chosen.map(({ node }) => node).filter((node) => isTag(node)),
    hasEmptyTable: fitting.length > 0,
  };
}

async function findRows(dom: Dom, wanted: Wanted): Promise<Found> {
  if (wanted.rows === undefined) return inTables(tablesIn(dom.root, wanted), wanted);
  const { readCards, selectRows } = await import('./cards');
  const selected = selectRows(dom, wanted.rows);
  if (selected.every(({ name }) => name === 'table')) {
    return inTables(
      tablesIn(dom.root, wanted).filter(({ node }) => selected.includes(node as Element)),
      wanted,
    );
  }
  const sheets = [{ name: '', batches: [readCards(dom, selected, wanted)] }];
  const mustClose = selected.filter(({ name }) => !/^(?:li|tr|p)$/.test(name));
  return { sheets, rows: selected, mustClose };
}

/** The tables or cards of a web page. No script is run, and nothing that it names is fetched. */
export async function readHtml(text: string, wanted: Wanted): Promise<Content> {
  const dom = parseHtml(text);
  const { sheets, rows, mustClose, hasEmptyTable = false } = await findRows(dom, wanted);
  if (!wanted.force && mustClose.some((node) => dom.unclosed.includes(node)))
    throw cutShort('its list');
  const listed = new Set(rows);
  const frame = textOf(dom.root, (element) => listed.has(element));
  const paging = pagingOfPage(dom.root, listed, frame);
  const absence =
    sheets.length > 0 ? undefined : absenceIn(dom.root, frame, hasEmptyTable, wanted.rows);
  return { sheets, paging, frame, absence };
}
