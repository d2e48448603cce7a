import * as z from '@junkyard/contract/zod';
import { criteriaKey, searchCriteriaSchema, type SearchCriteria } from '@/utils/search/criteria';
import { dailyCountsSchema, withOneMore } from '@/utils/limits/quota';
import { resultFiltersSchema, type ResultFilters } from '@/utils/results/filters';
import { createStoredStore } from '@/store/persistence';

const KEPT_SEARCHES = 50;

const searchRecordSchema = z.object({
  id: z.string(),
  /** `yard` is a Yard Inventory: its criteria name one yard and nothing else. */
  kind: z.enum(['search', 'yard']),
  criteria: searchCriteriaSchema,
  filters: resultFiltersSchema,
  started_at: z.number(),
  head_seq: z.number(),
  /** The `head_seq` of the previous run of the same criteria. */
  seen_seq: z.nullable(z.number()),
});
export type SearchRecord = z.infer<typeof searchRecordSchema>;

const searchStateSchema = z.object({
  /** The searches that succeeded, latest first. */
  searches: z.array(searchRecordSchema),
  spent: dailyCountsSchema,
});

export const useSearchStore = createStoredStore<z.infer<typeof searchStateSchema>>({
  key: 'searches',
  label: 'recent searches',
  schema: searchStateSchema,
  initial: { searches: [], spent: {} },
});

/** A search and its charge are saved in one write, so a kill keeps both or neither. */
export function recordSearch(
  record: Omit<SearchRecord, 'seen_seq'>,
  dayToCharge: string | null,
): Promise<boolean> {
  const key = criteriaKey(record.criteria);
  return useSearchStore.update(({ searches, spent }) => {
    const previous = searches.find((search) => criteriaKey(search.criteria) === key);
    const latest = { ...record, seen_seq: previous?.head_seq ?? null };
    return {
      searches: [latest, ...searches].slice(0, KEPT_SEARCHES),
      spent: dayToCharge === null ? spent : withOneMore(spent, dayToCharge),
    };
  });
}

export function setSearchFilters(id: string, filters: ResultFilters): void {
  void useSearchStore.update(({ searches }) => ({
    searches: searches.map((search) => (search.id === id ? { ...search, filters } : search)),
  }));
}

/** The criteria of the last successful search from the form, which the map counts. */
export function lastCriteria({ searches }: { searches: SearchRecord[] }): SearchCriteria | null {
  return searches.find((search) => search.kind === 'search')?.criteria ?? null;
}
