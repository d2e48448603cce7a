import { isAgeNew, vehicleAge, type Vehicle, type Yard } from '@junkyard/contract';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookmarkButton } from '@/components/saved/BookmarkButton';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Pill } from '@/components/ui/Pill';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { GAP, textWidth } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { useYardDistance } from '@/hooks/location/useYardDistance';
import { addedLabel, staleWarning } from '@/utils/vehicle/addedDate';
import { hasLeftYard, rowName } from '@/utils/vehicle/description';
import { fitMarks } from '@/utils/vehicle/fit';
import type { VehicleChoice } from '@/utils/search/vehicleChoice';
import { vehicleHref } from '@/utils/vehicle/link';
import { vehicleTitle } from '@/utils/wording';
import { IconFact } from './IconFact';
import { VehicleTile } from './VehicleTile';

interface VehicleCardProps extends Pick<
  TappableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  vehicle: Vehicle;
  yard: Yard | null | undefined;
  now: number;
  /** The search that found the car, for its details. */
  searchId?: string;
  /** What was asked for, so that the card can say which part of it is not known. */
  choice?: VehicleChoice;
  /** It arrived since the same search was last run. */
  unseen?: boolean;
  /** Overrides what the car and its yard say. */
  listed?: boolean;
  /** A 44 px control at the bottom right, in place of the bookmark. */
  action?: ReactNode;
}

/** One car in a list. A press opens its details. */
export const VehicleCard = memo(function VehicleCard({
  vehicle,
  yard,
  now,
  searchId,
  choice,
  unseen = false,
  listed = !hasLeftYard(vehicle, yard),
  action = <BookmarkButton inList vehicle={vehicle} />,
  ...accessibility
}: VehicleCardProps): ReactElement {
  const { hairline } = usePalette();
  const distance = useYardDistance(yard);
  const age = vehicleAge(vehicle, now);
  // In the order shown, so that the spoken name holds the visible text.
  const words = {
    title: vehicleTitle(vehicle),
    fresh: listed && isAgeNew(age) ? 'New' : null,
    looks: [vehicle.color, vehicle.trim, vehicle.engine].filter(Boolean).join(' · '),
    yard: yard?.name,
    gone: listed ? null : 'No longer listed',
    match: fitMarks(vehicle, choice).join(' · ') || null,
    unseen: unseen ? 'Since your last search' : null,
    added: addedLabel(age),
    row: vehicle.row_label && rowName(vehicle.row_label),
    distance,
    stale: listed && yard ? staleWarning(yard, now) : null,
  };

  return (
    <Panel style={styles.panel}>
      <Tappable
        {...accessibility}
        testID="vehicle-card"
        aria-label={Object.values(words).filter(Boolean).join(', ')}
        onPress={() => router.push(vehicleHref(vehicle.id, searchId, vehicle.match))}
        style={styles.card}
      >
        <View style={styles.top}>
          <VehicleTile imageUrl={vehicle.image_url} size={48} />
          <View style={styles.names}>
            <View style={styles.titleRow}>
              <AppText variant="cardTitle" style={styles.title}>
                {words.title}
              </AppText>
              {words.fresh && <Pill tone="good" label={words.fresh} />}
            </View>
            {words.looks !== '' && (
              <AppText variant="note" color="inkMuted" numberOfLines={2}>
                {words.looks}
              </AppText>
            )}
            {words.yard !== undefined && (
              <AppText variant="note" color="inkMuted">
                {words.yard}
              </AppText>
            )}
          </View>
        </View>
        {(words.gone ?? words.match ?? words.unseen) && (
          <View style={styles.flags}>
            {words.gone && <Pill tone="danger" icon="close-circle-outline" label={words.gone} />}
            {words.match && <Pill tone="caution" icon="git-compare-outline" label={words.match} />}
            {words.unseen && <Pill tone="brand" icon="sparkles-outline" label={words.unseen} />}
          </View>
        )}
        <View style={[styles.facts, { borderTopColor: hairline }]}>
          <IconFact icon="time-outline" text={words.added} />
          {words.row ? <IconFact strong icon="flag" color="brandText" text={words.row} /> : null}
          {distance && <IconFact icon="navigate-outline" text={distance} />}
          {words.stale && (
            <IconFact icon="warning-outline" color="cautionText" text={words.stale} />
          )}
        </View>
      </Tappable>
      <View style={styles.action}>{action}</View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { padding: 0 },
  card: { gap: GAP.sm, padding: GAP.md },
  top: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.md },
  action: { position: 'absolute', right: 0, bottom: 0 },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(120), justifyContent: 'center' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GAP.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  flags: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.xs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: GAP.md,
    rowGap: GAP.xs,
    paddingTop: GAP.sm,
    paddingRight: GAP.xxl,
    borderTopWidth: 1,
  },
});
