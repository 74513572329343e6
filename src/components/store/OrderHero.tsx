import { useTranslation } from 'react-i18next';
import { isRefundDue, type Order } from '../../../domain/store/order';
import { ResultHero } from '../common/ResultHero';
import { orderAppearances } from './orderAppearance';

const refundDueAppearance = { tone: 'caution', icon: 'cash-refund' } as const;

export function OrderHero({ order }: { order: Order }) {
  const { t } = useTranslation();
  const outcome = isRefundDue(order) ? 'refundDue' : order.status;
  const onlyLine = outcome === 'paid' && order.lines.length === 1 ? order.lines[0] : undefined;
  const label = t(onlyLine?.vehicleId ? 'store.order.decalNumber' : 'store.order.licenseNumber');
  return (
    <ResultHero
      {...(outcome === 'refundDue' ? refundDueAppearance : orderAppearances[outcome])}
      title={t(`store.order.outcomes.${outcome}.title`)}
      message={t(`store.order.outcomes.${outcome}.message`)}
      figure={onlyLine?.number ? { label, value: onlyLine.number } : undefined}
    />
  );
}
