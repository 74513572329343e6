import { getToday } from '../../backend/context';
import { insertPlace } from '../factories/places';
import { publishStocking, withdrawPlace } from '../factories/publications';
import { test } from '../support/browserTest';
import { openPlaceByName, synchronizeUntilVisible } from '../support/placeSteps';
import { captureScreen } from './captureScreen';

test.use({ hasSample: true });

async function captureSection(page, heading: string, name: string) {
  await page
    .getByRole('heading', { name: heading, exact: true })
    .evaluate(element => element.scrollIntoView());
  await captureScreen(page, name);
}

test('stocked waters', async ({ app, page }) => {
  await app.open();
  await openPlaceByName(page, app, 'Maranacook Lake');
  await captureScreen(page, 'place-stocked');
  await captureSection(page, 'Stocking', 'place-stocking-history');
  await captureSection(page, 'Sunrise and sunset', 'place-nearby');
  await app.pressButton('Show on map');
  await captureScreen(page, 'place-map');
  await app.restart();
  await openPlaceByName(page, app, 'Tyler Pond');
  await captureScreen(page, 'place-special-law');
});

test('other place types', async ({ app, page }) => {
  await app.open();
  for (const [screenName, placeName] of Object.entries({
    'place-river': 'West Branch Penobscot River',
    'place-launch': 'Jamies Pond Landing',
    'place-wma': 'Jamies Pond Wildlife Management Area',
    'place-bait': 'Copper Minnow Bait & Tackle',
    'place-tagging-station': 'Granite Step Market',
    'place-processor': 'Whetstone Custom Cutting',
  })) {
    await openPlaceByName(page, app, placeName);
    await captureScreen(page, screenName);
    await app.pressButton('Back');
  }
});

test('a long history, no origin, and removal', async ({ app, page, backend }) => {
  const species = ['Brook trout', 'Landlocked salmon', 'Brown trout', 'Splake', 'Lake trout'];
  const stockings = Array.from({ length: 70 }, (_, index) => ({
    date: `${2017 + (index % 9)}-05-${10 + (index % 20)}`,
    species: species[index % species.length],
    count: 300 + ((index * 737) % 4000),
  }));
  const name = 'Upper Sample Deadwater Flowage';
  const place = await insertPlace(backend.context, { type: 'special_law_water', name, stockings });
  await app.open({ location: 'denied', time: '2026-06-01T03:00:00Z' });
  await openPlaceByName(page, app, name);
  await captureScreen(page, 'place-no-origin');
  await captureSection(page, 'Stocking', 'place-long-history');
  await captureSection(page, 'Details', 'place-night');
  await withdrawPlace(backend.context, place.id);
  await synchronizeUntilVisible(app, 'This place is no longer listed');
  await captureScreen(page, 'place-removed');
});

test('saved waters', async ({ app, page, backend }) => {
  await app.open();
  await app.pressButton('Saved waters');
  await captureScreen(page, 'place-saved-empty');
  await app.pressButton('Back');
  for (const name of ['Togus Pond', 'Sebago Lake', 'Shed Pond', 'Tyler Pond']) {
    await openPlaceByName(page, app, name);
    await app.pressButton('Save');
    if (name === 'Tyler Pond') await captureScreen(page, 'place-saved');
    await app.pressButton('Back');
  }
  for (const placeId of ['togus-pond-augusta', 'tyler-pond-manchester']) {
    const date = getToday(backend.context);
    await publishStocking(backend.context, { placeId, date, species: 'Rainbow trout' });
  }
  await withdrawPlace(backend.context, 'shed-pond-manchester');
  await app.restart();
  await page.getByRole('heading', { name: '2 saved waters were stocked' }).waitFor();
  await captureScreen(page, 'place-saved-notice');
  await app.pressButton('Saved waters');
  await captureScreen(page, 'place-saved-list');
  await app.pressButton('Dismiss new stockings');
  await app.pressButton('Edit');
  await captureScreen(page, 'place-saved-edit');
});
