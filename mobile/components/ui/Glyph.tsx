import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { Palette } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: keyof Palette;
}

/** An icon. It is decoration: its meaning must also be in words. */
export function Glyph({ name, size = 18, color = 'inkMuted' }: GlyphProps): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
