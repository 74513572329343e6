import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../domain/format/formatNumber';
import { formatVehicleName, type Vehicle } from '../../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useToday';
import { hubColors } from '../../theme';
import { RecordCard } from '../common/RecordCard';
import { describeExpiry, getVehicleBadge, vehicleIcons } from './describeVehicle';

export function VehicleCard({ vehicle, onPress }: { vehicle: Vehicle; onPress?(): void }) {
  const { t } = useTranslation();
  const today = useToday();
  const { type, lengthFt, propulsion, serial } = vehicle;
  const facts = [
    t(`vehicles.types.${type}`),
    lengthFt === null ? null : t('vehicles.lengthValue', { length: formatNumber(lengthFt) }),
    propulsion && t(`vehicles.propulsions.${propulsion}`),
    serial,
  ];
  return (
    <RecordCard
      icon={vehicleIcons[type]}
      iconFill={hubColors.rideAndBoat.ground}
      title={formatVehicleName(vehicle)}
      subtitle={describeExpiry(vehicle, today)}
      facts={facts.filter(fact => fact !== null)}
      status={getVehicleBadge(vehicle, today)}
      number={vehicle.decal}
      onPress={onPress}
    />
  );
}
