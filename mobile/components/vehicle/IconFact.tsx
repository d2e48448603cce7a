import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { GAP, type Palette } from '@/constants/theme';

interface IconFactProps {
  icon: GlyphName;
  text: string;
  color?: keyof Palette;
  /** For the fact that is read at arm's length, while walking. */
  strong?: boolean;
}

export function IconFact({ icon, text, color = 'inkSoft', strong }: IconFactProps): ReactElement {
  return (
    <View style={styles.fact}>
      <Glyph name={icon} size={14} color={color} />
      <AppText
        variant={strong ? 'strong' : 'small'}
        color={color}
        style={[styles.text, !strong && styles.small]}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: GAP.xs, maxWidth: '100%' },
  text: { flexShrink: 1, minWidth: 0 },
  small: { fontWeight: '600' },
});
