import type { Login, PasswordReset, SignUp } from '../../../domain/accounts/credentials';
import type { CustomerClaim } from '../../../domain/accounts/customerLink';
import type { Profile } from '../../../domain/accounts/profile';
import { accountRoutes } from '../../../domain/accounts/routes';
import { combineSubscriptions } from '../combineSubscriptions';
import type { CoreServices } from '../createCoreServices';
import { createAccountDeletion } from './createAccountDeletion';
import type { PersonalDataOwners } from './erasePersonalData';

export function createAccountServices(core: CoreServices, owners: PersonalDataOwners) {
  const { api, session } = core;
  const { deleteAccount, resumeDeletion } = createAccountDeletion(core, owners);

  /** Picks up edits made on another phone. A failure leaves the stored user as it is. */
  async function refreshUser(): Promise<void> {
    const userAtRequest = session.state.getState().user;
    const user = await api.call(accountRoutes.getUser).catch(() => null);
    // A profile that was saved during the call is newer than its reply.
    if (user && session.state.getState().user === userAtRequest) await session.updateUser(user);
  }

  return {
    deleteAccount,

    signUp: (body: SignUp) => api.call(accountRoutes.signUp, { body }).then(session.signIn),

    signIn: (body: Login) => api.call(accountRoutes.logIn, { body }).then(session.signIn),

    /** Works offline. A token that could not be revoked is discarded, and expires on the server. */
    async signOut(): Promise<void> {
      api.call(accountRoutes.logOut).catch(() => {});
      await session.signOut();
    },

    requestResetCode: (email: string) =>
      api.call(accountRoutes.requestResetCode, { body: { email } }),

    resetPassword: (body: PasswordReset) =>
      api.call(accountRoutes.resetPassword, { body }).then(session.signIn),

    saveProfile: (body: Profile) =>
      api.call(accountRoutes.updateProfile, { body }).then(session.updateUser),

    requestLinkCode: (body: CustomerClaim) => api.call(accountRoutes.requestLinkCode, { body }),

    async linkCustomer(code: string): Promise<void> {
      await session.updateUser(await api.call(accountRoutes.linkCustomer, { body: { code } }));
      // The linked record brings its own licenses, orders, tags and vehicles.
      await core.queryClient.invalidateQueries({ refetchType: 'none' });
      void core.triggerSync();
    },

    start: () =>
      combineSubscriptions([
        core.subscribeToSync(resumeDeletion),
        core.subscribeToSync(refreshUser),
      ]),
  };
}
