import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { Panel } from '@/components/ui/Panel';
import { FREE_ALERTS, FREE_SEARCHES_PER_DAY } from '@/constants/limits';
import { CORNER, GAP } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { countOf } from '@/utils/wording';

const BENEFITS: { icon: GlyphName; title: string; free: string }[] = [
  { icon: 'search-outline', title: 'Unlimited searches', free: `${FREE_SEARCHES_PER_DAY} a day` },
  { icon: 'notifications-outline', title: 'Unlimited alerts', free: countOf(FREE_ALERTS, 'alert') },
];

export function Benefits(): ReactElement {
  const palette = usePalette();
  return (
    <Panel>
      {BENEFITS.map(({ icon, title, free }) => (
        <View key={title} accessible style={styles.row}>
          <View style={[styles.tile, { backgroundColor: palette.brandTint }]}>
            <Glyph name={icon} size={20} color="brandText" />
          </View>
          <View style={styles.words}>
            <AppText variant="cardTitle">{title}</AppText>
            <AppText variant="small" color="inkMuted">{`Free version: ${free}`}</AppText>
          </View>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.md },
  tile: { padding: GAP.sm, borderRadius: CORNER.control },
  words: { flex: 1 },
});
