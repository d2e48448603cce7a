import {
  memo,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { CanvasProps } from '@/components/map/canvas';
import { MIN_TARGET } from '@/constants/theme';
import { useLiveRadius } from '@/store/liveRadius';
import type { Cluster } from '@/utils/map/clusters';
import type { Spot } from '@/utils/map/viewport';
import { pinFace } from '@/utils/map/yardStock';
import { countOf } from '@/utils/wording';
import { OutlinePin, type OutlinePinProps } from './OutlinePin';

/** The live radius, one frame late, so that the pins never share a frame with the slider. */
function useTrailingRadius(): number {
  const [km, setKm] = useState(useLiveRadius.getState().km);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const follow = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => setKm(useLiveRadius.getState().km));
    };
    follow();
    const stop = useLiveRadius.subscribe(follow);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, []);
  return km;
}

interface OutlinePinsProps extends Pick<CanvasProps, 'selectedIds' | 'onPress'> {
  pins: readonly Cluster[];
}

export function OutlinePins({ pins, selectedIds, onPress }: OutlinePinsProps): ReactElement[] {
  const radiusKm = useTrailingRadius();
  // One handler for good, so that a pin that has only moved is not rendered again.
  const latest = useRef(pins);
  useLayoutEffect(() => void (latest.current = pins));
  const press = useCallback(
    (id: string) =>
      onPress(latest.current.find(({ stock }) => stock[0].yard.id === id)?.stock ?? []),
    [onPress],
  );

  return pins.map(({ x, y, stock }) => {
    const { id, name } = stock[0].yard;
    const isCluster = stock.length > 1;
    return (
      <PinSpot
        key={id}
        x={x}
        y={y}
        id={id}
        onPress={press}
        name={isCluster ? countOf(stock.length, 'yard') : name}
        isCluster={isCluster}
        selected={selectedIds.includes(id)}
        {...pinFace(stock, radiusKm)}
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
