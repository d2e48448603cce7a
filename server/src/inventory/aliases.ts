import { sql } from 'kysely';
import { AliasError, aliasRewriter, loadCatalogue, nameKey, type Alias } from '../catalogue';
import type { Database } from '../db/tables';
import { changeInventory, touchYards, type Change } from './change';
import { readAliases } from './currentCatalogue';
import { isCorrected } from './plan';
import { Refusal } from './records';
import { rederiveVehicles } from './rederive';

type Spelling = Pick<Alias, 'listedMake' | 'listedModel'>;

/** As the index `vehicles_by_spelling` has it. */
const SPELLING = sql`((listed_make || chr(9) || listed_model) collate "C")`;

/** Each different make and model that yards have listed, found by skipping through the index. */
async function readSpellings({ trx }: Change): Promise<string[]> {
  const { rows } = await sql<{ spellings: string | null }>`
    with recursive found (spelling) as (
      select min(${SPELLING}) from vehicles
      union all
      select (select min(${SPELLING}) from vehicles where ${SPELLING} > spelling)
      from found where spelling is not null)
    select string_agg(spelling, chr(10)) as spellings from found`.execute(trx);
  return rows[0]?.spellings?.split('\n') ?? [];
}

/** Renames the vehicles of the spellings whose meaning changes. Counts the listed ones. */
async function renameVehicles(change: Change, before: Alias[], after: Alias[]): Promise<number> {
  const [meant, means] = [aliasRewriter(before), aliasRewriter(after)];
  const spellings = (await readSpellings(change)).filter((spelling) => {
    const [make = '', model = ''] = spelling.split('\t');
    return meant(make, model).join('\t') !== means(make, model).join('\t');
  });
  const yardIds = new Set<string>();
  let renamed = 0;
  const condition = sql`${SPELLING} = any(${spellings}::text[])`;
  await rederiveVehicles(change, condition, loadCatalogue(after), (revision) => {
    yardIds.add(revision.after.yard_id);
    if (revision.after.removed_at === null && isCorrected(revision)) renamed++;
  });
  await touchYards(change, [...yardIds]);
  return renamed;
}

/** A spelling is the same in any case or spacing. */
const keyOf = ({ listedMake, listedModel }: Spelling): string =>
  `${nameKey(listedMake)}\t${nameKey(listedModel)}`;

/** Stores what `edit` makes of the aliases, and applies it to the vehicles already stored. */
function editAliases<Result>(
  db: Database,
  edit: (aliases: Map<string, Alias>) => Result,
  dryRun?: boolean,
): Promise<Result & { renamed: number }> {
  const save = async (change: Change): Promise<Result & { renamed: number }> => {
    const { trx, state } = change;
    const before = await readAliases(trx);
    const aliases = new Map(before.map((alias) => [keyOf(alias), alias]));
    const result = edit(aliases);
    await trx.deleteFrom('aliases').execute();
    await sql`
      insert into aliases (listed_make, listed_model, make, model)
      select * from json_to_recordset(${JSON.stringify([...aliases.values()])}::text::json)
        as alias ("listedMake" text, "listedModel" text, make text, model text)`.execute(trx);
    state.alias_version = state.version;
    return { ...result, renamed: await renameVehicles(change, before, await readAliases(trx)) };
  };
  return changeInventory(db, save, dryRun);
}

function checked(alias: Alias, place = ''): Alias {
  try {
    return loadCatalogue().checkAlias(alias);
  } catch (error) {
    throw error instanceof AliasError ? new Refusal(place + error.message) : error;
  }
}

export interface AliasResult {
  alias: Alias;
  /** Listed vehicles that got another name. */
  renamed: number;
}

export interface AliasesResult {
  items: Alias[];
  renamed: number;
}

/** Adds or replaces aliases, all or none. */
export async function saveAliases(
  db: Database,
  wanted: readonly Alias[],
  dryRun?: boolean,
): Promise<AliasesResult> {
  const items = wanted.map((alias, index) => checked(alias, `alias ${index + 1}: `));
  const add = (aliases: Map<string, Alias>): { items: Alias[] } => {
    for (const alias of items) aliases.set(keyOf(alias), alias);
    return { items };
  };
  return editAliases(db, add, dryRun);
}

export async function saveAlias(
  db: Database,
  wanted: Alias,
  dryRun?: boolean,
): Promise<AliasResult> {
  const alias = checked(wanted);
  return { alias, renamed: (await saveAliases(db, [alias], dryRun)).renamed };
}

export function removeAlias(
  db: Database,
  spelling: Spelling,
  dryRun?: boolean,
): Promise<AliasResult> {
  const remove = (aliases: Map<string, Alias>): { alias: Alias } => {
    const alias = aliases.get(keyOf(spelling));
    if (!alias) throw new Refusal('there is no alias for that spelling');
    aliases.delete(keyOf(spelling));
    return { alias };
  };
  return editAliases(db, remove, dryRun);
}
