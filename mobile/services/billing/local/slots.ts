import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { readSecret, writeSecret } from '@/services/secureStorage';

export interface Slot {
  read: () => Promise<string | null>;
  write: (text: string) => Promise<void>;
}

const COOKIE_LIFE_S = 400 * 86_400;

function secureSlot(key: string): Slot {
  return { read: () => readSecret(key), write: (text) => writeSecret(key, text) };
}

function plainSlot(key: string): Slot {
  return {
    read: () => AsyncStorage.getItem(key),
    write: (text) => AsyncStorage.setItem(key, text),
  };
}

function cookieSlot(key: string): Slot {
  return {
    read: () => {
      const cookies = new URLSearchParams(document.cookie.replaceAll('; ', '&'));
      return Promise.resolve(cookies.get(key));
    },
    write: (text) => {
      document.cookie = `${key}=${encodeURIComponent(text)}; Max-Age=${COOKIE_LIFE_S}; Path=/; SameSite=Strict`;
      return Promise.resolve();
    },
  };
}

/** Outlives a reinstall: the keychain on iOS, backed-up storage on Android, a cookie on the web. */
export const lastingSlot = Platform.select({
  ios: secureSlot,
  android: plainSlot,
  default: cookieSlot,
});

/** Lost in a reinstall. */
export const installSlot = Platform.select({ android: secureSlot, default: plainSlot });
