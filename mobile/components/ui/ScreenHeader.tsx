import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, MAX_CONTENT_WIDTH } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { useYardStore } from '@/store/yardStore';
import { AppText } from './AppText';
import { GlyphButton } from './GlyphButton';
import { Pill } from './Pill';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows Back. A function replaces what it does. */
  back?: boolean | (() => void);
  /** Controls at the right. */
  actions?: ReactNode;
}

/** Back, or to Search when the screen was opened by a link. */
function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

// Beyond this, a fixed header would crowd out the screen below it.
const MAX_TEXT_SCALE = 1.5;

export function ScreenHeader({ title, subtitle, back, actions }: ScreenHeaderProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sample = useYardStore((state) => state.sample);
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
      <View style={[styles.row, back ? styles.afterBack : null]}>
        {back ? (
          <GlyphButton
            icon="arrow-back"
            color="ink"
            label="Back"
            onPress={back === true ? leaveScreen : back}
          />
        ) : null}
        <View style={styles.titles}>
          <AppText
            variant={back ? 'section' : 'title'}
            heading={1}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="small"
              color="inkMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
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
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 56,
    paddingLeft: GAP.lg,
    paddingRight: GAP.sm,
  },
  afterBack: { paddingLeft: GAP.xs },
  titles: { flex: 1, paddingVertical: GAP.xs },
  sample: { flexDirection: 'row', justifyContent: 'center' },
});
