import { hash } from 'node:crypto';
import { ATTRIBUTE_NAMES } from '@junkyard/contract';
import { listingAttributes } from '../attributes';
import { cleanVin, foldColor, type Catalogue } from '../catalogue';
import type { VehicleTable } from '../db/tables';
import type { Listing } from './records';

export const FINGERPRINT_LENGTH = 12;

const DETAILS = [
  'listed_trim',
  'color',
  'vin',
  'row_label',
  'stock_number',
  'engine',
  'transmission',
  'image_url',
] as const;

/** The color is folded as it is read. For the others the yard's words are kept. */
const WORDED_ATTRIBUTES = ATTRIBUTE_NAMES.filter((name) => name !== 'color');

/** What the yard said of a vehicle, but for its date. */
export const LISTED_COLUMNS = [
  'listed_make',
  'listed_model',
  'year',
  'listed_attributes',
  ...DETAILS,
] as const;
type YardWords = Pick<VehicleTable, (typeof LISTED_COLUMNS)[number]>;

/** What the catalogue and the VIN table make of the yard's words. */
export const DERIVED_COLUMNS = ['make', 'model', 'trim', 'from_vin', ...WORDED_ATTRIBUTES] as const;
type Derived = Pick<VehicleTable, (typeof DERIVED_COLUMNS)[number]>;

type Names = Pick<VehicleTable, 'make' | 'model' | 'trim'>;

export type Description = YardWords & Names;

export interface ListedVehicle extends Description {
  added_on: string | null;
  recognized: boolean;
  fingerprint: string;
}

function namesOf(words: YardWords, catalogue: Catalogue): Names & { recognized: boolean } {
  const { make, model, trim, recognised } = catalogue.resolveListing({
    make: words.listed_make,
    model: words.listed_model,
    year: words.year,
    vin: words.vin,
  });
  return { make, model, trim: words.listed_trim ?? trim, recognized: recognised };
}

/** Adds the attributes to the names, and the VIN's trim where the yard gave none. */
export function withAttributes(words: YardWords, { make, model, trim }: Names): Derived {
  const { year, vin, color, engine, listed_attributes } = words;
  const found = listingAttributes({ make, year, vin, color, engine, ...listed_attributes });
  const fromVin = trim === null && found.vin_trim ? [...found.from_vin, 'trim'] : found.from_vin;
  const derived: Record<string, unknown> = {
    make,
    model,
    trim: trim ?? found.vin_trim,
    from_vin: fromVin.join() || null,
  };
  for (const name of WORDED_ATTRIBUTES) derived[name] = found[name];
  return derived as Derived;
}

export function derive(words: YardWords, catalogue: Catalogue): Derived {
  return withAttributes(words, namesOf(words, catalogue));
}

/** One string for all of a description: two that differ in anything get different ones. */
export function describe(vehicle: Description): string {
  const { year, listed_make, listed_model, make, model, trim, listed_attributes } = vehicle;
  let text = `${year}\t${listed_make}\t${listed_model}\t${make}\t${model}\t${trim ?? ''}`;
  for (const detail of DETAILS) text += `\t${vehicle[detail] ?? ''}`;
  if (!listed_attributes) return text;
  for (const name of WORDED_ATTRIBUTES) text += `\t${listed_attributes[name] ?? ''}`;
  return text;
}

function attributeWords(listing: Listing): YardWords['listed_attributes'] {
  let words: YardWords['listed_attributes'] = null;
  for (const name of WORDED_ATTRIBUTES) if (listing[name]) (words ??= {})[name] = listing[name];
  return words;
}

/** A date after `importDay` has not come yet, and counts as missing. */
export function readListing(
  listing: Listing,
  catalogue: Catalogue,
  importDay: string,
): ListedVehicle {
  const vehicle: ListedVehicle = {
    listed_make: listing.make ?? '',
    listed_model: listing.model ?? '',
    listed_trim: listing.trim || null,
    listed_attributes: attributeWords(listing),
    year: listing.year,
    color: listing.color ? foldColor(listing.color) : null,
    vin: listing.vin ? cleanVin(listing.vin) : null,
    row_label: listing.row_label || null,
    stock_number: listing.stock_number || null,
    engine: listing.engine || null,
    transmission: listing.transmission || null,
    image_url: listing.image_url || null,
    added_on: listing.added_on && listing.added_on <= importDay ? listing.added_on : null,
    make: '',
    model: '',
    trim: null,
    recognized: false,
    fingerprint: '',
  };
  Object.assign(vehicle, namesOf(vehicle, catalogue));
  const text = `${describe(vehicle)}\t${vehicle.added_on ?? ''}`;
  vehicle.fingerprint = hash('sha1', text, 'base64').slice(0, FINGERPRINT_LENGTH);
  return vehicle;
}

/** The stored vehicle as today's listing describes it. A blank never wipes a known value. */
export function mergeListing(
  stored: VehicleTable,
  listed: ListedVehicle,
  catalogue: Catalogue,
): VehicleTable {
  const merged = { ...stored, year: listed.year, fingerprint: listed.fingerprint };
  for (const detail of DETAILS)
    Object.assign(merged, { [detail]: listed[detail] ?? stored[detail] });
  // The column that was taken for stock numbers has turned out to hold engines.
  if (stored.stock_number === listed.engine) merged.stock_number = listed.stock_number;
  if (listed.listed_attributes) {
    merged.listed_attributes = { ...stored.listed_attributes, ...listed.listed_attributes };
  }
  merged.listed_model = listed.listed_model || stored.listed_model;
  const namesAnotherMake =
    merged.listed_model !== stored.listed_model && listed.recognized && listed.make !== stored.make;
  merged.listed_make = listed.listed_make || (namesAnotherMake ? '' : stored.listed_make);
  return Object.assign(merged, derive(merged, catalogue));
}
