const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@rnmapbox',
  '@shopify/flash-list',
  'd3-',
  'internmap',
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  void watchPlugins;
  const caller = { name: 'metro', bundler: 'jest', platform };
  const babel = ['babel-jest', { presets: ['babel-preset-expo'], caller }];
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    resolver: 'react-native-worklets/jest/resolver',
    runtime: '<rootDir>/test/support/restartableRuntime.js',
    transform: { ...preset.transform, '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED.join('|')})|.*\\.mjs$)`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: [...(preset.setupFilesAfterEnv ?? []), '<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 180_000,
  // Each restart of the app leaves a copy of its modules, and a worker that large is slow to exit.
  workerIdleMemoryLimit: '1GB',
};
