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

test('loading', async ({ app, backend, page }) => {
  backend.faultProxy.setFault({ kind: 'hang' });
  await app.open();
  await captureScreen(page, 'home-loading');
  await app.pressButton('Buy a license');
  await captureScreen(page, 'list-loading');
  await expect(app.getText(/took too long/)).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'list-timed-out');
});

test('guest prompts', async ({ app, page }) => {
  await app.open();
  await app.openTab('Account');
  for (const label of ['Past orders', 'My harvests', 'My observations', 'Boats and vehicles']) {
    await app.pressButton(new RegExp(`^${label} `));
    await captureScreen(page, `guest-${label.split(' ').at(-1)}`);
    await app.pressButton('Back');
  }
});
