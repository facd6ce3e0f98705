import fs from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { previewUrl, SCREEN_SIZES } from './e2e/settings.mjs';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns undefined if there is none, which selects Playwright's own browser. */
function findChromium() {
  return process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      CHROMIUM_COMMANDS.map(command => path.join(directory, command)),
    )
    .find(candidate => fs.existsSync(candidate));
}

export default defineConfig({
  globalSetup: './e2e/buildPreview.ts',
  outputDir: '.dev/test-results',
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? 2 : 1,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl,
    viewport: SCREEN_SIZES.phone.viewport,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // Playwright does not click an element that is still moving.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-gpu'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: {
    command: 'node e2e/serve.mjs',
    url: `${previewUrl}/api/health`,
    reuseExistingServer: !process.env.CI,
    // Covers the import of a full course archive on a slow machine.
    timeout: 600_000,
  },
});
