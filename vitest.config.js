import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server}/test/**/*.test.ts'],
    globalSetup: ['server/test/support/globalSetup.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
