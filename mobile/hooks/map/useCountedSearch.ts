import { useState } from 'react';
import { lastCriteria, useSearchStore } from '@/store/search/searchStore';
import { BLANK_CRITERIA, isBlank, type SearchCriteria } from '@/utils/search/criteria';

export interface CountedSearch {
  criteria: SearchCriteria;
  isAll: boolean;
  /** The search that is counted; absent for all vehicles. */
  id?: string;
  /** Between the last search and all vehicles; absent when they are the same. */
  toggle?: () => void;
}

/** What the map counts: the last search, unless the user has set that very search aside. */
export function useCountedSearch(): CountedSearch {
  const last = useSearchStore(lastCriteria);
  const id = useSearchStore(({ searches }) => searches.find((one) => one.criteria === last)?.id);
  const [setAside, setSetAside] = useState<SearchCriteria | null>(null);
  if (last === null || isBlank(last)) {
    return { criteria: BLANK_CRITERIA, isAll: true };
  }
  const isAll = last === setAside;
  return {
    criteria: isAll ? BLANK_CRITERIA : last,
    isAll,
    id: isAll ? undefined : id,
    toggle: () => setSetAside(isAll ? null : last),
  };
}
