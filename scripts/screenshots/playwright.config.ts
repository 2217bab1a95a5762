import { defineConfig } from '@playwright/test';

import { baseConfig } from '@e2e/support/playwright-config';

export default defineConfig(baseConfig, { testMatch: '*.screens.ts', reporter: 'dot', use: { deviceScaleFactor: 2 } });
