import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, textWidth, TONES, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface NoticeProps {
  title?: string;
  text: string;
  tone?: Tone;
  icon?: GlyphName;
  action?: { label: string; onPress: () => void };
}

/** A banner inside a screen. */
export function Notice({
  title,
  text,
  tone = 'brand',
  icon = 'information-circle-outline',
  action,
}: NoticeProps): ReactElement {
  const { text: color, tint } = TONES[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: usePalette()[tint] }]}>
      <View style={styles.message}>
        <Glyph name={icon} size={20} color={color} />
        <View style={styles.words}>
          {title !== undefined && (
            <AppText variant="strong" color={color}>
              {title}
            </AppText>
          )}
          <AppText variant="note" color={color}>
            {text}
          </AppText>
        </View>
      </View>
      {action && <ActionButton variant="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: GAP.md,
    borderRadius: CORNER.control,
  },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textWidth(140),
    gap: GAP.sm,
    paddingVertical: GAP.sm,
  },
  words: { flex: 1 },
});
