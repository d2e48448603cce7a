import type { ExpoConfig } from 'expo/config';
import { readBuildProfile } from './buildProfile';

// Stops a `store` build that is not fit for release.
const allowsPlainHttp = readBuildProfile().name === 'local';

const NAVY = '#0D3150';
const APP_ID = process.env.JUNKYARD_APP_ID ?? 'org.example.junkyardpartssearch';

const config: ExpoConfig = {
  name: 'Junkyard Parts Search',
  slug: 'junkyard-parts-search',
  version: '1.1.0',
  scheme: 'junkyard',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // So that bookmarks and alerts reach a new phone.
    infoPlist: {
      RCTAsyncStorageExcludeFromBackup: false,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: allowsPlainHttp },
    },
  },
  android: {
    package: APP_ID,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    './plugins/withoutPushEntitlement',
    // Android draws only an icon's outline, and the app's own is a solid square.
    ['expo-notifications', { icon: './assets/notification.png', color: NAVY }],
    'expo-background-task',
    '@rnmapbox/maps',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location is used to show how far away each salvage yard is.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/withAndroidBackup',
    ['./plugins/withPlainHttp', { allowed: allowsPlainHttp }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: NAVY }],
  ],
  experiments: { typedRoutes: true },
};

export default config;
