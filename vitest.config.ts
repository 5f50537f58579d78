import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    setupFiles: ['tests/support/seed.ts'],
    expect: { requireAssertions: true },
    projects: [
      { extends: true, test: { name: 'unit', include: ['src/**/*.spec.ts'] } },
      { extends: true, test: { name: 'api', include: ['tests/api/**/*.spec.ts'] } },
    ],
  },
});
