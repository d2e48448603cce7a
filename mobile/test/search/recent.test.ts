import { criteriaFor } from '@/utils/search/criteria';
import { recentSearches } from '@/utils/search/recentSearches';

const HOUR = 3_600_000;
const searches = Array.from({ length: 12 }, (_, age) => ({
  kind: 'search',
  criteria: criteriaFor({ year_from: 1990 + age }),
  started_at: -age * HOUR,
}));

test.each([
  ["two days' free searches", 0, 10],
  ['each that is still open', 17.5, 7],
  ['the last five once all have expired', 48, 5],
])('recent searches hold %s', (_, hoursLater, lines) => {
  expect(recentSearches(searches, hoursLater * HOUR)).toEqual(searches.slice(0, lines));
});
