import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { userSchema, type User } from '../../domain/accounts/user';
import type { KeyValueStorage } from '../device/Device';
import type { Persistence } from './persistence/createPersistence';

const TOKEN_KEY = 'sessionToken';

/** The user id guards against a keychain entry that outlived a reinstall or an interrupted sign-in. */
const storedTokenSchema = z.object({ userId: z.string(), token: z.string() });

/** A user without a token has an expired sign-in: their data stays readable, and nothing is sent. */
export interface SessionState {
  user: User | null;
  token: string | null;
}

export type Session = ReturnType<typeof createSession>;

export function createSession(secrets: KeyValueStorage, persistence: Persistence) {
  const state = createStore<SessionState>(() => ({ user: null, token: null }));
  const expiryCount = createStore(() => 0);
  const storedUser = persistence.createStore({
    name: 'currentUser',
    scope: 'device',
    durability: 'bestEffort',
    schema: userSchema.nullable(),
    initialValue: null,
  });

  async function readToken(userId: string): Promise<string | null> {
    try {
      const stored = storedTokenSchema.parse(JSON.parse((await secrets.getItem(TOKEN_KEY)) ?? ''));
      return stored.userId === userId ? stored.token : null;
    } catch {
      // A missing or unreadable entry means signing in again.
      return null;
    }
  }

  /** A failure is harmless: a leftover token is revoked, or unread because no user is stored. */
  function removeToken(): Promise<void> {
    return secrets.removeItem(TOKEN_KEY).catch(() => {});
  }

  return {
    state,
    /** How many tokens the server has refused since launch. */
    expiryCount,

    async restore(): Promise<void> {
      const user = storedUser.getValue();
      const [token] = await Promise.all([
        user && readToken(user.id),
        persistence.loadUserStores(user?.id ?? null),
      ]);
      state.setState({ user, token });
    },

    async signIn({ token, user }: { token: string; user: User }): Promise<void> {
      await secrets.setItem(TOKEN_KEY, JSON.stringify({ userId: user.id, token }));
      await storedUser.update(() => user);
      if (state.getState().user?.id !== user.id) {
        state.setState({ user: null, token: null });
        await persistence.loadUserStores(user.id);
      }
      state.setState({ user, token });
    },

    async updateUser(user: User): Promise<void> {
      if (state.getState().user?.id !== user.id) return;
      state.setState({ user });
      await storedUser.update(() => user);
    },

    /** Ignores a late 401 for a token that has since been replaced. */
    async expireToken(token: string): Promise<void> {
      if (state.getState().token !== token) return;
      state.setState({ token: null });
      expiryCount.setState(count => count + 1);
      await removeToken();
    },

    /** The user's stores stay on disk, hidden until that user signs in again. */
    async signOut(): Promise<void> {
      state.setState({ user: null, token: null });
      await Promise.all([
        persistence.loadUserStores(null),
        storedUser.update(() => null),
        removeToken(),
      ]);
    },
  };
}
