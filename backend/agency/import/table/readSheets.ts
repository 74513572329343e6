import { extname } from 'node:path';
import { AgencyError } from '../../AgencyError';
import { readLimitedFile } from './limits';
import { readCsv, type CountKnownHeaders } from './readCsv';
import { readFeatures } from './readFeatures';
import type { Sheet } from './Sheet';

const SAVE_AS_ADVICE = 'Save it as an Excel workbook (.xlsx) or as CSV.';
const SHAPEFILE_ADVICE = 'Name the .shp file instead.';

const adviceByUnsupportedExtension: Record<string, string> = {
  '.xls': SAVE_AS_ADVICE,
  '.ods': SAVE_AS_ADVICE,
  '.numbers': SAVE_AS_ADVICE,
  '.pdf': SAVE_AS_ADVICE,
  '.zip': 'Unzip it, and name the .shp, .xlsx or .csv file inside.',
  '.dbf': SHAPEFILE_ADVICE,
  '.shx': SHAPEFILE_ADVICE,
  '.prj': SHAPEFILE_ADVICE,
};

export async function readSheets(
  filePath: string,
  countKnownHeaders: CountKnownHeaders,
): Promise<Sheet[]> {
  const extension = extname(filePath).toLowerCase();
  const advice = adviceByUnsupportedExtension[extension];
  if (advice) throw new AgencyError(`A ${extension} file cannot be imported. ${advice}`);

  const bytes = await readLimitedFile(filePath);
  try {
    // The workbook and projection libraries are slow to load, so only their formats load them.
    switch (extension) {
      case '.xlsx':
      case '.xlsm': {
        const { readWorkbook } = await import('./readWorkbook');
        return await readWorkbook(bytes);
      }
      case '.shp': {
        const { readShapefile } = await import('./readShapefile');
        return [await readShapefile(filePath, bytes)];
      }
      case '.geojson':
      case '.json':
        return [readFeatures(JSON.parse(new TextDecoder().decode(bytes)))];
      default:
        return [readCsv(bytes, countKnownHeaders)];
    }
  } catch (error) {
    if (error instanceof AgencyError) throw error;
    const format = extension.endsWith('json') ? 'UTF-8 GeoJSON' : extension;
    throw new AgencyError(`${filePath} is damaged, or is not a ${format} file.`);
  }
}
