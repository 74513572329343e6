import { TEST_PASSWORD } from '../../dev/sample/testLogins';
import { insertCustomerRecord } from '../factories/accounts';
import { getField, queueUnsentTag } from '../support/accountFlows';
import { expect, test } from '../support/browserTest';
import { logInAsResident } from '../support/logInAsResident';
import { captureScreen } from './captureScreen';

test.use({ hasSample: true });

test('guest', async ({ app, page }) => {
  await app.open();
  await app.openTab('Account');
  await captureScreen(page, 'account-guest');

  await app.pressButton(/^About/);
  await captureScreen(page, 'account-about');
  await app.getText('Leaflet and Protomaps').scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-about-credits');
  await app.pressButton('Back');
  await app.pressButton('Privacy');
  await captureScreen(page, 'account-privacy');
  await app.pressButton('Back');

  await app.pressButton('Sign in');
  await captureScreen(page, 'account-sign-in');
  await getField(page, 'Email').fill('pat@test.example');
  await getField(page, 'Password').fill('not the password');
  await app.pressButton('Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'account-sign-in-refused');

  await app.pressButton('Forgot password?');
  await captureScreen(page, 'account-reset');
  await app.pressButton('Email me a code');
  await expect(app.getText('Check your email')).toBeVisible();
  await captureScreen(page, 'account-reset-code');
  await app.pressButton('Back');

  await app.pressButton('Create account');
  await captureScreen(page, 'account-sign-up');
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await app.pressButton('Create account');
  await expect(getField(page, 'Full name')).toBeVisible();
  await captureScreen(page, 'account-profile-setup');
  await app.pressButton('Save profile');
  await captureScreen(page, 'account-profile-errors');
  await app.pressButton('Back');
  await captureScreen(page, 'account-without-profile');
});

test('signed in', async ({ app, backend, page }) => {
  const { customerId } = await insertCustomerRecord(backend.context);
  const session = await logInAsResident(backend);
  await app.open({ session });
  backend.faultProxy.setFault({ kind: 'fail', requestPattern: 'POST /tags' });
  await queueUnsentTag(app, page);
  await app.openTab('Account');
  await captureScreen(page, 'account-signed-in');
  await app.getText('Privacy').scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-settings');

  await app.pressButton('Edit profile');
  await app.getText('Link Customer ID').scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-profile-edit');
  await app.pressButton(/^Link Customer ID/);
  await captureScreen(page, 'account-link');
  await page.getByRole('textbox', { name: 'Customer ID' }).fill(customerId);
  await app.pressButton('Email me a code');
  await expect(app.getText('Check your email')).toBeVisible();
  await captureScreen(page, 'account-link-code');
  await app.pressButton('Back');
  await app.pressButton('Back');

  await app.pressButton('Sign out');
  await captureScreen(page, 'account-sign-out');
  await app.pressButton('Cancel');
  await app.pressButton('Delete account');
  await captureScreen(page, 'account-delete');
  await app.pressButton('Continue to delete');
  await captureScreen(page, 'account-delete-confirm');
  await app.pressButton('Keep it');
  await app.goOffline();
  await captureScreen(page, 'account-delete-offline');

  await backend.db.deleteFrom('sessions').execute();
  await app.goOnline();
  await expect(page.getByRole('button', { name: 'Not now' })).toBeVisible();
  await captureScreen(page, 'account-sign-in-expired');
  await app.restart();
  await app.openTab('Account');
  await captureScreen(page, 'account-expired');
});
