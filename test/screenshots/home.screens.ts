import { expect, test } from '../support/browserTest';
import { logInAsResident } from '../support/logInAsResident';
import { captureScreen } from './captureScreen';

test.use({ hasSample: true });

test('guest and hubs', async ({ app, page }) => {
  await app.open();
  await expect(app.getText(/^Updated today/)).toBeVisible();
  await captureScreen(page, 'home-guest');

  for (const title of ['Fish', 'Hunt', 'Explore', 'Ride & Boat', 'Community Science']) {
    await app.pressButton(new RegExp(`^${title} `));
    await captureScreen(page, `hub-${title.split(' ')[0].toLowerCase()}`);
    await app.pressButton('Back');
  }
});

test('resident', async ({ app, backend, page }) => {
  await app.open({ session: await logInAsResident(backend) });
  await expect(app.getText(/^Updated today/).first()).toBeVisible();
  await captureScreen(page, 'home-resident');
  await app.getText('Sample Wildlife Agency').scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-resident-foot');
});

test('first launch without signal', async ({ app, page }) => {
  await app.open({ isOffline: true, location: 'ask' });
  await captureScreen(page, 'home-first-launch-offline');
  await app.pressButton(/^Fish /);
  await captureScreen(page, 'hub-not-downloaded');
});
