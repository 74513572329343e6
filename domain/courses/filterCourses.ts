import { getDistanceKm } from '../geo/distance';
import type { Position } from '../geo/position';
import { hasStarted, type Course, type CourseType } from './course';

const MS_PER_DAY = 86_400_000;

export interface CourseFilter {
  /** Null keeps every type. */
  type: CourseType | null;
  /** Null keeps every future date. */
  withinDays: number | null;
  order: 'date' | 'distance';
}

export interface CourseMatch {
  course: Course;
  /** Null without an origin. */
  distanceKm: number | null;
}

function compareByDate(first: CourseMatch, second: CourseMatch): number {
  return Date.parse(first.course.start) - Date.parse(second.course.start);
}

function compareByDistance(first: CourseMatch, second: CourseMatch): number {
  return (first.distanceKm ?? 0) - (second.distanceKm ?? 0) || compareByDate(first, second);
}

/** Also drops the courses that have started since `courses` was cached. */
export function filterCourses(
  courses: Course[],
  { type, withinDays, order }: CourseFilter,
  { now, origin }: { now: Date; origin: Position | null },
): CourseMatch[] {
  const latestStartMs = withinDays === null ? Infinity : now.getTime() + withinDays * MS_PER_DAY;
  return courses
    .filter(course => type === null || course.type === type)
    .filter(course => !hasStarted(course, now) && Date.parse(course.start) <= latestStartMs)
    .map(course => ({ course, distanceKm: origin && getDistanceKm(origin, course) }))
    .sort(order === 'date' ? compareByDate : compareByDistance);
}
