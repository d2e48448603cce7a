import type { BODY_STYLES, DRIVES, FUELS } from '@junkyard/contract';

export type Body = (typeof BODY_STYLES)[number];

/** The attributes that a VIN can hold. Null is unknown. */
export interface VinAttributes {
  body: Body | null;
  doors: number | null;
  engine_liters: number | null;
  cylinders: number | null;
  engine_code: string | null;
  fuel: (typeof FUELS)[number] | null;
  drive: (typeof DRIVES)[number] | null;
}

export const NO_ATTRIBUTES: Readonly<VinAttributes> = {
  body: null,
  doors: null,
  engine_liters: null,
  cylinders: null,
  engine_code: null,
  fuel: null,
  drive: null,
};
export const VIN_ATTRIBUTE_NAMES = Object.keys(NO_ATTRIBUTES) as (keyof VinAttributes)[];

/** Some attributes, each of them known. */
export type KnownAttributes = { [Name in keyof VinAttributes]?: NonNullable<VinAttributes[Name]> };

/** The make and model are in the catalogue's names. */
export interface DecodedVin extends VinAttributes {
  make: string | null;
  model: string | null;
  trim: string | null;
  year: number;
}

/** The least and most liters that engines with so many cylinders have had. */
const LITERS_BY_CYLINDERS: Record<number, [number, number]> = {
  2: [0.5, 0.9],
  3: [0.6, 2],
  4: [0.9, 3],
  5: [1.9, 3.7],
  6: [1.8, 6.7],
  8: [2.9, 8.3],
  10: [4.8, 8.4],
  12: [4.4, 7.3],
};

export function isPossibleEngine(liters: number | null | undefined, cylinders: number): boolean {
  const range = LITERS_BY_CYLINDERS[cylinders];
  return range !== undefined && (!liters || (range[0] <= liters && liters <= range[1]));
}

export function roundLiters(liters: number): number {
  return Math.round(liters * 10) / 10;
}
