import { AUGUSTA, GREENVILLE, offsetNorth } from '../factories/places';
import { expect, test } from '../support/mapTest';

test('acceptance 1: with location denied, the map shows the state and prompts for a town', async ({
  app,
  map,
  page,
}) => {
  await map.insertWater('Kittery Pond', 0, { lat: 43.15, lng: -70.72 });
  await map.insertWater('Madawaska Pond', 0, { lat: 47.3, lng: -68.3 });

  await map.open({ location: 'denied' });

  await expect(page.getByRole('button', { name: 'Search by town' })).toBeVisible();
  await expect(map.getPin('Kittery Pond')).toBeInViewport();
  await expect(map.getPin('Madawaska Pond')).toBeInViewport();

  await app.pressButton('Search by town');
  await page.getByRole('searchbox', { name: 'Search for a town' }).fill('kitery');
  await app.pressButton(/^Kittery/);

  await map.expectRowNames(['Kittery Pond']);
});

test('Home gives the reason before it asks for location, then lists three waters', async ({
  app,
  map,
}) => {
  for (const distanceKm of [70, 2, 90, 8]) await map.insertWater(`Pond ${distanceKm}`, distanceKm);
  await app.open({ location: 'ask', time: '2027-01-15T15:00:00Z' });
  await expect(app.getText(/use your location to sort by distance/)).toBeVisible();

  await app.pressButton('Use my location');

  await map.expectRowNames(['Pond 2', 'Pond 8', 'Pond 70']);
});

test('a blocked permission leads to the system settings', async ({ app, map }) => {
  await map.open({ location: 'denied' });

  await app.pressButton('Use my location');
  await app.pressButton('Open settings');

  expect((await app.getDeviceLog()).openedUrls).toEqual(['app-settings:']);
});

test('the map draws while the phone is still searching for a fix', async ({ map, page }) => {
  await map.insertWater('Mill Pond', 2);

  await map.open({ location: 'searching' });

  await expect(page.getByRole('heading', { name: 'Finding your location…' })).toBeVisible();
  await expect(map.getPin('Mill Pond')).toBeVisible();
});

test('a town from the search replaces the fix until the user returns to it', async ({
  app,
  map,
}) => {
  await map.insertWater('Mill Pond', 2);
  await map.insertWater('Wilson Pond', 0, { ...GREENVILLE, lng: -69.5 });
  await map.open();

  await map.searchBox.fill('greenville');
  await app.pressButton(/^Greenville/);
  await map.expectRowNames(['Wilson Pond']);

  await app.pressButton('Distances from: Greenville');
  await app.pressButton('Use my location');
  await map.expectRowNames(['Mill Pond']);
});

test('after a sync at Augusta, the list is right offline in Greenville', async ({
  app,
  map,
  page,
}) => {
  await map.insertWater('Mill Pond', 2);
  await map.insertWater('Prong Pond', 0, { ...GREENVILLE, lat: 45.55 });
  await map.insertWater('Wilson Pond', 0, { ...GREENVILLE, lng: -69.52 });
  await map.open();
  await map.expectRowNames(['Mill Pond']);
  await app.pressButton('Show list');

  await app.goOffline();
  await app.restart();
  await app.setDevice({ position: GREENVILLE });
  await app.openTab('Map');

  await map.expectRowNames(['Wilson Pond', 'Prong Pond']);
  await expect(page.getByRole('status')).toContainText('Offline');
  await expect(app.getText(/^Updated today at 10:0\d AM/)).toBeVisible();
});

test('a new fix updates the distances and leaves a zoomed map where it is', async ({
  app,
  map,
}) => {
  await map.insertWater('Mill Pond', 8);
  await map.insertWater('East Pond', 0, { lng: -69.53 });
  await map.open();
  await map.expectRowNames(['Mill Pond', 'East Pond']);
  await expect(map.getPin('East Pond')).toBeInViewport();
  await app.pressButton('Zoom in');
  await expect(map.getPin('East Pond')).not.toBeInViewport();

  await app.setDevice({ position: { ...offsetNorth(AUGUSTA, 1), lng: -69.53 } });
  await app.setTime('2027-01-15T15:30:00Z');

  await map.expectRowNames(['East Pond', 'Mill Pond']);
  await expect(map.getPin('Mill Pond')).toBeInViewport();
  await expect(map.getPin('East Pond')).not.toBeInViewport();
});

test('browsing sends no position', async ({ map, page }) => {
  const apiRequestLines = new Set<string>();
  page.on('request', request => {
    const [, apiPath] = request.url().split('/api/');
    if (apiPath) apiRequestLines.add(`${request.method()} /${apiPath}`);
  });
  await map.insertWater('Mill Pond', 2);

  await map.open();
  await map.chooseRadius('10 km');
  await map.expectRowNames(['Mill Pond']);

  expect([...apiRequestLines]).toContain('GET /places');
  expect([...apiRequestLines].filter(line => !/^GET \/[a-z]+$/.test(line))).toEqual([]);
});

test('a first download that fails says so, and a retry lists the places', async ({
  app,
  backend,
  map,
}) => {
  await map.insertWater('Mill Pond', 2);
  backend.faultProxy.setFault({ kind: 'fail' });
  await map.open();
  await app.pressButton('Show list');
  await expect(app.getText('Not downloaded yet')).toBeVisible();

  backend.faultProxy.setFault(null);
  await app.pressButton('Try again');

  await map.expectRowNames(['Mill Pond']);
});
