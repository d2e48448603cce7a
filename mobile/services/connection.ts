import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';

// The default probe calls a third party every minute. Without it, `isInternetReachable` is useless.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Not `isConnected`, which is also false for the type `unknown`. Android gives that type just after
 * a start, as in a background check, and on any kind of network that NetInfo has no name for.
 */
function hasNoNetwork({ type }: NetInfoState): boolean {
  return type === NetInfoStateType.none;
}

export async function isDeviceOffline(): Promise<boolean> {
  // The first answer is cached, and iOS sends no changes to an app in the background.
  return hasNoNetwork(await NetInfo.fetch()) && hasNoNetwork(await NetInfo.refresh());
}

/** Calls `listener` with the present state, then with each change. */
export function watchConnection(listener: (offline: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => listener(hasNoNetwork(state)));
}
