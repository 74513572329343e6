import { useTranslation } from 'react-i18next';
import { describeViolation } from '../../../domain/rules/describeViolation';
import type { Violation } from '../../../domain/rules/violation';
import { describeError } from '../../i18n/describeError';
import { FooterAlert } from '../form/FooterAlert';
import type { Purchase } from './usePurchase';

interface PurchaseNoticeProps {
  purchase: Purchase;
  violation: Violation | null;
}

/** Why the purchase cannot start, or why its last attempt issued nothing. */
export function PurchaseNotice({ purchase, violation }: PurchaseNoticeProps) {
  const { t } = useTranslation();
  if (purchase.isBusy) return null;
  if (violation) return <FooterAlert tone="caution" message={describeViolation(violation)} />;
  if (purchase.error) return <FooterAlert message={describeError(purchase.error)} />;
  if (!purchase.hasFailed) return null;
  const outcome = purchase.wasCancelled ? 'cancelled' : 'failed';
  return (
    <FooterAlert
      title={t(`store.checkout.${outcome}Title`)}
      message={t(`store.checkout.${outcome}Message`)}
    />
  );
}
