import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, textWidth } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

interface OptionRowProps extends Omit<TappableProps, 'children'> {
  label: string;
  detail?: string;
  /** Under the detail, what the user should know before choosing it. */
  caution?: string;
  /** At the right, such as a count or a distance. */
  note?: string;
  icon?: GlyphName;
  /** With a `checkbox` or `radio` role, whether it is chosen. */
  selected?: boolean;
}

/** One line of a list to choose from. */
export function OptionRow({
  label,
  detail,
  caution,
  note,
  icon,
  selected,
  style,
  ...props
}: OptionRowProps): ReactElement {
  const box = selected ? 'checkbox' : 'square-outline';
  const mark = props.role === 'checkbox' ? box : selected && 'checkmark-circle';
  return (
    <Tappable
      aria-label={[label, detail, caution, note].filter(Boolean).join(', ')}
      aria-checked={selected}
      {...props}
      style={[styles.row, { borderTopColor: usePalette().hairline }, style]}
    >
      {icon && <Glyph name={icon} />}
      <View style={styles.line}>
        <View style={styles.words}>
          <AppText variant="option" style={selected && styles.chosen}>
            {label}
          </AppText>
          {detail ? (
            <AppText variant="small" color="inkMuted">
              {detail}
            </AppText>
          ) : null}
          {caution ? (
            <AppText variant="small" color="cautionText">
              {caution}
            </AppText>
          ) : null}
        </View>
        {note !== undefined && (
          <AppText variant="note" color="inkMuted">
            {note}
          </AppText>
        )}
      </View>
      {mark && <Glyph name={mark} size={22} color={selected ? 'brandText' : 'controlEdge'} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.md,
    minHeight: 48,
    paddingVertical: GAP.sm,
    borderTopWidth: 1,
  },
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP.md,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(80) },
  chosen: { fontWeight: '700' },
});
