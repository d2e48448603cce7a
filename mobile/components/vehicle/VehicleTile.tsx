import type { Vehicle } from '@junkyard/contract';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { CORNER } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { BodyIcon } from './BodyIcon';

interface VehicleTileProps {
  body: Vehicle['body'];
  imageUrl: string | null;
  size: number;
}

/** The photo, over an icon of the body that shows while it loads and when it fails. */
export function VehicleTile({ body, imageUrl, size }: VehicleTileProps): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const backgroundColor = usePalette().brandTint;
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      {body ? (
        <BodyIcon body={body} width={size * 0.82} />
      ) : (
        <Glyph name="car-outline" size={size / 2} color="brandText" />
      )}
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
