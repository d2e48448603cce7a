import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fileOf, workbookOf } from '../files/scratch';
import { operatorDesk } from './server';
import { fuzzing } from '../support/fuzzing';

const TABLES = {
  import: [
    ['Yard', 'Stock', 'Year', 'Make', 'Model', 'VIN', 'Row', 'Date In', 'Color', 'Photo', 'Status'],
    [
      'Pine Hollow',
      'A1',
      '1998',
      'HONDA',
      'CIVIC',
      '1HGEJ6670WL048866',
      '4',
      '6/13/25',
      'RED',
      'https://example.com/1',
      '',
    ],
    ['River Bend', 'A2', '02', 'FORD', 'TAURUS', '', '5', '2025-06-01T10:00:00Z', '', '', 'Sold'],
    ['River Bend', '', '2003', '', 'SILVERADO', 'NONE', '', '45800', '', '', ''],
  ],
  yards: [
    ['code', 'name', 'lat', 'lng', 'timezone', 'website', 'active', 'address'],
    ['7', 'Pine Hollow', '43.6', '-116.2', 'America/Boise', 'example.com', 'yes', '1 Example Rd'],
    ['', 'River Bend', '41.27', '-95.94', '', '', '', ''],
  ],
};
const AWKWARD = [
  '',
  '"',
  '\0',
  '\ud800',
  '__proto__',
  '1e999',
  '-0',
  '90',
  '99/99/9999',
  '9999999999999',
  '2025-06-01T99:99+99:99',
  '=1+1',
  'ﷺ'.repeat(60),
  '😀'.repeat(200),
  '9'.repeat(3000),
  "';--",
  '\r',
  '\\u0000',
];
const FORMATS = {
  csv: (grid: string[][]) => Buffer.from(grid.map((row) => `${row.join()}\n`).join('')),
  json: ([header, ...rows]: string[][]) =>
    Buffer.from(
      JSON.stringify(
        rows.map((row) => Object.fromEntries(row.map((cell, column) => [header[column], cell]))),
      ),
    ),
  html: (grid: string[][]) =>
    Buffer.from(`<table>${grid.map((row) => `<tr><td>${row.join('<td>')}`).join('')}</table>`),
  xml: ([header, ...rows]: string[][]) => {
    const names = header.map((name) => name.replace(' ', '_'));
    const records = rows.map((row) =>
      row.map((cell, column) => `<${names[column]}>${cell}</${names[column]}>`).join(''),
    );
    return Buffer.from(`<list><item>${records.join('</item><item>')}</item></list>`);
  },
  xlsx: (grid: string[][]) => workbookOf({ Sheet: grid }),
};

const damage = fc.record({
  format: fc.constantFrom('csv', 'csv', 'json', 'xlsx', 'html', 'xml'),
  cells: fc.array(
    fc.tuple(fc.nat(), fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary' }))),
    { maxLength: 6 },
  ),
  bytes: fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 2 }),
  cut: fc.oneof({ arbitrary: fc.constant(undefined), weight: 5 }, fc.nat(400)),
});

it.each(['import', 'yards'] as const)(
  '%s accounts for any damaged file, and sends only what the server takes',
  async (command) => {
    const { api, junkyard } = await operatorDesk();
    const statuses = new Set<number>();
    api.app.server.on('request', (_, reply) =>
      reply.on('finish', () => statuses.add(reply.statusCode)),
    );
    const property = fc.asyncProperty(damage, async ({ format, cells, bytes, cut }) => {
      const grid = structuredClone(TABLES[command]);
      for (const [place, text] of cells)
        grid[place % grid.length][(place >> 4) % grid[0].length] = text;
      const content = FORMATS[format](grid);
      for (const [place, byte] of bytes) content[place % content.length] = byte;
      const { code, err, json } = await junkyard(
        command,
        fileOf(content.subarray(0, cut), `fuzz.${format}`),
        '--json',
      );
      expect(err).toBe('');
      expect(json.yards.length + json.refused.length).toBeGreaterThan(0);
      expect(code).toBe(json.refused.length > 0 ? 1 : 0);
      expect([...statuses].filter((status) => status !== 200 && status !== 409)).toEqual([]);
    });
    await fc.assert(property, fuzzing(10, 120));
  },
);
