import type { CourseType } from '../../../domain/courses/course';
import type { ScreenRegistry } from '../../navigation/ScreenRegistry';
import { CourseDetailScreen } from './CourseDetailScreen';
import { CourseRegistrationScreen } from './CourseRegistrationScreen';
import { CoursesScreen } from './CoursesScreen';
import { MyRegistrationsScreen } from './MyRegistrationsScreen';

export type CourseParams = {
  Courses: { type: CourseType } | undefined;
  CourseDetail: { courseId: string };
  /** The form is prefilled with the account holder unless `startsBlank` is set. */
  CourseRegistration: { courseId: string; startsBlank: boolean };
  MyRegistrations: { newRegistrationId: string } | undefined;
};

export const courseScreens: ScreenRegistry<CourseParams> = {
  Courses: CoursesScreen,
  CourseDetail: CourseDetailScreen,
  CourseRegistration: CourseRegistrationScreen,
  MyRegistrations: MyRegistrationsScreen,
};
