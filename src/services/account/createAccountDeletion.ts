import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { accountRoutes } from '../../../domain/accounts/routes';
import { i18n } from '../../i18n';
import { ApiError } from '../api/ApiError';
import type { CoreServices } from '../createCoreServices';
import { erasePersonalData, type PersonalDataOwners } from './erasePersonalData';

/** A request that the server has not carried out after this long is taken as never received. */
const PENDING_TIMEOUT_MS = 600_000;

const pendingDeletionSchema = z.object({
  id: z.string(),
  userId: z.string(),
  sentAtMs: z.number(),
});

/**
 * The request id is stored before it is sent. A deleted account can no longer sign in, so after a
 * lost reply or a restart, that id is the only way to learn that the phone must be erased.
 */
export function createAccountDeletion(core: CoreServices, owners: PersonalDataOwners) {
  const { api, device, session } = core;
  const pendingDeletion = core.persistence.createStore({
    name: 'pendingAccountDeletion',
    scope: 'device',
    durability: 'bestEffort',
    schema: pendingDeletionSchema.nullable(),
    initialValue: null,
  });

  /** Null when the server cannot be asked. */
  function fetchStatus(id: string) {
    return api.call(accountRoutes.getDeletionStatus, { params: { id } }).catch(() => null);
  }

  async function finishDeletion(userId: string): Promise<void> {
    await erasePersonalData(core, owners, userId);
    await pendingDeletion.update(() => null);
    core.toast.setState({ message: i18n.t('account.deletion.done') });
  }

  async function deleteAccount(password: string): Promise<void> {
    const userId = session.state.getState().user?.id;
    if (!userId) throw new ApiError('unauthorized');
    const previousAttempt = pendingDeletion.getValue();
    const id = previousAttempt?.userId === userId ? previousAttempt.id : generateUuid();
    const sentAtMs = device.getCurrentTime().getTime();
    await pendingDeletion.update(() => ({ id, userId, sentAtMs }));

    try {
      await api.call(accountRoutes.deleteAccount, { body: { id, password } });
    } catch (error) {
      if (!(await fetchStatus(id))?.isDeleted) throw error;
    }
    await finishDeletion(userId);
  }

  async function resumeDeletion(): Promise<void> {
    const deletion = pendingDeletion.getValue();
    const status = deletion && (await fetchStatus(deletion.id));
    if (!status || pendingDeletion.getValue() !== deletion) return;

    if (status.isDeleted) {
      // After a storage failure the deletion stays pending, and the next sync repeats this.
      await finishDeletion(deletion.userId).catch(() => {});
    } else if (device.getCurrentTime().getTime() - deletion.sentAtMs > PENDING_TIMEOUT_MS) {
      await pendingDeletion.update(() => null);
    }
  }

  return { deleteAccount, resumeDeletion };
}
