import { AUGUSTA, insertPlace, offsetNorth } from '../factories/places';
import { expect, test } from '../support/browserTest';

const MAP_FRAME = 'iframe[title="Map"]';

const getPin = page => page.frameLocator(MAP_FRAME).getByRole('button', { name: 'Mill Pond' });

/** Opens the map, moves it away from its first view, and returns where the pin then is. */
async function openPannedMap({ app, page }) {
  await app.openTab('Map');
  await getPin(page).waitFor();
  await page.mouse.move(60, 400);
  await page.mouse.down();
  await page.mouse.move(130, 450, { steps: 4 });
  await page.mouse.up();
  await app.getText('Search this area').waitFor();
  return getPin(page).boundingBox();
}

async function expectPinAt(page, { x, y }) {
  const measureShift = async () => {
    const box = await getPin(page).boundingBox();
    return box ? Math.hypot(box.x - x, box.y - y) : Infinity;
  };
  await expect.poll(measureShift).toBeLessThan(2);
}

test.beforeEach(async ({ app, backend }) => {
  await insertPlace(backend.context, {
    name: 'Mill Pond',
    ...offsetNorth(AUGUSTA, 4),
    stockings: [{}],
  });
  await app.open({ time: '2026-10-05T16:00:00Z' });
});

test('the map returns to the same view after its page dies', async ({ app, page }) => {
  const expectedBox = await openPannedMap({ app, page });
  const frame = await page.locator(MAP_FRAME).elementHandle();
  await frame.evaluate(element => element.contentWindow.location.replace('about:blank'));
  await frame.waitForElementState('hidden');
  await expectPinAt(page, expectedBox);
});

test('the map returns to the same view after a resize while hidden', async ({ app, page }) => {
  const expectedBox = await openPannedMap({ app, page });
  for (const maxHeight of ['0', '200px', '0', '']) {
    await page.locator(MAP_FRAME).evaluate(async (element, value) => {
      element.style.maxHeight = value;
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    }, maxHeight);
  }
  await expectPinAt(page, expectedBox);
});

test('a page that keeps failing gives way to a retry button', async ({ app, page }) => {
  let requestCount = 0;
  await page.route('**/map/index.html', route => {
    requestCount++;
    return route.fulfill({ status: 500, body: 'Failed' });
  });
  await app.openTab('Map');
  await expect(app.getText('The map stopped working')).toBeVisible();
  expect(requestCount).toBe(4);

  await page.unrouteAll();
  await app.pressButton('Reload map');
  await expect(getPin(page)).toBeVisible();
});
