import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { getToday } from '../../backend/context';
import { RefusalError } from '../../backend/http/RefusalError';
import { registerRoute } from '../../backend/http/registerRoute';
import { checkBirthDate } from '../../domain/accounts/birthDate';
import type { Login, SignUp } from '../../domain/accounts/credentials';
import { accountRoutes, type SessionGrant } from '../../domain/accounts/routes';
import type { User } from '../../domain/accounts/user';
import type { MemoryState } from './memoryState';

const emptyProfile = {
  fullName: null,
  dob: null,
  phone: null,
  street: null,
  city: null,
  state: null,
  zip: null,
  residency: null,
  customerId: null,
};

export function registerAccountHandlers(server: FastifyInstance, state: MemoryState) {
  const passwordsByUserId = new Map<string, string>();

  function findUserByEmail(email: string): User | undefined {
    return [...state.users.values()].find(user => user.email === email);
  }

  function getUser(userId: string): User {
    const user = state.users.get(userId);
    if (!user) throw new RefusalError({ code: 'unauthorized' }, 401);
    return user;
  }

  function createUser({ id: authId = randomUUID(), email, password }: SignUp): void {
    const id = randomUUID();
    const createdAt = state.getCurrentTime().toISOString();
    state.users.set(id, { ...emptyProfile, id, authId, email, createdAt });
    passwordsByUserId.set(id, password);
  }

  function logIn({ email, password }: Login): SessionGrant {
    const user = findUserByEmail(email);
    if (!user || passwordsByUserId.get(user.id) !== password) {
      throw new RefusalError({ code: 'account_credentials_wrong' }, 401);
    }
    const token = randomUUID();
    state.userIdsByToken.set(token, user.id);
    return { token, user };
  }

  registerRoute(server, accountRoutes.signUp, ({ body }) => {
    const existingUser = findUserByEmail(body.email);
    if (existingUser && existingUser.authId !== body.id) {
      throw new RefusalError({ code: 'account_email_taken', field: 'email' }, 409);
    }
    if (!existingUser) createUser(body);
    return logIn(body);
  });

  registerRoute(server, accountRoutes.logIn, ({ body }) => logIn(body));

  registerRoute(server, accountRoutes.getUser, ({ account }) => getUser(account.userId));

  registerRoute(server, accountRoutes.updateProfile, ({ account, body }) => {
    const violation = checkBirthDate(body.dob, getToday(state), 'dob');
    if (violation) throw new RefusalError(violation);
    const user = { ...getUser(account.userId), ...body };
    state.users.set(user.id, user);
    return user;
  });

  registerRoute(server, accountRoutes.deleteAccount, ({ account, body }) => {
    if (passwordsByUserId.get(account.userId) !== body.password) {
      throw new RefusalError({ code: 'account_password_wrong', field: 'password' });
    }
    state.users.delete(account.userId);
    for (const [token, userId] of state.userIdsByToken) {
      if (userId === account.userId) state.userIdsByToken.delete(token);
    }
  });

  return { passwordsByUserId };
}
