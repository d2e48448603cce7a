const TRUSTED_DRIFT_MS = 36 * 3_600_000;

let driftMs = 0;
let correctionMs = 0;
const listeners = new Set<() => void>();

/** The phone's clock, unless it is over 36 hours from the server's. */
export function currentTime(): number {
  return Date.now() + correctionMs;
}

/** How far the server's clock was ahead at its last reply, however little; 0 before any reply. */
export function serverDriftMs(): number {
  return driftMs;
}

export function noteServerTime(serverTime: number): void {
  if (Number.isNaN(serverTime)) return;
  driftMs = serverTime - Date.now();
  const next = Math.abs(driftMs) > TRUSTED_DRIFT_MS ? driftMs : 0;
  // The header counts in whole seconds, so a small change is only noise.
  if (Math.abs(next - correctionMs) < 60_000) return;
  correctionMs = next;
  listeners.forEach((listener) => listener());
}

export function onClockCorrected(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
