import { describe, expect, it } from 'vitest';
import { parseDay } from '../../src/files/dates';
import { readInventory, refusalOf } from './readInventory';

/** One Taurus at Pine Hollow, with more columns. */
const taurusWith = (headers: string, ...rows: string[]) =>
  readInventory(
    `Year,Make,Model,${headers}\n${rows.map((row) => `2002,FORD,TAURUS,${row}\n`).join('')}`,
    { yard: '1' },
  );

describe('headers', () => {
  it.each([
    ...['Stock#', 'stockId', 'STOCK_NUMBER', 'Stk No.', 'Tag #', 'ticketID'].map((header) => [
      header,
      'A1',
      { stock_number: 'A1' },
    ]),
    ...[
      'Date Received',
      'rcvdDtTm',
      'Yard Date',
      'dateYardOn',
      'yard_in_date',
      'Set Date',
      'Arrival Date',
      'Date Set in Yard',
      'added_at',
      'Available',
      'Date Added (UTC)',
    ].map((header) => [header, '2026-06-01', { added_on: '2026-06-01' }]),
    ...['Vin', 'VIN / Part Type', 'vin_number'].map((header) => [
      header,
      'G284099',
      { vin: 'G284099' },
    ]),
    ...['Vehicle Row', 'yardRow', 'Row #', 'Location'].map((header) => [
      header,
      'L20',
      { row_label: 'L20' },
    ]),
    ['Section,Row,Space', 'Import,Row 12,4', { row_label: '12 · Space 4 · Import' }],
    [
      'Colour,engineDesc,transmissionDesc',
      'Red,3.0L,AT',
      { color: 'Red', engine: '3.0L', transmission: 'AT' },
    ],
    [
      'Last Updated,vinID,id',
      '2026-06-01,77,5',
      { added_on: undefined, vin: undefined, stock_number: undefined },
    ],
  ])('reads %s', async (headers, cells, expected) => {
    expect((await taurusWith(headers as string, cells as string)).cars).toMatchObject([expected]);
  });

  it('prefers names to ids, and the yard column whose values are yards', async () => {
    const file =
      'store,locName,make,makeName,modelID,modelName,modelYear\n77,River Bend,12,FORD,340,TAURUS,2002\n';
    expect(await readInventory(file)).toMatchObject({
      sizes: { 'River Bend': 1 },
      cars: [{ make: 'FORD', model: 'TAURUS', year: 2002 }],
    });
  });

  it('reads year, make and model from one column', async () => {
    expect((await readInventory('Yard,Vehicle\n1,2003 HONDA CIVIC\n')).cars).toMatchObject([
      { year: 2003, model: 'HONDA CIVIC' },
    ]);
  });

  it("follows the operator's choice of columns, and names a wrong one", async () => {
    const file = 'Yard,Built,Model,Kind,Row\n1,2002,X,TAURUS,4\n';
    const choices = { year: 'built', model: 'Kind', row: '' };
    expect((await readInventory(file, { choices })).cars).toEqual([
      { year: 2002, model: 'TAURUS' },
    ]);
    expect(await refusalOf(file, { choices: { year: 'Made' } })).toMatch(
      /no column "Made" for year/,
    );
    expect(await refusalOf(file, { choices: { yaer: 'Built' } })).toMatch(/no field "yaer"/);
  });
});

