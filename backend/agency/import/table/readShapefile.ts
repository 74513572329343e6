import { existsSync } from 'node:fs';
import proj4 from 'proj4';
import { combine, parseDbf, parseShp } from 'shpjs';
import { AgencyError } from '../../AgencyError';
import { readLimitedFile } from './limits';
import { readFeatures } from './readFeatures';
import type { Sheet } from './Sheet';

function findSidecar(shpPath: string, extension: string): string | undefined {
  const basePath = shpPath.slice(0, -'shp'.length);
  return [basePath + extension, basePath + extension.toUpperCase()].find(existsSync);
}

function readRequiredSidecar(shpPath: string, extension: string, purpose: string) {
  const sidecarPath = findSidecar(shpPath, extension);
  if (!sidecarPath) {
    throw new AgencyError(`${shpPath} needs its .${extension} file (${purpose}) beside it.`);
  }
  return readLimitedFile(sidecarPath);
}

/** shpjs ignores a projection that it cannot parse, and returns the coordinates unconverted. */
function assertKnownProjection(projection: string): void {
  try {
    proj4(projection);
  } catch {
    throw new AgencyError('The .prj file names no known projection. Export the layer in WGS 84.');
  }
}

export async function readShapefile(shpPath: string, shp: Buffer): Promise<Sheet> {
  const dbf = await readRequiredSidecar(shpPath, 'dbf', 'the names');
  const projection = String(await readRequiredSidecar(shpPath, 'prj', 'the projection'));
  assertKnownProjection(projection);
  const cpgPath = findSidecar(shpPath, 'cpg');
  const encoding = cpgPath ? await readLimitedFile(cpgPath) : Buffer.from('UTF-8');
  return readFeatures(combine([parseShp(shp, projection), parseDbf(dbf, encoding)]));
}
