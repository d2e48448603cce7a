import { memo, useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CanvasProps } from '@/components/map/canvas';
import { MIN_TARGET } from '@/constants/theme';
import { useTrailingRadius } from '@/hooks/location/useTrailingRadius';
import { yardName } from '@/utils/location/yardName';
import type { Cluster } from '@/utils/map/clusters';
import type { Spot } from '@/utils/map/viewport';
import { pinFace, reachWithin } from '@/utils/map/mapYards';
import { countOf } from '@/utils/wording';
import { OutlinePin, type OutlinePinProps } from './OutlinePin';

interface OutlinePinsProps extends Pick<CanvasProps, 'selectedIds' | 'onPress'> {
  pins: readonly Cluster[];
}

export function OutlinePins({ pins, selectedIds, onPress }: OutlinePinsProps): ReactElement[] {
  const reachKm = useTrailingRadius((km) =>
    reachWithin(
      pins.flatMap(({ entries }) => entries),
      km,
    ),
  );
  // One handler for good, so that a pin that has only moved is not rendered again.
  const latest = useRef(pins);
  useLayoutEffect(() => void (latest.current = pins));
  const press = useCallback(
    (id: string) =>
      onPress(latest.current.find(({ entries }) => entries[0].yard.id === id)?.entries ?? []),
    [onPress],
  );

  return pins.map(({ x, y, entries }) => {
    const [{ yard }] = entries;
    const { id } = yard;
    const isCluster = entries.length > 1;
    return (
      <PinSpot
        key={id}
        x={x}
        y={y}
        id={id}
        onPress={press}
        name={isCluster ? countOf(entries.length, 'yard') : yardName(yard)}
        isCluster={isCluster}
        selected={selectedIds.includes(id)}
        {...pinFace(entries, reachKm)}
      />
    );
  });
}

const PinSpot = memo(function PinSpot({ x, y, ...pin }: Spot & OutlinePinProps) {
  return (
    <View style={[styles.spot, { left: x, top: y }]}>
      <OutlinePin {...pin} />
    </View>
  );
});

const styles = StyleSheet.create({
  spot: { position: 'absolute', marginLeft: -MIN_TARGET / 2, marginTop: -MIN_TARGET },
});
