import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, MAX_CONTENT_WIDTH } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { enterScreen } from '@/services/pageFocus';
import { useYardStore } from '@/store/location/yardStore';
import { AppText } from './AppText';
import { GlyphButton } from './GlyphButton';
import { Pill } from './Pill';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  back?: boolean;
  /** Controls at the right. */
  actions?: ReactNode;
  /** Lets the screen use the whole width of a wide window. */
  wide?: boolean;
}

/** Back, or to Search when the screen was opened by a link. */
function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

// Beyond this, a fixed header would crowd out the screen below it.
const MAX_TEXT_SCALE = 1.3;

export function ScreenHeader({
  title,
  subtitle,
  back,
  actions,
  wide,
}: ScreenHeaderProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sample = useYardStore((state) => state.sample);
  const heading = useRef<Text>(null);
  useFocusEffect(useCallback(() => enterScreen(heading.current, title), [title]));
  return (
    <View
      style={[
        styles.bar,
        {
          paddingTop: insets.top,
          backgroundColor: palette.card,
          borderBottomColor: palette.hairline,
        },
      ]}
    >
      <View style={[styles.row, back && styles.afterBack, !wide && styles.column]}>
        {back ? (
          <GlyphButton icon="arrow-back" color="ink" label="Back" onPress={leaveScreen} />
        ) : null}
        <View style={styles.titles}>
          <AppText
            variant={back ? 'section' : 'title'}
            heading={1}
            ref={heading}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="small" color="inkMuted" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      {sample && (
        <View style={[styles.sample, { backgroundColor: palette.cautionTint }]}>
          <Pill tone="caution" label="Sample data" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: GAP.xs,
    width: '100%',
    minHeight: 56,
    paddingLeft: GAP.lg,
    paddingRight: GAP.sm,
  },
  column: { maxWidth: MAX_CONTENT_WIDTH },
  afterBack: { paddingLeft: GAP.xs },
  titles: { flex: 1, paddingVertical: GAP.xs },
  sample: { flexDirection: 'row', justifyContent: 'center' },
});
