import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FailureView } from '@/components/ui/FailureView';
import { OptionRow } from '@/components/ui/OptionRow';
import { Panel } from '@/components/ui/Panel';
import { useSearchCost } from '@/hooks/limits/useSearchCost';
import type { Results } from '@/hooks/results/useResults';
import { useStartSearch } from '@/hooks/search/useStartSearch';
import { useWidenings } from '@/hooks/results/useWiderSearches';

/** New searches that would find more donors than this one, each with its count. */
export function WiderSearches({ results }: { results: Results }): ReactElement | null {
  const ways = useWidenings(results);
  const { start, retry, pending, failure } = useStartSearch();
  const cost = useSearchCost();
  if (ways.length === 0) return null;
  return (
    <Panel title="Start a wider search">
      {failure !== null && <FailureView compact failure={failure} onRetry={retry} />}
      <View>
        {ways.map((way) => (
          <OptionRow
            key={way.label + way.detail}
            icon="search-outline"
            label={way.label}
            detail={[way.finds, way.detail, cost].filter(Boolean).join('\n')}
            disabled={pending}
            onPress={() => start({ kind: 'search', criteria: way.criteria, filters: way.filters })}
          />
        ))}
      </View>
    </Panel>
  );
}
