import type { Yard } from '@junkyard/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { refreshYards, useYardStore } from '@/store/location/yardStore';

interface YardsView {
  /** Inactive yards included. */
  byId: Record<string, Yard>;
  /** In the order of their names. */
  active: Yard[];
  /** False until the yards were fetched once on this phone. */
  known: boolean;
  failure: Error | null;
  refresh: () => void;
}

// Hermes makes a new collator for each `localeCompare`, and every screen asks for this list.
let collator: Intl.Collator | undefined;
const sortedLists = new WeakMap<object, Yard[]>();

function activeByName(byId: Record<string, Yard>): Yard[] {
  const sorted =
    sortedLists.get(byId) ??
    Object.values(byId)
      .filter((yard) => yard.active)
      .sort((a, b) => (collator ??= new Intl.Collator('en')).compare(a.name, b.name));
  sortedLists.set(byId, sorted);
  return sorted;
}

/** The stored yards, brought up to date in the background. */
export function useYards(): YardsView {
  const byId = useYardStore((state) => state.yards);
  const known = useYardStore((state) => state.synced_at !== null);
  const { error, refetch } = useQuery({
    queryKey: ['yards'],
    queryFn: () => refreshYards().then(() => null),
    refetchOnWindowFocus: true,
    refetchOnReconnect: true,
  });
  return useMemo(
    () => ({
      byId,
      active: activeByName(byId),
      known,
      failure: error,
      refresh: () => void refetch(),
    }),
    [byId, known, error, refetch],
  );
}
