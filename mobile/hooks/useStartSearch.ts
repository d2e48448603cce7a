import { router } from 'expo-router';
import { useState } from 'react';
import { runSearch, type SearchRequest } from '@/store/runSearch';

interface SearchStarter {
  /** Runs the search, then opens its results. */
  start: (request: SearchRequest) => void;
  pending: boolean;
  /** Why the last start failed, for `FailureView` or `FailureNotice`; else null. */
  failure: unknown;
}

export function useStartSearch(): SearchStarter {
  const [pending, setPending] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);
  const start = (request: SearchRequest): void => {
    setPending(true);
    setFailure(null);
    void runSearch(request)
      .then((id) => router.push(`/results/${id}`), setFailure)
      .finally(() => setPending(false));
  };
  return { start, pending, failure };
}
