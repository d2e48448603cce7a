import type { Database } from '../../src/db/tables';
import { importSnapshot, upsertYards, type Listing, type YardRecord } from '../../src/inventory';
import type { Snapshot } from '../../src/inventory/records';

export const BOISE = { name: 'Pine Hollow', lat: 43.6, lng: -116.2 };

export const car = (details: Partial<Listing> = {}): Listing => ({
  year: 2002,
  make: 'FORD',
  model: 'TAURUS',
  ...details,
});

export const numbered = (count: number, prefix = 'S') =>
  Array.from({ length: count }, (_, index) => car({ stock_number: `${prefix}${index + 1}` }));

/** A new yard. Unless a load is given a date, it is dated the day after the one before. */
export async function newYard(db: Database, record: Partial<YardRecord> = {}) {
  const [outcome] = await upsertYards(db, [{ ...BOISE, ...record }]);
  if (outcome.outcome === 'refused') throw new Error(outcome.reason);
  const { id } = outcome;
  let days = 0;
  const nextDay = () => new Date(Date.UTC(2025, 5, ++days)).toISOString().slice(0, 10);
  const all = () =>
    db.selectFrom('vehicles').selectAll().where('yard_id', '=', id).orderBy('seq').execute();
  const listed = async () => (await all()).filter(({ removed_at }) => removed_at === null);
  return {
    id,
    all,
    listed,
    ids: async () => (await listed()).map((one) => one.id),
    row: () => db.selectFrom('yards').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
    load: (listings: Listing[], options: Partial<Snapshot> = {}) =>
      importSnapshot(db, id, { listings, as_of: nextDay(), ...options }),
  };
}
