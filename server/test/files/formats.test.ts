import { truncateSync } from 'node:fs';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { importFiles, readInventory, refusalOf } from '../importing/readInventory';
import { fileOf, workbookOf } from './scratch';

const HEADER = ['Yard', 'Stock #', 'Year', 'Make', 'Model', 'Row', 'Date In'];
const ROWS = [
  ['Pièces Léger', 'A1', '2004', 'SAAB', '9-3', '12', '2026-05-20'],
  ['Pièces Léger', 'A2', '1972', 'CITROËN', 'DS', '7', '2026-06-01'],
];
const GRID = [HEADER, ...ROWS];
const CARS = [
  {
    stock_number: 'A1',
    year: 2004,
    make: 'SAAB',
    model: '9-3',
    row_label: '12',
    added_on: '2026-05-20',
  },
  {
    stock_number: 'A2',
    year: 1972,
    make: 'CITROËN',
    model: 'DS',
    row_label: '7',
    added_on: '2026-06-01',
  },
];
const text = (rows = GRID, separator = ',', end = '\n') =>
  rows.map((row) => row.join(separator) + end).join('');
const quoted = GRID.map((row) => row.map((cell) => `"${cell}"`));
const records = ROWS.map((row) =>
  Object.fromEntries(HEADER.map((key, column) => [key, row[column]])),
);
const yardless = records.map((record) => ({ ...record, Yard: undefined }));
const typed = [
  HEADER,
  ...ROWS.map((row) => [
    ...row.slice(0, 2),
    Number(row[2]),
    row[3],
    row[4],
    Number(row[5]),
    new Date(row[6]),
  ]),
];
const xml = (items: object[], tag = 'car') =>
  `<cars>${items
    .map((item) =>
      Object.entries(item)
        .filter(([, value]) => value)
        .map(([key, value]) => `<${key.replace(/\W/g, '')}>${value}</${key.replace(/\W/g, '')}>`),
    )
    .map((fields) => `<${tag}>${fields.join('')}</${tag}>`)
    .join('\n')}</cars>`;
const table = `<table>${GRID.map((row) => `<tr><td>${row.join('<td>')}`).join('\n')}</table>`;
const json = (value: unknown) => JSON.stringify(value, null, 1);

