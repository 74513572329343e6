import { insertLawSection } from '../factories/laws';
import { AUGUSTA, insertPlace, offsetNorth } from '../factories/places';
import { expect, test } from '../support/browserTest';
import { searchLaws } from '../support/placeSteps';

test.beforeEach(async ({ app, backend: { context } }) => {
  await insertPlace(context, { id: 'mill', name: 'Mill Pond', ...offsetNorth(AUGUSTA, 150) });
  await insertPlace(context, { id: 'rum', name: 'Rum Pond', ...offsetNorth(AUGUSTA, 158) });
  await insertLawSection(context, { title: 'Bag limits', body: 'Two salmon a day.' });
  await insertLawSection(context, { title: 'Fly fishing only', placeIds: ['mill', 'rum'] });
  await insertLawSection(context, { title: 'Using management areas', activity: 'hunt' });
  await app.open({ time: '2027-05-20T16:00:00Z' });
  await app.openTab('Laws');
  await app.getText('2027 season · General law').waitFor();
});

test('a search highlights its match', async ({ page }) => {
  await searchLaws(page, 'SALM');

  await expect(page.getByRole('heading', { name: '1 matching section' })).toBeVisible();
  await expect(page.getByTestId('highlight')).toHaveText('salmon');
});

test("a search by a water's name finds its special law", async ({ app, page }) => {
  await searchLaws(page, 'mill pond');

  await expect(app.getText('Mill Pond, Augusta · 1 more')).toBeVisible();
  await expect(app.getText('Fly fishing only')).toBeVisible();
});

test('a match under another activity is one tap away', async ({ app, page }) => {
  await page.getByRole('radio', { name: 'Hunt' }).click();
  await searchLaws(page, 'salmon');

  await app.pressButton('Search all activities');

  await expect(app.getText('Bag limits')).toBeVisible();
});

test("a hub's link replaces the activity and the query", async ({ app, page }) => {
  await page.getByRole('radio', { name: 'Boat' }).click();
  await searchLaws(page, 'salmon');
  await app.openTab('Home');

  await app.pressButton(/^Hunt/);
  await app.pressButton(/^Hunting laws/);

  await expect(app.getText('Using management areas')).toBeVisible();
  await expect(app.getText('Bag limits')).toBeHidden();
});

test("Show on map frames the section's places", async ({ app, page }) => {
  await app.pressButton('Show on map: Fly fishing only');

  const map = page.frameLocator('iframe[title="Map of Fly fishing only"]');
  await expect(map.getByRole('button', { name: 'Mill Pond' })).toBeInViewport();
  await expect(map.getByRole('button', { name: 'Rum Pond' })).toBeInViewport();
});

test('Back from the map returns to the law section', async ({ app, page }) => {
  await app.pressButton(/^Fly fishing only/);
  await app.pressButton('Show on map');

  await app.pressButton('Back');

  await expect(page.getByRole('heading', { name: 'Fly fishing only' })).toBeVisible();
});

test('the laws show offline after a restart, with their cache time', async ({ app }) => {
  await app.goOffline();
  await app.restart();

  await app.openTab('Laws');

  await expect(app.getText('Bag limits')).toBeVisible();
  await expect(app.getText(/^Updated today at 12:0\d PM$/)).toBeVisible();
});
