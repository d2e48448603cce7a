import { describe, expect, it } from 'vitest';
import { fileOf } from '../files/scratch';
import { importFiles, readInventory, refusalOf } from './readInventory';

const yard = 'Pine Hollow';
const cars = (...numbers: number[]) =>
  numbers.map((number) => ({ stock: `S${number}`, year: 2002, model: 'TAURUS' }));
const reply = (envelope: object, results = cars(1, 2)) => JSON.stringify({ ...envelope, results });
const page = (around: string) =>
  `<table><tr><th>Year<th>Model<tr><td>2002<td>TAURUS<tr><td>2003<td>FOCUS</table>${around}`;
const XML_CAR = '<car><year>2002</year><model>TAURUS</model></car>';

it.each([
  reply({ count: 5 }),
  reply({ totalRecords: '1,205' }),
  reply({ recordsTotal: 2, recordsFiltered: 9 }),
  reply({ '@odata.count': 3 }),
  reply({ totalVehicleCount: 5 }),
  reply({ stats: { total_listings: 5 } }),
  reply({ 'hydra:view': { 'hydra:next': '/cars/b' } }),
  reply({ response_metadata: { next_id: 44 } }),
  reply({ pages: { total: 2 } }),
  reply({ links: { last: '/cars?page=4' } }),
  reply({ meta: { pagination: { total: 3 } } }),
  reply({ next: '/cars?page=2' }),
  reply({ _links: { next: { href: '/cars?after=x' } } }),
  reply({ links: [{ rel: 'next', href: '/cars/b' }] }),
  reply({ nextOffset: 2 }),
  reply({ next_cursor: 'eyJ9' }),
  reply({ total_pages: 2 }),
  reply({ page: 3, next: null }),
  reply({ previous: '/cars', next: null }),
  reply({ offset: 100 }),
  reply({ has_more: true }),
  reply({ pageInfo: { hasNextPage: true } }),
  reply({ truncated: true, total: 2 }),
  reply({ last: false }),
  reply({ message: '<b>794</b> - result(s) found' }),
  JSON.stringify({ hits: { total: { value: 9 }, hits: cars(1).map((_source) => ({ _source })) } }),
  JSON.stringify(cars(1).map((car) => ({ ...car, totalCount: 7 }))),
  JSON.stringify([
    { name: yard, total: 7, cars: cars(1) },
    { name: 'River Bend', cars: cars(2) },
  ]),
  JSON.stringify({ html: page(''), max_num_pages: 4 }),
  `<cars total="5">${XML_CAR}</cars>`,
  `<reply><paging><pages>2</pages></paging><list><wreck><year>2002</year><model>TAURUS</model></wreck></list></reply>`,
  page('Showing 1 to 2 of 723 entries'),
  page('<p>Page 1 of 4</p>'),
  page('<b>130</b> vehicles found'),
  page('<a href="?p=2">Next &raquo;</a>'),
  page('<a href="?p=2" aria-label="Next page"><i></i></a>'),
  page('<a href="?page=1">1</a> <a href="?page=2">2</a>'),
  page(`<a href="javascript:__doPostBack('grid','Page$Next')">Next</a>`),
  page('<button>Load more</button>'),
  page('Showing 290 Vehicles in Inventory'),
  page('Page <input value="1"> of 7'),
  page('<a href="?start=2">2</a>'),
  page('<p class="pagination"><b>1</b><a href="/cars/2">2</a></p>'),
  page('<a href="?page=2"><i class="chevron"></i></a>'),
  page('<a href="/more"><img alt="Next"></a>'),
  page('<a href="#" onclick="go(2)">Next</a>'),
  `<main data-total="96">${page('')}</main>`,
])('refuses one page of a longer list: %s', async (content) => {
  expect(await refusalOf(content, { yard })).toMatch(/not the whole list/);
  expect((await readInventory(content, { yard, force: true })).cars).not.toEqual([]);
});

it.each([
  reply({ count: 2, next: null, previous: null, page: 1, total_pages: 1, has_more: false }),
  reply({ recordsTotal: 900, recordsFiltered: 2 }),
  reply({ next_update: '2026-06-16', facets: { make: { count: 40 } }, error: null, errors: [] }),
  reply({ has_more: false, cursor: 'eyJ9' }),
  reply({ total: 2, next_offset: 2 }),
  reply({ has_more: false, next: '/cars?page=2' }),
  reply({ total_pages: 1, next_page: 2 }),
  reply({ code: 2, result: 200, row: 14, error: { code: 0, message: 'No error' } }),
  page('Rated 4-5 of 100 reviews <a href="/reviews">Load more reviews</a> <a href="?row=7">7</a>'),
  reply({ total: 3 }, [...cars(1, 2), {} as never]),
  page('Showing 1 to 2 of 2 entries <li class="disabled"><a href="?page=2">Next</a></li>'),
  page('<a href="#">Next</a> Over 2,000 vehicles in stock! <a href="/photos">Photos &raquo;</a>'),
  page(
    '<div class="carousel"><a href="/slide/2">Next</a></div><link rel="next" title="Hours" href="/hours">',
  ),
])('takes a whole list: %s', async (content) => {
  expect((await readInventory(content, { yard })).sizes).toEqual({ [yard]: 2 });
});

describe('several files', () => {
  const importAll = (...contents: string[]) =>
    importFiles(
      contents.map((content, index) => fileOf(content, `p${index + 1}.json`)),
      { yard },
    );
  const first = reply({ count: 4, next: '?page=2' });

  it('are one list', async () => {
    expect((await importAll(first, reply({ count: 4 }, cars(3, 4)), '[]')).cars).toHaveLength(4);
    expect((await importAll(reply({ total: 2 }), reply({ total: 1 }, cars(3)))).cars).toHaveLength(
      3,
    );
    const { cars: mixed, skipped } = await importAll(
      page(''),
      reply({}, [...cars(5), { stock: 'S6', year: 1900, model: 'RIO' }]),
    );
    expect(mixed).toHaveLength(3);
    expect(skipped).toMatchObject([{ page: 'p2.json', line: 2 }]);
  });

  it.each([
    ['a page twice', [first, first], /2 of the 4 cars/],
    [
      'pages that overlap and miss a car',
      [first, reply({ count: 4 }, cars(2, 3))],
      /3 of the 4 cars/,
    ],
    ['a gap', [reply({ page: 1 }), reply({ page: 3 }, cars(5))], /2 of the list's 3/],
    [
      'no last page',
      [reply({ has_more: true }), reply({ has_more: true }, cars(3))],
      /there is more/,
    ],
    ['a failed download', [reply({}), ''], /p2.json: it is empty/],
  ])('are refused with %s', async (_, contents, reason) => {
    expect(await importAll(...contents)).toMatchObject({
      cars: [],
      refused: [{ reason: expect.stringMatching(reason) }],
      attempts: [{ yard_ids: ['id-1'] }],
    });
  });

  it('judge a doubtful column together', async () => {
    const withReference = (...values: string[]) =>
      JSON.stringify(values.map((reference) => ({ year: 2002, model: 'TAURUS', reference })));
    const { cars } = await importAll(
      withReference('3.0L', '3.0L', 'V6, 3.8L'),
      withReference('CT2428'),
    );
    expect(cars.map(({ stock_number }) => stock_number)).toEqual(Array(4).fill(undefined));
  });
});
