import type { Yard } from '@junkyard/contract';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { copyText } from '@/services/vehicle/sharing';
import { showToast } from '@/services/toast';

type Destination = Pick<Yard, 'name' | 'lat' | 'lng'>;

/** A link for the device's own maps app; null in a browser whose system has none. */
function mapsAppLink({ name, lat, lng }: Destination): string | null {
  const browser = Platform.OS === 'web' ? navigator.userAgent : '';
  const point = `${lat},${lng}`;
  if (Platform.OS === 'ios' || /iPhone|iPad|Macintosh/.test(browser)) {
    return `maps://?daddr=${point}&dirflg=d`;
  }
  if (Platform.OS === 'web' && !browser.includes('Android')) return null;
  // Brackets enclose the label, so it can have none of its own.
  return `geo:${point}?q=${point}(${encodeURIComponent(name.replace(/[()]/g, ''))})`;
}

/** It names the yard, and never where the user is. With no maps app, it copies the position. */
export function openDirections(yard: Destination): void {
  const link = mapsAppLink(yard);
  if (link) openURL(link).catch(() => showToast('No maps app was found on this device'));
  else void copyText(`${yard.lat}, ${yard.lng}`, "The yard's position");
}
