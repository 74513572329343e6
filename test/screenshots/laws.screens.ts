import { insertLawSection } from '../factories/laws';
import { withdrawLawSection } from '../factories/publications';
import { test } from '../support/browserTest';
import { synchronizeUntilVisible, searchLaws } from '../support/placeSteps';
import { captureScreen } from './captureScreen';

test.use({ hasSample: true });

test('browsing and searching', async ({ app, page }) => {
  await app.open();
  await app.openTab('Laws');
  await app.getText('Daily bag and length limits').waitFor();
  await captureScreen(page, 'laws-list');
  await searchLaws(page, 'salmon limits');
  await captureScreen(page, 'laws-search');
  await app.pressButton(/^Daily bag/);
  await captureScreen(page, 'laws-section-general');
  await app.pressButton('Back');
  await searchLaws(page, 'jamies pond');
  await captureScreen(page, 'laws-search-water');
  await app.pressButton(/^Artificial lures only/);
  await captureScreen(page, 'laws-section-special');
  await app.pressButton('Show on map');
  await captureScreen(page, 'laws-map');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await page.getByRole('radio', { name: 'Hunt' }).click();
  await captureScreen(page, 'laws-other-activity');
  await searchLaws(page, 'togus pond');
  await captureScreen(page, 'laws-no-match');
});

test('a past season and a withdrawn section', async ({ app, page, backend }) => {
  const section = await insertLawSection(backend.context, { seasonYear: 2020 });
  await app.open();
  await app.openTab('Laws');
  await searchLaws(page, section.title);
  await captureScreen(page, 'laws-past-season');
  await app.pressButton(/^Test section/);
  await withdrawLawSection(backend.context, section.id);
  await synchronizeUntilVisible(app, 'This section is no longer listed');
  await captureScreen(page, 'laws-section-withdrawn');
});

test('never downloaded', async ({ app, page }) => {
  await app.open({ isOffline: true });
  await app.openTab('Laws');
  await captureScreen(page, 'laws-not-downloaded');
});
