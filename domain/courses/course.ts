import { z } from 'zod';
import { timestampSchema } from '../dates/timestamp';
import { positionSchema } from '../geo/position';
import type { Violation } from '../rules/violation';

export const courseTypes = ['safety_course', 'learn_to_hunt'] as const;

export type CourseType = (typeof courseTypes)[number];

export const courseSchema = positionSchema.extend({
  id: z.string(),
  type: z.enum(courseTypes),
  title: z.string(),
  description: z.string(),
  start: timestampSchema,
  /** Set when the venue is a listed place. */
  placeId: z.string().nullable(),
  venueName: z.string(),
  venueTown: z.string(),
  capacity: z.int(),
  seatsTaken: z.int(),
  cancelledAt: timestampSchema.nullable(),
});

export type Course = z.infer<typeof courseSchema>;

export function countSeatsLeft(course: Course): number {
  return course.capacity - course.seatsTaken;
}

export function hasStarted(course: Course, now: Date): boolean {
  return Date.parse(course.start) <= now.getTime();
}

/** The registrations of a course can change only while this returns null. */
export function checkCourseIsOpen(course: Course, now: Date): Violation | null {
  if (course.cancelledAt) return { code: 'course_cancelled' };
  return hasStarted(course, now) ? { code: 'course_started' } : null;
}
