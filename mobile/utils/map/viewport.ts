import type { Point } from '@junkyard/contract';
import { geoMercator } from 'd3-geo';
import { DEGREES_PER_KM, type Bounds, type LngLat } from './geography';

export interface Spot {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Room at the edges of the map that controls cover. */
export interface Margins {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A view of the Web Mercator world, which runs from 0 to 1 eastwards and southwards. */
export interface Viewport extends Spot, Size {
  /** Pixels across the whole world. */
  scale: number;
}

/** Scales a picture about its center, then shifts it. */
export interface Move extends Spot {
  scale: number;
}

const NO_MOVE: Move = { x: 0, y: 0, scale: 1 };

const MIN_SCALE = 900;
const MAX_SCALE = 2 ** 22;
const MAX_LATITUDE = 85;
/** The view's center stays over North America, which is all that the outlines cover. */
const ROAMING = { left: 0, right: 0.38, top: 0.15, bottom: 0.48 };

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

const mercator = geoMercator()
  .scale(1 / (2 * Math.PI))
  .translate([0.5, 0.5]);

export function toWorld({ lat, lng }: Point): Spot {
  const [x, y] = mercator([lng, clamp(lat, -MAX_LATITUDE, MAX_LATITUDE)]) as LngLat;
  // Not wrapped at the date line, so that a ring across it stays in one piece.
  return { x: x + Math.round(lng / 360), y };
}

export function toGlobe({ x, y }: Spot): Point {
  const [lng, lat] = mercator.invert?.([x, y]) as LngLat;
  return { lat, lng };
}

/** What the view shows, with `slack` pixels more on each side. */
export function boundsOfView({ x, y, width, height, scale }: Viewport, slack: number): Bounds {
  const [halfWidth, halfHeight] = [(width / 2 + slack) / scale, (height / 2 + slack) / scale];
  const { lat: north, lng: west } = toGlobe({ x: x - halfWidth, y: y - halfHeight });
  const { lat: south, lng: east } = toGlobe({ x: x + halfWidth, y: y + halfHeight });
  return { west, south, east, north };
}

/** The square around a radius on screen. Mercator keeps it round, but shifts it toward the pole. */
export function circleBox(
  view: Viewport,
  { lat, lng }: Point,
  km: number,
): Size & { left: number; top: number } {
  const north = toScreen(view, toWorld({ lat: lat + km * DEGREES_PER_KM, lng }));
  const south = toScreen(view, toWorld({ lat: lat - km * DEGREES_PER_KM, lng }));
  const size = south.y - north.y;
  return { left: north.x - size / 2, top: north.y, width: size, height: size };
}

export function toScreen(view: Viewport, { x, y }: Spot): Spot {
  return {
    x: (x - view.x) * view.scale + view.width / 2,
    y: (y - view.y) * view.scale + view.height / 2,
  };
}

export function isOnScreen(view: Size, { x, y }: Spot, slack: number): boolean {
  return x >= -slack && y >= -slack && x <= view.width + slack && y <= view.height + slack;
}

export function fitViewport(bounds: Bounds, size: Size, margins: Margins): Viewport {
  const from = toWorld({ lat: bounds.north, lng: bounds.west });
  const to = toWorld({ lat: bounds.south, lng: bounds.east });
  const width = Math.max(size.width - margins.left - margins.right, size.width / 3);
  const height = Math.max(size.height - margins.top - margins.bottom, size.height / 3);
  const fitting = Math.min(width / (to.x - from.x), height / (to.y - from.y));
  const scale = clamp(fitting, MIN_SCALE, MAX_SCALE);
  return {
    ...size,
    scale,
    x: (from.x + to.x) / 2 - (margins.left - margins.right) / 2 / scale,
    y: (from.y + to.y) / 2 - (margins.top - margins.bottom) / 2 / scale,
  };
}

/** The move that zooms by `factor`, within the limits, and keeps the screen point `focus` still. */
export function zoomMove(view: Viewport, factor: number, focus?: Spot): Move {
  const scale = clamp(view.scale * factor, MIN_SCALE, MAX_SCALE) / view.scale;
  if (!focus) return { ...NO_MOVE, scale };
  return {
    x: (focus.x - view.width / 2) * (1 - scale),
    y: (focus.y - view.height / 2) * (1 - scale),
    scale,
  };
}

/** The view that looks like the picture of `view` after a move. */
export function movedViewport(view: Viewport, move: Move): Viewport {
  const scale = view.scale * move.scale;
  // A view that was framed elsewhere, on a location abroad, is not pulled away from it.
  const within = (value: number, now: number, min: number, max: number): number =>
    now < min || now > max ? clamp(value, 0, 1) : clamp(value, min, max);
  return {
    ...view,
    scale,
    x: within(view.x - move.x / scale, view.x, ROAMING.left, ROAMING.right),
    y: within(view.y - move.y / scale, view.y, ROAMING.top, ROAMING.bottom),
  };
}

/** The move that makes the picture of `from` look like that of `to`. */
export function moveBetween(from: Viewport, to: Viewport): Move {
  return {
    x: (from.x - to.x) * to.scale,
    y: (from.y - to.y) * to.scale,
    scale: to.scale / from.scale,
  };
}

/** The view part of the way between two, `done` running from 0 to 1. */
export function viewportBetween(from: Viewport, to: Viewport, done: number): Viewport {
  // The width of the world on show changes evenly, so that a zoom keeps its focus still.
  const between = (a: number, b: number): number => a + (b - a) * done;
  const scale = 1 / between(1 / from.scale, 1 / to.scale);
  return { ...to, scale, x: between(from.x, to.x), y: between(from.y, to.y) };
}

/** Whether a move is within `shift` pixels and a zoom of `factor`, in or out. */
export function isMoveWithin({ x, y, scale }: Move, shift: number, factor: number): boolean {
  return Math.hypot(x, y) <= shift && scale <= factor && scale >= 1 / factor;
}
