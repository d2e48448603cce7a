import { sql, type Kysely } from 'kysely';

// The new columns are filled when a server starts: see inventory/rederive.ts.
const STATEMENTS = [
  sql`alter table vehicles
    add listed_attributes jsonb,
    add body text,
    add doors smallint,
    add cylinders smallint,
    add engine_liters real,
    add engine_code text,
    add fuel text,
    add drive text,
    add from_vin text,
    add relisted_seq bigint,
    add corrected_seq bigint,
    add removed_by_force boolean`,

  sql`alter table yards
    add inventory_changed_at timestamptz,
    add typical_stay_days integer,
    add leaving_after_days integer,
    add arrivals_last_week integer,
    add rules_version text,
    add feed text,
    add last_attempt_at timestamptz,
    add last_refusal text`,

  sql`update yards set last_attempt_at = inventory_updated_at, inventory_changed_at = (
    select max(greatest(first_seen_at, removed_at)) from vehicles where yard_id = yards.id)`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await statement.execute(db);
}
