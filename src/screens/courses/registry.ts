import type { ScreenRegistry } from '../../navigation/ScreenRegistry';
import type { CourseType } from '../../../domain/courses/course';

export type CourseParams = {
  Courses: { type: CourseType } | undefined;
  MyRegistrations: undefined;
};

export const courseScreens: Partial<ScreenRegistry<CourseParams>> = {};