it.each<[string, string | Buffer, string?]>([
  ['commas', text()],
  ['semicolons and CRLF', text(GRID, ';', '\r\n')],
  ['tabs and CR', text(GRID, '\t', '\r'), 'list.tsv'],
  ['bars', text(GRID, '|')],
  ['quotes after spaces', text(quoted, ', ')],
  ['no final line end', text().trim()],
  ['a separator line', `sep=;\n${text(GRID, ';')}`],
  ['a byte-order mark', `\ufeff${text(quoted)}`],
  ['UTF-16', iconv.encode(text(GRID, '\t', '\r\n'), 'utf16-le', { addBOM: true })],
  ['Windows-1252', iconv.encode(text(), 'windows-1252')],
  ['its first accent far down', iconv.encode(`${'\n'.repeat(70_000)}${text()}`, 'windows-1252')],
  [
    'a title, blank rows, a second header and a total',
    `Stock, by year; June\n,,\n${text([HEADER, ROWS[0], ['Pièces Léger'], ['---'], HEADER, ROWS[1]])}\nTotal: 2 cars`,
  ],
  [
    'a workbook with notes, a title and real dates',
    workbookOf({ Notes: [['Read me']], Cars: [['Our stock'], [], ...typed] }),
    'list.xlsx',
  ],
  [
    "a workbook named by its yard's sheet",
    workbookOf({ 'Pièces Léger': typed.map((row) => row.slice(1)) }),
    'list.xlsx',
  ],
  ['a JSON list', json(records), 'list.json'],
  ['JSON Lines', records.map((record) => `${JSON.stringify(record)}\r\n`).join(''), 'list.jsonl'],
  ['a JSON envelope', json({ makes: ['SAAB'], data: { total: 2, results: records } }), 'list.json'],
  ['JSON rows', json(GRID), 'list.json'],
  ['JSON rows beside their names', json({ columns: HEADER, rows: ROWS })],
  ['JSON keyed by id', json({ total: 2, data: { 17: records[0], 18: records[1] } })],
  [
    'JSON with a featured car and a list of sold ones',
    json({ featured: [records[0]], sold: [{ ...records[0], 'Stock #': 'Z' }], cars: records }),
  ],
  ['JSON with a web page in it', json({ success: true, data: { html: table } })],
  ['a web page saved as a workbook', table, 'list.xls'],
  ['a web page in UTF-16', iconv.encode(table, 'utf16-le', { addBOM: true })],
  ['XML', `<?xml version="1.0"?>\n${xml(records)}`],
  ['XML in Windows-1252', iconv.encode(xml(records, 'unit'), 'windows-1252')],
  [
    'XML with character references',
    xml(records).replace('Ë', '&#203;').replace('9-3', '<![CDATA[9-3]]>'),
  ],
  [
    'XML by yard, each with one car',
    `<all>${yardless.map((car) => `<yard name="Pièces Léger">${xml([car], 'unit')}</yard>`).join('')}</all>`.replace(
      /<\/?cars>/g,
      '',
    ),
  ],
  ['JSON by yard', json([{ name: 'Pièces Léger', vehicles: yardless }]), 'list.json'],
  [
    'nested JSON',
    json(yardless.map((vehicle) => ({ location: { name: 'Pièces Léger' }, details: vehicle }))),
    'list.json',
  ],
])('reads the same cars from %s', async (_, content, name) => {
  expect(await readInventory(content, { name })).toMatchObject({
    cars: CARS,
    skipped: [],
    refused: [],
    warnings: [],
  });
});

describe('a damaged row', () => {
  const row = (stock: string, model: string) => `1,${stock},2002,FORD,${model},4,2026-06-01\n`;
  const head = text([HEADER]);

  it('is reported by its line, counting the lines inside quotes', async () => {
    const { cars, skipped } = await readInventory(
      head + row('A', '"CROWN\nVICTORIA"') + row('B', 'F-150, XL'),
    );
    expect(cars).toMatchObject([{ model: 'CROWN VICTORIA' }]);
    expect(skipped).toEqual([
      { line: 4, reason: expect.stringMatching(/8 cells under 7 headers/) },
    ]);
  });

  it.each(['RANGER', 'RANGER 15"', '"RANGER'])(
    'with a stray quote does not take the rows up to %s with it',
    async (last) => {
      const { cars, snapshots } = await readInventory(
        head + row('A', '"TAURUS') + row('B', 'FOCUS') + row('C', last),
      );
      expect(cars[0]).toMatchObject({ stock_number: 'B' });
      expect(snapshots[0].unread?.[0].cells).toContain('A');
      expect(cars.length + (snapshots[0].unread?.length ?? 0)).toBe(3);
    },
  );
});

