import { MAX_CHOICES } from '@junkyard/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { CORNER, GAP } from '@/constants/theme';
import type { SearchForm } from '@/hooks/search/useSearchForm';
import { usePalette } from '@/hooks/ui/usePalette';
import { useMyCarStore } from '@/store/myCars/myCarStore';
import { findMyCar } from '@/utils/myCars/myCar';
import { hasRoomForVehicle } from '@/utils/search/formVehicles';
import {
  describeChoice,
  describeDetails,
  isAnyVehicle,
  nameChoice,
  yearRangeError,
} from '@/utils/search/vehicleChoice';
import { FoldRow } from './FoldRow';
import { VehicleFields } from './VehicleFields';

interface SearchVehiclesProps {
  form: SearchForm;
}

/** One vehicle shows its fields. Each of several is a line, which unfolds to them. */
export function SearchVehicles({ form }: SearchVehiclesProps): ReactElement {
  const { brandTint } = usePalette();
  const cars = useMyCarStore((state) => state.cars);
  const { vehicles, openIndex } = form.typed.form;
  const open = vehicles[openIndex ?? -1];
  const fields = open && (
    <VehicleFields purpose="search" choice={open} onChange={form.typed.pick} />
  );
  const lines = vehicles.map((choice, index) => {
    const name = findMyCar(cars, choice)?.name;
    const title = isAnyVehicle(choice) ? 'Another vehicle' : name || nameChoice(choice);
    const isOpen = index === openIndex;
    return (
      <View key={index} style={isOpen && styles.unfolded}>
        <View style={[styles.line, { backgroundColor: brandTint }]}>
          <FoldRow
            icon="car-outline"
            title={title}
            summary={name ? describeChoice(choice) : describeDetails(choice).join(' · ')}
            error={isOpen ? null : yearRangeError(choice)}
            open={isOpen}
            onToggle={() => form.openVehicle(isOpen ? null : index)}
          />
          <GlyphButton
            icon="close"
            color="inkMuted"
            label={`Take ${title} out of this search`}
            onPress={() => form.removeVehicle(index)}
          />
        </View>
        {isOpen && fields}
      </View>
    );
  });
  return (
    <>
      {vehicles.length === 1 ? fields : <View style={styles.lines}>{lines}</View>}
      {!(open && isAnyVehicle(open)) && (
        <View style={styles.actions}>
          {hasRoomForVehicle(vehicles) ? (
            <ActionButton
              variant="plain"
              icon="add"
              label="Add another vehicle"
              onPress={form.addVehicle}
            />
          ) : (
            <AppText variant="note" color="inkMuted">
              One search holds up to {MAX_CHOICES} vehicles.
            </AppText>
          )}
          {open && !findMyCar(cars, open) && (
            <ActionButton
              variant="plain"
              icon="star-outline"
              label="Keep in My cars"
              onPress={form.keepOpenVehicle}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: GAP.sm },
  line: { flexDirection: 'row', alignItems: 'center', borderRadius: CORNER.control },
  unfolded: { gap: GAP.md, paddingBottom: GAP.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -GAP.xs,
  },
});
