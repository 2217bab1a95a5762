import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: {
      '@': path.join(import.meta.dirname, 'src'),
      '@dev': path.join(import.meta.dirname, 'dev'),
      '@tests': path.join(import.meta.dirname, 'tests'),
    },
  },
  test: { testTimeout: 60_000, hookTimeout: 60_000, expect: { poll: { timeout: 30_000 } } },
});
