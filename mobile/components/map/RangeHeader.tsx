import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { CORNER, GAP } from '@/constants/theme';
import { useYards } from '@/hooks/location/useYards';
import { usePalette } from '@/hooks/ui/usePalette';
import { useMyCarStore } from '@/store/myCars/myCarStore';
import { shortNames } from '@/utils/results/vehicleNames';
import { describeCriteria, nameYardScope } from '@/utils/search/criteria';
import { RangeTally, type RangeTallyProps } from './RangeTally';
import type { MapEngine } from './useMapEngine';

/** A longer description would cover much of the map. */
const LONGEST_SUBJECT = 70;

interface RangeHeaderProps extends RangeTallyProps {
  engine: Pick<MapEngine, 'banner' | 'retry'>;
}

/** Floats over the map: what is in range, of which search, and any failure to draw. */
export function RangeHeader({ engine, ...tally }: RangeHeaderProps): ReactElement {
  const palette = usePalette();
  const { byId } = useYards();
  const { criteria, isAll, toggle } = tally.search;
  const myCars = useMyCarStore((state) => state.cars);
  const whole = describeCriteria(criteria);
  const isShort = whole.length <= LONGEST_SUBJECT || criteria.vehicles.length === 1;
  const subject = isShort ? whole : shortNames(criteria.vehicles, [], myCars).join(' + ');
  const scope = criteria.yard_ids.length > 0 ? ` at ${nameYardScope(criteria.yard_ids, byId)}` : '';
  return (
    <View style={[styles.card, { backgroundColor: palette.card, borderColor: palette.mapBorder }]}>
      <View style={styles.counts}>
        <RangeTally {...tally} />
      </View>
      {toggle && (
        <View style={[styles.row, styles.subject, { borderTopColor: palette.hairline }]}>
          <AppText variant="note" color="inkMuted" style={styles.words}>
            {subject + scope}
          </AppText>
          <ActionButton
            variant="plain"
            label={isAll ? 'Count my search' : 'Count all'}
            onPress={toggle}
          />
        </View>
      )}
      {engine.banner !== null && (
        <View style={[styles.row, { backgroundColor: palette.neutralTint }]}>
          <Glyph name="map-outline" size={13} color="inkSoft" />
          <AppText variant="small" color="inkSoft" aria-live="polite" style={styles.words}>
            {engine.banner}
          </AppText>
          <ActionButton variant="plain" label="Reload map" onPress={engine.retry} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderWidth: 1, borderRadius: CORNER.card },
  counts: { paddingLeft: GAP.md, paddingRight: GAP.sm, paddingVertical: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP.xs,
    paddingLeft: GAP.md,
    paddingRight: GAP.xs,
  },
  subject: { borderTopWidth: 1 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
