import type { Vehicle } from '@junkyard/contract';
import type { Href } from 'expo-router';

/** The list that a vehicle was opened from, as the parameters of a link. */
export type ListParams = {
  search: string;
  choice?: string;
  /** As JSON, when they are not the search's own. */
  filters?: string;
};

/** With a list, the details show its other matches. `match` says why the vehicle was found. */
export function vehicleHref(id: string, list?: ListParams, match?: Vehicle['match']): Href {
  return { pathname: '/vehicle/[id]', params: { id, ...list, ...(match && { match }) } };
}

/** `choice` is the index of the searched vehicle that found it. */
export function foundVehicleHref(vehicle: Vehicle, list: ListParams, choice: number): Href {
  return vehicleHref(vehicle.id, { ...list, choice: String(choice) }, vehicle.match);
}

/** Names that only one machine or one network can reach. */
const PRIVATE_HOSTS = [
  /^[^.]*$/,
  /\.(localhost|local|lan|internal|home\.arpa)$/,
  /^(0|10|127|169\.254|192\.168|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))(\.\d+)+$/,
];

/** The vehicle's page in the web app, if someone elsewhere could open it. */
export function publicVehicleLink(serverAddress: string, id: string): string | null {
  const { hostname } = new URL(serverAddress);
  if (PRIVATE_HOSTS.some((pattern) => pattern.test(hostname))) return null;
  return `${serverAddress.replace(/\/+$/, '')}/vehicle/${id}`;
}
