import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { DRAWN_BEYOND } from '@/hooks/map/useOutlineCamera';
import type { Viewport } from '@/utils/map/viewport';

interface SvgLayerProps {
  view: Viewport;
  children: ReactNode;
}

/** Shapes in screen coordinates, drawn a little beyond the screen. */
export function SvgLayer({ view, children }: SvgLayerProps): ReactElement {
  const width = view.width + 2 * DRAWN_BEYOND;
  const height = view.height + 2 * DRAWN_BEYOND;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-DRAWN_BEYOND} ${-DRAWN_BEYOND} ${width} ${height}`}
      style={styles.layer}
    >
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: -DRAWN_BEYOND, top: -DRAWN_BEYOND },
});
