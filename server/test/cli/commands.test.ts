import { describe, expect, it } from 'vitest';
import { upsertYards } from '../../src/inventory';
import { fileOf } from '../files/scratch';
import { bearer, OPERATOR_TOKEN } from '../support/api';
import { operatorDesk, useOperatorToken, YARDS } from './server';

const HEADER = 'Yard,Stock#,Year,Make,Model,Date In\n';
const CIVIC = 'Pine Hollow,A1,1998,HONDA,CIVIC,12-29-25\n';
const TAURUS = 'Pine Hollow,A2,2002,FORD,TAURUS,12-30-25\n';
const ODDITY = 'River Bend,B1,2003,CHEVY,ZORBLAX,12-30-25\n';
const stock = (...rows: string[]) => fileOf(HEADER + rows.join(''));
const NONE = { added: 0, updated: 0, removed: 0, relisted: 0, unchanged: 0 };

describe('import', () => {
  it('loads the yards it can, reports the rest, and fails', async () => {
    const { api, junkyard } = await operatorDesk();
    const file = stock(
      CIVIC,
      'Pine Hollow,A3,1900,FORD,MISC,\n',
      'Nowhere,C1,2001,KIA,RIO,\n',
      ODDITY,
    );
    const { code, json } = await junkyard('import', file, '--as-of', '2026-01-02', '--json');
    expect(json).toEqual({
      yards: [
        { name: 'Pine Hollow', ...NONE, added: 1 },
        { name: 'River Bend', ...NONE, added: 1 },
      ],
      refused: [{ name: 'Nowhere', reason: expect.stringMatching(/no yard has this name/) }],
      skipped: [{ line: 3, reason: expect.stringMatching(/"1900"/) }],
      unrecognised: [{ make: 'CHEVY', model: 'ZORBLAX', count: 1 }],
    });
    expect(code).toBe(1);
    expect((await api.page({ make: 'honda' })).items).toMatchObject([
      {
        model: 'Civic',
        added_at: '2025-12-29T07:00:00.000Z',
        first_seen_at: '2026-01-02T19:00:00.000Z',
      },
    ]);
  });

  it.each([
    ['a bad year', TAURUS.replace('2002', '20O2')],
    ['no yard', TAURUS.replace('Pine Hollow', '')],
    ['a mistyped yard', TAURUS.replace('Hollow', 'Holow')],
    ['a cell too many', TAURUS.replace('FORD', 'FORD,MOTOR')],
    ['a cell too few', TAURUS.replace('A2,2002,FORD', 'A2,FORD')],
    ['an open quote', TAURUS.replace('TAURUS', '"TAURUS')],
  ])('keeps the car of a row with %s', async (_, spoiled) => {
    const { api, junkyard } = await operatorDesk();
    await junkyard('import', stock(CIVIC, TAURUS));
    const { json } = await junkyard('import', stock(spoiled, CIVIC), '--json');
    expect(json.yards).toEqual([{ name: 'Pine Hollow', ...NONE, unchanged: 2 }]);
    expect(json.skipped.length + json.refused.length).toBe(1);
    expect((await api.page()).total).toBe(2);
  });

  it('shows changes on a dry run, refuses an empty list, and empties a yard by force', async () => {
    const { api, junkyard } = await operatorDesk();
    await junkyard('import', stock(CIVIC, TAURUS));
    const dryRun = await junkyard('import', stock(CIVIC), '--dry-run');
    expect(dryRun).toMatchObject({
      code: 0,
      out: expect.stringMatching(/Pine Hollow +0 +0 +1 +0 +1\n/),
    });
    for (const more of [[], ['--yard', 'Pine Hollow']]) {
      expect(await junkyard('import', stock(), ...more)).toMatchObject({
        code: 1,
        err: expect.stringMatching(/empty/),
      });
    }
    expect((await api.page()).total).toBe(2);
    await junkyard('import', stock(), '--yard', 'Pine Hollow', '--force');
    expect((await api.page()).total).toBe(0);
  });

  it("reports a name that only resembles a model of another make than its VIN's", async () => {
    const { api, junkyard } = await operatorDesk();
    const file = fileOf('Yard,Year,Model,VIN\nPine Hollow,2008,MULO,1G1ZK57B68F500001\n');
    const { json } = await junkyard('import', file, '--json');
    expect(json.unrecognised).toEqual([{ make: '', model: 'MULO', count: 1 }]);
    expect((await api.page()).items).toMatchObject([{ make: 'Chevrolet', model: 'MULO' }]);
  });

  it('warns when --yard takes the rows of several unknown yards', async () => {
    const { junkyard } = await operatorDesk();
    const load = async (...yards: string[]) => {
      const rows = [CIVIC, TAURUS].map((row, at) => row.replace('Pine Hollow', yards[at]));
      return (await junkyard('import', stock(...rows), '--yard', 'Pine Hollow', '--json')).json;
    };
    expect(await load('BOISE', 'NAMPA')).toMatchObject({
      yards: [{ added: 2 }],
      warnings: [{ reason: expect.stringMatching(/"BOISE" and "NAMPA".*taken as Pine Hollow/) }],
    });
    expect(await load('BOISE', 'Boise')).not.toHaveProperty('warnings');
  });

  it('is not held up by a very long cell or run of line ends', async () => {
    const { api, junkyard } = await operatorDesk();
    const long = (text: string) => text.repeat(900_000);
    const rows = [`${long('9')}x,`, `2,a${long(';')}`, `3,${long('\r')},`].map(
      (cells) => `Pine Hollow,2002,TAURUS,${cells}\n`,
    );
    await junkyard('import', fileOf(`Yard,Year,Model,Stock,Photo\n${rows.join('')}`));
    expect((await api.page()).total).toBe(3);
  });

  it('puts no real car in a sample yard', async () => {
    const { db, api, junkyard } = await operatorDesk({ withYards: false });
    await upsertYards(db, [{ name: 'Pine Hollow', lat: 43.6, lng: -116.2 }], { sample: true });
    expect(await junkyard('import', stock(CIVIC))).toMatchObject({
      code: 1,
      err: expect.stringMatching(/sample data/),
    });
    expect((await junkyard('yards', fileOf(YARDS))).out).toMatch(
      /2 yards added.*\nReal yards replace the sample/,
    );
    expect((await api.get('/yards')).sample).toBe(false);
  });
});

