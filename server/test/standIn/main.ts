import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { announceChange } from '../../src/db/changes';
import { openDatabase } from '../../src/db/open';
import { buildApp } from '../../src/http/app';
import { upsertYards, type YardRecord } from '../../src/inventory';
import { WEB_FOLDER } from '../../src/paths';
import { fillWithSample } from '../../src/sample';
import { removeVehicle, addArrivals } from '../inventory/edits';
import type { StandInOptions, Switches } from '../support/standInProcess';
import { dated, loadSeed, type SeedCar } from './seed';
import { obeySwitches, type SwitchBoard } from './switches';

const options: StandInOptions = JSON.parse(process.argv[2] ?? '{}');
const db = await openDatabase({});
if (options.sample) await fillWithSample(db);
else if (!options.empty) await loadSeed(db, options.labelAsSample ?? false);

const readState = () => db.selectFrom('inventory_state').selectAll().executeTakeFirstOrThrow();
const seeded = await readState();
let cleanVersion = seeded.version;
await sql`create table seed_yards as table yards`.execute(db);
await sql`create table seed_vehicles as table vehicles`.execute(db);

/** Puts the seed back with the same ids, as a new dataset. */
async function restoreSeed() {
  const { version } = await readState();
  if (version === cleanVersion) return;
  cleanVersion = version + 1;
  await db.transaction().execute(async (trx) => {
    await sql`truncate yards, vehicles, aliases`.execute(trx);
    await sql`insert into yards table seed_yards`.execute(trx);
    await sql`insert into vehicles table seed_vehicles`.execute(trx);
    await trx
      .updateTable('inventory_state')
      .set({ ...seeded, dataset_id: randomUUID(), version: cleanVersion })
      .execute();
  });
  await announceChange(db);
}

const board: SwitchBoard = { switches: {}, seen: [] };

const controls = {
  async reset() {
    Object.assign(board, { switches: {}, seen: [] });
    await db.deleteFrom('search_usage').execute();
    await restoreSeed();
  },
  setSwitches: (switches: Switches) => void (board.switches = switches),
  requests: () => board.seen,
  async addYard(yard: YardRecord) {
    const [added] = await upsertYards(db, [yard], { sample: (await readState()).sample });
    if (added.outcome === 'refused') throw new Error(added.reason);
    return added.id;
  },
  async addVehicles(yardName: string, cars: SeedCar[]) {
    const { id, timezone } = await db
      .selectFrom('yards')
      .select(['id', 'timezone'])
      .where('name', '=', yardName)
      .executeTakeFirstOrThrow(() => new Error(`The stand-in has no yard named ${yardName}`));
    return addArrivals(
      db,
      id,
      cars.map((car) => dated(car, timezone)),
    );
  },
  removeVehicle: (id: string) => removeVehicle(db, id),
};

const operatorToken = randomUUID();
const app = await buildApp({
  db,
  operatorToken,
  webFolder: options.webFolder ?? WEB_FOLDER,
  rateLimit: 0,
  trustedProxies: [],
  allowedOrigins: [],
  now: () => Date.now() + (board.switches.clockOffsetMs ?? 0),
  prepare: (bare) => obeySwitches(bare, board),
});

app.post<{ Params: { name: keyof typeof controls }; Body: never[] }>(
  '/stand-in/:name',
  { bodyLimit: 64 * 1024 * 1024, schema: { hide: true } },
  async ({ params, body }) => {
    try {
      return { result: await Reflect.apply(controls[params.name], undefined, body) };
    } catch (error) {
      return { failure: String(error) };
    }
  },
);

const url = await app.listen({ port: 0, host: '127.0.0.1' });
console.log(JSON.stringify({ url, operatorToken }));
// It ends with whoever started it, however that ends.
process.stdin.on('end', () => process.exit()).resume();
