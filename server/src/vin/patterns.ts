import { LRUCache } from 'lru-cache';
import { once } from '../once';
import type { KnownAttributes } from './facts';
import { readBuiltFile } from './files';

export interface PatternFacts extends KnownAttributes {
  make?: string;
  model?: string;
  trim?: string;
  /** A truck's payload class, such as 1500, which is filed apart from its model. */
  series?: string;
  /** With a model: its variant's name for each series. */
  variants?: Record<string, string>;
}

/** `keys` describes a VIN from its fourth character: `*` is any, and `[ABC]` one of those. */
export interface Pattern {
  keys: string;
  facts: PatternFacts;
}

export interface Schema {
  patterns: Pattern[];
  /** It names no model, and serves all that the maker built that year. */
  isShared: boolean;
}

export interface Maker {
  makes: string[];
  schemas: [schema: number, yearFrom: number, yearTo: number][];
}

export interface PatternTable {
  /** By a VIN's first three characters. */
  makers: Record<string, Maker>;
  facts: PatternFacts[];
  /** A schema is a maker's filing: its patterns as `keys:index of facts`, joined with spaces. */
  schemas: string[];
}

const MAKER_CODE_LENGTH = 3;

const table = once(() => readBuiltFile<PatternTable>('patterns'));

const parsedSchemas = new LRUCache<number, Schema>({
  maxSize: 100_000,
  sizeCalculation: ({ patterns }) => patterns.length,
  memoMethod(index) {
    const { schemas, facts } = table();
    const patterns = (schemas[index] ?? '').split(' ').map((entry) => {
      const [keys = '', factIndex] = entry.split(':');
      return { keys, facts: facts[Number(factIndex)] ?? {} };
    });
    return { patterns, isShared: !patterns.some((pattern) => pattern.facts.make) };
  },
});

export function makerOf(vin: string): Maker | undefined {
  return table().makers[vin.slice(0, MAKER_CODE_LENGTH)];
}

/** The schemas that the VIN's maker filed for that year. */
export function schemasOf(vin: string, year: number): Schema[] {
  return (makerOf(vin)?.schemas ?? [])
    .filter(([, from, to]) => from <= year && year <= to)
    .map(([schema]) => parsedSchemas.memo(schema));
}

/** How closely the keys describe the VIN, or -1 if they don't. What a short VIN lacks matches. */
export function closeness(keys: string, vin: string): number {
  let score = 0;
  for (let at = 0, position = MAKER_CODE_LENGTH; at < keys.length; at++, position++) {
    const key = keys[at];
    const character = vin[position];
    if (character === undefined) break;
    if (key === '[') {
      const end = keys.indexOf(']', at);
      const found = keys.indexOf(character, at);
      if (found < 0 || found > end) return -1;
      score += 1 + 1 / (end - at);
      at = end;
    } else if (key === character) score += 1.5;
    else if (key !== '*') return -1;
  }
  return score;
}
