import type { Yard } from '@junkyard/contract';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { showToast } from './toast';

type Destination = Pick<Yard, 'name' | 'lat' | 'lng'>;

/** A link for the device's own maps app. It names the yard, and never where the user is. */
function directionsLink({ name, lat, lng }: Destination): string {
  const browser = Platform.OS === 'web' ? navigator.userAgent : '';
  const point = `${lat},${lng}`;
  if (Platform.OS === 'ios' || /iPhone|iPad|Macintosh/.test(browser)) {
    return `maps://?daddr=${point}&dirflg=d`;
  }
  // Brackets enclose the label, so it can have none of its own.
  return `geo:${point}?q=${point}(${encodeURIComponent(name.replace(/[()]/g, ''))})`;
}

export function openDirections(yard: Destination): void {
  openURL(directionsLink(yard)).catch(() => showToast('No maps app was found on this device'));
}
