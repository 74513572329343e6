import type { Generated } from 'kysely';
import type { CourseType } from '../../../domain/courses/course';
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
}
