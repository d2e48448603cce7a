import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type Kysely } from 'kysely';
import { loadCatalogue, nameKey, type Alias, type Catalogue } from '../catalogue';
import type { Database, InventoryStateTable, Tables, VehicleTable } from '../db/tables';
import { nameCar } from './car';
import { changeInventory, touchYards, writeVehicles, type Change } from './change';
import { Refusal } from './records';

type Spelling = Pick<Alias, 'listedMake' | 'listedModel'>;

export function readAliases(db: Kysely<Tables>): Promise<Alias[]> {
  return db
    .selectFrom('aliases')
    .select(['listed_make as listedMake', 'listed_model as listedModel', 'make', 'model'])
    .orderBy(sql`listed_make, listed_model`)
    .execute();
}

let latest: { key: string; catalogue: Catalogue } | undefined;

/** The catalogue with the operator's aliases, built again only when they change. */
export async function currentCatalogue(
  db: Kysely<Tables>,
  state: Pick<InventoryStateTable, 'dataset_id' | 'alias_version'>,
): Promise<Catalogue> {
  const key = state.alias_version === 0 ? '' : `${state.dataset_id}/${state.alias_version}`;
  if (latest?.key === key) return latest.catalogue;
  const catalogue = loadCatalogue(await readAliases(db));
  latest = { key, catalogue };
  return catalogue;
}

/** Gives stored cars the names that the aliases now lead to. Counts the listed ones that change. */
async function renameCars(change: Change): Promise<number> {
  const { trx, state } = change;
  state.alias_version = state.version;
  const catalogue = loadCatalogue(await readAliases(trx));
  let count = 0;
  // Yard by yard, to keep each statement short.
  for (const { id } of await trx.selectFrom('yards').select('id').execute()) {
    await nextTurn();
    const { rows } = await sql<{ cars: string | null }>`
      select json_agg(car)::text as cars from (
        select seq, listed_make, listed_model, listed_trim, year, vin, make, model, "trim"
        from vehicles where yard_id = ${id}) car`.execute(trx);
    const seqs = (JSON.parse(rows[0]?.cars ?? '[]') as VehicleTable[])
      .filter((car) => {
        const { make, model, trim } = nameCar(car, catalogue);
        return make !== car.make || model !== car.model || trim !== car.trim;
      })
      .map(({ seq }) => seq);
    if (seqs.length === 0) continue;
    const cars = await trx
      .selectFrom('vehicles')
      .selectAll()
      .where(sql<boolean>`seq = any(${seqs}::bigint[])`)
      .execute();
    await writeVehicles(
      change,
      cars.map((car) => ({ ...car, ...nameCar(car, catalogue) })),
    );
    await touchYards(change, [id]);
    count += cars.filter(({ removed_at }) => removed_at === null).length;
  }
  return count;
}

/** Deletes the alias for a spelling, in whatever case or spacing it was given. */
async function forget({ trx }: Change, spelling: Spelling): Promise<Alias | undefined> {
  const known = (await readAliases(trx)).find(
    ({ listedMake, listedModel }) =>
      nameKey(listedMake) === nameKey(spelling.listedMake) &&
      nameKey(listedModel) === nameKey(spelling.listedModel),
  );
  if (!known) return undefined;
  await trx
    .deleteFrom('aliases')
    .where('listed_make', '=', known.listedMake)
    .where('listed_model', '=', known.listedModel)
    .execute();
  return known;
}

export interface AliasResult {
  alias: Alias;
  /** Listed cars that got another name. */
  renamed: number;
}

function checked(alias: Alias): Alias {
  try {
    return loadCatalogue().checkAlias(alias);
  } catch (error) {
    throw new Refusal((error as Error).message);
  }
}

/** Adds or replaces an alias, and applies it to the cars already loaded. */
export async function saveAlias(
  db: Database,
  wanted: Alias,
  dryRun?: boolean,
): Promise<AliasResult> {
  const alias = checked(wanted);
  const save = async (change: Change): Promise<AliasResult> => {
    const { listedMake, listedModel, make, model } = alias;
    await forget(change, alias);
    await change.trx
      .insertInto('aliases')
      .values({ listed_make: listedMake, listed_model: listedModel, make, model })
      .execute();
    return { alias, renamed: await renameCars(change) };
  };
  return changeInventory(db, save, dryRun);
}

export function removeAlias(
  db: Database,
  spelling: Spelling,
  dryRun?: boolean,
): Promise<AliasResult> {
  const remove = async (change: Change): Promise<AliasResult> => {
    const alias = await forget(change, spelling);
    if (!alias) throw new Refusal('there is no alias for that spelling');
    return { alias, renamed: await renameCars(change) };
  };
  return changeInventory(db, remove, dryRun);
}
