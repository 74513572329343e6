import { listTags } from '../../backend/modules/tags/queries';
import { AUGUSTA, offsetNorth } from '../factories/places';
import { CONWAY_NEW_HAMPSHIRE, HUNT_MORNING } from '../factories/tags';
import { expect, test } from '../support/browserTest';
import { chooseBird, dropPinOnTown, openAsHunter, reviewAndSubmit } from '../support/fieldFlows';

const TRUCK_POSITION = offsetNorth(AUGUSTA, 30);

test.use({ timezoneId: 'Asia/Tokyo' });

test('a draft made in the woods keeps its place and time at the truck', async ({
  app,
  backend,
  page,
}) => {
  const { account } = await openAsHunter(app, backend);
  await app.pressButton(/^Tag a turkey/);
  await chooseBird(page, 'Jake');
  await app.pressButton('Back');

  await app.setDevice({ position: TRUCK_POSITION });
  await app.setTime('2027-05-04T13:00:00Z');
  await app.restart();
  await app.pressButton(/^Tag a turkey/);
  await reviewAndSubmit(app);
  expect(await listTags(backend.db, account)).toMatchObject([
    { ...AUGUSTA, sexAge: 'juvenile_male', takenAt: expect.stringContaining('2027-05-04T10:0') },
  ]);
});

test('a draft that had no fix does not take the truck’s position', async ({
  app,
  backend,
  page,
}) => {
  await openAsHunter(app, backend, { location: 'searching' });
  await app.pressButton(/^Tag a turkey/);
  await chooseBird(page, 'Tom');
  await app.pressButton('Back');

  await app.setDevice({ location: 'granted', position: TRUCK_POSITION });
  await app.pressButton(/^Tag a turkey/);
  await app.pressButton('Review tag');
  await expect(page.getByRole('alert')).toContainText('drop a pin where you took the bird');
});

test('closing an unedited form leaves no draft', async ({ app, backend, page }) => {
  await openAsHunter(app, backend);
  await app.pressButton(/^Tag a turkey/);
  await expect(app.getText('GPS, accurate to 8 m')).toBeVisible();
  await app.pressButton('Back');
  await app.setTime('2027-05-06T10:00:00Z');
  await app.pressButton(/^Tag a turkey/);
  await expect(page.getByRole('button', { name: 'Date: May 6, 2027' })).toBeVisible();
});

for (const [quality, device, message] of [
  ['stale', { fixAgeMs: 3_600_000 }, 'GPS gave an old position. Drop a pin'],
  ['approximate', { accuracyMeters: 2000 }, 'GPS gave only a rough position. Drop a pin'],
]) {
  test(`a fix that is ${quality} asks for a pin`, async ({ app, backend }) => {
    await openAsHunter(app, backend, device);
    await app.pressButton(/^Tag a turkey/);
    await expect(app.getText(message)).toBeVisible();
    await expect(app.getText('No place yet')).toBeVisible();
  });
}

test('the pin map opens around an approximate fix', async ({ app, backend, page }) => {
  await openAsHunter(app, backend, { accuracyMeters: 2000 });
  await app.pressButton(/^Tag a turkey/);
  await app.pressButton('Drop a pin');
  const map = page.getByRole('dialog').frameLocator('iframe').locator('#map');
  await expect(map).toHaveAttribute('aria-busy', 'false');
  await map.click();
  await app.pressButton('Use this spot');
  await expect(app.getText('Near Augusta')).toBeVisible();
});

test('a place outside the state is refused offline until a pin replaces it', async ({
  app,
  backend,
  page,
}) => {
  await openAsHunter(app, backend, { position: CONWAY_NEW_HAMPSHIRE });
  await app.goOffline();
  await app.pressButton(/^Tag a turkey/);
  await chooseBird(page, 'Tom');
  await app.pressButton('Review tag');
  await expect(page.getByRole('alert')).toContainText('This place is outside Maine.');

  await dropPinOnTown(app, page, 'Vinalhaven');
  await app.pressButton('Review tag');
  await expect(page.getByLabel('Is this right?')).toContainText('Near Vinalhaven');
});

test('a time picked on the day clocks go back is Maine’s time', async ({ app, backend, page }) => {
  const permit = { validFrom: '2027-11-07', validTo: '2027-11-08' };
  const { account } = await openAsHunter(app, backend, { permit, time: '2027-11-08T15:00:00Z' });
  await app.pressButton(/^Tag a turkey/);
  await chooseBird(page, 'Hen');
  for (const [label, value] of Object.entries({ Date: '2027-11-07', Time: '00:07' })) {
    await app.pressButton(new RegExp(`^${label}:`));
    await page.getByRole('textbox', { name: label }).fill(value);
    await app.pressButton('Done');
  }
  await reviewAndSubmit(app);
  await expect(app.getText('Nov 7, 2027, 12:07 AM')).toBeVisible();
  expect(await listTags(backend.db, account)).toMatchObject([
    { takenAt: '2027-11-07T04:07:00.000Z' },
  ]);
});

test.describe('a form opened the evening before', () => {
  test.beforeEach(async ({ app, backend }) => {
    await openAsHunter(app, backend, { time: '2027-05-04T01:00:00Z' });
    await app.pressButton(/^Tag a turkey/);
    await expect(app.getText('GPS, accurate to 8 m')).toBeVisible();
    await app.setDevice({ accuracyMeters: 20 });
  });

  test('takes a new time and fix if it was not edited', async ({ app, page }) => {
    await app.setTime(HUNT_MORNING);
    await expect(page.getByRole('button', { name: 'Date: May 4, 2027' })).toBeVisible();
    await expect(app.getText('GPS, accurate to 20 m')).toBeVisible();
  });

  test('is not resumed after a restart if it was not edited', async ({ app, page }) => {
    await app.restart();
    await app.setTime(HUNT_MORNING);
    await app.pressButton(/^Tag a turkey/);
    await expect(page.getByRole('button', { name: 'Date: May 4, 2027' })).toBeVisible();
  });

  test('is resumed, naming its time and place, if it was edited', async ({ app, page }) => {
    await chooseBird(page, 'Tom');
    await app.pressButton('Back');
    await app.setTime(HUNT_MORNING);
    await app.restart();
    await app.pressButton(/^Tag a turkey/);
    await expect(app.getText(/^May 3, 2027, 9:0\d PM · Near Augusta/)).toBeVisible();
  });
});

test.describe('on a small screen', () => {
  const viewport = { width: 320, height: 568 };
  const keyboardHeight = 216;
  test.use({ viewport });

  test.beforeEach(async ({ app, backend }) => {
    await openAsHunter(app, backend, { location: 'denied' });
    await app.pressButton(/^Tag a turkey/);
  });

  test('Review scrolls to the field at fault', async ({ app, page }) => {
    await chooseBird(page, 'Tom');
    await app.pressButton('Review tag');
    await expect(page.getByRole('button', { name: 'Drop a pin' })).toBeInViewport({ ratio: 1 });
  });

  test('the weight stays in view when the keyboard opens', async ({ page }) => {
    const weightInput = page.getByRole('textbox', { name: 'Weight in pounds' });
    await weightInput.click();
    await page.setViewportSize({ ...viewport, height: viewport.height - keyboardHeight });
    await expect(weightInput).toBeInViewport({ ratio: 1 });
  });
});
