import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '@/constants/theme';
import { useMotionReduced } from '@/hooks/ui/useMotionReduced';
import { usePalette } from '@/hooks/ui/usePalette';
import { Panel } from './Panel';

interface SkeletonCardsProps {
  count?: number;
}

export function SkeletonCards({ count = 4 }: SkeletonCardsProps): ReactElement {
  const fill = { backgroundColor: usePalette().hairline };
  const still = useMotionReduced();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (still) return;
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        isInteraction: false,
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Panel key={index} style={styles.card}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.long, fill]} />
            <View style={[styles.line, styles.short, fill]} />
          </View>
        </Panel>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: GAP.sm },
  card: { flexDirection: 'row', alignItems: 'center' },
  tile: { width: 48, height: 48, borderRadius: CORNER.control },
  lines: { flex: 1, gap: GAP.sm },
  line: { height: 12, borderRadius: CORNER.tag },
  long: { width: '70%' },
  short: { width: '45%' },
});
