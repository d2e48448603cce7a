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
/** A bare "Location" may be the vehicle's row, so it is no second opinion. */
const YARD_HEADER = new RegExp(
  `^(?:ast)?(?:${YARD}(?:name|${CODE})?|(?:current)?loc(?:ation)?(?:name|${CODE}))$`,
);
const IN_ANY_NAME =
  /^(?:auto|parts?|pull|pick|your|yard|save|self|serv(?:e|ice)|salvage|store|wreck\w*|recycl\w*|junk\w*|location)$/;

/** The columns of a yard's name and of its code, in a table that has both. */
export function nameAndCodeColumns({
  header,
  columns,
  sample,
}: Table<VehicleField>): { name: number; code: number } | undefined {
  const { yard } = columns;
  if (yard === undefined) return undefined;
  const keyOf = (column: number): string =>
    headerKey((header[column] ?? '').split('.').slice(-2).join('.'));
  const valuesOf = (column: number): string[] =>
    sample.flatMap((cells) => labelOf(cells[column]) ?? []);
  const holdsCodes = (column: number): boolean =>
    new RegExp(`${CODE}$`).test(keyOf(column)) ||
    !valuesOf(column).some((value) => /\p{L}{4}/u.test(value));
  const others = Object.values(columns);
  const other = header.findIndex(
    (_, column) =>
      !others.includes(column) &&
      YARD_HEADER.test(keyOf(column)) &&
      valuesOf(column).length > 0 &&
      holdsCodes(column) !== holdsCodes(yard),
  );
  if (other < 0) return undefined;
  return holdsCodes(yard) ? { name: other, code: yard } : { name: yard, code: other };
}

/** Whether a name that no yard has could be this yard's: it shares a telling word, or has none. */
function resembles(name: string, yard: YardEntry, lookup: YardLookup): boolean {
  const known = looseKey(`${yard.chain ?? ''} ${yard.name}`);
  const telling = (name.match(/\p{L}{4,}/gu) ?? [])
    .map(looseKey)
    .filter((word) => !IN_ANY_NAME.test(word));
  return (
    telling.length === 0 ||
    telling.some((word) => known.includes(word)) ||
    lookup.near(name).includes(yard)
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
  if (named.length === 0 && (coded === target || resembles(name, coded, lookup)))
    return { words: code };
  if (target && (named.length === 0 || named.includes(target))) return { words: name };
  const fix =
    named.length > 0
      ? `If the name is right, add --column ${quoted(`yard=${nameHeader}`)}`
      : 'Add that yard with "junkyard yards FILE", or choose the code with --column yard=HEADER';
  const reason = `its rows say ${quoted(name)}, but their code, ${quoted(code)}, is that of ${quoted(coded.name)}. ${fix}`;
  return { words: name, conflict: { reason, yards: [coded, ...named] } };
}
