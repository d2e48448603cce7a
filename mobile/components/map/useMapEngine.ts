import { useCallback, useEffect, useState, type ComponentType } from 'react';
import { useOffline } from '@/hooks/shell/useOffline';
import type { CanvasProps } from './canvas';
import { loadMapbox, loadOutlineMap } from './loadCanvas';

export interface MapEngine {
  /** Null while its code loads. */
  Canvas: ComponentType<CanvasProps> | null;
  /** What has failed to draw. */
  banner: string | null;
  onFailure: () => void;
  retry: () => void;
}

type Engine = Pick<MapEngine, 'Canvas' | 'banner'>;

async function loadEngine(tilesFailed: boolean): Promise<Engine> {
  // Null where no street map is expected, as in a browser. That is no failure.
  const mapbox = tilesFailed ? 'failed' : await loadMapbox().catch(() => 'failed' as const);
  if (mapbox && mapbox !== 'failed') return { Canvas: mapbox, banner: null };
  try {
    const banner = mapbox && 'The street map is unavailable. Showing outlines.';
    return { Canvas: await loadOutlineMap(), banner };
  } catch {
    return { Canvas: null, banner: 'The map is unavailable. Use the list.' };
  }
}

/** Mapbox where it can run, else the outline map. Neither is loaded before it is needed. */
export function useMapEngine(): MapEngine {
  const [{ Canvas, banner }, setEngine] = useState<Engine>({
    Canvas: null,
    banner: null,
  });
  const offline = useOffline();
  const load = useCallback(
    (tilesFailed: boolean) => void loadEngine(tilesFailed).then(setEngine),
    [],
  );
  // Once at first, and again whenever the connection comes back.
  useEffect(() => {
    if (!offline) load(false);
  }, [load, offline]);
  return {
    Canvas,
    banner,
    onFailure: useCallback(() => load(true), [load]),
    retry: () => load(false),
  };
}
