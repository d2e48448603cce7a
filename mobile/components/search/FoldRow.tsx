import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { Tappable } from '@/components/ui/Tappable';
import { GAP } from '@/constants/theme';

interface FoldRowProps {
  icon: GlyphName;
  title: string;
  /** What is set inside, so that folding hides nothing that will be searched. */
  summary?: string;
  error?: string | null;
  open: boolean;
  onToggle: () => void;
}

/** The heading of a part of the form that folds away. */
export function FoldRow({
  icon,
  title,
  summary,
  error,
  open,
  onToggle,
}: FoldRowProps): ReactElement {
  return (
    <Tappable
      aria-label={[title, summary, error].filter(Boolean).join(': ')}
      aria-expanded={open}
      onPress={onToggle}
      style={styles.row}
    >
      <Glyph name={icon} color="brandText" />
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        {summary ? (
          <AppText variant="note" color="inkSoft">
            {summary}
          </AppText>
        ) : null}
        {error ? (
          <AppText variant="note" color="dangerText">
            {error}
          </AppText>
        ) : null}
      </View>
      <Glyph name={open ? 'chevron-up' : 'chevron-down'} size={16} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.xs,
  },
  words: { flex: 1 },
});
