import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchCostNote } from '@/components/limits/SearchCostNote';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { FailureView } from '@/components/ui/FailureView';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { IconFact } from '@/components/vehicle/IconFact';
import { CORNER, GAP } from '@/constants/theme';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { useNow } from '@/hooks/shell/useNow';
import { useOpenSearch } from '@/hooks/search/useOpenSearch';
import { usePalette } from '@/hooks/ui/usePalette';
import { useStartSearch } from '@/hooks/search/useStartSearch';
import { openDirections } from '@/services/location/directions';
import { useLocationStore } from '@/store/location/locationStore';
import { criteriaFor } from '@/utils/search/criteria';
import { isWithin, type MapYard } from '@/utils/map/mapYards';
import { formatDistance } from '@/utils/location/units';
import { listUpdatedAgo, staleWarning } from '@/utils/vehicle/addedDate';
import { formatCount } from '@/utils/wording';
import { YardMatchesButton } from './YardMatchesButton';

interface YardCardProps {
  entry: MapYard;
  /** The search that the map counts; absent when it counts all vehicles. */
  searchId: string | undefined;
  onClose?: () => void;
}

function Figure({
  count,
  label,
  good,
}: {
  count: number;
  label: string;
  good?: boolean;
}): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${formatCount(count)} ${label}`}
      style={styles.figure}
    >
      <AppText variant="section" color={good ? 'goodText' : 'ink'}>
        {formatCount(count)}
      </AppText>
      <AppText variant="small" color="inkMuted">
        {label}
      </AppText>
    </View>
  );
}

function Freshness({ yard }: Pick<MapYard, 'yard'>): ReactElement {
  const now = useNow();
  const warning = staleWarning(yard, now);
  if (warning) return <IconFact icon="warning-outline" color="cautionText" text={warning} />;
  const ago = listUpdatedAgo(yard, now);
  return <IconFact icon="refresh" text={ago ? `Updated ${ago}` : 'No list from this yard yet'} />;
}

export function YardCard({ entry, searchId, onClose }: YardCardProps): ReactElement {
  const palette = usePalette();
  const unit = useDistanceUnit();
  const inRange = useLocationStore(({ radiusKm }) => isWithin(entry, radiusKm));
  const { start, retry, pending, failure } = useStartSearch();
  const { yard, km, matching, fresh, total } = entry;
  const search = useOpenSearch(matching > 0 ? searchId : undefined);
  return (
    <View role="group" aria-label={yard.name} style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.names}>
          <AppText variant="title" heading={2} aria-live="polite">
            {yard.name}
          </AppText>
          {yard.address !== '' && (
            <AppText variant="note" color="inkMuted" selectable>
              {yard.address}
            </AppText>
          )}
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
      <View style={styles.facts}>
        {km !== null && (
          <IconFact
            icon="navigate-outline"
            text={`${formatDistance(km, unit)} away${inRange ? '' : ', out of range'}`}
          />
        )}
        <Freshness yard={yard} />
        {yard.hours !== null && <IconFact icon="time-outline" text={yard.hours} />}
      </View>
      <View
        style={[styles.figures, { backgroundColor: palette.field, borderColor: palette.hairline }]}
      >
        <Figure count={matching} label="matching" />
        <Figure count={fresh} label="new" good={fresh > 0} />
        <Figure count={total} label="in the yard" />
      </View>
      {search && <YardMatchesButton entry={entry} searchId={search.id} />}
      {failure !== null && <FailureView compact failure={failure} onRetry={retry} />}
      <View style={styles.actions}>
        <ActionButton
          variant={search ? 'outlined' : 'filled'}
          icon="list"
          label="View inventory"
          busy={pending}
          onPress={() => start({ kind: 'yard', criteria: criteriaFor({}, [yard.id]) })}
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
      <SearchCostNote subject={search ? 'Inventory' : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.sm },
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  names: { flex: 1 },
  close: { marginRight: -GAP.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.md, rowGap: GAP.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: GAP.xs,
    borderWidth: 1,
    borderRadius: CORNER.control,
  },
  figure: { flexGrow: 1, alignItems: 'center', minWidth: '33%', paddingHorizontal: GAP.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
  action: { flexGrow: 1, paddingHorizontal: GAP.md },
});
