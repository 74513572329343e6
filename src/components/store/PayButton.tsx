import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../../domain/format/formatNumber';
import type { RequestedLine } from '../../../domain/store/order';
import { useAccountGate } from '../../hooks/useAccountGate';
import { OnlineButton } from '../common/OnlineButton';
import type { Purchase } from './usePurchase';

interface PayButtonProps {
  purchase: Purchase;
  lines: RequestedLine[];
  /** Cents. */
  total: number;
  disabled: boolean;
}

export function PayButton({ purchase, lines, total, disabled }: PayButtonProps) {
  const { t } = useTranslation();
  const runWithAccount = useAccountGate();
  const payLabel = t('store.checkout.pay', { total: formatMoney(total) });
  return (
    <OnlineButton
      label={total > 0 ? payLabel : t('store.checkout.getFree')}
      icon="lock-outline"
      offlineMessage={t('store.checkout.offline')}
      disabled={disabled}
      isBusy={purchase.isBusy}
      onPress={() => runWithAccount(() => purchase.purchaseLines(lines))}
    />
  );
}
