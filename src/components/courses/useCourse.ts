import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';

/** Finds a course in the schedule or, once it has started or is cancelled, in a registration. */
export function useCourse(courseId: string) {
  const { courses } = useServices();
  const schedule = useResource(courses.schedule);
  const { data: registrations = [] } = useResource(courses.registrations);
  const course =
    schedule.data?.find(({ id }) => id === courseId) ??
    registrations.find(({ eventId }) => eventId === courseId)?.course;
  return { course, schedule, registrations };
}
