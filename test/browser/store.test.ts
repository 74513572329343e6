import { verify } from 'node:crypto';
import { getToday } from '../../backend/context';
import { addDays } from '../../domain/dates/calendarDate';
import { insertAccount } from '../factories/accounts';
import {
  huntingLicenseProduct,
  insertLicense,
  insertProduct,
  turkeyPermitProduct,
} from '../factories/store';
import { test as browserTest, expect } from '../support/browserTest';
import { createPurchaseDriver } from '../support/createPurchaseDriver';
import { addToCart, payWithCard, scanQrCode } from '../support/storeSteps';

const test = browserTest.extend({
  session: async ({ backend }, provide) => provide(await insertAccount(backend.context)),
  buyer: ({ backend, session }, provide) => provide(createPurchaseDriver(backend, session)),
  /** Takes four taps from Home, which leaves the fifth for the payment sheet. */
  openCheckout: ({ app, backend, session }, provide) =>
    provide(async () => {
      const product = await insertProduct(backend.context);
      await app.open({ session });
      await app.pressButton('Buy a license');
      await addToCart(app, product.name);
      await app.pressButton('Check out');
    }),
});

/** Uses only the public key, as a warden's device would. */
function readVerifiedFacts(credential: string, publicJwk) {
  const [header, payload, signature] = credential.split('.');
  const signedBytes = Buffer.from(`${header}.${payload}`);
  const key = { key: publicJwk, format: 'jwk' };
  expect(verify(null, signedBytes, key, Buffer.from(signature, 'base64url'))).toBe(true);
  return JSON.parse(Buffer.from(payload, 'base64url').toString());
}

test('acceptance 4: a ten-year-old sees no adult hunting license', async ({
  app,
  page,
  backend,
}) => {
  const { context } = backend;
  const juniorProduct = { name: 'Junior Hunting License', activity: 'hunt', minAge: 0, maxAge: 15 };
  await insertProduct(context, huntingLicenseProduct);
  await insertProduct(context, juniorProduct);
  const dob = addDays(getToday(context), -3800);
  await app.open({ session: await insertAccount(context, { dob }) });
  await app.pressButton('Buy a license');
  await page.getByRole('radio', { name: 'Hunting' }).click();

  await expect(app.getText(juniorProduct.name)).toBeVisible();
  await expect(app.getText(huntingLicenseProduct.name)).toHaveCount(0);
});

test('acceptance 5: a permit blocks checkout until its named license is added', async ({
  app,
  page,
  backend,
  session,
}) => {
  await insertProduct(backend.context, huntingLicenseProduct);
  await insertProduct(backend.context, turkeyPermitProduct);
  await app.open({ session });
  await app.pressButton('Buy a license');
  await addToCart(app, 'Wild Turkey Permit');

  const checkoutButton = page.getByRole('button', { name: 'Check out' });
  await expect(app.getText('You need the Resident Hunting License')).toBeVisible();
  await expect(checkoutButton).toBeDisabled();
  await app.pressButton(/^Add Resident Hunting License/);
  await expect(checkoutButton).toBeEnabled();
});

test('acceptance 6: a declined card fails the order and leaves the wallet unchanged', async ({
  app,
  page,
  buyer,
  openCheckout,
}) => {
  await openCheckout();
  await payWithCard(app, page, 'Declined test card');
  await expect(app.getText('Payment failed')).toBeVisible();
  expect(await buyer.listOrders()).toMatchObject([{ status: 'failed' }]);

  await app.restart();
  await app.openTab('Wallet');
  await expect(app.getText('No licenses yet — visit the store')).toBeVisible();
  expect(await buyer.listLicenses()).toEqual([]);
});

