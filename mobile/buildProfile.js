const { statSync } = require('node:fs');
const path = require('node:path');

const BILLING_ENTRY = path.join(__dirname, 'services/billing/index.ts');
const LOCAL_BILLING = path.join(__dirname, 'services/billing/local') + path.sep;
const TEST_STORE_PANEL = path.join(__dirname, 'components/paywall/testStore/index.ts');
const NO_TEST_STORE_PANEL = path.join(__dirname, 'components/paywall/testStore/absent.ts');

/** @typedef {{ name: 'local' } | { name: 'store', billingModule: string }} BuildProfile */

/** @param {string} file */
function isLocalBilling(file) {
  return file === BILLING_ENTRY || file.startsWith(LOCAL_BILLING);
}

/**
 * Reads `JUNKYARD_PROFILE`, and throws when that profile must not be built.
 * @param {Record<string, string | undefined>} settings
 * @returns {BuildProfile}
 */
function readBuildProfile(settings = process.env) {
  if (settings.EXPO_PUBLIC_MAPBOX_TOKEN?.startsWith('sk.')) {
    throw new Error(
      'EXPO_PUBLIC_MAPBOX_TOKEN is a secret token, and anyone can read it from the app. Use a public one (pk.).',
    );
  }
  const name = settings.JUNKYARD_PROFILE || 'local';
  if (name === 'local') return { name };
  if (name !== 'store') throw new Error(`JUNKYARD_PROFILE is "${name}". Use "local" or "store".`);

  const problems = [];
  const api = settings.EXPO_PUBLIC_API_URL ?? '';
  if (!api.startsWith('https://') || !URL.canParse(api)) {
    problems.push('EXPO_PUBLIC_API_URL must be an https address.');
  }
  const billingModule = path.resolve(__dirname, settings.JUNKYARD_BILLING ?? '');
  if (!settings.JUNKYARD_BILLING || isLocalBilling(billingModule)) {
    problems.push("JUNKYARD_BILLING must name the module with a real store's Billing.");
  } else if (!statSync(billingModule, { throwIfNoEntry: false })?.isFile()) {
    problems.push(`JUNKYARD_BILLING names ${billingModule}, which is not a file.`);
  }
  if (problems.length > 0) {
    throw new Error(
      ['The store profile cannot be built (docs/billing.md):', ...problems].join('\n  '),
    );
  }
  return { name, billingModule };
}

/**
 * The file that goes into the bundle when `file` is imported.
 * @param {BuildProfile} profile
 * @param {string} file
 * @returns {string}
 */
function bundledFile(profile, file) {
  if (profile.name === 'local') return file;
  if (file === BILLING_ENTRY) return profile.billingModule;
  if (file === TEST_STORE_PANEL) return NO_TEST_STORE_PANEL;
  if (isLocalBilling(file))
    throw new Error(`The store profile cannot hold the local Billing: ${file}`);
  return file;
}

/**
 * @param {import('expo/metro-config').MetroConfig} config
 * @param {BuildProfile} profile
 * @returns {import('expo/metro-config').MetroConfig}
 */
function withBuildProfile(config, profile = readBuildProfile()) {
  const resolveFirst = config.resolver?.resolveRequest;
  return {
    ...config,
    // These are compiled into the code, and Metro would reuse those of an earlier build.
    cacheVersion: [
      config.cacheVersion,
      process.env.EXPO_PUBLIC_API_URL,
      process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    ].join(''),
    resolver: {
      ...config.resolver,
      resolveRequest: (context, name, platform) => {
        const found = (resolveFirst ?? context.resolveRequest)(context, name, platform);
        if (found.type !== 'sourceFile') return found;
        return { ...found, filePath: bundledFile(profile, found.filePath) };
      },
    },
  };
}

module.exports = { readBuildProfile, withBuildProfile };
