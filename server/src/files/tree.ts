import { cleanText, quoted } from './cells';
import { failureIn } from './failure';
import { flatten, gridOf, isObject, type Fields, type Json, type JsonObject } from './fields';
import { NOT_IN_YARD, NOTHING_FOUND } from './notices';
import { combined, pagingOf, type Paging } from './paging';
import { DEEPEST_LIST, findLists, RECORDS_KEY, type RecordList } from './recordLists';
import {
  FileProblem,
  MAX_COLUMNS,
  MEGABYTE,
  refuseLarger,
  ROWS_BEFORE_HEADER,
  type Content,
  type Row,
  type Wanted,
} from './sheet';

const SELECTION_KEY = /featured|related|similar|recent|newest|latest|suggest/i;
const MARKUP = /<(?:table|tr|div|li|article|section|ul|nav|p|a)[\s>]/i;
const MOST_MARKUP = 20 * MEGABYTE;

const contentOf = (rows: Row[], paging: Paging): Content => ({
  sheets: [{ name: '', batches: [rows] }],
  paging,
});

function* recordsOf(lists: RecordList[]): Generator<Fields> {
  for (const { items, owner } of lists) {
    for (const item of items) if (isObject(item)) yield flatten(item, new Map(owner));
  }
}

/** Signs of paging that some services repeat in each record, or put in a message. */
function signsBeside(lists: RecordList[]): JsonObject {
  const [{ items: [first] = [], envelopes = [] } = {}] = lists;
  const repeated = Object.entries(isObject(first) ? first : {}).filter(([key]) =>
    /^total_?(?:count|records|rows|results)$/i.test(key),
  );
  const message = envelopes.at(-1)?.message;
  const [, total] =
    /\b(\d[\d,]*)\W{1,3}(?:result|vehicle|record)\S* found/i.exec(
      typeof message === 'string' ? cleanText(message.slice(0, 1000)) : '',
    ) ?? [];
  return { ...Object.fromEntries(repeated), ...(total && { total }) };
}

function pagingOfLists(lists: RecordList[]): Paging {
  const size = lists.reduce((sum, { items }) => sum + items.length, 0);
  const common = (lists[0]?.envelopes ?? []).filter((envelope, depth) =>
    lists.every(({ envelopes }) => envelopes[depth] === envelope),
  );
  const paging = pagingOf([...(lists.length === 1 ? [signsBeside(lists)] : []), ...common], size);
  // Each yard's list may be cut off on its own.
  for (const { envelopes, items, owner } of lists) {
    if (envelopes.length === common.length) continue;
    const { total = 0, pages = 0, more } = pagingOf(envelopes.slice(common.length), items.length);
    if (!more && total <= items.length && pages <= 1) continue;
    return {
      ...paging,
      more: `holds only a part of the list of ${quoted(owner[0]?.[1] ?? 'a yard')}`,
    };
  }
  return paging;
}

/** Rows that are lists of values, under the names in their first row or in a list beside them. */
function gridOfLists(list: RecordList, all: RecordList[], { isHeader }: Wanted): Content {
  const cellsOf = (items: Json[]): string[] =>
    items.slice(0, MAX_COLUMNS).map((item) => {
      const named = isObject(item) ? (item.title ?? item.label ?? item.name ?? item.data) : item;
      return flatten(named ?? null).get('') ?? '';
    });
  const rows = list.items.flatMap((item, index) =>
    Array.isArray(item) ? { line: index + 1, cells: cellsOf(item) } : [],
  );
  const names = all
    .filter((other) => other !== list && other.envelopes.at(-1) === list.envelopes.at(-1))
    .filter(({ key }) => key !== list.key)
    .map(({ items }) => cellsOf(items))
    .find((cells) => isHeader(cells));
  const size = rows.length - (isHeader(rows[0]?.cells ?? []) && !names ? 1 : 0);
  return contentOf(
    names ? [{ line: 0, cells: names }, ...rows] : rows,
    pagingOf(list.envelopes, size),
  );
}

