import { insertAccount } from '../factories/accounts';
import { insertLicense } from '../factories/store';
import { HUNT_MORNING, springPermit } from '../factories/tags';
import { expect, test } from '../support/browserTest';

const getMap = page => page.getByRole('dialog').frameLocator('iframe').locator('#map');

test.beforeEach(async ({ app, backend, page }) => {
  backend.setTime(HUNT_MORNING);
  const account = await insertAccount(backend.context);
  await insertLicense(backend.context, account, springPermit);
  await app.open({ session: account, time: HUNT_MORNING, location: 'denied' });
  await app.pressButton(/^Tag a turkey/);
  await app.pressButton('Drop a pin');
  await expect(getMap(page)).toHaveAttribute('aria-busy', 'false');
});

test('the picker confirms nothing until the user taps a spot', async ({ page }) => {
  const confirmButton = page.getByRole('button', { name: 'Use this spot' });
  await expect(confirmButton).toBeDisabled();
  await getMap(page).click();
  await expect(confirmButton).toBeEnabled();
});

test('the picker warns when a pan leaves the pin outside the state', async ({ app, page }) => {
  await page.mouse.move(100, 200);
  await page.mouse.down();
  await page.mouse.move(250, 450, { steps: 4 });
  await page.mouse.up();
  await expect(app.getText('Outside Maine')).toBeVisible();
});
