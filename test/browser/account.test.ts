import { insertAccount, insertCustomerRecord } from '../factories/accounts';
import { insertLicense } from '../factories/store';
import { fillFields, getField } from '../support/accountFlows';
import { expect, test } from '../support/browserTest';
import { signUpWithProfile } from '../support/describeContract';
import { takeMailedCode } from '../support/takeMail';

test('a mailed code resets the password and signs in', async ({ app, backend, page }) => {
  const { email } = await signUpWithProfile(backend);
  await app.open();
  await app.openTab('Account');
  await app.pressButton('Sign in');
  await fillFields(page, { Email: email });

  await app.pressButton('Forgot password?');
  await app.pressButton('Email me a code');
  const code = await takeMailedCode(backend, email);
  await fillFields(page, { '10-digit code': code, 'New password': 'a new password' });
  await app.pressButton('Save new password');

  await expect(app.getText('Test Resident')).toBeVisible();
});

test.describe('editing the profile', () => {
  test.beforeEach(async ({ app, backend }) => {
    await app.open({ session: await insertAccount(backend.context) });
    await app.openTab('Account');
    await app.pressButton('Edit profile');
  });

  test('focuses an invalid field and shows its error', async ({ app, page }) => {
    await fillFields(page, { 'ZIP or postal code': '433' });

    await app.pressButton('Save profile');

    await expect(page.getByRole('alert')).toContainText('Enter a ZIP code of 5 or 9 digits.');
    await expect(getField(page, 'ZIP or postal code')).toBeFocused();
  });

  test('a failed save can be retried without retyping', async ({ app, backend, page }) => {
    backend.faultProxy.setFault({ kind: 'fail', requestPattern: 'PUT /me', repeatCount: 1 });
    await fillFields(page, { 'City or town': 'Bangor' });
    await app.pressButton('Save profile');
    await expect(page.getByRole('alert')).toBeVisible();

    await app.pressButton('Save profile');

    await expect(app.getText('Bangor, ME')).toBeVisible();
  });
});

test('linking a Customer ID brings its license into the wallet', async ({ app, backend, page }) => {
  const record = await insertCustomerRecord(backend.context);
  const license = await insertLicense(backend.context, { customerRecordId: record.id });
  await app.open({ session: await insertAccount(backend.context) });
  await app.openTab('Account');

  await app.pressButton(/^Link Customer ID/);
  await fillFields(page, { 'Customer ID': record.customerId });
  await app.pressButton('Email me a code');
  await fillFields(page, { '10-digit code': await takeMailedCode(backend, record.email) });
  await app.pressButton('Link record');

  await expect(app.getText(record.customerId)).toBeVisible();
  await app.openTab('Wallet');
  await expect(app.getText(license.number)).toBeVisible();
});

test('deleting the account leaves a guest, also after a restart', async ({
  app,
  backend,
  page,
}) => {
  const account = await signUpWithProfile(backend);
  await app.open({ session: account });
  await app.openTab('Account');

  await app.pressButton('Delete account');
  await app.pressButton('Continue to delete');
  await fillFields(page, { Password: account.password });
  await app.pressButton('Yes, delete');

  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await app.restart();
  await app.openTab('Account');
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
});

test('deleting the account is disabled offline', async ({ app, backend, page }) => {
  await app.open({ session: await insertAccount(backend.context), isOffline: true });
  await app.openTab('Account');

  await app.pressButton('Delete account');

  await expect(page.getByRole('button', { name: 'Continue to delete' })).toBeDisabled();
  await expect(app.getText('This needs a connection.')).toBeVisible();
});
