import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

it('lets iOS run the background task, and claims no push entitlement', () => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const output = execFileSync(process.execPath, command, { cwd: join(__dirname, '../..'), env });
  const { ios } = JSON.parse(output.toString());
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
});
