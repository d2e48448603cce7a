function newPhone() {
  return {
    /** What AsyncStorage holds. */
    storage: new Map<string, string>(),
    /** What the keychain or keystore holds. */
    secrets: new Map<string, { value: string; readableWhenLocked: boolean }>(),
    storageFault: null as null | 'read' | 'full',
    secureFault: false,
    locked: false,
    inExpoGo: false,
    online: true,
    /** What NetInfo calls the network while there is one. */
    networkType: 'wifi' as 'wifi' | 'unknown',
    region: 'US',
    androidId: 'a1b2c3d4e5f60718',
    clipboard: '',
  };
}

/** The state of the fake phone. It outlives app restarts; each test begins with a new one. */
export const phone = newPhone();

export const phoneListeners = {
  appState: new Set<(state: string) => void>(),
  connection: new Set<(state: unknown) => void>(),
};

export function resetPhone() {
  Object.assign(phone, newPhone());
}
