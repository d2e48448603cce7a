import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import * as z from '@junkyard/contract/zod';

export interface StoredFormat<Value> {
  key: string;
  schema: z.ZodMiniType<Value>;
  /** Entry n turns format version n + 1 into n + 2. Append one for each change of shape. */
  upgrades?: readonly ((older: unknown) => unknown)[];
}

export type StoredRead<Value> =
  { status: 'found'; value: Value } | { status: 'missing' | 'damaged' };

/** Android would write a larger entry, and then never read any of it again. */
const ANDROID_ENTRY_BYTES = 2_000_000;

const envelopeSchema = z.object({ version: z.int().check(z.positive()), data: z.unknown() });

function decode<Value>({ schema, upgrades = [] }: StoredFormat<Value>, text: string): Value {
  const { version, data } = envelopeSchema.parse(JSON.parse(text));
  if (version > upgrades.length + 1) throw new Error('Written by a later release');
  return schema.parse(upgrades.slice(version - 1).reduce((value, upgrade) => upgrade(value), data));
}

/** Damaged text is moved to a key of its own, never dropped. Throws when storage fails. */
export async function readStored<Value>(format: StoredFormat<Value>): Promise<StoredRead<Value>> {
  const text = await AsyncStorage.getItem(format.key);
  if (text === null) return { status: 'missing' };
  try {
    return { status: 'found', value: decode(format, text) };
  } catch {
    await AsyncStorage.setItem(`${format.key}.damaged.${Date.now()}`, text);
    await AsyncStorage.removeItem(format.key);
    return { status: 'damaged' };
  }
}

export async function writeStored<Value>(format: StoredFormat<Value>, data: Value): Promise<void> {
  const version = (format.upgrades?.length ?? 0) + 1;
  const text = JSON.stringify({ version, data });
  if (Platform.OS === 'android' && new TextEncoder().encode(text).length > ANDROID_ENTRY_BYTES) {
    throw new Error(`The entry "${format.key}" is too large to store`);
  }
  await AsyncStorage.setItem(format.key, text);
}

/** Calls `listener` when another browser tab writes `key`. A phone runs only one copy of the app. */
export function onStoredElsewhere(key: string, listener: () => void): void {
  if (Platform.OS !== 'web') return;
  window.addEventListener('storage', (event) => event.key === key && listener());
}
