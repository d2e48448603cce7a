import type { Attributes, Vehicle } from '@junkyard/contract';
import type { Kysely } from 'kysely';

export interface InventoryStateTable {
  dataset_id: string;
  sample: boolean;
  /** Rises by one with every committed change to yards, vehicles or names. */
  version: number;
  head_seq: number;
  /** The version that last changed the aliases. */
  alias_version: number;
}

export interface YardTable {
  id: string;
  code: string | null;
  name: string;
  chain: string | null;
  address: string;
  lat: number;
  lng: number;
  timezone: string;
  phone: string | null;
  hours: string | null;
  website: string | null;
  active: boolean;
  updated_at: Date;
  inventory_updated_at: Date | null;
  /** The last import that added or removed a vehicle. */
  inventory_changed_at: Date | null;
  typical_stay_days: number | null;
  leaving_after_days: number | null;
  arrivals_last_week: number | null;
  /** The rules that gave its vehicles their names and attributes. */
  rules_version: string | null;
  /** These three are the operator's alone, and change with no new version. */
  feed: string | null;
  last_attempt_at: Date | null;
  /** Why the last attempt failed; null when it was accepted. */
  last_refusal: string | null;
  /** How many snapshots were accepted. */
  import_count: number;
  /** The inventory version that last changed this yard or any of its vehicles. */
  version: number;
}

export interface VehicleTable extends Attributes {
  /** The row's key, given when it is first stored. The public `seq` is the greatest of the three. */
  seq: number;
  /** Given when it last returned to its yard's list. */
  relisted_seq: number | null;
  /** Given when it last arrived again, by a correction. It is then the public `arrival_seq`. */
  corrected_seq: number | null;
  id: string;
  yard_id: string;
  listed_make: string;
  listed_model: string;
  listed_trim: string | null;
  make: string;
  model: string;
  year: number;
  trim: string | null;
  /** The fields that the VIN gave, joined with commas. */
  from_vin: string | null;
  /** The yard's own words for its attributes, by name. The color is stored only as folded. */
  listed_attributes: Partial<Record<Exclude<keyof Attributes, 'color'>, string>> | null;
  vin: string | null;
  row_label: string | null;
  stock_number: string | null;
  engine: string | null;
  transmission: string | null;
  image_url: string | null;
  added_at: Date;
  added_source: Vehicle['added_source'];
  first_seen_at: Date;
  is_arrival: boolean;
  removed_at: Date | null;
  /** The yard's `import_count` after the snapshot that removed it. */
  removed_in_import: number | null;
  /** True when that snapshot was accepted only because the operator forced it. */
  removed_by_force: boolean | null;
  /** The date, row and year it had before each correction, kept by a trigger so that paging holds still. */
  earlier_dates:
    { until: number; added_ms: number | null; row_label?: string | null; year?: number }[] | null;
  /** A hash of the listing that last described it, so that the next import can skip it unread. */
  fingerprint: string;
  /** The inventory version that last changed this row. */
  version: number;
}

interface AliasTable {
  listed_make: string;
  listed_model: string;
  make: string;
  model: string;
}

export interface Tables {
  settings: { name: string; value: string };
  inventory_state: InventoryStateTable;
  yards: YardTable;
  vehicles: VehicleTable;
  aliases: AliasTable;
  search_usage: { device_key: string; day: string; count: number };
}

export type Database = Kysely<Tables>;
