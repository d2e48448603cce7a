import { checkDigit, yearCode } from '../../src/vin/standard';

/** A valid VIN with these first eight characters and a serial of our own. */
export function madeUpVin(start: string, year: number, plant = '1'): string {
  const tail = `${yearCode(year)}${plant}900001`;
  return start + checkDigit(`${start}0${tail}`) + tail;
}
