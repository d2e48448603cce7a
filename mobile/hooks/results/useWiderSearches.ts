import type { VehicleSummary } from '@junkyard/contract';
import { hashKey, useQueries } from '@tanstack/react-query';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { useGenerations } from '@/hooks/search/useGenerations';
import { totalsLine } from '@/utils/results/headline';
import {
  loosenings,
  widenings,
  type Attempt,
  type Loosening,
  type SearchList,
} from '@/utils/results/widerSearches';
import type { Results } from './useResults';
import { sideSummaryOptions } from './useSideCounts';

/** Counts each different list once. */
function useCounts(
  results: Results,
  lists: SearchList[],
): (list: SearchList) => VehicleSummary | undefined {
  const optionsOf = ({ criteria, filters }: SearchList) =>
    sideSummaryOptions(results, { criteria, filters, seen_seqs: [] });
  const byKey = new Map(lists.map(optionsOf).map((each) => [hashKey(each.queryKey), each]));
  const answers = useQueries({ queries: [...byKey.values()] });
  return (list) => answers[[...byKey.keys()].indexOf(hashKey(optionsOf(list).queryKey))]?.data;
}

/** The filters that would show a vehicle if they were dropped. */
export function useLoosenings(results: Results): (Loosening & { total: number })[] {
  const { criteria, filters } = results.list;
  const ways = loosenings(filters, results.active).map((way) => ({ ...way, criteria }));
  const countOf = useCounts(results, ways);
  return ways
    .map((way) => ({ ...way, total: countOf(way)?.total ?? 0 }))
    .filter(({ total }) => total > 0);
}

/** The new searches that are worth their cost. `finds` is the headline that each will have. */
export function useWidenings(results: Results): (Attempt & { label: string; finds: string })[] {
  const unit = useDistanceUnit();
  const { make, model } = results.shown[0].choice;
  const generations = useGenerations(make, model);
  const ways = widenings(results.list, generations, results.pages.first?.total === 0);
  const attempts = ways.flatMap((way) => way.attempts);
  const countOf = useCounts(results, [...attempts, ...attempts.map(({ baseline }) => baseline)]);
  return ways.flatMap(({ label, attempts }) => {
    for (const attempt of attempts) {
      const [found, baseline] = [countOf(attempt), countOf(attempt.baseline)];
      // A looser attempt must not be offered only because its count came first.
      if (!found || !baseline) break;
      if (found.total_anywhere <= baseline.total_anywhere) continue;
      const { max_distance } = attempt.filters;
      const finds = totalsLine(found.total, found.total_anywhere, max_distance, unit);
      return { ...attempt, label, finds };
    }
    return [];
  });
}
