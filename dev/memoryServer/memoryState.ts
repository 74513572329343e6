import { RefusalError } from '../../backend/http/RefusalError';
import type { User } from '../../domain/accounts/user';
import type { License } from '../../domain/licenses/license';

export type MemoryState = ReturnType<typeof createMemoryState>;

/** The records that several handler groups share. */
export function createMemoryState(getCurrentTime: () => Date) {
  const fingerprintsById = new Map<string, string>();
  return {
    getCurrentTime,
    users: new Map<string, User>(),
    userIdsByToken: new Map<string, string>(),
    licenses: new Map<string, License>(),

    /** Runs `write` unless the same request has already succeeded, as the real server does. */
    writeOnce(userId: string, body: { id: string }, write: () => void): void {
      const fingerprint = JSON.stringify([userId, body]);
      const existingFingerprint = fingerprintsById.get(body.id);
      if (existingFingerprint === fingerprint) return;
      if (existingFingerprint) throw new RefusalError({ code: 'id_conflict' }, 409);
      write();
      fingerprintsById.set(body.id, fingerprint);
    },
  };
}
