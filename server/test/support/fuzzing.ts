/** fast-check's settings. FUZZ_SEED shifts every seed, and FUZZ_SCALE multiplies the runs. */
export function fuzzing(seed: number, numRuns: number) {
  const { FUZZ_SEED = 0, FUZZ_SCALE = 1 } = process.env;
  return { seed: seed + Number(FUZZ_SEED), numRuns: numRuns * Number(FUZZ_SCALE) };
}
