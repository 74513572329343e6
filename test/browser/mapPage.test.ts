import sharp from 'sharp';
import { palette } from '../../map/page/palette';
import { towns } from '../../region/towns';
import { AUGUSTA, buildRiverGeometry, offsetNorth } from '../factories/places';
import { buildPin, expect, NO_INSETS, test } from '../support/mapPageTest';

const SEBAGO_LAKE = { lat: 43.86, lng: -70.56 };
const VIEW_CENTER = { x: 195, y: 422 };

function isOverlapping(a: DOMRect, b: DOMRect) {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

test('the page paints its tiles from file://, with no network request or link', async ({
  map,
  page,
}) => {
  const urls: string[] = [];
  page.on('request', request => urls.push(request.url()));
  await map.open({ center: { lat: 43.3, lng: -69.6 }, zoom: 9 });

  const screenshot = await page.screenshot({ clip: { ...VIEW_CENTER, width: 1, height: 1 } });
  const pixel = await sharp(screenshot).removeAlpha().raw().toBuffer();
  expect(`#${pixel.toString('hex')}`).toBe(palette.water);
  expect(urls.filter(url => !url.startsWith('file://'))).toEqual([]);
  await expect(page.locator('a')).toHaveCount(0);
});

test('markup in a pin name shows as text', async ({ map, page }) => {
  const name = '<img src=x onerror=alert(1)>';
  await map.open({ pins: [buildPin({ name })] });
  await expect(page.getByText(name)).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
});

test('each of several pins at one position can be pressed', async ({ map }) => {
  const names = ['Mill Pond', 'Mill Pond Launch', 'Mill Pond Bait'];
  await map.open({ pins: names.map(name => buildPin({ name })), zoom: 8 });
  await map.getPin('3 places').click();
  for (const name of names) await map.getPin(name).click();
  await expect.poll(map.getPressedIds).toEqual(names);
});

test('a river reach can be pressed away from its pin', async ({ map, page }) => {
  await map.open({ pins: [buildPin({ id: 'reach', geometry: buildRiverGeometry(AUGUSTA) })] });
  await page.mouse.click(40, VIEW_CENTER.y + 10);
  await expect.poll(map.getPressedIds).toEqual(['reach']);
  expect(map.getMessages('mapPress')).toEqual([]);
});

test("an update on Android's message target redraws a pin's marks", async ({ map }) => {
  await map.open({ pins: [buildPin()] });
  const pins = [buildPin({ freshness: 'week', hasSpecialLaw: true })];
  await map.sendMessage({ type: 'update', state: { pins } }, 'document');
  await expect(map.getPin('Mill Pond')).toHaveAccessibleDescription(
    'Stocked this week, Special law',
  );
  await expect(map.getPin('Mill Pond').locator('.stocked-week.special-law')).toBeVisible();
});

test('only a pond without a shoreline gets a disc of water', async ({ map, page }) => {
  const pins = [
    buildPin({ name: 'Sebago Lake', ...SEBAGO_LAKE }),
    buildPin({ name: 'Mill Pond', ...offsetNorth(SEBAGO_LAKE, -15) }),
    buildPin({ name: 'Mill Brook', ...offsetNorth(SEBAGO_LAKE, -20) }),
  ];
  await map.open({ center: SEBAGO_LAKE, pins });
  await expect(page.locator('.pond-disc')).toHaveCount(1);
});

test('no label overlaps another label or a pin', async ({ map }) => {
  const pins = towns.map(town => buildPin({ name: `${town.name} Pond`, ...offsetNorth(town, 1) }));
  await map.open({ pins });
  for (const zoom of [6.5, 8.5, 9.625, 11]) {
    await map.sendMessage({ type: 'center', center: AUGUSTA, zoom });
    const labels = await map.getBoxes('.label-text');
    const boxes = [...labels, ...(await map.getBoxes('.disc, .footer > *'))];
    expect(labels.length).toBeGreaterThan(3);
    expect(labels.filter(a => boxes.some(b => a !== b && isOverlapping(a, b)))).toEqual([]);
  }
});

test('the frame and the credit stay inside the insets', async ({ map }) => {
  const north = offsetNorth(AUGUSTA, 60);
  const pins = [buildPin({ name: 'South Pond' }), buildPin({ name: 'North Pond', ...north })];
  await map.open({ pins, insets: { ...NO_INSETS, top: 150, bottom: 344 } });
  const bounds = { south: AUGUSTA.lat, north: north.lat, west: north.lng, east: north.lng };
  await map.sendMessage({ type: 'fit', bounds });
  const centers = (await map.getBoxes('.pin, .credit')).map(box => box.y + box.height / 2);
  expect(centers.filter(y => y > 150 && y < 500)).toHaveLength(3);
});

test('only a gesture is reported as a move by the user', async ({ map, page }) => {
  await map.open();
  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 4 });
  await page.mouse.up();
  await expect.poll(map.getView).toMatchObject({ isUserMove: true });
  await map.sendMessage({ type: 'zoom', delta: 1 });
  await expect.poll(map.getView).toMatchObject({ zoom: 12, isUserMove: false });
});

test('a selected pin does not hide the count of its cluster', async ({ map }) => {
  const neighbor = buildPin({ id: 'neighbor', name: 'Rum Pond', ...offsetNorth(AUGUSTA, 1) });
  await map.open({ zoom: 10, pins: [buildPin({ id: 'selected', ...AUGUSTA }), neighbor] });
  await map.sendMessage({ type: 'update', state: { selectedPinId: 'selected' } });
  await expect(map.getPin('Mill Pond')).toBeVisible();
  await expect(async () => {
    const pinBox = await map.getPin('Mill Pond').boundingBox();
    const clusterBox = await map.getPin('2 places').boundingBox();
    expect(clusterBox.y).toBeGreaterThanOrEqual(pinBox.y + pinBox.height);
  }).toPass({ timeout: 15_000 });
});

test('a selected pin that is off screen comes into view', async ({ map }) => {
  await map.open({ pins: [buildPin({ id: 'far', ...offsetNorth(AUGUSTA, 80) })] });
  await map.sendMessage({ type: 'update', state: { selectedPinId: 'far' } });
  await expect(map.getPin('Mill Pond')).toBeInViewport();
});

test('a zoom sent during a zoom animation is not lost', async ({ map, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await map.open({ zoom: 8 });
  await page.evaluate(async () => {
    for (let count = 0; count < 4; count++) {
      dispatchEvent(new MessageEvent('message', { data: '{"type":"zoom","delta":1}' }));
      if (count > 0) await new Promise(requestAnimationFrame);
    }
  });
  await expect.poll(map.getView).toMatchObject({ zoom: 12 });
  await expect(page.locator('#map')).toHaveAttribute('aria-busy', 'false');
});

test('the last of two moves in one frame wins', async ({ map, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await map.open({ zoom: 10 });
  const messages = [
    { type: 'zoom', delta: 1 },
    { type: 'center', center: offsetNorth(AUGUSTA, 5), zoom: 10 },
  ];
  await page.evaluate(
    texts => texts.forEach(data => dispatchEvent(new MessageEvent('message', { data }))),
    messages.map(message => JSON.stringify(message)),
  );
  const expectedCenter = { lat: expect.closeTo(messages[1].center.lat, 2) };
  await expect.poll(map.getView).toMatchObject({ center: expectedCenter, zoom: 10 });
});
