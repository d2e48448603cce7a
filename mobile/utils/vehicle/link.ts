import type { Href } from 'expo-router';

/** With a search id, the details also say why the car is shown and list the other matches. */
export function vehicleHref(id: string, searchId?: string): Href {
  return { pathname: '/vehicle/[id]', params: searchId ? { id, search: searchId } : { id } };
}
