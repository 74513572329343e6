import { residentLogin, TEST_PASSWORD } from '../../dev/sample/testLogins';
import { expect, test } from '../support/browserTest';
import { captureScreen } from './captureScreen';

test.use({ hasSample: true });

test('position picker', async ({ app, backend, page }) => {
  const body = { email: residentLogin.email, password: TEST_PASSWORD };
  const { body: session } = await backend.sendRequest('POST /auth/login', { body });
  await app.open({ session, location: 'denied' });
  await app.pressButton(/^Tag a turkey/);
  await app.pressButton('Drop a pin');
  await page.frameLocator('iframe').locator('#map[aria-busy="false"]').waitFor();
  await captureScreen(page, 'picker-empty');
  await page.getByRole('searchbox').fill('range');
  await captureScreen(page, 'picker-search');
  await app.pressButton(/^Rangeley Plantation/);
  await expect(app.getText('Near Rangeley Plantation')).toBeVisible();
  await captureScreen(page, 'picker-chosen');
});

test('failed and reloaded map', async ({ app, page }) => {
  await page.route('**/map/index.html', route => route.fulfill({ status: 500, body: 'Failed' }));
  await app.open();
  await app.openTab('Map');
  await expect(app.getText('The map stopped working')).toBeVisible();
  await captureScreen(page, 'map-failed');
  await page.unrouteAll();
  await app.pressButton('Reload map');
  await page.frameLocator('iframe').locator('#map[aria-busy="false"]').waitFor();
  await captureScreen(page, 'map-reloaded');
});
