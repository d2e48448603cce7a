import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import * as z from '@junkyard/contract/zod';
import { keepValidEntries, withOlderEntries } from '@/utils/storedEntries';

export interface StoredFormat<State> {
  key: string;
  schema: z.ZodMiniType<State>;
  initial: State;
  /**
   * Entry n turns format version n + 1 into n + 2. Append one for each change of shape. It must not
   * throw on an invalid entry, or the valid ones go with it.
   */
  upgrades?: readonly ((older: unknown) => unknown)[];
  /** What to reset when an invalid entry was dropped, such as the time of the last sync. */
  afterLoss?: Partial<State>;
}

interface StoredRead<State> {
  state: State;
  /** False when some or all of what was stored could not be opened. */
  whole: boolean;
}

/** Android would write a larger entry, and then never read any of it again. */
const ANDROID_ENTRY_BYTES = 2_000_000;

/** In the key of a copy that nothing was taken from. Each launch tries it again. */
const UNOPENED = '.damaged.';
/** In the key of a copy whose valid entries are back in their store. */
const SALVAGED = '.salvaged.';

const envelopeSchema = z.object({ version: z.int().check(z.positive()), data: z.unknown() });

/** Null for text that is cut off, or from a later release. */
function decode<State>(format: StoredFormat<State>, text: string): StoredRead<State> | null {
  const { schema, initial, upgrades = [], afterLoss } = format;
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > upgrades.length + 1) return null;
    const upgraded = upgrades.slice(version - 1).reduce((value, upgrade) => upgrade(value), data);
    const { state, whole } = keepValidEntries(schema, initial, upgraded);
    return { state: whole ? state : { ...state, ...afterLoss }, whole };
  } catch {
    return null;
  }
}

/** What cannot be opened is copied to a key of its own, never dropped. Throws when storage fails. */
export async function readStored<State>(format: StoredFormat<State>): Promise<StoredRead<State>> {
  const { key, initial } = format;
  const text = await AsyncStorage.getItem(key);
  if (text === null) return { state: initial, whole: true };
  const read = decode(format, text);
  if (read === null) {
    await AsyncStorage.setItem(key + UNOPENED + Date.now(), text);
    await AsyncStorage.removeItem(key);
  } else if (!read.whole) {
    // A full disk is no reason to hold back the valid entries.
    await AsyncStorage.setItem(key + SALVAGED + Date.now(), text)
      .then(() => writeStored(format, read.state))
      .catch(() => undefined);
  }
  return read ?? { state: initial, whole: false };
}

/** Moves the valid entries of a copy into the store, once, so that one removed later stays so. */
async function recoverCopy<State>(
  format: StoredFormat<State>,
  state: State,
  copyKey: string,
): Promise<State> {
  const text = (await AsyncStorage.getItem(copyKey)) ?? '';
  const copy = decode(format, text);
  if (copy === null) return state;
  const { initial } = format;
  const recovered = state === initial ? copy.state : withOlderEntries(initial, state, copy.state);
  await AsyncStorage.setItem(copyKey.replace(UNOPENED, SALVAGED), text);
  await writeStored(format, recovered);
  await AsyncStorage.removeItem(copyKey);
  return recovered;
}

/** `state`, with what can now be opened of the copies that were set aside, the latest first. */
export async function recoverStored<State>(
  format: StoredFormat<State>,
  state: State,
): Promise<State> {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  const copyKeys = keys.filter((key) => key.startsWith(format.key + UNOPENED));
  let recovered = state;
  for (const copyKey of copyKeys.sort().reverse()) {
    recovered = await recoverCopy(format, recovered, copyKey).catch(() => recovered);
  }
  return recovered;
}

export async function writeStored<State>(format: StoredFormat<State>, data: State): Promise<void> {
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
