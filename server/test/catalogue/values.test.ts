import { describe, expect, it } from 'vitest';
import { cleanVin, foldColor, makesOfVin, yearOfVin } from '../../src/catalogue';

describe('foldColor', () => {
  it.each([
    ['gray', 'Grey'],
    ['BLK', 'Black'],
    ['DK. GREEN', 'Green'],
    ['LTBLUE', 'Blue'],
    ['Burgandy', 'Maroon'],
    ['TAN', 'Beige'],
    ['Champagne Metallic', 'Gold'],
    ['PEARL', 'White'],
    ['Black Pearl', 'Black'],
    ['SILVER BLUE', 'Blue'],
    ['RED/WHITE', 'Red'],
    ['SILVR', 'Silver'],
    ['SLIVER', 'Silver'],
    ['Vert', 'Green'],
    ['BURNT', null],
    ['Other', null],
    ['UNKNOWN', null],
    ['', null],
    [null, null],
  ])('folds %s to %s', (text, color) => {
    expect(foldColor(text)).toBe(color);
  });
});

describe('cleanVin', () => {
  it.each([
    [' 1hgej667-1wl 500001 ', '1HGEJ6671WL500001'],
    ['VIN: 1HGEJ6671WL500001', '1HGEJ6671WL500001'],
    ['IHGEJ6671WL5OOOO1', '1HGEJ6671WL500001'],
    ['1HGEJ6671WL50001', '1HGEJ6671WL50001'],
    ['C56O012345', 'C56O012345'],
    ['2280573', '2280573'],
    ['NONE', null],
    ['NO VIN 1', null],
    ['N/A', null],
    ['00000000000000000', null],
    ['99999999999999999', null],
    ['12345678901234567', null],
    ['1.23457E+16', null],
    ['1HGEJ6671WL500001 AND SOME NOTES', null],
    [undefined, null],
  ])('makes %s into %s', (text, vin) => {
    expect(cleanVin(text)).toBe(vin);
  });
});

describe("a VIN's maker code and year", () => {
  it.each([
    ['1HGEJ6671WL500001', 'Honda', 1998],
    ['1FTEF14N1BP500001', 'Ford', 1981],
    ['1FTFW1EF1BF500001', 'Ford', 2011],
    ['JM1NA3511L0500001', 'Mazda', 1990],
    ['1C4RJFAG1EC500001', 'Chrysler Dodge Jeep', 2014],
    ['1HGEJ6671WL', 'Honda', null],
    ['2280573', '', null],
  ])('reads %s as %s of %s', (vin, make, year) => {
    expect(
      makesOfVin(vin)
        .map(({ name }) => name)
        .join(' '),
    ).toBe(make);
    expect(yearOfVin(vin)).toBe(year);
  });
});
