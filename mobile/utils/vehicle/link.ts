import type { Vehicle } from '@junkyard/contract';
import type { Href } from 'expo-router';

/** With a search id, the details list its other matches. `match` says why it found this car. */
export function vehicleHref(id: string, searchId?: string, match?: Vehicle['match']): Href {
  const params = { id, ...(searchId && { search: searchId }), ...(match && { match }) };
  return { pathname: '/vehicle/[id]', params };
}
