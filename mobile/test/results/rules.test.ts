import { mapAttributes, MAX_YARD_IDS } from '@junkyard/contract';
import fc from 'fast-check';
import { alertOffers } from '@/utils/results/alertOffers';
import { attributeGroups, commonestValues } from '@/utils/results/attributeChoices';
import { activeFilters } from '@/utils/results/filterChips';
import { NO_FILTERS, resultFiltersSchema, searchedFilters } from '@/utils/results/filters';
import { describeUpdate, listTitle, scopeLine } from '@/utils/results/headline';
import { sideListFilters } from '@/utils/results/links';
import { toVehicleQuery } from '@/utils/results/query';
import { isUnseen, shownChoices } from '@/utils/results/shownVehicles';
import { offeredSorts } from '@/utils/results/sorts';
import { describeUnknown } from '@/utils/results/unknown';
import { shortNames } from '@/utils/results/vehicleNames';
import { likelyChoices } from '@/utils/results/widerChoices';
import { groupByYard } from '@/utils/results/yardGroups';
import { criteriaFor, toVehicleFilter } from '@/utils/search/criteria';
import { ANY_VEHICLE } from '@/utils/search/vehicleChoice';

const choice = (fields) => ({ ...ANY_VEHICLE, ...fields });
const COUPE = choice({ make: 'Honda', model: 'Civic', attributes: { body: ['Coupe'] } });
const SILVERADO = choice({ make: 'Chevrolet', model: 'Silverado', related: true });
const ANY_V8 = choice({ attributes: { engine_liters: [5.3] } });
const several = (...vehicles) => ({ vehicles, yard_ids: [] });
const HOME = { lat: 45, lng: -93 };

describe('filters', () => {
  test('of format 1 read, with their color as an attribute', () => {
    const stored = { yard_ids: ['a'], make: null, model: null, color: 'Grey' };
    const rest = { added_within_days: 7, max_distance: 80, hide_related: true, sort: 'distance' };
    const read = resultFiltersSchema.parse({ ...stored, ...rest });
    const attributes = { color: ['Grey'] };
    expect(read).toEqual({ ...NO_FILTERS, ...rest, yard_ids: ['a'], attributes });
    expect(resultFiltersSchema.parse(read)).toEqual(read);
  });

  test.each([[[COUPE]], [[ANY_V8]], [[COUPE, SILVERADO, ANY_V8]]])(
    'start as the search that the map counts: %#',
    (vehicles) => {
      const criteria = several(...vehicles);
      const query = toVehicleQuery(criteria, searchedFilters(criteria), null, 0);
      expect(query).toEqual(toVehicleFilter(criteria));
    },
  );

  test('never reach a make, model, year, VIN or yard that was not searched', () => {
    const years = { year_from: 2001, year_to: 2005, vin_prefix: '1HG' };
    const searched = [choice({ ...COUPE, ...years }), choice({ make: 'Ford' }), ANY_V8];
    const anyFilters = fc.record({
      vehicle: fc.option(fc.integer({ min: -1, max: 4 })),
      yard_ids: fc.subarray(['a', 'b', 'c']),
      make: fc.option(fc.constant('Saab')),
      model: fc.option(fc.constant('900')),
      own_attributes: fc.constantFrom([], [{ body: ['Van'] }]),
    });
    const names = ({ make, model, year_from, year_to, vin_prefix }) =>
      JSON.stringify([make, model, year_from, year_to, vin_prefix].map((each) => each ?? null));
    const yards = fc.constantFrom([], ['a', 'b']);
    fc.assert(
      fc.property(fc.subarray(searched, { minLength: 1 }), yards, anyFilters, (some, ids, set) => {
        const criteria = { vehicles: some, yard_ids: ids };
        const query = toVehicleQuery(criteria, { ...NO_FILTERS, ...set }, null, 0);
        for (const asked of query.any_of ?? [query])
          expect(some.map(names)).toContain(names(asked));
        if (ids.length > 0) expect(ids).toEqual(expect.arrayContaining(query.yard_ids));
      }),
      { seed: 19 },
    );
  });

  test("drop one vehicle's attribute, and leave the others'", () => {
    const criteria = several(COUPE, ANY_V8);
    const filters = searchedFilters(criteria);
    const chips = activeFilters(filters, { yards: {}, unit: 'mi', vehicleNames: ['Civic', 'V8'] });
    expect(chips.map(({ label }) => label)).toEqual(['Civic: Coupe', 'V8: 5.3L']);
    const query = toVehicleQuery(criteria, { ...filters, ...chips[0].removal }, null, 0);
    expect(query.any_of).toEqual([{ make: 'Honda', model: 'Civic' }, { engine_liters: [5.3] }]);
  });

  test("from the map are the search's own, and a damaged link has none", () => {
    const criteria = several(COUPE);
    expect(sideListFilters(criteria, { range: '1' }, 80)).toMatchObject({
      attributes: { body: ['Coupe'] },
      max_distance: 80,
    });
    expect(sideListFilters(criteria, { filters: '{"sort":' }, 80)).toBeUndefined();
  });
});

