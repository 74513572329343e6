import { hash as hashPassword } from '@node-rs/argon2';
import { listTags } from '../../backend/modules/tags/queries';
import { createTag } from '../../backend/modules/tags/service';
import { TEST_PASSWORD } from '../../dev/sample/testLogins';
import { insertAccount } from '../factories/accounts';
import { AUGUSTA, insertPlace, offsetNorth } from '../factories/places';
import { insertLicense } from '../factories/store';
import { buildTag, springPermit } from '../factories/tags';
import { expect, test } from '../support/browserTest';
import {
  chooseBird,
  openAsHunter,
  openMyHarvests,
  returnToForeground,
  reviewAndSubmit,
  submitTag,
} from '../support/fieldFlows';

test('acceptance 8: a second tag on a one-bird permit gets a limit message', async ({
  app,
  backend,
  page,
}) => {
  const { account } = await openAsHunter(app, backend, { permit: { harvestLimit: 1 } });
  await submitTag(app, page);
  await expect(app.getText(/^Tag confirmed$/)).toBeVisible();
  await app.pressButton('Back');

  await app.pressButton(/^Tag a turkey No tags left/);
  await chooseBird(page, 'Jake');
  await app.pressButton('Review tag');
  await expect(app.getText('Please check: Permit')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(
    'You have reached this permit’s 1-bird limit.',
  );
  await expect(page.getByRole('button', { name: 'Submit tag' })).toBeHidden();
  expect(await listTags(backend.db, account)).toHaveLength(1);
});

test('acceptance 9: an offline tag is queued, then confirmed with a number', async ({
  app,
  backend,
  page,
}) => {
  const { account } = await openAsHunter(app, backend);
  await app.goOffline();
  await submitTag(app, page);
  await expect(app.getText('Queued, not confirmed yet')).toBeVisible();
  expect(await listTags(backend.db, account)).toEqual([]);

  await app.goOnline();
  await expect(app.getText(/^Tag confirmed$/)).toBeVisible();
  const [{ confirmation }] = await listTags(backend.db, account);
  await expect(page.getByText(confirmation, { exact: true })).toBeVisible();
});

test('the field receipt shows offline after a restart, with the nearest station', async ({
  app,
  backend,
  page,
}) => {
  await insertPlace(backend.context, {
    type: 'tagging_station',
    name: 'Far Store',
    ...offsetNorth(AUGUSTA, 30),
  });
  await insertPlace(backend.context, { type: 'tagging_station', name: 'Corner Store' });
  const { permit } = await openAsHunter(app, backend);
  backend.faultProxy.setFault({ kind: 'fail', requestPattern: 'POST /tags' });
  await submitTag(app, page);
  await expect(app.getText('Corner Store')).toBeVisible();

  await app.goOffline();
  await app.restart();
  await app.pressButton(/^Show field receipt/);
  const expectedTexts = [
    'not a confirmation',
    permit.holderName,
    permit.number,
    'May 4, 2027',
    'Near Augusta',
    'Corner Store',
  ];
  for (const text of expectedTexts) await expect(app.getText(text)).toBeVisible();
});

test('My harvests lists queued and confirmed tags offline', async ({ app, backend, page }) => {
  await openAsHunter(app, backend);
  await submitTag(app, page);
  await expect(app.getText(/^Tag confirmed$/)).toBeVisible();
  await app.goOffline();
  await app.restart();
  await submitTag(app, page);
  await expect(app.getText('Queued, not confirmed yet')).toBeVisible();
  await app.pressButton('Back');
  await openMyHarvests(app);
  await expect(page.getByRole('button', { name: /^Tom/ })).toHaveText([/Queued/, /Confirmed/]);
});

test('pressing Submit twice tags one bird', async ({ app, backend, page }) => {
  const { account } = await openAsHunter(app, backend);
  await app.pressButton(/^Tag a turkey/);
  await chooseBird(page, 'Hen');
  await app.pressButton('Review tag');
  const submitButton = page.getByRole('button', { name: 'Submit tag' });
  await expect(submitButton).toBeEnabled();
  await submitButton.evaluate(button => {
    button.click();
    button.click();
  });
  await expect(app.getText(/^Tag confirmed$/)).toBeVisible();
  await app.pressButton('Back');
  await expect(page.getByRole('button', { name: /^Tag a turkey 1 tag left/ })).toBeVisible();
  expect(await listTags(backend.db, account)).toHaveLength(1);
});

test('with an expired sign-in, a tag waits and is sent after signing in', async ({
  app,
  backend,
  page,
}) => {
  await openAsHunter(app, backend);
  const passwordHash = await hashPassword(TEST_PASSWORD);
  await backend.db.updateTable('users').set({ passwordHash }).execute();
  await backend.db.deleteFrom('sessions').execute();
  await returnToForeground(page);
  await app.pressButton('Not now');
  await submitTag(app, page);

  await app.pressButton('Sign in to send');
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await app.pressButton('Sign in');
  await expect(app.getText(/^Tag confirmed$/)).toBeVisible();
});

test('Send now works while the phone wrongly reports offline', async ({ app, backend, page }) => {
  const { account } = await openAsHunter(app, backend);
  await app.goOffline();
  await submitTag(app, page);
  await expect(app.getText('Queued, not confirmed yet')).toBeVisible();
  await app.pressButton('Back');
  await app.setDevice({ isOffline: false, misreportsOffline: true });

  await app.pressButton('Send now');
  await expect(app.getText('1 turkey tag is waiting to send')).toBeHidden();
  expect(await listTags(backend.db, account)).toHaveLength(1);
});

test('a tag that lost to another phone shows why, and moves to another permit', async ({
  app,
  backend,
  page,
}) => {
  const { account, permit } = await openAsHunter(app, backend, { permit: { harvestLimit: 1 } });
  await app.goOffline();
  await submitTag(app, page);
  await createTag(backend.context, account, buildTag({ licenseId: permit.id }));
  await insertLicense(backend.context, account, { ...springPermit, productName: 'Second Permit' });
  await app.goOnline();
  await expect(app.getText('You have reached this permit’s 1-bird limit.')).toBeVisible();

  await app.pressButton('Correct and send again');
  await page.getByRole('radio', { name: 'Second Permit' }).click();
  await reviewAndSubmit(app);
  await app.pressButton('My harvests');
  await expect(page.getByRole('button', { name: /^Tom/ })).toHaveText([/Confirmed/, /Confirmed/]);
});

test('without a permit, tagging leads to the store', async ({ app, backend, page }) => {
  await app.open({ session: await insertAccount(backend.context) });
  await openMyHarvests(app);
  await app.pressButton('Tag a turkey');
  await app.pressButton('Visit the store');
  await expect(page.getByRole('heading', { name: /store/i }).first()).toBeVisible();
});
