import { expect, it } from 'vitest';
import { upsertYards } from '../../src/inventory';
import { onBothDatabases } from '../support/databases';
import { BOISE, car, newYard } from './yardUnderTest';

const OMAHA = { name: BOISE.name, lat: 41.27, lng: -95.94 };

onBothDatabases('yards', (freshDatabase) => {
  it('are known by code, else by name, and keep what a later file leaves blank', async () => {
    const db = await freshDatabase();
    const yard = await newYard(db, { phone: '555-0100' });
    expect(
      await upsertYards(db, [
        { ...OMAHA, code: '2' },
        { ...BOISE, code: '1' },
      ]),
    ).toMatchObject([{ outcome: 'added' }, { outcome: 'updated', id: yard.id }]);
    expect(await upsertYards(db, [BOISE])).toMatchObject([
      { reason: expect.stringMatching(/give its code/) },
    ]);
    await upsertYards(db, [{ ...BOISE, name: 'Pine Hollow East', code: '1' }]);
    expect(await yard.row()).toMatchObject({
      name: 'Pine Hollow East',
      phone: '555-0100',
      timezone: 'America/Boise',
    });
    expect(await upsertYards(db, [{ ...OMAHA, code: '2' }])).toMatchObject([
      { outcome: 'unchanged' },
    ]);
  });

  it('may take the name that a renamed yard was added under', async () => {
    const db = await freshDatabase();
    const first = await newYard(db);
    await upsertYards(db, [{ ...BOISE, code: '1' }]);
    await upsertYards(db, [{ ...BOISE, code: '1', name: 'Pine Hollow East' }]);
    expect((await newYard(db, OMAHA)).id).not.toBe(first.id);
  });

  it("are not overwritten by another chain's yard with the same code", async () => {
    const db = await freshDatabase();
    const yard = await newYard(db, { code: '1' });
    const other = { ...OMAHA, name: 'River Bend', code: '1' };
    expect(await upsertYards(db, [other])).toMatchObject([{ outcome: 'refused' }]);
    expect(await yard.row()).toMatchObject(BOISE);
    expect(await upsertYards(db, [other], { force: true })).toMatchObject([{ id: yard.id }]);
  });

  it("keep each car's calendar day when their zone is corrected", async () => {
    const db = await freshDatabase();
    const yard = await newYard(db);
    await yard.load([car({ added_on: '2025-05-20' })]);
    await upsertYards(db, [{ ...BOISE, timezone: 'America/Los_Angeles' }]);
    expect(await yard.all()).toMatchObject([{ added_at: new Date('2025-05-20T07:00Z') }]);
  });

  it('lose a zone that was wrongly guessed, and keep one that was given', async () => {
    const db = await freshDatabase();
    const williston = { name: 'Prairie Parts', lat: 48.147, lng: -103.618 };
    for (const [stored, zone] of [
      ['America/Denver', 'America/Chicago'],
      ['America/Regina', 'America/Regina'],
    ]) {
      const yard = await newYard(db, { ...williston, timezone: stored });
      await upsertYards(db, [williston]);
      expect((await yard.row()).timezone).toBe(zone);
    }
  });

  it('replace the sample, and bar it from then on', async () => {
    const db = await freshDatabase();
    const state = () => db.selectFrom('inventory_state').selectAll().executeTakeFirstOrThrow();
    const names = async () =>
      (await db.selectFrom('yards').select('name').execute()).map(({ name }) => name);
    const fictional = [{ ...OMAHA, name: 'Fictional' }];
    await upsertYards(db, fictional, { sample: true });
    const { dataset_id } = await state();
    await upsertYards(db, [BOISE], { dry_run: true });
    expect(await names()).toEqual(['Fictional']);

    await upsertYards(db, [BOISE]);
    expect(await state()).toMatchObject({
      sample: false,
      dataset_id: expect.not.stringContaining(dataset_id),
    });
    await expect(upsertYards(db, fictional, { sample: true })).rejects.toThrow(/real yards/);
    expect(await names()).toEqual([BOISE.name]);
  });
});
