import { vi } from 'vitest';
import { createServices } from '../../../src/services/createServices';
import { createFakeDevice } from '../../support/createFakeDevice';
import { createPayWithBrowser, submitPaymentPage } from '../../support/paymentPage';
import { test as purchaseTest } from '../../support/purchaseTest';

export const pollOptions = { timeout: 30_000 };

/** Adds the app's `services`, signed in as `account`. `launchApp` kills them and starts new ones. */
export const test = purchaseTest.extend({
  device: ({ backend }, provide) =>
    provide(createFakeDevice(backend.url, { pay: createPayWithBrowser(submitPaymentPage) })),

  launchApp: async ({ device }, provide) => {
    let stopApp = async () => {};
    await provide(async () => {
      await stopApp();
      const services = createServices(device);
      const stopServices = await services.start();
      stopApp = async () => {
        stopServices();
        await vi.waitUntil(() => services.queryClient.isFetching() === 0, pollOptions);
      };
      await services.store.licenses.cache.waitUntilLoaded();
      return services;
    });
    await stopApp();
  },

  services: async ({ launchApp, account }, provide) => {
    const services = await launchApp();
    await services.session.signIn(account);
    await provide(services);
  },
});
