import { insertPlace } from '../factories/places';
import { publishStocking, withdrawPlace } from '../factories/publications';
import { expect, test } from '../support/browserTest';
import { openPlaceByName } from '../support/placeSteps';

const NOTICE_TITLE = 'A saved water was stocked';
const pond = { id: 'mill-pond', name: 'Mill Pond', stockings: [{ date: '2027-05-15' }] };
const newStocking = { placeId: pond.id, date: '2027-05-20', species: 'Splake' };

test.beforeEach(async ({ app, page, backend }) => {
  await insertPlace(backend.context, pond);
  await app.open({ time: '2027-05-20T16:00:00Z' });
  await openPlaceByName(page, app, pond.name);
  await app.pressButton('Save');
  await page.getByRole('button', { name: 'Remove from saved waters' }).waitFor();
});

test("a guest's saved water announces a new stocking", async ({ app, backend }) => {
  await publishStocking(backend.context, newStocking);

  await app.restart();

  await expect(app.getText(NOTICE_TITLE)).toBeVisible();
  expect((await app.getDeviceLog()).shownNotifications).toMatchObject([
    { title: 'Mill Pond was stocked' },
  ]);
});

test('opening the water takes its notice off Home', async ({ app, backend }) => {
  await publishStocking(backend.context, newStocking);
  await app.restart();

  await app.pressButton(/^Mill Pond Splake/);
  await app.pressButton('Back');

  await app.getText('Stocked near you').waitFor();
  await expect(app.getText(NOTICE_TITLE)).toBeHidden();
});

test('a saved water that the agency removed stays listed by name', async ({ app, backend }) => {
  await withdrawPlace(backend.context, pond.id);
  await app.restart();

  await app.pressButton('Saved waters');

  await expect(app.getText('No longer listed by the agency')).toBeVisible();
  await expect(app.getText(pond.name)).toBeVisible();
});

test('a water can be removed from the list', async ({ app }) => {
  await app.restart();
  await app.pressButton('Saved waters');

  await app.pressButton('Edit');
  await app.pressButton('Remove Mill Pond');

  await expect(app.getText('No saved waters yet')).toBeVisible();
});
