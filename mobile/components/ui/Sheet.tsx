import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, GAP, MAX_CONTENT_WIDTH } from '@/constants/theme';
import { useCloseWhenCovered } from '@/hooks/ui/useCloseWhenCovered';
import { usePalette } from '@/hooks/ui/usePalette';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { SheetPanel } from './gestures';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** When Done has more to do than close. */
  onDone?: () => void;
  /** Beside Done, such as a Reset button. */
  action?: ReactNode;
  footer?: ReactNode;
  /** False when the content is a list, which scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

/**
 * A tall bottom sheet, open for as long as it is mounted. The modal around it traps the focus,
 * and closes it on Escape and on Android's Back.
 */
export function Sheet({
  title,
  onClose,
  onDone = onClose,
  action,
  footer,
  scroll = true,
  children,
}: SheetProps): ReactElement {
  useCloseWhenCovered(onClose);
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On iOS the lists inside make room for the keyboard by themselves. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={styles.fill}
      >
        <SheetPanel onClose={onClose} style={[styles.sheet, { backgroundColor: palette.card }]}>
          <View style={[styles.body, { paddingBottom: insets.bottom }]}>
            <View style={styles.header}>
              <AppText variant="section" heading={2} style={styles.title}>
                {title}
              </AppText>
              {action}
              <ActionButton variant="plain" label="Done" onPress={onDone} />
            </View>
            {scroll ? (
              <ScrollView
                automaticallyAdjustKeyboardInsets
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer && (
              <View style={[styles.footer, { borderTopColor: palette.hairline }]}>{footer}</View>
            )}
          </View>
        </SheetPanel>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    marginHorizontal: 'auto',
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
  },
  body: { flex: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: GAP.lg,
    paddingRight: GAP.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  content: { gap: GAP.lg, padding: GAP.lg, paddingTop: GAP.sm },
  footer: { gap: GAP.sm, paddingHorizontal: GAP.lg, paddingVertical: GAP.md, borderTopWidth: 1 },
});
