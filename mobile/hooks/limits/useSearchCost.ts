import { useSearchesLeft } from './useSearchesLeft';

/** The note on a control that spends a search. Premium needs none. */
export function useSearchCost(): string | undefined {
  const left = useSearchesLeft();
  return left === null ? undefined : `Uses 1 search · ${left} left`;
}
