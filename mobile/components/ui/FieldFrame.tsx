import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { CORNER, GAP, MIN_TARGET } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

interface FieldFrameProps {
  label?: string;
  error?: string | null;
  children: ReactNode;
}

/** A field's label above it, and its error below. */
export function FieldFrame({ label, error, children }: FieldFrameProps): ReactElement {
  return (
    <View style={styles.frame}>
      {label !== undefined && (
        <AppText variant="label" color="inkSoft" aria-hidden>
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <View role="alert" style={styles.error}>
          <Glyph name="alert-circle" size={16} color="dangerText" />
          <AppText variant="note" color="dangerText" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

/** The bordered box that text fields and pickers share. */
export function useFieldBox(invalid: boolean): ViewStyle {
  const palette = usePalette();
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    minHeight: MIN_TARGET,
    paddingLeft: GAP.md,
    borderWidth: 1,
    borderRadius: CORNER.control,
    backgroundColor: palette.field,
    borderColor: invalid ? palette.dangerText : palette.controlEdge,
  };
}

const styles = StyleSheet.create({
  frame: { gap: GAP.xs },
  error: { flexDirection: 'row', alignItems: 'center', gap: GAP.xs },
  errorText: { flex: 1 },
});
