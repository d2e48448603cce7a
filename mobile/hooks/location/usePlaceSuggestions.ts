import type { Place } from '@junkyard/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getPlaces } from '@/services/repositories/places';
import { useDebounced } from '@/hooks/ui/useDebounced';

const TYPING_PAUSE_MS = 150;
/** Shorter text may be the start of a ZIP code, so finding nothing for it says nothing yet. */
const MIN_LENGTH = 3;

export interface PlaceSuggestions {
  /** `searching` keeps the places of the text before, so that the list does not flicker. */
  status: 'idle' | 'searching' | 'found' | 'notFound' | 'failed';
  places: Place[];
  failure: Error | null;
  retry: () => void;
}

export function usePlaceSuggestions(typed: string, isWhole: boolean): PlaceSuggestions {
  const text = typed.trim();
  const q = useDebounced(text, TYPING_PAUSE_MS);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['places', q],
    queryFn: ({ signal }) => getPlaces({ q }, signal),
    enabled: q.length > 1,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  const places = text.length > 1 && q.length > 1 ? (data ?? []) : [];

  const statusOf = (): PlaceSuggestions['status'] => {
    if (text.length <= 1) return isWhole && text !== '' ? 'notFound' : 'idle';
    if (q !== text || isFetching) return 'searching';
    if (error) return 'failed';
    if (places.length > 0) return 'found';
    return text.length < MIN_LENGTH && !isWhole ? 'idle' : 'notFound';
  };
  return { status: statusOf(), places, failure: error, retry: () => void refetch() };
}
