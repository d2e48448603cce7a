import { onlineManager } from '@tanstack/react-query';
import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { onForeground } from '@/services/foreground';
import { runSearch, type SearchRequest } from '@/store/search/runSearch';
import { SearchLimitReached } from '@/store/limits/searchGate';
import { criteriaKey } from '@/utils/search/criteria';
import { usePaywall } from '@/hooks/paywall/usePaywall';

interface SearchStarter {
  /** Runs the search, then opens its results, or the Paywall when none is left today. */
  start: (request: SearchRequest) => void;
  /** Starts the last request again. */
  retry: () => void;
  pending: boolean;
  /** Why the last start failed, for `FailureView` or `FailureNotice`; else null. */
  failure: unknown;
}

interface Attempt {
  key: string;
  control: AbortController;
  /** Its next screen is on the way. */
  answered: boolean;
}

export function useStartSearch(): SearchStarter {
  const navigation = useNavigation();
  const openPaywall = usePaywall();
  const attempt = useRef<Attempt | null>(null);
  const lastRequest = useRef<SearchRequest | null>(null);
  const [pending, setPending] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);

  const endAttempt = useCallback(() => {
    attempt.current?.control.abort();
    attempt.current = null;
    setPending(false);
    setFailure(null);
  }, []);

  // Leaving the screen cancels a search under way. It also ends one that has opened its results.
  useFocusEffect(useCallback(() => endAttempt, [endAttempt]));

  // A failure is out of date once the connection or the app is back. The user searches again.
  useEffect(() => onlineManager.subscribe((online) => online && setFailure(null)), []);
  useEffect(() => onForeground(() => setFailure(null)), []);

  const start = (request: SearchRequest): void => {
    const key = `${request.kind} ${criteriaKey(request.criteria)}`;
    const repeated = attempt.current?.key === key || attempt.current?.answered;
    if (repeated || !navigation.isFocused()) return;
    endAttempt();
    const current = { key, control: new AbortController(), answered: false };
    attempt.current = current;
    lastRequest.current = request;
    setPending(true);
    runSearch(request, current.control.signal).then(
      (id) => {
        current.answered = true;
        router.push(`/results/${id}`);
      },
      (error: unknown) => {
        if (attempt.current !== current) return;
        endAttempt();
        if (error instanceof SearchLimitReached) openPaywall('searches', () => start(request));
        else setFailure(error);
      },
    );
  };

  const retry = (): void => {
    if (lastRequest.current) start(lastRequest.current);
  };

  return { start, retry, pending, failure };
}
