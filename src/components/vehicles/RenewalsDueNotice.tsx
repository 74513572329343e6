import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../domain/format/formatDate';
import { isRenewalDue } from '../../../domain/vehicles/renewal';
import { formatVehicleName, getVehicleStatus } from '../../../domain/vehicles/vehicle';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { Notice } from '../common/Notice';
import { vehicleIcons } from './describeVehicle';

export function RenewalsDueNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const vehicles = usePersistedValue(useServices().vehicles.list.cache)?.data ?? [];
  const dueVehicles = vehicles.filter(vehicle => isRenewalDue(vehicle, today));
  const [vehicle] = dueVehicles;
  if (!vehicle?.expires) return null;

  if (dueVehicles.length > 1) {
    return (
      <Notice
        tone="caution"
        icon="autorenew"
        title={t('vehicles.renewalDue')}
        message={t('vehicles.manyDueMessage', { dueCount: dueVehicles.length })}
        action={{ label: t('vehicles.renew'), onPress: () => navigation.navigate('Vehicles') }}
      />
    );
  }
  const isExpired = getVehicleStatus(vehicle, today) === 'expired';
  return (
    <Notice
      tone="caution"
      icon={vehicleIcons[vehicle.type]}
      title={t('vehicles.renewalDue')}
      message={t(isExpired ? 'vehicles.expiredMessage' : 'vehicles.dueMessage', {
        name: formatVehicleName(vehicle),
        date: formatDate(vehicle.expires),
      })}
      action={{
        label: t('vehicles.renew'),
        onPress: () => navigation.navigate('VehicleCheckout', { vehicleId: vehicle.id }),
      }}
    />
  );
}