describe('values', () => {
  it('reads years as people and spreadsheets write them, and skips placeholders by line', async () => {
    const years = [
      '98',
      "'03",
      '27',
      '48',
      '1941',
      '2004.0',
      '"2,004"',
      '1900',
      '0',
      '9999',
      '2031',
      'old',
      '',
    ];
    const { cars, skipped } = await readInventory(
      `Yard,Model,Year\n${years.map((year) => `1,X,${year}\n`).join('')}`,
    );
    expect(cars.map(({ year }) => year)).toEqual([1998, 2003, 2027, 1948, 1941, 2004, 2004]);
    expect(skipped.map(({ line }) => line)).toEqual([9, 10, 11, 12, 13, 14]);
  });

  it('takes no stock number from a filler', async () => {
    const { cars } = await taurusWith(
      'Stock',
      'N/A',
      'NONE',
      '0',
      '-',
      '1.23E+11',
      '"=""0012"""',
      '77.0',
      '"10,231"',
      '1.0232E+04',
    );
    expect(cars.flatMap(({ stock_number }) => stock_number ?? [])).toEqual([
      '0012',
      '77',
      '10231',
      '10232',
    ]);
  });

  it('undoes what a spreadsheet does to a Saab', async () => {
    const { cars } = await readInventory(
      'Yard,Year,Make,Model\n1,2004,SAAB,3-Sep\n1,2004,SAAB,9/5/2026\n',
    );
    expect(cars.map(({ model }) => model)).toEqual(['9-3', '9-5']);
  });

  it.each([
    ['Status', ['Available', 'Unsold', ''], ['SOLD', 'Crushed', 'No longer available']],
    ['Available', ['yes', 'TRUE', ''], ['no', 'false']],
    ['Crushed', ['N', ''], ['Y']],
    ['Crush Date', ['', '2026-07-01', '0001-01-01'], ['2026-06-01']],
  ])('leaves out the cars that %s marks as gone', async (header, stay, gone) => {
    const { cars, snapshots } = await taurusWith(
      `${header},Stock`,
      ...stay.map((cell) => `${cell},STAYS`),
      ...gone.map((cell) => `${cell},GONE`),
    );
    expect(cars.map(({ stock_number }) => stock_number)).toEqual(stay.map(() => 'STAYS'));
    expect(snapshots[0].unread).toEqual([]);
  });

  it('keeps only https photos', async () => {
    const links = [
      'https://example.com/a b.jpg',
      'http://example.com/a.jpg',
      'javascript:alert(1)',
      'https://me@example.com/',
    ];
    const { cars, warnings } = await taurusWith('Photo', ...links);
    expect(cars.map(({ image_url }) => image_url)).toEqual([
      'https://example.com/a%20b.jpg',
      undefined,
      undefined,
      undefined,
    ]);
    expect(warnings.map(({ line }) => line)).toEqual([3, 4, 5]);
  });

  it('keeps only printable text', async () => {
    const { cars } = await taurusWith('Trim', '\x1b[31mS\0E\u202e\u00a0 &amp; \t<b>SEL</b>\x07');
    expect(cars[0].trim).toBe('SE & SEL');
  });
});

describe('doubtful columns', () => {
  it('takes a Reference for what its values are', async () => {
    const engines = ['"L4, 2.3L"', '"V6, 3.5L"', 'IAA'];
    const details = ({ cars }) => cars.map(({ stock_number, engine }) => [stock_number, engine]);
    expect(details(await taurusWith('Reference', ...engines))).toEqual([
      [undefined, 'L4, 2.3L'],
      [undefined, 'V6, 3.5L'],
      [undefined, undefined],
    ]);
    expect(details(await taurusWith('Stock,Reference', 'A1,3.0L', 'A2,'))).toEqual([
      ['A1', '3.0L'],
      ['A2', undefined],
    ]);
    expect(details(await taurusWith('Reference', 'R-101', 'V6102'))).toEqual([
      ['R-101', undefined],
      ['V6102', undefined],
    ]);
    expect(details(await taurusWith('Reference', 'LOT9', 'LOT9', 'TOWED IN'))).toEqual(
      Array(3).fill([undefined, undefined]),
    );
  });

  it.each([
    [
      'Body Style,Drivetrain,Fuel Type,Doors,Cyl',
      '4DR SEDAN,FWD,GAS,4.0,6',
      { body: '4DR SEDAN', drive: 'FWD', fuel: 'GAS', doors: '4', cylinders: '6' },
    ],
    ['Type,Drive', 'Wagon,4X4', { body: 'Wagon', drive: '4X4' }],
    ['Type,Drives,Serial', 'Import,Yes,7', { body: undefined, drive: undefined, vin: undefined }],
    ['Location', 'Owl Ridge', { row_label: undefined }],
    ['Row', 'ROW-5', { row_label: '5' }],
    ['Row,Space', 'Row 0,00', { row_label: undefined }],
    ['Row', 'Rowan 2', { row_label: 'Rowan 2' }],
    ['Location', 'Z3-L-08', { row_label: 'Z3-L-08' }],
    ['Zone,Row,Location', 'Z3,L,Z3-L-08', { row_label: 'Z3-L-08' }],
    ['Zone,Row,Position', 'Z3,L,08', { row_label: 'L · Space 08 · Z3' }],
    ['Row,Location', '4,77', { row_label: '4' }],
  ])('reads %s: %s', async (headers, cells, expected) => {
    expect((await taurusWith(headers, cells)).cars).toMatchObject([expected]);
  });
});

