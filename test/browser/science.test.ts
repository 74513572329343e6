import sharp from 'sharp';
import { listObservations } from '../../backend/modules/science/observations';
import { insertAccount } from '../factories/accounts';
import { buildImage, insertProject } from '../factories/science';
import { expect, test } from '../support/browserTest';
import {
  choosePhotos,
  chooseSpecies,
  exhaustRetries,
  openMyObservations,
  openProjects,
} from '../support/fieldFlows';

async function openForm(app, backend) {
  const account = await insertAccount(backend.context);
  await insertProject(backend.context);
  await app.open({ session: account });
  await openProjects(app);
  await app.pressButton(/^Lake Birds/);
  await app.pressButton('Join project');
  await expect(app.getText('Great blue heron')).toBeVisible();
  await app.pressButton('Report an observation');
  return account;
}

const chooseLoon = (app, page) => chooseSpecies(app, page, 'gavia', /^Common loon/);
const getLoonCard = page => page.getByRole('button', { name: /^Common loon/ });

test('acceptance 12: an offline observation with 2 photos is queued, then sent', async ({
  app,
  backend,
  page,
}) => {
  await openForm(app, backend);
  await app.goOffline();
  await chooseLoon(app, page);
  const sidewaysImage = buildImage({ width: 3200, height: 2400 }).withMetadata({ orientation: 6 });
  await choosePhotos(app, page, [
    await sidewaysImage.jpeg().toBuffer(),
    await buildImage().jpeg().toBuffer(),
  ]);
  await app.pressButton('Submit observation');
  await expect(getLoonCard(page)).toContainText('Queued');

  await app.goOnline();
  await expect(getLoonCard(page)).toContainText('Sent');
  const photos = await backend.db
    .selectFrom('photos')
    .select('image')
    .orderBy('sortIndex')
    .execute();
  expect(await Promise.all(photos.map(({ image }) => sharp(image).metadata()))).toMatchObject([
    { width: 1200, height: 1600 },
    { width: 64, height: 48 },
  ]);
});

test('a sent observation shows its thumbnail offline after a restart', async ({
  app,
  backend,
  page,
}) => {
  await openForm(app, backend);
  await chooseLoon(app, page);
  await choosePhotos(app, page, [await buildImage().jpeg().toBuffer()]);
  await app.pressButton('Submit observation');
  await expect(getLoonCard(page)).toContainText('Sent');

  await app.goOffline();
  await app.restart();
  await openMyObservations(app);
  await expect(getLoonCard(page).getByAltText('Photo 1')).toHaveJSProperty('naturalWidth', 240);
});

test('My observations leads to a draft after a restart', async ({ app, backend, page }) => {
  await openForm(app, backend);
  await chooseLoon(app, page);
  await app.pressButton('Back');

  await app.restart();
  await openMyObservations(app);
  await app.pressButton(/^Continue your draft/);
  await expect(page.getByRole('button', { name: 'Species: Common loon' })).toBeVisible();
});

test('the form takes at most three photos', async ({ app, backend, page }) => {
  await openForm(app, backend);
  await choosePhotos(app, page, Array(4).fill(await buildImage().jpeg().toBuffer()));
  await expect(app.getText('3 of 3 photos')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeHidden();
  await app.pressButton('Remove photo 2');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeVisible();
});

test('the form names each field at fault', async ({ app, backend, page }) => {
  await openForm(app, backend);
  await page.getByRole('textbox', { name: 'Count' }).fill('10,000');
  await page.getByRole('textbox', { name: 'Notes' }).fill('x'.repeat(1001));
  await app.pressButton('Submit observation');
  await expect(page.getByRole('alert')).toContainText([
    'Choose the species',
    'from 1 to 9,999',
    '1,000 characters',
  ]);
});

test('a failed observation is sent by Retry', async ({ app, backend, page }) => {
  await openForm(app, backend);
  backend.faultProxy.setFault({ kind: 'fail', requestPattern: 'POST /observations' });
  await chooseLoon(app, page);
  await app.pressButton('Submit observation');
  await exhaustRetries(app, page);

  backend.faultProxy.setFault(null);
  await app.pressButton('Retry Common loon');
  await expect(getLoonCard(page)).toContainText('Sent');
});

test('an observation for a project that has closed moves to another', async ({
  app,
  backend,
  page,
}) => {
  await insertProject(backend.context, { id: 'sightings', title: 'Sightings', taxonIds: [] });
  const { userId } = await openForm(app, backend);
  await app.goOffline();
  await chooseLoon(app, page);
  await app.pressButton('Submit observation');
  await backend.db
    .updateTable('projects')
    .set({ active: false })
    .where('id', '=', 'lake-birds')
    .execute();
  await app.goOnline();

  await app.pressButton(/^Common loon.*This project is not taking observations/);
  await app.pressButton('Correct and send again');
  await page.getByRole('radio', { name: 'Sightings' }).click();
  await app.pressButton('Submit observation');
  await expect(getLoonCard(page)).toContainText('Sent');
  expect(await listObservations(backend.db, userId)).toMatchObject([{ projectId: 'sightings' }]);
});

test('deleting the only rejected observation leaves the empty state', async ({
  app,
  backend,
  page,
}) => {
  await openForm(app, backend);
  backend.faultProxy.setFault({ kind: 'refuse', requestPattern: 'POST /observations' });
  await chooseLoon(app, page);
  await app.pressButton('Submit observation');
  await app.pressButton(/^Common loon.*Rejected/);
  await app.pressButton('Delete this observation');
  await app.pressButton('Delete');
  await expect(app.getText('No observations yet')).toBeVisible();
});
