import { defineConfig } from 'vitest/config';

const patient = { testTimeout: 60_000, hookTimeout: 120_000 };
const PACKAGE_TEST = 'server/tests/operations/package.test.ts';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'contract', include: ['contract/tests/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['server/tests/**/*.test.ts'],
          exclude: ['server/tests/operations/**'],
          ...patient,
        },
      },
      {
        test: {
          name: 'operations',
          include: ['server/tests/operations/**/*.test.ts'],
          exclude: [PACKAGE_TEST],
          globalSetup: 'server/tests/support/build-server.ts',
          testTimeout: 300_000,
          hookTimeout: 300_000,
        },
      },
      { test: { name: 'package', include: [PACKAGE_TEST], testTimeout: 900_000, hookTimeout: 900_000 } },
      { test: { name: 'e2e', include: ['e2e/**/*.test.ts'], ...patient, testTimeout: 180_000 } },
    ],
  },
});
