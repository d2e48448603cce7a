import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OptionRow } from '@/components/ui/OptionRow';
import { Panel } from '@/components/ui/Panel';
import { StatusView } from '@/components/ui/StatusView';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { useLoosenings } from '@/hooks/results/useWiderSearches';
import { formatDistance } from '@/utils/location/units';
import { countOf } from '@/utils/wording';
import { AlertButton } from './AlertButton';
import type { SheetOpenerProps } from './sheets';
import { WiderSearches } from './WiderSearches';

export function NoMatches({ results, onOpen }: SheetOpenerProps): ReactElement {
  const free = useLoosenings(results);
  const unit = useDistanceUnit();
  const maxKm = results.list.filters.max_distance;
  const farther = results.summary?.total_anywhere ?? 0;
  const hasMake = results.shown.some(({ choice }) => choice.make !== null);
  const advice = hasMake
    ? 'An alert tells you when one arrives.'
    : 'Search for a make to be alerted when one arrives.';
  const detail =
    maxKm !== null && farther > 0
      ? `None within ${formatDistance(maxKm, unit)}, but ${countOf(farther, 'vehicle')} farther away.`
      : advice;
  return (
    <>
      <StatusView icon="car-outline" title="No vehicles match" detail={detail}>
        <AlertButton results={results} onOpen={onOpen} />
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