test('"With related" goes when they are hidden', () => {
  const search = { kind: 'search', criteria: several(SILVERADO) };
  expect(scopeLine(search, NO_FILTERS, 0)).toBe('With related · All yards · newest first');
  expect(scopeLine(search, { ...NO_FILTERS, hide_related: true }, 1)).toBe(
    '1 filter · newest first',
  );
});

test.each([
  [[COUPE], null, '3 included: body not known'],
  [[COUPE], false, '3 left out: body not known'],
  [[ANY_V8], null, '3 left out: engine not known'],
  [[ANY_V8, SILVERADO], null, '3 left out: engine not known'],
  [[ANY_V8, COUPE], null, 'Up to 3 left out: engine not known'],
  [[ANY_V8, COUPE], true, '3 included: engine or body not known'],
])('the unknown are accounted for: %#', (vehicles, with_unknown, text) => {
  const criteria = several(...vehicles);
  const filters = { ...searchedFilters(criteria), with_unknown };
  expect(describeUnknown(shownChoices(criteria, filters), filters, 3).text).toBe(text);
});

test('an arrival is unseen by the last search for the vehicle that found it', () => {
  const shown = shownChoices(several(COUPE, SILVERADO, ANY_V8), NO_FILTERS);
  const marks = [[0], [1], [2], [1, 0]].map((choices) =>
    isUnseen(shown, { is_arrival: true, arrival_seq: 15, choices }, [10, 20, null]),
  );
  expect(marks).toEqual([true, false, false, true]);
});

test('each vehicle has the shortest name that tells it apart', () => {
  const civic = (year) => choice({ ...COUPE, year_from: year, year_to: year });
  const myCars = [{ name: 'Work truck', choice: SILVERADO }];
  expect(shortNames([COUPE, SILVERADO, ANY_V8], [], myCars)).toEqual([
    'Civic',
    'Work truck',
    '5.3L',
  ]);
  expect(shortNames([COUPE, ANY_V8], [{}, {}], [])).toEqual(['Civic', 'All vehicles']);
  expect(shortNames([civic(1998), civic(2004)], [], [])).toEqual([
    '1998 Honda Civic',
    '2004 Honda Civic',
  ]);
});

test('a search by attribute alone is named by it, once', () => {
  const alone = several(ANY_V8);
  expect(listTitle(shownChoices(alone, searchedFilters(alone)), [])).toBe('Any vehicle · 5.3L');
  expect(listTitle(shownChoices(alone, NO_FILTERS), [])).toBe('All vehicles');
  const words = { yards: {}, unit: 'mi', vehicleNames: ['Civic', '5.3L'] } as const;
  const chips = activeFilters(searchedFilters(several(COUPE, ANY_V8)), words);
  expect(chips.map(({ label }) => label)).toEqual(['Civic: Coupe', '5.3L']);
});

test('an attribute is offered when it tells vehicles apart, or is filtered', () => {
  const counted = (...pairs) => pairs.map(([value, count]) => ({ value, count }));
  const counts = {
    ...mapAttributes(() => []),
    color: counted(['Blue', 1], ['Red', 4], ['White', 2]),
    fuel: counted(['Gasoline', 5], [null, 2]),
    engine_code: counted(['K24A4', 2], ['K24A8', 3], [null, 2]),
  };
  const [colors, codes, ...others] = attributeGroups({ engine_code: ['K24'] }, counts);
  expect([colors.name, codes.name, others]).toEqual(['color', 'engine_code', []]);
  expect(codes.values.at(-1)).toEqual({ value: 'K24', count: 5, chosen: true });
  expect(commonestValues(colors.values, 2).map(({ value }) => value)).toEqual(['Red', 'White']);
});

