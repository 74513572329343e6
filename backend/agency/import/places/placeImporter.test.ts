import { expect } from 'vitest';
import { findNearestPoint } from '../../../../domain/geo/nearestPoint';
import {
  buildGeoJson,
  buildPointShapefile,
  buildSquare,
  buildStockingReport,
} from '../../../../test/factories/agencyFiles';
import { test } from '../../../../test/support/agencyTest';

const HEADER = 'Name,Town,Latitude,Longitude';
const BAIT_SHOP = 'Test Bait,Augusta,44.32,-69.77';
const OTHER_SHOP = 'Other Store,Sidney,44.43,-69.73';
const WEB_MERCATOR =
  'PROJCS["WGS_1984_Web_Mercator_Auxiliary_Sphere",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137,298.257223563]],PRIMEM["Greenwich",0],UNIT["Degree",0.017453292519943295]],PROJECTION["Mercator_Auxiliary_Sphere"],UNIT["Meter",1]]';

const importShops = (agency, lines: string[], ...flags: string[]) =>
  agency.importCsv('places', lines, '--type', 'baitfish_retailer', ...flags);
const importFeatures = (agency, type: string, ...features) =>
  agency.importContent('places', 'layer.geojson', buildGeoJson(...features), '--type', type);

async function importShapefile(agency, projection?: string) {
  const { shp, dbf } = buildPointShapefile('Test Station', -7_681_044.86, 5_621_521.49);
  await agency.saveFile('layer.dbf', dbf);
  if (projection) await agency.saveFile('layer.prj', projection);
  return agency.importContent('places', 'layer.shp', shp, '--type', 'tagging_station');
}

test('places need --type', async ({ agency }) => {
  expect((await agency.importCsv('places', [HEADER, BAIT_SHOP])).errorOutput).toContain('--type');
});

test('a file leaves alone the places and the columns that it lacks', async ({ agency }) => {
  await importShops(agency, [`${HEADER},Phone`, `${BAIT_SHOP},555-0100`, OTHER_SHOP]);
  await importShops(agency, ['Name,Town,Hours', 'Test Bait,Augusta,Daily']);
  expect(await agency.listPlaces()).toMatchObject([
    { name: 'Other Store' },
    { name: 'Test Bait', lat: 44.32, phone: '555-0100', hours: 'Daily' },
  ]);
});

test('--replace removes missing places of its own type only', async ({ agency }) => {
  await importShops(agency, [HEADER, BAIT_SHOP, OTHER_SHOP]);
  await agency.importCsv('places', [HEADER, OTHER_SHOP], '--type', 'tagging_station');
  await importShops(agency, [HEADER, BAIT_SHOP], '--replace');
  expect(await agency.listPlaces()).toMatchObject([
    { name: 'Other Store', type: 'tagging_station' },
    { name: 'Test Bait' },
  ]);
});

test('--replace keeps a water that has stockings', async ({ agency }) => {
  await agency.importCsv(
    'places',
    [HEADER, 'Test Pond,Augusta,44.31,-69.78'],
    '--type',
    'special_law_water',
  );
  await agency.importCsv('stocking', buildStockingReport({}));
  await agency.importCsv(
    'places',
    [HEADER, 'Other Pond,Sidney,44.43,-69.73'],
    '--type',
    'special_law_water',
    '--replace',
  );
  expect(await agency.listStockings()).toHaveLength(1);
});

test('a special-law file that names a stocked water adds no second place', async ({ agency }) => {
  await agency.importCsv('stocking', buildStockingReport({}));
  await agency.importCsv(
    'places',
    [HEADER, 'TEST P,Augusta,44.315,-69.785'],
    '--type',
    'special_law_water',
  );
  expect(await agency.listPlaces()).toMatchObject([{ type: 'stocked_water', lat: 44.31 }]);
});

test('a shape without a town goes to the water that it outlines, not a namesake', async ({
  agency,
}) => {
  await agency.importCsv(
    'stocking',
    buildStockingReport({}, { town: 'Sidney', position: '44.43,-69.73' }),
  );
  await importFeatures(agency, 'stocked_water', {
    properties: { name: 'Test Pond' },
    geometry: buildSquare(-69.732, 44.428),
  });
  expect(await agency.listPlaces()).toMatchObject([
    { town: 'Augusta', geometry: null },
    { town: 'Sidney', lat: 44.43, geometry: { type: 'Polygon' } },
  ]);
});

