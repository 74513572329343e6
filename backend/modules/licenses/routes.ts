import type { FastifyInstance } from 'fastify';
import { licenseRoutes } from '../../../domain/licenses/routes';
import type { ServerContext } from '../../context';
import { registerRoute } from '../../http/registerRoute';
import { exportPublicKey, parseSigningKey } from './credential';
import { insertPublicKey, listPublicKeys } from './queries';
import { listLicenses } from './service';

export function registerLicenseRoutes(server: FastifyInstance, context: ServerContext) {
  // The agency command has no signing key, and a replaced key must still verify what it signed.
  const publicKey = exportPublicKey(parseSigningKey(context.settings.LICENSE_SIGNING_KEY));
  server.addHook('onReady', async () => insertPublicKey(context.db, publicKey));

  registerRoute(server, licenseRoutes.listLicenses, ({ account }) =>
    listLicenses(context, account),
  );

  registerRoute(server, licenseRoutes.listLicenseKeys, async () => ({
    keys: await listPublicKeys(context.db),
  }));
}
