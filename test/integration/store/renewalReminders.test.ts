import { expect, vi } from 'vitest';
import { insertProduct } from '../../factories/store';
import { boatRegistrationProduct, insertVehicle } from '../../factories/vehicles';
import { signUpWithProfile } from '../../support/describeContract';
import { test as phoneTest, pollOptions } from './phoneTest';

function listFireTimes(device) {
  return [...device.scheduledNotifications.values()].map(({ fireAt }) => fireAt.toISOString());
}

const test = phoneTest.extend({
  account: async ({ backend, device }, provide) => {
    backend.setTime('2027-06-01T16:00:00Z');
    device.getCurrentTime = backend.context.getCurrentTime;
    await provide(await signUpWithProfile(backend));
  },
  boat: async ({ backend, account, device, services }, provide) => {
    const boat = await insertVehicle(backend.context, account, { expires: '2027-06-30' });
    await services.vehicles.list.refresh();
    await vi.waitUntil(() => device.scheduledNotifications.size === 2, pollOptions);
    await provide(boat);
  },
});

test('future reminders are scheduled for 9 am in the region', ({ boat, device }) => {
  expect([...device.scheduledNotifications.values()]).toMatchObject([
    { fireAt: new Date('2027-06-16T13:00:00Z'), body: expect.stringContaining(boat.make) },
    { fireAt: new Date('2027-06-30T13:00:00Z') },
  ]);
});

test('a renewal moves the reminders to the new term', async ({
  backend,
  boat,
  device,
  services,
}) => {
  const product = await insertProduct(backend.context, boatRegistrationProduct);
  await services.store.checkout.purchaseLines([{ productId: product.id, vehicleId: boat.id }]);
  await expect
    .poll(() => listFireTimes(device), pollOptions)
    .toEqual(['2028-05-01', '2028-06-16', '2028-06-30'].map(date => `${date}T13:00:00.000Z`));
});

test('signing out cancels the reminders', async ({ boat, device, services }) => {
  await services.session.signOut();
  await expect
    .poll(async () => (await device.notifications.getScheduledIds()).join(), pollOptions)
    .not.toContain(boat.id);
});
