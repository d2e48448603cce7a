import fc from 'fast-check';
import { expect, it } from 'vitest';
import { onBothDatabases } from '../support/databases';
import { newYard } from './yardUnderTest';
import { fuzzing } from '../support/fuzzing';

const MODELS = [
  { year: 2002, make: 'FORD', model: 'TAURUS' },
  { year: 1998, make: 'HONDA', model: 'CIVIC' },
];
/** Eight cars with stock numbers, four with only a VIN, and four kinds with neither. */
const KINDS = Array.from({ length: 16 }, (_, index) => ({
  ...(index < 12 ? { ...MODELS[index % 2], year: 1990 } : MODELS[index % 2]),
  row_label: `${index >> 1}`,
  stock_number: index < 8 ? `S${index}` : null,
  vin: index >= 8 && index < 12 ? `1FAFP55U42A1002${String(index).padStart(2, '0')}` : null,
}));
const hasId = (kind: number) => kind < 12;

const snapshot = fc
  .array(fc.record({ kind: fc.nat(15), color: fc.constantFrom('Red', 'Blue', null) }), {
    maxLength: 24,
    size: 'max',
  })
  .map((rows) =>
    rows.filter(
      ({ kind }, index) => !hasId(kind) || rows.findIndex((row) => row.kind === kind) === index,
    ),
  )
  .map((rows) => rows.map((row) => (hasId(row.kind) ? row : { ...row, color: null })));

interface ModelCar {
  kind: number;
  color: string | null;
  arrival: boolean;
  missed: number;
}

/** The rules in their simplest form: a row takes the first free car of its kind. */
function replay(
  cars: ModelCar[],
  rows: { kind: number; color: string | null }[],
  isFirst: boolean,
) {
  const counts = { added: 0, updated: 0, removed: 0, relisted: 0, unchanged: 0 };
  const seen = new Set<ModelCar>();
  for (const { kind, color } of rows) {
    const [known] = cars
      .filter((one) => one.kind === kind && !seen.has(one) && (hasId(kind) || one.missed <= 1))
      .sort((a, b) => a.missed - b.missed);
    const changes = color !== null && color !== known?.color;
    counts[!known ? 'added' : known.missed ? 'relisted' : changes ? 'updated' : 'unchanged'] += 1;
    const one = known ?? { kind, color, arrival: !isFirst, missed: 0 };
    if (!known) cars.push(one);
    seen.add(Object.assign(one, { color: color ?? one.color, missed: 0 }));
  }
  for (const one of cars) if (!seen.has(one) && ++one.missed === 1) counts.removed += 1;
  return counts;
}

onBothDatabases('a random history of snapshots', (freshDatabase) => {
  it('ends each day as a simple model does, with no id ever changed', async () => {
    const db = await freshDatabase();
    let yards = 0;
    const property = fc.asyncProperty(
      fc.array(snapshot, { minLength: 3, maxLength: 7 }),
      async (history) => {
        const yard = await newYard(db, { name: `Yard ${++yards}` });
        const model: ModelCar[] = [];
        let ids: string[] = [];
        for (const [day, rows] of history.entries()) {
          const listings = rows.map(({ kind, color }) => ({ ...KINDS[kind], color }));
          expect(await yard.load(listings, { force: true })).toMatchObject(
            replay(model, rows, day === 0),
          );
          const stored = await yard.all();
          expect(
            stored.map((one) => [
              one.row_label,
              one.color,
              one.is_arrival,
              one.removed_at === null,
            ]),
          ).toEqual(
            model.map((one) => [
              KINDS[one.kind].row_label,
              one.color,
              one.arrival,
              one.missed === 0,
            ]),
          );
          expect(stored.slice(0, ids.length).map(({ id }) => id)).toEqual(ids);
          ids = stored.map(({ id }) => id);
        }
      },
    );
    await fc.assert(property, fuzzing(3, 25));
  });
});
