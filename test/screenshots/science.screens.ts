import sharp from 'sharp';
import { residentLogin, nonresidentLogin, TEST_PASSWORD } from '../../dev/sample/testLogins';
import { expect, test } from '../support/browserTest';
import {
  choosePhotos,
  chooseSpecies,
  openMyObservations,
  openProjects,
} from '../support/fieldFlows';
import { captureScreen } from './captureScreen';

test.use({ hasSample: true });

async function logIn(backend, { email }) {
  const body = { email, password: TEST_PASSWORD };
  return (await backend.sendRequest('POST /auth/login', { body })).body;
}

test('reporting an observation', async ({ app, backend, page }) => {
  await app.open({ session: await logIn(backend, residentLogin) });
  await openProjects(app);
  await captureScreen(page, 'science-projects');
  await app.pressButton(/^Statewide Bird Survey/);
  await captureScreen(page, 'science-project');
  await app.pressButton('Join project');
  await app.pressButton('Report an observation');
  await app.pressButton(/^Species:/);
  await page.getByRole('searchbox').fill('her');
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'science-species');
  await app.pressButton('Close');
  await chooseSpecies(app, page, 'loon', /^Common loon/);
  const photo = await sharp('dev/sample/photos/loon.svg').jpeg().toBuffer();
  await choosePhotos(app, page, [photo, await sharp(photo).flop().toBuffer()]);
  await captureScreen(page, 'science-form');

  await app.goOffline();
  await app.pressButton('Submit observation');
  await captureScreen(page, 'science-observations-queued');
  backend.faultProxy.setFault({ kind: 'fail', requestPattern: 'POST /observations' });
  await app.goOnline();
  await expect(async () => {
    await page
      .getByRole('button', { name: 'Send now' })
      .click({ timeout: 500 })
      .catch(() => {});
    await expect(app.getText(/^Failed$/)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await captureScreen(page, 'science-observations-failed');

  backend.faultProxy.setFault({ kind: 'refuse', requestPattern: 'POST /observations' });
  await app.pressButton('Retry Common loon');
  await app.pressButton(/^Common loon.*Rejected/);
  await captureScreen(page, 'science-observation-rejected');
  await app.pressButton('Correct and send again');
  await captureScreen(page, 'science-correction');
});

test('viewing a sent observation', async ({ app, backend, page }) => {
  await app.open({ session: await logIn(backend, residentLogin) });
  await openMyObservations(app);
  await app.pressButton(/^Common loon/);
  await captureScreen(page, 'science-observation');
  await app.pressButton('View photo 1');
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'science-photo');
});

test('having no observations', async ({ app, backend, page }) => {
  await app.open({ session: await logIn(backend, nonresidentLogin) });
  await openMyObservations(app);
  await captureScreen(page, 'science-observations-empty');
});
