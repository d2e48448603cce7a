import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OptionRow } from '@/components/ui/OptionRow';
import { Panel } from '@/components/ui/Panel';
import { StatusView } from '@/components/ui/StatusView';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import type { Results } from '@/hooks/results/useResults';
import { useLoosenings } from '@/hooks/results/useWiderSearches';
import { formatDistance } from '@/utils/location/units';
import { countOf } from '@/utils/wording';
import { AlertButton } from './AlertButton';
import { WiderSearches } from './WiderSearches';

export function NoMatches({ results }: { results: Results }): ReactElement {
  const free = useLoosenings(results);
  const unit = useDistanceUnit();
  const maxKm = results.filters.max_distance;
  const farther = results.summary?.total_anywhere ?? 0;
  const detail =
    maxKm !== null && farther > 0
      ? `None within ${formatDistance(maxKm, unit)}, but ${countOf(farther, 'vehicle')} farther away.`
      : 'An alert tells you when one arrives.';
  return (
    <>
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
      <WiderSearches results={results} />
    </>
  );
}
