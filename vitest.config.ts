import { defineConfig } from 'vitest/config';

const patient = { testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'contract', include: ['contract/tests/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['server/tests/**/*.test.ts', 'bench/**/*.test.ts'],
          exclude: ['server/tests/operations/**'],
          ...patient,
        },
      },
      {
        test: {
          name: 'operations',
          include: ['server/tests/operations/**/*.test.ts'],
          testTimeout: 300_000,
          hookTimeout: 300_000,
        },
      },
      { test: { name: 'e2e', include: ['e2e/**/*.test.ts'], ...patient, testTimeout: 180_000 } },
    ],
  },
});
