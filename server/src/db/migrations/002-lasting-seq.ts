import { sql, type Kysely } from 'kysely';

const STATEMENTS = [
  // Arrivals are numbered from the clock, which needs the room.
  sql`alter table inventory_state alter head_seq type bigint`,
  sql`alter table vehicles alter seq type bigint`,

  // Removed cars are kept for good. These keep a load from reading all that a yard ever had.
  sql`create index listed_vehicles on vehicles (yard_id) where removed_at is null`,
  sql`create index removed_vehicles_by_load on vehicles (yard_id, removed_in_load)
    where removed_at is not null`,
  sql`create index removed_vehicles_by_stock on vehicles (yard_id, stock_number)
    where removed_at is not null`,
  sql`create index removed_vehicles_by_vin on vehicles (yard_id, vin) where removed_at is not null`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await statement.execute(db);
}
