import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useServices } from '../../hooks/useServices';
import { Notice } from '../common/Notice';

export function PendingOrderNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openOrders = usePersistedValue(useServices().store.orderTracker.openOrders);
  const orderId = openOrders.find(order => order.isPlaced)?.id;
  if (!orderId) return null;
  return (
    <Notice
      tone="caution"
      icon="credit-card-clock-outline"
      title={t('store.order.outcomes.pending.title')}
      message={t('store.order.pendingNotice')}
      action={{
        label: t('store.order.view'),
        onPress: () => navigation.navigate('Receipt', { orderId }),
      }}
    />
  );
}
