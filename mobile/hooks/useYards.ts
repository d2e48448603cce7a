import type { Yard } from '@junkyard/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { refreshYards, useYardStore } from '@/store/yardStore';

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
  return useMemo(() => {
    const active = Object.values(byId).filter((yard) => yard.active);
    active.sort((a, b) => a.name.localeCompare(b.name));
    return { byId, active, known, failure: error, refresh: () => void refetch() };
  }, [byId, known, error, refetch]);
}
