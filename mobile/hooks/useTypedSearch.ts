import type { Suggestion } from '@junkyard/contract';
import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { queryClient } from '@/services/queryClient';
import { getSuggestions } from '@/services/repositories/catalogue';
import { useDebounced } from './useDebounced';

const TYPING_PAUSE_MS = 120;

export interface TypedSearch {
  text: string;
  setText: (text: string) => void;
  /** Undefined while there is no text, or no answer to it yet. */
  suggestions: Suggestion[] | undefined;
  failure: Error | null;
  retry: () => void;
  /** The best reading of the text as it stands now, once the server has answered. */
  best: () => Promise<Suggestion | undefined>;
}

function suggestionsFor(text: string) {
  return queryOptions({ queryKey: ['suggest', text], queryFn: () => getSuggestions(text) });
}

export function useTypedSearch(): TypedSearch {
  const [text, setText] = useState('');
  const typed = text.trim();
  const settled = useDebounced(typed, TYPING_PAUSE_MS);
  const active = typed !== '' && settled !== '';
  const { data, error, refetch } = useQuery({
    ...suggestionsFor(settled),
    enabled: active,
    placeholderData: active ? keepPreviousData : undefined,
  });
  return {
    text,
    setText,
    suggestions: active ? data : undefined,
    failure: active ? error : null,
    retry: () => void refetch(),
    // A failure shows under the field, which reads the same query.
    best: async () => (await queryClient.fetchQuery(suggestionsFor(typed)).catch(() => []))[0],
  };
}
