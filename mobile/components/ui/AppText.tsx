import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { cappedInBrowser, TYPE_SCALE, type Palette } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE_SCALE;
  color?: keyof Palette;
  /** Makes it a heading of this level. A screen's title is level 1. */
  heading?: 1 | 2 | 3;
  ref?: Ref<Text>;
}

export function AppText({
  variant = 'body',
  color = 'ink',
  heading,
  style,
  ...props
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const type = TYPE_SCALE[variant];
  const maxScale = props.maxFontSizeMultiplier;
  return (
    <Text
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      style={[
        type,
        maxScale ? cappedInBrowser(type, maxScale) : null,
        { color: palette[color] },
        style,
      ]}
    />
  );
}
