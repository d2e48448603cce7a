import { Platform } from 'react-native';

export const fixAt = (latitude: number, longitude: number) => async () => ({
  coords: { latitude, longitude },
});

function newGps() {
  return {
    on: true,
    permission: { status: 'granted', canAskAgain: true } as Record<string, unknown>,
    /** Android's "Location Accuracy" setting. */
    usesNetwork: true,
    /** Each dialog that the system showed. */
    prompts: 0,
    fix: fixAt(38.56123456, -121.47123456),
    recent: async (): Promise<unknown> => null,
  };
}

export const gps = newGps();

export function resetGps() {
  Object.assign(gps, newGps());
}

function requirePermission() {
  if (gps.permission.status !== 'granted') throw new Error('Not authorized to use location');
}

export const locationModule = {
  Accuracy: { Balanced: 3 },
  PermissionStatus: { GRANTED: 'granted' },
  hasServicesEnabledAsync: async () => gps.on,
  getForegroundPermissionsAsync: async () => gps.permission,

  async requestForegroundPermissionsAsync() {
    gps.prompts += 1;
    return gps.permission;
  },

  async getLastKnownPositionAsync() {
    requirePermission();
    return gps.recent();
  },

  async getCurrentPositionAsync({ mayShowUserSettingsDialog = true }) {
    requirePermission();
    if (Platform.OS === 'android' && !gps.usesNetwork && mayShowUserSettingsDialog) {
      gps.prompts += 1;
    }
    return gps.fix();
  },
};
