import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, textWidth } from '@/constants/theme';

interface FieldPairProps {
  first: ReactNode;
  second: ReactNode;
  /** The length of the longer value. The fields stand one above the other where it needs that. */
  letters: number;
}

const LETTER_WIDTH = 8;
/** A picker's padding, icon and chevron. */
const CHROME_WIDTH = 76;

/** Two pickers that share a line. */
export function FieldPair({ first, second, letters }: FieldPairProps): ReactElement {
  const half = [styles.half, { flexBasis: textWidth(CHROME_WIDTH + letters * LETTER_WIDTH) }];
  return (
    <View style={styles.pair}>
      <View style={half}>{first}</View>
      <View style={half}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.md },
  half: { flexGrow: 1, flexShrink: 1 },
});
