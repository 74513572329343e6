import { insertLawSection } from '../factories/laws';
import { AUGUSTA, insertPlace, offsetNorth } from '../factories/places';
import { withdrawPlace } from '../factories/publications';
import { expect, test } from '../support/browserTest';
import { openPlaceByName, synchronizeUntilVisible } from '../support/placeSteps';

const RULE_TEXT = 'Only unbaited flies may be used.';
const pond = { id: 'mill-pond', name: 'Mill Pond', ...offsetNorth(AUGUSTA, 8) };
const launch = { type: 'water_access', name: 'Town Landing', ...offsetNorth(pond, 1) };
const specialLaw = { title: 'Fly fishing only', body: RULE_TEXT, placeIds: [pond.id] };

test('acceptance 3: a special-law pin opens its rule text and a link to its law section', async ({
  app,
  page,
  backend,
}) => {
  await insertPlace(backend.context, { ...pond, type: 'special_law_water' });
  await insertLawSection(backend.context, specialLaw);
  await app.open();
  await app.openTab('Map');
  await app.pressButton(/^Layers/);
  await page.getByRole('checkbox', { name: 'Special-law waters' }).check();
  await page.keyboard.press('Escape');

  await page.frameLocator('iframe[title="Map"]').getByRole('button', { name: pond.name }).click();

  await expect(page.getByRole('heading', { name: pond.name })).toBeVisible();
  await expect(app.getText(RULE_TEXT)).toBeVisible();
  await page.getByRole('link', { name: 'Read the law section' }).click();
  await expect(page.getByRole('heading', { name: 'Law section' })).toBeVisible();
  await expect(page.getByRole('heading', { name: specialLaw.title })).toBeVisible();
});

test('a special law shows offline after a restart', async ({ app, page, backend }) => {
  await insertPlace(backend.context, pond);
  await insertLawSection(backend.context, specialLaw);
  await app.open();
  await openPlaceByName(page, app, pond.name);
  await app.goOffline();
  await app.restart();

  await openPlaceByName(page, app, pond.name);

  await expect(app.getText(RULE_TEXT)).toBeVisible();
});

test('a water without a special law links to the general law', async ({ app, page, backend }) => {
  await insertPlace(backend.context, pond);
  await insertLawSection(backend.context, { title: 'Bag limits' });
  await app.open();
  await openPlaceByName(page, app, pond.name);

  await app.pressButton(/^General fishing law.*The general law still applies/);

  await expect(app.getText('Bag limits')).toBeVisible();
});

test('"no special law" is qualified when the laws cannot be updated', async ({
  app,
  page,
  backend,
}) => {
  await insertPlace(backend.context, pond);
  await insertLawSection(backend.context);
  await app.open();
  await openPlaceByName(page, app, pond.name);
  backend.faultProxy.setFault({ kind: 'fail', requestPattern: 'GET /laws' });
  await app.restart();

  await openPlaceByName(page, app, pond.name);

  await expect(app.getText(/no special law here, but could not be checked/)).toBeVisible();
});

test('unpublished laws do not read as "no special law"', async ({ app, page, backend }) => {
  await insertPlace(backend.context, pond);
  await app.open();

  await openPlaceByName(page, app, pond.name);

  await expect(app.getText(/A special law may apply here/)).toBeVisible();
});

test("choosing a year in the chart lists that year's stockings", async ({ app, page, backend }) => {
  const stockings = [
    { date: '2026-10-01' },
    { date: '2025-05-04', species: 'Splake', count: 1200 },
  ];
  await insertPlace(backend.context, { ...pond, stockings });
  await app.open({ time: '2027-01-08T17:00:00Z' });
  await openPlaceByName(page, app, pond.name);

  await page.getByRole('radio', { name: '2025: 1,200 fish, Splake 1,200' }).click();

  await expect(page.getByRole('heading', { name: '1 stocking in 2025' })).toBeVisible();
  await expect(app.getText('May 4')).toBeVisible();
});

test('a year without a report does not show as zero fish', async ({ app, page, backend }) => {
  await insertPlace(backend.context, { ...pond, stockings: [{ date: '2025-05-04' }] });
  await app.open({ time: '2027-01-08T17:00:00Z' });
  await openPlaceByName(page, app, pond.name);

  await expect(page.getByRole('radio', { name: '2026: no stockings reported' })).toHaveText(
    '–2026',
  );
});

test('the distance shows in kilometers and miles', async ({ app, page, backend }) => {
  await insertPlace(backend.context, pond);
  await app.open();

  await openPlaceByName(page, app, pond.name);

  await expect(app.getText('8 km (5 mi) north of you')).toBeVisible();
});

test('Directions lead to the water or to a launch', async ({ app, page, backend }) => {
  await insertPlace(backend.context, pond);
  await insertPlace(backend.context, launch);
  await app.open();
  await openPlaceByName(page, app, pond.name);

  await app.pressButton('Directions');
  await app.pressButton('Directions to Town Landing');

  const expectedUrls = [pond, launch].map(({ lat, lng }) => `geo:${lat},${lng}`);
  expect((await app.getDeviceLog()).openedUrls).toEqual(expectedUrls);
});

test("a launch warns of its water's special law", async ({ app, page, backend }) => {
  await insertPlace(backend.context, pond);
  await insertPlace(backend.context, launch);
  await insertLawSection(backend.context, specialLaw);
  await app.open();
  await openPlaceByName(page, app, launch.name);

  await app.pressButton('Read its special law');

  await expect(app.getText(RULE_TEXT)).toBeVisible();
});

test('a shared water carries its special law and its position', async ({ app, page, backend }) => {
  await insertPlace(backend.context, { ...pond, lat: 44.4, lng: -69.8 });
  await insertLawSection(backend.context, specialLaw);
  await app.open();
  await openPlaceByName(page, app, pond.name);

  await app.pressButton('Share');

  const [message] = (await app.getDeviceLog()).sharedMessages;
  expect(message).toMatch(/^Mill Pond\n.*\nSpecial law: Fly fishing only\n44.40000, -69.80000/);
});

test("a shop's phone number dials", async ({ app, page, backend }) => {
  const shop = { type: 'baitfish_retailer', name: 'Test Bait', phone: '(207) 555-0101' };
  await insertPlace(backend.context, shop);
  await app.open();
  await openPlaceByName(page, app, shop.name);

  await app.pressButton('Phone (207) 555-0101');

  expect((await app.getDeviceLog()).openedUrls).toEqual(['tel:2075550101']);
});

test('an open place that the agency removes says so', async ({ app, page, backend }) => {
  await insertPlace(backend.context, pond);
  await app.open();
  await openPlaceByName(page, app, pond.name);

  await withdrawPlace(backend.context, pond.id);
  await synchronizeUntilVisible(app, 'This place is no longer listed');

  await expect(page.getByRole('button', { name: 'Find another place' })).toBeVisible();
});

test.describe('with the phone in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test("sunrise is in the region's time", async ({ app, page, backend }) => {
    await insertPlace(backend.context, pond);
    await app.open({ time: '2027-06-21T16:00:00Z' });

    await openPlaceByName(page, app, pond.name);

    await expect(app.getText(/^4:5\d AM$/)).toBeVisible();
  });
});
