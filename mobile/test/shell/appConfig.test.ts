import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const output = execFileSync(process.execPath, command, { cwd: join(__dirname, '../..'), env });
const { ios, android } = JSON.parse(output.toString())._internal.modResults;
const { manifest } = android.manifest;

it('lets iOS run the background task, and claims no push entitlement', () => {
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
});

it('asks only for the permissions that the app uses', () => {
  const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(reasons).toEqual(['NSLocationWhenInUseUsageDescription']);
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
});

it('backs up bookmarks and alerts', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(manifest.application[0].$['android:dataExtractionRules']).toBe('@xml/extraction_rules');
});
