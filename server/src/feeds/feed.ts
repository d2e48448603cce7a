import { z } from 'zod';
import { DATE_ORDERS } from '../files/dates';
import { vehicleLayout } from '../importing/vehicleLayout';
import { USUAL_PACE } from './visitor';

/** `${NAME}` comes from the environment, and `{name}` from the paging or from `each`. */
export const PLACEHOLDER = /(\$?)\{(\w+)\}/g;
const PAGING_NAMES = ['page', 'offset', 'cursor'];
const USUAL_MOST_PAGES = 500;
const FIELDS = Object.keys(vehicleLayout(() => false).fields);

const expected = (what: string): { error: (issue: { input?: unknown }) => string } => ({
  error: ({ input }) => (input === undefined ? 'is missing' : `must be ${what}`),
});
const text = z.string(
  expected("text. Put quotes around a value that starts with {, as in '{page}'"),
);
const words = text.trim().min(1, 'is blank');
const pairs = <Value extends z.ZodType>(
  value: Value,
  key: z.ZodString = z.string(),
): z.ZodRecord<z.ZodString, Value> =>
  z.record(key, value, {
    error: (issue) =>
      issue.code === 'invalid_key' ? issue.issues[0]?.message : 'must be pairs of name: value',
  });
const numberFrom = (least: number, most: number): z.ZodType<number> => {
  const message = `must be a number from ${least} to ${most}`;
  return z.coerce.number(message).min(least, message).max(most, message);
};

function isAddress(url: string): boolean {
  if (url.startsWith('${')) return true;
  const filled = url.replace(PLACEHOLDER, '1');
  return /^https?:\/\//i.test(filled) && URL.canParse(filled);
}

const settingsSchema = z.strictObject(
  {
    name: words.max(100, 'may have up to 100 characters'),
    url: words
      .refine(isAddress, 'must be an address that starts with http:// or https://')
      .refine(
        (url) => !/^\w+:\/\/[^/?#]*@/.test(url),
        'may not hold a user name. Use an Authorization header',
      ),
    method: text
      .toUpperCase()
      .pipe(z.enum(['GET', 'POST'], 'must be GET or POST'))
      .optional(),
    form: pairs(text).optional(),
    json: z.json().optional(),
    headers: pairs(
      text,
      z
        .string()
        .regex(/^[\w!#$%&'*+.^`|~-]+$/, 'is not the name of a header')
        .regex(/^(?!user-agent$)/i, "is always the program's own"),
    ).optional(),
    each: pairs(
      z.array(text, expected('a list, as in [FORD, HONDA]')).min(1, 'has no values'),
    ).default({}),
    yard: words.optional(),
    rows: words.optional(),
    columns: pairs(
      text,
      z
        .string()
        .refine(
          (field) => FIELDS.includes(field),
          `is no field. The fields are ${FIELDS.join(', ')}`,
        ),
    ).optional(),
    sheet: words.optional(),
    date_order: z.enum(DATE_ORDERS, `must be one of ${DATE_ORDERS.join(', ')}`).optional(),
    first_page: numberFrom(0, 1).default(1),
    pause: numberFrom(0, 120).default(USUAL_PACE.pause),
    timeout: numberFrom(0.1, 600).default(USUAL_PACE.timeout),
    max_pages: numberFrom(1, 20_000).default(USUAL_MOST_PAGES),
  },
  expected('a feed, with a name and a url'),
);
export const SETTING_NAMES = Object.keys(settingsSchema.shape);
export type FeedSettings = z.infer<typeof settingsSchema>;

export type SettingPath = (string | number)[];

export interface Placeholder {
  name: string;
  isSecret: boolean;
  path: SettingPath;
}

function leavesOf(value: unknown, path: SettingPath): { value: unknown; path: SettingPath }[] {
  if (typeof value !== 'object' || value === null) return [{ value, path }];
  return Object.entries(value).flatMap(([key, inner]) => leavesOf(inner, [...path, key]));
}

/** The placeholders in what a feed sends. */
export function placeholdersOf({ url, form, json, headers }: FeedSettings): Placeholder[] {
  return leavesOf({ url, form, json, headers }, []).flatMap(({ value, path }) =>
    [...(typeof value === 'string' ? value : '').matchAll(PLACEHOLDER)].map(
      ([, dollar, name = '']) => ({
        name,
        isSecret: dollar === '$',
        path,
      }),
    ),
  );
}

/** Settings that are each well formed, and do not fit together. */
function* mismatchesOf(feed: FeedSettings): Generator<[SettingPath, string]> {
  if (feed.form && feed.json !== undefined) yield [['json'], 'cannot go with form'];
  if (feed.method === 'GET' && (feed.form ?? feed.json))
    yield [['method'], 'must be POST, to send form or json'];
  const known = [...PAGING_NAMES, ...Object.keys(feed.each)];
  const used = placeholdersOf(feed).filter(({ isSecret }) => !isSecret);
  for (const { name, path } of used) {
    if (!known.includes(name))
      yield [path, `has {${name}}, which is not {page}, {offset}, {cursor} or a name under each`];
  }
  for (const [, , name = ''] of feed.yard?.matchAll(PLACEHOLDER) ?? []) {
    if (!(name in feed.each)) yield [['yard'], `has {${name}}, which is not a name under each`];
  }
  for (const name of Object.keys(feed.each)) {
    if (!used.some((use) => use.name === name))
      yield [['each', name], `is never used: write {${name}} in url, form or json`];
  }
  // YAML reads a bare {page} as a pair with no value.
  for (const { value, path } of leavesOf(feed.json, ['json'])) {
    const [name, key] = path.toReversed();
    if (value === null && path.length > 2 && known.includes(String(name)) && key !== undefined) {
      yield [path.slice(0, -1), `needs quotes, as in '{${name}}'`];
    }
  }
}

export const feedSchema = settingsSchema.superRefine((feed, context) => {
  for (const [path, message] of mismatchesOf(feed))
    context.addIssue({ code: 'custom', path, message });
});

export interface Feed extends FeedSettings {
  /** Where a setting is written, as "feeds.yaml, line 7". */
  placeOf: (path: SettingPath) => string;
}
