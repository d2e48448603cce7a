import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useLiveRadius } from '@/store/location/liveRadius';
import { useLocationStore } from '@/store/location/locationStore';
import { boundsAround, CONTINENT, framedRadius, type Bounds } from '@/utils/map/geography';
import { useIsInFront } from '@/hooks/shell/useIsInFront';

/** What the map should show. A store, so that only the map hears of it, and nothing else renders. */
export type FrameStore = StoreApi<{
  bounds: Bounds;
  /** The radius that the bounds are around; null while they are on something else. */
  radiusKm: number | null;
}>;

interface MapFrame {
  frame: FrameStore;
  show: (bounds: Bounds) => void;
  /** Shows the whole circle, or with no location the continent. */
  showRange: () => void;
}

function aroundPlace(radiusKm: number): ReturnType<FrameStore['getState']> {
  const { place } = useLocationStore.getState();
  return { bounds: place ? boundsAround(place, radiusKm) : { ...CONTINENT }, radiusKm };
}

function createFrame(): MapFrame {
  const frame: FrameStore = createStore(() => aroundPlace(useLiveRadius.getState().km));
  return {
    frame,
    show: (bounds) => frame.setState({ bounds, radiusKm: null }),
    showRange: () => frame.setState(aroundPlace(useLiveRadius.getState().km)),
  };
}

function followSlider(frame: FrameStore): () => void {
  return useLiveRadius.subscribe(({ km }, before) => {
    if (km === before.km) return;
    const framed = frame.getState().radiusKm;
    const next = framedRadius(framed ?? km, km);
    if (next !== framed) frame.setState(aroundPlace(next));
  });
}

/** The map's frame, which follows the place and the radius. */
export function useMapFrame(): MapFrame {
  const [mapFrame] = useState(createFrame);
  const { frame, showRange } = mapFrame;
  useEffect(() => {
    // The stored location may have been read since the first render.
    showRange();
    return useLocationStore.subscribe(({ place }, before) => {
      const hasMoved = place?.lat !== before.place?.lat || place?.lng !== before.place?.lng;
      const hasSliderRested = place === before.place;
      if (hasMoved || hasSliderRested) showRange();
    });
  }, [showRange]);
  // A map that is out of sight waits for another screen's slider to rest.
  const isInFront = useIsInFront();
  useEffect(() => (isInFront ? followSlider(frame) : undefined), [frame, isInFront]);
  return mapFrame;
}
