import type { Suggestion } from '@junkyard/contract';
import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { queryClient } from '@/services/queryClient';
import { getSuggestions } from '@/services/repositories/catalogue';
import { useDebounced } from '@/hooks/ui/useDebounced';

const TYPING_PAUSE_MS = 120;

export interface TypedSearch {
  text: string;
  setText: (text: string) => void;
  /** Undefined while there is no text, or no answer to it yet. */
  suggestions: Suggestion[] | undefined;
  failure: Error | null;
  retry: () => void;
  /** The best reading of the text as it stands now; none if it changes before the server answers. */
  best: () => Promise<Suggestion | undefined>;
  /** Whether `best` is waiting. */
  reading: boolean;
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
  const latest = useRef(text);
  const [readings, setReadings] = useState(0);
  const best = async (): Promise<Suggestion | undefined> => {
    setReadings((count) => count + 1);
    // A failure shows under the field, which reads the same query.
    const found = await queryClient.fetchQuery(suggestionsFor(typed)).catch(() => []);
    setReadings((count) => count - 1);
    return latest.current.trim() === typed ? found[0] : undefined;
  };

  return {
    text,
    setText: (next) => setText((latest.current = next)),
    suggestions: active ? data : undefined,
    failure: active ? error : null,
    retry: () => void refetch(),
    best,
    reading: readings > 0,
  };
}
