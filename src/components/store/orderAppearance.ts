import type { Order } from '../../../domain/store/order';
import type { Tone } from '../../theme';
import type { IconName } from '../common/Icon';

export const orderAppearances: Record<Order['status'], { tone: Tone; icon: IconName }> = {
  pending: { tone: 'caution', icon: 'credit-card-clock-outline' },
  paid: { tone: 'positive', icon: 'check-circle-outline' },
  failed: { tone: 'negative', icon: 'credit-card-off-outline' },
  refunded: { tone: 'hint', icon: 'cash-refund' },
};
