import { mkdirSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { PmtilesSource } from 'protomaps-leaflet';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { DATA_TILE_SIZE, getTileKey, TILE_CALLBACK } from '../tileFormat';
import { buildMap } from './buildMap';

const AUGUSTA_TILE = { z: 10, x: 313, y: 371 };
const STATE_TILE = { z: 4, x: 4, y: 5 };

const directory = mkdtempSync(join(tmpdir(), 'map-'));
const outputDirectory = join(directory, 'map');

const getTilePath = tile => join(outputDirectory, 'tiles', `${getTileKey(tile)}.js`);

async function readLabelTexts(tile) {
  const base64 = runInNewContext(readFileSync(getTilePath(tile), 'utf8'), {
    [TILE_CALLBACK]: (_key, value) => value,
  });
  const source = new PmtilesSource({ getZxy: () => ({ data: Buffer.from(base64, 'base64') }) });
  const layers = await source.get(tile, DATA_TILE_SIZE);
  return layers.get('labels').map(label => label.props.text);
}

function writeTownLayer(text: string) {
  const layerDirectory = join(directory, 'layers');
  mkdirSync(layerDirectory, { recursive: true });
  writeFileSync(join(layerDirectory, 'towns.json'), text);
  return layerDirectory;
}

beforeEach(() => buildMap({ outputDirectory, layerDirectory: '' }));
afterAll(() => rmSync(directory, { recursive: true }));

test('a tile holds the names of its towns, routes and rivers', async () => {
  const expected = ['Augusta', 'Hallowell', '95', 'Kennebec River'];
  expect(await readLabelTexts(AUGUSTA_TILE)).toEqual(expect.arrayContaining(expected));
});

test('a tile of the whole state names cities and not villages', async () => {
  const texts = await readLabelTexts(STATE_TILE);
  expect(texts).toContain('Augusta');
  expect(texts).not.toContain('Hallowell');
});

test('the page script leaves out zod, which most domain modules import', () => {
  expect(readFileSync(join(outputDirectory, 'main.js'), 'utf8').includes('ZodError')).toBe(false);
});

test('unchanged inputs leave the tiles untouched', async () => {
  const { mtimeMs } = statSync(getTilePath(AUGUSTA_TILE));
  await buildMap({ outputDirectory, layerDirectory: '' });
  expect(statSync(getTilePath(AUGUSTA_TILE)).mtimeMs).toBe(mtimeMs);
});

test('a bad layer leaves the previous tiles whole', async () => {
  const layerDirectory = writeTownLayer('{');
  await expect(buildMap({ outputDirectory, layerDirectory })).rejects.toThrow('towns.json');
  expect(await readLabelTexts(AUGUSTA_TILE)).toContain('Augusta');
});

test('a changed layer rebuilds the tiles', async () => {
  await buildMap({ outputDirectory, layerDirectory: writeTownLayer('{"features": []}') });
  expect(await readLabelTexts(AUGUSTA_TILE)).not.toContain('Augusta');
});
