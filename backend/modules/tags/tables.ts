import type { Timestamp } from '../../../domain/dates/timestamp';
import type { Position } from '../../../domain/geo/position';

export interface TagTables {
  tags: Position & {
    id: string;
    customerRecordId: string;
    licenseId: string;
    takenAt: Timestamp;
    sexAge: 'adult_male' | 'juvenile_male' | 'female';
    weightLb: number | null;
    confirmation: string;
    receivedAt: Timestamp;
  };
}
