import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, MAX_CONTENT_WIDTH } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { FailureView } from './FailureView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SkeletonCards } from './SkeletonCards';
import { StorageNotice } from './StorageNotice';

interface ScreenFrameProps extends ScreenHeaderProps {
  /** Shows skeleton cards in place of the content. */
  loading?: boolean;
  /** With `onRetry`, shows the offline or error state in place of the content. */
  failure?: unknown;
  onRetry?: () => void;
  /** False when the content is a list or a map, which scrolls and pads itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Stays in view below the content, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** The content ends in a bar of its own, whose color runs on under the home bar. */
  bar?: boolean;
  children?: ReactNode;
}

/** Every screen's header, safe areas, and loading, offline and error states. */
export function ScreenFrame({
  loading,
  failure,
  onRetry,
  scroll = true,
  scrollRef,
  footer,
  bar = Boolean(footer),
  children,
  ...header
}: ScreenFrameProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const bottomInset = header.back ? insets.bottom : 0;
  const column = !header.wide && styles.column;
  const failed = failure && onRetry ? <FailureView failure={failure} onRetry={onRetry} /> : null;
  const standIn = failed ?? (loading ? <SkeletonCards /> : null);
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[
        styles.fill,
        { backgroundColor: palette.page, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <ScreenHeader {...header} />
      <StorageNotice />
      {scroll || standIn ? (
        <ScrollView
          ref={scrollRef}
          style={styles.fill}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, column]}
        >
          {standIn ?? children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, column]}>{children}</View>
      )}
      {footer ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={[
            styles.footer,
            { backgroundColor: palette.card, borderTopColor: palette.hairline },
          ]}
        >
          <View style={[styles.footerContent, styles.column]}>{footer}</View>
        </ScrollView>
      ) : null}
      <View style={{ height: bottomInset, backgroundColor: bar ? palette.card : palette.page }} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { gap: GAP.md, padding: GAP.lg },
  // With large text it scrolls too, and leaves room for the content.
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '45%', borderTopWidth: 1 },
  footerContent: { gap: GAP.sm, paddingHorizontal: GAP.lg, paddingVertical: GAP.md },
});
