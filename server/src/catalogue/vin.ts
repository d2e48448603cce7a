import { groupBy } from '../collections';
import { once } from '../once';
import { codedYears, VIN_LENGTH } from '../vin/standard';
import { catalogueData } from './data/loaded';
import type { Make } from './data/entries';
import { nameKey } from './text/tokens';

const FULL_VIN = /^[A-HJ-NPR-Z\d]{17}$/;
/** What a spreadsheet leaves of a long serial: 1.23457E+16. */
const SPREADSHEET_NUMBER = /^\s*\d[.,]\d+E\+?\d+\s*$/i;
/** Before 1981 each maker had its own form, some only a few digits long. */
const MIN_SERIAL_LENGTH = 5;
const MAKER_CODE_LENGTH = 3;
const NO_MAKES: readonly Make[] = [];

/** The longest first: JF1ZN is a Scion's, and the rest of JF1 Subaru's. */
const makerCodesByStart = once(() =>
  groupBy(
    [...catalogueData().makerCodes].sort(([a], [b]) => b.length - a.length),
    ([code]) => code.slice(0, MAKER_CODE_LENGTH),
  ),
);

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
  const codes = makerCodesByStart().get(vin.slice(0, MAKER_CODE_LENGTH));
  return codes?.find(([code]) => vin.startsWith(code))?.[1] ?? NO_MAKES;
}

/** The model year of a whole VIN, which is the likelier of the two that its code stands for. */
export function yearOfVin(vin: string | null): number | null {
  if (!vin || !FULL_VIN.test(vin)) return null;
  return codedYears(vin).find((year) => year <= new Date().getUTCFullYear() + 1) ?? null;
}
