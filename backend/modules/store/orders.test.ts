import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { insertAccount } from '../../../test/factories/accounts';
import { insertProduct } from '../../../test/factories/store';
import { createPurchaseDriver } from '../../../test/support/createPurchaseDriver';
import { test } from '../../../test/support/purchaseTest';

test('twenty concurrent copies of an order and its notice make one order and one license', async ({
  buyer,
  line,
}) => {
  const orderId = randomUUID();
  const replies = await Promise.all(
    Array.from({ length: 20 }, async () => {
      const { body: order } = await buyer.sendOrder([line], orderId);
      return buyer.sendNotice(order);
    }),
  );
  expect(replies.map(reply => reply.status)).toEqual(Array(20).fill(204));
  expect(await buyer.listOrders()).toMatchObject([{ id: orderId, status: 'paid' }]);
  expect(await buyer.listLicenses()).toHaveLength(1);
});

test('a free license is issued without a payment', async ({ backend, buyer }) => {
  const product = await insertProduct(backend.context, { price: 0 });
  const order = await buyer.placeOrder({ productId: product.id });
  expect(order).toMatchObject({ status: 'paid', paymentUrl: null });
  expect(await buyer.listLicenses()).toMatchObject([{ number: order.lines[0].number }]);
});

test('a withdrawn product cannot be ordered', async ({ backend, buyer, line }) => {
  await backend.db.updateTable('products').set({ isOnSale: false }).execute();
  expect((await buyer.sendOrder([line])).body.code).toBe('store_product_unavailable');
});

test('an order needs a profile', async ({ backend, line }) => {
  const account = await insertAccount(backend.context, { fullName: null, dob: null });
  const reply = await createPurchaseDriver(backend, account).sendOrder([line]);
  expect(reply.body.code).toBe('store_profile_required');
});

test('cancelling fails a pending order', async ({ buyer, line }) => {
  const reply = await buyer.cancelOrder(await buyer.placeOrder(line));
  expect(reply.body).toMatchObject({ status: 'failed', paymentUrl: null });
});

test('cancelling leaves a paid order paid', async ({ buyer, line }) => {
  const reply = await buyer.cancelOrder(await buyer.purchaseLines(line));
  expect(reply.body.status).toBe('paid');
});

test('an order that is unpaid after a day reads as failed', async ({ backend, buyer, line }) => {
  const order = await buyer.placeOrder(line);
  backend.setTime(new Date(Date.now() + 25 * 3_600_000).toISOString());
  expect((await buyer.getOrder(order)).status).toBe('failed');
});

test('no route shows an order or license to another user', async ({ backend, buyer, line }) => {
  const order = await buyer.purchaseLines(line);
  const otherBuyer = createPurchaseDriver(backend, await insertAccount(backend.context));
  expect((await otherBuyer.getOrder(order)).code).toBe('not_found');
  expect(await otherBuyer.listOrders()).toEqual([]);
  expect(await otherBuyer.listLicenses()).toEqual([]);
});

test('another user cannot cancel an order', async ({ backend, buyer, line }) => {
  const order = await buyer.placeOrder(line);
  const otherBuyer = createPurchaseDriver(backend, await insertAccount(backend.context));
  expect((await otherBuyer.cancelOrder(order)).status).toBe(404);
  expect((await buyer.getOrder(order)).status).toBe('pending');
});
