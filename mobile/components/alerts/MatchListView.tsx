import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { FailureView } from '@/components/ui/FailureView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { StatusView } from '@/components/ui/StatusView';
import { VehicleCard } from '@/components/vehicle/VehicleCard';
import { GAP } from '@/constants/theme';
import { useMentions } from '@/hooks/alerts/useAlertReason';
import { useMatches } from '@/hooks/alerts/useMatches';
import { useNow } from '@/hooks/shell/useNow';
import { useYards } from '@/hooks/location/useYards';
import { bestReason } from '@/utils/alerts/reports';
import { GO_TO_ALERTS } from './BackToAlerts';

interface MatchListViewProps {
  title: string;
  /** Newest first. */
  vehicleIds: readonly string[];
}

export function MatchListView({ title, vehicleIds }: MatchListViewProps): ReactElement {
  const { data, error, isPending, isFetching, hasNextPage, fetchNextPage, refetch } =
    useMatches(vehicleIds);
  const yards = useYards().byId;
  const mentions = useMentions();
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
      title={title}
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
        renderItem={({ item }) => {
          const reason = bestReason(item, mentions.get(item.id));
          const vehicle = { ...item, match: reason?.match };
          const yard = yards[item.yard_id];
          return <VehicleCard vehicle={vehicle} choice={reason?.choice} yard={yard} now={now} />;
        }}
        onEndReached={hasNextPage && !isFetching && !error ? loadMore : null}
        ListFooterComponent={hasNextPage ? more : null}
        ListEmptyComponent={
          <StatusView
            icon="car-outline"
            title="No matches to show"
            detail="Cars show here as your alerts find them."
            action={GO_TO_ALERTS}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ list: { gap: GAP.sm, padding: GAP.lg } });
