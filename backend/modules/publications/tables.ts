import type { Generated } from 'kysely';
import type { Timestamp } from '../../../domain/dates/timestamp';

export interface PublicationTables {
  /** One row for each agency command that changed published data, in the same transaction. */
  publications: {
    id: Generated<number>;
    /** The import kind whose data changed, such as `stocking` or `places`. */
    kind: string;
    source: string;
    summary: string;
    publishedAt: Timestamp;
  };
}
