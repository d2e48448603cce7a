export interface Tap {
  x: number;
  y: number;
  /** When the device felt it, in milliseconds, however late the app hears of it. */
  time: number;
}

const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_SLOP_PX = 24;

export function isDoubleTap(first: Tap, second: Tap): boolean {
  const pause = second.time - first.time;
  const shift = Math.hypot(second.x - first.x, second.y - first.y);
  return pause >= 0 && pause <= DOUBLE_TAP_MS && shift <= DOUBLE_TAP_SLOP_PX;
}
