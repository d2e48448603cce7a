import { useState } from 'react';
import { useNow } from '@/hooks/shell/useNow';
import { countedSearch, useSearchStore } from '@/store/search/searchStore';
import { BLANK_CRITERIA, isBlank, type SearchCriteria } from '@/utils/search/criteria';
import { openSearchFor } from '@/utils/search/recentSearches';

export interface CountedSearch {
  criteria: SearchCriteria;
  isAll: boolean;
  /** A search for these criteria that is paid for and still open. */
  openId?: string;
  /** Between the last search and all vehicles; absent when they are the same. */
  toggle?: () => void;
}

/** What the map counts: the search last on screen, unless the user has set that very one aside. */
export function useCountedSearch(): CountedSearch {
  const now = useNow();
  const last = useSearchStore((state) => countedSearch(state)?.criteria ?? BLANK_CRITERIA);
  const [setAside, setSetAside] = useState<SearchCriteria | null>(null);
  const isAll = isBlank(last) || last === setAside;
  const criteria = isAll ? BLANK_CRITERIA : last;
  const openId = useSearchStore(({ searches }) => openSearchFor(searches, criteria, now)?.id);
  const toggle = isBlank(last) ? undefined : () => setSetAside(isAll ? null : last);
  return { criteria, isAll, openId, toggle };
}
