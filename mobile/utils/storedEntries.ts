import type * as z from '@junkyard/contract/zod';

// A stored state is an object. Each field that starts as an empty list or record holds entries,
// which stand or fall one by one. Any other field is a single entry.

type Fields = Record<string, unknown>;

/** The fields of a value that has not been checked yet; none when it is no object. */
export function fieldsOf(value: unknown): Fields {
  return typeof value === 'object' && value !== null ? (value as Fields) : {};
}

export function itemsOf(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function holdsEntries(initial: unknown): boolean {
  return typeof initial === 'object' && initial !== null && Object.keys(initial).length === 0;
}

function without(entries: unknown, keys: ReadonlySet<unknown>): unknown {
  if (Array.isArray(entries)) return entries.filter((_, index) => !keys.has(index));
  return Object.fromEntries(Object.entries(fieldsOf(entries)).filter(([key]) => !keys.has(key)));
}

/** `data` without its invalid entries. It throws when that is still no valid state. */
export function keepValidEntries<State>(
  schema: z.ZodMiniType<State>,
  initial: State,
  data: unknown,
): { state: State; whole: boolean } {
  const parsed = schema.safeParse(data);
  if (parsed.success) return { state: parsed.data, whole: true };
  const paths = parsed.error.issues.map(({ path }) => path);
  const kept = { ...fieldsOf(data) };
  for (const [field, start] of Object.entries(fieldsOf(initial))) {
    const invalid = new Set(paths.filter(([name]) => name === field).map(([, key]) => key));
    if (invalid.size === 0) continue;
    kept[field] =
      holdsEntries(start) && !invalid.has(undefined) ? without(kept[field], invalid) : start;
  }
  return { state: schema.parse(kept), whole: false };
}

function identity(entry: unknown): unknown {
  return fieldsOf(entry).id ?? JSON.stringify(entry);
}

function joined(own: unknown, older: unknown): unknown {
  if (!Array.isArray(own)) return { ...fieldsOf(older), ...fieldsOf(own) };
  const held = new Set(own.map(identity));
  return [...itemsOf(own), ...itemsOf(older).filter((entry) => !held.has(identity(entry)))];
}

/** `state`, with the entries of `older` that it lacks at the end of each list. */
export function withOlderEntries<State>(initial: State, state: State, older: State): State {
  const fields = Object.entries(fieldsOf(initial))
    .filter(([, start]) => holdsEntries(start))
    .map(([field]) => [field, joined(fieldsOf(state)[field], fieldsOf(older)[field])] as const);
  return { ...state, ...Object.fromEntries(fields) };
}
