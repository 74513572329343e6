import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { ErrorNotice } from '../common/ErrorNotice';
import { OnlineButton } from '../common/OnlineButton';

export function PendingOrderActions({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const { checkout } = useServices().store;
  const isOnline = useIsOnline();
  const payment = useMutation({ mutationFn: checkout.resumePayment });
  const cancellation = useMutation({ mutationFn: checkout.cancelOrder });
  return (
    <Column gap={spacing.betweenCards}>
      <ErrorNotice error={payment.error ?? cancellation.error} />
      <OnlineButton
        label={t('store.order.resume')}
        variant="secondary"
        offlineMessage={t('store.checkout.offline')}
        isBusy={payment.isPending}
        onPress={() => payment.mutate(orderId)}
      />
      <Button
        label={t('store.order.cancel')}
        variant="link"
        disabled={!isOnline}
        isBusy={cancellation.isPending}
        onPress={() => cancellation.mutate(orderId)}
      />
    </Column>
  );
}
