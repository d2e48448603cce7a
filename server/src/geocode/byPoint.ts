import { EARTH_RADIUS_KM, type Point } from '@junkyard/contract';
import type { Gazetteer } from './gazetteer';

const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;
const NEARBY_KM = 100;
const SAME_ZONE_KM = 15;
const HAMLET_POPULATION = 100;

/** A map needs names at every scale, so each of these distances gets its own largest towns. */
const LANDMARK_RINGS = [
  { km: 12, towns: 8 },
  { km: 30, towns: 12 },
  { km: 70, towns: 16 },
  { km: 150, towns: 20 },
  { km: 300, towns: 24 },
  { km: 600, towns: 30 },
  { km: Infinity, towns: 60 },
];

/** Squared flat-earth distance in km: good enough to compare towns, and far quicker than haversine. */
function measureFrom({ lats, lngs }: Gazetteer, point: Point): (row: number) => number {
  const kmPerDegreeEast = KM_PER_DEGREE * Math.cos((point.lat * Math.PI) / 180);
  return (row) => {
    const north = ((lats[row] as number) - point.lat) * KM_PER_DEGREE;
    const east = ((lngs[row] as number) - point.lng) * kmPerDegreeEast;
    return north * north + east * east;
  };
}

/** A larger town reaches farther, so a city's edge is named for it and not for the next village. */
export function nearestTownRow(gazetteer: Gazetteer, point: Point): number | undefined {
  const { populations } = gazetteer;
  const squaredKm = measureFrom(gazetteer, point);
  let best: number | undefined;
  let bestScore = Infinity;
  for (let row = 0; row < populations.length; row++) {
    const squared = squaredKm(row);
    if (squared > NEARBY_KM * NEARBY_KM) continue;
    const score = squared / Math.sqrt(Math.max(populations[row] as number, HAMLET_POPULATION));
    if (score < bestScore) [best, bestScore] = [row, score];
  }
  return best;
}

/** The time zone of the nearest town, if one is close enough to speak for the point. */
export function nearbyTimeZone(gazetteer: Gazetteer, point: Point): string | undefined {
  const squaredKm = measureFrom(gazetteer, point);
  let nearestZone = -1;
  let nearest = SAME_ZONE_KM * SAME_ZONE_KM;
  gazetteer.townZones.forEach((zone, row) => {
    if (zone >= 0 && squaredKm(row) < nearest) [nearestZone, nearest] = [zone, squaredKm(row)];
  });
  return gazetteer.timeZones[nearestZone];
}

export function landmarkRows(gazetteer: Gazetteer, point: Point): number[] {
  const squaredKm = measureFrom(gazetteer, point);
  const rows = new Set<number>();
  for (const { km, towns } of LANDMARK_RINGS) {
    for (let row = 0, found = 0; row < gazetteer.populations.length && found < towns; row++) {
      if (squaredKm(row) > km * km) continue;
      rows.add(row);
      found++;
    }
  }
  return [...rows].sort((a, b) => a - b);
}
