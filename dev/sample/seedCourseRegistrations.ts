import type { ServerContext } from '../../backend/context';
import type { Account } from '../../backend/modules/accounts/sessions';

export async function seedCourseRegistrations(
  _context: ServerContext,
  _resident: Account,
): Promise<void> {}