test('acceptance 7: a purchased license shows a signed QR code in airplane mode', async ({
  app,
  page,
  backend,
  buyer,
  openCheckout,
}) => {
  await openCheckout();
  await payWithCard(app, page);
  await expect(app.getText('You’re all set')).toBeVisible();

  await app.goOffline();
  await app.restart();
  await app.openTab('Wallet');
  await expect(app.getText(/^Updated /)).toBeVisible();
  await app.pressButton(/^Resident Fishing License/);

  const [{ number, validTo }] = await buyer.listLicenses();
  const [publicJwk] = (await backend.sendRequest('GET /licenses/keys')).body.keys;
  const facts = readVerifiedFacts(await scanQrCode(page), publicJwk);
  expect(facts).toMatchObject({ number, validTo, holderName: 'Test Resident' });
});

test('checkout is disabled offline, with the reason', async ({ app, page, openCheckout }) => {
  await openCheckout();
  await app.goOffline();
  await expect(page.getByRole('button', { name: 'Pay $26.00' })).toBeDisabled();
  await expect(app.getText('Checkout needs a connection.')).toBeVisible();
});

test('a payment that follows a cancellation opens its receipt', async ({
  app,
  buyer,
  openCheckout,
}) => {
  await openCheckout();
  await app.pressButton('Pay $26.00');
  await app.pressButton('Close');
  await expect(app.getText('Payment not finished')).toBeVisible();
  await buyer.sendNotice((await buyer.listOrders())[0]);
  await expect(app.getText('You’re all set')).toBeVisible();
});

test('a payment interrupted by a kill resumes from Home', async ({ app, buyer, openCheckout }) => {
  await openCheckout();
  await app.pressButton('Pay $26.00');
  await expect(app.getText('Test payment')).toBeVisible();
  await app.restart();
  await app.pressButton('View order');
  await app.pressButton('Return to payment');
  await app.pressButton('Confirm payment');
  await expect(app.getText('You’re all set')).toBeVisible();
  expect(await buyer.listOrders()).toHaveLength(1);
});

test('the cart warns of two licenses that overlap', async ({ app, backend, session }) => {
  await insertProduct(backend.context);
  await insertProduct(backend.context, { name: 'Combination License', activity: 'combination' });
  await app.open({ session });
  await app.pressButton('Buy a license');
  await addToCart(app, 'Resident Fishing License');
  await app.pressButton('Add another');
  await addToCart(app, 'Combination License');
  await expect(app.getText('and the Combination License overlap')).toBeVisible();
});

test('with large text on a small phone, a payment failure leaves the order in view', async ({
  app,
  page,
  openCheckout,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openCheckout();
  await app.pressButton('Pay $26.00');
  await app.pressButton('Close');
  await expect(app.getText('Payment not finished')).toBeVisible();
  await app.setDevice({ textScale: 2, isOffline: true });
  await expect(app.getText('Checkout needs a connection.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Your order' })).toBeInViewport({ ratio: 1 });
});

test('a held license is shown instead of sold', async ({ app, page, backend, session }) => {
  const product = await insertProduct(backend.context);
  await insertLicense(backend.context, session, { productId: product.id });
  await app.open({ session });
  await app.pressButton('Buy a license');
  await app.pressButton(/In your wallet/);
  await expect(page.getByRole('button', { name: 'Show in wallet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add to cart' })).toHaveCount(0);
});

test('a past order’s receipt can be shared', async ({ app, backend, buyer, session }) => {
  await buyer.purchaseLines({ productId: (await insertProduct(backend.context)).id });
  await app.open({ session });
  await app.openTab('Wallet');
  await app.pressButton('Past orders');
  await app.pressButton(/Paid/);
  await app.pressButton('Share receipt');
  const { sharedMessages } = await app.getDeviceLog();
  expect(sharedMessages).toEqual([expect.stringContaining('Total paid: $26.00')]);
});

test('the test payment page takes a payment in a browser', async ({ page, backend, buyer }) => {
  const order = await buyer.placeOrder({ productId: (await insertProduct(backend.context)).id });
  await page.goto(order.paymentUrl);
  await page.getByRole('button', { name: 'Good test card' }).dispatchEvent('click');
  await expect.poll(buyer.listLicenses).toHaveLength(1);
});
