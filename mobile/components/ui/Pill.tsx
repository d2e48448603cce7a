import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, TONES, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: GlyphName;
  /** For a phrase that shares its line: tighter, and not in capitals. */
  compact?: boolean;
}

export function Pill({ label, tone = 'neutral', icon, compact }: PillProps): ReactElement {
  const { text, tint } = TONES[tone];
  return (
    <View style={[styles.pill, compact && styles.tight, { backgroundColor: usePalette()[tint] }]}>
      {icon && <Glyph name={icon} size={12} color={text} />}
      <AppText variant="pill" color={text} style={[styles.label, compact && styles.phrase]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: GAP.xs,
    maxWidth: '100%',
    paddingHorizontal: GAP.sm,
    paddingVertical: 3,
    borderRadius: CORNER.card,
  },
  tight: { paddingHorizontal: 6, paddingVertical: 1.5 },
  phrase: { letterSpacing: 0, textTransform: 'none' },
  label: { flexShrink: 1, minWidth: 0 },
});
