import { hash } from 'node:crypto';
import { cleanVin, foldColor, type Catalogue } from '../catalogue';
import type { VehicleTable } from '../db/tables';
import type { Listing } from './records';

export const DETAILS = [
  'listed_trim',
  'color',
  'vin',
  'row_label',
  'stock_number',
  'engine',
  'transmission',
  'image_url',
] as const;

type ListedNames = Pick<
  VehicleTable,
  'listed_make' | 'listed_model' | 'listed_trim' | 'year' | 'vin'
>;

export const FINGERPRINT_LENGTH = 12;

type CatalogueNames = Pick<VehicleTable, 'make' | 'model' | 'trim'>;

/** Everything that a listing says about a car, but its date. */
export type Description = ListedNames &
  CatalogueNames &
  Pick<VehicleTable, (typeof DETAILS)[number]>;

export interface ListedCar extends Description {
  added_on: string | null;
  recognised: boolean;
  fingerprint: string;
}

export function nameCar(
  car: ListedNames,
  catalogue: Catalogue,
): CatalogueNames & { recognised: boolean } {
  const { make, model, trim, recognised } = catalogue.resolveListing({
    make: car.listed_make,
    model: car.listed_model,
    year: car.year,
    vin: car.vin,
  });
  return { make, model, trim: car.listed_trim ?? trim, recognised };
}

/** One string for all of a description: two that differ in anything get different ones. */
export function describe(car: Description): string {
  let text = `${car.year}\t${car.listed_make}\t${car.listed_model}\t${car.make}\t${car.model}\t${car.trim ?? ''}`;
  for (const detail of DETAILS) text += `\t${car[detail] ?? ''}`;
  return text;
}

/** A date after `loadDay` has not come yet, and counts as missing. */
export function readListing(listing: Listing, catalogue: Catalogue, loadDay: string): ListedCar {
  const car: ListedCar = {
    listed_make: listing.make ?? '',
    listed_model: listing.model ?? '',
    listed_trim: listing.trim || null,
    year: listing.year,
    color: listing.color ? foldColor(listing.color) : null,
    vin: listing.vin ? cleanVin(listing.vin) : null,
    row_label: listing.row_label || null,
    stock_number: listing.stock_number || null,
    engine: listing.engine || null,
    transmission: listing.transmission || null,
    image_url: listing.image_url || null,
    added_on: listing.added_on && listing.added_on <= loadDay ? listing.added_on : null,
    make: '',
    model: '',
    trim: null,
    recognised: false,
    fingerprint: '',
  };
  Object.assign(car, nameCar(car, catalogue));
  car.fingerprint = hash('sha1', `${describe(car)}\t${car.added_on ?? ''}`, 'base64').slice(
    0,
    FINGERPRINT_LENGTH,
  );
  return car;
}

/** The stored car as today's listing describes it. A blank never wipes a known value. */
export function mergeListing(
  stored: VehicleTable,
  listed: ListedCar,
  catalogue: Catalogue,
): VehicleTable {
  const merged = { ...stored, year: listed.year, fingerprint: listed.fingerprint };
  for (const detail of DETAILS) merged[detail] = listed[detail] ?? stored[detail];
  merged.listed_model = listed.listed_model || stored.listed_model;
  const namesAnotherMake =
    merged.listed_model !== stored.listed_model && listed.recognised && listed.make !== stored.make;
  merged.listed_make = listed.listed_make || (namesAnotherMake ? '' : stored.listed_make);
  return { ...merged, ...nameCar(merged, catalogue) };
}
