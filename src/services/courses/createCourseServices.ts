import type { CoreServices } from '../createCoreServices';

export type CourseServices = ReturnType<typeof createCourseServices>;

export function createCourseServices(_core: CoreServices) {
  return { start: () => () => {} };
}
