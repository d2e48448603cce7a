import { distanceKm, KM_PER_MILE } from '@junkyard/contract';
import { describe, expect, it } from 'vitest';
import { foldColor, loadCatalogue } from '../../src/catalogue';
import { makesOfVin, yearOfVin } from '../../src/catalogue/vin';
import { generationsOf } from '../../src/generations';
import { listingSchema, yardRecordSchema } from '../../src/inventory/records';
import { sampleStock, sampleYards } from '../../src/sample';
import { seeded } from '../../src/sample/chance';
import { CAR_KINDS } from '../../src/sample/tables';
import { checkDigit, sampleVin } from '../../src/sample/vin';
import { vinPattern } from '../../src/suggest';

const DAY = '2026-03-14';
const catalogue = loadCatalogue();
const yards = sampleYards(60);
const share = (items, test) => items.filter(test).length / items.length;
const kindYears = CAR_KINDS.flatMap((kind) =>
  Array.from({ length: kind.years.year_to - kind.years.year_from + 1 }, (_, index) => ({
    ...kind,
    year: kind.years.year_from + index,
  })),
);
const nameOf = ({ year, make, model }) => `${year} ${make} ${model}`;

describe('sample yards', () => {
  it('are valid, differ in name and code, and have fictional phones, up to 600', () => {
    const records = sampleYards(600).map(({ record }) => yardRecordSchema.parse(record));
    expect(new Set(records.map(({ name }) => name)).size).toBe(600);
    expect(new Set(records.map(({ code }) => code)).size).toBe(600);
    expect(records.filter(({ phone }) => !/^\(\d{3}\) 555-01\d\d$/.test(phone))).toEqual([]);
    expect(records.slice(0, 60)).toEqual(yards.map(({ record }) => record));
  });

  it('mostly have two or more others within 50 miles', () => {
    const nearby = ({ record }) =>
      yards.filter((other) => distanceKm(record, other.record) <= 50 * KM_PER_MILE).length - 1;
    expect(share(yards, (yard) => nearby(yard) >= 2)).toBeGreaterThan(0.7);
  });

  it('lie in both countries, and a few are stale', () => {
    const regions = yards.map(({ record }) => record.address.slice(-2));
    expect(regions).toEqual(expect.arrayContaining(['CA', 'NY', 'FL', 'WA', 'ON', 'BC']));
    expect(yards.filter(({ daysBehind }) => daysBehind >= 3)).toHaveLength(4);
  });
});

describe('every kind of sample car, in each of its years', () => {
  it('was in production', () => {
    const unsold = kindYears.filter(
      ({ make, model, year }) =>
        !generationsOf(make, model).some((one) => one.year_from <= year && year <= one.year_to),
    );
    expect(unsold.map(nameOf)).toEqual([]);
  });

  it('is found under its own name, however its yard words it', () => {
    const lost = kindYears.filter(({ make, model, year, yard_wording }) =>
      [model, yard_wording || model].some((wording) => {
        const car = catalogue.resolveListing({ make, model: wording, year });
        return catalogue.matcher(make, model)(car.make, car.model) !== 'exact';
      }),
    );
    expect(lost.map(nameOf)).toEqual([]);
  });

  it('has a VIN of its maker and its year, or a short one before 1981', () => {
    const wrong = kindYears.filter(({ make, year, vin_prefix }, design) => {
      const vin = sampleVin({ prefix: vin_prefix, year, design }, seeded(design));
      if (year < 1981) return vin.length >= 17;
      const isMakers = makesOfVin(vin).some(({ name }) => name === make);
      return !isMakers || yearOfVin(vin) !== year || vin[8] !== checkDigit(vin);
    });
    expect(wrong.map(nameOf)).toEqual([]);
  });
});

it('works out check digits as the standard does', () => {
  expect(['1M8GDM9AXKP042788', '1HGCM82633A004352'].map(checkDigit)).toEqual(['X', '3']);
});

describe('sample stock', () => {
  const listings = yards
    .slice(0, 12)
    .flatMap((yard) => sampleStock(yard, { cars: 1000, day: DAY }));
  const cars = listings.map((listing) => ({ ...listing, ...catalogue.resolveListing(listing) }));

  it('has the size asked for, in records that the loader takes', () => {
    expect(listings).toHaveLength(12_000);
    expect(listings.filter((listing) => !listingSchema.safeParse(listing).success)).toEqual([]);
    expect(cars.filter(({ recognised }) => !recognised)).toEqual([]);
    expect(cars.filter(({ color }) => color && !foldColor(color))).toEqual([]);
  });

  it('is the same each time', () => {
    expect(sampleStock(yards[0], { cars: 1000, day: DAY })).toEqual(listings.slice(0, 1200));
  });

  it('is mostly common cars, with a few classics and early Miatas', () => {
    const shareOf = (name) => share(cars, ({ model }) => model === name);
    expect(shareOf('F-150')).toBeGreaterThan(0.03);
    expect(shareOf('Camry')).toBeGreaterThan(3 * shareOf('Mustang'));
    expect(share(cars, ({ year }) => year >= 1998 && year <= 2014)).toBeGreaterThan(0.85);
    expect(cars.some(({ year }) => year < 1975)).toBe(true);
    expect(cars.some(({ model, year }) => model === 'MX-5 Miata' && year <= 1997)).toBe(true);
  });

  it('arrives up to the day itself, with a few cars undated', () => {
    const dates = listings.flatMap(({ added_on }) => added_on ?? []).sort();
    expect(dates.at(-1)).toBe(DAY);
    expect(dates[0] < '2025-12-01').toBe(true);
    expect(share(listings, ({ added_on }) => !added_on)).toBeCloseTo(0.01, 2);
  });

  it('shares a VIN pattern only among cars of one model', () => {
    const models = new Map();
    for (const { vin, model } of cars.filter((car) => vinPattern(car.vin ?? null))) {
      models.set(vinPattern(vin), new Set(models.get(vinPattern(vin))).add(model));
    }
    expect(models.size).toBeLessThan(cars.length / 2);
    expect([...models.values()].filter((names) => names.size > 1)).toEqual([]);
  });

  it("replaces the share asked for by the next day, with that day's arrivals", () => {
    const on = (day) => sampleStock(yards[0], { cars: 5000, day, dailyTurnover: 0.05 });
    const before = new Map(on(DAY).map((car) => [car.stock_number, car]));
    const after = on('2026-03-15');
    const arrived = after.filter(({ stock_number }) => !before.has(stock_number));
    const stayed = after.filter(({ stock_number }) => before.has(stock_number));
    expect(arrived.length / after.length).toBeCloseTo(0.05, 2);
    expect(new Set(arrived.flatMap(({ added_on }) => added_on ?? []))).toEqual(
      new Set(['2026-03-15']),
    );
    expect(stayed).toEqual(stayed.map(({ stock_number }) => before.get(stock_number)));
  });
});
