import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER, GAP } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { AppText } from './AppText';

interface PanelProps extends ViewProps {
  title?: string;
}

/** The flat, bordered card that everything sits on. */
export function Panel({ title, style, children, ...props }: PanelProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      {...props}
      style={[
        styles.panel,
        { backgroundColor: palette.card, borderColor: palette.hairline },
        style,
      ]}
    >
      {title !== undefined && (
        <AppText variant="section" heading={2}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: GAP.md, padding: GAP.md, borderWidth: 1, borderRadius: CORNER.card },
});
