import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Each file has its own database and pools. Two workers stay within PostgreSQL's default limit.
  test: {
    include: ['tests/**/*.test.ts'],
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
