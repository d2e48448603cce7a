import { distance } from 'fastest-levenshtein';
import { labelOf, quoted } from '../files/cells';
import { headerKey } from '../files/columns';
import type { Table } from '../files/table';
import type { YardEntry } from '../inventory/directory';
import { looseKey } from '../inventory/records';
import { YARD, type VehicleField } from './vehicleLayout';
import type { YardLookup } from './yardLookup';

/** How some rows name their yard. */
export interface Naming {
  /** A name or a code. Empty when they give none. */
  words: string;
  /** Set when their code and their name point to different yards. */
  conflict?: { reason: string; yards: YardEntry[] };
}

const CODE = '(?:code|id|number|num|no)';
const NAME = '(?:(?:display|full|short)?name|title|label)';
const YARD_HEADER = new RegExp(
  `^(?:ast)?(?:${YARD}(?:${NAME}|${CODE})?|(?:current)?loc(?:ation)?(?:${NAME}|${CODE}))$`,
);
/** These may be the vehicle's row or the yard's town, so they count only if they name a yard. */
const VAGUE_HEADER = new RegExp(
  `^(?:(?:${YARD}|current)?(?:loc(?:ation)?|lot)${NAME}?|${YARD}city)$`,
);
const IN_ANY_NAME =
  /^(?:auto|parts?|pull|pick|your|yard|save|self|serv(?:e|ice)|salvage|store|wreck\w*|recycl\w*|junk\w*|location)$/;

/** The columns of a yard's name and of its code, in a table that has both. */
export function nameAndCodeColumns(
  { header, columns, sample }: Table<VehicleField>,
  lookup: YardLookup,
): { name: number; code: number } | undefined {
  const { yard } = columns;
  if (yard === undefined) return undefined;
  const keyOf = (column: number): string =>
    headerKey((header[column] ?? '').split('.').slice(-2).join('.'));
  const valuesOf = (column: number): string[] =>
    sample.flatMap((cells) => labelOf(cells[column]) ?? []);
  const holdsCodes = (column: number): boolean =>
    new RegExp(`${CODE}$`).test(keyOf(column)) ||
    !valuesOf(column).some((value) => /\p{L}{4}/u.test(value));
  const namesYards = (column: number): boolean =>
    YARD_HEADER.test(keyOf(column)) ||
    (VAGUE_HEADER.test(keyOf(column)) &&
      !holdsCodes(column) &&
      valuesOf(column).some(lookup.knows));
  // The vehicle's column may be any that ends in a name or a title.
  const others = Object.values({ ...columns, vehicle: undefined });
  const other = header.findIndex(
    (_, column) =>
      !others.includes(column) &&
      namesYards(column) &&
      valuesOf(column).length > 0 &&
      holdsCodes(column) !== holdsCodes(yard),
  );
  if (other < 0) return undefined;
  return holdsCodes(yard) ? { name: other, code: yard } : { name: yard, code: other };
}

const tellingWords = (name: string): string[] =>
  (name.match(/\p{L}{4,}/gu) ?? []).map(looseKey).filter((word) => !IN_ANY_NAME.test(word));

/** Whether a name that no yard has is a shorter, longer or mistyped form of this yard's. */
function resembles(name: string, yard: YardEntry): boolean {
  const [listed, known] = [looseKey(name), looseKey(`${yard.chain ?? ''} ${yard.name}`)];
  const own = tellingWords(yard.name);
  return (
    tellingWords(name).every((word) => known.includes(word)) ||
    (own.length > 0 && own.every((word) => listed.includes(word))) ||
    distance(listed, looseKey(yard.name)) <= 1
  );
}

/**
 * Store numbers repeat from chain to chain, so a code counts only where the name agrees with it.
 * The operator's own choice of yard, `target`, settles a doubt in its favor.
 */
export function reconcile(
  { name, code, nameHeader }: { name: string; code: string; nameHeader: string },
  lookup: YardLookup,
  target: YardEntry | undefined,
): Naming {
  const coded = lookup.find(code);
  if (!name || !coded) return { words: name || code };
  const named = lookup.named(name);
  if (named.includes(coded)) return { words: code };
  if (named.length === 0 && (coded === target || resembles(name, coded))) return { words: code };
  if (target && (named.length === 0 || named.includes(target))) return { words: name };
  const fix =
    named.length > 0
      ? `If the name is right, add --column ${quoted(`yard=${nameHeader}`)}`
      : 'Add that yard with "junkyard yards FILE", or choose the code with --column yard=HEADER';
  const reason = `its rows say ${quoted(name)}, but their code, ${quoted(code)}, is that of ${quoted(coded.name)}. ${fix}`;
  return { words: name, conflict: { reason, yards: [coded, ...named] } };
}
