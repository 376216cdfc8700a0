import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/release/*.test.ts'],
    testTimeout: 120_000,
    // A hook builds the hub or bundles the app, which takes minutes with an empty cache.
    hookTimeout: 900_000,
  },
});
