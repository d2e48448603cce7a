import { describe, expect, it } from 'vitest';
import { stringify } from 'yaml';
import { parseFeeds } from '../../src/feeds/feedsFile';
import { syncFeed } from '../../src/feeds/syncFeed';
import { Visitor } from '../../src/feeds/visitor';
import { sentBy } from '../importing/readInventory';
import { Answer, carsOf, startSite, type Visit } from './site';

const KEY = 'k3y/of+the-yard-0123456789-abcdefghijklmnopqrstuvwxyz';
const NUMBERED = '/cars?page={page}';

async function sync(
  respond: (visit: Visit) => unknown,
  { path = NUMBERED, robots, ...settings }: Record<string, unknown> = {},
) {
  const site = await startSite(respond, robots);
  const feeds = [
    { name: 'pine', url: site.url + path, yard: 'Pine Hollow', pause: 0, ...settings },
  ];
  const [feed] = parseFeeds(stringify({ feeds }), 'feeds.yaml');
  const context = { visitor: new Visitor(), environment: { KEY } };
  const sent = await sentBy(
    async (destination) => (await syncFeed(feed, { ...context, destination })).report,
  );
  return { ...sent, ...site, stock: sent.cars.map(({ stock_number }) => stock_number).join(' ') };
}

/** Five cars, two to a page. */
const slice = (page: number) => carsOf(1, 2, 3, 4, 5).slice(page * 2 - 2, page * 2);
const table = (cars: ReturnType<typeof carsOf>) =>
  `<table><tr><th>Stock<th>Year<th>Model${cars.map(({ stock }) => `<tr><td>${stock}<td>2002<td>TAURUS`).join('')}</table>`;
const framed = (inner: string) =>
  `<title>Pine Hollow</title><nav><a href="/login">Log in</a></nav><h1>Our cars</h1>${inner}`;
const pager = (first: number) =>
  [0, 1, 2].map((index) => `<a href="?page=${first + index}">${index + 1}</a>`).join(' ');
const nextOf = (page: number) => (page < 3 ? `/cars?page=${page + 1}` : null);

