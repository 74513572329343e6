import { test as baseTest, expect } from '@playwright/test';
import { preview } from 'vite';
import { createPreviewConfig } from '../../dev/servers/createPreviewConfig';
import { createAppDriver, type AppDriver } from './createAppDriver';
import { startTestBackend, type TestBackend } from './startTestBackend';

interface Fixtures {
  /** `test.use({ hasSample: true })` starts from the sample instead of an empty database. */
  hasSample: boolean;
  backend: TestBackend;
  previewUrl: string;
  app: AppDriver;
}

/** Chromium itself logs each refused or dropped request, which tests cause on purpose. */
const NETWORK_LOG_PREFIX = 'Failed to load resource';

/** Gives each test its own database, backend and preview. A console warning or error fails it. */
export const test = baseTest.extend<Fixtures>({
  hasSample: [false, { option: true }],

  backend: async ({ hasSample }, provide) => {
    const { SAMPLE_TEMPLATE_DATABASE, EMPTY_TEMPLATE_DATABASE } = process.env;
    const templateName = hasSample ? SAMPLE_TEMPLATE_DATABASE : EMPTY_TEMPLATE_DATABASE;
    const backend = await startTestBackend({ templateName });
    await provide(backend);
    await backend.stop();
  },

  previewUrl: async ({ backend, hasSample }, provide) => {
    const server = await preview(
      createPreviewConfig({ backend, hasSample, port: 0, strictPort: true }),
    );
    await provide(server.resolvedUrls.local[0]);
    await server.close();
  },

  app: async ({ backend, previewUrl, page }, provide) => {
    const consoleProblems: string[] = [];
    page.on('pageerror', error => consoleProblems.push(error.stack ?? error.message));
    page.on('console', message => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !message.text().startsWith(NETWORK_LOG_PREFIX)) {
        consoleProblems.push(message.text());
      }
    });
    await provide(createAppDriver(page, backend, previewUrl));
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
