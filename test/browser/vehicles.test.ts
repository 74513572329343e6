import { insertAccount } from '../factories/accounts';
import { insertProduct } from '../factories/store';
import { boatRegistrationProduct, insertVehicle } from '../factories/vehicles';
import { test as browserTest, expect } from '../support/browserTest';
import { payWithCard } from '../support/storeSteps';
import { fillVehicleForm, openVehicles } from '../support/vehicleSteps';

const time = '2027-06-01T16:00:00Z';

const test = browserTest.extend({
  session: async ({ backend }, provide) => {
    backend.setTime(time);
    await insertProduct(backend.context, boatRegistrationProduct);
    await provide(await insertAccount(backend.context));
  },
});

test('acceptance 10: a boat without a length shows a field error', async ({
  app,
  page,
  backend,
  session,
}) => {
  await app.open({ session, time });
  await openVehicles(app);
  await app.pressButton('Add a boat or vehicle');
  await fillVehicleForm(page, { 'Length in feet': '' });
  await app.pressButton('Save and continue');

  await expect(page.getByRole('alert')).toContainText('Enter the boat’s length in feet.');
  expect(await backend.db.selectFrom('vehicles').select('id').execute()).toEqual([]);
});

test('a new boat gets a decal that shows offline', async ({ app, page, session }) => {
  await app.open({ session, time });
  await openVehicles(app);
  await app.pressButton('Add a boat or vehicle');
  await fillVehicleForm(page);
  await app.pressButton('Save and continue');
  await payWithCard(app, page);
  const decal = await app.getText(/^ME \d{6}$/).textContent();
  await expect(app.getText('You’re all set')).toBeVisible();

  await app.goOffline();
  await app.restart();
  await openVehicles(app);
  await app.pressButton(/^2019 Lund Fury/);
  await expect(app.getText('Expires May 31')).toBeVisible();
  await expect(app.getText(decal)).toBeVisible();
});

test('a renewal due on Home extends the term', async ({ app, page, backend, session }) => {
  await insertVehicle(backend.context, session, { expires: '2027-06-30' });
  await app.open({ session, time });
  await app.pressButton('Renew');
  await payWithCard(app, page);
  await app.pressButton('Show decal');
  await expect(app.getText('Valid through Jun 30, 2028')).toBeVisible();
});

test('offline, the list shows its cache time and disables adding and renewing', async ({
  app,
  page,
  backend,
  session,
}) => {
  await insertVehicle(backend.context, session, { expires: '2027-06-30' });
  await app.open({ session, time });
  await openVehicles(app);
  await expect(app.getText('2019 Lund Fury')).toBeVisible();
  await app.goOffline();

  await expect(app.getText(/^Updated today at/)).toBeVisible();
  await expect(app.getText('Adding, changing and renewing need a connection.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add a boat or vehicle' })).toBeDisabled();
  await app.pressButton(/^2019 Lund Fury/);
  await expect(page.getByRole('button', { name: 'Renew', exact: true })).toBeDisabled();
});

test.describe('a draft', () => {
  test.beforeEach(async ({ app, backend, session }) => {
    await insertVehicle(backend.context, session);
    await app.open({ session, time });
    await openVehicles(app);
    await app.pressButton(/^2019 Lund Fury/);
  });

  test('can be edited', async ({ app, page }) => {
    await app.pressButton('Edit draft');
    await page.getByRole('textbox', { name: 'Model' }).fill('Rebel');
    await app.pressButton('Save');
    await expect(page.getByRole('heading', { name: '2019 Lund Rebel' })).toBeVisible();
  });

  test('stays open when its form is closed during a slow save', async ({ app, page }) => {
    await page.route('**/vehicles/*', async route => {
      await app.pressButton('Back');
      await route.continue();
    });
    await app.pressButton('Edit draft');
    await page.getByRole('textbox', { name: 'Model' }).fill('Rebel');
    await app.pressButton('Save');
    await expect(app.getText('2019 Lund Rebel')).toBeVisible();
    await app.pressButton('Edit draft');
    await expect(page.getByRole('textbox', { name: 'Model' })).toHaveValue('Rebel');
  });

  test('can be deleted', async ({ app }) => {
    await app.pressButton('Delete draft');
    await app.pressButton('Delete');
    await expect(app.getText('Nothing registered yet')).toBeVisible();
  });
});
