import { expect } from 'vitest';
import { insertProduct } from '../../../test/factories/store';
import { test } from '../../../test/support/purchaseTest';

test('two concurrently paid orders for one license issue it once, and one is a refund due', async ({
  buyer,
  line,
}) => {
  const orders = [await buyer.placeOrder(line), await buyer.placeOrder(line)];
  await Promise.all(orders.map(order => buyer.sendNotice(order)));

  const refundStatuses = (await buyer.listOrders()).map(order => order.lines[0].refundStatus);
  expect(refundStatuses.sort()).toEqual(['due', null]);
  expect(await buyer.listLicenses()).toHaveLength(1);
});

test('the buyer is emailed when a refund is due', async ({ backend, buyer, line }) => {
  const lateOrder = await buyer.placeOrder(line);
  await buyer.purchaseLines(line);
  await buyer.sendNotice(lateOrder);
  await expect
    .poll(() => backend.mailCatcher.messages.map(mail => mail.subject), { timeout: 30_000 })
    .toContainEqual(expect.stringContaining('A refund is due'));
});

test('a refund revokes the license', async ({ buyer, line }) => {
  await buyer.sendNotice(await buyer.purchaseLines(line), { result: 'refunded' });
  expect(await buyer.listLicenses()).toMatchObject([{ status: 'revoked' }]);
});

test('a refunded license can be bought again', async ({ buyer, line }) => {
  await buyer.sendNotice(await buyer.purchaseLines(line), { result: 'refunded' });
  await buyer.purchaseLines(line);
  expect(await buyer.listLicenses()).toMatchObject([{ status: 'revoked' }, { status: 'active' }]);
});

test('refunding only the unissued line keeps the rest of the order', async ({
  backend,
  buyer,
  line,
}) => {
  const otherProduct = await insertProduct(backend.context, { price: 900 });
  const order = await buyer.placeOrder(line, { productId: otherProduct.id });
  await buyer.purchaseLines(line);
  await buyer.sendNotice(order);
  await buyer.sendNotice(order, { result: 'refunded', amount: order.lines[0].price });

  expect(await buyer.getOrder(order)).toMatchObject({
    status: 'paid',
    lines: [{ refundStatus: 'refunded' }, { refundStatus: null }],
  });
  expect(await buyer.listLicenses()).toMatchObject([{ status: 'active' }, { status: 'active' }]);
});

test('a refund of any other amount is refused', async ({ buyer, line }) => {
  const order = await buyer.purchaseLines(line);
  const reply = await buyer.sendNotice(order, { result: 'refunded', amount: 1 });
  expect(reply.body.code).toBe('payment_amount_mismatch');
});

test('a second payment of one order is recorded once as a refund due', async ({
  backend,
  buyer,
  line,
}) => {
  const order = await buyer.purchaseLines(line);
  await buyer.sendNotice(order, { paymentRef: 'second' });
  await buyer.sendNotice(order, { paymentRef: 'second' });
  const payments = await backend.db.selectFrom('duplicatePayments').selectAll().execute();
  expect(payments).toMatchObject([{ paymentRef: 'second', refundStatus: 'due' }]);
});

test('refunding a second payment keeps the license', async ({ buyer, line }) => {
  const order = await buyer.purchaseLines(line);
  await buyer.sendNotice(order, { paymentRef: 'second' });
  await buyer.sendNotice(order, { paymentRef: 'second', result: 'refunded' });
  expect(await buyer.listLicenses()).toMatchObject([{ status: 'active' }]);
});

test('a full refund under an unknown reference revokes the license', async ({ buyer, line }) => {
  const order = await buyer.purchaseLines(line);
  await buyer.sendNotice(order, { paymentRef: 'refund-1', result: 'refunded' });
  expect(await buyer.listLicenses()).toMatchObject([{ status: 'revoked' }]);
});
