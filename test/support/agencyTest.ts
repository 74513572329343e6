import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as backendTest } from './backendTest';
import { createAgencyDriver, type AgencyDriver } from './createAgencyDriver';

/** Adds `agency`, a clerk in an empty directory, and sets the clock to noon on May 10, 2027. */
export const test = backendTest.extend<{ agency: AgencyDriver }>({
  agency: async ({ backend }, provide) => {
    backend.setTime('2027-05-10T16:00:00Z');
    const directory = await mkdtemp(join(tmpdir(), 'pinewater-agency-'));
    await provide(createAgencyDriver(backend, directory));
    await rm(directory, { recursive: true });
  },
});
