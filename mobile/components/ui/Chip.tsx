import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

interface ChipProps extends Omit<TappableProps, 'children' | 'style'> {
  label: string;
  icon?: GlyphName;
  /** Makes it a checkbox, or with `role="radio"` a radio button. Without it, a plain button. */
  selected?: boolean;
  /** An active filter, which a press takes off. */
  removable?: boolean;
  /** After the label, such as a pill. Put its meaning in `aria-label`. */
  badge?: ReactNode;
}

export function Chip({
  label,
  icon,
  selected,
  removable,
  badge,
  ...props
}: ChipProps): ReactElement {
  const palette = usePalette();
  const filled = selected === true || removable === true;
  const color = filled ? 'onBrand' : 'inkSoft';
  const leading = selected ? 'checkmark' : icon;
  return (
    <Tappable
      aria-label={removable ? `Remove filter: ${label}` : label}
      {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
      {...props}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          {
            backgroundColor: filled ? palette.brand : palette.card,
            borderColor: filled ? palette.brand : palette.controlEdge,
          },
        ]}
      >
        {leading && <Glyph name={leading} size={15} color={color} />}
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
        {badge && <View>{badge}</View>}
        {removable && <Glyph name="close" size={15} color={color} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: GAP.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.xs,
    minHeight: 34,
    paddingHorizontal: GAP.md,
    borderWidth: 1,
    borderRadius: CORNER.sheet,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
