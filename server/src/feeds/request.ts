import type { Json } from '../files/fields';
import { FileProblem } from '../files/sheet';
import { PLACEHOLDER, placeholdersOf, type Feed } from './feed';
import type { PageRequest } from './visitor';

export type Environment = Record<string, string | undefined>;
/** What `{name}` stands for in one request. */
export type Values = Record<string, string | number>;

/** Every way to take one value from each list of `each`. */
export function runsOf({ each }: Feed): Record<string, string>[] {
  return Object.entries(each).reduce<Record<string, string>[]>(
    (runs, [name, values]) =>
      runs.flatMap((run) => [...new Set(values)].map((value) => ({ ...run, [name]: value }))),
    [{}],
  );
}

/** What a feed takes from the environment, and any key that is written into its headers. */
export function secretsOf(feed: Feed, environment: Environment): string[] {
  const taken = placeholdersOf(feed).flatMap(
    ({ name, isSecret }) => (isSecret && environment[name]?.trim()) || [],
  );
  const written = Object.entries(feed.headers ?? {}).flatMap(([name, value]) =>
    /auth|key|token|cookie|secret/i.test(name) ? value.replace(/^(?:bearer|basic) /i, '') : [],
  );
  return [...taken, ...written];
}

export function refuseUnset(feed: Feed, environment: Environment): void {
  const unset = placeholdersOf(feed).find(
    ({ name, isSecret }) => isSecret && !environment[name]?.trim(),
  );
  if (unset)
    throw new FileProblem(
      `${feed.placeOf(unset.path)}: ${unset.name} is not set in the environment`,
    );
}

export function fill(
  template: string,
  values: Values,
  environment: Environment = {},
  encode = (value: string): string => value,
): string {
  return template.replace(PLACEHOLDER, (_, dollar: string, name: string, at: number) => {
    const value = String((dollar ? environment[name]?.trim() : values[name]) ?? '');
    // At the very start of an address, it is the address.
    return dollar && at === 0 ? value : encode(value);
  });
}

function fillJson(template: Json, values: Values, environment: Environment): Json {
  if (typeof template === 'string') {
    // '{page}' alone is a number, and so is a value of `each` that reads as one.
    const whole = values[/^\{(\w+)\}$/.exec(template)?.[1] ?? ''];
    return /^(?:0|[1-9]\d{0,14})$/.test(String(whole)) && template !== '{cursor}'
      ? Number(whole)
      : fill(template, values, environment);
  }
  if (typeof template !== 'object' || template === null) return template;
  if (Array.isArray(template)) return template.map((item) => fillJson(item, values, environment));
  return mapValues(template, (item) => fillJson(item, values, environment));
}

const mapValues = <From, To>(
  record: Record<string, From>,
  change: (value: From) => To,
): Record<string, To> =>
  Object.fromEntries(Object.entries(record).map(([name, value]) => [name, change(value)]));

function bodyOf(
  { form, json }: Feed,
  values: Values,
  environment: Environment,
): { body?: string; type?: string } {
  if (json !== undefined)
    return { body: JSON.stringify(fillJson(json, values, environment)), type: 'application/json' };
  if (!form) return {};
  const fields = mapValues(form, (value) => fill(value, values, environment));
  return {
    body: new URLSearchParams(fields).toString(),
    type: 'application/x-www-form-urlencoded',
  };
}

export function requestOf(feed: Feed, values: Values, environment: Environment): PageRequest {
  const address = fill(feed.url, values, environment, encodeURIComponent);
  if (!/^https?:\/\/[^/?#@]+(?:[/?#]|$)/i.test(address) || !URL.canParse(address)) {
    throw new FileProblem(
      `${feed.placeOf(['url'])}: once it is filled in, url is not an http or https address`,
    );
  }
  const { body, type } = bodyOf(feed, values, environment);
  const headers: Record<string, string> = type ? { 'content-type': type } : {};
  for (const [name, template] of Object.entries(feed.headers ?? {})) {
    const value = fill(template, values, environment);
    if (/[^\t\x20-\x7e\xa0-\xff]/.test(value)) {
      throw new FileProblem(
        `${feed.placeOf(['headers', name])}: ${name} holds a character that a header cannot`,
      );
    }
    headers[name.toLowerCase()] = value;
  }
  return {
    url: new URL(address),
    method: feed.method ?? (body === undefined ? 'GET' : 'POST'),
    headers,
    body,
  };
}
