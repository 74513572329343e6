import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../domain/dates/timestamp';
import { formatDate } from '../../../domain/format/formatDate';
import { formatMoney } from '../../../domain/format/formatNumber';
import { isRefundDue, type Order } from '../../../domain/store/order';
import { region } from '../../../region/region';
import { RecordCard } from '../common/RecordCard';
import { orderAppearances } from './orderAppearance';

export function OrderCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: orderId, lines, status } = order;
  const name = lines[0]?.productName ?? '';
  const otherCount = lines.length - 1;
  return (
    <RecordCard
      icon="receipt-text-outline"
      title={otherCount > 0 ? t('store.order.andMore', { name, otherCount }) : name}
      subtitle={formatDate(toCalendarDate(order.createdAt, region.timeZone))}
      facts={isRefundDue(order) ? [t('store.order.refunds.due')] : []}
      status={{ ...orderAppearances[status], label: t(`store.order.statuses.${status}`) }}
      number={formatMoney(order.total)}
      onPress={() => navigation.navigate('Receipt', { orderId })}
    />
  );
}
