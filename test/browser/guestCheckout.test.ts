import { insertProduct } from '../factories/store';
import { fillFields, submitSignIn } from '../support/accountFlows';
import { expect, test } from '../support/browserTest';
import { signUpWithProfile } from '../support/describeContract';
import { addToCart } from '../support/storeSteps';

test.beforeEach(async ({ app, backend: { context } }) => {
  const residentLicense = await insertProduct(context);
  await insertProduct(context, { name: 'Visitor License', residency: 'nonresident', price: 6400 });
  await app.open();
  await app.pressButton('Buy a license');
  await addToCart(app, residentLicense.name);
  await app.pressButton('Sign in to check out');
});

test('a guest who signs in lands on checkout', async ({ app, backend, page }) => {
  await submitSignIn(app, page, await signUpWithProfile(backend));

  await expect(page.getByRole('button', { name: 'Pay $26.00' })).toBeVisible();
});

test('a guest who leaves profile setup returns to the cart', async ({ app, page }) => {
  await app.pressButton('Create account');
  await fillFields(page, { Email: 'guest@test.example', Password: 'correct horse' });
  await app.pressButton('Create account');
  await expect(page.getByRole('heading', { name: 'Set up profile' })).toBeVisible();

  await app.pressButton('Back');

  await expect(page.getByRole('button', { name: 'Remove Resident Fishing License' })).toBeVisible();
});

test('a guest who chose the wrong residency can switch license', async ({ app, backend, page }) => {
  await submitSignIn(app, page, await signUpWithProfile(backend, { residency: 'nonresident' }));

  await app.pressButton('Switch to Visitor License · $64.00');
  await app.pressButton('Check out');

  await expect(page.getByRole('button', { name: 'Pay $64.00' })).toBeVisible();
});

test('a 401 at payment leaves no error after the next sign-in', async ({ app, backend, page }) => {
  const account = await signUpWithProfile(backend);
  await submitSignIn(app, page, account);
  backend.faultProxy.setFault({ kind: 'refuse', status: 401, requestPattern: 'POST /orders' });
  await app.pressButton('Pay $26.00');

  await submitSignIn(app, page, account);

  await expect(page.getByRole('button', { name: 'Pay $26.00' })).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
