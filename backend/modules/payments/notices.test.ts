import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { signNotice } from '../../../dev/cashier/signNotice';
import { defaultSettings } from '../../../dev/defaultSettings';
import { insertProduct } from '../../../test/factories/store';
import { test } from '../../../test/support/purchaseTest';

const secret = defaultSettings.PAYMENT_NOTICE_SECRET;
const waitOptions = { timeout: 30_000 };

const invalidRequestBuilders = {
  'no signature': notice => ({ body: notice }),
  'another secret': notice => signNotice(`whsec_${'A'.repeat(32)}`, notice),
  'an old timestamp': notice => signNotice(secret, notice, new Date(Date.now() - 3_600_000)),
  'a changed body': notice => ({
    ...signNotice(secret, { ...notice, result: 'failed' }),
    body: JSON.stringify(notice),
  }),
};

test.for(Object.entries(invalidRequestBuilders))(
  'a notice with %s issues nothing',
  async ([, buildRequest], { backend, buyer, line }) => {
    const { id: orderId, total: amount } = await buyer.placeOrder(line);
    const request = buildRequest({ orderId, amount, paymentRef: 'ref', result: 'paid' });
    expect((await backend.sendRequest('POST /payments/notice', request)).status).toBe(401);
    expect(await buyer.listLicenses()).toEqual([]);
  },
);

test('a wrong amount issues nothing', async ({ buyer, line }) => {
  const order = await buyer.placeOrder(line);
  const reply = await buyer.sendNotice(order, { amount: order.total - 1 });
  expect(reply.body.code).toBe('payment_amount_mismatch');
  expect(await buyer.listLicenses()).toEqual([]);
});

test('the outcome does not depend on the sequence or repetition of notices', async ({
  backend,
  buyer,
}) => {
  const precedence = ['refunded', 'paid', 'failed'];
  const sequences = fc.array(fc.constantFrom(...precedence), { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(sequences, async results => {
    const { id: productId } = await insertProduct(backend.context);
    const order = await buyer.placeOrder({ productId });
    for (const result of results) await buyer.sendNotice(order, { result });

    const expectedStatus = precedence.find(result => results.includes(result));
    const activeLicenses = (await buyer.listLicenses()).filter(
      license => license.productId === productId && license.status === 'active',
    );
    expect((await buyer.getOrder(order)).status).toBe(expectedStatus);
    expect(activeLicenses).toHaveLength(expectedStatus === 'paid' ? 1 : 0);
  });
  await fc.assert(property, { numRuns: 25 });
});

test('a late payment of a cancelled order issues its license', async ({ buyer, line }) => {
  const order = await buyer.placeOrder(line);
  await buyer.cancelOrder(order);
  await buyer.sendNotice(order);
  expect(await buyer.listLicenses()).toMatchObject([{ status: 'active' }]);
});

test('the receipt is emailed with the license number', async ({
  backend,
  account,
  buyer,
  line,
}) => {
  await buyer.purchaseLines(line);
  const [{ number }] = await buyer.listLicenses();
  await expect
    .poll(() => backend.mailCatcher.messages, waitOptions)
    .toMatchObject([{ to: account.user.email, text: expect.stringContaining(number) }]);
});

test('with SMTP down the purchase succeeds and the receipt goes later', async ({
  backend: { db, mailCatcher },
  buyer,
  line,
}) => {
  mailCatcher.setAvailable(false);
  await buyer.purchaseLines(line);
  expect(await buyer.listLicenses()).toHaveLength(1);
  const failedJobs = sql`select from graphile_worker.jobs where last_error is not null`;
  await vi.waitUntil(async () => (await failedJobs.execute(db)).rows.length > 0, waitOptions);

  mailCatcher.setAvailable(true);
  await expect.poll(() => mailCatcher.messages, waitOptions).toHaveLength(1);
});
