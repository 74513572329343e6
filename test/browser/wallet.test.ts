import { insertAccount } from '../factories/accounts';
import { insertLicense } from '../factories/store';
import { expect, test } from '../support/browserTest';
import { scanQrCode } from '../support/storeSteps';

async function openLicense(app) {
  await app.openTab('Wallet');
  await app.pressButton(/^Resident Fishing License/);
}

for (const timezoneId of ['Pacific/Auckland', 'Pacific/Honolulu']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a license expires offline at midnight in Maine', async ({ app, backend }) => {
      const lastMinute = '2027-12-31T23:59:00-05:00';
      backend.setTime(lastMinute);
      const session = await insertAccount(backend.context);
      await insertLicense(backend.context, session, { validTo: '2027-12-31' });
      await app.open({ session, time: lastMinute });
      await openLicense(app);
      await app.goOffline();

      await app.setTime(lastMinute);
      await expect(app.getText(/^Active$/)).toBeVisible();
      await app.setTime('2028-01-01T00:00:00-05:00');
      await expect(app.getText(/^Expired$/)).toBeVisible();
    });
  });
}

test('after a 401 the wallet still opens offline', async ({ app, page, backend }) => {
  const session = await insertAccount(backend.context);
  const license = await insertLicense(backend.context, session);
  await app.open({ session });
  await openLicense(app);
  await backend.db.deleteFrom('sessions').execute();
  await app.goOffline();
  await app.goOnline();
  await expect(page.getByRole('heading', { name: 'Sign in', exact: true })).toBeVisible();

  await app.goOffline();
  await app.restart();
  await openLicense(app);
  expect(await scanQrCode(page)).toBe(license.credential);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 });

  test('the QR code of a long accented name scans', async ({ app, page, backend }) => {
    const session = await insertAccount(backend.context);
    const holderName = 'Tést Côté-O’Brien '.repeat(4).trim();
    const license = await insertLicense(backend.context, session, { holderName });
    await app.open({ session });
    await openLicense(app);
    expect(await scanQrCode(page)).toBe(license.credential);
  });
});
