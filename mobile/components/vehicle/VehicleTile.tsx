import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { CORNER } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';

interface VehicleTileProps {
  imageUrl: string | null;
  size: number;
}

/** The car's photo, over an icon that shows while it loads and when it fails. */
export function VehicleTile({ imageUrl, size }: VehicleTileProps): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const backgroundColor = usePalette().brandTint;
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Glyph name="car-outline" size={size / 2} color="brandText" />
      {imageUrl !== null && imageUrl !== failedUrl && (
        <Image
          source={{ uri: imageUrl }}
          resizeMethod="resize"
          onError={() => setFailedUrl(imageUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.control,
  },
});
