import type { Place, Point } from '@junkyard/contract';
import coarseZoneAt from '@photostructure/tz-lookup';
import { landmarkRows, nearbyTimeZone, nearestTownRow } from './byPoint';
import { findPlaces } from './byText';
import { GAZETTEER_FILE, placeAt, readGazetteer, type Gazetteer } from './gazetteer';

let loaded: Gazetteer | undefined;

function gazetteer(): Gazetteer {
  return (loaded ??= readGazetteer(GAZETTEER_FILE));
}

/** The US and Canadian towns or postcodes that typed text may mean, best first. */
export function geocode(q: string): Place[] {
  return findPlaces(gazetteer(), q);
}

/** The town that names a position, if there is one within 100 km. */
export function nearestPlace(point: Point): Place | undefined {
  const row = nearestTownRow(gazetteer(), point);
  return row === undefined ? undefined : placeAt(gazetteer(), row);
}

/** The towns that label a map centred on a point, at any zoom, largest first. */
export function placesAround(point: Point): Place[] {
  return landmarkRows(gazetteer(), point).map((row) => placeAt(gazetteer(), row));
}

/** The world map of zones is too coarse near their borders, so a town nearby has the last word. */
export function timeZoneAt(point: Point): string {
  return nearbyTimeZone(gazetteer(), point) ?? coarseZoneAt(point.lat, point.lng);
}
