import { useCallback, useEffect, useState, type ComponentType } from 'react';
import { useOffline } from '@/hooks/shell/useOffline';
import type { CanvasProps } from './canvas';
import { loadMapbox, loadOutlineMap } from './loadCanvas';

export interface MapEngine {
  /** Null while its code loads. */
  Canvas: ComponentType<CanvasProps> | null;
  /** Why Mapbox is not the one drawing, once that is known. */
  banner: string | null;
  onFailure: () => void;
  /** Present when the failure may pass. */
  retry?: () => void;
}

type Engine = Pick<MapEngine, 'Canvas' | 'banner'> & { canRetry?: boolean };

async function loadEngine(tilesFailed: boolean): Promise<Engine> {
  const mapbox = tilesFailed ? null : await loadMapbox().catch(() => null);
  if (mapbox) return { Canvas: mapbox, banner: null };
  try {
    const banner = 'The street map is unavailable. Showing outlines.';
    return { Canvas: await loadOutlineMap(), banner, canRetry: tilesFailed };
  } catch {
    return { Canvas: null, banner: 'The map is unavailable. Use the list.', canRetry: true };
  }
}

/** Mapbox where it can run, else the outline map. Neither is loaded before it is needed. */
export function useMapEngine(): MapEngine {
  const [{ Canvas, banner, canRetry }, setEngine] = useState<Engine>({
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
    retry: canRetry ? () => load(false) : undefined,
  };
}
