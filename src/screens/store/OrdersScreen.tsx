import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/common/ListScreen';
import { Screen } from '../../components/common/Screen';
import { SignInPrompt } from '../../components/common/SignInPrompt';
import { OrderCard } from '../../components/store/OrderCard';
import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function OrdersScreen({ navigation }: RootScreenProps<'Orders'>) {
  const { t } = useTranslation();
  const { user } = useSession();
  const state = useResource(useServices().store.orders);
  const title = t('store.order.listTitle');
  const message = t('store.order.emptyMessage');
  const icon = 'receipt-text-outline';

  if (!user) {
    return (
      <Screen title={title}>
        <SignInPrompt icon={icon} title={t('store.order.signInTitle')} message={message} />
      </Screen>
    );
  }
  return (
    <ListScreen
      title={title}
      state={state}
      items={state.data ?? []}
      getKey={order => order.id}
      renderItem={order => <OrderCard order={order} />}
      emptyState={
        <EmptyState
          icon={icon}
          title={t('store.order.emptyTitle')}
          message={message}
          action={{ label: t('store.browse'), onPress: () => navigation.navigate('Store') }}
        />
      }
    />
  );
}
