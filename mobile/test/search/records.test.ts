import { saveMyCar } from '@/store/myCars/myCarStore';
import {
  countedSearch,
  markSearchShown,
  recordSearch,
  seenSeqs,
  useSearchStore,
} from '@/store/search/searchStore';
import { NO_FILTERS } from '@/utils/results/filters';
import { criteriaFor, type SearchCriteria } from '@/utils/search/criteria';
import { atLeastOne } from '@/utils/search/formVehicles';

const [civic] = criteriaFor({ make: 'Honda', model: 'Civic' }).vehicles;
const [camry] = criteriaFor({ make: 'Toyota', model: 'Camry' }).vehicles;
const both = (yard_ids: string[] = []) => ({ vehicles: atLeastOne([civic, camry]), yard_ids });

function run(head_seq: number, criteria: SearchCriteria, kind: 'search' | 'yard' = 'search') {
  const record = { id: String(head_seq), kind, criteria, head_seq };
  return recordSearch({ ...record, filters: NO_FILTERS, started_at: 0 }, null);
}

beforeEach(() => useSearchStore.update(() => ({ searches: [] })));

test("each vehicle's arrivals count from the last search that took it in at these yards", async () => {
  await run(10, criteriaFor(civic));
  expect(seenSeqs(both())).toEqual([10, null]);
  await run(20, both(['a', 'b']));
  expect(useSearchStore.getState().searches[0]?.seen_seqs).toEqual([10, null]);
  expect(seenSeqs(both())).toEqual([10, null]);
  expect(seenSeqs(criteriaFor(camry, ['b']))).toEqual([20]);
});

test('the last search for one of My cars outlasts fifty others', async () => {
  saveMyCar({ id: 'a', name: '', choice: civic, kept_at: 0 });
  await run(1, criteriaFor(civic));
  await run(2, criteriaFor(camry));
  for (let year = 1950; year < 2000; year++) await run(year, criteriaFor({ year_from: year }));
  expect(seenSeqs(both())).toEqual([1, null]);
});

test("the map counts the search last run or reopened, and never a yard's inventory", async () => {
  const counted = () => countedSearch(useSearchStore.getState())?.id;
  await run(1, criteriaFor(civic));
  await run(2, criteriaFor(camry));
  markSearchShown('1');
  await run(3, criteriaFor({}, ['a']), 'yard');
  expect(counted()).toBe('1');
  await run(4, both());
  expect(counted()).toBe('4');
});
