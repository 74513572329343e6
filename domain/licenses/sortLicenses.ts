import type { CalendarDate } from '../dates/calendarDate';
import { getLicenseStatus, type License, type LicenseStatus } from './license';

const statusRanks: Record<LicenseStatus, number> = {
  active: 0,
  upcoming: 1,
  expired: 2,
  revoked: 2,
};

/** Active, then upcoming, then past licenses, each in their given order. */
export function sortLicenses(licenses: readonly License[], today: CalendarDate): License[] {
  const getRank = (license: License) => statusRanks[getLicenseStatus(license, today)];
  return [...licenses].sort((first, second) => getRank(first) - getRank(second));
}
