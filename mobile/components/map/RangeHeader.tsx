import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { RadiusText } from '@/components/location/RadiusText';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { CORNER, GAP, MIN_TARGET } from '@/constants/theme';
import type { CountedSearch } from '@/hooks/map/useCountedSearch';
import { usePalette } from '@/hooks/ui/usePalette';
import { useLiveRadius } from '@/store/location/liveRadius';
import { useLocationStore } from '@/store/location/locationStore';
import { describeCriteria, describeYardScope } from '@/utils/search/criteria';
import { describeTally, tallyRange, type MapYard } from '@/utils/map/mapYards';
import type { MapEngine } from './useMapEngine';

interface TallyProps {
  stock: readonly MapYard[];
  hasRange: boolean;
  recounting: boolean;
}

function Tally({ stock, hasRange, recounting }: TallyProps): ReactElement {
  const describe = (km: number): string => describeTally(tallyRange(stock, km), hasRange);
  const announce = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(describe(useLiveRadius.getState().km)),
  );
  // A phone hears it once, when the slider rests. A browser has only the live region.
  useEffect(
    () => useLocationStore.subscribe((now, before) => now.place === before.place && announce()),
    [],
  );
  return (
    <AppText
      variant="strong"
      {...(Platform.OS === 'web' && { role: 'status' })}
      style={styles.tally}
    >
      {recounting ? 'Counting…' : <RadiusText describe={describe} />}
    </AppText>
  );
}

interface RangeHeaderProps extends TallyProps {
  search: CountedSearch;
  engine: Pick<MapEngine, 'banner' | 'retry'>;
}

/** Floats over the map: what is in range, of which search, and whether Mapbox is drawing. */
export function RangeHeader({ search, engine, ...tally }: RangeHeaderProps): ReactElement {
  const palette = usePalette();
  const { criteria, isAll, toggle } = search;
  const scope = criteria.yard_ids.length > 0 ? ` at ${describeYardScope(criteria.yard_ids)}` : '';
  return (
    <View style={[styles.card, { backgroundColor: palette.card, borderColor: palette.mapBorder }]}>
      <View style={styles.counts}>
        <Tally {...tally} />
        <View style={styles.row}>
          <AppText variant="note" color="inkMuted" style={styles.words}>
            {describeCriteria(criteria) + scope}
          </AppText>
          {toggle && (
            <ActionButton
              variant="plain"
              label={isAll ? 'Count my search' : 'Count all'}
              onPress={toggle}
              style={styles.toggle}
            />
          )}
        </View>
      </View>
      {engine.banner !== null && (
        <View style={[styles.row, styles.banner, { backgroundColor: palette.neutralTint }]}>
          <Glyph name="map-outline" size={13} color="inkSoft" />
          <AppText variant="small" color="inkSoft" aria-live="polite" style={styles.words}>
            {engine.banner}
          </AppText>
          {engine.retry && (
            <ActionButton variant="plain" label="Reload map" onPress={engine.retry} />
          )}
        </View>
      )}
    </View>
  );
}

const LINE = 20;

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderWidth: 1, borderRadius: CORNER.card },
  counts: { paddingHorizontal: GAP.md, paddingTop: GAP.sm, paddingBottom: GAP.md },
  tally: { fontVariant: ['tabular-nums'] },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP.xs },
  words: { flexGrow: 1, flexBasis: 120 },
  // A full touch target that takes only one line's room.
  toggle: { marginVertical: (LINE - MIN_TARGET) / 2, marginRight: -GAP.sm },
  banner: { paddingHorizontal: GAP.md, paddingVertical: GAP.xs },
});
