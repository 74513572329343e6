import { createFakeDevice } from '../../support/createFakeDevice';
import { createPayWithBrowser, submitPaymentPage } from '../../support/paymentPage';
import { purchaseFixtures } from '../../support/purchaseTest';
import { test as signedInAppTest } from '../../support/signedInAppTest';

export const pollOptions = { timeout: 30_000 };

/** The signed-in app, on a phone whose user pays each payment page with the good test card. */
export const test = signedInAppTest.extend({
  ...purchaseFixtures,
  device: ({ backend }, provide) =>
    provide(createFakeDevice(backend.url, { pay: createPayWithBrowser(submitPaymentPage) })),
});
