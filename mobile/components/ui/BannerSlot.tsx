import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, MAX_CONTENT_WIDTH } from '@/constants/theme';

/** Lines up a notice that stays under the header with the content below it. */
export function BannerSlot({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.slot}>{children}</View>;
}

const styles = StyleSheet.create({
  slot: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GAP.lg,
    paddingTop: GAP.sm,
  },
});