describe('photos', () => {
  const photosOf = async (...rows: string[]) =>
    (await taurusWith('Stock,Photo', ...rows)).cars.map(({ image_url }) => image_url);
  const [A, B] = ['https://example.com/a.jpg', 'https://example.com/b.jpg'];

  it.each([
    '//example.com/a.jpg',
    `<img src=${A}>`,
    `"<a href=""/car/1""><img alt='A car' src='${A}' width=80></a>"`,
    `"<img src=""/spinner.gif"" data-src=""//example.com/a.jpg"" />"`,
    `${A}|${B}`,
  ])('finds the address in %s', async (cell) => {
    expect(await photosOf(`1,${cell}`)).toEqual([A]);
  });

  it('takes no picture that many cars share, and no stand-in', async () => {
    expect(await photosOf(`1,${A}`, `2,${A}`, `3,${A}`, `4,${B}`)).toEqual([
      undefined,
      undefined,
      undefined,
      B,
    ]);
    expect(await photosOf(`1,${A}`, `2,${A}`)).toEqual([undefined, undefined]);
    expect(await photosOf(`1,${A}`, `1,${A}`)).toEqual([A, A]);
    expect(await photosOf('1,https://example.com/coming-soon-150.png')).toEqual([undefined]);
  });
});

it('takes the year from a sound VIN, where the yard gives a placeholder', async () => {
  const [sound, mistyped] = ['1FTES14N3LHA14640', '1FTES14N4LHA14640'];
  const rows = [
    `-00-,${sound}`,
    `1900,${sound}`,
    `,${sound}`,
    `00,${sound}`,
    `1997,${sound}`,
    `1900,${mistyped}`,
  ];
  const { cars, skipped } = await readInventory(
    `Model,Year,VIN\n${rows.map((row) => `E-150,${row}\n`).join('')}`,
    { yard: '1' },
  );
  expect(cars.map(({ year }) => year)).toEqual([1990, 1990, 1990, 1990, 1997]);
  expect(skipped).toMatchObject([{ line: 7 }]);
});

