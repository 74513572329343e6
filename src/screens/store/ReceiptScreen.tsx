import { useTranslation } from 'react-i18next';
import { formatDate, formatDateTime } from '../../../domain/format/formatDate';
import { formatOrderNumber, type OrderLine } from '../../../domain/store/order';
import { region } from '../../../region/region';
import { DetailRow } from '../../components/common/DetailRow';
import { IconButton } from '../../components/common/IconButton';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { MissingRecordScreen } from '../../components/store/MissingRecordScreen';
import { OrderHero } from '../../components/store/OrderHero';
import { OrderSummary } from '../../components/store/OrderSummary';
import { PendingOrderActions } from '../../components/store/PendingOrderActions';
import { ShowPurchaseButton } from '../../components/store/ShowPurchaseButton';
import { useRenewalReminders } from '../../components/vehicles/useRenewalReminders';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function ReceiptScreen({ route }: RootScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const { shareText } = useExternalActions();
  const state = useResource(useServices().store.orders);
  const order = state.data?.find(({ id }) => id === route.params.orderId);
  useRenewalReminders(order?.lines.some(line => line.vehicleId && line.number) ?? false);
  const receipt = order?.receipt;
  const title = t(receipt ? 'store.order.receiptTitle' : 'store.order.title');
  if (!order) {
    return <MissingRecordScreen title={title} message={t('store.order.notFound')} state={state} />;
  }

  function describeLine({ number, validTo, refundStatus }: OrderLine): string | undefined {
    if (refundStatus) return t(`store.order.refunds.${refundStatus}`);
    if (!number || !validTo) return undefined;
    return receipt ? t('store.order.issuedLine', { number, date: formatDate(validTo) }) : number;
  }

  const shareButton = receipt ? (
    <IconButton
      icon="share-variant-outline"
      color="heading"
      label={t('store.order.share')}
      onPress={() => shareText({ title, message: receipt })}
    />
  ) : undefined;

  return (
    <Screen
      title={title}
      headerAction={shareButton}
      onRefresh={state.refresh}
      footer={order.status === 'paid' && <ShowPurchaseButton order={order} />}
    >
      <OrderHero order={order} />
      {order.status === 'pending' && <PendingOrderActions orderId={order.id} />}
      <OrderSummary
        lines={order.lines.map(line => ({
          name: line.productName,
          description: describeLine(line),
          price: line.price,
        }))}
      />
      <RowGroup>
        <DetailRow label={t('store.order.number')} value={formatOrderNumber(order.id)} />
        <DetailRow
          label={t('store.order.date')}
          value={formatDateTime(order.createdAt, region.timeZone)}
        />
        {order.paymentRef !== null && (
          <DetailRow label={t('store.order.paymentRef')} value={order.paymentRef} />
        )}
      </RowGroup>
    </Screen>
  );
}
