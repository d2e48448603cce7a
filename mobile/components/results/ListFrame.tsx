import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FailureView } from '@/components/ui/FailureView';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { GAP } from '@/constants/theme';
import type { Selection } from '@/hooks/results/useSelection';
import { AlertButton } from './AlertButton';
import { NoMatches } from './NoMatches';
import { ResultsHeader } from './ResultsHeader';
import type { SheetOpenerProps } from './sheets';
import { WiderSearches } from './WiderSearches';

export interface ListViewProps extends SheetOpenerProps {
  selection: Selection;
}

function ListEnd({ results, onOpen }: SheetOpenerProps): ReactElement {
  const { first, hasMore, failure, retry } = results.pages;
  if (failure && (hasMore || !first)) {
    return <FailureView compact={hasMore} failure={failure} onRetry={retry} />;
  }
  if (!first) return <SkeletonCards />;
  if (first.total === 0) return <NoMatches results={results} onOpen={onOpen} />;
  if (!hasMore) {
    return (
      <>
        <AlertButton results={results} onOpen={onOpen} />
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

type ListFrameProps<Row> = SheetOpenerProps &
  Pick<FlatListProps<Row>, 'data' | 'keyExtractor' | 'renderItem' | 'stickyHeaderIndices'> & {
    /** Between the chips and the first row. */
    lead?: ReactElement | false;
  };

/** What both views share. A FlatList, since recycled rows give keyboards a shuffled order. */
export function ListFrame<Row>({
  results,
  onOpen,
  lead,
  ...rows
}: ListFrameProps<Row>): ReactElement {
  const { pages } = results;
  const list = useRef<FlatList<Row>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [pages.key]);
  return (
    <FlatList
      {...rows}
      ref={list}
      testID="results-list"
      removeClippedSubviews={false}
      initialNumToRender={16}
      maxToRenderPerBatch={4}
      windowSize={7}
      onEndReached={pages.loadMore}
      onEndReachedThreshold={3}
      refreshing={pages.refreshing}
      onRefresh={pages.refresh}
      ListHeaderComponent={
        <>
          <ResultsHeader results={results} onOpen={onOpen} />
          {lead}
        </>
      }
      ListHeaderComponentStyle={!lead && !rows.stickyHeaderIndices?.length && styles.aboveCards}
      ListFooterComponent={<ListEnd results={results} onOpen={onOpen} />}
      ListFooterComponentStyle={styles.end}
    />
  );
}

const styles = StyleSheet.create({
  aboveCards: { paddingBottom: GAP.sm },
  more: { textAlign: 'center' },
  end: { gap: GAP.md, paddingHorizontal: GAP.lg, paddingTop: GAP.xs, paddingBottom: GAP.xxl },
});
