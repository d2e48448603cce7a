import type { ExpoConfig } from 'expo/config';
import { readBuildProfile } from './buildProfile';

// Stops a `store` build that is not fit for release.
const profile = readBuildProfile().name;
const isLocal = profile === 'local';

const NAVY = '#0D3150';
const APP_ID = process.env.JUNKYARD_APP_ID ?? 'org.example.junkyardpartssearch';

const UNUSED_PERMISSIONS = [
  // From Expo's template.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // From what Gradle fetches for expo-secure-store and expo-application.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // The same for expo-notifications: push, then each launcher's badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Junkyard Parts Search',
  slug: 'junkyard-parts-search',
  version: '1.2.0',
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
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: isLocal },
      ...(isLocal && {
        NSLocalNetworkUsageDescription:
          'The app reaches your own inventory server on this network.',
      }),
    },
  },
  android: {
    package: APP_ID,
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    // Built with Xcode 27, an app without the scene life cycle crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withoutUnusedCapabilities',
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
        // Never shown. The library links Core Motion, and the App Store refuses that without a text.
        motionUsagePermission: 'This app does not ask for or read your motion activity.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/withAndroidBackup',
    ['./plugins/withPlainHttp', { allowed: isLocal }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: NAVY }],
  ],
  extra: { profile },
  experiments: { typedRoutes: true },
};

export default config;
