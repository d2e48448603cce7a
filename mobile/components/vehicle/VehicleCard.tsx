import type { Vehicle } from '@junkyard/contract';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookmarkButton } from '@/components/bookmarks/BookmarkButton';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { GAP, MIN_TARGET, textWidth } from '@/constants/theme';
import { useYardDistance } from '@/hooks/location/useYardDistance';
import { usePalette } from '@/hooks/ui/usePalette';
import { yardName } from '@/utils/location/yardName';
import { hasLeftYard } from '@/utils/vehicle/description';
import { vehicleHref } from '@/utils/vehicle/link';
import { entryWords, type ListEntry } from '@/utils/vehicle/listEntry';
import { listWarning } from '@/utils/vehicle/yardStatus';
import { EntryNames } from './EntryNames';
import { IconFact } from './IconFact';
import { VehicleTile } from './VehicleTile';

interface VehicleCardProps
  extends ListEntry, Pick<TappableProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  onOpen?: (vehicle: Vehicle) => void;
  /** A 44 px control at the bottom right, in place of the bookmark. */
  action?: ReactNode;
}

function openDetails({ id, match }: Vehicle): void {
  router.push(vehicleHref(id, undefined, match));
}

/** One vehicle in a list. A press opens its details. */
export const VehicleCard = memo(function VehicleCard(props: VehicleCardProps): ReactElement {
  const { vehicle, yard, now, selected, onOpen = openDetails } = props;
  const { listed = !hasLeftYard(vehicle, yard) } = props;
  const { hairline, brandText } = usePalette();
  const words = entryWords(props);
  const { title, status, build, doubts, row, added, unseen } = words;
  const where = [yard && yardName(yard), useYardDistance(yard)].filter(Boolean).join(' · ');
  const warning = listed && yard ? listWarning(yard, now) : null;
  // In the order shown, so that the spoken name holds the visible text.
  const spoken = [title, status?.label, build, ...doubts, row, added, where, unseen, warning];

  return (
    <Panel style={[styles.panel, selected && [styles.selected, { outlineColor: brandText }]]}>
      <Tappable
        testID="vehicle-card"
        aria-label={spoken.filter(Boolean).join(', ')}
        aria-current={selected || undefined}
        accessibilityActions={props.accessibilityActions}
        onAccessibilityAction={props.onAccessibilityAction}
        onPress={() => onOpen(vehicle)}
        style={styles.card}
      >
        <View style={styles.top}>
          <VehicleTile body={vehicle.body} imageUrl={vehicle.image_url} size={44} />
          <View style={styles.names}>
            <EntryNames words={words} />
          </View>
        </View>
        <View style={[styles.facts, { borderTopColor: hairline }]}>
          <View style={styles.line}>
            {row && <IconFact strong icon="flag" color="brandText" text={row} />}
            <IconFact icon="time-outline" text={added} />
          </View>
          <View style={styles.line}>
            <AppText variant="small" color="inkMuted" style={styles.where}>
              {where}
            </AppText>
            {unseen && <IconFact icon="sparkles" color="goodText" text={unseen} />}
            {warning && <IconFact icon="warning-outline" color="cautionText" text={warning} />}
          </View>
        </View>
      </Tappable>
      <View style={styles.action}>
        {props.action ?? <BookmarkButton inList vehicle={vehicle} />}
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { padding: 0 },
  selected: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 },
  card: { gap: 6, paddingTop: GAP.sm, paddingHorizontal: GAP.md },
  top: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.md },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(120), justifyContent: 'center' },
  // As high as the action, and clear of it.
  facts: {
    justifyContent: 'center',
    minHeight: MIN_TARGET + 1,
    paddingVertical: GAP.xs,
    paddingRight: MIN_TARGET - GAP.md,
    borderTopWidth: 1,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.md },
  where: { flexShrink: 1, maxWidth: '100%' },
  action: { position: 'absolute', right: 0, bottom: 0 },
});
