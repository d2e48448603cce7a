/**
 * A tag is a car's colour and one other code in a single number. A shelf keeps its cars' tags side
 * by side, since reading memory in order is some thirty times faster than looking each car up.
 */
const COLOR_BITS = 5;
const COLOR_MASK = 0b11111;
const ANY_COLOR = -1;

export const tagOf = (code: number, color: number): number => (code << COLOR_BITS) | color;
export const codeOf = (tag: number): number => tag >>> COLOR_BITS;
export const colorOf = (tag: number): number => tag & COLOR_MASK;

/** For each code, a bit for each colour that is wanted with it. */
export type Sieve = number[];

/** Wants the cars of `members`, or of all `size` codes without them, in `color` if one is given. */
export function sieveOf(
  size: number,
  members?: readonly { code: number }[],
  color?: number,
): Sieve {
  const colors = color ? 1 << color : ANY_COLOR;
  // A typed array takes far longer to make and to collect.
  const sieve = new Array<number>(size).fill(members ? 0 : colors);
  for (const { code } of members ?? []) sieve[code] = colors;
  return sieve;
}

/** 1 for a wanted tag and 0 for another, so that counting needs no branch. */
export const sift = (sieve: Sieve, tag: number): number =>
  ((sieve[codeOf(tag)] as number) >>> colorOf(tag)) & 1;
