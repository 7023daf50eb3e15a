import { defineConfig } from '@playwright/test';

import { baseConfig } from '../playwright/baseConfig';

const COLOR_SCHEMES = ['dark', 'light'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 375, height: 667 },
];

export default defineConfig({
  ...baseConfig,
  testMatch: '*.screenshots.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  projects: VIEWPORTS.flatMap((viewport) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { colorScheme, viewport },
    })),
  ),
});
