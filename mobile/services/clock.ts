/** A date set forward only borrows from the days to come. One set back would find unused days. */
const TRUSTED_LEAD_MS = 36 * 3_600_000;
/** The drift is measured in whole seconds and over a network, so less than this is noise. */
const NOISE_MS = 60_000;

/** How far the server's clock was ahead of the phone's at the last reply. */
let driftMs = 0;
let correctionMs = 0;
const listeners = new Set<() => void>();

/** The phone's clock, unless it is behind the server's, or over 36 hours ahead. */
export function currentTime(): number {
  return Date.now() + correctionMs;
}

/** What the server's clock read when the phone's own read `phoneTime`. */
export function toServerTime(phoneTime: number): number {
  return Math.abs(driftMs) > NOISE_MS ? phoneTime + driftMs : phoneTime;
}

export function noteServerTime(serverTime: number): void {
  if (Number.isNaN(serverTime)) return;
  driftMs = serverTime - Date.now();
  const next = driftMs > NOISE_MS || driftMs < -TRUSTED_LEAD_MS ? driftMs : 0;
  if (Math.abs(next - correctionMs) < NOISE_MS) return;
  correctionMs = next;
  listeners.forEach((listener) => listener());
}

export function onClockCorrected(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
