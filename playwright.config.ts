import { availableParallelism } from 'node:os';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium, outputDirectory } from './e2e/support/paths';

export default defineConfig({
  testDir: 'e2e',
  outputDir: path.join(outputDirectory, 'results'),
  fullyParallel: true,
  // A worker's browser and server mostly wait for each other, so one core is enough for both.
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    locale: 'en-AU',
    // No demo centre is in this timezone, so a time shown in the device's zone fails a test.
    timezoneId: 'Australia/Perth',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
