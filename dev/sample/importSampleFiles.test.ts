import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import { importFile } from '../../backend/agency/import/importFile';
import { isInsideBoundary } from '../../domain/geo/boundary';
import { lawActivities } from '../../domain/laws/lawSection';
import { placeTypes } from '../../domain/places/place';
import { stateBoundary } from '../../region/boundary';
import { insertPlace } from '../../test/factories/places';
import { test } from '../../test/support/backendTest';
import { generateStockings } from './generateStockings';
import { importSampleFiles } from './importSampleFiles';

function importSampleOn(backend, date: string) {
  backend.setTime(`${date}T16:00:00Z`);
  return importSampleFiles(backend.context);
}

async function importOwnFile(backend, kind, csv: string) {
  const directory = await mkdtemp(join(tmpdir(), 'pinewater-test-'));
  const filePath = join(directory, `${kind}.csv`);
  await writeFile(filePath, csv);
  await importFile(backend.context, { kind, filePath, mode: 'add' });
  await rm(directory, { recursive: true });
}

async function getList(backend, path: string) {
  return (await backend.sendRequest(`GET ${path}`)).body;
}

async function countRows(backend, tableNames: string[]) {
  const rowCounts = {};
  for (const tableName of tableNames) {
    rowCounts[tableName] = (await backend.db.selectFrom(tableName).selectAll().execute()).length;
  }
  return rowCounts;
}

describe('on an empty database', { timeout: 60_000 }, () => {
  test('loads places of all seven types, inside the state', async ({ backend }) => {
    await importSampleOn(backend, '2027-05-10');

    const places = await getList(backend, '/places');
    expect(new Set(places.map(place => place.type))).toEqual(new Set(placeTypes));
    expect(places.filter(place => !isInsideBoundary(place, stateBoundary))).toEqual([]);
  });

  test('gives each river reach to its stocked water', async ({ backend }) => {
    await importSampleOn(backend, '2027-05-10');

    const waters = await getList(backend, '/places?types=stocked_water');
    expect(waters.filter(water => water.geometry)).not.toEqual([]);
    expect(waters.filter(water => water.stockings.length === 0)).toEqual([]);
  });

  test('loads laws of every activity, each marked as a sample', async ({ backend }) => {
    await importSampleOn(backend, '2027-05-10');

    const sections = await getList(backend, '/laws');
    expect(new Set(sections.map(section => section.activity))).toEqual(new Set(lawActivities));
    expect(sections.filter(section => !section.body.includes('This is a sample'))).toEqual([]);
  });
});

describe('on a later start', { timeout: 60_000 }, () => {
  test('publishes nothing on the same day', async ({ backend }) => {
    await importSampleOn(backend, '2027-05-10');
    const expected = await countRows(backend, ['publications']);

    await importSampleOn(backend, '2027-05-10');

    expect(await countRows(backend, ['publications'])).toEqual(expected);
  });

  test('adds only the stockings of the days since', async ({ backend }) => {
    const tableNames = ['places', 'lawSections', 'products', 'courses', 'stockings'];
    await importSampleOn(backend, '2027-05-10');
    const rowCounts = await countRows(backend, tableNames);

    await importSampleOn(backend, '2027-05-22');

    const stockings = generateStockings('2027-05-22').length;
    expect(await countRows(backend, tableNames)).toEqual({ ...rowCounts, stockings });
  });

  test('drops the oldest year of stockings after New Year', async ({ backend }) => {
    await importSampleOn(backend, '2027-12-30');

    await importSampleOn(backend, '2028-01-02');

    const stockings = await backend.db.selectFrom('stockings').select('date').execute();
    const years = new Set(stockings.map(({ date }) => date.slice(0, 4)));
    expect(years).toEqual(new Set(['2026', '2027', '2028']));
  });

  test('replaces the laws with the new season after New Year', async ({ backend }) => {
    await importSampleOn(backend, '2027-12-30');
    const sectionCount = (await getList(backend, '/laws')).length;

    await importSampleOn(backend, '2028-01-02');

    const seasonYears = (await getList(backend, '/laws')).map(section => section.seasonYear);
    expect(seasonYears).toEqual(Array(sectionCount).fill(2028));
  });
});

describe('beside other data', { timeout: 60_000 }, () => {
  test('loads nothing into a database that holds only other data', async ({ backend }) => {
    await insertPlace(backend.context);

    expect(await importSampleOn(backend, '2027-05-10')).toBe(false);
    expect(await countRows(backend, ['places', 'products'])).toEqual({ places: 1, products: 0 });
  });

  test('changes no place once someone has published stockings', async ({ backend }) => {
    await importSampleOn(backend, '2027-05-10');
    await importOwnFile(
      backend,
      'stocking',
      'Date,Water,Town,Species,Count,Latitude,Longitude\n2027-05-01,Togus Pond,Augusta,Splake,77,44.32,-69.66',
    );
    const expected = await getList(backend, '/places');

    expect(await importSampleOn(backend, '2027-05-22')).toBe(true);
    expect(await getList(backend, '/places')).toEqual(expected);
  });

  test('keeps laws that someone published, and still updates the stockings', async ({
    backend,
  }) => {
    await importSampleOn(backend, '2027-05-10');
    await importOwnFile(backend, 'laws', 'Activity,Title,Body,Season Year\nfish,Own law,Text,2027');
    const expected = await getList(backend, '/laws');

    await importSampleOn(backend, '2027-05-22');

    expect(await getList(backend, '/laws')).toEqual(expected);
    expect(await countRows(backend, ['stockings'])).toEqual({
      stockings: generateStockings('2027-05-22').length,
    });
  });
});