describe('paging', () => {
  it.each<[string, (visit: Visit) => unknown, Record<string, unknown>, number]>([
    ['numbers, to an empty list', ({ page }) => slice(page), {}, 4],
    [
      "numbers, to the end of a web page's pager",
      ({ page }) => table(slice(Math.min(page, 3))) + pager(1),
      {},
      4,
    ],
    [
      'numbers, to a failure that means no more',
      ({ page }) =>
        page > 3 ? { success: false, data: { message: 'No more cars' } } : slice(page),
      {},
      4,
    ],
    ['numbers from 0', ({ page }) => slice(page + 1), { first_page: 0 }, 4],
    ['numbers, to their total', ({ page }) => ({ total: 5, cars: slice(page) }), {}, 3],
    [
      'numbers, with a count for each page',
      ({ page }) => ({ total: slice(page).length, cars: slice(page) }),
      {},
      4,
    ],
    [
      'numbers, to a page count in a header',
      ({ page }) => new Answer(200, { 'x-wp-totalpages': '3' }, slice(page)),
      {},
      3,
    ],
    [
      'numbers, none of them truncated',
      ({ page }) => ({ truncated: false, cars: slice(page) }),
      {},
      4,
    ],
    ['numbers, to a 404', ({ page }) => (page > 3 ? new Answer(404) : slice(page)), {}, 4],
    [
      'numbers, each with a next',
      ({ page }) => ({ next_page: page + 1, cars: slice(page) }),
      {},
      4,
    ],
    [
      'numbers, to a notice',
      ({ page }) => framed(page > 3 ? 'No vehicles found.' : table(slice(page))),
      {},
      4,
    ],
    [
      'numbers, to a blank fragment',
      ({ page }) => ({ html: page > 3 ? '' : table(slice(page)) }),
      {},
      4,
    ],
    [
      'numbers, in CSV',
      ({ page }) =>
        `Stock,Year,Model\n${slice(page)
          .map(({ stock }) => `${stock},2002,TAURUS\n`)
          .join('')}`,
      {},
      4,
    ],
    [
      'numbers, in XML',
      ({ page }) =>
        `<cars>${slice(page)
          .map(({ stock }) => `<car stock="${stock}" year="2002" model="TAURUS"/>`)
          .join('')}</cars>`,
      {},
      4,
    ],
    [
      'offsets',
      ({ query }) => slice(Math.ceil(Number(query.get('at')) / 2) + 1),
      { path: '/cars?at={offset}' },
      4,
    ],
    [
      'cursors',
      ({ query }) => {
        const page = (query.get('c') ?? '').length + 1;
        return { next_cursor: page < 3 ? 'x'.repeat(page) : null, cars: slice(page) };
      },
      { path: '/cars?c={cursor}' },
      3,
    ],
    ['next links', ({ page }) => ({ next: nextOf(page), cars: slice(page) }), { path: '/cars' }, 3],
    [
      'Link headers',
      ({ page }) =>
        new Answer(
          200,
          page < 3 ? { link: `</cars>; rel="first", <${nextOf(page)}>; rel="next"` } : {},
          slice(page),
        ),
      { path: '/cars' },
      3,
    ],
    [
      "a web page's links",
      ({ page }) => table(slice(page)) + (page < 3 ? `<a href="?page=${page + 1}">Next</a>` : ''),
      { path: '/cars' },
      3,
    ],
    [
      'a JSON body',
      ({ body }) => slice([0, 1, 2, 3, 4].indexOf(JSON.parse(body).paging.page)),
      { path: '/cars', json: { paging: { page: '{page}' } } },
      4,
    ],
    [
      'one run for each value',
      ({ body, page }) =>
        ({ 'make=A+%26+B': [slice(1), slice(2)], 'make=D': [slice(3)] })[body]?.[page - 1] ?? [],
      { form: { make: '{make}' }, each: { make: ['A & B', 'C', 'D'] } },
      6,
    ],
  ])('follows %s', async (_, respond, settings, requests) => {
    const { stock, refused, visits } = await sync(respond, settings);
    expect({ stock, refused, requests: visits.length }).toEqual({
      stock: 'S1 S2 S3 S4 S5',
      refused: [],
      requests,
    });
  });

  it.each([
    ['a 404', new Answer(404)],
    ["the site's bare frame", framed('')],
  ])('takes %s after a full page for the end, when nothing follows it', async (_, end) => {
    expect((await sync(({ page }) => (page > 2 ? end : framed(table(slice(page)))))).stock).toBe(
      'S1 S2 S3 S4',
    );
  });

  it('goes on to the total when pages overlap', async () => {
    const pages = [carsOf(1, 2, 3), carsOf(3, 4, 5), carsOf(5, 6)];
    const { cars } = await sync(({ page }) => ({ total: 6, cars: pages[page - 1] }));
    expect(new Set(cars.map(({ stock_number }) => stock_number)).size).toBe(6);
  });

  it('gives each value of a list to its own yard', async () => {
    const { sizes } = await sync(({ path }) => slice(path === '/1' ? 1 : 3), {
      path: '/{store}',
      yard: '{store}',
      each: { store: [1, 2] },
    });
    expect(sizes).toEqual({ 'Pine Hollow': 2, 'River Bend': 1 });
  });

  const second =
    (answer: unknown) =>
    ({ page }: Visit) =>
      page === 2 ? answer : framed(table(slice(page)));

  it.each<[string, (visit: Visit) => unknown, RegExp, Record<string, unknown>?]>([
    ['an error', second(new Answer(500)), /page 2: the site answered 500/],
    ['a missing page', second(new Answer(404)), /page 2: .*404.*the page after it has rows/],
    ['a blank page', second(''), /page 2: it is empty, though/],
    ['a sign-in', second(framed('<input type="password">')), /page 2: .*sign-in/],
    ['a bot check', second('<h1>Verify you are human</h1>'), /page 2: .*bot check/],
    ['an error in its frame', second(framed('Database error: no data')), /page 2: .*an error/],
    ['an error in JSON', second({ error: 'Quota exceeded', cars: [] }), /Quota exceeded/],
    ['a failure in capitals', second({ Success: false, Message: 'Busy', Data: [] }), /Busy/],
    ['an error code', second({ code: 401, msg: 'Who?', data: [] }), /Who\?/],
    ['a message of trouble', second({ message: 'Token expired', data: [] }), /Token expired/],
    [
      'a broken promise of more',
      ({ page }) => (page > 1 ? [] : { has_more: true, cars: slice(1) }),
      /page 2: it is empty, but the page before it says/,
    ],
    ['a page 0 that it skips', ({ page }) => table(slice(page + 1)) + pager(0), /first_page: 0/],
    [
      'some other page from there on',
      ({ page }) => (page > 1 ? '<p>Hold on, friend.</p>' : framed(table(slice(1)))),
      /page 2: .*no table/,
    ],
    ['a page that repeats', ({ page }) => slice(Math.min(page, 2)), /page 3: it repeats page 2/],
    [
      'a link to itself',
      () => ({ next: '/cars', cars: slice(1) }),
      /repeats page 1/,
      { path: '/cars' },
    ],
    [
      'a value that the site ignores',
      () => slice(1),
      /make=B, page 1: it repeats make=A/,
      { path: '/{make}', each: { make: ['A', 'B'] } },
    ],
    [
      'fewer rows than its total',
      ({ page }) => ({ total: 9, cars: slice(page) }),
      /5 of the 9 cars/,
    ],
    [
      'fewer pages than it counts',
      ({ page }) => ({ pages: 6, cars: slice(page) }),
      /3 of the list's 6/,
    ],
    [
      'a repeat that hides a missed car',
      ({ page }) => ({ total: 4, cars: [carsOf(1, 2), carsOf(2, 3), []][page - 1] }),
      /3 of the 4/,
    ],
    [
      'pages that it has no way to ask for',
      () => ({ has_more: true, cars: slice(1) }),
      /Put \{page\}/,
      { path: '/cars' },
    ],
    ['no end', ({ page }) => carsOf(page), /not ended after 5 pages/, { max_pages: 5 }],
    ['no answer in time', () => new Promise(() => undefined), /timed out/, { timeout: 0.1 }],
    ['no cars', () => [], /it is empty/],
    [
      'a key that is not set',
      () => slice(1),
      /feeds.yaml, line \d+: OTHER is not set/,
      { headers: { key: '${OTHER}' } },
    ],
  ])('imports nothing of a feed with %s', async (_, respond, reason, settings) => {
    expect(await sync(respond, settings)).toMatchObject({
      snapshots: [],
      refused: [{ name: 'pine', reason: expect.stringMatching(reason) }],
      attempts: [{ yard_ids: ['id-1'], reason: expect.stringMatching(reason) }],
    });
  });
});

