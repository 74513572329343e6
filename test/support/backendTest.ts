import { test as baseTest } from 'vitest';
import { startTestBackend, type TestBackend } from './startTestBackend';

/** A Vitest `test` whose `backend` fixture is a fresh backend on an empty database. */
export const test = baseTest.extend<{ settings: Record<string, string>; backend: TestBackend }>({
  settings: {},
  backend: async ({ settings }, provide) => {
    const backend = await startTestBackend({ settings });
    await provide(backend);
    await backend.stop();
  },
});
