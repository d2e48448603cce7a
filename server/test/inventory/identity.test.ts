import { expect, it } from 'vitest';
import { freshEmbedded } from '../support/databases';
import { car, newYard, numbered } from './yardUnderTest';

const VINS = ['1FAFP55U42A100231', '1HGEJ6670WL048866', '2T1BR32E85C907714'];
const taurus = car({ row_label: '14' });
const civic = car({ year: 1998, make: 'HONDA', model: 'CIVIC', row_label: '22' });
const corolla = car({ year: 2005, make: 'TOYOTA', model: 'COROLLA', row_label: '3' });
const three = [taurus, civic, corolla];
const withStock = three.map((one, index) => ({ ...one, stock_number: `00${index + 1}` }));
const withVin = three.map((one, index) => ({ ...one, vin: VINS[index] }));
const withBoth = withStock.map((one, index) => ({ ...one, vin: VINS[index] }));

const emptyYard = async () => newYard(await freshEmbedded());

it('counts identical rows, and keeps their ids as their number changes', async () => {
  const yard = await emptyYard();
  await yard.load([taurus, taurus, civic]);
  const [first, second] = await yard.ids();
  expect(await yard.load([taurus, taurus, taurus])).toMatchObject({
    added: 1,
    removed: 1,
    unchanged: 2,
  });
  expect((await yard.ids()).slice(0, 2)).toEqual([first, second]);
  await yard.load([taurus]);
  expect(await yard.ids()).toEqual([first]);
});

const FORMS = {
  'no ids': three,
  'no ids or rows': three.map((one) => ({ ...one, row_label: null })),
  'stock numbers': withStock,
  'stock numbers that lost their zeros': withStock.map((one) => ({
    ...one,
    stock_number: one.stock_number.slice(2),
  })),
  'one stock number on every row': three.map((one) => ({ ...one, stock_number: 'BATCH7' })),
  VINs: withVin,
  both: withBoth,
  'no makes': withBoth.map((one) => ({ ...one, make: null })),
};

it.each(Object.entries(FORMS))(
  'keeps every id from a file with %s to any other',
  async (_, first) => {
    const db = await freshEmbedded();
    for (const [name, second] of Object.entries(FORMS)) {
      const yard = await newYard(db, { name });
      await yard.load(first);
      const ids = await yard.ids();
      await yard.load(second.toReversed());
      expect(await yard.ids(), name).toEqual(ids);
    }
  },
);

it('follows a car by its VIN when the yard renumbers its stock', async () => {
  const yard = await emptyYard();
  await yard.load(withBoth);
  const ids = await yard.ids();
  await yard.load(
    withBoth.map((one, index) => ({ ...one, stock_number: `00${((index + 1) % 3) + 1}` })),
  );
  expect((await yard.listed()).map(({ id, vin }) => [id, vin])).toEqual(
    ids.map((id, index) => [id, VINS[index]]),
  );
});

it('takes one changed fact as a correction, and two as another car with the same number', async () => {
  const yard = await emptyYard();
  await yard.load([{ ...taurus, stock_number: 'A' }]);
  expect(await yard.load([{ ...taurus, stock_number: 'A', year: 2003 }])).toMatchObject({
    updated: 1,
  });
  expect(await yard.load([{ ...civic, stock_number: 'A' }])).toMatchObject({
    added: 1,
    removed: 1,
  });
});

it('keeps two cars that share a stock number apart, and one car listed twice as one', async () => {
  const yard = await emptyYard();
  const twins = [
    { ...taurus, stock_number: 'A' },
    { ...civic, stock_number: 'A' },
  ];
  const twice = { ...corolla, stock_number: 'B' };
  expect(await yard.load([...twins, twice, twice])).toMatchObject({ added: 3, repeated: 1 });
  const [, civicId, corollaId] = await yard.ids();
  await yard.load([{ ...twins[1], row_label: '9' }, twice]);
  expect(await yard.ids()).toEqual([civicId, corollaId]);
});

it('does not merge cars on a placeholder VIN', async () => {
  const yard = await emptyYard();
  expect(
    await yard.load([taurus, taurus, civic].map((one) => ({ ...one, vin: 'NONE' }))),
  ).toMatchObject({ added: 3 });
  expect((await yard.listed()).map(({ vin }) => vin)).toEqual([null, null, null]);
});

it('brings back a numbered car at any time, as the same car and no arrival', async () => {
  const yard = await emptyYard();
  await yard.load(withStock);
  const before = await yard.listed();
  for (let day = 0; day < 3; day++) await yard.load(withStock.slice(1));
  expect(await yard.load(withStock)).toMatchObject({ added: 0, relisted: 1 });
  expect((await yard.listed())[0]).toMatchObject({
    id: before[0].id,
    is_arrival: false,
  });
});

it('brings back a car with no id after one missed snapshot only, and only in its row', async () => {
  const yard = await emptyYard();
  await yard.load([taurus, civic]);
  await yard.load([civic]);
  expect(await yard.load([taurus, civic])).toMatchObject({ added: 0, relisted: 1 });
  await yard.load([civic]);
  await yard.load([civic]);
  expect(await yard.load([taurus, civic])).toMatchObject({ added: 1, relisted: 0 });
  expect(await yard.load([{ ...taurus, row_label: '15' }, civic])).toMatchObject({
    added: 1,
    removed: 1,
  });
});

it('never wipes a known value with a blank', async () => {
  const yard = await emptyYard();
  const details = {
    trim: 'SE',
    color: 'RED',
    engine: '3.0L',
    transmission: 'AT',
    image_url: 'https://example.com/a.jpg',
  };
  await yard.load([{ ...withBoth[0], ...details, added_on: '2025-05-20' }]);
  const [{ fingerprint, version, ...known }] = await yard.listed();
  expect(await yard.load([{ year: 2002, stock_number: '001' }])).toMatchObject({
    updated: 0,
    unchanged: 1,
  });
  expect(await yard.listed()).toEqual([
    { ...known, fingerprint: expect.not.stringContaining(fingerprint), version: version + 1 },
  ]);
});

it.each([
  ['its stock number', withStock, { cells: ['2'], stock_number: '2', model: 'CIVIC' }],
  ['its VIN', withVin, { cells: [], vin: VINS[1], model: null }],
  ['its model and row', three, { cells: [], model: 'Civic', row_label: '22' }],
  ['its row alone', three, { cells: [], model: null, row_label: '22' }],
  ['a shifted stock number', withStock, { cells: ['X', 'Y', '002'] }],
  ['a shifted model', three, { cells: ['HONDA', 'CIVIC', '22'] }],
])('keeps only the car of a skipped row, known by %s', async (_, cars, unread) => {
  const yard = await emptyYard();
  await yard.load(cars);
  expect(await yard.load([cars[0]], { unread: [unread] })).toMatchObject({
    removed: 1,
    unchanged: 2,
  });
  expect((await yard.listed()).map(({ model }) => model)).toEqual(['Taurus', 'Civic']);
});

it('lets cars go when the skipped row is only a heading', async () => {
  const yard = await emptyYard();
  await yard.load(three);
  expect(await yard.load([taurus], { unread: [{ cells: ['HONDA'], model: null }] })).toMatchObject({
    removed: 2,
  });
});

it('lets a car go when the skipped row is another car of its model', async () => {
  const yard = await emptyYard();
  await yard.load(numbered(2));
  const unread = [{ cells: ['S9', 'TAURUS'], stock_number: 'S9', model: 'TAURUS' }];
  expect(await yard.load(numbered(1), { unread })).toMatchObject({ removed: 1 });
});
