import { Platform } from 'react-native';
import { phone } from './phone';

const ANDROID_ENTRY_LIMIT = 2 * 1024 * 1024;
const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const asyncStorageModule = {
  __esModule: true,
  default: {
    async getItem(key: string) {
      if (phone.storageFault === 'read') throw new Error('Storage cannot be read');
      const value = phone.storage.get(key) ?? null;
      // Android writes a row of any size, and only then fails to read it.
      if (Platform.OS === 'android' && Buffer.byteLength(value ?? '') > ANDROID_ENTRY_LIMIT) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },
    getAllKeys: async () => [...phone.storage.keys()],
    async setItem(key: string, value: string) {
      if (phone.storageFault === 'full') throw new Error('Database or disk is full');
      phone.storage.set(key, value);
    },
    async removeItem(key: string) {
      phone.storage.delete(key);
    },
  },
};

function reachSecret(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  const item = phone.secrets.get(key);
  if (phone.secureFault || (phone.locked && item && !item.readableWhenLocked)) {
    throw new Error('User interaction is not allowed');
  }
  return item;
}

export const secureStoreModule = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  async getItemAsync(key: string) {
    return reachSecret(key)?.value ?? null;
  },
  async setItemAsync(key: string, value: string, options?: { keychainAccessible?: number }) {
    if (value.length > 2048) throw new Error('Value is larger than 2048 bytes');
    // Overwriting an item never changes its class.
    const readableWhenLocked =
      reachSecret(key)?.readableWhenLocked ??
      options?.keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    phone.secrets.set(key, { value, readableWhenLocked });
  },
};
