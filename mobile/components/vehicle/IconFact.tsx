import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { GAP, type Palette } from '@/constants/theme';

export interface IconFactProps {
  icon: GlyphName;
  text: string;
  color?: keyof Palette;
}

export function IconFact({ icon, text, color = 'inkSoft' }: IconFactProps): ReactElement {
  return (
    <View style={styles.fact}>
      <Glyph name={icon} size={14} color={color} />
      <AppText variant="small" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: GAP.xs, maxWidth: '100%' },
  text: { flexShrink: 1, fontWeight: '600' },
});
