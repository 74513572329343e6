import { insertLawSection } from '../factories/laws';
import { GREENVILLE, insertPlace, offsetNorth } from '../factories/places';
import { huntingLicenseProduct, insertProduct, turkeyPermitProduct } from '../factories/store';
import { HUNT_MORNING } from '../factories/tags';
import { fillFields, submitSignIn } from '../support/accountFlows';
import { submitTag } from '../support/fieldFlows';
import { expect, test } from '../support/mapTest';
import { addToCart, payWithCard } from '../support/storeSteps';

test.use({ viewport: { width: 320, height: 568 } });

test.describe('an angler who synchronized once and is now offline', () => {
  const flyPondPosition = { lat: 45.5, lng: -69.6 };
  const lawText = 'Only an artificial fly may be used.';

  test.beforeEach(async ({ app, backend }) => {
    const flyPond = await insertPlace(backend.context, {
      name: 'Fly Pond',
      ...flyPondPosition,
      stockings: [{ species: 'Brook trout', date: '2027-05-13' }],
    });
    await insertPlace(backend.context, {
      name: 'Salmon Lake',
      ...offsetNorth(GREENVILLE, 1),
      stockings: [{ species: 'Landlocked salmon', date: '2027-05-14' }],
    });
    await insertPlace(backend.context, {
      name: 'Autumn Pond',
      ...offsetNorth(GREENVILLE, 2),
      stockings: [{ species: 'Brook trout', date: '2026-10-01' }],
    });
    await insertLawSection(backend.context, { body: lawText, placeIds: [flyPond.id] });
    await app.open({ location: 'ask', position: GREENVILLE, time: '2027-05-15T09:00:00Z' });
    await expect(app.getText(/^Updated today/)).toBeVisible();
    await app.goOffline();
    await app.restart();
  });

  test('gets from a species filter to a saved pond and its directions', async ({
    app,
    map,
    page,
  }) => {
    await app.openTab('Map');
    await app.pressButton('Use my location');
    await app.pressButton(/^Stocking filters/);
    await page.getByRole('checkbox', { name: 'Brook trout' }).click();
    await app.pressButton('Show 2 places');
    await app.pressButton('Show list');
    await page.getByRole('radio', { name: 'Most recent' }).click();
    await map.expectRowNames(['Fly Pond', 'Autumn Pond']);

    await app.pressButton(/^Fly Pond.*Special law/);
    await expect(app.getText(lawText)).toBeInViewport();
    await app.pressButton('Save');
    await expect(app.getText(/^Saved\. New stockings/)).toBeVisible();

    await app.restart();
    await app.pressButton('Saved waters');
    await app.pressButton(/^Fly Pond/);
    await app.pressButton('Directions');
    expect((await app.getDeviceLog()).openedUrls).toEqual(['geo:45.5,-69.6']);
  });

  test('finds a pond by town and species with location denied', async ({ app, map, page }) => {
    await app.setDevice({ location: 'denied' });
    await app.openTab('Map');
    await app.pressButton('Use my location');
    await expect(app.getText('Location is not allowed')).toBeVisible();
    await app.pressButton('Search by town');
    await page.getByRole('searchbox', { name: 'Search for a town' }).fill('greenvile');
    await app.pressButton(/^Greenville/);

    await map.searchBox.fill('brook trout');
    await app.pressButton(/^Brook trout/);
    await app.pressButton('Show list');
    await map.expectRowNames(['Autumn Pond', 'Fly Pond']);
  });
});

test('a new hunter buys a permit, then tags offline with an expired session', async ({
  app,
  backend,
  page,
}) => {
  const purchaseTime = '2027-05-04T08:00:00Z';
  const login = { email: 'hunter@test.example', password: 'correct horse' };
  backend.setTime(purchaseTime);
  await insertProduct(backend.context, huntingLicenseProduct);
  await insertProduct(backend.context, turkeyPermitProduct);
  await app.open({ location: 'ask', time: purchaseTime });

  await test.step('create an account', async () => {
    await app.pressButton(/^Hunt\b/);
    await app.pressButton(/^Tag a turkey/);
    await app.pressButton('Create account');
    await fillFields(page, { Email: login.email, Password: login.password });
    await app.pressButton('Create account');
    await fillFields(page, {
      'Full name': 'Test Hunter',
      'Date of birth': '06/15/1985',
      'Street or PO box': '1 Test Road',
      'City or town': 'Augusta',
      'State or province': 'ME',
      'ZIP or postal code': '04330',
      Phone: '207 555 0100',
    });
    await page.getByRole('radio', { name: /\bresident/i }).click();
    await app.pressButton('Save profile');
  });

  await test.step('buy the permit in Augusta', async () => {
    await app.pressButton('Visit the store');
    await addToCart(app, 'Wild Turkey Permit');
    await app.pressButton(/^Add Resident Hunting License/);
    await app.pressButton('Check out');
    await payWithCard(app, page);
    await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();
  });

  await test.step('tag a bird in Greenville', async () => {
    await app.setDevice({ position: GREENVILLE, isOffline: true });
    await app.restart();
    await app.setTime(HUNT_MORNING);
    await backend.db.deleteFrom('sessions').execute();
    await submitTag(app, page);
    await expect(app.getText('Queued, not confirmed yet')).toBeVisible();
  });

  await app.goOnline();
  await submitSignIn(app, page, login);
  await expect(app.getText(/^Tag confirmed$/)).toBeVisible();
  expect(await backend.db.selectFrom('tags').selectAll().execute()).toMatchObject([
    { ...GREENVILLE, takenAt: expect.stringContaining('2027-05-04T10:0') },
  ]);
});
