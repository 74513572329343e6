import { insertAccount } from '../../factories/accounts';
import { insertProject } from '../../factories/science';
import { insertLicense } from '../../factories/store';
import { HUNT_MORNING, springPermit } from '../../factories/tags';
import { test as backendTest } from '../../support/backendTest';
import { createFieldPhone } from '../../support/createFieldPhone';

/** A signed-in phone that has downloaded a project and a permit from the real backend. */
export const test = backendTest.extend({
  harvestLimit: 2,

  account: async ({ backend }, provide) => {
    backend.setTime(HUNT_MORNING);
    await provide(await insertAccount(backend.context));
  },

  licenseId: async ({ backend, account, harvestLimit }, provide) => {
    const permit = await insertLicense(backend.context, account, { ...springPermit, harvestLimit });
    await provide(permit.id);
  },

  startPhone: async ({ backend, account, licenseId: _licenseId, onTestFinished }, provide) => {
    await insertProject(backend.context);
    await provide(async () => {
      const phone = await createFieldPhone(backend.url);
      onTestFinished(() => phone.kill());
      await phone.session.signIn(account);
      const { projects, tags, observations, memberships } = phone.field;
      const resources = [phone.licenses, projects, tags, observations, memberships];
      await Promise.all(resources.map(resource => resource.prefetch()));
      return phone;
    });
  },

  phone: async ({ startPhone }, provide) => provide(await startPhone()),
});
