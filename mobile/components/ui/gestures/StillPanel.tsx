import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GAP } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';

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
        style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().scrim }]}
      />
      <View style={[styles.panel, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  panel: { height: PANEL_HEIGHT, paddingTop: GAP.xxl },
});
