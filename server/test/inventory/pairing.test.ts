import { expect, it } from 'vitest';
import type { Listing } from '../../src/inventory';
import { freshEmbedded } from '../support/databases';
import { car, newYard } from './yardUnderTest';

const [MAY_2, MAY_9] = ['2025-05-02', '2025-05-09'];
const undated = car({ year: 1998, make: 'DODGE', model: 'RAM PICKUP', row_label: '24' });
const dated = { ...undated, added_on: MAY_2 };

async function importBoth(first: Listing[], second: Listing[]) {
  const yard = await newYard(await freshEmbedded());
  await yard.load(first);
  const before = await yard.ids();
  const result = await yard.load(second);
  return { before, result, after: await yard.listed() };
}

it.each<[string, Listing, Partial<Listing>]>([
  ['moves and keeps its date', dated, { row_label: '31' }],
  ['is named more fully', dated, { model: 'RAM 1500' }],
  ['is named more fully in its row, with no date', undated, { model: 'RAM 1500' }],
  ['moves and is named more fully', dated, { model: 'RAM 1500', row_label: '31' }],
  ['gets the model that it lacked', { ...undated, model: null }, { model: 'DAKOTA' }],
  ['gets more of an unknown name', { ...undated, model: 'ZORB' }, { model: 'ZORB XQ' }],
  ['has its model corrected', dated, { model: 'DAKOTA' }],
  ['has its year corrected', dated, { year: 1999 }],
  ['gets its whole place', { ...undated, row_label: 'L' }, { row_label: 'Z3-L-08' }],
])('keeps the id of a vehicle with no number that %s', async (_, first, change) => {
  const { before, result, after } = await importBoth([first], [{ ...first, ...change }]);
  expect(result).toMatchObject({ added: 0, removed: 0, updated: 1 });
  expect(after.map(({ id }) => id)).toEqual(before);
});

it.each<[string, Listing, Partial<Listing>]>([
  ['another row and no date', undated, { row_label: '31' }],
  ['another row and date', dated, { row_label: '31', added_on: MAY_9 }],
  ['a fuller name and another date', dated, { model: 'RAM 1500', added_on: MAY_9 }],
  ['a fuller name, another row and no date', undated, { model: 'RAM 1500', row_label: '31' }],
  ['another model and no date', undated, { model: 'DAKOTA' }],
  ['another model and year', dated, { model: 'DAKOTA', year: 2001 }],
  ['another model and row', dated, { model: 'DAKOTA', row_label: '31' }],
  [
    'a longer name of another model',
    car({ make: 'JEEP', model: 'CHEROKEE', row_label: '2' }),
    { model: 'GRAND CHEROKEE' },
  ],
  ['another stock number', { ...dated, stock_number: 'A' }, { stock_number: 'B' }],
])('takes a listing with %s for an arrival', async (_, first, change) => {
  const { result } = await importBoth([first], [{ ...first, ...change }]);
  expect(result).toMatchObject({ added: 1, removed: 1 });
});

it('follows a moved vehicle when its like takes its place', async () => {
  const moved = { ...dated, row_label: '31' };
  const { before, after } = await importBoth([dated], [{ ...dated, added_on: MAY_9 }, moved]);
  expect(after).toMatchObject([
    { id: before[0], row_label: '31' },
    { row_label: '24', is_arrival: true },
  ]);
});

it('knows a vehicle with no number by its date when it returns within a week', async () => {
  const yard = await newYard(await freshEmbedded());
  for (const list of [[dated, car()], [car()], [car()], [car()]]) await yard.load(list);
  expect(await yard.load([dated, car()])).toMatchObject({ added: 0, relisted: 1 });
});

it('drops a stock number that turns out to be the engine', async () => {
  const { before, after } = await importBoth(
    [{ ...undated, stock_number: 'V8' }],
    [{ ...undated, engine: 'V8' }],
  );
  expect(after).toMatchObject([{ id: before[0], stock_number: null, cylinders: 8 }]);
});
