import * as z from '@junkyard/contract/zod';
import { BLANK_CRITERIA, searchCriteriaSchema, type SearchCriteria } from '@/utils/search/criteria';
import { createStoredStore } from '@/store/persistence';

export const useSearchFormStore = createStoredStore<{ criteria: SearchCriteria }>({
  key: 'search-form',
  schema: z.object({ criteria: searchCriteriaSchema }),
  initial: { criteria: BLANK_CRITERIA },
});

const fillListeners = new Set<() => void>();

export function changeSearchForm(change: Partial<SearchCriteria>): void {
  void useSearchFormStore.update(({ criteria }) => ({ criteria: { ...criteria, ...change } }));
}

/** Starts the form over with these criteria, so that it drops its typed text and shows its top. */
export function fillSearchForm(criteria: Partial<SearchCriteria>): void {
  changeSearchForm(criteria);
  fillListeners.forEach((listener) => listener());
}

export function onSearchFormFilled(listener: () => void): () => void {
  fillListeners.add(listener);
  return () => fillListeners.delete(listener);
}
