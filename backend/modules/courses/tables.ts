import type { Generated } from 'kysely';
import type { CourseType } from '../../../domain/courses/course';
import type { Participant, Registration } from '../../../domain/courses/registration';
import type { Timestamp } from '../../../domain/dates/timestamp';
import type { Position } from '../../../domain/geo/position';

export interface CourseTables {
  /** A course at a listed place copies that place's name, town and position as its venue. */
  courses: Position & {
    id: string;
    type: CourseType;
    title: string;
    description: string;
    start: Timestamp;
    placeId: string | null;
    venueName: string;
    venueTown: string;
    capacity: number;
    seatsTaken: Generated<number>;
    cancelledAt: Timestamp | null;
  };
  courseRegistrations: Participant & {
    id: string;
    /** The order of arrival, which the waitlist follows. */
    sequence: Generated<number>;
    userId: string;
    courseId: string;
    status: Registration['status'];
    createdAt: Timestamp;
  };
}
