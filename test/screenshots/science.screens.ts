import sharp from 'sharp';
import { insertAccount } from '../factories/accounts';
import { test } from '../support/browserTest';
import {
  choosePhotos,
  chooseSpecies,
  exhaustRetries,
  openMyObservations,
  openProjects,
} from '../support/fieldFlows';
import { logInAsResident } from '../support/logInAsResident';
import { captureScreen } from './captureScreen';

test.use({ hasSample: true });

test('reporting an observation', async ({ app, backend, page }) => {
  await app.open({ session: await logInAsResident(backend) });
  await openProjects(app);
  await captureScreen(page, 'science-projects');
  await app.pressButton(/^Statewide Bird Survey/);
  await captureScreen(page, 'science-project');
  await app.pressButton('Join project');
  await app.pressButton('Report an observation');
  await app.pressButton(/^Species:/);
  await page.getByRole('searchbox').fill('her');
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
  await exhaustRetries(app, page);
  await captureScreen(page, 'science-observations-failed');

  backend.faultProxy.setFault({ kind: 'refuse', requestPattern: 'POST /observations' });
  await app.pressButton('Retry Common loon');
  await app.pressButton(/^Common loon.*Rejected/);
  await captureScreen(page, 'science-observation-rejected');
  await app.pressButton('Correct and send again');
  await captureScreen(page, 'science-correction');
});

test('viewing a sent observation', async ({ app, backend, page }) => {
  await app.open({ session: await logInAsResident(backend) });
  await openMyObservations(app);
  await app.pressButton(/^Common loon/);
  await captureScreen(page, 'science-observation');
  await app.pressButton('Back');
  await app.goOffline();
  await app.pressButton(/^Common loon/);
  await captureScreen(page, 'science-observation-offline');
});

test('having no observations', async ({ app, backend, page }) => {
  await app.open({ session: await insertAccount(backend.context) });
  await openMyObservations(app);
  await captureScreen(page, 'science-observations-empty');
});
