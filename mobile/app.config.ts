import type { ExpoConfig } from 'expo/config';
import { readBuildProfile } from './buildProfile';

// Stops a `store` build that is not fit for release.
readBuildProfile();

const NAVY = '#0D3150';

const config: ExpoConfig = {
  name: 'Junkyard Parts Search',
  slug: 'junkyard-parts-search',
  version: '1.0.0',
  scheme: 'junkyard',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'org.example.junkyardpartssearch', supportsTablet: true },
  android: {
    package: 'org.example.junkyardpartssearch',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    './plugins/withoutPushEntitlement',
    'expo-notifications',
    'expo-background-task',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: NAVY }],
  ],
  experiments: { typedRoutes: true },
};

export default config;
