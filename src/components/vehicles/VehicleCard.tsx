import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../domain/format/formatNumber';
import { formatVehicleName, type Vehicle } from '../../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useToday';
import { joinFacts } from '../../i18n/describePlace';
import { RecordCard } from '../common/RecordCard';
import { describeExpiry, getVehicleBadge, vehicleColors, vehicleIcons } from './describeVehicle';

export function VehicleCard({ vehicle, onPress }: { vehicle: Vehicle; onPress?(): void }) {
  const { t } = useTranslation();
  const today = useToday();
  const { type, lengthFt, propulsion, serial } = vehicle;
  const boatFacts = joinFacts([
    lengthFt !== null && t('vehicles.lengthValue', { length: formatNumber(lengthFt) }),
    propulsion && t(`vehicles.propulsions.${propulsion}`),
  ]);
  return (
    <RecordCard
      icon={vehicleIcons[type]}
      iconFill={vehicleColors[type].ground}
      title={formatVehicleName(vehicle)}
      subtitle={describeExpiry(vehicle, today)}
      facts={[boatFacts || t(`vehicles.types.${type}`)]}
      status={getVehicleBadge(vehicle, today)}
      number={vehicle.decal ?? serial}
      onPress={onPress}
    />
  );
}
