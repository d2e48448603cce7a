import { expect, it } from 'vitest';
import { checkDigit } from '../../src/vin/standard';
import { asAnswer, suggest } from './suggester';

const valid = (vin) => vin.replace('_', checkDigit(vin.replace('_', '0')));
const VIN = valid('1HGEM215_4L500123');
const BUILT = '2004 Honda Civic body=Coupe engine_liters=1.7';
const answers = (text) => suggest(text).map(asAnswer);

it.each([
  VIN,
  VIN.toLowerCase(),
  `VIN: ${VIN}\n`,
  `door for ${VIN} please`,
  VIN.replace(/(...)(.....)(..)/, '$1 $2 $3 '),
  VIN.replaceAll('0', 'O'),
  VIN.slice(0, 13),
])('fills in model, body and engine from %j, and offers wider searches', (text) => {
  expect(answers(text)).toEqual([BUILT, '2004 Honda Civic', 'vin_prefix=1HGEM215']);
  expect(suggest(text)[0].confident).toBe(true);
});

it("adds a diesel's fuel, and the truck's series", () => {
  expect(answers(valid('1GCHK231_4F500123'))[0]).toBe(
    '2004 Chevrolet Silverado 2500 body=Pickup engine_liters=6.6 fuel=Diesel',
  );
});

it('asks about a VIN that fails its check digit', () => {
  expect(suggest(`${VIN.slice(0, -1)}4`)[0]).toMatchObject({
    model: 'Civic',
    confident: false,
    notes: [expect.stringContaining('check digit')],
  });
});

it('gives the year alone for a maker code that it does not know', () => {
  expect(answers('8ZZEJ6672WH500123')).toEqual(['1998']);
});

it.each([
  ['1hgem2', 'vin_prefix=1HGEM2'],
  ['1HG', 'vin_prefix=1HG'],
  ['vin WBA', 'vin_prefix=WBA'],
  ['silver civic 1HGEM2', 'Honda Civic color=Silver vin_prefix=1HGEM2'],
  [VIN.slice(0, 10), `2004 Honda Civic vin_prefix=${VIN.slice(0, 10)}`],
])("takes %j for a VIN's start", (text, answer) => {
  expect(answers(text)[0]).toBe(answer);
});

it.each(['grand cherokee 1999', 'silverado 1500 2003', 'silverado1500', 'ml350', 'malibu 4t45e'])(
  'does not take %j for one',
  (text) => {
    expect(suggest(text)[0].model).not.toBeNull();
    expect(answers(text).join()).not.toContain('vin_prefix');
  },
);
