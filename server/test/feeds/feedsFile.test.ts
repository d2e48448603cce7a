import { expect, it } from 'vitest';
import { parseFeeds } from '../../src/feeds/feedsFile';

const START = 'feeds:\n  - name: pine\n    url: https://yard.example/cars\n';

it('keeps values as they are written, and lets feeds share settings', () => {
  const [first, second] = parseFeeds(
    `feeds:
  - &chain
    name: 2024
    url: https://yard.example/{store}?page={page}
    yard: 007
    each: { store: [010, NO, 1.50] }
    json: { size: 50, all: true }
  - <<: *chain
    name: other
`.replaceAll('\n', '\r\n'),
    'feeds.yaml',
  );
  expect(first).toMatchObject({
    name: '2024',
    yard: '007',
    each: { store: ['010', 'NO', '1.50'] },
    json: { size: 50, all: true },
  });
  expect(second).toMatchObject({ name: 'other', url: first.url });
});

it.each([
  ['', /line 1: the file must start with "feeds:"/],
  ['feeds:\n  name: pine\n', /line 1: feeds must be a list/],
  [`${START}   yard: 1\n`, /line 4: it is not valid YAML/],
  [`${START}    url: https://yard.example/\n`, /line 4: it is not valid YAML/],
  [`${START}    yrad: 1\n`, /line 4: yrad is no setting/],
  [`${START}  - name: other\n`, /line 4: url is missing/],
  [`${START}  - url: yard.example\n    name: other\n`, /line 4: url must be an address/],
  [
    `${START}  - url: https://me:secret@yard.example\n    name: other\n`,
    /line 4: url may not hold a user name/,
  ],
  [START + START.slice(7), /line 4: an earlier feed is named pine/],
  [`${START}    method: PUT\n`, /line 4: method must be GET or POST/],
  [`${START}    pause: soon\n`, /line 4: pause must be a number/],
  [
    `${START}    columns:\n      year: Built\n      modle: Kind\n`,
    /line 6: columns.modle is no field/,
  ],
  [`${START}    headers: { User-Agent: Mozilla }\n`, /line 4: .*the program's own/],
  [`${START}    form:\n      page: {page}\n`, /line 5: form.page .*quotes/],
  [`${START}    json:\n      page: {page}\n`, /line 5: json.page needs quotes/],
  [`${START}    form:\n      make: '{mkae}'\n`, /line 5: form.make has \{mkae\}/],
  [`${START}    each:\n      make: [FORD]\n`, /line 5: each.make is never used/],
  [`${START}    each:\n      make: FORD\n`, /line 5: each.make must be a list/],
])('gives the line of the mistake in %j', (text, message) => {
  expect(() => parseFeeds(text, 'feeds.yaml')).toThrow(message);
});
