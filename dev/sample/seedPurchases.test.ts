import { expect } from 'vitest';
import { getToday } from '../../backend/context';
import { listLicenses } from '../../backend/modules/licenses/service';
import { listVehicles } from '../../backend/modules/vehicles/service';
import { isRenewalDue } from '../../domain/vehicles/renewal';
import { insertAccount } from '../../test/factories/accounts';
import { test } from '../../test/support/backendTest';
import { importSampleFiles } from './importSampleFiles';
import { seedPurchases } from './seedPurchases';

test('each start leaves a hunting license, a two-bird permit and a boat to renew', async ({
  backend: { context, setTime },
}) => {
  const resident = await insertAccount(context);
  for (const time of ['2027-01-01T05:01:00Z', '2027-12-31T20:00:00Z', '2028-02-29T20:00:00Z']) {
    setTime(time);
    await importSampleFiles(context);
    await seedPurchases(context, resident);

    const licenses = await listLicenses(context, resident);
    const vehicles = await listVehicles(context, resident);
    expect(licenses.filter(license => license.status === 'active')).toMatchObject([
      { productCode: 'HUNT-RES' },
      { productCode: 'TURKEY', harvestLimit: 2 },
    ]);
    expect(vehicles.filter(vehicle => isRenewalDue(vehicle, getToday(context)))).toMatchObject([
      { type: 'boat', status: 'registered' },
    ]);
  }
});
