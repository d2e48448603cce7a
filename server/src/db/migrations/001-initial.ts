import { sql, type Kysely } from 'kysely';

const STATEMENTS = [
  sql`create table settings (name text primary key, value text not null)`,

  // One row. Every inventory write updates it, so its lock orders the commits.
  sql`create table inventory_state (
    only_row boolean primary key default true check (only_row),
    dataset_id uuid not null default gen_random_uuid(),
    sample boolean not null default false,
    version integer not null default 0,
    head_seq integer not null default 0,
    alias_version integer not null default 0
  )`,
  sql`insert into inventory_state default values`,

  sql`create table yards (
    id uuid primary key,
    code text unique,
    name text not null,
    chain text,
    address text not null,
    lat double precision not null,
    lng double precision not null,
    timezone text not null,
    phone text,
    hours text,
    website text,
    active boolean not null,
    updated_at timestamptz not null,
    inventory_updated_at timestamptz,
    load_count integer not null,
    version integer not null
  )`,

  sql`create table vehicles (
    seq integer primary key,
    id uuid not null unique,
    yard_id uuid not null references yards on delete cascade,
    listed_make text not null,
    listed_model text not null,
    listed_trim text,
    make text not null,
    model text not null,
    year smallint not null,
    trim text,
    color text,
    vin text,
    row_label text,
    stock_number text,
    engine text,
    transmission text,
    image_url text,
    added_at timestamptz not null,
    added_source text not null check (added_source in ('yard', 'first_seen', 'unknown')),
    first_seen_at timestamptz not null,
    is_arrival boolean not null,
    removed_at timestamptz,
    removed_in_load integer,
    earlier_dates jsonb,
    fingerprint text not null,
    version integer not null
  )`,
  sql`create index vehicles_by_yard on vehicles (yard_id, version)`,

  sql`create function remember_date() returns trigger language plpgsql as $$
  begin
    new.earlier_dates := coalesce(old.earlier_dates, '[]') || jsonb_build_object(
      'until', new.version,
      'added_ms', case when old.added_source <> 'unknown' then extract(epoch from old.added_at) * 1000 end
    );
    return new;
  end $$`,
  sql`create trigger remember_date before update on vehicles for each row
    when (old.added_at <> new.added_at or (old.added_source = 'unknown') <> (new.added_source = 'unknown'))
    execute function remember_date()`,

  sql`create table aliases (
    listed_make text not null,
    listed_model text not null,
    make text not null,
    model text not null,
    primary key (listed_make, listed_model)
  )`,

  sql`create table search_usage (
    device_key text not null,
    day date not null,
    count integer not null,
    primary key (device_key, day)
  )`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await statement.execute(db);
}
