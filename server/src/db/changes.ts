import { sql, type Kysely } from 'kysely';
import { CARS_AS_TEXT, carsIn, type CarRow } from './carRows';
import type { InventoryStateTable, Tables, YardTable } from './tables';

/** More yards' cars than this are too much for one answer. */
const MOST_YARDS_WITH_CARS = 8;

export interface Changes {
  state: InventoryStateTable;
  /** The changed cars come along only when few yards changed. */
  yards: { record: YardTable; changedCars?: Iterable<CarRow> }[];
}

export function readState(db: Kysely<Tables>): Promise<InventoryStateTable> {
  return db
    .selectFrom('inventory_state')
    .select(['dataset_id', 'sample', 'version', 'head_seq', 'alias_version'])
    .executeTakeFirstOrThrow();
}

/** What changed after a version. It is one statement, so its parts agree with no transaction. */
export async function readChanges(db: Kysely<Tables>, afterVersion: number): Promise<Changes> {
  type Row = YardTable & { state: InventoryStateTable; cars: string | null };
  const { rows } = await sql<Row>`
    select to_json(state) as state, yard.*,
      case when count(*) over () <= ${sql.lit(MOST_YARDS_WITH_CARS)} then (
        select coalesce(${CARS_AS_TEXT}, '') from vehicles
        where yard_id = yard.id and version > ${afterVersion}
      ) end as cars
    from inventory_state state left join yards yard on yard.version > ${afterVersion}`.execute(db);
  return {
    state: (rows[0] as Row).state,
    yards: rows
      .filter(({ id }) => id !== null)
      .map(({ cars, ...record }) => ({
        record,
        changedCars: cars === null ? undefined : carsIn(cars),
      })),
  };
}
