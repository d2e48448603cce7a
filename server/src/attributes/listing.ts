import type { Attributes } from '@junkyard/contract';
import { decodeVin, type KnownAttributes, type VinAttributes } from '../vin';
import { isPossibleEngine, VIN_ATTRIBUTE_NAMES } from '../vin/facts';
import { readColumns, type AttributeColumns } from './columns';

interface Listing extends AttributeColumns {
  /** The catalogue's name. */
  make: string | null;
  year: number | null;
  vin: string | null;
  color?: Attributes['color'];
}

export interface ListingAttributes extends VinAttributes {
  color: Attributes['color'];
  from_vin: string[];
  /** For a listing with no trim of its own. */
  vin_trim: string | null;
}

const ENGINE_ATTRIBUTES = ['engine_liters', 'cylinders', 'engine_code', 'fuel'];

const differ = (a: unknown, b: unknown): boolean => Boolean(a && b) && a !== b;

/** Engines get swapped, and yards mistype. Two engines' facts must not be joined as one's. */
function isAnotherEngine(own: KnownAttributes, decoded: VinAttributes): boolean {
  const cylinders = own.cylinders ?? decoded.cylinders;
  const [ours, theirs] = [own.engine_code ?? '', decoded.engine_code ?? ''];
  return (
    differ(own.engine_liters, decoded.engine_liters) ||
    differ(own.cylinders, decoded.cylinders) ||
    !(ours.startsWith(theirs) || theirs.startsWith(ours)) ||
    (differ(own.fuel, decoded.fuel) && [own.fuel, decoded.fuel].includes('Diesel')) ||
    (cylinders !== null && !isPossibleEngine(own.engine_liters ?? decoded.engine_liters, cylinders))
  );
}

/** A listing's attributes: the yard's own columns, then its VIN. */
export function listingAttributes(listing: Listing): ListingAttributes {
  const own = readColumns(listing);
  const decoded = decodeVin(listing.vin, listing);
  const attributes: ListingAttributes = {
    color: listing.color ?? null,
    body: own.body ?? null,
    doors: own.doors ?? null,
    engine_liters: own.engine_liters ?? null,
    cylinders: own.cylinders ?? null,
    engine_code: own.engine_code ?? null,
    fuel: own.fuel ?? null,
    drive: own.drive ?? null,

    from_vin: [],
    vin_trim: decoded?.trim ?? null,
  };
  if (!decoded) return attributes;

  const skipsEngine = isAnotherEngine(own, decoded);
  const skipsDoors = differ(own.body, decoded.body);
  for (const name of VIN_ATTRIBUTE_NAMES) {
    if (own[name] !== undefined || decoded[name] === null) continue;
    if ((skipsEngine && ENGINE_ATTRIBUTES.includes(name)) || (skipsDoors && name === 'doors'))
      continue;
    (attributes as Record<typeof name, unknown>)[name] = decoded[name];
    attributes.from_vin.push(name);
  }
  return attributes;
}
