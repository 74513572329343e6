import { checkBirthDate } from '../../../domain/accounts/birthDate';
import type { Profile } from '../../../domain/accounts/profile';
import type { User } from '../../../domain/accounts/user';
import { getToday, type DataContext } from '../../context';
import { RefusalError } from '../../http/RefusalError';
import { getUser } from './queries';

export async function updateProfile(
  context: DataContext,
  userId: string,
  profile: Profile,
): Promise<User> {
  const violation = checkBirthDate(profile.dob, getToday(context), 'dob');
  if (violation) throw new RefusalError(violation);
  await context.db.updateTable('users').set(profile).where('id', '=', userId).execute();
  return getUser(context.db, userId);
}
