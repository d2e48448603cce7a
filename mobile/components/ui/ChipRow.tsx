import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP, MAX_CONTENT_WIDTH } from '@/constants/theme';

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
  const rail = useRef<ScrollView>(null);
  useEffect(() => {
    rail.current?.scrollTo({ x: 0, animated: false });
  }, [leadKey]);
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
    <ScrollView
      ref={rail}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
    >
      {row}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: GAP.sm },
  wrapped: { flexWrap: 'wrap' },
});
