import { distance } from 'fastest-levenshtein';
import { groupBy } from '../collections';
import { looseKey } from '../inventory/records';
import type { YardEntry } from '../inventory/directory';
import { quoted } from '../files/cells';

const MOST_TYPOS = 2;
const HEADING_WORDS =
  /\b(?:our|the|at|in|current|inventory|vehicles?|cars|list|yard|location)\b|\(.*\)/gi;

/** Finds the server's yards by what a file or an option calls them. */
export class YardLookup {
  private readonly indexes: Map<string, YardEntry[]>[];

  constructor(private readonly yards: readonly YardEntry[]) {
    const names: ((yard: YardEntry) => string | null)[] = [
      ({ code }) => code,
      ({ name }) => name,
      ({ chain, name }) => chain && `${chain} ${name}`,
      ({ id }) => id,
    ];
    this.indexes = names.map((nameOf) =>
      groupBy(yards, (yard) => looseKey(nameOf(yard) ?? '') || null),
    );
  }

  named(words: string): YardEntry[] {
    const key = looseKey(words);
    return this.indexes.find((index) => index.has(key))?.get(key) ?? [];
  }

  readonly knows = (words: string): boolean => this.named(words).length > 0;

  find(words: string): YardEntry | undefined {
    const yards = this.named(words);
    return yards.length === 1 ? yards[0] : undefined;
  }

  /** The words that name a yard in a heading such as "Pine Hollow inventory", or else none. */
  inHeading(heading: string): string {
    return [heading, heading.replace(HEADING_WORDS, '')].find(this.knows) ?? '';
  }

  /** The yards that words naming no single yard may have meant. */
  near(words: string): YardEntry[] {
    if (this.knows(words)) return this.named(words);
    const key = looseKey(words);
    const isNear = (name: string): boolean =>
      key.length > MOST_TYPOS + 1 &&
      (name.includes(key) || key.includes(name) || distance(name, key) <= MOST_TYPOS);
    return this.yards.filter(({ name }) => isNear(looseKey(name)));
  }

  whyNotFound(words: string): string {
    const near = this.near(words).slice(0, 5);
    if (this.knows(words)) {
      return `several yards have this name. Use a code: ${near.map(({ code }) => code).join(', ')}`;
    }
    const hint =
      near.length > 0 ? ` (the nearest: ${near.map(({ name }) => quoted(name)).join(', ')})` : '';
    return `no yard has this name or code${hint}. Add it with "junkyard yards FILE"`;
  }
}
