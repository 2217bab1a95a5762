import { defineConfig } from '@playwright/test';

import { createBaseConfig } from '@e2e/support/playwright-config';

export default defineConfig(createBaseConfig('development'), {
  testMatch: '*.screens.ts',
  reporter: 'dot',
  use: { deviceScaleFactor: 2 },
});
