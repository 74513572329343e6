import { mkdir } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { findAccessibilityViolations } from '../support/findAccessibilityViolations';

const OUTPUT_DIRECTORY = 'out/screenshots';
const SHEET_GAP = 16;
const SETTLE_MS = 350;

const phone = { name: 'phone', width: 390, height: 844, textScale: 1 };
const formats = [
  phone,
  { name: 'small', width: 320, height: 568, textScale: 1 },
  { name: 'large-text', width: 390, height: 844, textScale: 2 },
  { name: 'tablet', width: 768, height: 1024, textScale: 1 },
];

export async function waitUntilDrawn(page: Page) {
  await page.waitForTimeout(SETTLE_MS);
  for (const frame of page.frames()) {
    await frame.locator('#map[aria-busy="true"]').waitFor({ state: 'hidden' });
  }
}

async function applyFormat(page: Page, { width, height, textScale }) {
  await page.setViewportSize({ width, height });
  await page.evaluate(value => window.preview.deviceSettings.setState(value), { textScale });
  await waitUntilDrawn(page);
}

/**
 * Checks the current screen with axe, then saves it in each format as `FORMAT/name.png`, and with
 * the formats side by side as `name.png`.
 */
export async function captureScreen(page: Page, name: string) {
  const panels = [];
  let left = 0;
  for (const format of formats) {
    await applyFormat(page, format);
    const path = `${OUTPUT_DIRECTORY}/${format.name}/${name}.png`;
    panels.push({ input: await page.screenshot({ path }), left, top: 0 });
    left += format.width + SHEET_GAP;
  }
  await applyFormat(page, phone);
  expect.soft(await findAccessibilityViolations(page), `axe on ${name}`).toEqual([]);

  const height = Math.max(...formats.map(format => format.height));
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { width: left - SHEET_GAP, height, channels: 3, background: '#777' } })
    .composite(panels)
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}
