import { InvalidArgumentError } from 'commander';

export function parsePort(text: string): number {
  if (/^\d{1,5}$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('Give a number from 0 to 65535.');
}

export function parseServer(text: string): string {
  if (/^https?:\/\//i.test(text) && URL.canParse(text)) return text;
  throw new InvalidArgumentError('Give an address that starts with http:// or https://.');
}

/** A day stays a day, for each yard to place on its own calendar. A time becomes an instant. */
export function parseAsOf(text: string): string {
  const [, day = '', time] = /^(2\d{3}-\d\d-\d\d)([T ]\d\d:\d\d.*)?$/.exec(text) ?? [];
  const instant = new Date(text).toJSON() as string | null;
  if (instant && day && new Date(day).toJSON().startsWith(day)) return time ? instant : day;
  throw new InvalidArgumentError(
    'Give a date such as 2026-03-27, or a time such as 2026-03-27T06:30-05:00.',
  );
}

const UNITS_MS = { s: 1_000, m: 60_000, h: 3_600_000, d: 86_400_000 };
const LONGEST_INTERVAL_MS = 7 * UNITS_MS.d;

export function parseInterval(text: string): number {
  const [, count, unit] = /^(\d+(?:\.\d+)?) ?([smhd])$/.exec(text.toLowerCase()) ?? [];
  const ms = Number(count) * UNITS_MS[unit as keyof typeof UNITS_MS];
  if (ms >= UNITS_MS.s && ms <= LONGEST_INTERVAL_MS) return ms;
  throw new InvalidArgumentError('Give a time from 1s to 7d, such as 30m, 6h or 1d.');
}

export const addName = (name: string, earlier: string[] = []): string[] => [...earlier, name];

export function addColumn(
  text: string,
  earlier: Record<string, string> = {},
): Record<string, string> {
  const [, field, header = ''] = /^\s*(\w+)\s*=(.*)$/.exec(text) ?? [];
  if (!field) throw new InvalidArgumentError('Give field=Header, as in --column "stock=Tag #".');
  return { ...earlier, [field.toLowerCase()]: header.trim() };
}
