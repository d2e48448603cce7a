import type { Vehicle } from '@junkyard/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookmarkButton } from '@/components/bookmarks/BookmarkButton';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { CORNER, GAP, textWidth } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { entryWords, type ListEntry } from '@/utils/vehicle/listEntry';
import { EntryNames } from './EntryNames';

interface VehicleRowProps extends ListEntry {
  onOpen: (vehicle: Vehicle) => void;
}

/** One vehicle among others of its yard. The row leads, large enough to read while walking. */
export const VehicleRow = memo(function VehicleRow(props: VehicleRowProps): ReactElement {
  const { vehicle, selected, onOpen } = props;
  const { hairline, brand, brandTint } = usePalette();
  const words = entryWords(props);
  const { title, status, build, doubts, row, added, unseen } = words;
  const marker = row ?? 'No row';
  const spoken = [marker, title, status?.label, build, ...doubts, added, unseen];
  return (
    <View style={[styles.row, { borderTopColor: hairline }]}>
      <Tappable
        testID="vehicle-row"
        aria-label={spoken.filter(Boolean).join(', ')}
        aria-current={selected || undefined}
        onPress={() => onOpen(vehicle)}
        style={styles.target}
      >
        <View style={[styles.marker, { backgroundColor: selected ? brand : brandTint }]}>
          <AppText
            variant="cardTitle"
            color={selected ? 'onBrand' : 'brandText'}
            style={styles.label}
          >
            {marker.replace(' ', '\n')}
          </AppText>
        </View>
        <View style={styles.names}>
          <EntryNames words={words} compact />
          <AppText variant="small" color={unseen ? 'goodText' : 'inkMuted'}>
            {[added, unseen].filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </Tappable>
      <BookmarkButton inList vehicle={vehicle} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1 },
  target: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP.md,
    paddingVertical: 6,
  },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: textWidth(48),
    maxWidth: '100%',
    paddingHorizontal: GAP.xs,
    paddingVertical: 2,
    borderRadius: CORNER.control,
  },
  label: { maxWidth: '100%', textAlign: 'center' },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(120) },
});
