import { memo, type ReactElement } from 'react';
import { StatusView } from '@/components/ui/StatusView';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import type { MapYard } from '@/utils/map/mapYards';
import { LongList } from './LongList';
import { NearestMatch } from './NearestMatch';
import { YardRow } from './YardRow';

interface YardListProps {
  entries: readonly MapYard[];
  onOpen: (entry: MapYard) => void;
  onRefresh: () => void;
}

function NoYards({ onRefresh }: Pick<YardListProps, 'onRefresh'>): ReactElement {
  return (
    <StatusView
      icon="map-outline"
      title="No yards yet"
      detail="They show here as they join."
      action={{ label: 'Check again', icon: 'refresh', onPress: onRefresh }}
    />
  );
}

export const YardList = memo(function YardList({ entries, onOpen, onRefresh }: YardListProps) {
  const unit = useDistanceUnit();
  return (
    <LongList
      data={entries}
      keyExtractor={({ yard }) => yard.id}
      renderItem={({ item }) => <YardRow entry={item} unit={unit} onOpen={onOpen} />}
      ListHeaderComponent={<NearestMatch entries={entries} onOpen={onOpen} />}
      ListEmptyComponent={<NoYards onRefresh={onRefresh} />}
    />
  );
});
