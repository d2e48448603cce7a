import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { GAP, MAX_CONTENT_WIDTH, MIN_TARGET } from '@/constants/theme';
import { useMotionReduced } from '@/hooks/ui/useMotionReduced';
import { usePalette } from '@/hooks/ui/usePalette';
import { GlyphButton } from './GlyphButton';

interface ChipRowProps {
  /** Names the group for screen readers. */
  label: string;
  role?: 'group' | 'radiogroup';
  /** Breaks into lines, where the default scrolls sideways on a phone. */
  wrap?: boolean;
  /** Space before the first chip and after the last. */
  inset?: number;
  /** Names the first chip. When it changes, the row scrolls back to show it. */
  leadKey?: unknown;
  children: ReactNode;
}

/** Without it, a browser leaves a chip with the focus half hidden at the edge. */
const FOCUS_SCROLLING = Platform.OS === 'web' && ({ scrollPaddingInline: '45%' } as ViewStyle);

type RailProps = Required<Pick<ChipRowProps, 'inset' | 'leadKey' | 'children'>>;

/** Scrolls sideways. When the chips do not all fit, an arrow at its edge says so and leads on. */
function Rail({ inset, leadKey, children }: RailProps): ReactElement {
  const { controlEdge } = usePalette();
  const animated = !useMotionReduced();
  const rail = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [atEnd, setAtEnd] = useState(false);
  useEffect(() => {
    rail.current?.scrollTo({ x: 0, animated: false });
  }, [leadKey]);
  const step = width - 2 * MIN_TARGET;
  return (
    <View style={styles.rail} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={rail}
        horizontal
        style={FOCUS_SCROLLING}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={setContentWidth}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
          offset.current = contentOffset.x;
          setAtEnd(contentOffset.x + layoutMeasurement.width >= contentSize.width - inset - 1);
        }}
      >
        {children}
      </ScrollView>
      {width > 0 && contentWidth - inset > width && (
        <GlyphButton
          icon={atEnd ? 'chevron-back' : 'chevron-forward'}
          label={atEnd ? 'Scroll to the first choices' : 'Scroll to more choices'}
          onPress={() => rail.current?.scrollTo({ x: atEnd ? 0 : offset.current + step, animated })}
          style={[styles.arrow, { borderLeftColor: controlEdge }]}
        />
      )}
    </View>
  );
}

export function ChipRow({
  label,
  role = 'group',
  wrap = false,
  inset = 0,
  leadKey,
  children,
}: ChipRowProps): ReactElement {
  // A wide window has the room, and often a mouse, which cannot drag a row along.
  const wraps = useWindowDimensions().width >= MAX_CONTENT_WIDTH || wrap;
  const row = (
    <View
      role={role}
      aria-label={label}
      style={[styles.row, wraps && styles.wrapped, { paddingHorizontal: inset }]}
    >
      {children}
    </View>
  );
  if (wraps) return row;
  return (
    <Rail inset={inset} leadKey={leadKey}>
      {row}
    </Rail>
  );
}

const styles = StyleSheet.create({
  rail: { flexDirection: 'row', alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: GAP.sm },
  wrapped: { flexWrap: 'wrap' },
  arrow: { borderLeftWidth: 1, borderRadius: 0 },
});
