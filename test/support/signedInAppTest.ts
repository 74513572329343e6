import { createServices } from '../../src/services/createServices';
import { test as backendTest } from './backendTest';
import { createFakeDevice } from './createFakeDevice';
import { signUpWithProfile } from './describeContract';

/** Adds the app's `services` on a fake `device`, signed in to the real backend as `account`. */
export const test = backendTest.extend({
  account: async ({ backend }, provide) => provide(await signUpWithProfile(backend)),

  device: ({ backend }, provide) => provide(createFakeDevice(backend.url)),

  /** Stops the running services, then starts and syncs new ones on the same device. */
  restartApp: async ({ device }, provide) => {
    let stopServices = () => {};
    await provide(async () => {
      stopServices();
      const services = createServices(device);
      stopServices = await services.start();
      await services.triggerSync();
      return services;
    });
    stopServices();
  },

  services: async ({ restartApp, account: { email, password } }, provide) => {
    const services = await restartApp();
    await services.account.signIn({ email, password });
    await services.triggerSync();
    await provide(services);
  },
});
