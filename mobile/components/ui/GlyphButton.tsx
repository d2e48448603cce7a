import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, type Palette } from '@/constants/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

interface GlyphButtonProps extends Omit<TappableProps, 'children'> {
  icon: GlyphName;
  /** Read out in place of the icon. */
  label: string;
  color?: keyof Palette;
}

export function GlyphButton({
  icon,
  label,
  color = 'brandText',
  style,
  ...props
}: GlyphButtonProps): ReactElement {
  return (
    <Tappable {...props} aria-label={label} style={[styles.button, style]}>
      <Glyph name={icon} size={22} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.pill },
});
