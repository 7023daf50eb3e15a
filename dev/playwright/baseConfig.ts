import type { PlaywrightTestConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';

const PREVIEW_URL = 'http://localhost:8083';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

/** A phone-sized Chromium on a release build of the preview, for tests, screenshots and benchmarks. */
export const baseConfig = {
  timeout: 180_000,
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
    command: 'npm run serve:preview',
    url: PREVIEW_URL,
    cwd: `${__dirname}/../..`,
    reuseExistingServer: true,
    timeout: 600_000,
  },
} satisfies PlaywrightTestConfig;
