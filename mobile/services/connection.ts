import NetInfo from '@react-native-community/netinfo';

// The default probe calls a third party every minute. Without it, only `isConnected` is reliable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function isDeviceOffline(): Promise<boolean> {
  if ((await NetInfo.fetch()).isConnected !== false) return false;
  // That answer is cached, and iOS sends no changes to an app in the background.
  return (await NetInfo.refresh()).isConnected === false;
}

/** Calls `listener` with the present state, then with each change. */
export function watchConnection(listener: (offline: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => listener(state.isConnected === false));
}
