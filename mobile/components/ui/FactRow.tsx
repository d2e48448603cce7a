import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, MIN_TARGET } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { AppText } from './AppText';

interface FactRowProps {
  label: string;
  value: string;
  /** A control after the value. */
  children?: ReactNode;
}

/** Label left, value right, under a hairline. Put a run of them in one `View`. */
export function FactRow({ label, value, children }: FactRowProps): ReactElement {
  return (
    <View style={[styles.row, { borderTopColor: usePalette().hairline }]}>
      <View accessible style={styles.words}>
        <AppText color="inkMuted">{label}</AppText>
        <AppText variant="strong" style={styles.value}>
          {value}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TARGET, borderTopWidth: 1 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GAP.lg,
    paddingVertical: GAP.sm,
  },
  value: { minWidth: 0, flexShrink: 1 },
});
