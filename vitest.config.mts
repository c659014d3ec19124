import path from 'node:path';

import { loadEnv } from 'vite';
import { defineConfig } from 'vitest/config';

const exclude = ['**/node_modules/**', '**/*.corpus.test.ts', '**/*.release.test.ts'];

export default defineConfig({
  resolve: { alias: { '@': path.join(import.meta.dirname, 'frontend/src') } },
  test: {
    globals: true,
    // Only these come from .env, so that no test can use real push credentials.
    env: loadEnv('test', import.meta.dirname, ['DATABASE_URL', 'CHROMIUM_PATH']),
    testTimeout: 60_000,
    hookTimeout: 120_000,
    maxConcurrency: 2,
    projects: [
      { extends: true, test: { name: 'node', include: ['{backend,dataset,dev,frontend}/**/*.test.ts'], exclude } },
      { extends: true, test: { name: 'e2e', include: ['e2e/**/*.test.ts'], exclude, fileParallelism: false } },
      { extends: true, test: { name: 'corpus', include: ['**/*.corpus.test.ts'], fileParallelism: false } },
      { extends: true, test: { name: 'release', include: ['e2e/release/*.release.test.ts'] } },
    ],
  },
});