test('only sorts that can change the list are offered', () => {
  const sorts = (years, ...stays) =>
    offeredSorts({
      shown: shownChoices(criteriaFor(years), NO_FILTERS),
      yards: stays.map((leaving_after_days) => ({ leaving_after_days })),
      sort: 'newest',
    });
  expect(sorts({}, null, 50)).toEqual(['newest', 'distance', 'leaving', 'oldest', 'year']);
  expect(sorts({ year_from: 2004, year_to: 2004 }, null)).toEqual(['newest', 'oldest', 'row']);
});

test.each([
  [5, 0, null],
  [5, 1, '1 arrived, 1 left'],
  [6, 0, '1 arrived'],
  [3, 0, '2 left'],
])('a list of 5 that now counts %i, with %i arrivals', (total, unseen_count, words) => {
  expect(describeUpdate(5, { total, unseen_count })).toBe(words);
});

test('yards stand by distance or by matches, and by matches with no place', () => {
  const yards = { near: { id: 'near', ...HOME }, far: { id: 'far', lat: 47, lng: -93 } };
  const counts = [
    { yard_id: 'far', count: 4 },
    { yard_id: 'near', count: 1 },
  ];
  const order = (place, by) =>
    groupByYard({ counts, vehicles: [] }, yards, place, by).map(({ yard }) => yard.id);
  expect(order(HOME, 'nearest')).toEqual(['near', 'far']);
  expect(order(HOME, 'most')).toEqual(['far', 'near']);
  expect(order(null, 'nearest')).toEqual(['far', 'near']);
});

test.each([
  [2003, 2003, ['1999–2007']],
  [2005, 2007, ['1999–2007']],
  [1999, 2007, []],
  [2007, 2013, []],
  [2007, 2007, ['1999–2007', '2007–2013']],
  [2005, 2009, ['1999–2013']],
])('%i to %i widens to %j, and never by way of a changeover year', (year_from, year_to, spans) => {
  const generations = [
    { year_from: 1999, year_to: 2007, label: '1st', related: [] },
    { year_from: 2007, year_to: 2013, label: '2nd', related: [] },
    { year_from: 2013, year_to: 2018, label: '3rd', related: [] },
  ];
  const wider = likelyChoices({ ...SILVERADO, year_from, year_to }, generations);
  expect(wider.map(({ detail }) => detail.split(' · ')[0])).toEqual(spans);
});

describe('an alert from a list', () => {
  const near = (count) => Array.from({ length: count }, (_, at) => ({ id: `y${at}`, ...HOME }));
  const offers = (criteria, change, yards = []) =>
    alertOffers(
      criteria,
      { ...searchedFilters(criteria), ...change },
      { place: HOME, unit: 'km', activeYards: [{ id: 'far', lat: 47, lng: -93 }, ...yards] },
    );

  test('watches what the filters leave, at the yards in range', () => {
    const change = { max_distance: 80, hide_related: true, attributes: { drive: ['4WD'] } };
    const watched = { ...SILVERADO, related: false, attributes: { drive: ['4WD'] } };
    expect(offers(several(SILVERADO), change, near(1))).toEqual([
      { criteria: criteriaFor(watched, ['y0']), caveats: [] },
    ]);
  });

  test.each([
    [0, /^No yard is within 80 km, so the alert will have no distance limit/],
    [MAX_YARD_IDS + 1, /^201 yards are within 80 km.*no distance limit/],
  ])('with %i yards in range watches all, and says so', (count, caveat) => {
    const [offer] = offers(several(COUPE), { max_distance: 80 }, near(count));
    expect(offer).toEqual({
      criteria: criteriaFor(COUPE),
      caveats: [expect.stringMatching(caveat)],
    });
  });

  const ALSO = 'The alert will also report cars whose body is not known.';
  test.each([
    ['Civic', false, [ALSO]],
    ['Civic', null, []],
    [null, null, [ALSO]],
    [null, true, []],
  ])(
    'says that it reports the unknown where the list hides them: %#',
    (model, with_unknown, said) => {
      expect(offers(several({ ...COUPE, model }), { with_unknown })[0].caveats).toEqual(said);
    },
  );

  test('is offered for each vehicle that has a make', () => {
    expect(offers(several(COUPE, ANY_V8, SILVERADO), {}).map(({ criteria }) => criteria)).toEqual([
      criteriaFor(COUPE),
      criteriaFor(SILVERADO),
    ]);
  });
});
