import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { apiAddress } from '@/services/config';
import { showToast } from '@/services/toast';
import { publicVehicleLink } from '@/utils/vehicle/link';

export async function copyText(text: string, name: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  showToast(copied ? `${name} copied` : `${name} could not be copied`);
}

/** Opens the share sheet. Most desktop browsers have none, and get the text on the clipboard. */
export async function shareMessage(message: string): Promise<void> {
  if (Platform.OS === 'web' && !('share' in navigator)) return copyText(message, 'Details');
  await Share.share({ message }).catch((error: Error) => {
    if (error.name !== 'AbortError') showToast('The details could not be shared');
  });
}

/** The server also serves the web app. Where it serves this copy, it has no address of its own. */
export function shareableLink(vehicleId: string): string | null {
  return publicVehicleLink(apiAddress() || window.location.origin, vehicleId);
}
