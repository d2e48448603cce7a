import type { Vehicle } from '@junkyard/contract';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GAP, MAX_CONTENT_WIDTH } from '@/constants/theme';
import { useVehicle } from '@/hooks/vehicle/useVehicle';
import type { SearchRecord } from '@/store/search/searchStore';
import { bestChoice, shownChoices } from '@/utils/results/shownVehicles';
import { VehicleActions, VehicleDetails } from './VehicleDetails';

interface VehiclePaneProps {
  /** As the list has it. */
  vehicle: Vehicle;
  search: SearchRecord;
  onOpen: (vehicle: Vehicle) => void;
}

/** A vehicle's details beside its list. Give each vehicle its own key. */
export function VehiclePane({ vehicle, ...from }: VehiclePaneProps): ReactElement {
  const { id, criteria, filters } = from.search;
  const view = useVehicle(vehicle.id, id);
  const known = { ...view, vehicle: { ...(view.vehicle ?? vehicle), match: vehicle.match } };
  const { choice } = bestChoice(shownChoices(criteria, filters), vehicle);
  return (
    <ScrollView
      role="region"
      aria-label="Vehicle details"
      tabIndex={0}
      style={styles.pane}
      contentContainerStyle={styles.content}
    >
      <View style={styles.actions}>
        <VehicleActions {...known} />
      </View>
      <VehicleDetails {...known} request={{ by: 'search', choice }} from={from} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: {
    gap: GAP.md,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: GAP.lg,
    paddingTop: 0,
  },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', marginBottom: -GAP.md },
});
