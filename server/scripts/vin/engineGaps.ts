import { groupBy } from '../../src/collections';
import type { DraftSchema } from './patternTable';

/** Makers reuse a size for another engine, but seldom this soon. */
const NEAR_YEARS = 5;
const AGREEING_SHARE = 0.95;

function consensus<Value>(votes: Value[]): Value | undefined {
  const countOf = (value: Value): number => votes.filter((vote) => vote === value).length;
  return [...new Set(votes)].find((value) => countOf(value) >= AGREEING_SHARE * votes.length);
}

/**
 * Many filings give only an engine's size. Gives them the cylinders on which the make's other
 * filings of that size and time agree, and gasoline if none of those is a diesel.
 */
export function fillEngineGaps(schemas: DraftSchema[]): void {
  const engines = schemas.flatMap(({ make, year, patterns }) =>
    patterns.map(({ facts }) => ({ make, year, facts, filed: { ...facts } })),
  );
  for (const ofMake of groupBy(engines, ({ make }) => make).values()) {
    const dieselYears = ofMake
      .filter(({ filed }) => filed.fuel === 'Diesel')
      .map(({ year }) => year);
    const sizes = groupBy(ofMake, ({ filed }) => filed.engine_liters?.toString() ?? null);
    for (const ofSize of sizes.values()) {
      for (const { year, facts } of ofSize) {
        const isNear = (other: number): boolean => Math.abs(other - year) <= NEAR_YEARS;
        const peers = ofSize.filter((peer) => isNear(peer.year)).map(({ filed }) => filed);
        const fuels = peers.flatMap(({ fuel }) => (fuel === 'Hybrid' ? [] : (fuel ?? [])));
        facts.cylinders ??= consensus(peers.flatMap(({ cylinders }) => cylinders ?? []));
        const isGasoline = fuels.length > 0 ? !fuels.includes('Diesel') : !dieselYears.some(isNear);
        if (isGasoline) facts.fuel ??= 'Gasoline';
      }
    }
  }
}
