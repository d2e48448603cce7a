import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface StatusViewProps {
  icon: GlyphName;
  title: string;
  detail?: string;
  action?: { label: string; icon?: GlyphName; busy?: boolean; onPress: () => void };
  /** In place of `action`, a button of the caller's own. */
  children?: ReactNode;
  /** 1 when no screen title stands above it. */
  heading?: 1 | 2;
}

/** An empty, offline or error state: what happened, and what to do next. */
export function StatusView({
  icon,
  title,
  detail,
  action,
  children,
  heading = 2,
}: StatusViewProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.view}>
      <View style={[styles.disc, { backgroundColor: usePalette().brandTint }]}>
        <Glyph name={icon} size={36} color="brandText" />
      </View>
      <AppText variant="section" heading={heading} style={styles.centered}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText color="inkMuted" style={styles.centered}>
          {detail}
        </AppText>
      )}
      <View style={styles.action}>{action ? <ActionButton {...action} /> : children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    alignItems: 'center',
    gap: GAP.sm,
    paddingHorizontal: GAP.xl,
    paddingVertical: GAP.section,
  },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: GAP.sm,
    borderRadius: CORNER.pill,
  },
  centered: { textAlign: 'center', maxWidth: '100%' },
  action: { maxWidth: '100%', marginTop: GAP.sm },
});
