import { toAnyOf, upsertRecords } from '../bulkQueries';
import { compareRecords } from '../compareRecords';
import type { Importer } from '../ImportJob';
import { parseUniqueRows } from '../parseRows';
import { courseColumns, loadCourseRowParser, type CourseField } from './parseCourseRow';

export const courseImporter: Importer<CourseField> = {
  columns: courseColumns,

  async importTable(job) {
    const { db } = job;
    const now = job.getCurrentTime().toISOString();
    const parseCourseRow = await loadCourseRowParser(job);
    // Locked, so that no seat is taken between the capacity check and the commit.
    const storedCourses = await db
      .selectFrom('courses')
      .selectAll()
      .orderBy('id')
      .forUpdate()
      .execute();
    const storedById = new Map(storedCourses.map(course => [course.id, course]));

    const fileRecords = parseUniqueRows(job, 'code', row => {
      const course = parseCourseRow(row);
      const stored = storedById.get(course.id);
      if (stored && course.capacity < stored.seatsTaken) {
        throw row.createError(`${stored.seatsTaken} seats are already taken`, 'capacity');
      }
      if (stored?.cancelledAt)
        job.summary.notes.push(
          `${course.id} was cancelled, and stays so. To offer it again, give it a new code.`,
        );
      return course;
    });

    const { recordsToSave, idsToRemove } = compareRecords<(typeof fileRecords)[number]>(job, {
      noun: 'course',
      describeRecord: ({ title, id }) => `${title} (${id})`,
      fileRecords,
      storedRecords: storedCourses,
      isRemovable: ({ id, start }) => start > now && !storedById.get(id)?.cancelledAt,
    });
    await upsertRecords(db, 'courses', 'id', recordsToSave);
    await db
      .updateTable('courses')
      .set({ cancelledAt: now })
      .where('id', '=', toAnyOf(idsToRemove))
      .execute();
  },
};
