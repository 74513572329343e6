import { useTranslation } from 'react-i18next';
import { describeViolation } from '../../../domain/rules/describeViolation';
import type { Violation } from '../../../domain/rules/violation';
import { ErrorNotice } from '../common/ErrorNotice';
import { Notice } from '../common/Notice';
import type { Purchase } from './usePurchase';

interface PurchaseNoticeProps {
  purchase: Purchase;
  violation: Violation | null;
}

/** Why the purchase cannot start, or why its last attempt issued nothing. */
export function PurchaseNotice({ purchase, violation }: PurchaseNoticeProps) {
  const { t } = useTranslation();
  if (purchase.isBusy) return null;
  if (violation) return <Notice tone="caution" message={describeViolation(violation)} />;
  if (!purchase.hasFailed) return <ErrorNotice error={purchase.error} />;
  const outcome = purchase.wasCancelled ? 'cancelled' : 'failed';
  return (
    <Notice
      tone="negative"
      icon="credit-card-off-outline"
      title={t(`store.checkout.${outcome}Title`)}
      message={t(`store.checkout.${outcome}Message`)}
    />
  );
}
