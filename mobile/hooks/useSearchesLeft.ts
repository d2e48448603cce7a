import { useSearchStore } from '@/store/searchStore';
import { localDay, searchesLeft } from '@/utils/quota';
import { useNow } from './useNow';
import { usePremium } from './usePremium';

/** Today's free searches that are not spent yet; null for Premium, which has no limit. */
export function useSearchesLeft(): number | null {
  const today = localDay(useNow());
  const left = useSearchStore(({ spent }) => searchesLeft(spent, today));
  return usePremium() ? null : left;
}
