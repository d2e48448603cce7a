import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchCostNote } from '@/components/limits/SearchCostNote';
import { FailureView } from '@/components/ui/FailureView';
import { OptionRow } from '@/components/ui/OptionRow';
import { Panel } from '@/components/ui/Panel';
import { StatusView } from '@/components/ui/StatusView';
import { GAP } from '@/constants/theme';
import { useDistanceUnit } from '@/hooks/useDistanceUnit';
import type { Results } from '@/hooks/useResults';
import { useStartSearch } from '@/hooks/useStartSearch';
import { useWaysOut } from '@/hooks/useWaysOut';
import { formatDistance } from '@/utils/units';
import { countOf } from '@/utils/wording';
import { AlertButton } from './AlertButton';

export function NoMatches({ results }: { results: Results }): ReactElement {
  const { free, paid } = useWaysOut(results);
  const { start, retry, pending, failure } = useStartSearch();
  const unit = useDistanceUnit();
  const maxKm = results.filters.max_distance;
  const farther = results.summary?.total_anywhere ?? 0;
  const detail =
    maxKm !== null && farther > 0
      ? `None within ${formatDistance(maxKm, unit)}, but ${countOf(farther, 'vehicle')} farther away.`
      : 'An alert tells you when one arrives.';
  return (
    <View style={styles.stack}>
      <StatusView icon="car-outline" title="No vehicles match" detail={detail}>
        <AlertButton results={results} />
      </StatusView>
      {free.length > 0 && (
        <Panel title="Drop a filter, free">
          <View>
            {free.map(({ label, total, filters }) => (
              <OptionRow
                key={label}
                icon="funnel-outline"
                label={label}
                note={countOf(total, 'vehicle')}
                onPress={() => results.change(filters)}
              />
            ))}
          </View>
        </Panel>
      )}
      {paid.length > 0 && (
        <Panel title="Start a wider search">
          <SearchCostNote />
          {failure !== null && <FailureView compact failure={failure} onRetry={retry} />}
          <View>
            {paid.map((way) => (
              <OptionRow
                key={way.label}
                icon="search-outline"
                label={way.label}
                detail={`${way.finds}\n${way.detail}`}
                disabled={pending}
                onPress={() => start({ kind: 'search', criteria: way.criteria })}
              />
            ))}
          </View>
        </Panel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: GAP.md } });
