import type { Yard } from '@junkyard/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { IconFact } from '@/components/vehicle/IconFact';
import { GAP } from '@/constants/theme';
import { useSearchCost } from '@/hooks/limits/useSearchCost';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { useNow } from '@/hooks/shell/useNow';
import { openDirections } from '@/services/location/directions';
import { useLocationStore } from '@/store/location/locationStore';
import { formatDistance } from '@/utils/location/units';
import { yardName } from '@/utils/location/yardName';
import { isWithin, type MapYard } from '@/utils/map/mapYards';
import { listUpdatedAgo, listWarning, recentArrivals, usualStay } from '@/utils/vehicle/yardStatus';
import { countOf } from '@/utils/wording';
import { InventoryButton } from './InventoryButton';
import { YardFigures } from './YardFigures';

interface YardCardProps {
  entry: MapYard;
  /** The search that the map counts, while its results are open. */
  searchId: string | undefined;
  onClose?: () => void;
}

function Freshness({ yard, now }: { yard: Yard; now: number }): ReactElement {
  const warning = listWarning(yard, now);
  if (warning) return <IconFact icon="warning-outline" color="cautionText" text={warning} />;
  const ago = listUpdatedAgo(yard, now);
  return <IconFact icon="refresh" text={ago ? `Updated ${ago}` : 'No list from this yard yet'} />;
}

/** The buttons come before the details, so that a small phone shows them with no scrolling. */
export function YardCard({ entry, searchId, onClose }: YardCardProps): ReactElement {
  const unit = useDistanceUnit();
  const inRange = useLocationStore(({ radiusKm }) => isWithin(entry, radiusKm));
  const isLimited = useSearchCost() !== undefined;
  const now = useNow();
  const { yard, km } = entry;
  const stay = usualStay(yard);
  const arrivals = recentArrivals(yard, now);
  const openMatches = searchId === undefined ? 0 : (entry.matching ?? 0);
  return (
    <View role="group" aria-label={yardName(yard)} style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.names}>
          <AppText variant="section" heading={2} aria-live="polite">
            {yardName(yard)}
          </AppText>
          <View style={styles.facts}>
            {km !== null && (
              <IconFact
                icon="navigate-outline"
                text={`${formatDistance(km, unit)} away${inRange ? '' : ', out of range'}`}
              />
            )}
            <Freshness yard={yard} now={now} />
          </View>
        </View>
        {onClose && (
          <GlyphButton
            icon="close"
            label="Back to the list of yards"
            onPress={onClose}
            style={styles.close}
          />
        )}
      </View>
      <YardFigures entry={entry} />
      <View style={styles.actions}>
        {openMatches > 0 && (
          <ActionButton
            label={`Show ${countOf(openMatches, 'match', 'matches')}`}
            note={isLimited ? 'Free' : undefined}
            onPress={() => router.navigate(`/results/${searchId}?yard=${yard.id}`)}
            style={styles.action}
          />
        )}
        <InventoryButton
          entry={entry}
          variant={openMatches > 0 ? 'outlined' : 'filled'}
          style={styles.action}
        />
        <ActionButton
          variant="outlined"
          icon="navigate-outline"
          label="Directions"
          onPress={() => openDirections(yard)}
          style={styles.action}
        />
      </View>
      {arrivals && <IconFact icon="download-outline" text={arrivals} />}
      {stay && <IconFact icon="hourglass-outline" text={stay} />}
      {yard.address !== '' && <IconFact icon="location-outline" text={yard.address} />}
      {yard.hours !== null && <IconFact icon="time-outline" text={yard.hours} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.sm },
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  names: { flex: 1, gap: 2 },
  close: { marginRight: -GAP.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.md, rowGap: GAP.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
  action: { flexGrow: 1, paddingHorizontal: GAP.md },
});