/** The pieces of a web page that a reply carries as strings, and the objects that hold them. */
function markupIn(value: Json, depth = 0): { html: string[]; envelopes: JsonObject[] } {
  if (typeof value === 'string') return { html: MARKUP.test(value) ? [value] : [], envelopes: [] };
  if (typeof value !== 'object' || value === null || depth > 3) return { html: [], envelopes: [] };
  const inner = Object.values(value)
    .slice(0, 50_000)
    .map((item) => markupIn(item, depth + 1))
    .filter(({ html }) => html.length > 0);
  return {
    html: inner.flatMap(({ html }) => html),
    envelopes: isObject(value) ? [value, ...(inner[0]?.envelopes ?? [])] : [],
  };
}

async function readMarkup(root: Json, wanted: Wanted): Promise<Content | undefined> {
  const { html, envelopes } = markupIn(root);
  if (html.length === 0) return undefined;
  const text = html.join('\n');
  refuseLarger(text.length, MOST_MARKUP, 'the web page in a reply');
  const content = await (await import('./html')).readHtml(text, wanted);
  return {
    ...content,
    paging: combined(pagingOf(envelopes, content.paging?.size ?? 0), content.paging),
  };
}

/** Whether it is made of nothing but blanks, flags and paging, as `{"html": "", "more": false}` is. */
function isHollow(value: Json, depth = 0): boolean {
  if (typeof value === 'string')
    return /^\s*(?:ok|success|true|false|[\d.]*|\S*[/?]\S*)\s*$/i.test(value);
  if (typeof value !== 'object' || value === null) return true;
  return depth < 3 && Object.values(value).every((inner) => isHollow(inner, depth + 1));
}

function withoutRecords(root: Json, lists: RecordList[]): Content {
  const isMain = ({ key, envelopes }: RecordList): boolean =>
    RECORDS_KEY.test(key) || envelopes.length === 0;
  const empty = lists.filter(({ items }) => items.length === 0);
  const other = lists.find(({ items }) => isObject(items[0]));
  const main = empty.find((list) => isMain(list) && !(other && isMain(other)));
  if (other && !main) {
    // Its names let the message list the columns that there are.
    const sample = { ...other, items: other.items.slice(0, ROWS_BEFORE_HEADER) };
    return contentOf(gridOf(recordsOf([sample])), {});
  }
  const top = isObject(root) ? [root, ...Object.values(root).filter(isObject).slice(0, 1)] : [];
  const paging = pagingOf((main ?? empty[0])?.envelopes ?? top, 0);
  const says = top.some(
    ({ message }) => typeof message === 'string' && NOTHING_FOUND.test(message),
  );
  if (main || says || paging.total === 0 || (empty.length > 0 && isHollow(root))) {
    return { sheets: [], paging, absence: { kind: 'empty', reason: 'it is empty' } };
  }
  if (isHollow(root))
    return { sheets: [], paging, absence: { kind: 'blank', reason: 'it is empty' } };
  throw new FileProblem(`it has no list of records within ${DEEPEST_LIST} levels of its top`);
}

/** Finds the records in a parsed JSON or XML document. */
export async function readTree(root: Json, wanted: Wanted): Promise<Content> {
  const lists = findLists(root, wanted);
  const failure = failureIn(
    root,
    lists.some(({ items }) => items.length > 0) || markupIn(root).html.length > 0,
  );
  if (failure !== undefined && NOTHING_FOUND.test(failure))
    return withoutRecords([], findLists([], wanted));
  if (failure !== undefined) {
    throw new FileProblem(
      `it reports an error${failure && `, ${quoted(failure)}`}, and has no list of records to trust`,
    );
  }
  const found = lists.filter(({ isWanted }) => isWanted);
  const proper = found.filter(({ key }) => !SELECTION_KEY.test(key) && !NOT_IN_YARD.test(key));
  const chosen = proper.length > 0 ? proper : found;
  if (chosen.length > 0) return contentOf(gridOf(recordsOf(chosen)), pagingOfLists(chosen));

  const grid = lists.find(({ items: [first] }) => Array.isArray(first) && first.length > 0);
  if (grid) return gridOfLists(grid, lists, wanted);
  return (await readMarkup(root, wanted)) ?? withoutRecords(root, lists);
}
