import { distance } from 'fastest-levenshtein';
import { nameKey, UNKNOWN_NAME, type Catalogue } from '../catalogue';
import { groupBy } from '../collections';
import {
  differ,
  FULL_VIN_LENGTH,
  idKey,
  idsAgree,
  modelKey,
  placeKey,
  rowKey,
  rowOf,
  type Identified,
} from './identity';
import type { Description } from './vehicle';

/** Two VINs this close are one VIN and its mistyping. */
const VIN_TYPOS = 3;

/** `added_on` is the yard's own date. */
type Dated = Description & { added_on: string | null };
type Candidate = Identified<Dated>;

/** One differing fact is a correction. Two mean that the number went to another vehicle. */
function isAnotherVehicle(a: Candidate, b: Candidate): boolean {
  const otherVin = a.vin !== null && b.vin !== null && distance(a.vin, b.vin) > VIN_TYPOS;
  const otherModel = differ(
    (a.vehicle.listed_model && a.vehicle.model) || null,
    (b.vehicle.listed_model && b.vehicle.model) || null,
  );
  return [otherVin, otherModel, a.vehicle.year !== b.vehicle.year].filter(Boolean).length >= 2;
}

function differsInOneFact({ vehicle: a }: Candidate, { vehicle: b }: Candidate): boolean {
  return [a.year !== b.year, a.make !== b.make, a.model !== b.model].filter(Boolean).length === 1;
}

/** One gives a part of the other's row, or none: L and Z3-L-08. */
function isSameRowInPart(a: Candidate, b: Candidate): boolean {
  const partsOf = ({ vehicle }: Candidate): string[] =>
    rowOf(vehicle).split(/\W+/).filter(Boolean).map(idKey);
  const [first, second] = [partsOf(a), partsOf(b)];
  const [fewer, more] = first.length < second.length ? [first, second] : [second, first];
  return fewer.length === 0 || (fewer.length < more.length && fewer.every((p) => more.includes(p)));
}

/** A search for the stored name finds the listed one, as Ram finds Ram 1500. */
function hasFullerName(listed: Candidate, stored: Candidate, catalogue: Catalogue): boolean {
  const [now, before] = [listed.vehicle, stored.vehicle];
  const known = (name: string): string | null => (name === UNKNOWN_NAME ? null : name);
  const finds = catalogue.matcher(known(before.make), known(before.model));
  const isUnrecognized = !catalogue.resolveSearch(before.make, before.model).recognised;
  return (
    finds(now.make, now.model) === 'exact' ||
    (isUnrecognized &&
      before.make === now.make &&
      nameKey(now.listed_model).startsWith(nameKey(before.listed_model)))
  );
}

interface Pass {
  /** Only vehicles with the same key are compared, and none with a null one. */
  key: (one: Candidate) => string | null;
  accepts?: (listed: Candidate, stored: Candidate, catalogue: Catalogue) => boolean;
}

/** From the surest evidence to the weakest, so that id columns may come and go between days. */
const BY_ID: Pass[] = [
  { key: ({ stockNumber, vin }) => stockNumber && vin && `${stockNumber}\t${vin}` },
  {
    key: ({ vehicle }) =>
      vehicle.stock_number && `${idKey(vehicle.stock_number)}\t${modelKey(vehicle)}`,
    accepts: (a, b) => a.stockNumber !== null && idsAgree(a, b),
  },
  {
    key: ({ vin }) => vin,
    accepts: (a, b) =>
      a.vin?.length === FULL_VIN_LENGTH || (idsAgree(a, b) && !isAnotherVehicle(a, b)),
  },
  { key: ({ stockNumber }) => stockNumber, accepts: (a, b) => !isAnotherVehicle(a, b) },
];

const sameDateAnd =
  (keyOf: (vehicle: Dated) => string | number): Pass['key'] =>
  ({ vehicle }) =>
    vehicle.added_on && `${vehicle.added_on}\t${keyOf(vehicle)}`;

/** The same vehicle with the same date, in its row or moved. Their ids must not disagree. */
const BY_DATE: Pass[] = [{ key: sameDateAnd(placeKey) }, { key: sameDateAnd(modelKey) }];

/** Weaker still, so only for vehicles that have missed one snapshot at most. */
const BY_DESCRIPTION: Pass[] = [
  { key: sameDateAnd(({ year }) => year), accepts: hasFullerName },
  // Its date was corrected, or more or less of its row is given.
  { key: ({ vehicle }) => placeKey(vehicle) },
  { key: ({ vehicle }) => modelKey(vehicle), accepts: isSameRowInPart },
  {
    key: ({ vehicle }) => (rowKey(vehicle) ? `${vehicle.year}\t${rowKey(vehicle)}` : null),
    accepts: (a, b, catalogue) =>
      !differ(a.vehicle.added_on, b.vehicle.added_on) && hasFullerName(a, b, catalogue),
  },
  // Its year, make or model was corrected.
  { key: sameDateAnd(rowKey), accepts: differsInOneFact },
];

/** Finds the stored vehicle that each listed one is. Earlier stored vehicles are chosen first. */
export function pairVehicles<Listed extends Dated, Stored extends Dated>(
  listed: readonly Identified<Listed>[],
  stored: readonly Identified<Stored>[],
  isRecent: (vehicle: Stored) => boolean,
  catalogue: Catalogue,
): Map<Listed, Stored> {
  const pairs = new Map<Listed, Stored>();
  const free = new Set(stored);
  const pairBy = ({ key, accepts = () => true }: Pass, mayPair: typeof idsAgree): void => {
    const groups = groupBy(free, key);
    if (groups.size === 0) return;
    for (const one of listed) {
      if (pairs.has(one.vehicle)) continue;
      const group = groups.get(key(one) ?? '') ?? [];
      const index = group.findIndex(
        (other) => mayPair(one, other) && accepts(one, other, catalogue),
      );
      const [match] = index < 0 ? [] : group.splice(index, 1);
      if (!match) continue;
      pairs.set(one.vehicle, match.vehicle);
      free.delete(match);
    }
  };
  for (const pass of BY_ID) pairBy(pass, () => true);
  for (const pass of BY_DATE) pairBy(pass, idsAgree);
  for (const one of free) if (!isRecent(one.vehicle)) free.delete(one);
  for (const pass of BY_DESCRIPTION) pairBy(pass, idsAgree);
  return pairs;
}
