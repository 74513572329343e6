import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  buildLicense,
  buildProduct,
  huntingLicenseProduct,
  insertLicense,
  insertProduct,
  turkeyPermitProduct,
} from '../../factories/store';
import { createPurchaseDriver } from '../../support/createPurchaseDriver';
import { describeContract } from '../../support/describeContract';

async function addProduct({ context, records }, overrides = {}) {
  const product = buildProduct(overrides);
  if (context) await insertProduct(context, product);
  else records.products.set(product.id, product);
  return { productId: product.id };
}

describeContract('the store', test => {
  test('lists unexpired products to a guest', async ({ server, sendRequest }) => {
    const { productId } = await addProduct(server);
    await addProduct(server, { validFrom: '2020-01-01', validTo: '2020-12-31' });
    expect((await sendRequest('GET /products')).body).toMatchObject([{ id: productId }]);
  });

  test('ignores the app’s own prices and its claim of "paid"', async ({ server, account }) => {
    const lines = [{ ...(await addProduct(server)), price: 0 }];
    const body = { id: randomUUID(), lines, total: 0, status: 'paid', paymentRef: 'claimed' };
    const reply = await server.sendRequest('POST /orders', { token: account.token, body });
    expect(reply.body).toMatchObject({ total: 2600, status: 'pending', paymentRef: null });
    expect(await createPurchaseDriver(server, account).listLicenses()).toEqual([]);
  });

  test('answers a replay with the same order', async ({ server, account }) => {
    const buyer = createPurchaseDriver(server, account);
    const line = await addProduct(server);
    const order = await buyer.placeOrder(line);
    expect((await buyer.sendOrder([line], order.id)).body).toEqual(order);
  });

  test('refuses another user’s order id', async ({ server, account, signUp }) => {
    const line = await addProduct(server);
    const order = await createPurchaseDriver(server, account).placeOrder(line);
    const reply = await createPurchaseDriver(server, await signUp()).sendOrder([line], order.id);
    expect(reply.status).toBe(409);
  });

  test('rechecks eligibility', async ({ server, account }) => {
    const line = await addProduct(server, { residency: 'nonresident' });
    const reply = await createPurchaseDriver(server, account).sendOrder([line]);
    expect(reply.body.code).toBe('store_nonresident_only');
  });

  test('names the license that a permit lacks', async ({ server, account }) => {
    await addProduct(server, huntingLicenseProduct);
    const line = await addProduct(server, turkeyPermitProduct);
    const reply = await createPurchaseDriver(server, account).sendOrder([line]);
    expect(reply.body.message).toContain('Resident Hunting License');
  });

  test('lists a license to its holder only', async ({ server, account, signUp }) => {
    const license = buildLicense({ userId: account.userId });
    if (server.context) await insertLicense(server.context, account, license);
    else server.records.licenses.set(license.id, license);
    expect(await createPurchaseDriver(server, account).listLicenses()).toEqual([license]);
    expect(await createPurchaseDriver(server, await signUp()).listLicenses()).toEqual([]);
  });
});
