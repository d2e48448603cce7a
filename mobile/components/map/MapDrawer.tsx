import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { GestureArea } from '@/components/ui/gestures';
import { Tappable } from '@/components/ui/Tappable';
import { CORNER, GAP, MIN_TARGET } from '@/constants/theme';
import type { GestureRecipe } from '@/hooks/map/useMapGestures';
import { useMotionReduced } from '@/hooks/ui/useMotionReduced';
import { usePalette } from '@/hooks/ui/usePalette';
import { clamp } from '@/utils/map/viewport';

/** The map runs on under the drawer's round corners. */
export const DRAWER_LIP = CORNER.sheet;

/** The handle's touch target reaches this far above the drawer's edge. */
const HANDLE_REACH = MIN_TARGET - DRAWER_LIP;
const SETTLE_MS = 220;
const FLING_SECONDS = 0.2;

interface MapDrawerProps {
  low: number;
  high: number;
  subject: unknown;
  children: ReactNode;
}

/** A panel that is always on show, and is dragged or tapped between two heights. */
export function MapDrawer({ low, high, subject, children }: MapDrawerProps): ReactElement {
  const palette = usePalette();
  const duration = useMotionReduced() ? 0 : SETTLE_MS;
  const [stop, setStop] = useState({ raised: false, subject });
  const raised = stop.raised && stop.subject === subject;
  const [rise] = useState(() => new Animated.Value(0));
  const wasDragged = useRef(false);

  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    const settling = Animated.timing(rise, {
      toValue: Number(raised),
      duration,
      easing,
      useNativeDriver: false,
    });
    settling.start();
    return () => settling.stop();
  }, [rise, raised, stop, duration]);

  const drag = useCallback<GestureRecipe>(
    (Gesture) => {
      const riseAfter = (movedDown: number): number =>
        clamp(Number(raised) - movedDown / (high - low), 0, 1);
      return Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY([-6, 6])
        .onBegin(() => (wasDragged.current = false))
        .onStart(() => (wasDragged.current = true))
        .onUpdate(({ translationY }) => rise.setValue(riseAfter(translationY)))
        .onEnd(({ translationY, velocityY }) => {
          setStop({ raised: riseAfter(translationY + velocityY * FLING_SECONDS) > 0.5, subject });
          // After the click that a browser sends at the end of a drag.
          setTimeout(() => (wasDragged.current = false));
        });
    },
    [rise, raised, low, high, subject],
  );

  const height = rise.interpolate({
    inputRange: [0, 1],
    outputRange: [low + HANDLE_REACH, high + HANDLE_REACH],
  });

  return (
    <Animated.View style={[styles.drawer, { height }]}>
      <View
        style={[styles.body, { backgroundColor: palette.card, borderColor: palette.mapBorder }]}
      >
        {children}
      </View>
      <GestureArea recipe={drag}>
        <View collapsable={false} style={styles.handle}>
          <Tappable
            aria-label={raised ? 'Show more map' : 'Show more of the list'}
            aria-expanded={raised}
            onPress={() => wasDragged.current || setStop({ raised: !raised, subject })}
            style={styles.gripTarget}
          >
            <View style={[styles.grip, { backgroundColor: palette.controlEdge }]} />
          </Tappable>
        </View>
      </GestureArea>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  drawer: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  body: {
    flex: 1,
    marginTop: HANDLE_REACH,
    paddingTop: DRAWER_LIP,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
  },
  handle: { position: 'absolute', left: '32%', right: '32%' },
  gripTarget: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: GAP.sm },
  grip: { width: 36, height: 4, borderRadius: CORNER.pill },
});
