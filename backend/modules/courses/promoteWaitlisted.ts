import { checkCourseIsOpen, countSeatsLeft } from '../../../domain/courses/course';
import type { DataContext } from '../../context';
import { enqueueCourseMail } from './enqueueCourseMail';
import { adjustSeatsTaken, listRoster, lockCourse, setRegistrationStatus } from './queries';

/**
 * Gives the free seats to the waitlist, in order, and mails each promoted participant. Returns
 * their number. `context.db` must be a transaction.
 */
export async function promoteWaitlisted(context: DataContext, courseId: string): Promise<number> {
  const { db } = context;
  const course = await lockCourse(db, courseId);
  if (checkCourseIsOpen(course, context.getCurrentTime())) return 0;

  const promotedEntries = (await listRoster(db, courseId))
    .filter(entry => entry.status === 'waitlisted')
    .slice(0, countSeatsLeft(course));
  for (const entry of promotedEntries) {
    await setRegistrationStatus(db, entry.id, 'registered');
    await enqueueCourseMail(db, 'promoted', course, entry);
  }
  await adjustSeatsTaken(db, courseId, promotedEntries.length);
  return promotedEntries.length;
}
