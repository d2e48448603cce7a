import type { FeatureCollection, Point } from 'geojson';
import { isWithin, type MapYard } from './mapYards';

interface PinProperties {
  yard_id: string;
  /** These four are numbers, so that a cluster can add them up. */
  inside: number;
  matching: number;
  matching_inside: number;
  selected: number;
}

export function pinFeatures(
  stock: readonly MapYard[],
  radiusKm: number,
  selectedIds: readonly string[],
): FeatureCollection<Point, PinProperties> {
  return {
    type: 'FeatureCollection',
    features: stock.map((entry) => {
      const { yard, matching } = entry;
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
          selected,
        },
      };
    }),
  };
}
