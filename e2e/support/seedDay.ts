import { setTimeout as sleep } from 'node:timers/promises';

/** The seeded yards' zones, where a car turns a day older. The browser's is among them. */
const ZONES = ['America/Chicago', 'America/Los_Angeles', 'Pacific/Honolulu'];
const LONGEST_TEST_MS = 90_000;

const daysAt = (time: number) =>
  ZONES.map((timeZone) => new Date(time).toLocaleDateString('en-US', { timeZone })).join();

/** Waits out a midnight that a test could run into, and names the day that it then is. */
export async function steadyDay() {
  while (daysAt(Date.now()) !== daysAt(Date.now() + LONGEST_TEST_MS)) await sleep(1000);
  return daysAt(Date.now());
}
