import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FailureView } from '@/components/ui/FailureView';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { VehicleCard } from '@/components/vehicle/VehicleCard';
import { GAP } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import type { Results } from '@/hooks/results/useResults';
import { useYards } from '@/hooks/location/useYards';
import { isHeading, isUnseen, withAgeHeadings, type ListRow } from '@/utils/results/listRows';
import { AGE_HEADINGS } from '@/utils/vehicle/addedDate';
import { AlertButton } from './AlertButton';
import { NoMatches } from './NoMatches';
import { ResultsHeader, type ResultsHeaderProps } from './ResultsHeader';
import { WiderSearches } from './WiderSearches';

const rowKey = (row: ListRow): string => (isHeading(row) ? row : row.id);

function ListEnd({ results }: { results: Results }): ReactElement {
  const { total, hasMore, failure, retry } = results.pages;
  if (failure) return <FailureView compact={Boolean(total)} failure={failure} onRetry={retry} />;
  if (total === undefined) return <SkeletonCards />;
  if (total === 0) return <NoMatches results={results} />;
  if (!hasMore) {
    return (
      <>
        <AlertButton results={results} />
        <WiderSearches results={results} />
      </>
    );
  }
  // Not a skeleton: in a browser, the list mounts no further rows while one pulses.
  return (
    <AppText color="inkMuted" style={styles.more}>
      Loading more…
    </AppText>
  );
}

/** A FlatList, since a list that recycles its rows gives keyboards a shuffled order. */
export function ResultsList({ results, onOpen }: ResultsHeaderProps): ReactElement {
  const { search, filters, pages, now } = results;
  const { page } = usePalette();
  const { byId, refresh: refreshYards } = useYards();
  const list = useRef<FlatList<ListRow>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [pages.key]);

  const rows = useMemo<ListRow[]>(
    () => (filters.sort === 'newest' ? withAgeHeadings(pages.vehicles, now) : pages.vehicles),
    [filters.sort, pages.vehicles, now],
  );
  // The list's own header is index 0.
  const sticky = useMemo(() => rows.flatMap((row, at) => (isHeading(row) ? at + 1 : [])), [rows]);

  const renderRow = useCallback<ListRenderItem<ListRow>>(
    ({ item }) =>
      isHeading(item) ? (
        <View style={[styles.heading, { backgroundColor: page }]}>
          <AppText variant="strong" color="inkSoft" heading={2}>
            {AGE_HEADINGS[item]}
          </AppText>
        </View>
      ) : (
        <View style={styles.row}>
          <VehicleCard
            vehicle={item}
            yard={byId[item.yard_id]}
            now={now}
            searchId={search.id}
            unseen={isUnseen(item, search.seen_seq)}
          />
        </View>
      ),
    [byId, now, page, search.id, search.seen_seq],
  );

  return (
    <FlatList
      ref={list}
      testID="results-list"
      data={rows}
      keyExtractor={rowKey}
      renderItem={renderRow}
      stickyHeaderIndices={sticky}
      removeClippedSubviews={false}
      initialNumToRender={16}
      maxToRenderPerBatch={4}
      windowSize={7}
      onEndReached={pages.loadMore}
      onEndReachedThreshold={3}
      refreshing={pages.refreshing}
      onRefresh={() => {
        pages.refresh();
        refreshYards();
      }}
      ListHeaderComponent={<ResultsHeader results={results} onOpen={onOpen} />}
      ListHeaderComponentStyle={filters.sort === 'distance' && styles.aboveCards}
      ListFooterComponent={<ListEnd results={results} />}
      ListFooterComponentStyle={styles.end}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GAP.lg, paddingVertical: 6 },
  aboveCards: { paddingBottom: GAP.xs },
  row: { paddingHorizontal: GAP.lg, paddingBottom: GAP.sm },
  more: { textAlign: 'center' },
  end: { gap: GAP.md, paddingHorizontal: GAP.lg, paddingTop: GAP.xs, paddingBottom: GAP.xxl },
});
