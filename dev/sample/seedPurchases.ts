import type { ServerContext } from '../../backend/context';
import type { Account } from '../../backend/modules/accounts/sessions';

export async function seedPurchases(_context: ServerContext, _resident: Account): Promise<void> {}
