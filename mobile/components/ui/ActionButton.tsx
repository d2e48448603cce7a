import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CORNER, GAP, type Palette } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

interface ButtonLook {
  text: keyof Palette;
  fill?: keyof Palette;
  edge?: keyof Palette;
}

const LOOKS = {
  filled: { text: 'onBrand', fill: 'brand' },
  outlined: { text: 'brandText', fill: 'card', edge: 'controlEdge' },
  plain: { text: 'brandText' },
  danger: { text: 'dangerText', fill: 'card', edge: 'dangerText' },
} satisfies Record<string, ButtonLook>;

interface ActionButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  /** A small second line, such as what the button costs. */
  note?: string;
  icon?: GlyphName;
  variant?: keyof typeof LOOKS;
  size?: 'regular' | 'large';
  /** Shows a spinner and ignores presses, while keeping the focus. */
  busy?: boolean;
}

export function ActionButton({
  label,
  note,
  icon,
  variant = 'filled',
  size = 'regular',
  busy = false,
  onPress,
  style,
  ...props
}: ActionButtonProps): ReactElement {
  const palette = usePalette();
  const { text, fill, edge }: ButtonLook = LOOKS[variant];
  const large = size === 'large';
  return (
    <Tappable
      aria-label={note ? `${label} ${note}` : label}
      aria-busy={busy}
      {...props}
      onPress={busy ? () => undefined : onPress}
      style={[
        styles.button,
        large && styles.large,
        variant === 'plain' && styles.plain,
        fill && { backgroundColor: palette[fill] },
        edge && { borderWidth: 1, borderColor: palette[edge] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={palette[text]} aria-hidden />
      ) : (
        icon && <Glyph name={icon} size={large ? 20 : 18} color={text} />
      )}
      <View style={styles.words}>
        <AppText variant={large ? 'cardTitle' : 'strong'} color={text} style={styles.label}>
          {label}
        </AppText>
        {note && (
          <AppText variant="small" color={text} style={styles.label}>
            {note}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.sm,
    maxWidth: '100%',
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.xs,
    borderRadius: CORNER.control,
  },
  large: { minHeight: 52, paddingHorizontal: GAP.xl },
  plain: { paddingHorizontal: GAP.sm },
  words: { flexShrink: 1 },
  label: { textAlign: 'center' },
});
