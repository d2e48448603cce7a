import {
  Camera,
  CircleLayer,
  FillLayer,
  LineLayer,
  MapView,
  ShapeSource,
  StyleURL,
  SymbolLayer,
} from '@rnmapbox/maps';
import type { Point } from '@junkyard/contract';
import { useIsFocused } from 'expo-router';
import type { Feature, FeatureCollection } from 'geojson';
import {
  memo,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useMotionReduced } from '@/hooks/ui/useMotionReduced';
import { usePalette, useScheme } from '@/hooks/ui/usePalette';
import { useLiveRadius } from '@/store/location/liveRadius';
import { PIN_SPACING } from '@/utils/map/clusters';
import { ringAround } from '@/utils/map/geography';
import { pinFeatures } from '@/utils/map/pinFeatures';
import { reachWithin } from '@/utils/map/mapYards';
import type { CanvasProps } from './canvas';
import { CLUSTER_SUMS, pinStyles } from './mapboxStyles';

const GLIDE_MS = 300;
const STYLE_WAIT_MS = 10_000;
const MAX_ZOOM = 16;
const LOWEST_PIN_LAYER = 'yard-halos';

/**
 * Without its style a map draws nothing, not even pins, and on Android the library never calls
 * `onMapLoadingError`. So a style that is late has failed. Gives what to call when it has loaded.
 */
function useStyleDeadline(styleURL: string, onFailure: () => void): () => void {
  const [loadedURL, setLoadedURL] = useState<string | null>(null);
  const waiting = useIsFocused() && loadedURL !== styleURL;
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(onFailure, STYLE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [waiting, onFailure]);
  return () => setLoadedURL(styleURL);
}

export function MapboxCanvas(props: CanvasProps): ReactElement {
  const { entries, origin, frame, margins, selectedIds, onPress, onFailure } = props;
  const styleURL = String(useScheme() === 'dark' ? StyleURL.Dark : StyleURL.Light);
  const onStyleLoaded = useStyleDeadline(styleURL, onFailure);
  const still = useMotionReduced();
  const camera = useRef<ComponentRef<typeof Camera>>(null);
  const hasLoaded = useRef(false);

  const { bounds } = useStore(frame);
  const stop = useMemo(
    () => ({
      bounds: { ne: [bounds.east, bounds.north], sw: [bounds.west, bounds.south] },
      padding: {
        paddingTop: margins.top,
        paddingRight: margins.right,
        paddingBottom: margins.bottom,
        paddingLeft: margins.left,
      },
    }),
    [bounds, margins],
  );
  useEffect(() => {
    const animationDuration = still ? 0 : GLIDE_MS;
    camera.current?.setCamera({ ...stop, animationMode: 'easeTo', animationDuration });
  }, [stop, still]);

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={styleURL}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: 8, bottom: margins.bottom }}
      attributionPosition={{ left: 96, bottom: margins.bottom }}
      onPress={() => onPress([])}
      onDidFinishLoadingStyle={onStyleLoaded}
      onDidFinishLoadingMap={() => (hasLoaded.current = true)}
      // It also fires for a single tile, which is no reason to give up a map that has loaded.
      onMapLoadingError={() => hasLoaded.current || onFailure()}
    >
      <Camera ref={camera} defaultSettings={stop} maxZoomLevel={MAX_ZOOM} />
      <Pins entries={entries} selectedIds={selectedIds} onPress={onPress} />
      {origin && <Range origin={origin} />}
    </MapView>
  );
}

/** A polygon, because Mapbox sizes its circles in pixels. */
function Range({ origin }: { origin: Point }): ReactElement {
  const palette = usePalette();
  const radiusKm = useLiveRadius(({ km }) => km);
  return (
    <>
      <ShapeSource
        id="radius"
        shape={{ type: 'Polygon', coordinates: [ringAround(origin, radiusKm)] }}
      >
        <FillLayer
          id="radius-fill"
          belowLayerID={LOWEST_PIN_LAYER}
          style={{ fillColor: palette.mapRange }}
        />
        <LineLayer
          id="radius-edge"
          belowLayerID={LOWEST_PIN_LAYER}
          style={{ lineColor: palette.brandText, lineWidth: 2 }}
        />
      </ShapeSource>
      <ShapeSource id="origin" shape={{ type: 'Point', coordinates: [origin.lng, origin.lat] }}>
        <CircleLayer
          id="origin-dot"
          belowLayerID={LOWEST_PIN_LAYER}
          style={pinStyles(palette).origin}
        />
      </ShapeSource>
    </>
  );
}

const Pins = memo(function Pins({
  entries,
  selectedIds,
  onPress,
}: Pick<CanvasProps, 'entries' | 'selectedIds' | 'onPress'>) {
  const styles = pinStyles(usePalette());
  const source = useRef<ShapeSource>(null);
  const reachKm = useLiveRadius(({ km }) => reachWithin(entries, km));

  const pressPin = async (pin: Feature): Promise<void> => {
    const size: unknown = pin.properties?.point_count;
    const leaves =
      typeof size === 'number'
        ? ((await source.current?.getClusterLeaves(pin, size, 0)) as FeatureCollection).features
        : [pin];
    const ids = new Set(leaves.map(({ properties }): unknown => properties?.yard_id));
    onPress(entries.filter(({ yard }) => ids.has(yard.id)));
  };

  return (
    <ShapeSource
      ref={source}
      id="yards"
      shape={pinFeatures(entries, reachKm, selectedIds)}
      cluster
      clusterRadius={PIN_SPACING}
      // Clustered at every zoom, so that no pin ever hides another on the same spot.
      clusterMaxZoomLevel={MAX_ZOOM + 1}
      clusterProperties={CLUSTER_SUMS}
      // A cluster that was redrawn under the finger has no leaves, and the press is let go.
      onPress={({ features: [pin] }) => pin && void pressPin(pin).catch(() => undefined)}
    >
      <CircleLayer id={LOWEST_PIN_LAYER} style={styles.halo} />
      <CircleLayer id="yard-stacks" filter={['has', 'point_count']} style={styles.stack} />
      <CircleLayer id="yard-pins" style={styles.pin} />
      <SymbolLayer id="yard-counts" style={styles.count} />
    </ShapeSource>
  );
});
