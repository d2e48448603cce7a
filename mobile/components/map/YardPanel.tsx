import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GAP } from '@/constants/theme';
import type { MapFocus } from '@/hooks/map/useMapFocus';
import type { UserPlace } from '@/store/location/locationStore';
import type { MapYard } from '@/utils/map/mapYards';
import { RangeControls } from './RangeControls';
import { YardCard } from './YardCard';
import { YardList } from './YardList';

interface YardPanelProps extends Pick<MapFocus, 'selectedIds' | 'pressPin' | 'openYard'> {
  entries: readonly MapYard[];
  place: UserPlace | null;
  searchId: string | undefined;
  onRefresh: () => void;
}

/** The slider and the list, or over them the cards of the yards that are open. */
export const YardPanel = memo(function YardPanel(props: YardPanelProps) {
  const { entries, place, searchId, selectedIds, pressPin, openYard, onRefresh } = props;
  const open = useMemo(
    () => entries.filter(({ yard }) => selectedIds.includes(yard.id)),
    [entries, selectedIds],
  );
  if (open.length > 0) {
    return (
      <ScrollView key={selectedIds[0]} nestedScrollEnabled contentContainerStyle={styles.cards}>
        {open.length > 1 && (
          <AppText variant="label" color="inkMuted">{`${open.length} yards at this spot`}</AppText>
        )}
        {open.map((entry, index) => (
          <YardCard
            key={entry.yard.id}
            entry={entry}
            searchId={searchId}
            onClose={index === 0 ? () => pressPin([]) : undefined}
          />
        ))}
      </ScrollView>
    );
  }
  return (
    <>
      <RangeControls place={place} />
      <View role="group" aria-label={place ? 'Yards by distance' : 'Yards'} style={styles.list}>
        <YardList
          key={`${place?.lat} ${place?.lng}`}
          entries={entries}
          onOpen={openYard}
          onRefresh={onRefresh}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  cards: { gap: GAP.md, paddingHorizontal: GAP.lg, paddingBottom: GAP.lg },
  list: { flex: 1 },
});
