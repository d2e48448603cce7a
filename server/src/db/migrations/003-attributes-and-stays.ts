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

  sql`alter table yards rename load_count to import_count`,
  sql`alter table vehicles rename removed_in_load to removed_in_import`,

  // Stays are learned from the departures of the last months.
  sql`drop index removed_vehicles_by_load`,
  sql`create index removed_vehicles_by_time on vehicles (yard_id, removed_at)
    where removed_at is not null`,
  // An alias finds its vehicles by their spelling.
  sql`create index vehicles_by_spelling on vehicles
    ((listed_make || chr(9) || listed_model) collate "C")`,

  // What earlier releases misread. A later import would not mend these, since a blank wipes nothing.
  sql`update vehicles set engine = coalesce(engine, stock_number), stock_number = null
    where stock_number ~* '(^|[ ,;])([0-9][.][0-9] ?L|[0-9]{1,2}[ -]?cyl(inders?)?)([ ,;]|$)'`,
  sql`update vehicles set row_label = nullif(regexp_replace(row_label, '^((-1|0+)( · |$)|-)', ''), '')
    where row_label ~ '^(-|0+( · |$))'`,
  sql`update vehicles set image_url = null where (yard_id, image_url) in (
    select yard_id, image_url from vehicles where image_url is not null
    group by yard_id, image_url having count(distinct (year, make, model)) > 2)`,

  // Pages are now sorted by row and by year too, and must hold still when those are corrected.
  sql`create or replace function remember_date() returns trigger language plpgsql as $$
  begin
    new.earlier_dates := coalesce(old.earlier_dates, '[]') || jsonb_build_object(
      'until', new.version,
      'added_ms', case when old.added_source <> 'unknown' then extract(epoch from old.added_at) * 1000 end,
      'row_label', old.row_label,
      'year', old.year
    );
    return new;
  end $$`,
  sql`drop trigger remember_date on vehicles`,
  sql`create trigger remember_date before update on vehicles for each row
    when (old.added_at <> new.added_at or (old.added_source = 'unknown') <> (new.added_source = 'unknown')
      or old.row_label is distinct from new.row_label or old.year <> new.year)
    execute function remember_date()`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await statement.execute(db);
}
