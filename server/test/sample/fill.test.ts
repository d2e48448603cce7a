import { ageInDays, DAY_MS, isYardStale, unchangedDays } from '@junkyard/contract';
import { expect, it } from 'vitest';
import { importSnapshot, upsertYards } from '../../src/inventory';
import { fillWithSample } from '../../src/sample';
import { onBothDatabases } from '../support/databases';

const NOW = new Date('2026-03-14T20:00:00Z');
const SMALL = { yards: 6, vehicles: 1200, now: NOW };
const daysLater = (days) => ({ ...SMALL, now: new Date(NOW.getTime() + days * DAY_MS) });
const REAL_YARD = { name: 'Cedar Flats', lat: 44.7, lng: -93.1 };

const allCars = (db) => db.selectFrom('vehicles').selectAll().orderBy('seq').execute();
const allYards = (db) => db.selectFrom('yards').selectAll().orderBy('name').execute();
const stateOf = (db) => db.selectFrom('inventory_state').selectAll().executeTakeFirstOrThrow();
const newestAge = (cars, now) =>
  Math.min(
    ...cars
      .filter(({ added_source }) => added_source === 'yard')
      .map(({ added_at }) => ageInDays(added_at.getTime(), now.getTime())),
  );

onBothDatabases('the sample fill', (freshDatabase) => {
  it('stocks an empty database up to today, and marks it as a sample', async () => {
    const db = await freshDatabase();
    expect(await fillWithSample(db, SMALL)).toBe('filled');
    const cars = await allCars(db);
    expect(cars.filter(({ removed_at }) => !removed_at)).toHaveLength(1200);
    expect(newestAge(cars, NOW)).toBe(0);
    expect(cars.some(({ added_source }) => added_source === 'unknown')).toBe(true);
    expect((await stateOf(db)).sample).toBe(true);
    const stale = (await allYards(db)).filter((yard) =>
      isYardStale({ inventory_updated_at: yard.inventory_updated_at.toISOString() }, NOW.getTime()),
    );
    expect(stale).toHaveLength(1);
  });

  it('gives yards a history, with different stays and one list that stays frozen', async () => {
    const db = await freshDatabase();
    const frozenDays = async ({ now }) =>
      (await allYards(db))
        .filter(({ inventory_updated_at }) => inventory_updated_at >= now)
        .map((yard) => ({ inventory_changed_at: yard.inventory_changed_at.toISOString() }))
        .flatMap((yard) => unchangedDays(yard, now.getTime()) ?? []);
    const options = { yards: 3, vehicles: 1200 };
    await fillWithSample(db, { ...SMALL, ...options });
    const stays = new Set((await allYards(db)).map((yard) => yard.leaving_after_days));
    expect([...stays].filter(Boolean)).toHaveLength(3);
    expect(await frozenDays(SMALL)).toEqual([12]);
    await fillWithSample(db, { ...daysLater(2), ...options });
    expect(await frozenDays(daysLater(2))).toEqual([14]);
  });

  it('changes nothing when it is started again that day', async () => {
    const db = await freshDatabase();
    await fillWithSample(db, SMALL);
    const before = [await allCars(db), await allYards(db)];
    expect(await fillWithSample(db, SMALL)).toBe('current');
    expect(await fillWithSample(db, daysLater(-3))).toBe('current');
    expect([await allCars(db), await allYards(db)]).toEqual(before);
  });

  it.each([7, 400])('brings arrivals up to a start %i days later', async (days) => {
    const db = await freshDatabase();
    await fillWithSample(db, daysLater(-days));
    const before = await allCars(db);
    const { dataset_id } = await stateOf(db);
    expect(await fillWithSample(db, SMALL)).toBe('refreshed');

    const cars = await allCars(db);
    const arrivals = cars.slice(before.length);
    expect(cars.filter(({ removed_at }) => !removed_at)).toHaveLength(1200);
    expect(arrivals.every(({ is_arrival }) => is_arrival)).toBe(true);
    expect(newestAge(arrivals, NOW)).toBe(0);
    const identity = ({ id, vin, year, model, added_at }) => ({ id, vin, year, model, added_at });
    expect(cars.slice(0, before.length).map(identity)).toEqual(before.map(identity));
    expect((await stateOf(db)).dataset_id).toBe(dataset_id);
  });

  it('leaves alone a database that has a real yard', async () => {
    const db = await freshDatabase();
    const [{ id }] = await upsertYards(db, [REAL_YARD]);
    await importSnapshot(db, id, { listings: [{ year: 1998, make: 'Honda', model: 'Civic' }] });
    const everything = async () => [await allCars(db), await allYards(db), await stateOf(db)];
    const before = await everything();
    expect(await fillWithSample(db, SMALL)).toBe('has-real-yards');
    expect(await everything()).toEqual(before);
  });

  it('stops when a real yard replaces the sample in the middle of it', async () => {
    const db = await freshDatabase();
    await fillWithSample(db, { ...SMALL, yards: 1, vehicles: 10 });
    const filling = fillWithSample(db, { yards: 30, vehicles: 6000, now: NOW });
    await expect.poll(async () => (await allYards(db)).length, { interval: 1 }).toBe(30);
    await upsertYards(db, [REAL_YARD]);
    expect(await filling).toBe('has-real-yards');
    expect((await allYards(db)).map(({ name }) => name)).toEqual(['Cedar Flats']);
    expect(await allCars(db)).toEqual([]);
  });
});
