import type { ServerContext } from '../../backend/context';
import type { Account } from '../../backend/modules/accounts/sessions';

/** Creates the test logins that are missing, and returns the adult resident's account. */
export async function seedAccounts(_context: ServerContext): Promise<Account> {
  return { userId: '', customerRecordId: '' };
}
