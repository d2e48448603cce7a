import type { Vehicle, Yard } from '@junkyard/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { FailureView } from '@/components/ui/FailureView';
import { Panel } from '@/components/ui/Panel';
import { GAP } from '@/constants/theme';
import { useListPages } from '@/hooks/results/useListPages';
import type { SearchRecord } from '@/store/search/searchStore';
import { filtersAtYard } from '@/utils/results/filters';
import { sideListHref } from '@/utils/results/links';
import { bestChoice, shownChoices } from '@/utils/results/shownVehicles';
import { formatCount } from '@/utils/wording';
import { VehicleRow } from './VehicleRow';

const SHOWN = 8;

interface OtherMatchesProps {
  /** With the filters of the list that the vehicle was opened from. */
  search: SearchRecord;
  vehicle: Vehicle;
  yard: Yard;
  now: number;
  onOpen: (vehicle: Vehicle) => void;
}

/** The same list's other vehicles at this yard, by row, so that one walk covers them all. */
export function OtherMatches(props: OtherMatchesProps): ReactElement | null {
  const { search, vehicle, ...rowProps } = props;
  const filters = filtersAtYard(search.filters, vehicle.yard_id);
  const { vehicles, first, failure, retry } = useListPages({ ...search, filters, place: null });
  const others = vehicles.filter(({ id }) => id !== vehicle.id);
  if (others.length === 0 && !failure) return null;
  const shown = shownChoices(search.criteria, filters);
  return (
    <Panel title="Other matches at this yard">
      {failure && <FailureView compact failure={failure} onRetry={retry} />}
      <View style={styles.rows}>
        {others.slice(0, SHOWN).map((other) => (
          <VehicleRow
            key={other.id}
            {...rowProps}
            vehicle={other}
            choice={bestChoice(shown, other).choice}
          />
        ))}
      </View>
      {first && others.length > SHOWN && (
        <ActionButton
          variant="plain"
          label={`Show all ${formatCount(first.total)}`}
          onPress={() => router.push(sideListHref(search.id, filters))}
        />
      )}
    </Panel>
  );
}

// The bookmark's own target is the margin.
const styles = StyleSheet.create({ rows: { marginRight: -GAP.md } });
