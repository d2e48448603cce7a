import type { FeatureCollection, Point } from 'geojson';
import { isWithin, type MapYard } from './mapYards';

interface PinProperties {
  yard_id: string;
  /** These are numbers, so that a cluster can add them up. */
  inside: number;
  matching: number;
  matching_inside: number;
  searched: number;
  searched_inside: number;
  selected: number;
}

export function pinFeatures(
  entries: readonly MapYard[],
  radiusKm: number,
  selectedIds: readonly string[],
): FeatureCollection<Point, PinProperties> {
  return {
    type: 'FeatureCollection',
    features: entries.map((entry) => {
      const { yard } = entry;
      const matching = entry.matching ?? 0;
      const searched = Number(entry.matching !== null);
      const inside = Number(isWithin(entry, radiusKm));
      const selected = Number(selectedIds.includes(yard.id));
      return {
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [yard.lng, yard.lat] },
        properties: {
          yard_id: yard.id,
          inside,
          matching,
          matching_inside: inside * matching,
          searched,
          searched_inside: inside * searched,
          selected,
        },
      };
    }),
  };
}
