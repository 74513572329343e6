import { toCalendarDate } from '../dates/timestamp';
import { isInFuture } from '../fieldRecords/isInFuture';
import { isInsideBoundary, type Boundary } from '../geo/boundary';
import type { License } from '../licenses/license';
import type { Violation } from '../rules/violation';
import { TURKEY_SPECIES } from '../store/product';
import type { TagSubmission } from './turkeyTag';

export type PermitTerms = Pick<
  License,
  'species' | 'status' | 'validFrom' | 'validTo' | 'harvestLimit'
>;

export interface Jurisdiction {
  name: string;
  timeZone: string;
  boundary: Boundary;
}

interface TagContext {
  /** Undefined when the hunter holds no license with the tag's `licenseId`. */
  permit: PermitTerms | undefined;
  /** The permit's other tags that are not rejected. */
  usedTagCount: number;
  jurisdiction: Jurisdiction;
  now: Date;
}

export function checkHarvestLimit(
  { harvestLimit }: PermitTerms,
  usedTagCount: number,
): Violation | null {
  if (harvestLimit === null || usedTagCount < harvestLimit) return null;
  return { code: 'tag_limit_reached', values: { harvestLimit }, field: 'licenseId' };
}

/** Validity is judged at `takenAt`, so a tag may arrive after its permit has expired. */
export function checkTag(
  tag: TagSubmission,
  { permit, usedTagCount, jurisdiction, now }: TagContext,
): Violation | null {
  if (permit?.species !== TURKEY_SPECIES) return { code: 'tag_permit_unknown', field: 'licenseId' };
  if (permit.status === 'revoked') return { code: 'tag_permit_revoked', field: 'licenseId' };
  if (isInFuture(tag.takenAt, now)) return { code: 'tag_in_future', field: 'takenAt' };

  const { validFrom, validTo } = permit;
  const dateTaken = toCalendarDate(tag.takenAt, jurisdiction.timeZone);
  if (dateTaken < validFrom || dateTaken > validTo) {
    return { code: 'tag_outside_validity', values: { validFrom, validTo }, field: 'takenAt' };
  }
  if (!isInsideBoundary(tag, jurisdiction.boundary)) {
    const values = { stateName: jurisdiction.name };
    return { code: 'tag_outside_state', values, field: 'position' };
  }
  return checkHarvestLimit(permit, usedTagCount);
}
