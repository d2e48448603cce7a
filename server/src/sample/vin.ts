import { below, cycle, oneOf, seeded, type Chance } from './chance';

const FIRST_STANDARD_YEAR = 1981;
const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const LETTERS = 'ABCDEFGHJKLMNPRSTUVWXYZ';
const LETTER_VALUES = '12345678123457923456789';
const DIGITS = '0123456789';
const CHECK_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];

/** The ninth character, which the other sixteen decide. */
export function checkDigit(vin: string): string {
  let sum = 0;
  CHECK_WEIGHTS.forEach((weight, position) => {
    const character = vin.charAt(position);
    sum += weight * Number(LETTER_VALUES[LETTERS.indexOf(character)] ?? character);
  });
  return cycle(`${DIGITS}X`, sum);
}

interface Build {
  /** The maker's three characters. */
  prefix: string;
  year: number;
  /** Cars with the same number share the characters that describe model and engine. */
  design: number;
}

/** A VIN with the right maker code, year code and check digit; before 1981, a short serial. */
export function sampleVin({ prefix, year, design }: Build, chance: Chance): string {
  const pattern = seeded(design);
  const line = oneOf(pattern, LETTERS) + oneOf(pattern, LETTERS) + oneOf(pattern, DIGITS);
  const serial = oneOf(chance, LETTERS) + String(100_000 + below(chance, 900_000));
  if (year < FIRST_STANDARD_YEAR) return `${year % 10}${line}${serial}`;
  // Year codes repeat after 30 years; from 2010 a letter in seventh place tells them apart.
  const body = oneOf(pattern, year < 2010 ? DIGITS : LETTERS) + oneOf(pattern, LETTERS);
  const head = prefix + line + body;
  const tail = cycle(YEAR_CODES, year - 1980) + serial;
  return head + checkDigit(`${head}0${tail}`) + tail;
}
