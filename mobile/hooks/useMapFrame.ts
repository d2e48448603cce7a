import type { Point } from '@junkyard/contract';
import { startTransition, useCallback, useEffect, useRef, useState } from 'react';
import { useLiveRadius } from '@/store/liveRadius';
import { useLocationStore } from '@/store/locationStore';
import { boundsAround, CONTINENT, framedRadius, type Bounds } from '@/utils/map/geography';

interface MapFrame {
  frame: Bounds;
  show: (bounds: Bounds) => void;
  /** Shows the whole circle, or with no location the continent. */
  showRange: () => void;
}

function rangeBounds(place: Point | null, km: number): Bounds {
  return place ? boundsAround(place, km) : { ...CONTINENT };
}

/** What the map shows. It follows the place and the radius without rendering at each stop. */
export function useMapFrame(): MapFrame {
  const { place, radiusKm } = useLocationStore.getState();
  const [frame, setFrame] = useState(() => rangeBounds(place, radiusKm));
  /** NaN while the frame is on something other than the circle. */
  const framedKm = useRef(radiusKm);

  const frameRadius = useCallback((km: number) => {
    framedKm.current = km;
    // A transition, so that redrawing the map never holds up the slider.
    startTransition(() => setFrame(rangeBounds(useLocationStore.getState().place, km)));
  }, []);
  const showRange = useCallback(() => frameRadius(useLiveRadius.getState().km), [frameRadius]);
  const show = useCallback((bounds: Bounds) => {
    framedKm.current = NaN;
    setFrame(bounds);
  }, []);

  useEffect(() => {
    const stops = [
      useLiveRadius.subscribe(({ km }) => {
        const next = framedRadius(framedKm.current || km, km);
        if (next !== framedKm.current) frameRadius(next);
      }),
      useLocationStore.subscribe((now, before) => {
        const moved = now.place?.lat !== before.place?.lat || now.place?.lng !== before.place?.lng;
        const rested = now.place === before.place;
        if (moved || rested) frameRadius(now.radiusKm);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [frameRadius]);

  return { frame, show, showRange };
}
