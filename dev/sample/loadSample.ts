import type { ServerContext } from '../../backend/context';
import { importSampleFiles } from './importSampleFiles';
import { seedAccounts } from './seedAccounts';
import { seedCourseRegistrations } from './seedCourseRegistrations';
import { seedFieldRecords } from './seedFieldRecords';
import { seedPurchases } from './seedPurchases';

/**
 * Loads the sample, or brings its records up to date. Returns false, and changes nothing, when the
 * database holds data that is not the sample's.
 */
export async function loadSample(context: ServerContext): Promise<boolean> {
  if (!(await importSampleFiles(context))) return false;
  const resident = await seedAccounts(context);
  await seedPurchases(context, resident);
  await seedFieldRecords(context, resident);
  await seedCourseRegistrations(context, resident);
  return true;
}
