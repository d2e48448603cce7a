import { MAX_CHOICES } from '@junkyard/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Panel } from '@/components/ui/Panel';
import { GAP } from '@/constants/theme';
import { useMyCarStore } from '@/store/myCars/myCarStore';
import { myCarTitle } from '@/utils/myCars/myCar';
import { isTicked, searchGroups, toggleMyCar } from '@/utils/myCars/ticking';
import { distinctVehicles, type VehicleChoices } from '@/utils/search/formVehicles';

interface MyCarChipsProps {
  vehicles: VehicleChoices;
  onChange: (vehicles: VehicleChoices) => void;
}

/** They fill the form, and only Search spends. Draws nothing until a car is kept. */
export function MyCarChips({ vehicles, onChange }: MyCarChipsProps): ReactElement | null {
  const cars = useMyCarStore((state) => state.cars);
  if (cars.length === 0) return null;
  const groups = searchGroups(cars);
  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <AppText variant="section" heading={2}>
          My cars
        </AppText>
        <ActionButton
          variant="plain"
          label="Edit"
          aria-label="Edit My cars"
          onPress={() => router.push('/my-cars')}
        />
      </View>
      {groups.map((group) => (
        <ChipRow
          key={group.label}
          label={group.cars.length > 1 ? group.label : 'My cars'}
          wrap={groups.length === 1}
        >
          {group.cars.length > 1 && (
            <Chip
              icon="checkmark-done"
              label={group.label}
              onPress={() => onChange(distinctVehicles(group.cars.map(({ choice }) => choice)))}
            />
          )}
          {group.cars.map((car) => {
            const toggled = toggleMyCar(vehicles, car, cars);
            return (
              <Chip
                key={car.id}
                label={myCarTitle(car)}
                selected={isTicked(vehicles, car)}
                disabled={toggled.length > MAX_CHOICES}
                onPress={() => onChange(toggled)}
              />
            );
          })}
        </ChipRow>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: 0, paddingBottom: GAP.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
