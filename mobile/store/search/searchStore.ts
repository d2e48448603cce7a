import * as z from '@junkyard/contract/zod';
import { searchCriteriaSchema, type SearchCriteria } from '@/utils/search/criteria';
import { dailyCountsSchema, withOneMore } from '@/utils/limits/quota';
import { resultFiltersSchema, type ResultFilters } from '@/utils/results/filters';
import { lastSearchOf } from '@/utils/search/recentSearches';
import { useMyCarStore } from '@/store/myCars/myCarStore';
import { createStoredStore } from '@/store/persistence';

const KEPT_SEARCHES = 50;

/** In format 1, a search had one vehicle and one `seen_seq`. */
function upgradeRecord(stored: unknown): unknown {
  const earlier = z.object({ seen_seq: z.nullable(z.number()) }).safeParse(stored).data;
  return earlier ? { seen_seqs: [earlier.seen_seq], ...(stored as object) } : stored;
}

const searchRecordSchema = z.pipe(
  z.transform(upgradeRecord),
  z.object({
    id: z.string(),
    /** `yard` is a Yard Inventory: its criteria name one yard and nothing else. */
    kind: z.enum(['search', 'yard']),
    criteria: searchCriteriaSchema,
    filters: resultFiltersSchema,
    started_at: z.number(),
    head_seq: z.number(),
    /** For each vehicle, the `head_seq` of the last search for it; null for its first. */
    seen_seqs: z.array(z.nullable(z.number())),
  }),
);
export type SearchRecord = z.infer<typeof searchRecordSchema>;

const searchStateSchema = z.object({
  /** The searches that succeeded, latest first. */
  searches: z.array(searchRecordSchema),
  spent: dailyCountsSchema,
  /** The search from the form whose results were last on screen. */
  shown_id: z._default(z.nullable(z.string()), null),
  /** The view by yard that was last stored for use with no signal. */
  yard_view: z._default(
    z.nullable(z.object({ id: z.string(), filters: resultFiltersSchema })),
    null,
  ),
});
type SearchState = z.infer<typeof searchStateSchema>;

export const useSearchStore = createStoredStore<SearchState>({
  key: 'searches',
  label: 'recent searches',
  schema: searchStateSchema,
  initial: { searches: [], spent: {}, shown_id: null, yard_view: null },
});

/** What `seen_seqs` will be for the next search with these criteria. */
export function seenSeqs(
  { vehicles, yard_ids }: SearchCriteria,
  searches: readonly SearchRecord[] = useSearchStore.getState().searches,
): (number | null)[] {
  return vehicles.map((choice) => lastSearchOf(searches, choice, yard_ids)?.head_seq ?? null);
}

/** A search and its charge are saved in one write, so a kill keeps both or neither. */
export function recordSearch(
  record: Omit<SearchRecord, 'seen_seqs'>,
  dayToCharge: string | null,
): Promise<boolean> {
  const { cars } = useMyCarStore.getState();
  return useSearchStore.update(({ searches, spent, shown_id }) => {
    const seen_seqs = seenSeqs(record.criteria, searches);
    const all = [{ ...record, seen_seqs }, ...searches];
    // However long ago one of My cars was searched, its arrivals count from then.
    const lastOfMyCars = cars.map(({ choice }) => lastSearchOf(all, choice, []));
    return {
      searches: all.filter((each, age) => age < KEPT_SEARCHES || lastOfMyCars.includes(each)),
      spent: dayToCharge === null ? spent : withOneMore(spent, dayToCharge),
      shown_id: record.kind === 'search' ? record.id : shown_id,
    };
  });
}

export function setSearchFilters(id: string, filters: ResultFilters): void {
  void useSearchStore.update(({ searches }) => ({
    searches: searches.map((search) => (search.id === id ? { ...search, filters } : search)),
  }));
}

export function markSearchShown(id: string): void {
  if (useSearchStore.getState().shown_id === id) return;
  void useSearchStore.update(() => ({ shown_id: id }));
}

export function markYardViewStored(id: string, filters: ResultFilters): void {
  void useSearchStore.update(() => ({ yard_view: { id, filters } }));
}

/** What the map counts: the search from the form that was last run or reopened. */
export function countedSearch({ searches, shown_id }: SearchState): SearchRecord | null {
  const fromForm = searches.filter(({ kind }) => kind === 'search');
  return fromForm.find(({ id }) => id === shown_id) ?? fromForm[0] ?? null;
}
