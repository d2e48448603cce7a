import { isInRange } from '@junkyard/contract';
import { fromKm, toKm, type DistanceUnit } from './units';

function run(from: number, to: number, by: number): number[] {
  return Array.from({ length: (to - from) / by + 1 }, (_, index) => from + index * by);
}

/** The slider's stops, close together at the short end, where a few miles matter. */
const STOPS: Record<DistanceUnit, number[]> = {
  mi: [...run(5, 15, 1), ...run(20, 60, 5), ...run(70, 150, 10), ...run(175, 250, 25)],
  km: [...run(8, 20, 2), ...run(25, 60, 5), ...run(70, 150, 10), ...run(175, 375, 25), 402],
};

export interface RadiusScale {
  /** Each stop in kilometers, shortest first. */
  stopsKm: number[];
  /** The stop nearest to the radius, which was perhaps set in the other unit. */
  index: number;
  /** The next stops that read differently from the radius; undefined at an end. */
  shorterKm?: number;
  longerKm?: number;
}

function scaleAt(shown: number, unit: DistanceUnit): RadiusScale {
  const stops = STOPS[unit];
  const gaps = stops.map((stop) => Math.abs(stop - shown));
  const inKm = (stop: number): number => toKm(stop, unit);
  return {
    stopsKm: stops.map(inKm),
    index: gaps.indexOf(Math.min(...gaps)),
    shorterKm: stops
      .filter((stop) => stop < shown)
      .map(inKm)
      .pop(),
    longerKm: stops.filter((stop) => stop > shown).map(inKm)[0],
  };
}

/** Each move of the slider asks for a scale several times. */
const scales: Record<DistanceUnit, RadiusScale[]> = { mi: [], km: [] };

export function radiusScale(radiusKm: number, unit: DistanceUnit): RadiusScale {
  const shown = Math.round(fromKm(radiusKm, unit));
  return (scales[unit][shown] ??= scaleAt(shown, unit));
}

/** The shortest stop that takes in a distance; undefined when it is beyond the slider. */
export function radiusReaching(km: number, unit: DistanceUnit): number | undefined {
  return STOPS[unit].map((stop) => toKm(stop, unit)).find((stopKm) => isInRange(km, stopKm));
}
