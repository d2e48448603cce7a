import { useSearchStore } from '@/store/search/searchStore';
import { localDay, searchesLeft } from '@/utils/limits/quota';
import { useNow } from '@/hooks/shell/useNow';
import { usePremium } from '@/hooks/paywall/usePremium';

/** Today's free searches that are not spent yet; null for Premium, which has no limit. */
export function useSearchesLeft(): number | null {
  const today = localDay(useNow());
  const left = useSearchStore(({ spent }) => searchesLeft(spent, today));
  return usePremium() ? null : left;
}
