import { insertAccount } from '../factories/accounts';
import { insertLicense, insertProduct } from '../factories/store';
import { test } from '../support/browserTest';
import { createPurchaseDriver } from '../support/createPurchaseDriver';
import { logInAsResident } from '../support/logInAsResident';
import { payWithCard } from '../support/storeSteps';
import { captureScreen } from './captureScreen';

test.use({ hasSample: true });

test('a guest browses', async ({ app, page }) => {
  await app.open();
  await app.openTab('Wallet');
  await captureScreen(page, 'wallet-guest');
  await app.pressButton('License store');
  await captureScreen(page, 'store-guest');
  await app.pressButton(/^Cart/);
  await captureScreen(page, 'store-cart-empty');
});

test('a first purchase', async ({ app, page, backend }) => {
  await app.open({ session: await insertAccount(backend.context) });
  await app.openTab('Wallet');
  await captureScreen(page, 'wallet-empty');
  await app.pressButton('Visit the store');
  await app.pressButton(/^Wild Turkey Permit/);
  await captureScreen(page, 'store-permit');
  await app.pressButton('Add to cart');
  await captureScreen(page, 'store-cart-blocked');
  await app.pressButton(/^Add Resident Hunting License/);
  await captureScreen(page, 'store-cart');
  await app.pressButton('Check out');
  await captureScreen(page, 'store-checkout');
  await payWithCard(app, page, 'Declined test card');
  await app.getText('Payment failed').waitFor();
  await captureScreen(page, 'store-declined');
  await app.pressButton(/^Pay \$/);
  await captureScreen(page, 'store-payment-sheet');
  backend.faultProxy.setFault({ kind: 'fail', requestPattern: 'GET /orders' });
  await app.pressButton('Confirm payment');
  await captureScreen(page, 'store-checking');
  backend.faultProxy.setFault(null);
  await app.getText('You’re all set').waitFor();
  await captureScreen(page, 'store-receipt-two-items');
});

test('the resident’s wallet', async ({ app, page, backend }) => {
  await app.open({ session: await logInAsResident(backend) });
  await app.getText('Active licenses').evaluate(heading => heading.scrollIntoView());
  await captureScreen(page, 'wallet-on-home');
  await app.pressButton('Buy a license');
  await captureScreen(page, 'store');
  await app.pressButton(/^Resident Combination License/);
  await captureScreen(page, 'store-overlap');
  await app.pressButton('Back');
  await app.pressButton(/^Resident Fishing License/);
  await captureScreen(page, 'store-product');
  await app.pressButton('Add to cart');
  await app.pressButton('Check out');
  await payWithCard(app, page);
  await app.getText('You’re all set').waitFor();
  await captureScreen(page, 'store-receipt');
  await app.pressButton('Show license');
  await captureScreen(page, 'wallet-license');
  await app.restart();
  await app.openTab('Wallet');
  await captureScreen(page, 'wallet');
  await app.goOffline();
  await app.pressButton(/^Wild Turkey Permit.*Expired/);
  await app.getText('Harvest limit').scrollIntoViewIfNeeded();
  await captureScreen(page, 'wallet-expired-offline');
});

test('unusual orders and licenses', async ({ app, page, backend }) => {
  const account = await insertAccount(backend.context);
  const buyer = createPurchaseDriver(backend, account);
  const products = (await backend.sendRequest('GET /products')).body;
  const line = { productId: products.find(({ code }) => code === 'TRAP-RES').id };
  await buyer.sendNotice(await buyer.placeOrder(line), { result: 'failed' });
  await buyer.sendNotice(await buyer.purchaseLines(line), { result: 'refunded' });
  const orders = [await buyer.placeOrder(line), await buyer.placeOrder(line)];
  for (const order of orders) await buyer.sendNotice(order);
  await insertLicense(backend.context, account, {
    productName: 'Nonresident Combination Hunting and Fishing License',
    holderName: 'Test Holder With-A-Long Double-Barreled Surname III',
    activity: 'combination',
    status: 'revoked',
  });

  await app.open({ session: account });
  await app.openTab('Wallet');
  await app.pressButton(/^Nonresident Combination/);
  await captureScreen(page, 'wallet-revoked');
  await app.pressButton('Back');
  await app.pressButton('Past orders');
  await captureScreen(page, 'store-orders');
  await app.pressButton(/refund due/);
  await captureScreen(page, 'store-refund-due');
});

test('the test payment page', async ({ page, backend }) => {
  const buyer = createPurchaseDriver(backend, await insertAccount(backend.context));
  const order = await buyer.placeOrder({ productId: (await insertProduct(backend.context)).id });
  await page.goto(order.paymentUrl);
  await page.screenshot({ path: 'out/screenshots/store-payment-page.png' });
});
