import type { DataContext } from '../../context';
import { cancelCourse } from '../../modules/courses/cancelCourse';
import { AgencyError } from '../AgencyError';
import { formatCount } from '../formatCount';
import { createSlug } from '../import/names/matchKey';

/** `context.db` must be a transaction. Resolves to a summary for the publication log. */
export async function cancelCourseByCode(context: DataContext, code: string): Promise<string> {
  const course = await context.db
    .selectFrom('courses')
    .selectAll()
    .where('id', 'in', [code, createSlug(code)])
    .executeTakeFirst();
  if (!course)
    throw new AgencyError(`No course has the id "${code}". Find it with "list courses".`);

  const label = `${course.title} (${course.id})`;
  if (course.cancelledAt) throw new AgencyError(`${label} is already canceled.`);
  if (course.start <= context.getCurrentTime().toISOString()) {
    throw new AgencyError(`${label} has already started, so its roster stays as the record.`);
  }
  const participantCount = await cancelCourse(context, course.id);
  return `canceled ${label} and emailed ${formatCount(participantCount, 'participant')}`;
}
