import { FileProblem, MAX_COLUMNS, ROWS_BEFORE_HEADER, type Row } from './sheet';
import { readText } from './text';

type Json = string | number | boolean | null | Json[] | JsonObject;
interface JsonObject {
  [key: string]: Json;
}
type Fields = Map<string, string>;
type IsHeader = (keys: readonly string[], values?: readonly string[]) => boolean;

const DEEPEST_LIST = 8;
const DEEPEST_FIELD = 3;
/** The keys by which an object around a list says whose list it is. */
const OWNER_KEY = /^(?:(?:yard|store|location)[ _-]?)?(name|code|id|number)?$/i;

const isObject = (value: Json | undefined): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function parse(text: string): Json {
  try {
    // JSON Lines: a whole object on the first line, and another on the next.
    const isLines = /^\s*\{.*\}[ \t\r]*\n\s*\{/.test(text);
    const lines = (): string[] => text.split('\n').filter((line) => line.trim());
    return JSON.parse(isLines ? `[${lines().join(',\n')}]` : text) as Json;
  } catch (error) {
    throw new FileProblem(`it is not valid JSON, or is cut short: ${(error as Error).message}`);
  }
}

/** A record's values by dotted path. Of a list, such as its photos, the first counts. */
function flatten(value: Json, fields: Fields = new Map(), path = '', depth = 0): Fields {
  if (isObject(value) && value.type === 'Point' && Array.isArray(value.coordinates)) {
    const [lng = null, lat = null] = value.coordinates;
    return depth > DEEPEST_FIELD ? fields : flatten({ lat, lng }, fields, '', depth + 1);
  }
  if (typeof value !== 'object' || value === null) return fields.set(path, String(value ?? ''));
  if (depth > DEEPEST_FIELD) return fields;
  if (Array.isArray(value)) {
    const [first = null] = value;
    // A list of larger objects is a list of records, not a field.
    const isRecords = isObject(first) && !/image|photo|picture/i.test(path);
    return isRecords ? fields : flatten(first, fields, path, depth + 1);
  }
  for (const [key, inner] of Object.entries(value)) {
    flatten(inner, fields, path ? `${path}.${key}` : key, depth + 1);
  }
  return fields;
}

function holdsRecord(value: Json, isHeader: IsHeader): boolean {
  const fields = flatten(value);
  return isHeader([...fields.keys()], [...fields.values()]);
}

interface RecordList {
  records: Json[];
  /** What the objects around the list say about its yard. */
  owner: [string, string][];
  isWanted: boolean;
}

/** Every list of records, however it is wrapped: in an envelope, by yard, or keyed by id. */
function findLists(
  value: Json,
  isHeader: IsHeader,
  owner: RecordList['owner'],
  depth: number,
): RecordList[] {
  if (typeof value !== 'object' || value === null || depth > DEEPEST_LIST) return [];
  const items = Object.values(value);
  const isRecord = (item: Json): boolean =>
    Array.isArray(item)
      ? item.every((cell) => typeof cell === 'string') && isHeader(item)
      : holdsRecord(item, isHeader);
  if (items.slice(0, ROWS_BEFORE_HEADER).some(isRecord)) {
    return [{ records: items, owner, isWanted: true }];
  }
  const own = Object.entries(value).flatMap(([key, inner]): RecordList['owner'] => {
    const name = isObject(inner) ? inner.name : inner;
    const match = OWNER_KEY.exec(key);
    return match && name && typeof name !== 'object'
      ? [[`yard ${match[1] ?? 'name'}`, String(name)]]
      : [];
  });
  const isKeyedByYard = !Array.isArray(value) && items.length > 1 && items.every(Array.isArray);
  const inner = Object.entries(value).flatMap(([key, item]) =>
    findLists(
      item,
      isHeader,
      isKeyedByYard ? [['yard', key]] : own.length > 0 ? own : owner,
      depth + 1,
    ),
  );
  return Array.isArray(value) ? [{ records: items, owner, isWanted: false }, ...inner] : inner;
}

/** A JSON file as a grid, whose first row holds every key that its records use. */
export async function readJson(path: string, isHeader: IsHeader): Promise<Row[]> {
  let text = '';
  for await (const piece of readText(path)) text += piece;
  const root = parse(text);
  const lists = findLists(root, isHeader, [], 0);
  const wanted = lists.filter(({ isWanted }) => isWanted);
  // With no list that fits, the first one gives the message its column names.
  const fallback = isObject(root) && holdsRecord(root, isHeader) ? [root] : lists[0]?.records;
  if (!fallback) {
    throw new FileProblem(`it has no list of records within ${DEEPEST_LIST} levels of its top`);
  }
  const chosen = wanted.length > 0 ? wanted : [{ records: fallback, owner: [] }];

  const columns = new Map<string, number>();
  const rows: Row[] = [];
  for (const { records, owner } of chosen) {
    for (const record of records) {
      const cells: string[] = [];
      if (Array.isArray(record)) {
        cells.push(...record.slice(0, MAX_COLUMNS).map((cell) => flatten(cell).get('') ?? ''));
      } else {
        for (const [key, value] of flatten(record, new Map(owner))) {
          if (!columns.has(key) && columns.size < MAX_COLUMNS) columns.set(key, columns.size);
          const column = columns.get(key);
          if (column !== undefined) cells[column] = value;
        }
      }
      rows.push({ line: rows.length + 1, cells: Array.from(cells, (cell?: string) => cell ?? '') });
    }
  }
  return [{ line: 0, cells: [...columns.keys()] }, ...rows];
}
