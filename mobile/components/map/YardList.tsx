import { memo, type ReactElement } from 'react';
import { StatusView } from '@/components/ui/StatusView';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { useYards } from '@/hooks/location/useYards';
import type { MapYard } from '@/utils/map/mapYards';
import { LongList } from './LongList';
import { NearestMatch } from './NearestMatch';
import { YardRow } from './YardRow';

interface YardListProps {
  stock: readonly MapYard[];
  onOpen: (entry: MapYard) => void;
}

function NoYards(): ReactElement {
  return (
    <StatusView
      icon="map-outline"
      title="No yards yet"
      detail="They show here as they join."
      action={{ label: 'Check again', icon: 'refresh', onPress: useYards().refresh }}
    />
  );
}

export const YardList = memo(function YardList({ stock, onOpen }: YardListProps) {
  const unit = useDistanceUnit();
  return (
    <LongList
      data={stock}
      keyExtractor={({ yard }) => yard.id}
      renderItem={({ item }) => <YardRow entry={item} unit={unit} onOpen={onOpen} />}
      ListHeaderComponent={<NearestMatch stock={stock} onOpen={onOpen} />}
      ListEmptyComponent={<NoYards />}
    />
  );
});
