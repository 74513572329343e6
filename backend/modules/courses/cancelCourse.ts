import type { DataContext } from '../../context';
import { enqueueCourseMail } from './enqueueCourseMail';
import { listRoster, lockCourse, setRegistrationStatus } from './queries';

/**
 * Cancels the course and its registrations, and mails each participant. Returns their number, which
 * is 0 for a course that was already cancelled. `context.db` must be a transaction.
 */
export async function cancelCourse(context: DataContext, courseId: string): Promise<number> {
  const { db } = context;
  const course = await lockCourse(db, courseId);
  if (course.cancelledAt) return 0;

  const roster = await listRoster(db, courseId);
  for (const entry of roster) {
    await setRegistrationStatus(db, entry.id, 'cancelled');
    await enqueueCourseMail(db, 'courseCancelled', course, entry);
  }
  await db
    .updateTable('courses')
    .set({ cancelledAt: context.getCurrentTime().toISOString(), seatsTaken: 0 })
    .where('id', '=', courseId)
    .execute();
  return roster.length;
}
