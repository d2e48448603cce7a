import { vehicleAge, type Vehicle } from '@junkyard/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { FailureView } from '@/components/ui/FailureView';
import { OptionRow } from '@/components/ui/OptionRow';
import { Panel } from '@/components/ui/Panel';
import { useVehiclePages } from '@/hooks/results/useVehiclePages';
import { setSearchFilters, type SearchRecord } from '@/store/search/searchStore';
import { NO_FILTERS, toVehicleQuery } from '@/utils/results/filters';
import { addedLabel } from '@/utils/vehicle/addedDate';
import { matchLabel, rowName } from '@/utils/vehicle/description';
import { vehicleHref } from '@/utils/vehicle/link';
import { formatCount, vehicleTitle } from '@/utils/wording';

const SHOWN = 8;

interface OtherMatchesProps {
  search: SearchRecord;
  vehicle: Vehicle;
  now: number;
}

/** The same search's other cars at this car's yard, so that one drive covers them all. */
export function OtherMatches({ search, vehicle, now }: OtherMatchesProps): ReactElement | null {
  const { make, model, hide_related } = search.filters;
  const filters = { ...NO_FILTERS, make, model, hide_related, yard_ids: [vehicle.yard_id] };
  const query = toVehicleQuery(search.criteria, filters, null, now);
  const { vehicles, total = 0, failure, retry } = useVehiclePages(search.id, query);
  const others = vehicles.filter(({ id }) => id !== vehicle.id);
  if (others.length === 0 && !failure) return null;
  const showAll = (): void => {
    setSearchFilters(search.id, filters);
    router.dismissTo(`/results/${search.id}`);
  };
  return (
    <Panel title="Other matches at this yard">
      {failure && <FailureView compact failure={failure} onRetry={retry} />}
      <View>
        {others.slice(0, SHOWN).map((other) => (
          <OptionRow
            key={other.id}
            label={vehicleTitle(other)}
            detail={[matchLabel(other), other.color, addedLabel(vehicleAge(other, now))]
              .filter(Boolean)
              .join(' · ')}
            note={other.row_label ? rowName(other.row_label) : undefined}
            onPress={() => router.push(vehicleHref(other.id, search.id, other.match))}
          />
        ))}
      </View>
      {others.length > SHOWN && (
        <ActionButton variant="plain" label={`Show all ${formatCount(total)}`} onPress={showAll} />
      )}
    </Panel>
  );
}
