import { catalogueData } from './data/loaded';
import type { Make } from './data/entries';
import { nameKey } from './text/tokens';

const FULL_VIN = /^[A-HJ-NPR-Z\d]{17}$/;
/** What a spreadsheet leaves of a long serial: 1.23457E+16. */
const SPREADSHEET_NUMBER = /^\s*\d[.,]\d+E\+?\d+\s*$/i;
const VIN_LENGTH = 17;
/** Before 1981 each maker had its own form, some only a few digits long. */
const MIN_SERIAL_LENGTH = 5;
const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_CODED_YEAR = 1980;
const MAKER_CODE_LENGTHS = [6, 5, 4, 3];
const NO_MAKES: readonly Make[] = [];

/** The VIN in capitals without separators, or null for a placeholder. Short VINs are kept. */
export function cleanVin(text: string | null | undefined): string | null {
  if (!text || SPREADSHEET_NUMBER.test(text)) return null;
  const vin = nameKey(text.replace(/^\s*VIN\b/i, ''));
  const isSerial = /^[A-Z\d]+$/.test(vin) && /[1-9]/.test(vin);
  if (!isSerial || vin.length < MIN_SERIAL_LENGTH || vin.length > VIN_LENGTH + 2) return null;
  const isFiller = /^(.)\1+$|^(NO(NE|VIN)|UNK|MISSING|TBD)/.test(vin);
  if (isFiller) return null;
  if ('1234567890123456789'.startsWith(vin)) return null;
  // The standard leaves out I, O and Q because they are misread for 1 and 0.
  return vin.length === VIN_LENGTH ? vin.replace(/[OQ]/g, '0').replace(/I/g, '1') : vin;
}

/** The makes that use a clean VIN's maker code. Yards that hide the serial keep the code. */
export function makesOfVin(vin: string | null): readonly Make[] {
  if (!vin || vin.length < 8) return NO_MAKES;
  const { makerCodes } = catalogueData();
  for (const length of MAKER_CODE_LENGTHS) {
    const makes = makerCodes.get(vin.slice(0, length));
    if (makes) return makes;
  }
  return NO_MAKES;
}

/** The tenth character repeats every 30 years. From 2010, the seventh is a letter. */
export function yearOfVin(vin: string | null): number | null {
  const code = vin && FULL_VIN.test(vin) ? YEAR_CODES.indexOf(vin.charAt(9)) : -1;
  if (!vin || code < 0) return null;
  const early = FIRST_CODED_YEAR + code;
  const late = early + YEAR_CODES.length;
  const isLate = /[A-Z]/.test(vin.charAt(6)) && late <= new Date().getUTCFullYear() + 1;
  return isLate ? late : early;
}
