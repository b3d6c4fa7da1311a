import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { dir: import.meta.dirname, include: ['*.check.ts'], testTimeout: 600_000, hookTimeout: 1_200_000 },
});
