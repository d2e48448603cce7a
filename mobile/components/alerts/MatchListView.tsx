import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { FailureView } from '@/components/ui/FailureView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { StatusView } from '@/components/ui/StatusView';
import { VehicleCard } from '@/components/vehicle/VehicleCard';
import { GAP } from '@/constants/theme';
import { useMatches } from '@/hooks/useMatches';
import { useNow } from '@/hooks/useNow';
import { useYards } from '@/hooks/useYards';
import { matchListTitle, type MatchList } from '@/utils/alertNotices';

interface MatchListViewProps {
  list: MatchList;
}

export function MatchListView({ list }: MatchListViewProps): ReactElement {
  const { data, error, isPending, isFetching, hasNextPage, fetchNextPage, refetch } =
    useMatches(list);
  const yards = useYards().byId;
  const now = useNow();
  const loadMore = (): void => void fetchNextPage();
  const more =
    error && !isFetching ? (
      <FailureView compact failure={error} onRetry={loadMore} />
    ) : (
      <SkeletonCards />
    );
  return (
    <ScreenFrame
      title={matchListTitle(list)}
      back
      scroll={false}
      loading={isPending}
      failure={data ? null : error}
      onRetry={() => void refetch()}
    >
      <FlatList
        data={data}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <VehicleCard vehicle={item} yard={yards[item.yard_id]} now={now} />
        )}
        onEndReached={hasNextPage && !isFetching && !error ? loadMore : null}
        ListFooterComponent={hasNextPage ? more : null}
        ListEmptyComponent={
          <StatusView icon="car-outline" title="These cars are no longer listed" />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ list: { gap: GAP.md, padding: GAP.lg } });
