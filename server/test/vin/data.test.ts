import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { loadCatalogue } from '../../src/catalogue';
import { seeded } from '../../src/sample/chance';
import { sampleBuild } from '../../src/sample/vin';
import { decodeVin, engineCodes, offeredAttributes } from '../../src/vin';
import { namesSchema, readByMake } from '../../src/vin/ruleFiles';

const catalogue = loadCatalogue();
const offered = (name: string, year_from: number, year_to: number) =>
  offeredAttributes((make, model) => `${make} ${model}` === name, { year_from, year_to });

describe('what a model came in', () => {
  it('is its own, though its maker files one list for all models', () => {
    expect(offered('Chevrolet Silverado 1500', 1999, 2006)).toMatchObject({
      body: ['Pickup'],
      engine_liters: [4.3, 4.8, 5.3, 6],
      drive: ['2WD', '4WD'],
    });
    expect(offered('Chevrolet Impala', 2000, 2005)).toMatchObject({
      body: ['Sedan'],
      engine_liters: [3.4, 3.8],
      drive: ['2WD'],
    });
  });

  it('follows the years, and is empty when not known', () => {
    expect(offered('Honda Civic', 2006, 2011).body).toEqual(['Coupe', 'Sedan']);
    expect(offered('Honda Civic', 1996, 2000).body).toContain('Hatchback');
    expect(offered('Honda Civic', 1973, 1979).body).toEqual([]);
  });
});

it('has engine codes, and none of the prose around them', () => {
  const codes = [...engineCodes()];
  expect(codes).toEqual(expect.arrayContaining(['LM7', 'K24A4', '2AZ-FE', 'VQ35DE']));
  expect(codes.filter((code) => !/^[A-Z\d-]{2,10}$/.test(code))).toEqual([]);
});

it("writes the tables and the rules in the catalogue's names", () => {
  const models = new Map(
    catalogue.makes().map((make) => [make, catalogue.models(make).map(({ name }) => name)]),
  );
  const strangers: string[] = [];
  offeredAttributes((make, model) => {
    if (!models.get(make)?.includes(model)) strangers.push(`${make} ${model}`);
    return false;
  }, {});

  const rulesSchema = z.array(z.object({ models: namesSchema.default([]) }));
  const ruled = [
    ...readByMake('models', z.record(z.string(), z.string())).flatMap(([, lines]) =>
      Object.keys(lines).flatMap((names) => namesSchema.parse(names)),
    ),
    ...['drive', 'corrections'].flatMap((file) =>
      readByMake(file, rulesSchema).flatMap(([, rules]) => rules.flatMap((rule) => rule.models)),
    ),
  ];
  const known = [...models.values()].flat();
  strangers.push(
    ...ruled.filter((name) => !known.some((each) => `${each} `.startsWith(`${name} `))),
  );
  expect([...new Set(strangers)]).toEqual([]);
});

it('makes sample VINs that decode to their own vehicle and engine', () => {
  const truck = { make: 'Chevrolet', model: 'Silverado 1500', year: 2003 };
  const chance = seeded(1);
  const vins = Array.from(
    { length: 40 },
    () => sampleBuild({ ...truck, engine: '5.3L V8' }, chance).vin,
  );
  const decoded = vins.map((vin) => decodeVin(vin, truck));
  for (const each of decoded) expect(each).toMatchObject({ ...truck, engine_liters: 5.3 });
  expect(new Set(decoded.map((each) => each?.drive))).toEqual(new Set(['2WD', '4WD']));
  expect(new Set(vins).size).toBe(vins.length);
});
