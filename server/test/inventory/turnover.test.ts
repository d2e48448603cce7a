import { DAY_MS } from '@junkyard/contract';
import { expect, it } from 'vitest';
import { rederiveInventory } from '../../src/inventory';
import { freshEmbedded, onBothDatabases } from '../support/databases';
import { car, newYard, numbered } from './yardUnderTest';

const dateOf = (day: number) =>
  new Date(Date.UTC(2025, 5, 1) + day * DAY_MS).toISOString().slice(0, 10);

/** Seven vehicles come each day, and stay from 18 to 24 days. */
const listOn = (day: number) =>
  [18, 19, 20, 21, 22, 23, 24].flatMap((stay) =>
    Array.from({ length: stay }, (_, age) =>
      car({ stock_number: `${stay}/${day - age + 100}`, added_on: dateOf(day - age) }),
    ),
  );
const LEARNED = { typical_stay_days: 21, leaving_after_days: 14, arrivals_last_week: 49 };

onBothDatabases("a yard's stays", (freshDatabase) => {
  it('come from its imports, survive a forced one, and are learned again on an upgrade', async () => {
    const db = await freshDatabase();
    const yard = await newYard(db);
    await yard.load(listOn(0));
    expect(await yard.row()).toMatchObject({ typical_stay_days: null, arrivals_last_week: 49 });
    for (let day = 1; day <= 12; day++) await yard.load(listOn(day));
    expect(await yard.row()).toMatchObject(LEARNED);

    await yard.load(listOn(13).slice(60), { force: true });
    expect((await yard.all()).filter((one) => one.removed_by_force).length).toBeGreaterThan(50);
    expect(await yard.row()).toMatchObject({ typical_stay_days: 21 });
    await yard.load(listOn(14));
    expect(await yard.row()).toMatchObject(LEARNED);

    const unlearned = { typical_stay_days: null, arrivals_last_week: null, rules_version: null };
    await db.updateTable('yards').set(unlearned).execute();
    await rederiveInventory(db);
    expect(await yard.row()).toMatchObject(LEARNED);
  });
});

it('a list has changed only when a vehicle came, went or returned', async () => {
  const yard = await newYard(await freshEmbedded());
  const changedOn = async (listings) => {
    await yard.load(listings);
    return (await yard.row()).inventory_changed_at.getUTCDate();
  };
  const painted = numbered(9).map((one) => ({ ...one, color: 'RED' }));
  const days = [];
  for (const list of [numbered(9), numbered(9), painted, numbered(8), numbered(8), numbered(9)]) {
    days.push(await changedOn(list));
  }
  expect(days).toEqual([1, 1, 1, 4, 4, 6]);
});

it('a yard that gives no dates has no count of arrivals until it was watched for a week', async () => {
  const yard = await newYard(await freshEmbedded());
  await yard.load(numbered(9));
  await yard.load(numbered(10));
  expect((await yard.row()).arrivals_last_week).toBeNull();
  await yard.load(numbered(12), { as_of: '2025-06-08' });
  expect((await yard.row()).arrivals_last_week).toBe(3);
});
