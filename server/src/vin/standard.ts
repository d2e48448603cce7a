export const VIN_LENGTH = 17;
export const FIRST_VIN_YEAR = 1981;
export const VIN_CHARACTERS = '0123456789ABCDEFGHJKLMNPRSTUVWXYZ';

const CHARACTER_VALUES = '012345678912345678123457923456789';
const CHECK_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_CODED_YEAR = 1980;

const VALUE_BY_CODE = Array.from({ length: 128 }, (_, code) =>
  Number(CHARACTER_VALUES[VIN_CHARACTERS.indexOf(String.fromCharCode(code))]),
);

/** The ninth character, which the other sixteen decide. Empty if one is missing or not allowed. */
export function checkDigit(vin: string): string {
  let sum = 0;
  for (let position = 0; position < VIN_LENGTH; position++) {
    sum += (CHECK_WEIGHTS[position] ?? 0) * (VALUE_BY_CODE[vin.charCodeAt(position)] ?? NaN);
  }
  return '0123456789X'[sum % 11] ?? '';
}

export function isValidVin(vin: string): boolean {
  return vin.length === VIN_LENGTH && vin.charAt(8) === checkDigit(vin);
}

/** The tenth character of a model year's VINs. */
export function yearCode(year: number): string {
  return YEAR_CODES.charAt((year - FIRST_CODED_YEAR) % YEAR_CODES.length);
}

/** The code repeats every 30 years. The likelier is first: from 2010, the seventh is a letter. */
export function codedYears(vin: string): number[] {
  const code = YEAR_CODES.indexOf(vin.charAt(9) || '?');
  if (code < 0) return [];
  const early = FIRST_CODED_YEAR + code;
  const late = early + YEAR_CODES.length;
  return vin.charAt(6) >= 'A' ? [late, early] : [early, late];
}
