import { expect, it } from 'vitest';
import { typedVinPattern, vinPattern } from '../../src/suggest';
import { stockOf, suggest } from './suggester';

const VIN = '2HGEJ6672WH500123';
const labels = (text, peers = {}) => suggest(text, stockOf(peers)).map(({ label }) => label);

it.each([
  VIN,
  VIN.toLowerCase(),
  `VIN: ${VIN}\n`,
  `door for ${VIN} please`,
  '2HG EJ667 2 W H500123',
  '2HGEJ6672WH5OO123',
  VIN.slice(0, 10),
])('reads make and year from %j', (text) => {
  expect(labels(text)).toEqual(['1998 Honda']);
  expect(typedVinPattern(text)).toBe(vinPattern(VIN));
});

it('adds the models of the listed cars that share its pattern, the commonest first', () => {
  expect(labels(VIN, { 'Honda|Accord': 1, 'Honda|Civic': 12, 'Honda|Unknown': 30 })).toEqual([
    '1998 Honda Civic',
    '1998 Honda Accord',
    '1998 Honda',
  ]);
});

it('leaves out a model that had the pattern in other years', () => {
  expect(labels(VIN, { 'Honda|Ridgeline': 5 })).toEqual(['1998 Honda']);
});

it('offers each make that shares a maker code, until listed cars settle it', () => {
  expect(labels('1C3CDZAB5DN123456')).toEqual(['2013 Chrysler', '2013 Dodge']);
  expect(labels('1C3CDZAB5DN123456', { 'Dodge|Avenger': 2 })).toEqual([
    '2013 Dodge Avenger',
    '2013 Dodge',
  ]);
});

it('gives the year alone for a maker code that it does not know', () => {
  expect(labels('8ZZEJ6672WH500123')).toEqual(['Any make, 1998']);
});

it('shares a pattern across serials and years, and not across engines', () => {
  expect(vinPattern('2HGEJ667XWL999999')).toBe(vinPattern(VIN));
  expect(vinPattern('2HGEJ6682WH500123')).not.toBe(vinPattern(VIN));
  expect(vinPattern('2HGEJ6672XH500123')).toBe(vinPattern(VIN));
  expect(vinPattern('5F07C123456')).toBeNull();
});

it.each(['grand cherokee 1999', 'silverado 1500 2003', 'grandcherokee1999', 'silverado1500'])(
  'does not take %j for one',
  (text) => expect(typedVinPattern(text)).toBeNull(),
);
