import type { CalendarDate } from '../../../domain/dates/calendarDate';
import { formatDate } from '../../../domain/format/formatDate';
import {
  getLicenseStatus,
  type License,
  type LicenseStatus,
} from '../../../domain/licenses/license';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';
import type { IconName } from '../common/Icon';

const statusAppearances: Record<LicenseStatus, { tone: Tone; icon: IconName }> = {
  active: { tone: 'positive', icon: 'check-decagram' },
  upcoming: { tone: 'water', icon: 'calendar-clock' },
  expired: { tone: 'caution', icon: 'clock-alert-outline' },
  revoked: { tone: 'negative', icon: 'cancel' },
};

export function describeLicenseStatus(license: License, today: CalendarDate) {
  const status = getLicenseStatus(license, today);
  const dates = { from: formatDate(license.validFrom), to: formatDate(license.validTo) };
  return {
    badge: { ...statusAppearances[status], label: i18n.t(`wallet.statuses.${status}`) },
    validity: i18n.t(`wallet.validity.${status}`, dates),
  };
}