it.each<[string, string | Buffer, RegExp, string?]>([
  ['with nothing in it', '', /is empty/],
  ['with only a header', text([HEADER]), /header and no cars/],
  ['that is an empty JSON list', '[]', /is empty/, 'list.json'],
  ['that is an error in JSON', '{"error": "Try later"}', /no list of records/, 'list.json'],
  [
    'of JSON nested without end',
    `${'{"a":'.repeat(100_000)}${json(records)}${'}'.repeat(100_000)}`,
    /within 8 levels/,
    'list.json',
  ],
  ['cut inside a row', text().slice(0, -20), /middle of line 3/],
  ['of JSON cut short', json(records).slice(0, -20), /cut short/, 'list.json'],
  [
    'that is half a workbook',
    workbookOf({ Cars: GRID }).subarray(0, 4000),
    /not a whole/,
    'list.xlsx',
  ],
  [
    'with two sheets of cars',
    workbookOf({ Stock: GRID, Crushed: GRID }),
    /"Stock", "Crushed".*--sheet/,
    'list.xlsx',
  ],
  ['that is an error page', '<!DOCTYPE html><title>502</title>', /web page/],
  [
    'with no model column',
    'Yard;Year;Kind\n1;2002;TAURUS\n',
    /no model column.*"Kind".*--column model=/,
  ],
  ['with no yard column', 'Year,Model\n2002,TAURUS\n', /--yard NAME/],
  ['that is a PDF', '%PDF-1.7\n', /is a PDF/],
  ['of opening brackets', '['.repeat(5_000_000), /nested over 100 levels/],
  ['of empty objects', `[${'{},'.repeat(2_100_000)}{}]`, /over 2,000,000 objects/],
  [
    'of objects that are no records',
    json(
      Object.fromEntries(Array.from({ length: 60_000 }, (_, id) => [id, [{ a: 1, b: 2, c: 3 }]])),
    ),
    /great many objects/,
  ],
  [
    'whose rows are lists',
    json({ data: [['2004', 'SAAB', '9-3', 'CAR', 'YARD', 'BASE']] }),
    /no column names.*"SAAB".*--column year=1/,
  ],
  ['with no header', '2004,SAAB,9-3,CAR,YARD\n', /no column names/],
  [
    'that reports a failure beside its records',
    json({ success: false, message: 'Timed out', data: records }),
    /error, "Timed out"/,
  ],
  ['of XML cut short', xml(records).slice(0, -20), /cut short/],
  [
    'of XML with entities',
    `<?xml version="1.0"?><!DOCTYPE a [<!ENTITY b "c">]>${xml(records)}`,
    /entities/,
  ],
  [
    'of XML nested without end',
    `${'<a1>'.repeat(5_000)}${'</a1>'.repeat(5_000)}`,
    /nested over 100/,
  ],
  ['of HTML nested without end', '<div>'.repeat(100_000), /nested over 500/],
  ['that is one endless line', 'x'.repeat(2_000_000), /over 1 MB/],
])('refuses a file %s', async (_, content, reason, name) => {
  expect(await refusalOf(content, { name })).toMatch(reason);
});

it('reads rows that have no header by position', async () => {
  const choices = { yard: '1', stock: '2', year: '3', make: '4', model: '5', row: '6', added: '7' };
  for (const content of [json({ aaData: ROWS }), text(ROWS), table.replace(/<tr>.*\n/, '')]) {
    expect((await readInventory(content, { choices })).cars).toMatchObject(CARS);
  }
});

it('refuses a file past its size limit without reading it', async () => {
  const path = fileOf('[', 'huge.json');
  truncateSync(path, 101 * 1024 * 1024);
  expect((await importFiles([path])).refused[0].reason).toMatch(/up to 100 MB/);
});

it('refuses a workbook that unpacks to too much', async () => {
  const book = workbookOf({ Cars: GRID });
  book.writeUInt32LE(2 ** 31, book.lastIndexOf('PK\x01\x02') + 24);
  expect(await refusalOf(book, { name: 'list.xlsx' })).toMatch(/unpacked workbook/);
});

it('sorts a long file of mixed yards through the disk, and refuses only the yard past its limit', async () => {
  const rows = Array.from(
    { length: 75_003 },
    (_, index) => `${index % 3 ? 1 : 2},É${index},2002,FORD,TAURUS,4,\r\n`,
  );
  const { cars, refused } = await readInventory(text([HEADER]) + rows.join(''));
  expect(cars.map(({ stock_number }) => stock_number).join()).toBe(
    Array.from({ length: 25_001 }, (_, index) => `É${index * 3}`).join(),
  );
  expect(refused).toEqual([{ name: 'Pine Hollow', reason: expect.stringMatching(/50002 rows/) }]);
});
