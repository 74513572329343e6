import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../domain/format/formatNumber';
import { describeViolation } from '../../../domain/rules/describeViolation';
import { checkRenewal } from '../../../domain/vehicles/renewal';
import { formatVehicleName } from '../../../domain/vehicles/vehicle';
import { Badge } from '../../components/common/Badge';
import { CacheStatus } from '../../components/common/CacheStatus';
import { Column } from '../../components/common/Column';
import { DetailRow } from '../../components/common/DetailRow';
import { Notice } from '../../components/common/Notice';
import { OnlineButton } from '../../components/common/OnlineButton';
import { Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { MissingRecordScreen } from '../../components/store/MissingRecordScreen';
import { DecalCard } from '../../components/vehicles/DecalCard';
import {
  describeExpiry,
  getSerialLabel,
  getVehicleBadge,
} from '../../components/vehicles/describeVehicle';
import { DraftActions } from '../../components/vehicles/DraftActions';
import { useRenewalReminders } from '../../components/vehicles/useRenewalReminders';
import { useAccountGate } from '../../hooks/useAccountGate';
import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function VehicleDetailScreen({ navigation, route }: RootScreenProps<'VehicleDetail'>) {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const today = useToday();
  const runWithAccount = useAccountGate();
  const state = useResource(useServices().vehicles.list);
  const vehicle = state.data?.find(({ id }) => id === vehicleId);
  useRenewalReminders(Boolean(vehicle?.decal));
  const title = t('vehicles.detail.title');
  if (!vehicle) {
    return <MissingRecordScreen title={title} message={t('vehicles.notFound')} state={state} />;
  }

  const { type, serial, lengthFt, propulsion, decal, status } = vehicle;
  const renewalViolation = checkRenewal(vehicle, today);
  const ordersAction = {
    label: t('store.order.listTitle'),
    onPress: () => navigation.navigate('Orders'),
  };
  const checkoutButton = (
    <OnlineButton
      label={t(decal ? 'vehicles.renew' : 'vehicles.register')}
      offlineMessage={t('vehicles.offline')}
      onPress={() => runWithAccount(() => navigation.navigate('VehicleCheckout', { vehicleId }))}
    />
  );

  return (
    <Screen title={title} onRefresh={state.refresh} footer={!renewalViolation && checkoutButton}>
      <DecalCard vehicle={vehicle} />
      <Column gap={6}>
        <Text variant="title" role="heading">
          {formatVehicleName(vehicle)}
        </Text>
        <Row wraps>
          <Badge {...getVehicleBadge(vehicle, today)} />
          <Text variant="supporting">{describeExpiry(vehicle, today)}</Text>
        </Row>
      </Column>
      {renewalViolation && (
        <Notice icon="calendar-clock" message={describeViolation(renewalViolation)} />
      )}
      {status === 'pending_payment' && (
        <Notice
          tone="caution"
          message={t('vehicles.detail.pendingPayment')}
          action={ordersAction}
        />
      )}
      <RowGroup>
        <DetailRow label={t('vehicles.fields.type')} value={t(`vehicles.types.${type}`)} />
        <DetailRow label={getSerialLabel(type)} value={serial} />
        {lengthFt !== null && (
          <DetailRow
            label={t('vehicles.fields.length')}
            value={t('vehicles.lengthValue', { length: formatNumber(lengthFt) })}
          />
        )}
        {propulsion && (
          <DetailRow
            label={t('vehicles.fields.propulsion')}
            value={t(`vehicles.propulsions.${propulsion}`)}
          />
        )}
      </RowGroup>
      {status === 'draft' && <DraftActions draft={vehicle} />}
      <CacheStatus state={state} />
    </Screen>
  );
}
