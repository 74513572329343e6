import { insertAccount } from '../factories/accounts';
import { buildStockingReport } from '../factories/agencyFiles';
import { insertLicense } from '../factories/store';
import { expect, test } from '../support/browserTest';
import { createAgencyDriver } from '../support/createAgencyDriver';
import { openPlaceByName, synchronizeUntilVisible } from '../support/placeSteps';

const troutRow = { species: 'BKT', count: '317' };
const splakeRow = { species: 'SPK', count: '451' };

test('the app agrees after an import, a repeat, a correction and a removal', async ({
  app,
  page,
  backend,
}, testInfo) => {
  const agency = createAgencyDriver(backend, testInfo.outputPath());
  const time = '2027-05-10T16:00:00Z';

  async function expectShownCounts(expectedCounts: string[]) {
    await expect(async () => {
      await app.goOffline();
      await app.goOnline();
      const texts = await app.getText(/\b(317|451|629)\b/).allInnerTexts();
      expect([...new Set(texts.join(' ').match(/\b(317|451|629)\b/g))].sort()).toEqual(
        expectedCounts,
      );
    }).toPass();
  }

  backend.setTime(time);
  await agency.importCsv('stocking', buildStockingReport(troutRow, splakeRow));
  await app.open({ time });
  await openPlaceByName(page, app, 'Test Pond');
  await expectShownCounts(['317', '451']);

  await agency.importCsv('stocking', buildStockingReport(troutRow, splakeRow));
  await expectShownCounts(['317', '451']);

  const correctedRow = { ...troutRow, count: '629' };
  await agency.importCsv('stocking', buildStockingReport(correctedRow, splakeRow), '--replace');
  await expectShownCounts(['451', '629']);

  await agency.importCsv('stocking', buildStockingReport(correctedRow), '--replace');
  await expectShownCounts(['629']);
});

test('the wallet shows a revoked license after its next sync', async ({
  app,
  backend,
}, testInfo) => {
  const session = await insertAccount(backend.context);
  const license = await insertLicense(backend.context, session);
  await app.open({ session });
  await app.openTab('Wallet');
  await expect(app.getText(license.productName).first()).toBeVisible();

  await createAgencyDriver(backend, testInfo.outputPath()).runAgency('revoke', license.number);

  await synchronizeUntilVisible(app, /^Revoked$/);
});
