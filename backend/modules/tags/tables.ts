import type { Timestamp } from '../../../domain/dates/timestamp';
import type { TagSubmission } from '../../../domain/tags/turkeyTag';

export interface TagTables {
  tags: TagSubmission & { customerRecordId: string; confirmation: string; receivedAt: Timestamp };
}
