import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import type { AppDriver } from './createAppDriver';

/** From the store to the cart. */
export async function addToCart(app: AppDriver, productName: string) {
  await app.pressButton(new RegExp(`^${productName}`));
  await app.pressButton('Add to cart');
}

/** From a checkout screen through the test payment sheet. */
export async function payWithCard(app: AppDriver, page: Page, cardLabel = 'Good test card') {
  await app.pressButton(/^Pay \$/);
  await page.getByRole('radio', { name: cardLabel }).click();
  await app.pressButton('Confirm payment');
}

/** Decodes the pixels on screen, as a warden's scanner does. */
export async function scanQrCode(page: Page) {
  const screenshot = await page.getByRole('img', { name: /^QR code/ }).screenshot();
  const { data, info } = await sharp(screenshot)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
