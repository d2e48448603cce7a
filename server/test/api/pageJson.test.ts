import { ATTRIBUTE_NAMES, vehiclePageSchema } from '@junkyard/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toVehicle, type VehicleRow } from '../../src/db/vehicleRows';
import { Dictionaries } from '../../src/search/index/dictionaries';
import type { YardVehicles } from '../../src/search/index/inventoryIndex';
import { NO_VEHICLES, updateVehicles } from '../../src/search/index/yardUpdate';
import { pageJson } from '../../src/search/replies/pageJson';
import { fuzzing } from '../support/fuzzing';

const ID = '3f0c1a52-7b1e-4c56-9d0a-2f6a8e4b7c19';
const INSTANT = Date.parse('2025-03-12T18:00:00Z');
const group = (...fields: unknown[]) => fields.join('\x1f');
const ROW: VehicleRow = {
  ...{ id: ID, seq: 1, arrival_seq: 1, first_seen_at: INSTANT, is_listed: true },
  ...{ vin: null, stock_number: null, image_url: null, earlier_dates: null },
  modelYear: group('Honda', 'Civic', 2004),
  wording: group(null, 'HONDA CIVIC'),
  attributes: group(...ATTRIBUTE_NAMES.map(() => null)),
  details: group(null, null, null),
  row: '',
  dates: group(INSTANT / 1000, 'f', 'unknown', null),
  origin: group(ID, 'f'),
};

// A stored detail is never empty, and holds no control character.
const printable = fc.string({ unit: 'binary' }).filter((text) => /^\P{Cc}+$/u.test(text));
const text = fc.option(fc.oneof(printable, fc.constant(',"vin":"\\')));
const seq = fc.oneof(fc.maxSafeNat(), fc.nat(), fc.constantFrom(1e9, 1e9 + 7, 999_999_999));
const details = fc.record({
  id: fc.uuid(),
  seq,
  arrival_seq: seq,
  first_seen_at: fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2999, 0) }),
  vin: text,
  stock_number: text,
  row_label: text,
  engine: text,
  image_url: fc.option(fc.constant('https://example.com/car.jpg'), { freq: 2 }),
});

const toRow = ({ row_label, engine, ...own }): VehicleRow => ({
  ...ROW,
  ...own,
  row: group(row_label),
  details: group(engine, null, null),
});
const asSent = (stored) => ({ ...stored, first_seen_at: new Date(stored.first_seen_at).toJSON() });
const byId = (first, second) => first.id.localeCompare(second.id);

function pageOf(dictionaries: Dictionaries, { list, records }: YardVehicles) {
  const items = Array.from(list.slot, (slot) => ({ records, slot, choices: 0 }));
  return pageJson(dictionaries, items, { total: items.length, next_page: null, head_seq: 1 });
}

test('a page gives back any text as it was stored, and outlasts the next page', async () => {
  const inventory = fc.uniqueArray(details, { maxLength: 50, selector: ({ id }) => id });
  const givesBack = fc.asyncProperty(inventory, async (stored) => {
    const dictionaries = new Dictionaries();
    const { vehicles } = await updateVehicles(NO_VEHICLES, stored.map(toRow), 0, dictionaries);
    const page = pageOf(dictionaries, vehicles);
    pageOf(dictionaries, NO_VEHICLES);
    const reply = JSON.parse(page.toString());
    expect(vehiclePageSchema.parse(reply)).toEqual(reply);
    expect(reply.items.sort(byId)).toMatchObject(stored.map(asSent).sort(byId));
    expect(reply.items).toEqual(stored.map(toRow).map(toVehicle).sort(byId));
  });
  await fc.assert(givesBack, fuzzing(1, 100));
});

test('a vehicle that changes or goes leaves the others, and the version before, as they were', async () => {
  const idOf = (number: number) => ID.slice(0, -2) + String(number).padStart(2, '0');
  const edit = fc.tuple(fc.nat(20).map(idOf), details, fc.boolean());
  const keepsEach = fc.asyncProperty(fc.array(edit, { minLength: 50 }), async (edits) => {
    const dictionaries = new Dictionaries();
    const listed = new Map<string, object>();
    let vehicles = NO_VEHICLES;
    for (const [id, stored, is_listed] of edits) {
      const [before, pageBefore] = [vehicles, pageOf(dictionaries, vehicles)];
      const row = { ...toRow(stored), id, is_listed };
      ({ vehicles } = await updateVehicles(before, [row], 0, dictionaries));
      if (is_listed) listed.set(id, asSent({ ...stored, id }));
      else listed.delete(id);
      expect(pageOf(dictionaries, before).equals(pageBefore)).toBe(true);
    }
    const { items } = JSON.parse(pageOf(dictionaries, vehicles).toString());
    expect(items.sort(byId)).toMatchObject([...listed.values()].sort(byId));
  });
  await fc.assert(keepsEach, fuzzing(1, 20));
});

test('years of imports leave nothing behind of the vehicles that have gone', async () => {
  const dictionaries = new Dictionaries();
  let vehicles = NO_VEHICLES;
  let last = ROW;
  const sizes = [];
  for (let count = 1; count <= 1000; count++) {
    const next = { ...ROW, id: crypto.randomUUID(), seq: count, first_seen_at: INSTANT + count };
    const rows = [{ ...last, is_listed: false }, next];
    ({ vehicles } = await updateVehicles(vehicles, rows, 0, dictionaries));
    last = next;
    const { bytes, starts } = vehicles.records;
    sizes.push([bytes.length, starts.length, dictionaries.inOrder.flatMap((one) => one.texts())]);
  }
  expect(sizes.at(-1)).toEqual(sizes[0]);
  expect(JSON.parse(pageOf(dictionaries, vehicles).toString()).items).toEqual([toVehicle(last)]);
});
