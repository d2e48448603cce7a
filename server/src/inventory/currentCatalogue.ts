import { sql, type Kysely } from 'kysely';
import { loadCatalogue, type Alias, type Catalogue } from '../catalogue';
import type { InventoryStateTable, Tables } from '../db/tables';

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
