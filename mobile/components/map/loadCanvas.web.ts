import type { ComponentType } from 'react';
import type { CanvasProps } from './canvas';

/** On the web the library has no layers and needs the proprietary mapbox-gl, so it is left out. */
export function loadMapbox(): Promise<null> {
  return Promise.resolve(null);
}

/** A download of its own, outlines included. */
export async function loadOutlineMap(): Promise<ComponentType<CanvasProps>> {
  return (await import('./outline/OutlineCanvas')).OutlineCanvas;
}
