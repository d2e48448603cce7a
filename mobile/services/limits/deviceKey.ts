import { getAndroidId } from 'expo-application';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { singleFlight } from '@/utils/singleFlight';
import { readSecret, writeSecret } from '@/services/secureStorage';

const DEVICE_ID_KEY = 'usage.device';
const SALT = 'junkyard-parts-search/usage/';

/** Android's id survives a reinstall. iOS has none that does, but its keychain survives. */
async function deviceId(): Promise<string> {
  if (Platform.OS === 'android') return getAndroidId();
  const stored = await readSecret(DEVICE_ID_KEY);
  if (stored !== null) return stored;
  const created = randomUUID();
  await writeSecret(DEVICE_ID_KEY, created);
  return created;
}

/** Names this device's search count on the server, and nothing else. */
export const deviceKey = singleFlight(async () =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, SALT + (await deviceId())),
);
