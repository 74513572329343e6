import { cancelCourse } from '../../backend/modules/courses/cancelCourse';
import { insertAccount } from '../factories/accounts';
import { expect, test } from '../support/browserTest';
import { logInAsResident } from '../support/logInAsResident';
import { captureScreen } from './captureScreen';

test.use({ hasSample: true });

test('guest', async ({ app, page }) => {
  await app.open({ location: 'ask' });
  await app.pressButton(/^Hunt/);
  await app.pressButton(/^Learn.to.hunt/);
  await page.getByRole('radio', { name: 'Nearest' }).click();
  await captureScreen(page, 'courses-without-origin');
  await page.getByRole('radio', { name: 'Soonest' }).click();
  await app.pressButton('Any date');
  await captureScreen(page, 'courses-dates');
  await page.getByRole('radio', { name: 'Next 7 days' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'courses-no-match');
  await app.pressButton('My registrations');
  await captureScreen(page, 'courses-registrations-guest');
});

test('new account', async ({ app, backend, page }) => {
  await app.open({ session: await insertAccount(backend.context) });
  await app.openTab('Account');
  await app.pressButton(/^My registrations/);
  await captureScreen(page, 'courses-registrations-empty');
});

test('resident', async ({ app, backend, page }) => {
  const session = await logInAsResident(backend);
  await app.open({ session });
  await app.openTab('Account');
  await app.pressButton(/^My registrations/);
  await captureScreen(page, 'courses-registrations');
  await app.pressButton(/^Cancel Boating safety/);
  await captureScreen(page, 'courses-cancel');
  await app.pressButton('Keep it');

  await app.pressButton('Find a course');
  await captureScreen(page, 'courses-list');
  await app.pressButton(/^Learn to hunt wild turkey/);
  await captureScreen(page, 'courses-detail');
  await app.pressButton('Register');
  await captureScreen(page, 'courses-register');
  await app.pressButton('Register');
  await expect(app.getText('Test Resident has a seat')).toBeVisible();
  await captureScreen(page, 'courses-registered');
  await app.pressButton('Add another person');
  await captureScreen(page, 'courses-register-waitlist');
  await page.getByRole('radio', { name: 'Test Partner' }).click();
  await app.pressButton('Join the waitlist');
  await expect(app.getText('Test Partner is on the waitlist')).toBeVisible();
  await captureScreen(page, 'courses-waitlisted');

  const { body: registrations } = await backend.sendRequest('GET /registrations', session);
  await cancelCourse(backend.context, registrations[0].eventId);
  await app.restart();
  await app.openTab('Account');
  await app.pressButton(/^My registrations/);
  await expect(app.getText('Canceled by the agency')).toBeVisible();
  await app.goOffline();
  await captureScreen(page, 'courses-registrations-offline');
  await app.pressButton(/^Details of Field to table/);
  await captureScreen(page, 'courses-detail-offline');
  await app.pressButton('Back');
  await app.pressButton(/^Details of Boating safety/);
  await captureScreen(page, 'courses-detail-canceled');
});
