import { knownAmenities } from '../../domain/places/place';
import { insertCourse } from '../factories/courses';
import { insertLawSection } from '../factories/laws';
import { AUGUSTA, insertPlace, offsetNorth } from '../factories/places';
import { insertProject } from '../factories/science';
import { expect, test } from '../support/mapTest';

const startsWith = (text: string) => new RegExp(`^${text} `);

test('each place row of a hub opens the map on its own places', async ({ app, backend, map }) => {
  const rows = [
    ['Fish', 'Stocked waters', 'stocked_water'],
    ['Fish', 'Special-law waters', 'special_law_water'],
    ['Fish', 'Baitfish retailers', 'baitfish_retailer'],
    ['Hunt', 'Public hunting land', 'wma', knownAmenities.hunting],
    ['Hunt', 'Tagging stations', 'tagging_station'],
    ['Hunt', 'Game processors', 'game_processor'],
    ['Explore', 'Wildlife viewing', 'wma', knownAmenities.wildlifeViewing],
    ['Ride & Boat', 'Trailer ramps', 'water_access', knownAmenities.trailerRamp],
    ['Ride & Boat', 'Carry-in launches', 'water_access', knownAmenities.carryIn],
  ];
  for (const [index, [, , type, ...amenities]] of rows.entries()) {
    await insertPlace(backend.context, {
      name: `Place ${index}`,
      type,
      amenities,
      ...offsetNorth(AUGUSTA, 2),
    });
  }
  await app.open();

  for (const [index, [hubTitle, rowLabel]] of rows.entries()) {
    await app.pressButton(startsWith(hubTitle));
    await app.pressButton(startsWith(rowLabel));
    await map.expectRowNames([`Place ${index}`]);
    await app.openTab('Home');
    await app.pressButton('Back');
  }
});

test('the store, law and course rows open on their activity', async ({ app, backend, page }) => {
  const rows = [
    ['Fish', 'Fishing licenses', 'Fishing'],
    ['Fish', 'Fishing laws', 'Fish'],
    ['Hunt', 'Hunting licenses', 'Hunting'],
    ['Hunt', 'Hunting laws', 'Hunt'],
    ['Hunt', 'Trapping licenses', 'Trapping'],
    ['Hunt', 'Trapping laws', 'Trap'],
    ['Hunt', 'Learn-to-hunt workshops', 'Workshops'],
    ['Ride & Boat', 'Safety courses', 'Safety'],
    ['Ride & Boat', 'Boating laws', 'Boat'],
    ['Ride & Boat', 'Snowmobile and ATV laws', 'Ride'],
  ];
  await insertLawSection(backend.context);
  await insertCourse(backend.context);
  await app.open();

  for (const [hubTitle, rowLabel, expectedChoice] of rows) {
    await app.pressButton(startsWith(hubTitle));
    await app.pressButton(startsWith(rowLabel));
    await expect(page.getByRole('radio', { name: expectedChoice, exact: true })).toBeChecked();
    await (rowLabel.endsWith('laws') ? app.openTab('Home') : app.pressButton('Back'));
    await app.pressButton('Back');
  }
});

test('the tagging, registration and science rows open their screens', async ({ app, page }) => {
  const rows = [
    ['Hunt', 'Tag a turkey', 'Tag a turkey'],
    ['Hunt', 'My harvests', 'My harvests'],
    ['Hunt', 'My registrations', 'My registrations'],
    ['Ride & Boat', 'Boats, snowmobiles and ATVs', 'Boats and vehicles'],
    ['Community Science', 'Science projects', 'Community science'],
    ['Community Science', 'My observations', 'My observations'],
  ];
  await app.open();

  for (const [hubTitle, rowLabel, expectedTitle] of rows) {
    await app.pressButton(startsWith(hubTitle));
    await app.pressButton(startsWith(rowLabel));
    await expect(page.getByRole('heading', { name: expectedTitle, exact: true })).toBeVisible();
    await app.pressButton('Back');
    await app.pressButton('Back');
  }
});

test("a hub's figure counts only the places within the map's radius", async ({ app, map }) => {
  await map.insertWater('Near Pond', 24);
  await map.insertWater('Far Pond', 26);
  await app.open();
  await app.pressButton(startsWith('Fish'));

  await expect(app.getText(/^1\s*stocked water\s*within 25 km of you$/)).toBeVisible();
});

test('the science hub counts the open projects', async ({ app, backend }) => {
  await insertProject(backend.context);
  await insertProject(backend.context, { id: 'closed', active: false });
  await app.open();
  await app.pressButton(startsWith('Community Science'));

  await expect(app.getText(/^1\s*open project\s*for anyone to join$/)).toBeVisible();
});
