const TRUSTED_DRIFT_MS = 36 * 3_600_000;

let correctionMs = 0;
const listeners = new Set<() => void>();

/** The phone's clock, unless it is over 36 hours from the server's. */
export function currentTime(): number {
  return Date.now() + correctionMs;
}

export function noteServerTime(serverTime: number): void {
  if (Number.isNaN(serverTime)) return;
  const drift = serverTime - Date.now();
  const next = Math.abs(drift) > TRUSTED_DRIFT_MS ? drift : 0;
  // The header counts in whole seconds, so a small change is only noise.
  if (Math.abs(next - correctionMs) < 60_000) return;
  correctionMs = next;
  listeners.forEach((listener) => listener());
}

export function onClockCorrected(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
