import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GAP } from '@/constants/theme';

interface ChipRowProps {
  /** Names the group for screen readers. */
  label: string;
  role?: 'group' | 'radiogroup';
  /** Breaks into lines, where the default scrolls sideways. */
  wrap?: boolean;
  /** Space before the first chip and after the last. */
  inset?: number;
  children: ReactNode;
}

export function ChipRow({
  label,
  role = 'group',
  wrap = false,
  inset = 0,
  children,
}: ChipRowProps): ReactElement {
  const row = (
    <View
      role={role}
      aria-label={label}
      style={[styles.row, wrap && styles.wrapped, { paddingHorizontal: inset }]}
    >
      {children}
    </View>
  );
  if (wrap) return row;
  return (
    <ScrollView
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
