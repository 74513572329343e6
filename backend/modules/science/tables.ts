import type { Timestamp } from '../../../domain/dates/timestamp';
import type { Position } from '../../../domain/geo/position';

export interface ScienceTables {
  taxa: { id: number; scientificName: string; commonName: string | null };
  /** A withdrawn project stays, with `active` false, because observations refer to it. */
  projects: {
    id: string;
    title: string;
    description: string;
    /** Empty when the project takes any species. */
    taxonIds: number[];
    active: boolean;
  };
  projectMemberships: { userId: string; projectId: string; joinedAt: Timestamp };
  /** The taxon's names are copied on receipt, so that a taxa import may replace any taxon. */
  observations: Position & {
    id: string;
    userId: string;
    projectId: string;
    taxonId: number;
    taxonName: string;
    scientificName: string;
    count: number;
    observedAt: Timestamp;
    notes: string;
    receivedAt: Timestamp;
  };
  /** A photo is uploaded before its observation, which then sets `observationId` and `sortIndex`. */
  photos: {
    id: string;
    userId: string;
    observationId: string | null;
    sortIndex: number | null;
    /** SHA-256 of the bytes as uploaded, which identifies a repeated upload. */
    uploadHash: Buffer;
    image: Buffer;
    thumbnail: Buffer;
    uploadedAt: Timestamp;
  };
}
