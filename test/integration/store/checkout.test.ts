import { expect, vi } from 'vitest';
import { StorageError } from '../../../src/stores/persistence/StorageError';
import { submitPaymentPage } from '../../support/paymentPage';
import { pollOptions, test } from './phoneTest';

test('a purchase moves the license from the cart to the wallet', async ({ services, line }) => {
  const { cart, checkout, licenses } = services.store;
  await cart.addProducts([line.productId]);
  await checkout.purchaseLines([line]);
  expect(licenses.getData()).toMatchObject([line]);
  expect(cart.getActiveStore().getValue()).toEqual([]);
});

test('a double tap makes one order', async ({ services, buyer, line }) => {
  const { purchaseLines } = services.store.checkout;
  await Promise.all([purchaseLines([line]), purchaseLines([line])]);
  expect(await buyer.listOrders()).toHaveLength(1);
});

test('a retry after a lost reply reuses the order', async ({ backend, services, buyer, line }) => {
  const { purchaseLines } = services.store.checkout;
  backend.faultProxy.setFault({
    kind: 'dropReply',
    requestPattern: 'POST /orders',
    repeatCount: 1,
  });
  await expect(purchaseLines([line])).rejects.toMatchObject({ failure: 'unreachable' });
  await purchaseLines([line]);
  expect(await buyer.listOrders()).toMatchObject([{ status: 'paid' }]);
});

test('an attempt after a cancellation gets a new order', async ({
  services,
  device,
  buyer,
  line,
}) => {
  vi.spyOn(device, 'pay').mockResolvedValueOnce('cancelled');
  await services.store.checkout.purchaseLines([line]);
  await services.store.checkout.purchaseLines([line]);
  expect(await buyer.listOrders()).toMatchObject([{ status: 'paid' }, { status: 'failed' }]);
});

test('a `pay` that reports "paid" without a notice leaves the order pending', async ({
  services,
  device,
  buyer,
  line,
}) => {
  device.pay = async () => 'paid';
  const { order } = await services.store.checkout.purchaseLines([line]);
  expect(order.status).toBe('pending');
  expect(await buyer.listLicenses()).toEqual([]);
});

test.for(['GET /orders', 'GET /licenses'])(
  'a failed %s keeps checking until the license arrives',
  async (requestPattern, { backend, services: { store }, line }) => {
    backend.faultProxy.setFault({ kind: 'fail', requestPattern });
    expect((await store.checkout.purchaseLines([line])).order.status).toBe('pending');
    backend.faultProxy.setFault(null);
    await expect.poll(store.licenses.getData, pollOptions).toMatchObject([line]);
  },
);

test('after a payment and a kill, the next launch completes the purchase', async ({
  services,
  device,
  restartApp,
  line,
}) => {
  await services.store.cart.addProducts([line.productId]);
  device.pay = vi.fn(() => new Promise(() => {}));
  void services.store.checkout.purchaseLines([line]);
  const [{ paymentUrl }] = await vi.waitUntil(() => device.pay.mock.lastCall, pollOptions);
  await submitPaymentPage(paymentUrl);

  const { store } = await restartApp();
  await expect.poll(store.orderTracker.openOrders.getValue, pollOptions).toEqual([]);
  expect(store.licenses.getData()).toMatchObject([line]);
  expect(store.cart.getActiveStore().getValue()).toEqual([]);
});

test('payment does not start when the order id cannot be saved', async ({
  services,
  device,
  buyer,
  line,
}) => {
  device.storage.isFull = true;
  await expect(services.store.checkout.purchaseLines([line])).rejects.toThrow(StorageError);
  expect(await buyer.listOrders()).toEqual([]);
});

test('a delayed "pending" reply does not hide a receipt', async ({ services: { store }, line }) => {
  const { order } = await store.checkout.purchaseLines([line]);
  await store.orderTracker.recordOrder({ ...order, status: 'pending' });
  expect(store.orders.getData()).toMatchObject([{ status: 'paid' }]);
});
