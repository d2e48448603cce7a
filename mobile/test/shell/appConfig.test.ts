import expo from 'expo/package.json';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readBuildProfile } from '../../buildProfile';
import { dependencies } from '../../package.json';
import withAndroidBackup from '../../plugins/withAndroidBackup';

const MOBILE = join(__dirname, '../..');

function nativeConfig(settings = {}) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const output = execFileSync(process.execPath, command, { cwd: MOBILE, env });
  const { ios, android } = JSON.parse(output.toString())._internal.modResults;
  const { manifest } = android.manifest;
  return { ios, manifest, application: manifest.application[0] };
}

/** What a library's own manifest adds when the app is compiled. */
function permissionsOf(library: string) {
  const file = join(MOBILE, '../node_modules', library, 'android/src/main/AndroidManifest.xml');
  const text = existsSync(file) ? readFileSync(file, 'utf8') : '';
  return [...text.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, name]) => name);
}

const { ios, manifest, application } = nativeConfig({
  JUNKYARD_PROFILE: 'store',
  JUNKYARD_BILLING: '../e2e/billing/closedStore.ts',
  EXPO_PUBLIC_API_URL: 'https://api.junkyard.example',
});

const local = nativeConfig();

it('adopts the scene life cycle that iOS 27 demands', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

it('gives a reason for the local network in a trial build', () => {
  expect(local.ios.infoPlist.NSLocalNetworkUsageDescription).toMatch(/inventory server/);
});

it('lets iOS run the background task, and claims nothing else', () => {
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['processing']);
});

it('gives iOS a reason for location, and the motion text that the App Store demands', () => {
  const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(reasons.sort()).toEqual([
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
});

it('asks Android only for the permissions that the app uses', () => {
  const libraries = Object.keys({ ...dependencies, ...expo.dependencies });
  const asked = new Set(libraries.flatMap(permissionsOf));
  for (const { $ } of manifest['uses-permission']) {
    asked[$['tools:node'] === 'remove' ? 'delete' : 'add']($['android:name']);
  }
  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

it.each(['USE_BIOMETRIC', 'INSTALL_REFERRER', 'c2dm', 'BADGE'])(
  'removes the %s permission, which only Gradle would add',
  (word) => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': expect.stringContaining(word), 'tools:node': 'remove' },
    });
  },
);

it('gives Android an icon for notifications', () => {
  expect(application['meta-data'].map(({ $ }) => $['android:name'])).toContain(
    'expo.modules.notifications.default_notification_icon',
  );
});

it('backs up bookmarks and alerts, and on Android nothing else', async () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  const platformProjectRoot = mkdtempSync(join(tmpdir(), 'junkyard-android-'));
  await withAndroidBackup({}).mods.android.dangerous({ modRequest: { platformProjectRoot } });
  const rules = ['android:fullBackupContent', 'android:dataExtractionRules'].flatMap((name) => {
    const file = join(
      platformProjectRoot,
      'app/src/main/res',
      `${application.$[name].slice(1)}.xml`,
    );
    return readFileSync(file, 'utf8').match(/<(in|ex)clude [^>]*>/g);
  });
  rmSync(platformProjectRoot, { recursive: true });
  expect(rules).toEqual(Array(3).fill('<include domain="database" path="."/>'));
});

it('allows plain http in a trial build, and in no store build', () => {
  const plainHttp = (config) => [
    config.ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads,
    config.application.$['android:usesCleartextTraffic'],
  ];
  expect(plainHttp(local)).toEqual([true, 'true']);
  expect(plainHttp({ ios, application })).toEqual([false, 'false']);
});

it('refuses to compile a secret Mapbox token into the app', () => {
  expect(() => readBuildProfile({ EXPO_PUBLIC_MAPBOX_TOKEN: 'sk.abc' })).toThrow('secret token');
});
