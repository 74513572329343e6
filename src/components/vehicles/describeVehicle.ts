import type { CalendarDate } from '../../../domain/dates/calendarDate';
import { formatDate } from '../../../domain/format/formatDate';
import { isRenewalDue } from '../../../domain/vehicles/renewal';
import { getVehicleStatus, type Vehicle, type VehicleType } from '../../../domain/vehicles/vehicle';
import { i18n } from '../../i18n';
import { hubColors, type Tone } from '../../theme';
import type { IconName } from '../common/Icon';

export const vehicleIcons: Record<VehicleType, IconName> = {
  snowmobile: 'snowmobile',
  atv: 'atv',
  boat: 'sail-boat',
};

export const vehicleColors: Record<VehicleType, { ground: string; accent: string }> = {
  snowmobile: hubColors.fish,
  atv: hubColors.hunt,
  boat: hubColors.rideAndBoat,
};

const statusAppearances: Record<Vehicle['status'], { tone: Tone; icon: IconName }> = {
  draft: { tone: 'hint', icon: 'pencil-outline' },
  pending_payment: { tone: 'caution', icon: 'credit-card-clock-outline' },
  registered: { tone: 'positive', icon: 'check-decagram' },
  expired: { tone: 'negative', icon: 'clock-alert-outline' },
};

export function getVehicleBadge(vehicle: Vehicle, today: CalendarDate) {
  const status = getVehicleStatus(vehicle, today);
  if (status === 'registered' && isRenewalDue(vehicle, today)) {
    return { tone: 'caution', icon: 'autorenew', label: i18n.t('vehicles.renewalDue') } as const;
  }
  return { ...statusAppearances[status], label: i18n.t(`vehicles.statuses.${status}`) };
}

export function describeExpiry({ expires }: Vehicle, today: CalendarDate): string {
  if (expires === null) return i18n.t('vehicles.validity.unregistered');
  const tense = today > expires ? 'ended' : 'current';
  return i18n.t(`vehicles.validity.${tense}`, { date: formatDate(expires) });
}

export function getSerialLabel(type: VehicleType): string {
  return i18n.t(type === 'boat' ? 'vehicles.fields.hullNumber' : 'vehicles.fields.vin');
}
