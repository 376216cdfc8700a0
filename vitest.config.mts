import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{domain,eldat,hub,contract,device,app,launcher,soak,stored-data}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker runs hubs with their own connection pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
