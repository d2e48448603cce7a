import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { GlyphName } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { CORNER, GAP, MIN_TARGET } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import type { Margins } from '@/utils/map/viewport';

interface MapButtonProps {
  icon: GlyphName;
  label: string;
  /** Its place in the column at the bottom right of the map, counted upwards from 0. */
  slot: number;
  margins: Margins;
  onPress: () => void;
}

export function MapButton({ slot, margins, ...button }: MapButtonProps): ReactElement {
  const palette = usePalette();
  const bottom = margins.bottom + slot * (MIN_TARGET + GAP.xs);
  return (
    <GlyphButton
      {...button}
      repeatable
      style={[
        styles.button,
        { bottom, backgroundColor: palette.card, borderColor: palette.mapBorder },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: GAP.sm, borderWidth: 1, borderRadius: CORNER.control },
});
