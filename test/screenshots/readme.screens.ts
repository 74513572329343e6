import sharp from 'sharp';
import { expect, test } from '../support/browserTest';
import { chooseBird } from '../support/fieldFlows';
import { logInAsResident } from '../support/logInAsResident';
import { waitUntilDrawn } from './captureScreen';

const WIDTH = 780;
const HEIGHT = 1688;
const GAP = 32;
const roundedMask = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="36"/></svg>`,
);

test.use({ hasSample: true, deviceScaleFactor: 2 });

test("the README's picture", async ({ app, backend, page }) => {
  const panels = [];
  async function addPanel() {
    await waitUntilDrawn(page);
    const input = await sharp(await page.screenshot())
      .composite([{ input: roundedMask, blend: 'dest-in' }])
      .toBuffer();
    panels.push({ input, left: panels.length * (WIDTH + GAP), top: 0 });
  }

  await app.open({ session: await logInAsResident(backend) });
  await expect(app.getText(/^Updated today/).first()).toBeVisible();
  await addPanel();
  await app.openTab('Map');
  await page.frameLocator('iframe').locator('#map[aria-busy="false"]').waitFor();
  await addPanel();
  await page.getByRole('searchbox').fill('Tyler Pond');
  await page
    .getByRole('button', { name: /^Tyler Pond/ })
    .first()
    .click();
  await addPanel();
  await app.pressButton('Back');
  await app.openTab('Wallet');
  await page
    .getByRole('button', { name: /Hunting License/ })
    .first()
    .click();
  await addPanel();
  await app.pressButton('Back');
  await app.openTab('Home');
  await app.pressButton(/^Tag a turkey/);
  await chooseBird(page, 'Tom');
  await addPanel();

  const width = panels.length * (WIDTH + GAP) - GAP;
  await sharp({ create: { width, height: HEIGHT, channels: 4, background: '#0000' } })
    .composite(panels)
    .toFile('docs/images/screens.webp');
});
