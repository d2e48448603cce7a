import { DAY_MS } from '@junkyard/contract';
import { DateTime } from 'luxon';
import type { Database } from '../../src/db/tables';
import { importSnapshot, upsertYards, type Listing, type YardRecord } from '../../src/inventory';
import { changeInventory, touchYards } from '../../src/inventory/change';
import type { Stays } from '../../src/inventory/stays/learn';

/** A listing whose date may be given as an age, which is then what the app shows for it. */
export type SeedCar = Listing & { age?: number };

/** The day in `zone` whose start lies `age` whole days before now. */
export function dated({ age, ...listing }: SeedCar, zone: string): Listing {
  if (age === undefined) return listing;
  const now = Date.now();
  let day = DateTime.fromMillis(now - age * DAY_MS, { zone }).startOf('day');
  // The day on which the clocks go back has a 25th hour.
  if (now - day.toMillis() >= (age + 1) * DAY_MS && age > 0) day = day.plus({ days: 1 });
  return { ...listing, added_on: day.toISODate() };
}

function car(
  stock_number: string,
  year: number,
  make: string,
  model: string,
  color: string,
  row_label: string,
  age?: number,
  more?: Partial<Listing>,
): SeedCar {
  return { stock_number, year, make, model, color, row_label, age, ...more };
}

/** Made-up serials on real codes. R1 is a 1.6 L coupe, and the other vehicles have no VIN. */
const VINS = {
  civicSedan1997: { vin: '2HGEJ6670VH045678' },
  civicHatchback1998: { vin: '2HGEJ6344WH056789' },
  civicSedan2000: { vin: '1HGEJ6675YL023456' },
  civicCoupe2004: { vin: '1HGEM22914L034567' },
  silverado53With2wd: { vin: '1GCEC14T01Z189012' },
  silverado53With4wd: { vin: '2GCEK19T931167890' },
  sierra48With2wd: { vin: '1GTEC14VX5Z178901' },
  sierra53With4wd: { vin: '1GTEK19T63E190123' },
  f150With4wd: { vin: '1FTPW14594K201234' },
};

const FILLER_MODELS = [
  ['Ford', 'Taurus'],
  ['Toyota', 'Camry'],
  ['Nissan', 'Altima'],
] as const;
const FILLER_COLORS = ['White', 'Black', 'Silver', 'Blue'];

/** 120 cars, 40 of each model and 30 of each colour, from 8 to 67 days old. */
const filler = Array.from({ length: 120 }, (_, index) => {
  const [make, model] = FILLER_MODELS[index % 3];
  const [year, row, age] = [2001 + (index % 10), `${50 + (index % 20)}`, 8 + (index % 60)];
  return car(`F${index + 1}`, year, make, model, FILLER_COLORS[index % 4], row, age);
});

interface SeedYard {
  yard: YardRecord;
  cars: SeedCar[];
  /** How many days ago its list was imported. */
  listAge?: number;
  /** How many days before that the same list was first imported. */
  frozenFor?: number;
  /** As if learned from a history. */
  stays?: Stays;
}

const PACIFIC = 'America/Los_Angeles';

