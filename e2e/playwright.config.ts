import { defineConfig } from '@playwright/test';

import { createBaseConfig } from './support/playwright-config';

// The development build of React reports the warnings that fail a flow.
export default defineConfig(createBaseConfig('development'));
