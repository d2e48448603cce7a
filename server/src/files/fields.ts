import { FileProblem, MAX_COLUMNS, type Row } from './sheet';

/** A parsed JSON or XML document, or a part of one. */
export type Json = string | number | boolean | null | Json[] | JsonObject;
export interface JsonObject {
  [key: string]: Json;
}

/** A record's values by name. */
export type Fields = Map<string, string>;

/** The key of an XML element's own text, beside its attributes. */
export const OWN_TEXT = '#text';

const DEEPEST_FIELD = 3;
const MOST_CELLS = 25_000_000;

export const isObject = (value: Json | undefined): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** As in `<field name="year">2002</field>` and `{name: "Year", value: 2002}`. */
const isNamedValue = (item: Json): item is JsonObject & { name: string } =>
  isObject(item) &&
  typeof item.name === 'string' &&
  Object.keys(item).every((key) => ['name', 'value', OWN_TEXT].includes(key));

/** A record's values by dotted path. Of a list, such as its photos, the first counts. */
export function flatten(value: Json, fields: Fields = new Map(), path = '', depth = 0): Fields {
  if (typeof value !== 'object' || value === null) return fields.set(path, String(value ?? ''));
  if (depth > DEEPEST_FIELD) return fields;
  if (Array.isArray(value)) {
    const [first = null] = value;
    if (value.every(isNamedValue) && first) {
      const pairs = value.map((pair) => [pair.name, pair.value ?? pair[OWN_TEXT] ?? null] as const);
      return flatten(Object.fromEntries(pairs), fields, path, depth);
    }
    // A list of larger objects is a list of records, not a field.
    const isRecords = isObject(first) && !/image|photo|picture|gallery/i.test(path);
    return isRecords ? fields : flatten(first, fields, path, depth + 1);
  }
  if (value.type === 'Point' && Array.isArray(value.coordinates)) {
    const [lng = null, lat = null] = value.coordinates;
    return flatten({ lat, lng }, fields, '', depth + 1);
  }
  for (const key in value) {
    if (fields.size >= MAX_COLUMNS) break;
    const innerPath = key === OWN_TEXT ? path : path ? `${path}.${key}` : key;
    flatten(value[key] ?? null, fields, innerPath, depth + 1);
  }
  return fields;
}

/** Records as a grid, whose first row holds every name that they use. */
export function gridOf(records: Iterable<Fields>): Row[] {
  const columns = new Map<string, number>();
  const header: Row = { line: 0, cells: [] };
  const rows = [header];
  let cellCount = 0;
  for (const fields of records) {
    const cells: string[] = [];
    for (const [name, value] of fields) {
      if (!columns.has(name) && columns.size < MAX_COLUMNS) columns.set(name, columns.size);
      const column = columns.get(name);
      if (column === undefined) continue;
      while (cells.length < column) cells.push('');
      cells[column] = value;
    }
    if ((cellCount += cells.length) > MOST_CELLS) {
      throw new FileProblem('its records have too many different fields to be one list');
    }
    rows.push({ line: rows.length, cells });
  }
  header.cells = [...columns.keys()];
  return rows;
}