/** Fictional yards. Distances are from Sacramento, CA (38.582, -121.494). */
const SEED: SeedYard[] = [
  {
    // 5 mi, 126 cars, of which R3 and 80 of the filler may leave soon
    yard: {
      name: 'River Bend Auto Salvage',
      chain: 'River Bend',
      address: '100 Levee Road, Sacramento, CA',
      lat: 38.654,
      lng: -121.494,
      timezone: PACIFIC,
      phone: '(916) 555-0142',
      hours: 'Daily 8:00–17:00',
      website: 'https://riverbend.example',
    },
    stays: { typical_stay_days: 35, leaving_after_days: 28 },
    cars: [
      car('R1', 1998, 'HONDA', 'CIVIC', 'Red', '12', 0, {
        trim: 'EX',
        vin: '1HGEJ814XWL012345',
        engine: '1.6L I4',
        transmission: 'Manual',
      }),
      car('R2', 2000, 'HONDA', 'CIVIC', 'Silver', '14', 3, VINS.civicSedan2000),
      car('R3', 1996, 'HONDA', 'CIVIC', 'Green', '15', 30),
      car('R4', 2004, 'HONDA', 'CIVIC', 'Blue', '16', 7, VINS.civicCoupe2004),
      car('R5', 2003, 'CHEVROLET', 'SILVERADO 1500', 'White', '31', 4, VINS.silverado53With4wd),
      car('R6', 1999, 'HONDA', 'ACCORD', 'Gold', '18', 12),
      ...filler,
    ],
  },
  {
    // 20 mi, 4 cars
    yard: {
      name: 'Oak Hollow Pick-a-Part',
      address: '2200 Quarry Lane, Lincoln, CA',
      lat: 38.871,
      lng: -121.494,
      timezone: PACIFIC,
    },
    cars: [
      car('O1', 1997, 'Honda', 'Civic', 'Black', '3', 1, VINS.civicSedan1997),
      car('O2', 1999, 'Honda', 'Civic', 'Red', '4', 4),
      car('O3', 2005, 'GMC', 'Sierra 1500', 'Grey', '27', 2, VINS.sierra48With2wd),
      car('O4', 1992, 'Mazda', 'Miata', 'Red', '8', 9),
    ],
  },
  {
    // 60 mi, 3 cars, at the same point as the next
    yard: {
      name: 'Twin Gates Cars',
      address: '9 Junction Way, Tracy, CA',
      lat: 37.714,
      lng: -121.494,
      timezone: PACIFIC,
    },
    cars: [
      car('T1', 1998, 'Honda', 'Civic', 'White', 'A2', 7, VINS.civicHatchback1998),
      car('T2', 1995, 'Mazda', 'MX-5 Miata', 'Blue', 'A5', 31),
      car('T3', 2006, 'Toyota', 'Corolla', 'Beige', 'B1', 5),
    ],
  },
  {
    // 60 mi, 3 cars
    yard: {
      name: 'Twin Gates Trucks',
      address: '9 Junction Way, Tracy, CA',
      lat: 37.714,
      lng: -121.494,
      timezone: PACIFIC,
    },
    cars: [
      car('K1', 2001, 'Chevy', 'Silverado 1500', 'Red', 'T1', 6, VINS.silverado53With2wd),
      car('K2', 2003, 'GMC', 'Sierra 1500', 'Black', 'T2', 10, VINS.sierra53With4wd),
      car('K3', 2004, 'Ford', 'F-150', 'Blue', 'T4', 2, VINS.f150With4wd),
    ],
  },
  {
    // 111 mi, 2 cars, and a list that is stale
    yard: {
      name: 'High Desert Wreckers',
      address: '48 Sage Flat Road, Reno, NV',
      lat: 39.53,
      lng: -119.814,
      timezone: PACIFIC,
    },
    listAge: 5,
    cars: [
      car('H1', 1996, 'Honda', 'Civic', 'Blue', '40', 20),
      car('H2', 2008, 'Subaru', 'Outback', 'Green', '41', 15),
    ],
  },
  {
    // 1,790 mi, 3 cars, of which the yard gives no dates, on a list that is frozen
    yard: { name: 'Lakeside U-Pull', lat: 41.85, lng: -87.65, timezone: 'America/Chicago' },
    frozenFor: 12,
    cars: [
      car('L1', 2000, 'Honda', 'Civic', 'Grey', '7'),
      car('L2', 1948, 'Ford', 'F-1', 'Brown', '1'),
      car('L3', 2010, 'Toyota', 'Prius', 'White', '9'),
    ],
  },
  {
    // 2,460 mi, 2 cars
    yard: {
      name: 'Island Auto Recyclers',
      address: '77 Harbor Loop, Honolulu, HI',
      lat: 21.307,
      lng: -157.858,
      timezone: 'Pacific/Honolulu',
    },
    cars: [
      car('I1', 1999, 'Honda', 'Civic', 'Yellow', '2', 2),
      car('I2', 2002, 'Toyota', 'Tacoma', 'Silver', '5', 1),
    ],
  },
];

export async function loadSeed(db: Database, sample: boolean) {
  for (const { yard, cars, listAge = 0, frozenFor, stays } of SEED) {
    const [outcome] = await upsertYards(db, [yard], { sample });
    if (outcome.outcome === 'refused') throw new Error(outcome.reason);
    const listings = cars.map((one) => dated(one, yard.timezone ?? PACIFIC));
    for (const age of frozenFor ? [listAge + frozenFor, listAge] : [listAge]) {
      const as_of = new Date(Date.now() - age * DAY_MS).toISOString();
      await importSnapshot(db, outcome.id, { listings, as_of });
    }
    if (stays) await changeInventory(db, (change) => touchYards(change, [outcome.id], stays));
  }
}
