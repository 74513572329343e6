import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { findLayerFiles, readLayer } from './readLayers';

function writeLayerDirectory(files: Record<string, string>) {
  const directory = mkdtempSync(join(tmpdir(), 'layers-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, text] of Object.entries(files)) writeFileSync(join(directory, name), text);
  return directory;
}

function buildLayer(type: string, coordinates: unknown, properties = {}) {
  return JSON.stringify({ features: [{ properties, geometry: { type, coordinates } }] });
}

const pointLayer = buildLayer('Point', [-69, 45, 310], { name: 'Test Hill' });

test('a file replaces the base layer of the same name', () => {
  const files = findLayerFiles(writeLayerDirectory({ 'Towns.geojson': pointLayer }));
  expect(readLayer(files, 'towns')).toEqual([{ name: 'Test Hill', parts: [[-69, 45]] }]);
});

test('a file adds a layer and keeps the base layers', () => {
  const directory = writeLayerDirectory({ 'summits.json': pointLayer, 'README.md': '' });
  const expected = { ...findLayerFiles(), summits: join(directory, 'summits.json') };
  expect(findLayerFiles(directory)).toEqual(expected);
});

test('a byte order mark is ignored', () => {
  const files = findLayerFiles(writeLayerDirectory({ 'summits.json': `\uFEFF${pointLayer}` }));
  expect(readLayer(files, 'summits')).toHaveLength(1);
});

test('a missing directory is refused by name', () => {
  const directory = join(writeLayerDirectory({}), 'missing');
  expect(() => findLayerFiles(directory)).toThrow(
    `REGION_LAYERS: ${directory} is not a directory.`,
  );
});

test.each([
  [{}, /has no \.geojson or \.json file/],
  [{ 'sumits.json': pointLayer }, /sumits\.json names no layer\. Layers: boundary, /],
  [{ 'summits.json': pointLayer, 'summits.geojson': pointLayer }, /name the same layer/],
  [{ 'summits.json': '{"features": [' }, /summits\.json is not readable JSON/],
  [{ 'summits.json': '{}' }, /summits\.json is not a valid summits layer: at features/],
  [{ 'summits.json': buildLayer('LineString', []) }, /at features\.0\.geometry\.type/],
  [{ 'summits.json': buildLayer('Point', [-7_650_000, 5_780_000]) }, /must be WGS84/],
])('bad layer files are refused with the cause: %#', (files, message) => {
  expect(() => readLayer(findLayerFiles(writeLayerDirectory(files)), 'summits')).toThrow(message);
});
