import type { NameCount } from '@junkyard/contract';
import { useQuery } from '@tanstack/react-query';
import { refreshNames, useNameStore } from '@/store/search/nameStore';

interface NamesView {
  /** The list last fetched on this phone, if any. */
  names: NameCount[] | undefined;
  failure: Error | null;
  refresh: () => void;
}

/** The models of `make`, or without one the makes, brought up to date in the background. */
export function useNames(make: string | null): NamesView {
  const names = useNameStore(({ lists }) => lists[make ?? '']);
  const { error, refetch } = useQuery({
    queryKey: ['names', make],
    queryFn: () => refreshNames(make).then(() => null),
    refetchOnReconnect: true,
  });
  return { names, failure: error, refresh: () => void refetch() };
}