describe('dates', () => {
  it.each([
    '2026-06-03',
    '2026/6/3',
    '20260603',
    '6/3/26',
    '06-03-2026',
    '6/3/2026 11:30 PM',
    '6/3/2026 9:00 MDT',
    'Jun 3, 2026',
    'Wednesday, June 3rd, 2026',
    '3-Jun-26',
    '03JUN2026',
    '46176',
    '46176.99',
    '2026-06-03T23:59:01.987',
    '2026-06-03T00:00:00Z',
    '2026-06-03T00:00:00.000+00:00',
    '2026-06-03T00:00:00-04:00',
    '2026-06-04T05:59:00Z',
    '2026-06-04 01:30:00 -0400',
    'Wed, 03 Jun 2026 18:00:00 GMT',
    '1780444800',
    '1780549200000',
    '/Date(1780549200000)/',
  ])('reads %s as 3 June in Boise', (cell) => {
    expect(parseDay(cell, 'America/Boise', 'mdy')).toBe('2026-06-03');
  });

  it('reports a future, placeholder or impossible date, and keeps the car without it', async () => {
    const { cars, warnings } = await taurusWith(
      'Date In',
      '2026-06-15',
      '2026-06-16',
      '0001-01-01',
      '0000-00-00',
      '2/30/2026',
    );
    expect(cars.map(({ added_on }) => added_on)).toEqual([
      '2026-06-15',
      undefined,
      undefined,
      undefined,
      undefined,
    ]);
    expect(
      warnings.map(({ reason }) => /future|placeholder|cannot be read/.exec(reason)?.[0]),
    ).toEqual(['future', 'placeholder', 'placeholder', 'cannot be read']);
  });

  const dated = (...rows: string[]) =>
    `Year,Model,Yard,Date In\n${rows.map((row) => `2002,TAURUS,${row}\n`).join('')}`;

  it('takes the order from any row of the file, else month first in the US, else asks', async () => {
    expect(
      (await readInventory(dated('1,03/04/26', '2,25/04/26', '2,26/04/26'))).cars[0].added_on,
    ).toBe('2026-04-03');
    expect(await readInventory(dated('1,03/04/26', '3,03/04/26'))).toMatchObject({
      cars: [{ added_on: '2026-03-04' }],
      refused: [{ name: 'Pièces Léger', reason: expect.stringMatching(/--date-order/) }],
    });
    expect((await readInventory(dated('3,03/04/26'), { dateOrder: 'dmy' })).cars[0].added_on).toBe(
      '2026-04-03',
    );
    expect(await refusalOf(dated('1,25/04/26', '1,04/25/26', '1,26/04/26', '1,04/26/26'))).toMatch(
      /line 3.*line 2/,
    );
  });

  it.each([[[]], [['1,05/20/26']], [['1,05/20/26', '1,05/21/26']]])(
    'lets no lone slip outvote month first, beside %j',
    async (more) => {
      const { cars, warnings } = await readInventory(dated('1,06/01/26', '1,21/03/26', ...more));
      expect(cars.slice(0, 2).map(({ added_on }) => added_on)).toEqual(['2026-06-01', undefined]);
      expect(warnings).toEqual([{ line: 3, reason: expect.stringContaining('21/03/26') }]);
    },
  );

  it.each([
    ['one slip that was copied down', ['1,21/03/26', '1,21/03/26', '1,06/01/26']],
    [
      'two slips in a long list',
      ['1,21/03/26', '1,22/03/26', ...Array<string>(20).fill('1,06/01/26')],
    ],
  ])('asks about %s', async (_, rows) => {
    expect(await refusalOf(dated(...rows))).toMatch(/could be either.*--date-order/);
  });

  it('does not take the day of the export for the day of arrival', async () => {
    const rows = Array<string>(101).fill('2026-06-15');
    expect((await taurusWith('Date', ...rows)).cars[0].added_on).toBeUndefined();
    expect((await taurusWith('Date In', ...rows)).cars[0].added_on).toBe('2026-06-15');
  });
});

