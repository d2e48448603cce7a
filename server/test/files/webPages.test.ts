import { describe, expect, it } from 'vitest';
import { readInventory, refusalOf } from '../importing/readInventory';

const yard = 'Pine Hollow';
const HEAD = '<tr><th>Year</th><th>Model</th><th>Row</th></tr>';
const row = (model: string, place = 4) =>
  `<tr><td>2002</td><td>${model}</td><td>${place}</td></tr>`;
const table = (...models: string[]) =>
  `<table>${HEAD}${models.map((model) => row(model)).join('')}</table>`;
const modelsIn = async (page: string, options = {}) =>
  (await readInventory(page, { yard, ...options })).cars.map(({ model }) => model);

describe('tables', () => {
  it.each([
    [
      'after a table of hours',
      `<table><tr><th>Day<th>Open<tr><td>Sunday<td>9</table>${table('TAURUS', 'FOCUS')}`,
    ],
    ['inside a table for layout', `<table><tr><td>Menu<td>${table('TAURUS', 'FOCUS')}</table>`],
    [
      'after a search form',
      `<table>${HEAD}<tr><td><select><option>2001</select><td><input><td></table>${table('TAURUS', 'FOCUS')}`,
    ],
    [
      'after its newest arrivals',
      `<h2>Just in</h2>${table('FOCUS')}<h2>All</h2>${table('TAURUS', 'FOCUS')}`,
    ],
    [
      'before its crushed cars',
      `${table('TAURUS', 'FOCUS')}<h2>Crushed this week</h2>${table('RIO')}`,
    ],
    ['in sections', `<h2>Large</h2>${table('TAURUS')}<h2>Small</h2>${table('FOCUS')}`],
    [
      'with tags left open',
      `<table><tr><th>Year<th>Model<tr><td><b>2002<td><font>TAURUS<tr><td>2002<td>FOCUS</table>`,
    ],
    [
      'with headings, a footer and hidden sort keys',
      `<table>${HEAD}<tr><td colspan=3>Fords</tr>${row('<span hidden>9</span>TAU<b>RUS</b>')}${row('FOCUS<!-- ZX3 --><script>x()</script>')}<tfoot>${HEAD}</tfoot></table>`,
    ],
    [
      'with a year that spans rows',
      `<table>${HEAD}<tr><td rowspan=2>2002<td>TAURUS<td>4<tr><td>FOCUS<td>5</table>`,
    ],
    [
      'with a year that spans all rows',
      `<table>${HEAD}<tr><td rowspan=0>2002<td>TAURUS<td>4<tr><td>FOCUS<td>5</table>`,
    ],
    ['under a header of its own', `${table()}<table>${row('TAURUS')}${row('FOCUS')}</table>`],
    ['in a table that goes on', `${table('TAURUS')}<table>${row('FOCUS')}</table>`],
    [
      'that are sold for parts',
      `<h2>Parts sold as is</h2>${table('TAURUS')}<h2>Small</h2>${table('FOCUS')}`,
    ],
    [
      'with no row',
      '<table><tr><th>Vehicle<th>Row<tr><td>2002 TAURUS<td>4<tr><td>2002 FOCUS<td></table>',
    ],
    [
      'with labels for screen readers and narrow screens',
      `<table><tr><th>Year<th>Model<i class="sr-only">sort up</i>${row('<b>Model</b>TAURUS')}${row('<span>Model:</span> FOCUS')}</table>`,
    ],
    [
      "before another yard's table",
      `<h2>Pine Hollow inventory</h2>${table('TAURUS', 'FOCUS')}<h2>Cars at River Bend (1)</h2>${table('RIO')}`,
    ],
    [
      "before another yard's rows",
      `<table>${HEAD}<tr><th colspan=3>Pine Hollow</tr>${row('TAURUS')}${row('FOCUS')}<tr><th colspan=3>River Bend</tr>${row('RIO')}</table>`,
    ],
    [
      'as bare rows with labels',
      ['TAURUS', 'FOCUS']
        .map(
          (model) => `<tr><td data-label="Year">2002</td><td data-label="Model">${model}</td></tr>`,
        )
        .join(''),
    ],
  ])('finds the cars %s', async (_, page) => {
    expect(await modelsIn(page)).toEqual(['TAURUS', 'FOCUS']);
  });

  it('gives each table to the yard in its heading, and reads only a chosen one', async () => {
    const page = `<h2>Pine Hollow</h2>${table('TAURUS')}<div id="b"><h2>River Bend</h2>${table('FOCUS', 'RIO')}</div>`;
    expect((await readInventory(page)).sizes).toEqual({ 'Pine Hollow': 1, 'River Bend': 2 });
    for (const rows of ['#b table', '#b tr']) {
      expect((await readInventory(page, { rows })).sizes).toEqual({ 'River Bend': 2 });
    }
    const choices = { year: 'td:first-child', model: 'td:nth-child(2)' };
    expect(await modelsIn(page, { rows: '#b tr', choices })).toEqual(['FOCUS', 'RIO']);
  });

  it('reads pictures, exact times and entities', async () => {
    const { cars } = await readInventory(
      `<table><tr><th><th>Year<th>Model<th>Stock&nbsp;#<th>Date<br>In
       <tr><td><img src="data:image/gif;base64,R0" data-src="//example.com/1.jpg"><td>2005<td>TOWN &amp; COUNTRY<td>007<td><time datetime="2026-06-01">2 weeks ago</time></table>`,
      { yard },
    );
    expect(cars).toEqual([
      {
        year: 2005,
        model: 'TOWN & COUNTRY',
        stock_number: '007',
        added_on: '2026-06-01',
        image_url: 'https://example.com/1.jpg',
      },
    ]);
  });
});

