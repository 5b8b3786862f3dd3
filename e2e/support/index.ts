import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { captureVariants } from './screenshots';
import { startApiServer, startPreviewServer } from './servers';

interface TestFixtures {
  app: AppDriver;
  captureScreen: (name: string) => Promise<void>;
}

interface WorkerFixtures {
  apiServer: Awaited<ReturnType<typeof startApiServer>>;
  previewUrl: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  apiServer: [
    async ({}, provide) => {
      const server = await startApiServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  previewUrl: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  page: async ({ page, apiServer }, provide, testInfo) => {
    const uncaughtErrors: string[] = [];
    const consoleErrors: string[] = [];
    page.on('console', (entry) => entry.type() === 'error' && consoleErrors.push(entry.text()));
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await page.context().addInitScript((url) => (window.automationApiUrl = url), apiServer.url);

    await provide(page);

    const serverOutput = apiServer.drainOutput();
    if (testInfo.status !== testInfo.expectedStatus) {
      console.error([serverOutput, ...consoleErrors].join('\n'));
    }
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  app: ({ page, apiServer }, provide) => provide(new AppDriver(page, apiServer.url)),

  captureScreen: ({ page }, provide) => provide((name) => captureVariants(page, name)),
});

export { expect };
