import { insertCourse } from '../factories/courses';
import { insertProduct } from '../factories/store';
import { boatRegistrationProduct } from '../factories/vehicles';
import { fillFields, getField, submitSignIn } from '../support/accountFlows';
import { expect, test } from '../support/browserTest';
import { signUpWithProfile } from '../support/describeContract';
import { addToCart, payWithCard } from '../support/storeSteps';
import { fillVehicleForm, openVehicles } from '../support/vehicleSteps';

test.use({ viewport: { width: 320, height: 568 } });

test('a visitor from Québec buys a first license', async ({ app, backend, page }) => {
  const licenseName = 'Nonresident Fishing License';
  await insertProduct(backend.context, { name: licenseName, residency: 'nonresident' });
  await app.open({ location: 'ask' });

  await test.step('fills the cart as a guest, and signs up', async () => {
    await app.pressButton('Buy a license');
    await addToCart(app, licenseName);
    await app.pressButton('Sign in to check out');
    await app.pressButton('Create account');
    await fillFields(page, { Email: ' Visitor@Test.EXAMPLE ', Password: 'correct horse' });
    await app.pressButton('Create account');
  });

  await test.step('sets up the profile, and lands on checkout', async () => {
    await fillFields(page, {
      'Full name': "Test O'Brien-Côté",
      'Street or PO box': '1, rue Test app. 4',
      'City or town': 'Lévis',
      'State or province': 'québec',
      'ZIP or postal code': 'g6v1a1',
      Phone: '418 555-0100',
    });
    await getField(page, 'Date of birth').pressSequentially('06151985');
    await page.getByRole('radio', { name: 'Nonresident' }).click();
    await app.pressButton('Save profile');

    await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
    expect(await backend.db.selectFrom('users').selectAll().executeTakeFirst()).toMatchObject({
      email: 'visitor@test.example',
      fullName: "Test O'Brien-Côté",
      dob: '1985-06-15',
      state: 'QC',
      zip: 'G6V 1A1',
    });
  });

  await test.step('pays with a second card after a decline', async () => {
    await payWithCard(app, page, 'Declined test card');
    await expect(app.getText('Payment failed')).toBeInViewport();
    await payWithCard(app, page);
    await expect(app.getText('You’re all set')).toBeVisible();
  });

  await test.step('goes back to the store, past the finished checkout', async () => {
    await app.pressButton('Back');
    await expect(page.getByRole('heading', { name: 'License store' })).toBeVisible();
  });

  await test.step('shows the license in airplane mode', async () => {
    await app.goOffline();
    await app.restart();
    await app.openTab('Wallet');
    await app.pressButton(new RegExp(`^${licenseName}`));
    await expect(page.getByRole('img', { name: /^QR code/ })).toBeInViewport({ ratio: 1 });
  });
});

test('a parent books two children, the second onto the waitlist', async ({
  app,
  backend,
  page,
}) => {
  const nameField = getField(page, 'Participant’s full name');
  async function typeParticipant(name: string, birthDateDigits: string) {
    await expect(nameField).toBeFocused();
    await page.keyboard.type(`${name}\n`);
    await expect(getField(page, 'Date of birth')).toBeFocused();
    await page.keyboard.type(birthDateDigits);
  }
  await insertCourse(backend.context, { capacity: 1 });
  await app.open({ location: 'ask' });

  await test.step('signs in from the course, and lands on its form', async () => {
    await app.pressButton(/^Hunt\b/);
    await app.pressButton(/^Safety courses/);
    await app.pressButton(/^Test hunter safety/);
    await app.pressButton('Register');
    await submitSignIn(app, page, await signUpWithProfile(backend));
    await expect(nameField).toHaveValue('Test Resident');
  });

  await test.step('gives the last seat to the first child', async () => {
    await page.getByRole('radio', { name: 'Someone else' }).click();
    await typeParticipant('Ada Test', '03092014');
    await app.pressButton('Register');
    await expect(app.getText('Ada Test has a seat')).toBeVisible();
  });

  await test.step('adds the second child in two taps, warned of the waitlist', async () => {
    await app.pressButton('Add another person');
    await expect(app.getText('This person will join the waitlist')).toBeInViewport();
    await typeParticipant('Ava Test', '03092014');
    await app.pressButton('Join the waitlist');
    await expect(app.getText('Ava Test is on the waitlist')).toBeVisible();
  });

  await test.step('cancels the first child, whose seat goes to the second', async () => {
    await app.pressButton('Cancel Test hunter safety for Ada Test');
    await app.pressButton('Yes, cancel');
    await expect(app.getText('Ava Test has a seat')).toBeVisible();
  });
});

test('a boater registers a boat, and renews it the next spring', async ({ app, backend, page }) => {
  const salePeriod = { validFrom: '2027-01-01', validTo: '2028-12-31' };
  await insertProduct(backend.context, { ...boatRegistrationProduct, ...salePeriod });
  await app.open({ location: 'ask', time: '2027-06-01T16:00:00Z' });
  const account = await signUpWithProfile(backend);

  await test.step('signs in and enters the boat with a typo', async () => {
    await openVehicles(app);
    await app.pressButton('Sign in');
    await submitSignIn(app, page, account);
    await app.pressButton('Add a boat or vehicle');
    await fillVehicleForm(page, { Model: 'Furry' });
    await app.pressButton('Save and continue');
  });

  await test.step('corrects the typo from checkout, and pays', async () => {
    await app.pressButton('Edit draft');
    await fillFields(page, { Model: 'Fury' });
    await app.pressButton('Save');
    await payWithCard(app, page);
    await app.pressButton('Show decal');
    await expect(page.getByRole('heading', { name: '2019 Lund Fury' })).toBeVisible();
    await expect(app.getText('Valid through May 31, 2028')).toBeVisible();
  });

  await test.step('returns to an expired sign-in', async () => {
    await app.setTime('2028-05-01T16:00:00Z');
    await backend.db.deleteFrom('sessions').execute();
    await app.restart();
    await submitSignIn(app, page, account);
  });

  await test.step('renews from Home, and loses no days', async () => {
    await app.pressButton('Renew');
    await payWithCard(app, page);
    await app.pressButton('Show decal');
    await expect(app.getText('Valid through May 31, 2029')).toBeVisible();
  });
});