describe('cards', () => {
  const CAR = { year: 2006, model: 'FORESTER', stock_number: 'C1', row_label: '8' };
  const JSON_CAR =
    '{&quot;year&quot;:2006,&quot;model&quot;:&quot;FORESTER&quot;,&quot;tag&quot;:{&quot;a&quot;:&quot;C1&quot;},&quot;row&quot;:8}';

  it.each([
    [
      '<div class="car" id="C1"><h3>2006 <wbr>FORESTER</h3><p class="at">Row: 8</p></div>',
      '.car',
      { vehicle: 'h3', row: '.at', stock: '@id' },
    ],
    [
      '<li><a title="2006 FORESTER"></a><p><b>Row:</b> 8 <b>Stock #:</b> C1</p></li>',
      'li',
      { vehicle: 'a@title' },
    ],
    ['<li><h3>2006 FORESTER</h3><p>Row: 8 | Stock #: C1</p></li>', 'li', { vehicle: 'h3' }],
    [
      '<article data-stock="C1"><dl><dt>Year<dd>2006<dt>Model<dd>FORESTER<dt>Row<dd>8</dl></article>',
      'article',
      {},
    ],
    [`<div class="car" data-car="${JSON_CAR}"></div>`, '.car', { stock: 'tag.a' }],
    [`<div class="car"><a data-car="${JSON_CAR}"></a></div>`, '.car', { stock: 'tag.a' }],
    [`<div class="car"><button car="${JSON_CAR}"></button></div>`, '.car@car', { stock: 'tag.a' }],
  ])('reads %s', async (card, rows, choices) => {
    expect((await readInventory(card, { yard, rows, choices })).cars).toEqual([CAR]);
    expect(
      (await readInventory(JSON.stringify({ cards: [card] }), { yard, rows, choices })).cars,
    ).toEqual([CAR]);
  });

  it('names a selector that finds nothing or is none', async () => {
    const card = '<div class="car"><h3>2006 FORESTER</h3></div>';
    const read = (rows: string, row: string) =>
      readInventory(card, { yard, rows, choices: { vehicle: 'h3', row } });
    expect((await read('.car', '.rwo')).warnings[0].reason).toMatch(
      /".rwo", chosen for row, is blank/,
    );
    expect((await read('.cra', '')).refused[0].reason).toMatch(/nothing that matches ".cra"/);
    expect((await read('[', '')).refused[0].reason).toMatch(/not a CSS selector/);
    expect(await refusalOf(card, { yard, rows: '.car' })).toMatch(/name no fields/);
    expect(
      await refusalOf(`<main>${card}`, { yard, rows: '.car', choices: { vehicle: 'h3' } }),
    ).toMatch(/cut short/);
    expect(await refusalOf(card, { yard })).toMatch(/For cards.*--rows/);
  });
});

it.each([
  ['<div id="app"></div><script src="/app.js"></script>', /by script/],
  [`<table>${HEAD}${row('{{ car.model }}')}</table><script></script>`, /by script/],
  ['<h1>Members</h1><form><input type="password"></form>', /sign-in/],
  ['<title>Just a moment...</title><script></script>', /bot check/],
  [table('TAURUS', 'FOCUS').slice(0, -30), /cut short/],
  [
    '<table><tr><th>Built<th>Kind<tr><td>2002<td>TAURUS</table>',
    /no year or model column.*"Built"/,
  ],
])('says why it cannot read %s', async (page, reason) => {
  expect(await refusalOf(page, { yard })).toMatch(reason);
});
