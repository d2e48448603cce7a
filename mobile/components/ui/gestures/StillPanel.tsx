import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GAP, PALETTES } from '@/constants/theme';

export const PANEL_HEIGHT = '92%';

export interface SheetPanelProps {
  onClose: () => void;
  style: StyleProp<Pick<ViewStyle, 'backgroundColor' | 'borderTopLeftRadius'>>;
  children: ReactNode;
}

/** A sheet's panel that needs no gesture code. */
export function StillPanel({ onClose, style, children }: SheetPanelProps): ReactElement {
  return (
    <View style={styles.screen}>
      {/* Not a Pressable, which would take the modal's first focus. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <View style={[styles.panel, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { backgroundColor: PALETTES.dark.page, opacity: 0.5 },
  panel: { height: PANEL_HEIGHT, paddingTop: GAP.xxl },
});
