import { expect, it } from 'vitest';
import { rederiveInventory } from '../../src/inventory';
import { removeAlias, saveAlias, saveAliases } from '../../src/inventory/aliases';
import { freshEmbedded, onBothDatabases } from '../support/databases';
import { car, newYard, numbered } from './yardUnderTest';

const accord = car({ year: 2003, make: 'HONDA', model: 'ACCORD', vin: '1HGCM82633A004352' });
const BULL = { listedMake: 'FORD', listedModel: 'BULL', make: 'Ford', model: 'Taurus' };

/** Leaves the database as a release with other rules would have. */
async function outdate(db) {
  await db.updateTable('vehicles').set({ model: 'Wrong', body: null, from_vin: null }).execute();
  await db.updateTable('yards').set({ rules_version: 'older' }).execute();
}
const withoutVersion = (vehicles) => vehicles.map((one) => ({ ...one, version: 0 }));

it("takes attributes from the yard's words first and then the VIN, and keeps them over a blank", async () => {
  const yard = await newYard(await freshEmbedded());
  const read = async () => {
    const [{ body, engine_liters, trim, from_vin }] = await yard.listed();
    return { body, engine_liters, trim, from_vin: from_vin.split(',') };
  };
  await yard.load([accord]);
  expect(await read()).toMatchObject({
    body: 'Coupe',
    engine_liters: 3,
    from_vin: expect.arrayContaining(['body', 'engine_liters']),
  });
  const fromYard = { body: 'Sedan', trim: 'LX', from_vin: expect.not.arrayContaining(['body']) };
  expect(await yard.load([{ ...accord, body: 'SDN', trim: 'LX' }])).toMatchObject({ updated: 1 });
  expect(await read()).toMatchObject(fromYard);
  expect(await yard.load([accord])).toMatchObject({ unchanged: 1 });
  expect(await read()).toMatchObject(fromYard);
});

onBothDatabases('vehicles stored under other rules', (freshDatabase) => {
  it('are derived afresh, once, by servers that start together', async () => {
    const db = await freshDatabase();
    const yard = await newYard(db);
    await yard.load([accord, ...numbered(2)]);
    await yard.load([accord, ...numbered(3).slice(1)]);
    const [right, { version }] = [await yard.all(), await yard.row()];
    await outdate(db);
    await Promise.all([rederiveInventory(db), rederiveInventory(db)]);
    expect(withoutVersion(await yard.all())).toEqual(withoutVersion(right));
    expect((await yard.row()).version).toBe(version + 1);
    await rederiveInventory(db, () => expect.fail('Nothing is left to do'));
  });

  it('are not taken for corrections by an import that comes first', async () => {
    const db = await freshDatabase();
    const yard = await newYard(db);
    await yard.load(numbered(1));
    await yard.load([accord, ...numbered(1)]);
    await outdate(db);
    await yard.load([{ ...accord, color: 'RED' }, ...numbered(1)]);
    expect(await yard.all()).toMatchObject([
      { model: 'Taurus' },
      { model: 'Accord', body: 'Coupe', corrected_seq: null },
    ]);
  });
});

onBothDatabases('aliases', (freshDatabase) => {
  it('rename only the vehicles and yards that they cover, with no arrival', async () => {
    const db = await freshDatabase();
    const [north, south] = [await newYard(db), await newYard(db, { name: 'South' })];
    await north.load([car({ model: 'BULL' }), car({ make: null, model: 'Ford bull' }), accord]);
    await south.load(numbered(3));
    const untouched = async () => [(await north.all())[2], await south.row(), await south.all()];
    const before = await untouched();

    expect(await saveAlias(db, BULL)).toMatchObject({ renamed: 2 });
    const renamed = { model: 'Taurus', corrected_seq: null };
    expect((await north.all()).slice(0, 2)).toMatchObject([renamed, renamed]);
    expect(await removeAlias(db, { ...BULL, listedModel: 'bull' })).toMatchObject({ renamed: 2 });
    expect((await north.all())[0].model).toBe('BULL');
    expect(await untouched()).toEqual(before);
  });

  it('are saved all together or not at all', async () => {
    const db = await freshDatabase();
    const yard = await newYard(db);
    await yard.load([car({ model: 'BULL' }), car({ make: 'BLUE OVAL' })]);
    const oval = { listedMake: 'BLUE OVAL', listedModel: '', make: 'Ford', model: '' };
    await expect(saveAliases(db, [BULL, { ...oval, make: 'Nobody' }])).rejects.toThrow(/^alias 2:/);
    expect((await yard.all())[0].model).toBe('BULL');
    await saveAliases(db, [BULL, oval]);
    const taurus = { make: 'Ford', model: 'Taurus' };
    expect(await yard.all()).toMatchObject([taurus, taurus]);
  });
});
