import { expect } from 'vitest';
import { buildReturnUrl } from '../../../dev/cashier/renderPaymentPage';
import { createPay } from '../../../src/device/createPay';
import { createPayWithBrowser, submitPaymentPage } from '../../support/paymentPage';
import { test as purchaseTest } from '../../support/purchaseTest';

const test = purchaseTest.extend({
  order: async ({ buyer, line }, provide) => {
    const order = await buyer.placeOrder(line);
    await provide({ ...order, fetchStatus: async () => (await buyer.getOrder(order)).status });
  },
});

test('a good card is paid, and issues the license', async ({ buyer, order }) => {
  const pay = createPayWithBrowser(submitPaymentPage);
  expect(await pay(order)).toBe('paid');
  expect(await buyer.listLicenses()).toHaveLength(1);
});

test('a declined card fails the order', async ({ order }) => {
  const pay = createPayWithBrowser(url => submitPaymentPage(url, 'Declined test card'));
  expect(await pay(order)).toBe('failed');
  expect(await order.fetchStatus()).toBe('failed');
});

test('an abandoned page is cancelled', async ({ order }) => {
  const pay = createPayWithBrowser(async url => void (await fetch(url)));
  expect(await pay(order)).toBe('cancelled');
});

test('a payment is found when the user returns by hand', async ({ order }) => {
  const pay = createPayWithBrowser(async url => void (await submitPaymentPage(url)));
  expect(await pay(order)).toBe('paid');
});

test('a delayed notice does not turn a payment into a cancellation', async ({ order }) => {
  const pay = createPayWithBrowser(async () => buildReturnUrl(order.id, 'paid'));
  expect(await pay(order)).toBe('paid');
});

test('the backend’s status outranks the return link', async ({ order }) => {
  const pay = createPayWithBrowser(async url => {
    await submitPaymentPage(url, 'Declined test card');
    return buildReturnUrl(order.id, 'paid');
  });
  expect(await pay(order)).toBe('failed');
});

test('a phone without a browser fails the payment', async ({ order }) => {
  const subscribe = () => () => {};
  const pay = createPay({
    openUrl: () => Promise.reject(new Error('No activity found')),
    subscribeToLinks: subscribe,
    subscribeToForeground: subscribe,
  });
  expect(await pay(order)).toBe('failed');
});

test('the payment page refuses a link with a changed amount', async ({ order }) => {
  const response = await fetch(order.paymentUrl.replace(`amount=${order.total}`, 'amount=1'));
  expect(response.status).toBe(403);
});
