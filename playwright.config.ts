import { defineConfig } from '@playwright/test';

import { baseConfig } from './dev/playwright/baseConfig';

export default defineConfig({ ...baseConfig, testDir: 'test/e2e' });
