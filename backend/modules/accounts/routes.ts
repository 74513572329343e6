import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { accountRoutes } from '../../../domain/accounts/routes';
import type { ServerContext } from '../../context';
import { registerRoute } from '../../http/registerRoute';
import { deleteAccount, isDeletionComplete } from './accountDeletion';
import { logIn, signUp } from './authentication';
import { linkCustomer, requestLinkCode } from './customerLink';
import { requestResetCode, resetPassword } from './passwordReset';
import { getUser } from './queries';
import { revokeSession } from './sessions';
import { updateProfile } from './updateProfile';

export function registerAccountRoutes(server: FastifyInstance, context: ServerContext) {
  registerRoute(server, accountRoutes.signUp, ({ body, request }) =>
    signUp(context, body, normalizeIP(request.ip)),
  );

  registerRoute(server, accountRoutes.logIn, ({ body, request }) =>
    logIn(context, body, normalizeIP(request.ip)),
  );

  registerRoute(server, accountRoutes.logOut, ({ request }) => {
    const { authorization = '' } = request.headers;
    return revokeSession(context, authorization.slice('Bearer '.length));
  });

  registerRoute(server, accountRoutes.requestResetCode, ({ body, request }) =>
    requestResetCode(context, body.email, normalizeIP(request.ip)),
  );

  registerRoute(server, accountRoutes.resetPassword, ({ body, request }) =>
    resetPassword(context, body, normalizeIP(request.ip)),
  );

  registerRoute(server, accountRoutes.getUser, ({ account }) =>
    getUser(context.db, account.userId),
  );

  registerRoute(server, accountRoutes.updateProfile, ({ account, body }) =>
    updateProfile(context, account.userId, body),
  );

  registerRoute(server, accountRoutes.requestLinkCode, ({ account, body }) =>
    requestLinkCode(context, account.userId, body),
  );

  registerRoute(server, accountRoutes.linkCustomer, ({ account, body }) =>
    linkCustomer(context, account.userId, body.code),
  );

  registerRoute(server, accountRoutes.deleteAccount, ({ account, body }) =>
    deleteAccount(context, account.userId, body),
  );

  registerRoute(server, accountRoutes.getDeletionStatus, async ({ params }) => ({
    isDeleted: await isDeletionComplete(context.db, params.id),
  }));
}
