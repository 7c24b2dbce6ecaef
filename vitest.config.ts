import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,testing,bench,scripts}/**/*.test.ts', 'mobile/map-page/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
