import * as SecureStore from 'expo-secure-store';

// The background check runs on a locked phone, and an item keeps the class it was first given.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Null when there is no such item. It throws when the storage cannot be read. */
export function readSecret(key: string): Promise<string | null> {
  return SecureStore.getItemAsync(key, OPTIONS);
}

/** Keys match `[\w.-]+`, and values stay under 2 KB. */
export function writeSecret(key: string, value: string): Promise<void> {
  return SecureStore.setItemAsync(key, value, OPTIONS);
}
