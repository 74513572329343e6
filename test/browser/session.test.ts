import { insertLicense } from '../factories/store';
import { HUNT_MORNING, springPermit } from '../factories/tags';
import { fillFields, getField, queueUnsentTag, submitSignIn } from '../support/accountFlows';
import { test as browserTest, expect } from '../support/browserTest';
import { signUpWithProfile } from '../support/describeContract';

/** Opens the app as `account`, who holds a turkey permit. */
const test = browserTest.extend({
  account: [
    async ({ app, backend }, provide) => {
      backend.setTime(HUNT_MORNING);
      const account = await signUpWithProfile(backend);
      const permit = await insertLicense(backend.context, account, springPermit);
      await app.open({ session: account, time: HUNT_MORNING });
      await expect(app.getText(permit.productName).first()).toBeVisible();
      await provide({ ...account, permit });
    },
    { auto: true },
  ],
});

test.describe('a 401 while saving the profile', () => {
  test.beforeEach(async ({ app, backend, page }) => {
    await app.openTab('Account');
    await app.pressButton('Edit profile');
    await fillFields(page, { 'City or town': 'Bangor' });
    await backend.db.deleteFrom('sessions').execute();
    await app.pressButton('Save profile');
  });

  test('opens sign-in with the reason and the email', async ({ app, account, page }) => {
    await expect(getField(page, 'Email')).toHaveValue(account.email);
    await expect(app.getText('Your sign-in has expired')).toBeVisible();
  });

  test('keeps the form for the same user', async ({ app, account, page }) => {
    await submitSignIn(app, page, account);

    await expect(getField(page, 'City or town')).toHaveValue('Bangor');
  });

  test('closes the form for another user', async ({ app, backend, page }) => {
    await submitSignIn(app, page, await signUpWithProfile(backend, { fullName: 'Test Other' }));

    await expect(app.getText('Test Other')).toBeVisible();
    await expect(page.getByLabel('City or town')).toHaveCount(0);
  });

  test('gives a new account an empty profile', async ({ app, page }) => {
    await app.pressButton('Create account');
    await fillFields(page, { Email: 'other@test.example', Password: 'correct horse' });
    await app.pressButton('Create account');

    await expect(getField(page, 'City or town')).toHaveValue('');
  });
});

test('after a 401, sign-in can be dismissed and the wallet opens offline', async ({
  app,
  account,
  backend,
}) => {
  await app.goOffline();
  await backend.db.deleteFrom('sessions').execute();
  await app.goOnline();
  await app.pressButton('Not now');

  await app.goOffline();
  await app.restart();
  await app.openTab('Wallet');

  await expect(app.getText(account.permit.number)).toBeVisible();
});

test('signing out offline hides the wallet', async ({ app, account, page }) => {
  await app.goOffline();
  await app.openTab('Account');

  await app.pressButton('Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await app.openTab('Wallet');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByText(account.permit.productName)).toHaveCount(0);
});

test.describe('an unsent tag', () => {
  test.beforeEach(async ({ app, backend, page }) => {
    backend.faultProxy.setFault({ kind: 'fail', requestPattern: 'POST /tags' });
    await queueUnsentTag(app, page);
    await app.openTab('Account');
  });

  test('is named before signing out', async ({ app, page }) => {
    await app.pressButton('Sign out');

    await expect(page.getByRole('dialog')).toContainText(/1 unsent item is waiting.*Turkey tag/s);
  });

  test('is named before deleting the account', async ({ app }) => {
    await app.pressButton('Delete account');

    await expect(app.getText('1 unsent item will be lost')).toBeVisible();
    await expect(app.getText('Turkey tag · May 4, 2027')).toBeVisible();
  });

  test('is named at sign-in after a 401', async ({ app, account, backend }) => {
    await backend.db.deleteFrom('sessions').execute();

    await app.restart();

    await expect(app.getText(`Nothing is sent until ${account.email} signs in`)).toBeVisible();
  });
});
