import { expect, it } from 'vitest';
import { Findings } from '../../src/importing/findings';
import { readYardsFile } from '../../src/importing/yardsFile';
import { fileOf, workbookOf } from '../files/scratch';

async function read(content: string | Buffer, name?: string, choices = {}) {
  const findings = new Findings();
  const { records } = await readYardsFile(fileOf(content, name), { choices }, findings);
  return { records, refused: findings.refused, warnings: findings.warnings.list() };
}

const POINT = { type: 'Point', coordinates: [-116.25, 43.5] };

it.each<[string, string | Buffer, string?]>([
  ['plain headers', 'name,lat,lng\nPine Hollow,43.5,-116.25\n'],
  ['decimal commas', 'Yard Name;Latitude;Longitude\nPine Hollow;43,5;−116,25\n'],
  ['degrees and minutes', `LOC_NAME\tLat\tLon\nPine Hollow\t43°30'N\t116° 15' 0" W\n`],
  ['exponents', 'name,lat,lng\nPine Hollow,4.35E+01,-1.1625E+02\n'],
  ['one column for both', 'Store,Coordinates\nPine Hollow,"43.5, -116.25"\n'],
  [
    'a workbook',
    workbookOf({
      Yards: [
        ['Name', 'Lat', 'Long'],
        ['Pine Hollow', 43.5, -116.25],
      ],
    }),
    'yards.xlsx',
  ],
  [
    'GeoJSON',
    JSON.stringify({ features: [{ geometry: POINT, properties: { name: 'Pine Hollow' } }] }),
    'yards.json',
  ],
])('reads a yard from %s', async (_, content, name) => {
  expect((await read(content, name)).records).toEqual([
    { name: 'Pine Hollow', lat: 43.5, lng: -116.25 },
  ]);
});

it('reads the optional fields, and only https sites', async () => {
  const { records, warnings } = await read(
    'Store #,Name,Lat,Lng,Street,City,State,ZIP,Time Zone,Website,Active\n' +
      '7,A,43,-116,1 Example Rd,Boise,ID,83702,Mountain,www.example.com,No\n' +
      '8,B,43,-116,,,,,America/Denver,http://example.com,\n',
  );
  expect(records).toMatchObject([
    {
      code: '7',
      address: '1 Example Rd, Boise, ID 83702',
      timezone: undefined,
      website: 'https://www.example.com/',
      active: false,
    },
    { code: '8', timezone: 'America/Denver', website: undefined, active: undefined },
  ]);
  expect(warnings).toMatchObject([{ line: 3 }]);
});

it.each([
  ['0,0,', /0,0/],
  [',-116,', /no lat/],
  ['-116,43,', /swapped/],
  ['north,-116,', /not a number/],
  ['43,-116,Mars/Base', /timezone/],
])('refuses a yard at %s by name, and keeps the next', async (cells, reason) => {
  expect(await read(`name,lat,lng,timezone\nBad,${cells}\nGood,43,-116,\n`)).toMatchObject({
    records: [{ name: 'Good' }],
    refused: [{ name: 'Bad', reason: expect.stringMatching(reason) }],
  });
});

it('refuses repeated names with their lines, unless codes tell them apart', async () => {
  const file = 'REF,name,lat,lng\n1,U-Pull,43,-116\n2,Other,44,-93\n3,U Pull,41,-96\n';
  expect((await read(file)).refused).toEqual([
    { name: 'U-Pull', reason: expect.stringMatching(/^lines 2, 4 /) },
  ]);
  expect((await read(file, undefined, { code: 'REF' })).records).toHaveLength(3);
});
