import { addDays, type CalendarDate } from '../dates/calendarDate';
import { getLicenseStatus, type License } from '../licenses/license';
import { TURKEY_SPECIES } from '../store/product';

/** How long the form still offers an expired permit, for a bird taken on one of its last days. */
const LATE_ENTRY_DAYS = 7;

interface CountedTag {
  licenseId: string;
  status: string;
}

export interface TurkeyPermit {
  license: License;
  isActive: boolean;
  usedTagCount: number;
  /** Null when the permit has no harvest limit. */
  remainingTagCount: number | null;
}

export function countUsedTags(licenseId: string, tags: CountedTag[]): number {
  return tags.filter(tag => tag.licenseId === licenseId && tag.status !== 'rejected').length;
}

/** The permits that the tagging form offers on `today`, including any with a tag to correct. */
export function listTurkeyPermits(
  licenses: License[],
  tags: CountedTag[],
  today: CalendarDate,
): TurkeyPermit[] {
  const hasRejectedTag = (licenseId: string) =>
    tags.some(tag => tag.licenseId === licenseId && tag.status === 'rejected');
  return licenses
    .filter(({ species, status }) => species === TURKEY_SPECIES && status !== 'revoked')
    .filter(({ validFrom }) => validFrom <= today)
    .filter(({ id, validTo }) => today <= addDays(validTo, LATE_ENTRY_DAYS) || hasRejectedTag(id))
    .map(license => {
      const { harvestLimit } = license;
      const usedTagCount = countUsedTags(license.id, tags);
      return {
        license,
        isActive: getLicenseStatus(license, today) === 'active',
        usedTagCount,
        remainingTagCount: harvestLimit === null ? null : Math.max(0, harvestLimit - usedTagCount),
      };
    });
}

/** The permit to preselect: the only one that is active with a tag left, or the only one of all. */
export function findDefaultPermit(permits: TurkeyPermit[]): TurkeyPermit | undefined {
  const usablePermits = permits.filter(permit => permit.isActive && permit.remainingTagCount !== 0);
  const candidates = usablePermits.length > 0 ? usablePermits : permits;
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** Null when one of the permits has no harvest limit. */
export function sumRemainingTags(permits: TurkeyPermit[]): number | null {
  if (permits.some(permit => permit.remainingTagCount === null)) return null;
  return permits.reduce((sum, permit) => sum + (permit.remainingTagCount ?? 0), 0);
}