it('applies an alias to loaded cars and later loads, and takes it back', async () => {
  const { api, junkyard } = await operatorDesk();
  const silverados = async () => (await api.page({ make: 'Chevrolet', model: 'Silverado' })).total;
  await junkyard('import', stock(ODDITY));
  const alias = ['alias', 'CHEVY', 'ZORBLAX', 'chevy', 'silverado'];
  expect((await junkyard(...alias, '--dry-run', '--json')).json.renamed).toBe(1);
  expect(await silverados()).toBe(0);

  expect((await junkyard(...alias)).out).toMatch(
    /now means Chevrolet Silverado. 1 listed car renamed/,
  );
  expect(await silverados()).toBe(1);
  expect((await junkyard('alias')).out).toMatch(/CHEVY ZORBLAX +Chevrolet Silverado/);
  expect((await junkyard('import', stock(ODDITY), '--json')).json).toMatchObject({
    yards: [{ unchanged: 1 }],
    unrecognised: [],
  });

  await junkyard('alias', '--remove', 'chevy', 'zorblax');
  expect(await silverados()).toBe(0);
  expect(await junkyard('alias', 'A', 'B', 'Ford', 'Zorblax')).toMatchObject({
    code: 1,
    err: expect.stringMatching(/no Ford model/),
  });
});

it("shows each yard's cars and staleness", async () => {
  const { junkyard } = await operatorDesk();
  await junkyard('import', stock(CIVIC, TAURUS), '--as-of', '2026-01-02');
  expect((await junkyard('status')).out).toMatch(
    /Pine Hollow +2 +2026-01-02 12:00 MST +stale, \d+ days\nRiver Bend +0 +never loaded/,
  );
  await junkyard('import', stock(CIVIC));
  expect((await junkyard('status', '--json')).json.yards[0]).toMatchObject({
    cars: 1,
    stale: false,
  });
});

it.each([{ image_url: 'http://example.com/a.jpg' }, { model: 'A\x1b[2J' }])(
  'takes no %j from any caller',
  async (detail) => {
    const { api } = await operatorDesk();
    const [{ id }] = (await api.get('/yards')).items;
    const reply = await api.app.inject({
      method: 'PUT',
      url: `/operator/yards/${id}/snapshot`,
      headers: bearer(OPERATOR_TOKEN),
      payload: { listings: [{ year: 2002, ...detail }] },
    });
    expect(reply.statusCode).toBe(400);
    expect(reply.json().error.message).toContain(Object.keys(detail)[0]);
  },
);

it('prints no control character from a file or its name', async () => {
  const { junkyard } = await operatorDesk();
  const hostile = '\x1b]0;title\x07\x9b2J\u202e';
  const rows = `1${hostile},A,2002,X,Y,\nPine Hollow,B,2002,${hostile},Z${hostile},${hostile}\n`;
  const runs = [
    await junkyard('import', stock(rows)),
    await junkyard('import', `${hostile}.csv`),
    await junkyard('import', `${hostile}.csv`, '--json'),
  ];
  for (const { out, err } of runs) {
    expect(out + err).toMatch(/title/);
    expect((out + err).replaceAll('\n', '')).not.toMatch(/[\p{Cc}\p{Cf}]/u);
  }
});

it.each([
  [['import', 'missing.csv'], /missing.csv: there is no such file/],
  [['yards', 'missing.csv'], /missing.csv: there is no such file/],
  [['import', 'a.csv', '--as-of', '2026-02-30'], /a date such as/],
  [['import', 'a.csv', '--column', 'year'], /field=Header/],
  [['alias', 'one', 'two', 'three'], /LISTED_MAKE LISTED_MODEL MAKE MODEL/],
])('names what is wrong with %j', async (args, message) => {
  const { junkyard } = await operatorDesk({ withYards: false });
  expect(await junkyard(...args)).toMatchObject({
    code: 1,
    out: '',
    err: expect.stringMatching(message),
  });
});

it('says what to do about a wrong token or a stopped server', async () => {
  const { api, junkyard } = await operatorDesk({ withYards: false });
  useOperatorToken('not-the-token-of-this-server');
  expect((await junkyard('status')).err).toMatch(/refused the operator token/);
  await api.app.close();
  expect((await junkyard('status')).err).toMatch(/No answer from .*junkyard serve/);
});
