import { groupBy } from '../collections';
import { abridged, cleanText, shortened } from '../files/cells';
import type { YardEntry } from '../inventory/directory';
import { MAX_TEXT_LENGTH, type FailedAttempt } from '../inventory/records';
import type { RowSource } from './source';

const IMPORT_TIME = / at \d{4}-[\d-]+T[\d:.]+Z$/;
const LONGEST_FILE_NAME = 200;

/** What a yard keeps of where its list came from: a feed's name, or a file's with the time of its import. */
export function originOf({ name, isFeed }: RowSource, now: Date): string {
  const label = shortened(cleanText(name), LONGEST_FILE_NAME) || 'a file';
  return isFeed ? label : `${label} at ${now.toISOString()}`;
}

const isFile = (origin: string | null): origin is string => IMPORT_TIME.test(origin ?? '');

/** Daily files often differ in name only by their date. */
const fileNameIn = (origin: string): string =>
  origin.replace(IMPORT_TIME, '').replace(/\d{2,4}[-_.]?\d\d[-_.]?\d{2,4}/g, '');

/** The active yards that last came from this feed, or from a file of this name. */
export function yardsFrom(origin: string, yards: readonly YardEntry[]): YardEntry[] {
  const isSame = (feed: string | null): boolean =>
    isFile(origin) && isFile(feed) ? fileNameIn(feed) === fileNameIn(origin) : feed === origin;
  return yards.filter(({ active, feed }) => active && isSame(feed));
}

/** The active yards that it lacks, and that this feed had, or that last came in one file with its own. */
export function vanishedYards(
  origin: string,
  present: ReadonlySet<YardEntry>,
  yards: readonly YardEntry[],
): YardEntry[] {
  const earlier = new Set<string | null>(
    isFile(origin) ? [...present].map(({ feed }) => feed).filter(isFile) : [origin],
  );
  return yards.filter((yard) => yard.active && earlier.has(yard.feed) && !present.has(yard));
}

export interface Failure {
  yard: YardEntry;
  reason: string;
  /** The origin to keep on the yard. Without it, the yard keeps the one that it has. */
  feed?: string;
}

/** One attempt for each reason. */
export function attemptsOf(failures: readonly Failure[]): FailedAttempt[] {
  return [...groupBy(failures, ({ reason, feed }) => `${feed}\t${reason}`).values()].map(
    (alike) => ({
      yard_ids: [...new Set(alike.map(({ yard }) => yard.id))],
      reason: abridged(cleanText(alike[0]?.reason ?? ''), MAX_TEXT_LENGTH),
      feed: alike[0]?.feed,
    }),
  );
}
