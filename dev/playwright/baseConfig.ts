import type { PlaywrightTestConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';

const PREVIEW_URL = 'http://localhost:8082';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

/** A phone-sized Chromium on the preview, shared by the end-to-end tests and the screenshots. */
export const baseConfig = {
  // The first page waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone,
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath },
  },
  webServer: {
    command: 'npm run dev:preview',
    url: `${PREVIEW_URL}/status`,
    cwd: `${__dirname}/../..`,
    reuseExistingServer: true,
    timeout: 180_000,
  },
} satisfies PlaywrightTestConfig;
