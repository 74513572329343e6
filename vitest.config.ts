import { defineConfig } from 'vitest/config';

const databaseTests = ['backend/**/*.test.ts', 'dev/**/*.test.ts', 'test/integration/**/*.test.ts'];

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    setupFiles: ['test/support/seedPropertyTests.ts'],
    exclude: ['**/*.native.test.*'],
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{domain,map,region,scripts,src}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'database',
          include: databaseTests,
          globalSetup: ['test/support/setUpEmptyTemplate.ts'],
        },
      },
    ],
  },
});
