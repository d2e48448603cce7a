import { flatten, isObject, type Json, type JsonObject } from './fields';
import { isPagingKey } from './paging';
import { FileProblem, ROWS_BEFORE_HEADER, type Wanted } from './sheet';

export const DEEPEST_LIST = 8;
/** Bounds the search of a document that has no records, but many things that might be. */
const MOST_NAMES_TRIED = 200_000;
/** The keys by which an object around a list says whose list it is. */
const OWNER_KEY = /^(?:(?:yard|store|location)[ _-]?)?(name|code|id|number)?$/i;

/** The usual keys of a reply's main list. */
export const RECORDS_KEY =
  /^(?:(?:aa)?data|results?|items?|vehicles?|cars?|rows?|records?|hits|products|inventory|list(?:ings)?|value|content)$/i;

export interface RecordList {
  key: string;
  items: Json[];
  /** Whether its items are objects with the needed fields. */
  isWanted: boolean;
  /** The objects around it, the outermost first. */
  envelopes: JsonObject[];
  /** What they say about its yard and make. */
  owner: [string, string][];
}
type Surroundings = Pick<RecordList, 'key' | 'envelopes' | 'owner'>;

function ownerIn(envelope: JsonObject, isTop: boolean): RecordList['owner'] {
  const hasName = Object.keys(envelope).some((key) => /name$/i.test(key));
  return Object.keys(envelope).flatMap((key): RecordList['owner'] => {
    const inner = envelope[key];
    const name = isObject(inner) ? inner.name : inner;
    // Under a header that a record's own "make" outranks.
    if (!isTop && /^make$/i.test(key) && typeof name === 'string') return [['brand', name]];
    // Beside a name, a bare id is the site's own. With none, a reply's code is its status.
    const isOther = hasName ? /^id$/i.test(key) : isTop && /^(?:code|id)$/i.test(key);
    const match = isOther ? null : OWNER_KEY.exec(key);
    return match && name && typeof name !== 'object'
      ? [[`yard ${match[1] ?? 'name'}`, String(name)]]
      : [];
  });
}

/** Every list, however it is wrapped: in an envelope, by yard, keyed by id, or one record alone. */
export function findLists(root: Json, { isHeader }: Wanted): RecordList[] {
  const lists: RecordList[] = [];
  let namesTried = 0;

  function isRecord(item: Json): boolean {
    if (!isObject(item)) return false;
    const fields = flatten(item);
    if (isHeader([...fields.keys()], [...fields.values()])) return true;
    if ((namesTried += fields.size + 1) <= MOST_NAMES_TRIED) return false;
    throw new FileProblem('it has a great many objects, and no list with the needed fields');
  }

  function searchList(items: Json[], around: Surroundings, depth: number): void {
    const start = items.slice(0, ROWS_BEFORE_HEADER);
    const isWanted = start.some(isRecord);
    lists.push({ ...around, items, isWanted });
    if (isWanted) return;
    // Only a list of yards, or of pages, is searched past its start.
    const before = lists.length;
    for (const item of start) search(item, around, depth + 1);
    if (!lists.slice(before).some((list) => list.isWanted)) return;
    for (const item of items.slice(start.length)) search(item, around, depth + 1);
  }

  function searchObject(value: JsonObject, around: Surroundings, depth: number): void {
    const own = ownerIn(value, depth === 0);
    const owner = own.some(([header]) => header !== 'brand') ? own : [...around.owner, ...own];
    const envelopes = [...around.envelopes, value];
    const entries = Object.entries(value);
    const isKeyedByYard =
      entries.length > 1 &&
      entries.every(([key, item]) => Array.isArray(item) && !RECORDS_KEY.test(key));
    const before = lists.length;
    for (const [key, item] of entries) {
      search(item, { key, envelopes, owner: isKeyedByYard ? [['yard', key]] : owner }, depth + 1);
    }
    if (lists.slice(before).some((list) => list.isWanted)) return;
    const items = entries.flatMap(([key, item]) =>
      isObject(item) && !isPagingKey(key) ? [item] : [],
    );
    const isKeyedById =
      items.length > 1 && items.slice(0, ROWS_BEFORE_HEADER).filter(isRecord).length > 1;
    if (isKeyedById) lists.push({ key: around.key, items, isWanted: true, envelopes, owner });
  }

  function search(value: Json, around: Surroundings, depth: number): void {
    if (depth > DEEPEST_LIST) return;
    if (Array.isArray(value)) searchList(value, around, depth);
    else if (isObject(value)) searchObject(value, around, depth);
  }

  const top = { key: '', envelopes: [], owner: [] };
  search(root, top, 0);
  // An echoed query can look like a record, so one alone counts only where there is no list.
  const hasList = lists.some(({ key, isWanted }) => isWanted || RECORDS_KEY.test(key));
  if (hasList || !isObject(root) || !isRecord(root)) return lists;
  const envelopes = [root, ...Object.values(root).filter(isObject).slice(0, 1)];
  return [{ ...top, items: [root], isWanted: true, envelopes }];
}
