import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

interface SwitchRowProps extends Omit<TappableProps, 'children' | 'onPress'> {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. Its knob shows a tick when on. */
export function SwitchRow({
  label,
  detail,
  value,
  onChange,
  style,
  ...props
}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Tappable
      aria-label={detail === undefined ? label : `${label}. ${detail}`}
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={styles.words}>
        <AppText variant="strong">{label}</AppText>
        {detail !== undefined && (
          <AppText variant="note" color="inkMuted">
            {detail}
          </AppText>
        )}
      </View>
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? palette.brand : palette.controlEdge },
        ]}
      >
        <View style={[styles.knob, { backgroundColor: palette.onBrand }]}>
          {value && <Glyph name="checkmark" size={16} color="brand" />}
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.md },
  words: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: CORNER.pill },
  on: { alignItems: 'flex-end' },
  knob: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
  },
});
