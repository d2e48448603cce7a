import * as z from '@junkyard/contract/zod';
import { BLANK_CRITERIA, searchCriteriaSchema, type SearchCriteria } from '@/utils/search/criteria';
import { createStoredStore } from '@/store/persistence';

export const useSearchFormStore = createStoredStore<{ criteria: SearchCriteria }>({
  key: 'search-form',
  schema: z.object({ criteria: searchCriteriaSchema }),
  initial: { criteria: BLANK_CRITERIA },
});

export function fillSearchForm(criteria: SearchCriteria): void {
  void useSearchFormStore.update(() => ({ criteria }));
}
