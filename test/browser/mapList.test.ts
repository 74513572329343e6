import { insertLawSection } from '../factories/laws';
import { AUGUSTA, buildRiverGeometry, offsetNorth } from '../factories/places';
import { expect, test } from '../support/mapTest';

test('acceptance 2: at 10 km the list holds only stocked waters within it, nearest first', async ({
  app,
  map,
}) => {
  await map.insertWater('Edge Pond', 9.9);
  await map.insertWater('Near Pond', 2);
  await map.insertWater('South Pond', -5);
  await map.insertWater('Outside Pond', 10.07);
  await map.insertWater('Town Launch', 1, { type: 'water_access', stockings: [] });
  await map.open();

  await map.chooseRadius('10 km');
  await app.pressButton('Show list');

  await map.expectRowNames(['Near Pond', 'South Pond', 'Edge Pond']);
});

test('a stocked fly-only pond warns on the stocked layer, and is one row on both', async ({
  app,
  backend,
  map,
}) => {
  const pond = await map.insertWater('Fly Pond', 2);
  await map.insertWater('Closed Brook', 3, { type: 'special_law_water', stockings: [] });
  await insertLawSection(backend.context, { title: 'Fly fishing only', placeIds: [pond.id] });
  await map.open();
  await app.pressButton('Show list');
  await expect(map.rows).toHaveText([/Fly Pond.*Special law/]);

  await map.toggleLayer('Special-law waters');

  await map.expectRowNames(['Fly Pond', 'Closed Brook']);
});

test('50 m from a 60 km river, the river is first in the 5 km list', async ({ map }) => {
  const geometry = buildRiverGeometry(offsetNorth(AUGUSTA, 0.05));
  await map.insertWater('Long River', 0.05, { geometry, lng: geometry.coordinates[0][0] });
  await map.insertWater('Near Pond', 0.2);
  await map.open();

  await map.chooseRadius('5 km');

  await expect(map.rows.first()).toHaveAccessibleName(/^Long River, 50 m N,/);
});

test('in January, a row still shows last autumn’s stocking', async ({ map }) => {
  await map.insertWater('Mill Pond', 2, { stockings: [{ date: '2026-10-14' }] });

  await map.open();

  await expect(map.rows).toHaveAccessibleName(
    'Mill Pond, 2 km N, Brook trout · 10 in · 500 fish, 3 months ago, Augusta, to the north',
  );
});

for (const [timezoneId, time] of [
  ['Pacific/Honolulu', '2027-01-15T01:00:00-05:00'],
  ['Asia/Tokyo', '2027-01-15T22:00:00-05:00'],
]) {
  test.describe(`with the phone on another date in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a stocking keeps its age and its date', async ({ app, map }) => {
      await map.insertWater('Mill Pond', 2, { stockings: [{ date: '2027-01-12' }] });

      await map.open({ time });

      await expect(map.rows).toContainText('3 days ago');
      await map.rows.click();
      await expect(app.getText(/Jan 12/).first()).toBeVisible();
    });
  });
}

test('filters and the sort order apply, and are remembered after a restart', async ({
  app,
  map,
  page,
}) => {
  await map.insertWater('Mixed Pond', 1, {
    stockings: [{ species: 'Splake', date: '2027-01-14' }, { date: '2026-10-01' }],
  });
  await map.insertWater('Earlier Pond', 2, { stockings: [{ date: '2027-01-02' }] });
  await map.insertWater('Later Pond', 3, { stockings: [{ date: '2027-01-13' }] });
  await map.open();

  await app.pressButton('Show list');
  await page.getByRole('radio', { name: 'Most recent' }).click();
  await app.pressButton(/^Stocking filters/);
  await page.getByRole('checkbox', { name: 'Brook trout' }).click();
  await page.getByRole('radio', { name: '30 days' }).click();
  await app.pressButton('Show 2 places');
  await map.expectRowNames(['Later Pond', 'Earlier Pond']);

  await app.restart();
  await app.openTab('Map');
  await map.expectRowNames(['Later Pond', 'Earlier Pond']);
});

test('an empty radius names the nearest match, and one tap widens to it', async ({ app, map }) => {
  await map.insertWater('Far Pond', 40);
  await map.open();
  await map.chooseRadius('5 km');
  await expect(app.getText('No places in this radius — widen it')).toBeVisible();
  await expect(app.getText('The nearest match is Far Pond, 40 km north.')).toBeVisible();

  await app.pressButton('Widen to 50 km');

  await map.expectRowNames(['Far Pond']);
});

test('"Search this area" lists the places where the map was panned to', async ({
  app,
  map,
  page,
}) => {
  await map.insertWater('Home Pond', -2);
  await map.insertWater('North Pond', 45);
  await map.open();
  await expect(map.getPin('Home Pond')).toBeVisible();

  await page.mouse.move(60, 200);
  await page.mouse.down();
  await page.mouse.move(60, 500, { steps: 10 });
  // A last movement of almost nothing leaves the map no momentum.
  await page.mouse.move(60, 501, { steps: 10 });
  await page.mouse.up();
  await app.pressButton('Search this area');
  await expect(map.rows).toHaveAccessibleName(/^North Pond, 45 km N,/);

  await app.pressButton('Recenter');
  await map.expectRowNames(['Home Pond']);
});

test('search tells waters of one name apart by town and distance, offline', async ({
  app,
  map,
  page,
}) => {
  await map.insertWater('Long Pond', 140, { town: 'Jackman' });
  await map.insertWater('Long Pond', 21, { town: 'Belgrade' });
  await map.open();
  await map.expectRowNames(['Long Pond']);
  await app.goOffline();

  await map.searchBox.fill('LNOG pond');

  await expect(page.getByRole('button', { name: /^Long Pond/ })).toHaveText([
    /Belgrade · 21\u00a0km N/,
    /Jackman · 140\u00a0km N/,
  ]);
});

test('markup in a name shows as text on the map, in the list and in search', async ({
  app,
  map,
  page,
}) => {
  const name = '<img src=x onerror=alert(1)>';
  await map.insertWater(name, 2);
  await map.open();
  await expect(map.getPin(name)).toBeVisible();

  await app.pressButton('Show list');
  await expect(map.rows).toContainText(name);

  await map.searchBox.fill('<img');
  await expect(page.getByRole('region', { name: 'Search results' })).toContainText(name);
  for (const frame of page.frames()) await expect(frame.locator('img[src="x"]')).toHaveCount(0);
});

test('a hub opens the map on a layer and an amenity, which can be removed', async ({
  app,
  map,
  page,
}) => {
  const area = { type: 'wma', stockings: [] };
  await map.insertWater('Hunting Area', 2, { ...area, amenities: ['Hunting'] });
  await map.insertWater('Viewing Area', 3, { ...area, amenities: ['Wildlife viewing'] });
  await map.insertWater('Mill Pond', 1);
  await app.open();

  await app.pressButton(/^Explore/);
  await app.pressButton(/^Wildlife viewing/);
  await map.expectRowNames(['Viewing Area']);

  await page.getByRole('checkbox', { name: 'Wildlife viewing only' }).click();
  await map.expectRowNames(['Hunting Area', 'Viewing Area']);
});

test('the list opens a place when the map page never loads', async ({ app, map, page }) => {
  await page.route('**/map/**', route => route.abort());
  await map.insertWater('Mill Pond', 2);
  await map.open();

  await app.pressButton('Show list');
  await map.rows.click();

  await expect(page.getByRole('heading', { name: 'Mill Pond' }).first()).toBeVisible();
});
