import { insertAccount } from '../factories/accounts';
import { insertProduct } from '../factories/store';
import { boatRegistrationProduct, insertVehicle } from '../factories/vehicles';
import { test } from '../support/browserTest';
import { logInAsResident } from '../support/logInAsResident';
import { payWithCard } from '../support/storeSteps';
import { fillVehicleForm, openVehicles } from '../support/vehicleSteps';
import { captureScreen } from './captureScreen';

test.use({ hasSample: true });

test('a renewal', async ({ app, page, backend }) => {
  await app.open({ session: await logInAsResident(backend) });
  await openVehicles(app);
  await captureScreen(page, 'vehicles');
  await app.pressButton(/^2022 Polaris/);
  await captureScreen(page, 'vehicles-decal');
  await app.pressButton('Back');
  await app.pressButton(/^2019 Lund/);
  await app.goOffline();
  await captureScreen(page, 'vehicles-due-offline');
  await app.goOnline();
  await app.pressButton('Renew');
  await captureScreen(page, 'vehicles-renew');
  await payWithCard(app, page);
  await app.getText('You’re all set').waitFor();
  await captureScreen(page, 'vehicles-receipt');
});

test('a first boat', async ({ app, page, backend }) => {
  const largeBoatProduct = { ...boatRegistrationProduct, name: 'Boat Over 115 HP', price: 6500 };
  await insertProduct(backend.context, largeBoatProduct);
  await app.open({ session: await insertAccount(backend.context) });
  await openVehicles(app);
  await captureScreen(page, 'vehicles-empty');
  await app.pressButton('Add a boat or vehicle');
  await captureScreen(page, 'vehicles-form');
  await app.pressButton('Save and continue');
  await captureScreen(page, 'vehicles-form-errors');
  await fillVehicleForm(page);
  await app.pressButton('Save and continue');
  await page.getByRole('radio', { name: /^Boat Registration/ }).click();
  await captureScreen(page, 'vehicles-register');
  await app.pressButton('Back');
  await app.pressButton(/^2019 Lund/);
  await captureScreen(page, 'vehicles-draft');
});

test('an expired registration', async ({ app, page, backend }) => {
  const account = await insertAccount(backend.context);
  const atv = { type: 'atv', make: 'Honda', model: 'Rancher', lengthFt: null, propulsion: null };
  await insertVehicle(backend.context, account, { ...atv, expires: '2024-06-30' });
  await app.open({ session: account });
  await openVehicles(app);
  await app.pressButton(/^2019 Honda/);
  await captureScreen(page, 'vehicles-expired');
});