test('parcels of one name are one place, with its pin inside the widest', async ({ agency }) => {
  const widestParcel = buildSquare(-69.5, 44.5, 0.03);
  const parcels = [buildSquare(-69.7, 44.3), widestParcel].map(geometry => ({
    properties: { NAME: 'Test Marsh' },
    geometry,
  }));
  await importFeatures(agency, 'wma', ...parcels);
  const [{ lat, lng, geometry }, ...otherPlaces] = await agency.listPlaces();
  expect(otherPlaces).toEqual([]);
  expect(geometry.coordinates).toHaveLength(2);
  expect(findNearestPoint({ lat, lng }, widestParcel)).toEqual({ lat, lng });
});

test('vertices lose their elevation and are rounded to five decimals', async ({ agency }) => {
  const geometry = {
    type: 'LineString',
    coordinates: [
      [-69.7000004, 44.3, 35],
      [-69.712345678, 44.31, 36],
    ],
  };
  await importFeatures(agency, 'special_law_water', {
    properties: { name: 'Test Brook' },
    geometry,
  });
  const [place] = await agency.listPlaces();
  expect(place.geometry.coordinates).toEqual([
    [-69.7, 44.3],
    [-69.71235, 44.31],
  ]);
});

test('wrong features are listed by number and cause', async ({ agency }) => {
  const geometries = [
    buildSquare(-72.6, 44.2),
    buildSquare(440_000, 4_900_000),
    { type: 'Polygon', coordinates: [] },
  ];
  const { errorOutput } = await importFeatures(
    agency,
    'wma',
    ...geometries.map(geometry => ({ properties: { name: 'Test Marsh' }, geometry })),
  );
  expect(errorOutput).toMatch(
    /Feature 1: .* outside Maine.*\n.*Feature 2: .* not degrees.*\n.*Feature 3: .* not one valid/,
  );
});

test('launches without names are named for their water, and stay separate sites', async ({
  agency,
}) => {
  const lines = [
    'WATER_BODY,MCD,TYPE,TOILETS,Latitude,Longitude',
    'Test Pond,Augusta,TR,Seasonal,44.31,-69.78',
    'Test Pond,Augusta,TR,No,44.312,-69.78',
    'Test Pond,Augusta,CI,,44.314,-69.78',
  ];
  await agency.importCsv('places', lines, '--type', 'water_access');
  expect(await agency.listPlaces()).toMatchObject([
    { name: 'Test Pond Boat Launch', amenities: ['Trailer ramp', 'Toilets (seasonal)'] },
    { name: 'Test Pond Boat Launch', amenities: ['Trailer ramp'] },
    { name: 'Test Pond Carry-in', amenities: ['Carry-in'] },
  ]);
});

test('a shapefile is reprojected by its .prj', async ({ agency }) => {
  await importShapefile(agency, WEB_MERCATOR);
  expect(await agency.listPlaces()).toMatchObject([{ name: 'Test Station', lat: 45, lng: -69 }]);
});

test('a shapefile without its .prj is refused', async ({ agency }) => {
  expect((await importShapefile(agency)).errorOutput).toContain('needs its .prj file');
});

test('a shapefile with an unreadable .prj is refused', async ({ agency }) => {
  expect((await importShapefile(agency, 'unknown')).errorOutput).toContain('no known projection');
});

test('--add keeps a distant place of the same name and town', async ({ agency }) => {
  for (const position of ['44.33,-69.8', '44.3,-69.72']) {
    const lines = ['Name,Town,Latitude,Longitude', `Test Mart,Augusta,${position}`];
    await agency.importCsv('places', lines, '--type', 'tagging_station', '--add');
  }
  expect(await agency.listPlaces()).toMatchObject([{ lat: 44.33 }, { lat: 44.3 }]);
});

test("a Toilets column alone keeps a launch's other amenities", async ({ agency }) => {
  for (const lines of [
    ['Name,Lat,Long,Type,Toilets,Amenities', 'Test Ramp,44.31,-69.78,TR,yes,Parking'],
    ['Name,Toilets', 'Test Ramp,seasonal'],
  ]) {
    await agency.importCsv('places', lines, '--type', 'water_access');
  }
  expect(await agency.listPlaces()).toMatchObject([
    { amenities: ['Trailer ramp', 'Parking', 'Toilets (seasonal)'] },
  ]);
});
