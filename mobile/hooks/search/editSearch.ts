import { router } from 'expo-router';
import { fillSearchForm } from '@/store/search/searchFormStore';
import type { SearchCriteria } from '@/utils/search/criteria';

/** Goes back to the Search tab, with its form filled in. */
export function editSearch(criteria: SearchCriteria): void {
  fillSearchForm(criteria);
  router.dismissTo('/');
}
