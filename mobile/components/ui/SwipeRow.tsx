import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { AppText } from './AppText';
import { DragGuard } from './DragGuard';
import { Swipeable } from './gestures';
import { Glyph } from './Glyph';

interface SwipeRowProps {
  onRemove: () => void;
  testID?: string;
  /** A swipe is hidden from screen readers and keyboards, so include a visible Remove control. */
  children: ReactNode;
}

/** A row that a swipe to the left removes. */
export function SwipeRow({ onRemove, testID, children }: SwipeRowProps): ReactElement {
  const palette = usePalette();
  return (
    <DragGuard>
      <Swipeable
        testID={testID}
        rightThreshold={88}
        onSwipeableWillOpen={onRemove}
        containerStyle={styles.row}
        renderRightActions={() => (
          <View aria-hidden style={[styles.behind, { backgroundColor: palette.dangerTint }]}>
            <Glyph name="trash-outline" size={20} color="dangerText" />
            <AppText variant="strong" color="dangerText">
              Remove
            </AppText>
          </View>
        )}
      >
        {children}
      </Swipeable>
    </DragGuard>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: CORNER.card },
  behind: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: GAP.sm,
    paddingHorizontal: GAP.xl,
  },
});
