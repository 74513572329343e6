import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getGeometryBox } from '../../domain/geo/boundingBox';
import { buildPage } from './buildPage';
import { createTileLayers } from './createTileLayers';
import { createTileScripts } from './createTileScripts';
import { findLayerFiles, readLayer, readLayers, type LayerFiles } from './readLayers';
import { resolveProjectPath } from './resolveProjectPath';

interface BuildMapOptions {
  /** Defaults to `out/assets/map`. */
  outputDirectory?: string;
  /** Files here replace or add to the region's layers by name. Defaults to `REGION_LAYERS`. */
  layerDirectory?: string;
}

/** Covers the layers, the builder's source and the library versions. */
function hashTileInputs(layerFiles: LayerFiles): string {
  const builderDirectory = resolveProjectPath('map/build');
  const inputPaths = [
    ...Object.values(layerFiles),
    ...readdirSync(builderDirectory).map(fileName => join(builderDirectory, fileName)),
    resolveProjectPath('map/tileFormat.ts'),
    resolveProjectPath('package-lock.json'),
  ];
  const hash = createHash('sha256').update(Object.keys(layerFiles).join());
  for (const path of inputPaths) hash.update(readFileSync(path));
  return hash.digest('hex');
}

/** Writes the map page, and its tiles unless their inputs are unchanged. */
export async function buildMap({
  outputDirectory = resolveProjectPath('out/assets/map'),
  layerDirectory = process.env.REGION_LAYERS,
}: BuildMapOptions = {}): Promise<void> {
  const layerFiles = findLayerFiles(layerDirectory);
  const regionBounds = getGeometryBox({
    type: 'MultiPolygon',
    coordinates: readLayer(layerFiles, 'boundary').flatMap(({ parts }) => parts),
  });
  const tileDirectory = join(outputDirectory, 'tiles');
  const hashPath = join(tileDirectory, 'inputs.sha256');
  const inputHash = hashTileInputs(layerFiles);

  if (!existsSync(hashPath) || readFileSync(hashPath, 'utf8') !== inputHash) {
    const scripts = createTileScripts(createTileLayers(readLayers(layerFiles)), regionBounds);
    rmSync(tileDirectory, { recursive: true, force: true });
    mkdirSync(tileDirectory, { recursive: true });
    for (const [key, script] of scripts) writeFileSync(join(tileDirectory, `${key}.js`), script);
    // Written last, so that an interrupted build is repeated.
    writeFileSync(hashPath, inputHash);
  }
  await buildPage(outputDirectory, regionBounds);
}
