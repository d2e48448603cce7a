import { LRUCache } from 'lru-cache';
import { decodeDesign } from './design';
import { NO_ATTRIBUTES, type DecodedVin } from './facts';
import { closeness, makerOf, schemasOf } from './patterns';
import { codedYears, FIRST_VIN_YEAR, isValidVin, yearCode } from './standard';

const DESCRIPTION_LENGTH = 8;
const UNKNOWN_MAKE = 'Unknown';

/** Makes that yards list under each other's names. */
const SISTER_MAKES = [
  ['Dodge', 'Ram'],
  ['Chevrolet', 'Geo'],
  ['Toyota', 'Scion'],
  ['Nissan', 'Datsun'],
  ['Hyundai', 'Genesis'],
  ['Chrysler', 'Plymouth'],
];

/** A yard's VINs share a few thousand designs. False stands for one that vPIC lacks. */
const designs = new LRUCache<string, DecodedVin | false>({ max: 60_000 });

function rememberedDesign(vin: string, year: number): DecodedVin | null {
  const key = `${vin.slice(0, DESCRIPTION_LENGTH)}${vin.charAt(10)}${year}`;
  let design = designs.get(key);
  if (design === undefined) designs.set(key, (design = decodeDesign(vin, year) ?? false));
  return design || null;
}

function isMadeBy(listedMake: string, vin: string, decoded: DecodedVin): boolean {
  if (listedMake === decoded.make || listedMake === UNKNOWN_MAKE) return true;
  const makes = decoded.make ? [decoded.make] : (makerOf(vin)?.makes ?? []);
  const sisters = SISTER_MAKES.filter((pair) => pair.some((make) => makes.includes(make))).flat();
  return listedMake.split(' / ').some((make) => makes.includes(make) || sisters.includes(make));
}

/** What a whole VIN says. Null if it fails its check digit, or is not of the listed make and year. */
export function decodeVin(
  vin: string | null | undefined,
  { make, year }: { make?: string | null; year?: number | null } = {},
): DecodedVin | null {
  if (!vin || !isValidVin(vin) || (year && yearCode(year) !== vin.charAt(9))) return null;
  const decoded = year
    ? rememberedDesign(vin, year)
    : (codedYears(vin)
        .map((each) => rememberedDesign(vin, each))
        .find((design) => design?.model) ?? null);
  return decoded && (!make || isMadeBy(make, vin, decoded)) ? decoded : null;
}

export type VinStart = Omit<DecodedVin, 'year'> & { year: number | null };

function commonFacts([first, ...others]: VinStart[]): VinStart | null {
  if (!first) return null;
  const common = { ...first };
  for (const name of Object.keys(first) as (keyof VinStart)[]) {
    if (others.some((other) => other[name] !== first[name])) common[name] = null;
  }
  return common;
}

/** What all VINs that start with these 3 to 17 characters have in common. */
export function decodeVinStart(start: string): VinStart | null {
  const maker = makerOf(start);
  if (!maker) return null;
  const coded = codedYears(start).map((year) => decodeDesign(start, year));
  if (coded.length > 0) return coded.find((design) => design?.model) ?? null;

  const lastYear = Math.max(...maker.schemas.map(([, , to]) => to));
  const years = Array.from({ length: lastYear - FIRST_VIN_YEAR + 1 }, (_, i) => FIRST_VIN_YEAR + i);
  const designsIn = (year: number): VinStart[] =>
    start.length >= DESCRIPTION_LENGTH
      ? [decodeDesign(start, year) ?? []].flat()
      : schemasOf(start, year)
          .flatMap(({ patterns }) => patterns)
          .filter(({ keys, facts }) => facts.model && closeness(keys, start) >= 0)
          .map(({ facts: { make = null, model = null } }) => {
            return { ...NO_ATTRIBUTES, make, model, year, trim: null };
          });
  return commonFacts(years.flatMap(designsIn).filter(({ model }) => model));
}
