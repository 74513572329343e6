import { insertAccount } from '../factories/accounts';
import { expect, test } from '../support/browserTest';
import { chooseBird, openMyHarvests, submitTag } from '../support/fieldFlows';
import { logInAsResident } from '../support/logInAsResident';
import { captureScreen } from './captureScreen';

test.use({ hasSample: true });

test('tagging without signal', async ({ app, backend, page }) => {
  await app.open({ session: await logInAsResident(backend) });
  await app.pressButton(/^Tag a turkey/);
  await chooseBird(page, 'Tom');
  await captureScreen(page, 'tagging-form');
  await app.pressButton('Increase weight in pounds');
  await app.goOffline();
  await app.pressButton('Review tag');
  await expect(page.getByRole('button', { name: 'Submit tag' })).toBeEnabled();
  await captureScreen(page, 'tagging-review');
  await app.pressButton('Submit tag');
  await expect(app.getText('Queued, not confirmed yet')).toBeVisible();
  await captureScreen(page, 'tagging-queued');
  await app.restart();
  await captureScreen(page, 'tagging-home');
  await app.goOnline();
  await openMyHarvests(app);
  await page.getByRole('button', { name: /^Tom.*Confirmed.*Augusta/ }).click();
  await captureScreen(page, 'tagging-confirmed');
});

test('tagging errors', async ({ app, backend, page }) => {
  await app.open({ session: await logInAsResident(backend), location: 'denied' });
  await app.pressButton(/^Tag a turkey/);
  await page.getByRole('textbox', { name: 'Weight in pounds' }).fill('210');
  await app.pressButton('Review tag');
  await app.getText(/^Enter a weight/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tagging-form-errors');
  await app.setDevice({ location: 'granted' });
  await app.restart();
  await app.pressButton(/^Tag a turkey/);
  await captureScreen(page, 'tagging-draft');
  await app.pressButton('Start over');
  await app.pressButton('Delete draft');
  await app.pressButton('Back');

  backend.faultProxy.setFault({ kind: 'refuse', requestPattern: 'POST /tags' });
  await submitTag(app, page, 'Jake');
  await expect(app.getText('Tag rejected')).toBeVisible();
  await captureScreen(page, 'tagging-rejected');
  await app.pressButton('Back');
  await app.pressButton('Review tags');
  await captureScreen(page, 'tagging-harvests');
});

test('tagging without a permit', async ({ app, backend, page }) => {
  await app.open({ session: await insertAccount(backend.context) });
  await openMyHarvests(app);
  await captureScreen(page, 'tagging-harvests-empty');
  await app.pressButton('Tag a turkey');
  await captureScreen(page, 'tagging-no-permit');
});
