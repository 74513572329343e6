import { buildMap } from './buildMap';
import { LayerError } from './readLayers';

try {
  await buildMap({ outputDirectory: process.argv[2] });
} catch (error) {
  if (!(error instanceof LayerError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
