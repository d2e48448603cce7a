import { distanceKm, KM_PER_MILE } from '@junkyard/contract';
import { describe, expect, it } from 'vitest';
import { foldColor, loadCatalogue } from '../../src/catalogue';
import { generationsOf } from '../../src/generations';
import { listingSchema, yardRecordSchema } from '../../src/inventory/records';
import { sampleSnapshot, sampleYards } from '../../src/sample';
import { VEHICLE_KINDS } from '../../src/sample/tables';
import { decodeVin } from '../../src/vin';

const DAY = '2026-03-14';
const catalogue = loadCatalogue();
const yards = sampleYards(60);
const share = (items, test) => items.filter(test).length / items.length;
const kindYears = VEHICLE_KINDS.flatMap((kind) =>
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
});

describe('a sample inventory', () => {
  const listings = yards
    .slice(0, 12)
    .flatMap((yard) => sampleSnapshot(yard, { vehicles: 1000, day: DAY }));
  const cars = listings.map((listing) => ({ ...listing, ...catalogue.resolveListing(listing) }));

  it('has the size asked for, in records that the importer takes', () => {
    expect(listings).toHaveLength(12_000);
    expect(listings.filter((listing) => !listingSchema.safeParse(listing).success)).toEqual([]);
    expect(cars.filter(({ recognised }) => !recognised)).toEqual([]);
    expect(cars.filter(({ color }) => color && !foldColor(color))).toEqual([]);
  });

  it('is the same each time', () => {
    expect(sampleSnapshot(yards[0], { vehicles: 1000, day: DAY })).toEqual(listings.slice(0, 1200));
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

  it('has VINs that decode to the facts that the yard lists', () => {
    const decoded = cars
      .filter(({ vin }) => vin?.length === 17)
      .map((car) => ({ car, facts: decodeVin(car.vin, car) }));
    expect(decoded.length / cars.length).toBeGreaterThan(0.9);
    const contradicts = ({ car, facts }) =>
      !facts ||
      !catalogue.matcher(car.make, car.model)(facts.make, facts.model) ||
      (car.engine && facts.engine_liters && parseFloat(car.engine) !== facts.engine_liters);
    expect(decoded.filter(contradicts).map(({ car }) => `${nameOf(car)} ${car.vin}`)).toEqual([]);
  });

  it("replaces the share asked for by the next day, with that day's arrivals", () => {
    const on = (day) => sampleSnapshot(yards[0], { vehicles: 5000, day, dailyTurnover: 0.05 });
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
