import { attributeOptionsSchema, suggestionSchema } from '@junkyard/contract';
import { prefixOption, valuesNotOffered, valuesToOffer } from '@/utils/search/attributeOptions';
import {
  criteriaFor,
  criteriaKey,
  describeCriteria,
  toVehicleFilter,
} from '@/utils/search/criteria';
import { atLeastOne, distinctVehicles } from '@/utils/search/formVehicles';
import { describeUnused, keptFromForm, withTyped } from '@/utils/search/typedChoices';
import {
  ANY_VEHICLE,
  changeChoice,
  describeChoice,
  type VehicleChoice,
} from '@/utils/search/vehicleChoice';

const choice = (fields: Partial<VehicleChoice>) => ({ ...ANY_VEHICLE, ...fields });
const several = (...choices: VehicleChoice[]) => ({ vehicles: atLeastOne(choices), yard_ids: [] });
const suggestion = (fields: object) =>
  suggestionSchema.parse({ ...ANY_VEHICLE, vin_prefix: undefined, label: '', ...fields });

const YEARS = { year_from: 1996, year_to: 2000 };
const CIVIC = { make: 'Honda', model: 'Civic' };
const TAHOE = { make: 'Chevrolet', model: 'Tahoe' };
const COUPE = choice({ ...CIVIC, ...YEARS, attributes: { body: ['Coupe'] } });

test.each<[Partial<VehicleChoice>, string]>([
  [{}, 'All vehicles'],
  [YEARS, '1996–2000 vehicles'],
  [{ ...CIVIC, ...YEARS, related: true }, '1996–2000 Honda Civic and related'],
  [{ ...CIVIC, attributes: { color: ['Silver', 'Grey'] } }, 'Honda Civic · Silver or Gray'],
  [{ attributes: { fuel: ['Diesel'] } }, 'Any vehicle · Diesel'],
  [{ vin_prefix: '1HGEM2' }, 'Any vehicle · VIN 1HGEM2…'],
])('%j reads "%s"', (fields, words) => {
  expect(describeChoice(choice(fields))).toBe(words);
});

test('the unknown is taken in only beside a model, for each vehicle by itself', () => {
  const diesel = choice({ attributes: { fuel: ['Diesel'] } });
  expect(toVehicleFilter(several(diesel))).toEqual({ fuel: ['Diesel'] });
  expect(toVehicleFilter(several(COUPE, diesel))).toEqual({
    any_of: [{ ...CIVIC, ...YEARS, body: ['Coupe'], or_unknown: true }, { fuel: ['Diesel'] }],
  });
});

test('a key ignores order, and nothing that changes the vehicles found', () => {
  const colors = (...color: ('Red' | 'Blue')[]) => choice({ attributes: { color } });
  expect(criteriaKey(several(COUPE, colors('Red', 'Blue')))).toBe(
    criteriaKey(several(colors('Blue', 'Red'), COUPE)),
  );
  const different = [{}, colors('Red'), colors('Red', 'Blue'), { vin_prefix: '1HG' }];
  expect(new Set(different.map((each) => criteriaKey(criteriaFor(each)))).size).toBe(4);
});

test('a blank or repeated vehicle is not searched beside the others', () => {
  expect(distinctVehicles([ANY_VEHICLE, COUPE, { ...COUPE }])).toEqual([COUPE]);
  expect(distinctVehicles([ANY_VEHICLE, ANY_VEHICLE])).toEqual([ANY_VEHICLE]);
});

test("another model drops the old one's VIN, and an empty list drops one attribute", () => {
  const built = { ...COUPE, vin_prefix: '1HGEM2' };
  expect(changeChoice(built, { model: 'Accord' }).vin_prefix).toBeNull();
  expect(changeChoice(built, { attributes: { body: [], color: ['Red'] } })).toEqual({
    ...built,
    attributes: { color: ['Red'] },
  });
});

describe('typed text', () => {
  test.each<[string, object, string, string[]]>([
    ['a model', TAHOE, '1996–2000 Chevrolet Tahoe · Coupe', ['1996–2000', 'Coupe']],
    ['a make', { make: 'Ford', body: 'Van' }, '1996–2000 Ford · Van', ['1996–2000']],
    [
      'one end of the years',
      { year_from: 2004, body: 'Sedan' },
      '2004 or newer Honda Civic · Sedan',
      ['Honda', 'Civic'],
    ],
    [
      'the beginning of a VIN',
      { ...YEARS, vin_prefix: '1FT' },
      '1996–2000 vehicles · Coupe · VIN 1FT…',
      ['Coupe'],
    ],
  ])('that names %s changes only that, and says what stays', (_, named, result, kept) => {
    const form = { vehicles: atLeastOne([COUPE]), openIndex: 0 };
    expect(withTyped(form, suggestion(named)).map(describeChoice)).toEqual([result]);
    expect(keptFromForm(form, suggestion(named))).toEqual(kept);
  });

  test('fills the open vehicle, or the whole form when none is open or they would not fit', () => {
    const two = suggestion({ ...CIVIC, any_of: [CIVIC, TAHOE] });
    const filled = (vehicles: VehicleChoice[], openIndex: number | null) => {
      const form = { vehicles: atLeastOne(vehicles), openIndex };
      return [describeCriteria(several(...withTyped(form, two))), keptFromForm(form, two)];
    };
    const ford = choice({ make: 'Ford', ...YEARS });
    const typedAlone = ['Honda Civic + Chevrolet Tahoe', []];
    expect(filled([ford, ANY_VEHICLE], 1)).toEqual([`1996–2000 Ford + ${typedAlone[0]}`, []]);
    expect(filled([ford, COUPE], null)).toEqual(typedAlone);
    expect(filled(Array(5).fill(ford), 4)).toEqual(typedAlone);
  });

  test('accounts for the words that it does not use', () => {
    const note = 'Yards do not list the transmission.';
    expect(describeUnused(suggestion({ unused: ['manual', 'door'], notes: [note] }))).toEqual([
      'Not used: manual door',
      note,
    ]);
  });
});

describe('attributes', () => {
  test('a lone value is no choice, but a chosen one can always be taken off', () => {
    expect(valuesToOffer([4], [])).toEqual([]);
    expect(valuesToOffer([4], [8])).toEqual([8, 4]);
  });

  test('a value is flagged only when the vehicle is known to come in none of those chosen', () => {
    const options = attributeOptionsSchema.parse({ body: ['SUV'], engine_code: ['LM7'] });
    expect(valuesNotOffered({ body: ['Coupe'], drive: ['4WD'] }, options)).toEqual(['Coupe']);
    expect(valuesNotOffered({ body: ['Coupe', 'SUV'], engine_code: ['LM'] }, options)).toEqual([]);
  });

  test('only a code is taken as typed', () => {
    expect(prefixOption('engine_code', ' k24')?.value).toBe('K24');
    expect(prefixOption('engine_code', '')).toBeNull();
    expect(prefixOption('body', 'SUV')).toBeNull();
  });
});
