import { expect } from 'vitest';
import { insertAccount } from '../../../test/factories/accounts';
import { insertProduct } from '../../../test/factories/store';
import {
  boatRegistrationProduct,
  buildVehicleDetails,
  insertVehicle,
} from '../../../test/factories/vehicles';
import { createPurchaseDriver } from '../../../test/support/createPurchaseDriver';
import { test as purchaseTest } from '../../../test/support/purchaseTest';

/** 60 days after the tests' date. */
const DUE_EXPIRY = '2027-06-30';

const test = purchaseTest.extend({
  account: async ({ backend }, provide) => {
    backend.setTime('2027-05-01T16:00:00Z');
    await provide(await insertAccount(backend.context));
  },
  /** Resolves to the order line that registers or renews the new boat. */
  insertBoat: async ({ backend: { context }, account }, provide) => {
    const { id: productId } = await insertProduct(context, boatRegistrationProduct);
    await provide(async overrides => {
      const { id: vehicleId } = await insertVehicle(context, account, overrides);
      return { productId, vehicleId };
    });
  },
});

test('an unpaid order makes a draft pending', async ({ buyer, insertBoat }) => {
  await buyer.placeOrder(await insertBoat());
  expect(await buyer.listVehicles()).toMatchObject([{ status: 'pending_payment', decal: null }]);
});

test('a failed payment returns a vehicle to draft', async ({ buyer, insertBoat }) => {
  await buyer.sendNotice(await buyer.placeOrder(await insertBoat()), { result: 'failed' });
  expect(await buyer.listVehicles()).toMatchObject([{ status: 'draft' }]);
});

test('a payment issues a decal and an expiry', async ({ buyer, insertBoat }) => {
  await buyer.purchaseLines(await insertBoat());
  expect(await buyer.listVehicles()).toMatchObject([
    { status: 'registered', decal: expect.stringMatching(/^ME \d{6}$/), expires: '2028-04-30' },
  ]);
});

test('renewal is refused 61 days before expiry, with the date on which it opens', async ({
  buyer,
  insertBoat,
}) => {
  const reply = await buyer.sendOrder([await insertBoat({ expires: '2027-07-01' })]);
  expect(reply.body.message).toBe('Renewal opens on May 2, 2027.');
});

test('a renewal 60 days early loses no days', async ({ buyer, insertBoat }) => {
  await buyer.purchaseLines(await insertBoat({ expires: DUE_EXPIRY }));
  expect(await buyer.listVehicles()).toMatchObject([{ expires: '2028-06-30' }]);
});

test('a renewal after expiry runs from the day of payment', async ({ buyer, insertBoat }) => {
  await buyer.purchaseLines(await insertBoat({ expires: '2026-09-30' }));
  expect(await buyer.listVehicles()).toMatchObject([{ expires: '2028-04-30' }]);
});

test.for([[[]], [['failed']], [['paid', 'refunded']]])(
  'a renewal with the notices %j leaves the current registration unchanged',
  async ([results], { buyer, insertBoat }) => {
    const line = await insertBoat({ expires: DUE_EXPIRY });
    const originalVehicles = await buyer.listVehicles();
    const order = await buyer.placeOrder(line);
    for (const result of results) await buyer.sendNotice(order, { result });
    expect(await buyer.listVehicles()).toEqual(originalVehicles);
  },
);

test('a second paid renewal adds no term and is a refund due', async ({ buyer, insertBoat }) => {
  const line = await insertBoat({ expires: DUE_EXPIRY });
  const lateOrder = await buyer.placeOrder(line);
  await buyer.purchaseLines(line);
  await buyer.sendNotice(lateOrder);
  expect(await buyer.listVehicles()).toMatchObject([{ expires: '2028-06-30' }]);
  expect((await buyer.getOrder(lateOrder)).lines).toMatchObject([{ refundStatus: 'due' }]);
});

test('a late payment for a deleted draft is a refund due', async ({
  backend,
  account: { token },
  buyer,
  insertBoat,
}) => {
  const line = await insertBoat();
  const order = await buyer.placeOrder(line);
  await buyer.cancelOrder(order);
  await backend.sendRequest(`DELETE /vehicles/${line.vehicleId}`, { token });
  await buyer.sendNotice(order);
  expect((await buyer.getOrder(order)).lines).toMatchObject([{ refundStatus: 'due' }]);
});

test('a draft can be edited', async ({ backend, account: { token }, buyer, insertBoat }) => {
  const { vehicleId } = await insertBoat({ serial: 'ABC12345' });
  const body = buildVehicleDetails({ serial: 'ABC12345', lengthFt: 18 });
  await backend.sendRequest(`PUT /vehicles/${vehicleId}`, { token, body });
  expect(await buyer.listVehicles()).toMatchObject([body]);
});

test.for(['PUT', 'DELETE'])(
  '%s is refused for a registered vehicle',
  async (method, { backend, account: { token }, insertBoat }) => {
    const { vehicleId } = await insertBoat({ expires: DUE_EXPIRY });
    const request = { token, body: buildVehicleDetails() };
    const reply = await backend.sendRequest(`${method} /vehicles/${vehicleId}`, request);
    expect(reply.body.code).toBe('vehicle_not_draft');
  },
);

test('no route reaches another user’s vehicle', async ({ backend, insertBoat }) => {
  const line = await insertBoat();
  const { token } = await insertAccount(backend.context);
  const otherBuyer = createPurchaseDriver(backend, { token });
  const path = `/vehicles/${line.vehicleId}`;
  const body = buildVehicleDetails();

  expect(await otherBuyer.listVehicles()).toEqual([]);
  expect((await otherBuyer.sendOrder([line])).body.code).toBe('vehicle_missing');
  expect((await backend.sendRequest(`PUT ${path}`, { token, body })).status).toBe(404);
  expect((await backend.sendRequest(`DELETE ${path}`, { token })).status).toBe(404);
});
