import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { phone, phoneListeners } from './fakes/phone';
import { reportConnection } from './fakes/system';

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

export const never = () => new Promise<never>(() => undefined);

/**
 * Ends the app's process. The phone keeps what was stored. Modules imported before this are the
 * old process's: `require` them again to reach the new one's.
 */
export function killApp() {
  // Not `cleanup()`: it leaves an async act() open, which holds back the next render.
  if (!screen.isDetached) screen.unmount();
  // Nothing that a dead process had begun reaches storage or the network.
  require('@/services/storedValue').writeStored = never;
  require('@/services/secureStorage').writeSecret = never;
  require('@/services/http').callApi = never;
  require('@/services/queryClient').queryClient.clear();
  phoneListeners.appState.clear();
  phoneListeners.connection.clear();
  jest.resetModules();
}

afterEach(killApp);

/** A cold start of the whole app, at `url`. */
export async function launchApp(url = '/') {
  killApp();
  // A pending collection would keep Jest running for five minutes.
  const { queryClient } = require('@/services/queryClient');
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  queryClient.setDefaultOptions({
    ...queryClient.getDefaultOptions(),
    mutations: { gcTime: Infinity },
  });
  render(<ExpoRoot context={getMockContext(join(__dirname, '../../app'))} location={url} />);
  await screen.findAllByRole('heading');
}

/** Android wipes the keystore too; iOS keeps the keychain. */
export function uninstallApp() {
  killApp();
  phone.storage.clear();
  if (Platform.OS === 'android') phone.secrets.clear();
}

export async function setOnline(online: boolean) {
  phone.online = online;
  await act(async () => reportConnection());
}

export async function returnToForeground() {
  for (const state of ['background', 'active']) {
    await act(async () => [...phoneListeners.appState].forEach((listener) => listener(state)));
  }
}
