import { vehicleAge } from '@junkyard/contract';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ListRenderItem } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { VehicleCard } from '@/components/vehicle/VehicleCard';
import { GAP } from '@/constants/theme';
import { useYards } from '@/hooks/location/useYards';
import { useListedProps } from '@/hooks/results/useListedProps';
import { usePalette } from '@/hooks/ui/usePalette';
import { isHeading, withAgeHeadings, type ListRow } from '@/utils/results/listRows';
import { AGE_HEADINGS } from '@/utils/vehicle/addedDate';
import { ListFrame, type ListViewProps } from './ListFrame';

const rowKey = (row: ListRow): string => (isHeading(row) ? row : row.id);

/** A card for each vehicle, under headings of age when they are in that order. */
export function ResultsList({ results, selection, onOpen }: ListViewProps): ReactElement {
  const { list, pages, now } = results;
  const { page } = usePalette();
  const { byId } = useYards();
  const propsOf = useListedProps(results, selection);

  const isByAge = list.filters.sort === 'newest' || list.filters.sort === 'oldest';
  const rows = useMemo<ListRow[]>(
    () =>
      isByAge
        ? withAgeHeadings(pages.vehicles, (one) =>
            vehicleAge(one, now, byId[one.yard_id]?.timezone),
          )
        : pages.vehicles,
    [isByAge, pages.vehicles, now, byId],
  );
  // The list's own header is index 0.
  const sticky = useMemo(() => rows.flatMap((row, at) => (isHeading(row) ? at + 1 : [])), [rows]);

  const renderRow = useCallback<ListRenderItem<ListRow>>(
    ({ item }) =>
      isHeading(item) ? (
        <View style={[styles.heading, { backgroundColor: page }]}>
          <AppText variant="label" color="inkSoft" heading={2}>
            {AGE_HEADINGS[item]}
          </AppText>
        </View>
      ) : (
        <View style={styles.row}>
          <VehicleCard {...propsOf(item)} />
        </View>
      ),
    [page, propsOf],
  );

  return (
    <ListFrame
      results={results}
      onOpen={onOpen}
      data={rows}
      keyExtractor={rowKey}
      renderItem={renderRow}
      stickyHeaderIndices={sticky}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GAP.lg, paddingVertical: GAP.xs },
  row: { paddingHorizontal: GAP.lg, paddingBottom: 6 },
});
