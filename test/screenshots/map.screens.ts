import { expect, test } from '../support/browserTest';
import { captureScreen } from './captureScreen';

test.use({ hasSample: true });

const BOSTON = { lat: 42.36, lng: -71.06 };

async function openMap({ app, page }, settings = {}) {
  await app.open(settings);
  await app.openTab('Map');
  await page.frameLocator('iframe[title="Map"]').locator('#map[aria-busy="false"]').waitFor();
}

test('map, filters, list and search', async ({ app, page }) => {
  await openMap({ app, page });
  await expect(app.getText('places within 25 km')).toBeVisible();
  await captureScreen(page, 'map-nearby');

  await app.pressButton(/^Radius/);
  await captureScreen(page, 'map-radius');
  await app.pressButton('Close');

  await app.pressButton(/^Stocking filters/);
  await page.getByRole('checkbox', { name: 'Brook trout' }).click();
  await captureScreen(page, 'map-stocking-filters');
  await app.pressButton('Close');

  await app.pressButton('Show list');
  await captureScreen(page, 'map-list');

  await app.pressButton(/^Layers/);
  const hiddenLayers = page.getByRole('dialog').getByRole('checkbox', { checked: false });
  await hiddenLayers.first().click();
  await captureScreen(page, 'map-layers');
  while (await hiddenLayers.count()) await hiddenLayers.first().click();
  await app.pressButton('Close');
  await captureScreen(page, 'map-list-all-layers');

  await app.pressButton('Show map');
  await page.mouse.move(40, 200);
  await page.mouse.down();
  await page.mouse.move(100, 260, { steps: 5 });
  await page.mouse.up();
  await expect(app.getText('Search this area')).toBeVisible();
  await captureScreen(page, 'map-panned-all-layers');

  await page.getByRole('searchbox').fill('long');
  await captureScreen(page, 'map-search');
  await page.getByRole('searchbox').fill('zzzz');
  await captureScreen(page, 'map-search-no-match');

  await app.openTab('Home');
  await captureScreen(page, 'map-home-near-you');
});

test('without a location', async ({ app, page }) => {
  await openMap({ app, page }, { location: 'denied' });
  await captureScreen(page, 'map-no-location');
  await app.pressButton('Use my location');
  await app.pressButton('Show list');
  await captureScreen(page, 'map-list-location-blocked');
  await app.pressButton('Search by town');
  await captureScreen(page, 'map-choose-town');
  await page.getByRole('searchbox', { name: 'Search for a town' }).fill('fort kent');
  await app.pressButton(/^Fort Kent/);
  await app.pressButton('Show map');
  await app.pressButton(/^Radius/);
  await page.getByRole('radio', { name: '5 km', exact: true }).click();
  await app.goOffline();
  await captureScreen(page, 'map-empty-radius-offline');
  await app.pressButton(/^Distances from/);
  await captureScreen(page, 'map-origin');
  await app.pressButton('Close');
  await app.openTab('Home');
  await captureScreen(page, 'map-home-near-town');
});

test('outside the state, and with a failing API', async ({ app, backend, page }) => {
  backend.faultProxy.setFault({ kind: 'fail' });
  await openMap({ app, page }, { position: BOSTON });
  await captureScreen(page, 'map-not-downloaded');
  backend.faultProxy.setFault(null);
  await app.pressButton('Try again');
  await expect(app.getText('You are outside Maine')).toBeVisible();
  await captureScreen(page, 'map-outside-state');

  backend.faultProxy.setFault({ kind: 'fail' });
  await app.setDevice({ position: { lat: 44.3106, lng: -69.7795 }, accuracyMeters: 3000 });
  await app.restart();
  await app.openTab('Map');
  await expect(app.getText('Could not update')).toBeVisible();
  await captureScreen(page, 'map-approximate-update-failed');
});