describe('as a visitor', () => {
  const ONE_PAGE = { path: '/cars' };
  const gapsOf = (visits: Visit[]) => visits.slice(1).map(({ at }, index) => at - visits[index].at);

  it('names itself, and pauses between requests', async () => {
    const { visits } = await sync(({ page }) => ({ total: 5, cars: slice(page) }), { pause: 0.1 });
    expect(visits[0].headers['user-agent']).toMatch(/^junkyard-parts-search\/\d/);
    expect(Math.min(...gapsOf(visits))).toBeGreaterThanOrEqual(95);
  });

  it.each([
    ['User-agent: *\nDisallow: /cars', /robots.txt does not allow/],
    ['User-agent: junkyard-parts-search\nDisallow: /', /robots.txt does not allow/],
    ['User-agent: *\nCrawl-delay: 3600', /asks for a wait of 60 minutes/],
    [new Answer(503), /503.*robots.txt/],
  ])('stays away on a robots.txt of %j', async (robots, reason) => {
    const { visits, refused } = await sync(() => slice(1), { ...ONE_PAGE, robots });
    expect(visits).toEqual([]);
    expect(refused[0].reason).toMatch(reason);
  });

  it('follows a redirect on the site, where robots.txt lets it', async () => {
    const respond = ({ path }: Visit) =>
      path === '/cars' ? new Answer(302, { location: '/new' }) : slice(1);
    expect((await sync(respond, ONE_PAGE)).stock).toBe('S1 S2');
    expect(
      (await sync(respond, { ...ONE_PAGE, robots: 'User-agent: *\nDisallow: /new' })).visits,
    ).toHaveLength(1);
  });

  it('waits as Retry-After asks, and tries a few times, but never past a block', async () => {
    let tries = 0;
    const { stock, visits } = await sync(
      () => (++tries === 1 ? new Answer(429, { 'retry-after': '1' }) : slice(1)),
      ONE_PAGE,
    );
    expect(stock).toBe('S1 S2');
    expect(gapsOf(visits)[0]).toBeGreaterThanOrEqual(995);
    const visitsAt = async (answer: Answer) => (await sync(() => answer, ONE_PAGE)).visits.length;
    expect(await visitsAt(new Answer(502))).toBe(3);
    expect(await visitsAt(new Answer(403))).toBe(1);
    expect(
      await visitsAt(
        new Answer(503, { 'retry-after': new Date(Date.now() + 3_600_000).toUTCString() }),
      ),
    ).toBe(1);
  });

  it('follows no link or redirect to another site', async () => {
    const other = await startSite(() => slice(2));
    let connections = 0;
    other.server.on('connection', () => connections++);
    for (const answer of [
      { next: other.url, cars: slice(1) },
      new Answer(307, { location: other.url }),
    ]) {
      const { refused } = await sync(() => answer, { ...ONE_PAGE, headers: { key: '${KEY}' } });
      expect(refused[0].reason).toMatch(/leaves the site/);
    }
    expect(connections).toBe(0);
  });

  it('sends a secret to the site, and keeps it out of what the server is told', async () => {
    const settings = { path: '/cars?key=${KEY}', headers: { authorization: 'Bearer ${KEY}' } };
    const { visits, attempts } = await sync(() => ({ error: `Bad key ${KEY}` }), settings);
    expect([visits[0].query.get('key'), visits[0].headers.authorization]).toEqual([
      KEY,
      `Bearer ${KEY}`,
    ]);
    expect(attempts[0].reason).toContain('"Bad key ***"');
    const shouted = await sync(() => ({ error: KEY.toUpperCase() }), settings);
    expect(shouted.attempts[0].reason).toContain('"***"');
    const photo = `https://example.com/1.jpg?key=${encodeURIComponent(KEY)}`;
    const { cars } = await sync(() => [{ ...slice(1)[0], photo }], settings);
    expect(cars).toEqual([{ stock_number: 'S1', year: 2002, make: 'FORD', model: 'TAURUS' }]);
  });
});
