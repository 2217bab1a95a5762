import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/playwright-config';

export default defineConfig(baseConfig);
