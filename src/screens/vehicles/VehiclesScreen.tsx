import { useTranslation } from 'react-i18next';
import { sortByExpiry } from '../../../domain/vehicles/renewal';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/common/ListScreen';
import { OnlineButton } from '../../components/common/OnlineButton';
import { VehicleCard } from '../../components/vehicles/VehicleCard';
import { useAccountGate } from '../../hooks/useAccountGate';
import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';
import { VehicleSignInScreen } from './VehicleSignInScreen';

export function VehiclesScreen({ navigation }: RootScreenProps<'Vehicles'>) {
  const { t } = useTranslation();
  const { user } = useSession();
  const runWithAccount = useAccountGate();
  const state = useResource(useServices().vehicles.list);
  if (!user) return <VehicleSignInScreen title={t('vehicles.title')} />;

  return (
    <ListScreen
      title={t('vehicles.title')}
      state={state}
      items={sortByExpiry(state.data ?? [])}
      getKey={vehicle => vehicle.id}
      renderItem={vehicle => (
        <VehicleCard
          vehicle={vehicle}
          onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="sail-boat"
          title={t('vehicles.emptyTitle')}
          message={t('vehicles.emptyMessage')}
        />
      }
      footer={
        <OnlineButton
          label={t('vehicles.add')}
          icon="plus"
          offlineMessage={t('vehicles.offline')}
          onPress={() => runWithAccount(() => navigation.navigate('VehicleForm', { type: 'boat' }))}
        />
      }
    />
  );
}