describe('yards', () => {
  const at = (...yards: string[]) =>
    `Yard,Year,Model,Stock\n${yards.map((yard, index) => `${yard},2002,TAURUS,S${index}\n`).join('')}`;

  it('are found by name or code in any spelling, and an unknown one stops no other', async () => {
    expect(await readInventory(at('PINE-HOLLOW', '1', 'pieces leger', 'Elsewhere'))).toMatchObject({
      sizes: { 'Pine Hollow': 2, 'Pièces Léger': 1 },
      refused: [{ name: 'Elsewhere' }],
    });
  });

  it('keep the car of a row whose yard is blank or mistyped', async () => {
    const { snapshots, skipped } = await readInventory(at('1', '2', '', 'Pine Holow'));
    expect(snapshots.map(({ strays }) => strays?.map(({ stock_number }) => stock_number))).toEqual([
      ['S2', 'S3'],
      ['S2'],
    ]);
    expect(skipped).toEqual([{ line: 4, reason: 'it names no yard' }]);
  });

  const record = (fields: object) => JSON.stringify([{ year: 2002, model: 'TAURUS', ...fields }]);

  it.each([
    { locationId: 1, location: { name: 'River Bend' } },
    { store: 1, current_yard: { name: 'River Bend' } },
    { yard: 'River Bend', storeNumber: '1' },
    { yard: { id: 1, name: 'River Bend' } },
    { storeId: 1, storeName: 'Heron Point' },
  ])('are never guessed from %j', async (fields) => {
    expect(await readInventory(record(fields))).toMatchObject({
      cars: [],
      refused: [{ reason: expect.stringMatching(/(River Bend|Heron Point).*Pine Hollow/) }],
    });
    expect(
      (await readInventory(record({ ...fields, storeName: 'River Bend' }), { yard: '1' })).cars,
    ).toEqual([]);
  });

  it.each([
    [{ current_yard: { name: 'River Bend' } }, {}],
    [{ vehicle: { location: { name: 'River Bend' } } }, {}],
    [{ locationId: 77, location: { name: 'River Bend' } }, {}],
    [{ storeId: 2, storeName: 'U-Pull River Bnd' }, {}],
    [{ locationId: 1, location: { name: 'River Bend' } }, { yard: 'River Bend' }],
    [{ locationId: 1, location: { name: 'River Bend' } }, { choices: { yard: 'location.name' } }],
  ])('are found in %j with %j', async (fields, options) => {
    const { sizes, cars } = await readInventory(record(fields), options);
    expect(sizes).toEqual({ 'River Bend': 1 });
    expect(cars[0].row_label).toBeUndefined();
  });

  it("never get another known yard's rows through --yard", async () => {
    expect((await readInventory(at('1', '2', '2'), { yard: 'Pine Hollow' })).sizes).toEqual({
      'Pine Hollow': 1,
    });
    expect((await readInventory(at('BOISE', 'BOISE'), { yard: 'Pine Hollow' })).sizes).toEqual({
      'Pine Hollow': 2,
    });
    expect(await readInventory(at('2'), { yard: 'Pine Hollow' })).toMatchObject({
      cars: [],
      refused: [{ name: 'Pine Hollow' }],
    });
  });
});

it.each([
  { store_number: 1, location: 'River Bend' },
  { site: { code: 1, title: 'River Bend' } },
  { store: 1, store_name: 'Pine Ridge' },
])('never lets a store number beat the name in %j', async (naming) => {
  expect(await refusalOf(JSON.stringify([{ ...naming, year: 2002, model: 'RIO' }]))).toMatch(
    /their code, "1", is that of "Pine Hollow"/,
  );
});

it.each([
  '<cars><car><year>2002</year><model>RIO</model><body>Sedan</body></car></cars>',
  '<rows><row><field name="year">2002</field><field name="model">RIO</field><field name="body">Sedan</field></row></rows>',
])('reads the XML %s', async (content) => {
  expect((await readInventory(content, { yard: 'Pine Hollow' })).cars).toEqual([
    { year: 2002, model: 'RIO', body: 'Sedan' },
  ]);
});

it.each(['https://example.com/fresno-img.jpg', '["https://example.com/fresno-img.jpg"]'])(
  'keeps the photo %s',
  async (photo) => {
    const content = JSON.stringify([{ year: 2002, model: 'RIO', photo }]);
    const { cars } = await readInventory(content, { yard: 'Pine Hollow' });
    expect(cars[0].image_url).toBe('https://example.com/fresno-img.jpg');
  },
);

it('gives cars the yard and the make that they are listed under', async () => {
  const makes = [{ make: 'MAZDA', cars: [{ year: 1990, model: 'TRUCK' }] }];
  const { sizes, cars } = await readInventory(JSON.stringify([{ yard: 'River Bend', makes }]));
  expect([sizes, cars[0].make]).toEqual([{ 'River Bend': 1 }, 'MAZDA']);
});
