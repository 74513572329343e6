import { randomUUID } from 'node:crypto';
import type { License } from '../../domain/licenses/license';
import type { TagSubmission } from '../../domain/tags/turkeyTag';
import { AUGUSTA } from './places';
import { turkeyPermit } from './store';

/** 6:00 AM in Maine, within the validity of `springPermit`. */
export const HUNT_MORNING = '2027-05-04T10:00:00.000Z';

export const CONWAY_NEW_HAMPSHIRE = { lat: 43.9792, lng: -71.1203 };

/** Overrides for `buildLicense` and `insertLicense`. */
export const springPermit: Partial<License> = {
  ...turkeyPermit,
  validFrom: '2027-05-01',
  validTo: '2027-06-05',
};

export function buildTag(overrides: Partial<TagSubmission> = {}): TagSubmission {
  return {
    id: randomUUID(),
    licenseId: randomUUID(),
    takenAt: HUNT_MORNING,
    ...AUGUSTA,
    sexAge: 'adult_male',
    weightLb: null,
    ...overrides,
  };
}
