import type { ServerContext } from '../../backend/context';
import type { Account } from '../../backend/modules/accounts/sessions';

export async function seedFieldRecords(
  _context: ServerContext,
  _resident: Account,
): Promise<void> {}
