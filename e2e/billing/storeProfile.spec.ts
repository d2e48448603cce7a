import { expect, test } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readBuildProfile, withBuildProfile } from '../../mobile/buildProfile.js';

const MOBILE = join(import.meta.dirname, '../../mobile');
const STORE = {
  JUNKYARD_PROFILE: 'store',
  JUNKYARD_BILLING: '../e2e/billing/closedStore.ts',
  EXPO_PUBLIC_API_URL: 'https://api.junkyard.example',
};
const TEST_STORE_MARKS = [
  'Test store switches',
  'Store unreachable',
  'test-store.account',
  'nothing is charged',
];

function exportApp(folder: string, settings: Record<string, string>) {
  const flags = ['--platform', 'web', '--max-workers', '2', '--output-dir', folder];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  return spawnSync('npx', ['expo', 'export', ...flags], { cwd: MOBILE, env, encoding: 'utf8' });
}

function scriptsIn(folder: string) {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  return names
    .filter((name) => name.endsWith('.js'))
    .map((name) => readFileSync(join(folder, name), 'utf8'))
    .join('\n');
}

test.describe('The store profile', () => {
  test('is never the default', () => {
    expect(readBuildProfile({})).toEqual({ name: 'local' });
  });

  for (const [setting, value, cause] of [
    ['JUNKYARD_PROFILE', 'Store', 'Use "local" or "store"'],
    ['EXPO_PUBLIC_API_URL', '', 'must be an https address'],
    ['EXPO_PUBLIC_API_URL', 'http://api.junkyard.example', 'must be an https address'],
    ['EXPO_PUBLIC_API_URL', 'https://', 'must be an https address'],
    ['JUNKYARD_BILLING', '', "a real store's Billing"],
    ['JUNKYARD_BILLING', 'services/billing/index.ts', "a real store's Billing"],
    ['JUNKYARD_BILLING', 'services/billing/local/localBilling.ts', "a real store's Billing"],
    ['JUNKYARD_BILLING', 'services/billing', 'not a file'],
    ['JUNKYARD_BILLING', 'services/billing/missing.ts', 'not a file'],
  ]) {
    test(`refuses ${setting}=${value}`, () => {
      expect(() => readBuildProfile({ ...STORE, [setting]: value })).toThrow(cause);
    });
  }

  test('refuses any import of the local Billing', () => {
    const { resolveRequest } = withBuildProfile({}, readBuildProfile(STORE)).resolver;
    const filePath = join(MOBILE, 'services/billing/local/localBilling.ts');
    const context = { resolveRequest: () => ({ type: 'sourceFile', filePath }) };
    expect(() => resolveRequest(context, './local/localBilling', 'ios')).toThrow('cannot hold');
  });

  test('stops an export, naming each cause', () => {
    const unfit = { ...STORE, JUNKYARD_BILLING: '', EXPO_PUBLIC_API_URL: '' };
    const { status, stderr } = exportApp(test.info().outputPath('app'), unfit);
    expect(status).not.toBe(0);
    expect(stderr).toMatch(/https address[^]*a real store's Billing/);
  });

  test('bundles the given Billing and address, and no test store', () => {
    test.setTimeout(600_000);
    const folder = test.info().outputPath('app');
    const { status, stderr } = exportApp(folder, STORE);
    expect(status, stderr).toBe(0);
    const found = (code: string, marks: string[]) => marks.filter((mark) => code.includes(mark));
    const wanted = ['This store is closed', STORE.EXPO_PUBLIC_API_URL];
    expect(found(scriptsIn(folder), [...wanted, ...TEST_STORE_MARKS])).toEqual(wanted);
    expect(found(scriptsIn(join(MOBILE, 'dist')), TEST_STORE_MARKS)).toEqual(TEST_STORE_MARKS);
  });
});
