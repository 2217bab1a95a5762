import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

/** These ports differ from those of `npm run dev`, so both can run at once. */
const SERVER_PORT = Number(process.env.E2E_PORT ?? 3100);
const PREVIEW_PORT = SERVER_PORT + 2;

/** Lists the mails that the dev server's SMTP stand-in received. */
export const INBOX_URL = `http://127.0.0.1:${SERVER_PORT + 1}`;

const cwd = path.join(__dirname, '../..');
const env = { PORT: String(SERVER_PORT), PREVIEW_PORT: String(PREVIEW_PORT) };

/** Runs Chromium against a build of the preview for `nodeEnv`, and the real server on a temporary database. */
export function createBaseConfig(
  nodeEnv: 'development' | 'production',
  chromiumArguments: string[] = [],
): PlaywrightTestConfig {
  return {
    fullyParallel: true,
    reporter: 'list',
    timeout: 60_000,
    expect: { timeout: 15_000 },
    outputDir: path.join(cwd, 'test-results'),
    use: {
      baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
      viewport: { width: 390, height: 844 },
      isMobile: true,
      actionTimeout: 10_000,
      launchOptions: {
        executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
        args: ['--font-render-hinting=none', ...chromiumArguments],
      },
    },
    webServer: [
      {
        command: 'npm run dev --prefix server -- --temporary-database',
        url: `http://127.0.0.1:${SERVER_PORT}/health`,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
        cwd,
        // Empty keys select the stand-in feeds, even when server/.env has real ones.
        env: { ...env, RAIL_API_KEY: '', CRICKET_API_KEY: '', API_RATE_LIMIT: '100000', FEEDBACK_RATE_LIMIT: '100000' },
      },
      {
        command: 'npx vite build dev --logLevel warn && npx vite preview dev',
        url: `http://127.0.0.1:${PREVIEW_PORT}`,
        timeout: 180_000,
        cwd,
        env: { ...env, NODE_ENV: nodeEnv },
      },
    ],
  };
}
