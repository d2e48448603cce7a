import { entryOf } from '../collections';
import { quoted } from '../files/cells';
import { FileProblem } from '../files/sheet';
import type { YardEntry } from '../inventory/directory';
import { looseKey, MAX_VEHICLES_PER_YARD, type UnreadRow } from '../inventory/records';
import type { Findings } from './findings';
import { toUnread } from './listing';
import type { RowGroup, RowGroups } from './rowGroups';
import type { YardLookup } from './yardLookup';

/** A yard's share of an import. */
export interface YardRows {
  yard: YardEntry;
  groups: RowGroup[];
  /** Rows with a missing or mistyped yard, which may be this one. */
  strays?: UnreadRow[];
}

const MOST_STRAYS = 2_000;

interface Context {
  rows: RowGroups;
  lookup: YardLookup;
  findings: Findings;
}

/** Gives a group to each yard that it may belong to, so that none loses a vehicle by it. */
function addStrays(group: RowGroup, shares: YardRows[], { rows, lookup, findings }: Context): void {
  const { words, size, conflict, from } = group;
  const near = conflict?.yards ?? lookup.near(words);
  const takers = shares.filter(({ yard }) => !words || near.includes(yard));
  if (words && (size > MOST_STRAYS || takers.length === 0)) return;
  if (size > MOST_STRAYS) throw new FileProblem(`${size} of its rows name no yard`);
  const strays = rows.rowsOf(group).map((row) => {
    if (!words) findings.skipped.add(row.line, row.damage ?? 'it names no yard', from.page);
    return toUnread(row, from.table.columns);
  });
  for (const share of takers) {
    share.strays = share.strays?.concat(strays).slice(0, MAX_VEHICLES_PER_YARD) ?? strays;
  }
}

function refuseOnce({ refused }: Findings, name: string, reason: string): void {
  if (!refused.some((earlier) => earlier.name === name)) refused.push({ name, reason });
}

/** A chain's whole list, imported as one yard's, would send people to the wrong yard. */
function warnOfSeveralYards({ name }: YardEntry, { rows, findings }: Context): void {
  const named = new Map(rows.all.map(({ words }) => [looseKey(words), quoted(words)]));
  named.delete('');
  const [first, second] = named.values();
  if (!second) return;
  findings.warnings.add(
    0,
    `the rows name ${named.size} unknown yards, such as ${first} and ${second}, and all are taken as ${name}. ` +
      'To keep them apart, give each yard that name or code',
  );
}

/** With --yard: its own rows of a file that names it, or all of a file that names no known yard. */
export function assignToYard(yard: YardEntry, context: Context): YardRows[] {
  const { rows, lookup, findings } = context;
  const other = rows.all.find(({ words }) => lookup.knows(words));
  if (!other) {
    warnOfSeveralYards(yard, context);
    return [{ yard, groups: rows.all }];
  }
  const own = rows.all.filter(({ words }) => lookup.named(words).includes(yard));
  const doubted = rows.all.filter(({ conflict }) => conflict?.yards.includes(yard));
  for (const { words, conflict } of doubted)
    refuseOnce(findings, own.length > 0 ? words : yard.name, conflict?.reason ?? '');
  if (own.length === 0) {
    refuseOnce(
      findings,
      yard.name,
      `the file names ${quoted(other.words)} and not this yard. If its rows are this yard's, add --column yard=`,
    );
    return [];
  }
  if (rows.all.every((group) => own.includes(group) || !group.words))
    return [{ yard, groups: rows.all }];
  const shares = [{ yard, groups: own }];
  for (const group of rows.all) {
    if (!lookup.knows(group.words) || doubted.includes(group)) addStrays(group, shares, context);
  }
  return shares;
}

/** Each group goes to the yard that it names. One that names none that is known is refused. */
export function assignByName(context: Context): YardRows[] {
  const { rows, lookup, findings } = context;
  if (rows.all.length === 0) throw new FileProblem('it is empty: it has a header and no cars');
  const byYard = new Map<YardEntry, YardRows>();
  const unplaced: RowGroup[] = [];
  for (const group of rows.all) {
    const yard = group.conflict ? undefined : lookup.find(group.words);
    if (yard) entryOf(byYard, yard, () => ({ yard, groups: [] })).groups.push(group);
    else if (group.size > 0) unplaced.push(group);
  }
  const shares = [...byYard.values()];
  for (const group of unplaced) {
    const { words, conflict } = group;
    if (words) refuseOnce(findings, words, conflict?.reason ?? lookup.whyNotFound(words));
    addStrays(group, shares, context);
  }
  if (shares.length + findings.refused.length === 0) {
    throw new FileProblem('none of its rows names a yard. Name it with --yard NAME');
  }
  return shares;
}
