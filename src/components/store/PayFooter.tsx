import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../../domain/format/formatNumber';
import type { Violation } from '../../../domain/rules/violation';
import type { RequestedLine } from '../../../domain/store/order';
import { useAccountGate } from '../../hooks/useAccountGate';
import { OnlineButton } from '../common/OnlineButton';
import { DoubleTapGuard } from '../form/DoubleTapGuard';
import { PurchaseNotice } from './PurchaseNotice';
import type { Purchase } from './usePurchase';

interface PayFooterProps {
  purchase: Purchase;
  lines: RequestedLine[];
  /** Cents. */
  total: number;
  /** Blocks the purchase. */
  violation: Violation | null;
}

export function PayFooter({ purchase, lines, total, violation }: PayFooterProps) {
  const { t } = useTranslation();
  const runWithAccount = useAccountGate();
  const payLabel = t('store.checkout.pay', { total: formatMoney(total) });
  return (
    <DoubleTapGuard>
      <PurchaseNotice purchase={purchase} violation={violation} />
      <OnlineButton
        label={total > 0 ? payLabel : t('store.checkout.getFree')}
        icon="lock-outline"
        offlineMessage={t('store.checkout.offline')}
        disabled={violation !== null}
        isBusy={purchase.isBusy}
        onPress={() => runWithAccount(() => purchase.purchaseLines(lines))}
      />
    </DoubleTapGuard>
  );
}
